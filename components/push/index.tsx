import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation';
import {ChooseComputers} from './ChooseComputers';
import {PushProgress} from './PushProgress';

export const pushScreens = (t: TFunction): ReactElement => (
  <Stack.Group screenOptions={{title: t('push.action')}}>
    <Stack.Screen name="ChooseComputers" component={ChooseComputers} />
    <Stack.Screen name="Push" component={PushProgress} />
  </Stack.Group>
);
