import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation/Stack';
import {PushProgress} from './PushProgress';

export const pushScreens = (t: TFunction): ReactElement => (
  <Stack.Screen
    name="Push"
    component={PushProgress}
    options={{title: t('push.title')}}
  />
);
