import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation';
import {Progress} from './Progress';

export const progressScreens = (t: TFunction): ReactElement => (
  <Stack.Screen
    name="Progress"
    component={Progress}
    options={{title: t('progress.title')}}
  />
);
