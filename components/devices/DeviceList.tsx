import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Device} from '../../models';
import {
  selectComputerState,
  selectPairedDevices,
  useAppSelector,
} from '../../store';
import {deviceIcons, deviceName, useFormat} from '../format';
import {AppText, Button, EmptyState, LinkRow, Page, Section} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {HoldingNote} from './HoldingNote';
import {RadioBanner} from './RadioBanner';

const DeviceRow = ({
  device,
  onPress,
}: {
  device: Device;
  onPress: () => void;
}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const {reading, readAt, held} = useAppSelector(state =>
    selectComputerState(state, device.id),
  );
  const battery = reading?.battery ?? null;
  const {firmware, lastSyncAt} = device;
  return (
    <LinkRow
      icon={deviceIcons[device.model]}
      title={deviceName(t, device)}
      onPress={onPress}>
      <AppText kind="small">
        {t('devices.vitals', {
          battery: battery === null ? '–' : format.amount(battery, 'percent'),
          firmware,
        })}
      </AppText>
      <AppText kind="small">
        {t('common.labelled', {
          label: t('devices.lastSync'),
          text: lastSyncAt ? format.dateTime(lastSyncAt) : t('common.never'),
        })}
      </AppText>
      <HoldingNote deviceId={device.id} />
      {held && readAt ? (
        <AppText kind="small">
          {t('devices.readAt', {when: format.dateTime(readAt)})}
        </AppText>
      ) : null}
    </LinkRow>
  );
};

export const DeviceList = ({
  navigation,
}: ScreenProps<'Devices'>): ReactElement => {
  const {t} = useTranslation();
  const devices = useAppSelector(selectPairedDevices);
  const paired = devices.length > 0;
  return (
    <Page
      footer={
        <Button
          kind={paired ? 'plain' : 'main'}
          icon="plus"
          label={t('devices.add')}
          onPress={() => navigation.navigate('AddDevice')}
        />
      }>
      {paired && <RadioBanner />}
      <View>
        <LinkRow
          icon="cylinder"
          title={t('profiles.title')}
          onPress={() => navigation.navigate('Profiles')}>
          <AppText kind="small">{t('devices.profilesHint')}</AppText>
        </LinkRow>
        <LinkRow
          icon="play"
          title={t('devices.simulator')}
          onPress={() => navigation.navigate('Simulator')}>
          <AppText kind="small">{t('devices.simulatorHint')}</AppText>
        </LinkRow>
      </View>
      {paired ? (
        <Section title={t('devices.yours')}>
          <View>
            {devices.map(device => (
              <DeviceRow
                key={device.id}
                device={device}
                onPress={() =>
                  navigation.navigate('DeviceDetail', {deviceId: device.id})
                }
              />
            ))}
          </View>
        </Section>
      ) : (
        <EmptyState icon="computer" text={t('devices.empty')} />
      )}
    </Page>
  );
};
