import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Device} from '../../models';
import {
  selectComputerState,
  selectPairedDevices,
  useAppSelector,
} from '../../store';
import {layout, themed} from '../../stylesheets';
import {deviceIcons, deviceName, useFormat} from '../format';
import {
  AppText,
  Button,
  EmptyState,
  Icon,
  LinkRow,
  Note,
  Page,
  Touchable,
} from '../generic';
import type {ScreenProps} from '../navigation';
import {NewFillButton} from '../profiles/NewFillButton';
import {CardHeading} from '../push/CardHeading';
import {gasLines} from '../push/cardLines';
import {HoldingNote} from '../push/DiveCard';
import {RadioBanner} from '../push/RadioBanner';

const DeviceRow = ({
  device,
  onPress,
}: {
  device: Device;
  onPress: () => void;
}): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const {contents} = useAppSelector(state =>
    selectComputerState(state, device.id),
  );
  const name = deviceName(t, device);
  const battery = contents?.reading.battery ?? null;
  const {firmware, lastSyncAt} = device;
  const [first, ...others] =
    contents && !contents.unconfirmed ? gasLines(t, format, contents) : [];
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={styles.summary}>
        <Icon name={deviceIcons[device.model]} size={36} />
        <View style={styles.lines}>
          <AppText kind="strong">{name}</AppText>
          {first && (
            <AppText kind="section" role={undefined} colour="accent">
              {others.length > 0
                ? [first, ...others].map(({text}) => text).join(', ')
                : `${first.text} · ${first.limit}`}
            </AppText>
          )}
          {contents?.reading.values.diveMode === 'gauge' && (
            <Note tone="danger" text={t('card.gauge.title')} />
          )}
          <CardHeading deviceId={device.id} />
          {first?.analysis?.old && (
            <Note tone="caution" text={first.analysis.text} />
          )}
          <HoldingNote deviceId={device.id} />
          <AppText kind="small">
            {t('devices.vitals', {
              battery:
                battery === null ? '–' : format.amount(battery, 'percent'),
              firmware,
            })}
          </AppText>
          <AppText kind="small">
            {t('common.labelled', {
              label: t('devices.lastSync'),
              text: lastSyncAt
                ? format.dateTime(lastSyncAt)
                : t('common.never'),
            })}
          </AppText>
        </View>
        <Icon name="next" size={20} />
      </Touchable>
      <NewFillButton deviceId={device.id} name={name} style={styles.fill} />
    </View>
  );
};

export const DeviceList = ({
  navigation,
}: ScreenProps<'Devices'>): ReactElement => {
  const {t} = useTranslation();
  const devices = useAppSelector(selectPairedDevices);
  const paired = devices.length > 0;
  const addDevice = (): void => navigation.navigate('AddDevice');
  return (
    <Page
      footer={
        <View style={layout.wrap}>
          <Button
            icon="profiles"
            label={t('profiles.title')}
            onPress={() => navigation.navigate('Profiles')}
            style={layout.share}
          />
          <Button
            kind={paired ? 'plain' : 'main'}
            icon="plus"
            label={t('devices.add')}
            onPress={addDevice}
            style={layout.share}
          />
        </View>
      }>
      {paired ? (
        <RadioBanner />
      ) : (
        <EmptyState icon="computer" text={t('devices.empty')} />
      )}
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
        <LinkRow
          icon="play"
          title={t('devices.simulator')}
          onPress={() => navigation.navigate('Simulator')}>
          <AppText kind="small">{t('devices.simulatorHint')}</AppText>
        </LinkRow>
      </View>
    </Page>
  );
};

const useStyles = themed(palette => ({
  row: {
    marginBottom: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
  summary: {...layout.row, gap: 12, paddingBottom: 10},
  lines: {flex: 1, gap: 2},
  fill: {marginBottom: 12},
}));
