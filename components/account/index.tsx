import type {ReactElement} from 'react';
import {useFormat} from '../format';
import {BlueStack, Stack} from '../navigation/Stack';
import {AccountEditor} from './AccountEditor';
import {AccountScreen} from './AccountScreen';

export const AccountStack = (): ReactElement => {
  const {t} = useFormat();
  return (
    <BlueStack>
      <Stack.Screen
        name="Account"
        component={AccountScreen}
        options={{title: t('common.tabs.account')}}
      />
      <Stack.Screen
        name="AccountEditor"
        component={AccountEditor}
        options={{title: t('onboarding.title')}}
      />
    </BlueStack>
  );
};
