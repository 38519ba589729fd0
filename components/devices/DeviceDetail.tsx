import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  removeComputer,
  selectComputerState,
  selectDevice,
  selectIsPushingTo,
  useAppSelector,
  useCommand,
} from '../../store';
import {WarrantyStatus} from '../benefits/WarrantyStatus';
import {deviceName, useFormat} from '../format';
import {AppText, DeleteButton, LabelledRow, LinkRow, Page} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {HeldSetup} from './HeldSetup';

export const DeviceDetail = ({
  route: {params},
  navigation,
}: ScreenProps<'DeviceDetail'>): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const {deviceId} = params;
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const {reading, pending} = useAppSelector(state =>
    selectComputerState(state, deviceId),
  );
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const removal = useCommand(removeComputer);

  if (!device) {
    return null;
  }
  const name = deviceName(t, device);
  const battery = reading?.battery ?? null;
  return (
    <Page>
      <AppText kind="heading">{name}</AppText>
      <HeldSetup deviceId={deviceId} />
      <View>
        <LinkRow
          icon="sync"
          title={t('devices.syncDives')}
          onPress={() => navigation.navigate('DiveImport', params)}
        />
        <LinkRow
          icon="sliders"
          title={t(
            Object.keys(pending).length > 0
              ? 'devices.settingsPending'
              : 'devices.settings',
          )}
          onPress={() => navigation.navigate('ComputerSettings', params)}
        />
        <LinkRow
          icon="cylinder"
          title={t('profiles.title')}
          onPress={() => navigation.navigate('Profiles', params)}
        />
        <LabelledRow
          label={t('devices.battery')}
          value={
            battery === null
              ? t('common.notRecorded')
              : format.amount(battery, 'percent')
          }
        />
        <LabelledRow label={t('devices.firmware')} value={device.firmware} />
        <LabelledRow
          label={t('devices.lastSync')}
          value={
            device.lastSyncAt
              ? format.dateTime(device.lastSyncAt)
              : t('common.never')
          }
        />
        <WarrantyStatus deviceId={deviceId} />
      </View>
      <DeleteButton
        label={t('devices.remove')}
        title={t('devices.removeTitle', {name})}
        text={t('devices.removeText')}
        confirmLabel={t('devices.removeConfirm')}
        disabled={sending}
        id={deviceId}
        removal={removal}
        onDeleted={navigation.goBack}
      />
    </Page>
  );
};
