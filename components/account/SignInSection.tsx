import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {communityLimits} from '../../models';
import {
  addSignInMethod,
  useAppSelector,
  useCommand,
  useSignInMethodsQuery,
} from '../../store';
import {useFormat} from '../format';
import {Button, FailureBanner, LabelledRow, Note, Section} from '../generic';
import {useFresh} from '../remote';
import {AppleSignIn} from './AppleSignIn';

/** The account's ways of signing in, and adding another. It needs a connection. */
export const SignInSection = (): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const {data: methods} = useFresh(useSignInMethodsQuery());
  const appleOffered = useAppSelector(state => state.session.appleOffered);
  const {run, busy, failure} = useCommand(addSignInMethod);
  if (!methods) {
    return null;
  }
  const {passkeys, apple} = methods;
  return (
    <Section title={t('account.signIn.title')}>
      <View>
        <LabelledRow
          label={t('account.signIn.passkeys')}
          value={format.number(passkeys)}
        />
        {apple && (
          <LabelledRow
            label={t('account.signIn.apple')}
            value={t('account.signIn.linked')}
          />
        )}
      </View>
      {passkeys + Number(apple) < 2 && (
        <Note tone="info" text={t('account.signIn.advice')} />
      )}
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
    </Section>
  );
};
