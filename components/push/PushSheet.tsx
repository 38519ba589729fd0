import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {findingKey, type WritePlan} from '../../diving';
import type {PushableProfile} from '../../models';
import {
  selectIsPushing,
  selectPairedDevices,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {deviceName} from '../format';
import {Findings} from '../gases/Findings';
import {AppText, Button, CheckRow, Sheet} from '../generic';
import {useAppNavigation} from '../navigation/routes';
import {ChangeList} from './ChangeList';
import {LimitationNotes} from './LimitationNotes';
import {previewPush, warningsToAccept} from './previewPush';

type Props = {
  profile: PushableProfile;
  firstChosen: string[];
  onPush: (deviceIds: string[], accepted: string[]) => void;
  onClose: () => void;
};

const Forecast = ({plan}: {plan: WritePlan | null}): ReactElement => {
  const {t} = useTranslation();
  if (!plan) {
    return <AppText kind="small">{t('push.notReadYet')}</AppText>;
  }
  return plan.blocks.length > 0 ? (
    <Findings findings={plan.blocks} />
  ) : (
    <>
      <LimitationNotes shortfall={plan.intent.shortfall} />
      <AppText kind="small">
        {t(plan.changes.length > 0 ? 'push.willChange' : 'push.willNotChange')}
      </AppText>
      <ChangeList changes={plan.changes} />
    </>
  );
};

/** Chooses the computers, shows what will change on each, and takes the diver's acceptance. */
export const PushSheet = ({
  profile,
  firstChosen,
  onPush,
  onClose,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const devices = useAppSelector(selectPairedDevices);
  const notes = useAppSelector(state => state.devices.notes);
  const pushing = useAppSelector(selectIsPushing);
  const [chosen, setChosen] = useState(firstChosen);
  const [ticked, setTicked] = useState<string[]>([]);
  const title = t('push.sheetTitle', {name: profile.name});

  if (devices.length === 0) {
    const addDevice = (): void => {
      onClose();
      navigation.navigate('AddDevice');
    };
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={
          <Button
            kind="main"
            icon="plus"
            label={t('devices.add')}
            onPress={addDevice}
          />
        }>
        <AppText>{t('push.nonePaired')}</AppText>
      </Sheet>
    );
  }

  const deviceIds = devices
    .map(device => device.id)
    .filter(id => chosen.includes(id));
  const plans = new Map(
    deviceIds.map(id => [id, previewPush(profile, notes[id])]),
  );
  const warnings = warningsToAccept(profile, [...plans.values()]);
  const keys = warnings.map(findingKey);
  // Choosing another computer may add a warning, which the earlier tick does not cover.
  const accepted = keys.every(key => ticked.includes(key));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          kind="main"
          icon="send"
          label={
            deviceIds.length > 0
              ? t('push.toComputers', {count: deviceIds.length})
              : t('push.choose')
          }
          disabled={deviceIds.length === 0 || !accepted || pushing}
          onPress={() => onPush(deviceIds, keys)}
        />
      }>
      {warnings.length > 0 && (
        <View style={layout.tight}>
          <Findings findings={warnings} />
          <CheckRow
            label={t('push.accept', {count: warnings.length})}
            checked={accepted}
            onChange={checked => setTicked(checked ? keys : [])}
          />
        </View>
      )}
      {devices.map(device => (
        <View key={device.id} style={layout.tight}>
          <CheckRow
            label={deviceName(t, device)}
            checked={plans.has(device.id)}
            onChange={checked =>
              setChosen(
                checked
                  ? [...chosen, device.id]
                  : chosen.filter(id => id !== device.id),
              )
            }
          />
          {plans.has(device.id) && (
            <Forecast plan={plans.get(device.id) ?? null} />
          )}
        </View>
      ))}
    </Sheet>
  );
};
