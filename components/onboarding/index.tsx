import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {signInAs, useCommand} from '../../store';
import {Button, Page} from '../generic';
import {Stack} from '../navigation/Stack';

const Welcome = (): ReactElement => {
  const {run} = useCommand(signInAs);
  const user = {
    id: '00000000-0000-4000-8000-000000000001',
    displayName: 'Test diver',
    accountType: 'diver',
    experienceLevel: 'intermediate',
    certCount: 3,
    language: null,
    createdAt: '2026-01-01T00:00:00.000Z',
  } as const;
  return (
    <Page brand>
      <Button
        kind="onBrand"
        label="metric"
        onPress={() => run({...user, units: 'metric'})}
      />
      <Button
        kind="onBrand"
        label="imperial"
        onPress={() => run({...user, units: 'imperial'})}
      />
    </Page>
  );
};

export const onboardingScreens = (_t: TFunction): ReactElement => (
  <Stack.Screen
    name="Welcome"
    component={Welcome}
    options={{headerShown: false}}
  />
);
