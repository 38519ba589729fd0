import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {NewFill} from '../fill/NewFill';
import {inOpeningUnits, useFormat} from '../format';
import {BlueStack, Stack} from '../navigation';
import {profileListScreen} from '../profiles';
import {AddDevice} from './AddDevice';
import {ComputerSettings} from './ComputerSettings';
import {DeviceDetail} from './DeviceDetail';
import {DeviceList} from './DeviceList';

const Settings = inOpeningUnits(ComputerSettings);
const Fill = inOpeningUnits(NewFill);

const computerPages = (t: TFunction): ReactElement => (
  <Stack.Group>
    <Stack.Screen
      name="DeviceDetail"
      component={DeviceDetail}
      options={{title: t('devices.detailTitle')}}
    />
    <Stack.Screen
      name="ComputerSettings"
      component={Settings}
      options={{title: t('settings.title')}}
    />
    {profileListScreen(t)}
  </Stack.Group>
);

/** The root stack holds a computer's pages too, so that an outcome can lead to them from any screen. */
export const computerScreens = (t: TFunction): ReactElement => (
  <Stack.Group>
    {computerPages(t)}
    <Stack.Screen
      name="NewFill"
      component={Fill}
      options={{title: t('fill.title')}}
    />
  </Stack.Group>
);

export const DevicesStack = (): ReactElement => {
  const {t} = useFormat();
  return (
    <BlueStack>
      <Stack.Screen
        name="Devices"
        component={DeviceList}
        options={{title: t('common.tabs.devices')}}
      />
      <Stack.Screen
        name="AddDevice"
        component={AddDevice}
        options={{title: t('devices.add')}}
      />
      {computerPages(t)}
    </BlueStack>
  );
};
