import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {Stack} from '../navigation/Stack';
import {Simulator} from './Simulator';

export const simulatorScreens = (t: TFunction): ReactElement => (
  <Stack.Screen
    name="Simulator"
    component={Simulator}
    options={{title: t('simulator.title')}}
  />
);
