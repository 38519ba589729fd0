import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {communityLimits} from '../../models';
import {
  addSignInMethod,
  removePasskey,
  useAppSelector,
  useCommand,
  useSignInMethodsQuery,
} from '../../store';
import {layout} from '../../stylesheets';
import {useFormat} from '../format';
import {
  AppText,
  Button,
  ConfirmSheet,
  FailureBanner,
  IconButton,
  LabelledRow,
  Note,
  Section,
} from '../generic';
import {useRefetchOnReturn} from '../remote';
import {AppleSignIn} from './AppleSignIn';

/** The account's ways of signing in, and adding or removing one. It needs a connection. */
export const SignInSection = (): ReactElement | null => {
  const format = useFormat();
  const {t} = format;
  const {data: methods} = useRefetchOnReturn(useSignInMethodsQuery());
  const appleOffered = useAppSelector(state => state.session.appleOffered);
  const {run, busy, failure} = useCommand(addSignInMethod);
  const removal = useCommand(removePasskey);
  const [removing, setRemoving] = useState<{id: string; number: number}>();
  const close = (): void => setRemoving(undefined);
  if (!methods) {
    return null;
  }
  const {passkeys, passkeyList, apple} = methods;
  const hasSpare = passkeys + Number(apple) > 1;
  const dateLine = (event: 'added' | 'used', at: string | null) =>
    at && (
      <AppText kind="small">
        {t(`account.signIn.${event}`, {date: format.dateTime(at)})}
      </AppText>
    );
  return (
    <Section title={t('account.signIn.title')}>
      {passkeyList.map(({id, createdAt, lastUsedAt}, index) => {
        const number = index + 1;
        return (
          <View key={id} style={layout.row}>
            <View accessible style={layout.fill}>
              <AppText colour="accent">
                {t('account.signIn.passkey', {number})}
              </AppText>
              {dateLine('added', createdAt)}
              {dateLine('used', lastUsedAt)}
            </View>
            {hasSpare && (
              <IconButton
                icon="trash"
                colour="danger"
                label={t('account.signIn.remove', {number})}
                onPress={() => setRemoving({id, number})}
              />
            )}
          </View>
        );
      })}
      {apple && (
        <LabelledRow
          label={t('account.signIn.apple')}
          value={t('account.signIn.linked')}
        />
      )}
      {!hasSpare && <Note tone="info" text={t('account.signIn.advice')} />}
      <FailureBanner failure={failure} />
      {passkeys < communityLimits.passkeys && (
        <Button
          icon="key"
          label={t('account.signIn.addPasskey')}
          busy={busy}
          onPress={() => run('addPasskey')}
        />
      )}
      {appleOffered && !apple && (
        <AppleSignIn adding onPress={() => run('addApple')} />
      )}
      {removing && (
        <ConfirmSheet
          title={t('account.signIn.remove', removing)}
          text={t('account.signIn.removeText')}
          confirmLabel={t('common.delete')}
          failure={removal.failure}
          onConfirm={async () => (await removal.run(removing.id)).ok && close()}
          onClose={close}
        />
      )}
    </Section>
  );
};
