import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {
  findingKey,
  isSingleNitrox,
  previewPush,
  takesNothing,
  warningsToAccept,
  type WritePlan,
} from '../../diving';
import {
  selectComputers,
  selectTickedComputers,
  tickComputer,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {deviceName, useFormat} from '../format';
import {Findings} from '../gases';
import {AppText, Banner, Button, CheckRow, Note, Page} from '../generic';
import type {ScreenProps} from '../navigation';
import {FoldedChanges} from './ChangeList';
import {LimitationNotes} from './LimitationNotes';
import {NearbyComputers} from './NearbyComputers';
import {usePushProfile} from './usePushProfile';
import {useStartPush} from './useStartPush';

const Preview = ({
  plan,
  chosen,
}: {
  plan: WritePlan | null;
  chosen: boolean;
}): ReactElement | null => {
  const {t} = useFormat();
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
      <FoldedChanges title="willChange" changes={plan.changes} />
    </>
  ) : (
    <AppText kind="small">{t('push.notReadYet')}</AppText>
  );
};

/** Chooses the computers, or pairs the first, says what each can't take, and takes the diver's acceptance. */
export const ChooseComputers = ({
  route: {params},
}: ScreenProps<'ChooseComputers'>): ReactElement => {
  const {t} = useFormat();
  const dispatch = useAppDispatch();
  const {start, pushing} = useStartPush();
  const pushProfile = usePushProfile();
  const {profile} = params;
  const computers = useAppSelector(selectComputers);
  const worn = useAppSelector(selectTickedComputers);
  const [pairing] = useState(computers.length === 0);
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

  // From a computer's own page, the profile goes to that one alone.
  const rows = computers
    .filter(({device}) => device.id === (params.deviceId ?? device.id))
    .map(computer => {
      const plan = previewPush(profile, computer.state);
      const usable = !takesNothing(plan);
      const wanted = Boolean(params.deviceId) || worn.includes(computer);
      return {device: computer.device, plan, usable, chosen: usable && wanted};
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
          {rows.length > 1 ? (
            <CheckRow
              label={deviceName(t, device)}
              checked={row.chosen}
              disabled={!usable}
              onChange={checked =>
                dispatch(tickComputer({deviceId: device.id, ticked: checked}))
              }
            />
          ) : (
            <AppText kind="section">{deviceName(t, device)}</AppText>
          )}
          <Preview {...row} />
        </View>
      ))}
    </Page>
  );
};
