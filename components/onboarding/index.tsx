import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation/Stack';
import {Onboarding} from './Onboarding';
import {Welcome} from './Welcome';

export const onboardingScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="Welcome"
      component={Welcome}
      options={{headerShown: false}}
    />
    <Stack.Screen
      name="Onboarding"
      component={Onboarding}
      options={{title: t('onboarding.title')}}
    />
  </Stack.Group>
);
