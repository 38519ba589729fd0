import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  blankComputerState,
  findingKey,
  isSingleNitrox,
  type WritePlan,
} from '../../diving';
import {
  chooseComputers,
  selectIsPushing,
  selectPairedDevices,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {deviceName} from '../format';
import {Findings} from '../gases';
import {AppText, Banner, Button, CheckRow, Note, Page} from '../generic';
import type {ScreenProps} from '../navigation';
import {FoldedChanges} from './ChangeList';
import {LimitationNotes} from './LimitationNotes';
import {NearbyComputers} from './NearbyComputers';
import {
  previewPush,
  takesNothing,
  usePushProfile,
  warningsToAccept,
} from './usePushProfile';
import {useStartPush} from './useStartPush';

const Preview = ({
  plan,
  chosen,
}: {
  plan: WritePlan | null;
  chosen: boolean;
}): ReactElement | null => {
  const {t} = useTranslation();
  if (plan && takesNothing(plan)) {
    return plan.blocks.length > 0 ? (
      <Findings findings={plan.blocks} />
    ) : (
      <Note tone="caution" text={t('push.reasons.nothingFits')} />
    );
  }
  if (!chosen) {
    return null;
  }
  return plan ? (
    <>
      <LimitationNotes limitations={plan.write.limitations} />
      <FoldedChanges
        title="willChange"
        changes={plan.changes}
        setup={plan.write.setup}
      />
    </>
  ) : (
    <AppText kind="small">{t('push.notReadYet')}</AppText>
  );
};

/** Chooses the computers, or pairs the first, says what each can't take, and takes the diver's acceptance. */
export const ChooseComputers = ({
  route: {params},
}: ScreenProps<'ChooseComputers'>): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const start = useStartPush();
  const pushProfile = usePushProfile();
  const {profile} = params;
  const devices = useAppSelector(selectPairedDevices);
  const states = useAppSelector(state => state.devices.states);
  const pushing = useAppSelector(selectIsPushing);
  const [pairing] = useState(devices.length === 0);
  const [changed, setChanged] = useState<Record<string, boolean>>({});
  const [ticked, setTicked] = useState<string[]>([]);
  const heading = <AppText kind="heading">{profile.name}</AppText>;

  if (pairing) {
    return (
      <Page>
        {heading}
        <Banner tone="info" text={t('push.nonePaired')} />
        <NearbyComputers
          onPaired={deviceId => pushProfile(profile, deviceId, 'replace')}
        />
      </Page>
    );
  }

  const rows = devices.map(device => {
    const state = states[device.id] ?? blankComputerState;
    const plan = previewPush(profile, state);
    const usable = !takesNothing(plan);
    const wanted =
      changed[device.id] ??
      (params.deviceId ? params.deviceId === device.id : state.selected);
    return {device, plan, usable, chosen: usable && wanted};
  });
  const chosen = rows.filter(row => row.chosen);
  const warnings = warningsToAccept(
    profile,
    chosen.map(({plan}) => plan),
  );
  const keys = warnings.map(findingKey);
  // Choosing another computer may add a warning, which the earlier tick does not cover.
  const accepted = keys.every(key => ticked.includes(key));

  const push = (): void => {
    if (!params.deviceId) {
      dispatch(
        chooseComputers(
          Object.fromEntries(
            rows
              .filter(row => row.usable)
              .map(row => [row.device.id, row.chosen]),
          ),
        ),
      );
    }
    start(
      {
        kind: 'profile',
        profile,
        deviceIds: chosen.map(({device}) => device.id),
        accepted: keys,
      },
      'replace',
    );
  };

  return (
    <Page
      footer={
        <Button
          kind="main"
          icon="send"
          label={
            chosen.length > 0
              ? t('push.toComputers', {count: chosen.length})
              : t('push.choose')
          }
          disabled={chosen.length === 0 || !accepted || pushing}
          onPress={push}
        />
      }>
      {heading}
      {warnings.length > 0 && (
        <View style={layout.tight}>
          <Findings
            findings={warnings}
            withHelium={!isSingleNitrox(profile.gases)}
          />
          <CheckRow
            label={t('push.accept', {count: warnings.length})}
            checked={accepted}
            onChange={checked => setTicked(checked ? keys : [])}
          />
        </View>
      )}
      {rows.map(({device, usable, ...row}) => (
        <View key={device.id} style={layout.tight}>
          <CheckRow
            label={deviceName(t, device)}
            checked={row.chosen}
            disabled={!usable}
            onChange={checked => setChanged({...changed, [device.id]: checked})}
          />
          <Preview {...row} />
        </View>
      ))}
    </Page>
  );
};
