import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {inOpeningUnits} from '../format';
import {BlueStack, Stack} from '../navigation';
import {profileListScreen} from '../profiles';
import {AddDevice} from './AddDevice';
import {ComputerSettings} from './ComputerSettings';
import {DeviceDetail} from './DeviceDetail';
import {DeviceList} from './DeviceList';

const Settings = inOpeningUnits(ComputerSettings);

/** The root stack holds these too, so that an outcome can lead to its computer from any screen. */
export const computerScreens = (t: TFunction): ReactElement => (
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

export const DevicesStack = (): ReactElement => {
  const {t} = useTranslation();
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
      {computerScreens(t)}
    </BlueStack>
  );
};
