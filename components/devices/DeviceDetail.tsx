import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  removeComputer,
  selectComputerState,
  selectComputerStatus,
  selectDevice,
  selectIsPushingTo,
  useAppSelector,
  useCommand,
} from '../../store';
import {layout} from '../../stylesheets';
import {WarrantyStatus} from '../benefits/WarrantyStatus';
import {deviceName, useFormat} from '../format';
import {
  AppText,
  DeleteButton,
  IconButton,
  LabelledRow,
  LinkRow,
  Page,
} from '../generic';
import {RefusedDives} from '../logbook/RefusedDives';
import type {ScreenProps} from '../navigation';
import {NewFillButton} from '../profiles/NewFillButton';
import {DiveCard} from '../push/DiveCard';
import {DoubtReport} from '../push/DoubtReport';
import {originText, OutcomeReport} from '../push/OutcomeReport';
import {UndoButton} from '../push/UndoButton';
import {useOutcomeSeen} from '../push/useOutcomeSeen';
import {FreshReading} from './FreshReading';
import {NicknameSheet} from './NicknameSheet';

/** How the last push ended, if that is news as the screen opens or becomes so while it is open. */
const LastPush = ({deviceId}: {deviceId: string}): ReactElement | null => {
  const {t} = useTranslation();
  const focused = useIsFocused();
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const last = useAppSelector(
    state => selectComputerState(state, deviceId).lastPush,
  );
  const shown = focused && !sending ? last : null;
  const [isNews, setIsNews] = useState(false);
  if (shown ? !shown.seen && !isNews : isNews) {
    setIsNews(!isNews);
  }
  useOutcomeSeen(deviceId, shown);
  const failed =
    shown?.outcome.kind === 'notSent' || shown?.outcome.kind === 'refused';
  return shown && isNews ? (
    <>
      {failed && (
        <AppText kind="strong">
          {t('common.labelled', {
            label: t('devices.lastPush'),
            text: originText(t, shown.origin),
          })}
        </AppText>
      )}
      <OutcomeReport outcome={shown.outcome} />
    </>
  ) : null;
};

export const DeviceDetail = ({
  route: {params},
  navigation,
}: ScreenProps<'DeviceDetail'>): ReactElement | null => {
  const {t} = useTranslation();
  const format = useFormat();
  const {deviceId} = params;
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const {contents} = useAppSelector(state =>
    selectComputerState(state, deviceId),
  );
  const {settings} = useAppSelector(state =>
    selectComputerStatus(state, deviceId),
  );
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const removal = useCommand(removeComputer);
  const [renaming, setRenaming] = useState(false);
  if (!device) {
    return null;
  }
  const name = deviceName(t, device);
  const battery = contents?.reading.battery ?? null;

  return (
    <Page>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText kind="heading">{name}</AppText>
          {device.nickname ? (
            <AppText kind="small">
              {deviceName(t, {...device, nickname: ''})}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon="edit"
          label={t('devices.nickname')}
          onPress={() => setRenaming(true)}
        />
      </View>
      <DoubtReport deviceId={deviceId} />
      <LastPush deviceId={deviceId} />
      <View style={layout.tight}>
        <DiveCard device={device} />
        <FreshReading deviceId={deviceId} />
      </View>
      <View style={layout.stack}>
        <NewFillButton deviceId={deviceId} name={name} />
        <UndoButton deviceId={deviceId} />
      </View>
      <View>
        <LinkRow
          icon="sync"
          title={t('devices.syncDives')}
          onPress={() => navigation.navigate('DiveImport', params)}
        />
        <LinkRow
          icon="sliders"
          title={t(
            settings === 'synced'
              ? 'devices.settings'
              : 'devices.settingsPending',
          )}
          onPress={() => navigation.navigate('ComputerSettings', params)}
        />
        <LinkRow
          icon="profiles"
          title={t('profiles.title')}
          onPress={() => navigation.navigate('Profiles', params)}
        />
        {contents && !contents.unconfirmed && (
          <LinkRow
            icon="copy"
            title={t('devices.capture')}
            onPress={() =>
              navigation.navigate('ProfileEditor', {
                captureFrom: deviceId,
                deviceId,
              })
            }
          />
        )}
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
      <RefusedDives deviceId={deviceId} />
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
      {renaming && (
        <NicknameSheet device={device} onClose={() => setRenaming(false)} />
      )}
    </Page>
  );
};
