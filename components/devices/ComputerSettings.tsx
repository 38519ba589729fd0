import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {planWrite, setupOf} from '../../diving';
import type {FailureCode, SettingValue, SettingValues} from '../../models';
import {
  discardEdits,
  editSettings,
  selectComputerState,
  selectIsPushing,
  selectSettingsStatus,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {FreshReading} from '../devices/FreshReading';
import {useFormat} from '../format';
import {Findings} from '../gases/Findings';
import {findingText} from '../gases/findingText';
import {
  Banner,
  Button,
  ConfirmSheet,
  FailureBanner,
  Page,
  Pill,
  useStableCallback,
} from '../generic';
import type {ScreenProps} from '../navigation/routes';
import {useStartPush} from '../push/useStartPush';
import {GasTable} from '../settings/GasTable';
import {isShownBesideSetting, SettingsForm} from '../settings/SettingsForm';

const statusTones = {
  synced: 'success',
  pending: 'caution',
  sending: 'brand',
  failed: 'danger',
} as const;

export const ComputerSettings = ({
  route,
}: ScreenProps<'ComputerSettings'>): ReactElement => {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const start = useStartPush();
  const {deviceId} = route.params;
  const notes = useAppSelector(state => selectComputerState(state, deviceId));
  const status = useAppSelector(state => selectSettingsStatus(state, deviceId));
  const pushing = useAppSelector(selectIsPushing);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const [tried, setTried] = useState(false);
  const [discarding, setDiscarding] = useState(false);

  const onEdits = useStableCallback(async (edits: SettingValues) => {
    const result = await dispatch(editSettings({deviceId, edits}));
    setFailure(result.ok ? null : result.failure);
  });
  const onSetting = useStableCallback((key: string, value: SettingValue) =>
    onEdits({[key]: value}),
  );
  const discard = async (): Promise<void> => {
    setDiscarding(false);
    const result = await dispatch(discardEdits(deviceId));
    setFailure(result.ok ? null : result.failure);
  };

  const {reading, pending, plannedDepthM} = notes;
  if (!reading) {
    return (
      <Page>
        <FreshReading deviceId={deviceId} />
      </Page>
    );
  }
  const plan = planWrite(
    {kind: 'settings', edits: pending},
    reading.model,
    setupOf(notes),
  );
  const findings = [...plan.blocks, ...plan.warnings];
  const values = {...reading.values, ...pending};
  const edited = Object.keys(pending).length > 0;
  const [block] = plan.blocks;
  const send = (): void => {
    Keyboard.dismiss();
    setTried(Boolean(block));
    if (!block) {
      start({kind: 'settings', deviceIds: [deviceId]});
    }
  };

  const footer = (
    <>
      <FailureBanner failure={failure} />
      {tried && block && (
        <Banner
          tone="danger"
          title={t('push.outcomes.notSent')}
          text={findingText(t, format, block)}
        />
      )}
      <View style={layout.wrap}>
        <View aria-live="polite" style={layout.shrink}>
          <Pill
            tone={statusTones[status]}
            text={t(`settings.status.${status}`)}
          />
        </View>
        <Button
          kind="main"
          icon="send"
          label={t('settings.send')}
          disabled={!edited || pushing}
          onPress={send}
          style={layout.grow}
        />
      </View>
    </>
  );
  return (
    <Page footer={footer}>
      <FreshReading deviceId={deviceId} />
      {(notes.unconfirmed || notes.mismatched) && status !== 'sending' && (
        <Banner tone="danger" text={t('devices.holding.inDoubt')} />
      )}
      <SettingsForm
        values={values}
        held={reading.values}
        findings={findings.filter(isShownBesideSetting)}
        onChange={onSetting}
      />
      <GasTable
        values={values}
        held={reading.values}
        plannedDepthM={plannedDepthM}
        findings={findings}
        onChange={onEdits}
      />
      <Findings
        findings={findings.filter(
          finding =>
            finding.gas === undefined && !isShownBesideSetting(finding),
        )}
      />
      <Banner
        tone="info"
        text={
          plannedDepthM === null
            ? t('push.depthUnknown')
            : t('settings.checkedAt', {depth: format.depth(plannedDepthM)})
        }
      />
      {edited && (
        <Button
          kind="danger"
          label={t('settings.discard')}
          onPress={() => setDiscarding(true)}
        />
      )}
      {discarding && (
        <ConfirmSheet
          title={t('common.unsaved.title')}
          text={t('settings.discardText')}
          confirmLabel={t('common.unsaved.discard')}
          cancelLabel={t('common.unsaved.keep')}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Page>
  );
};
