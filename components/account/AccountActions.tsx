import {useState, type ReactElement} from 'react';
import {
  deleteAccount,
  selectQueue,
  signOutOfAccount,
  useAppSelector,
  useCommand,
} from '../../store';
import {useFormat} from '../format';
import {Banner, Button, ConfirmSheet, Section} from '../generic';

/** Signing out and deleting the account, each after a question. */
export const AccountActions = (): ReactElement => {
  const {t} = useFormat();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const signOut = useCommand(signOutOfAccount);
  const deletion = useCommand(deleteAccount);
  const count = useAppSelector(state => selectQueue(state).length);
  const counted = useAppSelector(state => state.records.complete);
  const close = (): void => setAsking(null);
  return (
    <Section title={t('account.title')}>
      <Button
        label={t('account.signOut')}
        disabled={!counted}
        onPress={() => setAsking('signOut')}
      />
      <Button
        kind="danger"
        icon="trash"
        label={t('account.delete')}
        onPress={() => setAsking('delete')}
      />
      {asking === 'signOut' && (
        <ConfirmSheet
          title={t('account.signOutTitle')}
          text={t('account.signOutText')}
          confirmLabel={t('account.signOut')}
          onConfirm={signOut.run}
          onClose={close}>
          {count > 0 && (
            <Banner tone="caution" text={t('account.signOutUnsent', {count})} />
          )}
        </ConfirmSheet>
      )}
      {asking === 'delete' && (
        <ConfirmSheet
          title={t('account.deleteTitle')}
          text={t('account.deleteText')}
          confirmLabel={t('account.deleteConfirm')}
          failure={deletion.failure}
          onConfirm={deletion.run}
          onClose={close}
        />
      )}
    </Section>
  );
};
