import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {pushSteps, type Outcome} from '../../models';
import {
  pushCancelled,
  readComputer,
  selectComputerState,
  selectDevice,
  selectIsPushing,
  useAppDispatch,
  useAppSelector,
  useCommand,
  warningsAccepted,
  type PushRun,
} from '../../store';
import {layout, radius, themed} from '../../stylesheets';
import {deviceName} from '../format';
import {Findings} from '../gases/Findings';
import {AppText, Banner, Button, FailureBanner, Steps} from '../generic';
import {OutcomeReport} from './OutcomeReport';
import {useStartPush} from './useStartPush';

type Props = {deviceId: string; run: PushRun};

const UnderWay = ({deviceId, run: {step, asking}}: Props): ReactElement => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <Steps
        names={pushSteps.map(name => t(`push.steps.${name}`))}
        current={pushSteps.indexOf(step)}
        waiting={asking !== null}
      />
      {asking && (
        <>
          <AppText kind="strong" colour="onBrand">
            {t('push.newWarnings')}
          </AppText>
          <Findings findings={asking} />
          <Button
            kind="onBrand"
            label={t('push.acceptAndWrite')}
            onPress={() => dispatch(warningsAccepted(deviceId))}
          />
          <Button
            kind="onBrandPlain"
            label={t('push.dontWrite')}
            onPress={() => dispatch(pushCancelled(deviceId))}
          />
        </>
      )}
    </>
  );
};

const Ended = ({
  deviceId,
  run,
  outcome,
}: Props & {outcome: Outcome}): ReactElement => {
  const {t} = useTranslation();
  const start = useStartPush();
  const reading = useCommand(readComputer);
  const pushing = useAppSelector(selectIsPushing);
  const notes = useAppSelector(state => selectComputerState(state, deviceId));
  const changedIt =
    outcome.kind === 'mismatch' ||
    (outcome.kind === 'verified' && outcome.changes.length > 0);
  const earlierDoubt =
    outcome.kind !== 'mismatch' &&
    outcome.kind !== 'unconfirmed' &&
    (notes.unconfirmed || notes.mismatched);
  return (
    <>
      <OutcomeReport outcome={outcome} />
      {earlierDoubt && (
        <Banner tone="danger" text={t('devices.holding.inDoubt')} />
      )}
      {run.depthUnknown && outcome.kind === 'verified' && (
        <Banner tone="info" text={t('push.depthUnknown')} />
      )}
      {outcome.kind === 'unconfirmed' && (
        <>
          <FailureBanner failure={reading.failure} />
          <Button
            icon="sync"
            label={t('devices.readAgain')}
            busy={reading.busy}
            onPress={() => reading.run(deviceId)}
          />
        </>
      )}
      {changedIt && notes.undo && (
        <Button
          icon="undo"
          label={t('push.undo')}
          disabled={pushing}
          onPress={() => start({kind: 'undo', deviceIds: [deviceId]})}
        />
      )}
    </>
  );
};

/** One computer's steps, then its outcome. */
export const ComputerRun = ({deviceId, run}: Props): ReactElement => {
  const {t} = useTranslation();
  const styles = useStyles();
  const device = useAppSelector(state => selectDevice(state, deviceId));
  const name = device ? deviceName(t, device) : '';
  return (
    <View
      role="group"
      aria-label={name}
      style={[layout.stack, !run.outcome && styles.underWay]}>
      <AppText kind="section" colour={run.outcome ? 'text' : 'onBrand'}>
        {name}
      </AppText>
      {run.outcome ? (
        <Ended deviceId={deviceId} run={run} outcome={run.outcome} />
      ) : (
        <UnderWay deviceId={deviceId} run={run} />
      )}
    </View>
  );
};

const useStyles = themed(palette => ({
  underWay: {
    padding: 12,
    borderRadius: radius.button,
    backgroundColor: palette.brand,
  },
}));
