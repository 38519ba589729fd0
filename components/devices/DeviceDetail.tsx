import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  removeComputer,
  selectComputers,
  selectIsPushingTo,
  selectTickedComputers,
  tickComputer,
  useAppDispatch,
  useAppSelector,
  useCommand,
} from '../../store';
import {layout} from '../../stylesheets';
import {WarrantyStatus} from '../benefits/WarrantyStatus';
import {deviceName, useFormat} from '../format';
import {
  AppText,
  CheckRow,
  DeleteButton,
  IconButton,
  LabelledRow,
  LinkRow,
  Page,
} from '../generic';
import {RefusedDives} from '../logbook/RefusedDives';
import type {ScreenProps} from '../navigation';
import {ComputerNotices} from '../push/ComputerNotices';
import {DiveCard} from '../push/DiveCard';
import {UndoButton} from '../push/UndoButton';
import {FreshReading} from './FreshReading';
import {NicknameSheet} from './NicknameSheet';
import {useComputer} from './useComputer';

export const DeviceDetail = ({
  route: {params},
  navigation,
}: ScreenProps<'DeviceDetail'>): ReactElement | null => {
  const format = useFormat();
  const {t} = format;
  const {deviceId} = params;
  const computer = useComputer(deviceId);
  const several = useAppSelector(selectComputers).length > 1;
  const worn = useAppSelector(selectTickedComputers);
  const dispatch = useAppDispatch();
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const removal = useCommand(removeComputer);
  const [renaming, setRenaming] = useState(false);
  if (!computer) {
    return null;
  }
  const {
    device,
    state: {contents},
    status: {settings},
  } = computer;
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
      <ComputerNotices computer={computer} />
      <View style={layout.tight}>
        <DiveCard computers={[computer]} />
        <FreshReading deviceId={deviceId} />
      </View>
      <UndoButton computers={[computer]} />
      <View>
        {several && (
          <CheckRow
            label={t('devices.worn')}
            checked={worn.includes(computer)}
            onChange={ticked => dispatch(tickComputer({deviceId, ticked}))}
          />
        )}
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
