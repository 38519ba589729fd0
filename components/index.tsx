import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {
  accountRequested,
  selectLanguage,
  selectUser,
  useAppDispatch,
  useAppSelector,
} from '../store';
import {usePalette} from '../stylesheets';
import {applyLanguage} from '../translation';
import {FormatProvider} from './common/useFormat';
import {communityScreens} from './community';
import {Button, FailureBanner, Page} from './generic';
import {logbookScreens} from './logbook';
import {Notices} from './navigation/Notices';
import {BlueStack, Stack} from './navigation/Stack';
import {Tabs} from './navigation/Tabs';
import {onboardingScreens} from './onboarding';
import {pushScreens} from './push';
import {simulatorScreens} from './simulator';

const Screens = (): ReactElement => {
  const {t} = useTranslation();
  const signedIn = useAppSelector(state => selectUser(state) !== null);
  const palette = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: useColorScheme() === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: palette.page,
      border: palette.hairline,
    },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{enabled: false}}>
      <BlueStack>
        {signedIn ? (
          <Stack.Screen
            name="Home"
            component={Tabs}
            options={{headerShown: false}}
          />
        ) : (
          onboardingScreens(t)
        )}
        {logbookScreens(t)}
        {simulatorScreens(t)}
        {communityScreens(t)}
        {pushScreens(t)}
      </BlueStack>
    </NavigationContainer>
  );
};

const Opening = (): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {ownerId, failure} = useAppSelector(state => state.account);
  return (
    <Page brand>
      <FailureBanner failure={failure} />
      {failure && ownerId && (
        <Button
          kind="onBrand"
          label={t('common.retry')}
          onPress={() => dispatch(accountRequested(ownerId))}
        />
      )}
    </Page>
  );
};

export const Navigator = (): ReactElement => {
  const ready = useAppSelector(state => state.account.ready);
  const language = useAppSelector(selectLanguage);
  useEffect(() => applyLanguage(language), [language]);
  return (
    <FormatProvider>
      <StatusBar barStyle="dark-content" />
      {ready ? <Screens /> : <Opening />}
      <Notices />
    </FormatProvider>
  );
};
