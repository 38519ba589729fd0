import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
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
import {computerScreens} from './devices';
import {FormatProvider, useFormat} from './format';
import {Button, FailureBanner, Page} from './generic';
import {importScreens} from './logbook';
import type {Routes} from './navigation';
import {BlueStack, Stack} from './navigation/Stack';
import {Notices} from './Notices';
import {onboardingScreens} from './onboarding';
import {profileScreens} from './profiles';
import {OpenProfileLink, useIncomingLink} from './profiles/ProfileLinks';
import {pushScreens} from './push';
import {UnseenOutcome} from './push/UnseenOutcome';
import {simulatorScreens} from './simulator';
import {communityScreens, logbookScreens} from './stacks';
import {Tabs} from './Tabs';

type Props = {link: string | null; onLinkDone: () => void};

const Screens = ({link, onLinkDone}: Props): ReactElement => {
  const navigator = useNavigationContainerRef<Routes>();
  const [route, setRoute] = useState<{name: string; params?: object}>();
  const noteRoute = (): void => setRoute(navigator.getCurrentRoute());
  const {t} = useFormat();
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
    <NavigationContainer
      ref={navigator}
      onReady={noteRoute}
      onStateChange={noteRoute}
      theme={theme}
      documentTitle={{enabled: false}}>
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
        {importScreens()}
        {simulatorScreens(t)}
        {communityScreens(t)}
        {computerScreens(t)}
        {profileScreens(t)}
        {pushScreens(t)}
      </BlueStack>
      <UnseenOutcome route={route} />
      {signedIn && route && link !== null && (
        <OpenProfileLink link={link} onDone={onLinkDone} />
      )}
    </NavigationContainer>
  );
};

const LoadingScreen = (): ReactElement => {
  const {t} = useFormat();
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
  const [link, dropLink] = useIncomingLink();
  useEffect(() => applyLanguage(language), [language]);
  return (
    <FormatProvider>
      <StatusBar barStyle="dark-content" />
      {ready ? (
        <Screens link={link} onLinkDone={dropLink} />
      ) : (
        <LoadingScreen />
      )}
      <Notices hasLink={link !== null} />
    </FormatProvider>
  );
};
