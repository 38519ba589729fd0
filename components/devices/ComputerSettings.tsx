import {useState, type ReactElement, type ReactNode} from 'react';
import {Keyboard, View} from 'react-native';
import type {ComputerContents, FailureCode, Result} from '../../models';
import {
  discardEdits,
  editSettings,
  selectComputerStatus,
  selectIsPushingTo,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {layout} from '../../stylesheets';
import {deviceName, useFormat} from '../format';
import {useLeaveGuard} from '../forms';
import {
  AppText,
  Button,
  ConfirmSheet,
  FailureBanner,
  Note,
  Page,
  Pill,
} from '../generic';
import type {ScreenProps} from '../navigation';
import {CardHeading} from '../push/CardHeading';
import {ComputerNotices} from '../push/ComputerNotices';
import {useStartPush} from '../push/useStartPush';
import {useSetupEditor} from '../settings';
import {FreshReading} from './FreshReading';
import {useComputer} from './useComputer';

const statusTones = {
  synced: 'success',
  pending: 'caution',
  sending: 'brand',
  failed: 'danger',
} as const;

type Props = {deviceId: string; contents: ComputerContents; heading: ReactNode};

const SettingsEditor = ({deviceId, contents, heading}: Props): ReactElement => {
  const {t} = useFormat();
  const dispatch = useAppDispatch();
  const {start, pushing} = useStartPush();
  const {settings, verdict} = useAppSelector(state =>
    selectComputerStatus(state, deviceId),
  );
  const sending = useAppSelector(state => selectIsPushingTo(state, deviceId));
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const [discarding, setDiscarding] = useState(false);
  const [stopped, setStopped] = useState(false);
  const report = (result: Result<void>): void =>
    setFailure(result.ok ? null : result.failure);
  const editor = useSetupEditor(contents, change => {
    setStopped(false);
    dispatch(editSettings({deviceId, ...change})).then(report);
  });
  // A pending edit outlives the screen; half-typed text does not.
  const {question} = useLeaveGuard(editor.unfinished);
  const edited = settings !== 'synced' || editor.unfinished;
  const status = sending ? 'sending' : editor.unfinished ? 'pending' : settings;

  const send = (): void => {
    if (editor.showBlock()) {
      setStopped(true);
    } else {
      Keyboard.dismiss();
      start({kind: 'settings', deviceIds: [deviceId]});
    }
  };
  const discard = (): void => {
    setDiscarding(false);
    setStopped(false);
    editor.reset();
    dispatch(discardEdits(deviceId)).then(report);
  };

  return (
    <Page
      footer={
        <>
          <FailureBanner failure={failure} />
          {stopped && (
            <Note strong tone="danger" text={t('push.outcomes.notSent')} />
          )}
          {editor.warning}
          <View style={layout.wrap}>
            {(status !== 'synced' ||
              verdict === 'verified' ||
              verdict === 'read') && (
              <View aria-live="polite" style={layout.shrink}>
                <Pill
                  tone={statusTones[status]}
                  text={t(`settings.status.${status}`)}
                />
              </View>
            )}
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
      }>
      {heading}
      {editor.fields}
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
      {question}
    </Page>
  );
};

export const ComputerSettings = ({
  route,
}: ScreenProps<'ComputerSettings'>): ReactElement | null => {
  const {t} = useFormat();
  const {deviceId} = route.params;
  const computer = useComputer(deviceId);
  if (!computer) {
    return null;
  }
  const {contents} = computer.state;
  const heading = (
    <View style={layout.tight}>
      <AppText kind="heading">{deviceName(t, computer.device)}</AppText>
      <CardHeading
        devices={[computer.device]}
        verdict={computer.status.verdict}
        readAt={contents?.readAt}
      />
      <ComputerNotices computer={computer} />
      <FreshReading deviceId={deviceId} />
    </View>
  );
  return contents ? (
    <SettingsEditor {...{deviceId, contents, heading}} />
  ) : (
    <Page>{heading}</Page>
  );
};
