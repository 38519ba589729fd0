import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation';
import {TipsView} from './TipsView';

export const tipScreens = (t: TFunction): ReactElement => (
  <Stack.Screen
    name="Tips"
    component={TipsView}
    options={{title: t('tips.title')}}
  />
);
