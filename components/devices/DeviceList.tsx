import {useIsFocused} from '@react-navigation/native';
import moment from 'moment';
import {useEffect, useRef, type ReactElement} from 'react';
import {View, type ScrollView} from 'react-native';
import {takesGases, tickedOf, type Computer} from '../../diving';
import {selectComputers, selectIsPushing, useAppSelector} from '../../store';
import {layout} from '../../stylesheets';
import {deviceIcons, deviceName, useFormat} from '../format';
import {AppText, Button, EmptyState, LinkRow, Note, Page} from '../generic';
import type {ScreenProps} from '../navigation';
import {CardHeading} from '../push/CardHeading';
import {changeLines} from '../push/changeLines';
import {DiveCard} from '../push/DiveCard';
import {RadioBanner} from '../push/RadioBanner';

type RowProps = {computer: Computer; worn: boolean; onPress: () => void};

const DeviceRow = ({
  computer: {device, state, status},
  worn,
  onPress,
}: RowProps): ReactElement => {
  const format = useFormat();
  const {t} = format;
  const battery = state.contents?.reading.battery ?? null;
  const {firmware, lastSyncAt} = device;
  const facts = [
    !worn && t('devices.notWorn'),
    battery !== null && format.amount(battery, 'percent'),
    `${t('devices.firmware')}\u00a0${firmware}`,
    lastSyncAt
      ? t('devices.synced', {ago: moment(lastSyncAt).fromNow()})
      : t('devices.neverSynced'),
  ];
  return (
    <LinkRow
      icon={deviceIcons[device.model]}
      title={deviceName(t, device)}
      onPress={onPress}>
      <CardHeading
        devices={[device]}
        verdict={status.verdict}
        readAt={state.contents?.readAt}
      />
      {status.differences.length > 0 && (
        <AppText kind="small" colour="text">
          {changeLines(t, format, status.differences)
            .map(({label}) => label)
            .join(', ')}
        </AppText>
      )}
      {status.settings !== 'synced' && (
        <Note tone="caution" text={t('devices.editsPending')} />
      )}
      <AppText kind="small">{facts.filter(Boolean).join('\u00a0· ')}</AppText>
    </LinkRow>
  );
};

/** The next dive, once, and then the computers. */
export const DeviceList = ({
  navigation,
}: ScreenProps<'Devices'>): ReactElement => {
  const {t} = useFormat();
  const focused = useIsFocused();
  // Under a push's screen, drawing each of its steps here would only slow it down.
  const covered = useAppSelector(selectIsPushing) && !focused;
  const computers = useAppSelector(
    selectComputers,
    (a, b) => covered || a === b,
  );
  const worn = tickedOf(computers);
  // Back from a push, the diver should see the card first.
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({y: 0, animated: false});
  }, [focused]);
  const addDevice = (): void => navigation.navigate('AddDevice');
  const profiles = (
    <Button
      icon="profiles"
      label={t('profiles.title')}
      onPress={() => navigation.navigate('Profiles')}
      style={layout.share}
    />
  );
  const simulator = (
    <LinkRow
      icon="play"
      title={t('devices.simulator')}
      onPress={() => navigation.navigate('Simulator')}>
      <AppText kind="small">{t('devices.simulatorHint')}</AppText>
    </LinkRow>
  );
  if (computers.length === 0) {
    return (
      <Page
        footer={
          <View style={layout.wrap}>
            {profiles}
            <Button
              kind="main"
              icon="plus"
              label={t('devices.add')}
              onPress={addDevice}
              style={layout.share}
            />
          </View>
        }>
        <EmptyState icon="computer" text={t('devices.empty')} />
        {simulator}
      </Page>
    );
  }
  return (
    <Page scrollRef={scroll}>
      <RadioBanner />
      <View style={layout.stack}>
        <AppText kind="heading">{t('devices.nextDive')}</AppText>
        <DiveCard computers={worn} />
        <View style={layout.wrap}>
          {computers.some(takesGases) && (
            <Button
              kind="main"
              icon="cylinder"
              label={t('fill.title')}
              onPress={() => navigation.navigate('NewFill')}
              style={layout.share}
            />
          )}
          {profiles}
        </View>
      </View>
      <View>
        <AppText kind="section">{t('devices.computers')}</AppText>
        {computers.map(computer => (
          <DeviceRow
            key={computer.device.id}
            computer={computer}
            worn={worn.includes(computer)}
            onPress={() =>
              navigation.navigate('DeviceDetail', {
                deviceId: computer.device.id,
              })
            }
          />
        ))}
        {simulator}
        <Button
          kind="quiet"
          icon="plus"
          label={t('devices.add')}
          onPress={addDevice}
        />
      </View>
    </Page>
  );
};
