import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation/Stack';
import {AboutYou} from './AboutYou';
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
      component={AboutYou}
      options={{title: t('onboarding.title')}}
    />
  </Stack.Group>
);
