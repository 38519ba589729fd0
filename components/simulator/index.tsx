import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {inOpeningUnits} from '../format';
import {Stack} from '../navigation/Stack';
import {Simulator} from './Simulator';

const SimulatorForm = inOpeningUnits(Simulator);

export const simulatorScreens = (t: TFunction): ReactElement => (
  <Stack.Screen
    name="Simulator"
    component={SimulatorForm}
    options={{title: t('simulator.title')}}
  />
);
