import {useState, type ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {Language} from '../../models';
import {
  selectDivesNewestFirst,
  signInWith,
  useAppSelector,
  useCommand,
  type SignInWay,
} from '../../store';
import {layout, usePalette} from '../../stylesheets';
import {AppleSignIn} from '../account/AppleSignIn';
import {languageNames, LanguageSheet} from '../account/LanguageSheet';
import {useFormat} from '../format';
import {AppText, Banner, Button, FailureBanner, Icon, Page} from '../generic';
import type {ScreenProps} from '../navigation/routes';

export const Welcome = ({navigation}: ScreenProps<'Welcome'>): ReactElement => {
  const {t, language} = useFormat();
  const {onBrand} = usePalette();
  const {appleOffered, refused} = useAppSelector(state => state.session);
  const hasPractised = useAppSelector(selectDivesNewestFirst).length > 0;
  const {run, busy, failure} = useCommand(signInWith);
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const languageName = languageNames[language as Language];

  const signIn = (way: SignInWay) => async (): Promise<void> => {
    const result = await run(way);
    if (result.ok && result.value) {
      navigation.navigate('Onboarding');
    }
  };

  return (
    <Page brand>
      <Button
        kind="onBrandPlain"
        icon="globe"
        label={languageName}
        spoken={t('account.languageButton', {name: languageName})}
        onPress={() => setChoosingLanguage(true)}
        style={styles.language}
      />
      <View style={styles.title}>
        <Icon name="mask" size={96} color={onBrand} />
        <AppText kind="heading" colour="onBrand" centred style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText colour="onBrand" centred>
          {t('welcome.tagline')}
        </AppText>
        <ActivityIndicator
          animating={busy}
          aria-hidden={!busy}
          aria-label={t('common.loading')}
          color={onBrand}
        />
      </View>
      <View style={layout.stack}>
        {refused && !failure && (
          <Banner tone="caution" text={t('failure.signedOut')} />
        )}
        <FailureBanner failure={failure} />
        <Button
          kind="onBrand"
          icon="key"
          label={t('welcome.signIn')}
          onPress={signIn('passkey')}
        />
        {appleOffered && <AppleSignIn onPress={signIn('apple')} />}
        <Button
          kind="onBrandPlain"
          label={t('welcome.register')}
          onPress={signIn('register')}
        />
      </View>
      <View style={styles.guest}>
        <AppText kind="label" colour="onBrand" centred>
          {t('welcome.withoutAccount')}
        </AppText>
        <Button
          kind="onBrandPlain"
          icon="play"
          label={t('welcome.dryDiving')}
          onPress={() => navigation.navigate('Simulator')}
        />
        {hasPractised && (
          <Button
            kind="onBrandPlain"
            icon="logbook"
            label={t('welcome.practiceDives')}
            onPress={() => navigation.navigate('Logbook')}
          />
        )}
        <Button
          kind="onBrandPlain"
          icon="community"
          label={t('welcome.publicPosts')}
          onPress={() => navigation.navigate('Feed')}
        />
      </View>
      {choosingLanguage && (
        <LanguageSheet onClose={() => setChoosingLanguage(false)} />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  language: {alignSelf: 'flex-end', borderWidth: 0},
  title: {...layout.centred, flexGrow: 1, gap: 8},
  name: {fontSize: 34},
  guest: {...layout.stack, paddingTop: 8},
});
