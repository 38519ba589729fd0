import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  deleteAccount,
  selectQueue,
  signOutOfAccount,
  useAppSelector,
  useCommand,
} from '../../store';
import {Banner, Button, ConfirmSheet, FailureBanner, Section} from '../generic';

type QuestionProps = {onClose: () => void};

const SignOutQuestion = ({onClose}: QuestionProps): ReactElement => {
  const {t} = useTranslation();
  const {run, busy} = useCommand(signOutOfAccount);
  const count = useAppSelector(selectQueue).length;
  const counted = useAppSelector(state => state.records.complete);
  return (
    <ConfirmSheet
      title={t('account.signOutTitle')}
      text={t('account.signOutText')}
      confirmLabel={t('account.signOut')}
      busy={busy || !counted}
      onConfirm={() => run()}
      onClose={onClose}>
      {count > 0 && (
        <Banner tone="caution" text={t('account.signOutUnsent', {count})} />
      )}
    </ConfirmSheet>
  );
};

const DeleteQuestion = ({onClose}: QuestionProps): ReactElement => {
  const {t} = useTranslation();
  const {run, busy, failure} = useCommand(deleteAccount);
  return (
    <ConfirmSheet
      title={t('account.deleteTitle')}
      text={t('account.deleteText')}
      confirmLabel={t('account.deleteConfirm')}
      busy={busy}
      onConfirm={() => run()}
      onClose={onClose}>
      <FailureBanner failure={failure} />
    </ConfirmSheet>
  );
};

/** Signing out and deleting the account, each after a question. */
export const AccountActions = (): ReactElement => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = (): void => setAsking(null);
  return (
    <Section title={t('account.title')}>
      <Button
        label={t('account.signOut')}
        onPress={() => setAsking('signOut')}
      />
      <Button
        kind="danger"
        icon="trash"
        label={t('account.delete')}
        onPress={() => setAsking('delete')}
      />
      {asking === 'signOut' && <SignOutQuestion onClose={close} />}
      {asking === 'delete' && <DeleteQuestion onClose={close} />}
    </Section>
  );
};
