import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BlueStack, Stack} from '../navigation/Stack';
import {profileScreens} from '../profiles';
import {AddDevice} from './AddDevice';
import {ComputerSettings} from './ComputerSettings';
import {DeviceDetail} from './DeviceDetail';
import {DeviceList} from './DeviceList';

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
      <Stack.Screen
        name="DeviceDetail"
        component={DeviceDetail}
        options={{title: t('devices.detailTitle')}}
      />
      <Stack.Screen
        name="ComputerSettings"
        component={ComputerSettings}
        options={{title: t('settings.title')}}
      />
      {profileScreens(t)}
    </BlueStack>
  );
};
