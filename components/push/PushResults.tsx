import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {isPartial, type ComputerStatus} from '../../diving';
import type {ComputerState, Device} from '../../models';
import {
  readComputer,
  selectIsPushing,
  selectLinkFailure,
  useAppSelector,
  useCommand,
  type PushOrder,
} from '../../store';
import {layout} from '../../stylesheets';
import {deviceName} from '../format';
import {AppText, Banner, Button, FailureBanner} from '../generic';
import {FoldedChanges} from './ChangeList';
import {DiveCard} from './DiveCard';
import {DoubtReport} from './DoubtReport';
import {OutcomeReport} from './OutcomeReport';
import {UndoButton} from './UndoButton';
import {useOutcomeSeen} from './useOutcomeSeen';
import {useStartPush} from './useStartPush';

export type FinishedRun = {
  device: Device;
  order: PushOrder;
  state: ComputerState;
  status: ComputerStatus;
};

/** Worst first. */
const tones = ['danger', 'caution', 'success'] as const;

const toneOf = ({
  state: {lastPush},
  status,
}: FinishedRun): (typeof tones)[number] => {
  const outcome = lastPush?.outcome;
  if (status.doubt) {
    return 'danger';
  }
  if (outcome?.kind === 'verified') {
    return isPartial(outcome.limitations) || status.verdict === 'changed'
      ? 'caution'
      : 'success';
  }
  return !outcome ||
    (outcome.kind === 'notSent' && outcome.reason === 'nothingFits')
    ? 'caution'
    : 'danger';
};

const rankOf = (run: FinishedRun): number =>
  run.status.doubt ? -1 : tones.indexOf(toneOf(run));

/** What went wrong on one computer, and what can be done about it. */
const Trouble = ({
  run,
  named,
}: {
  run: FinishedRun;
  named: boolean;
}): ReactElement | null => {
  const {t} = useTranslation();
  const start = useStartPush();
  const reading = useCommand(readComputer);
  const pushing = useAppSelector(selectIsPushing);
  const {device, order, state, status} = run;
  const failure = useAppSelector(all => selectLinkFailure(all, device.id));
  const name = deviceName(t, device);
  const outcome = state.lastPush?.outcome;
  useOutcomeSeen(device.id, useIsFocused() ? state.lastPush : null);

  if (
    !status.doubt &&
    (!outcome ||
      (outcome.kind === 'verified' && !isPartial(outcome.limitations)))
  ) {
    return null;
  }
  const inDoubtNow =
    outcome?.kind === 'mismatch' || outcome?.kind === 'unconfirmed';
  const actions = (
    <>
      {outcome?.kind === 'unconfirmed' && (
        <>
          <FailureBanner failure={reading.busy ? null : failure} />
          <Button
            kind="main"
            icon="sync"
            label={t('devices.readAgain')}
            busy={reading.busy}
            onPress={() => reading.run(device.id)}
          />
        </>
      )}
      {status.canRetry && (
        <Button
          kind={outcome?.kind === 'unconfirmed' ? 'danger' : 'main'}
          label={t('common.retry')}
          disabled={pushing}
          onPress={() => start({...order, deviceIds: [device.id]})}
        />
      )}
    </>
  );
  return (
    <View role="group" aria-label={name} style={layout.stack}>
      {named && <AppText kind="section">{name}</AppText>}
      <DoubtReport deviceId={device.id}>{inDoubtNow && actions}</DoubtReport>
      {outcome && <OutcomeReport outcome={outcome} />}
      {!inDoubtNow && actions}
    </View>
  );
};

const Tally = ({runs}: {runs: FinishedRun[]}): ReactElement => {
  const {t} = useTranslation();
  const verified = runs.filter(
    ({state, status}) =>
      state.lastPush?.outcome.kind === 'verified' && !status.doubt,
  ).length;
  const names = runs
    .filter(run => toneOf(run) !== 'success')
    .map(({device}) => deviceName(t, device));
  const count = t('push.tally', {verified, total: runs.length});
  return (
    <Banner
      tone={runs[0] ? toneOf(runs[0]) : 'success'}
      text={
        names.length > 0
          ? `${count} ${t('push.attention', {names: names.join(', ')})}`
          : count
      }
    />
  );
};

/** Each computer's result, the worst first, and their dive cards side by side. */
export const PushResults = ({
  runs,
  complete,
}: {
  runs: FinishedRun[];
  complete: boolean;
}): ReactElement => {
  const sorted = [...runs].sort((a, b) => rankOf(a) - rankOf(b));
  const several = runs.length > 1 || !complete;
  const column = {flexBasis: 150 * useWindowDimensions().fontScale};
  return (
    <>
      {several && complete && <Tally runs={sorted} />}
      {sorted.map(run => (
        <Trouble key={run.device.id} run={run} named={several} />
      ))}
      <View style={styles.cards}>
        {sorted.map(({device, state: {lastPush, contents}}) => (
          <View key={device.id} style={[styles.card, column]}>
            <DiveCard
              device={device}
              beside={runs.flatMap(({state, device: {id}}) =>
                id === device.id || state.contents?.unconfirmed
                  ? []
                  : (state.contents ?? []),
              )}
            />
            {lastPush?.outcome.kind === 'verified' && (
              <FoldedChanges
                title="changed"
                changes={lastPush.outcome.changes}
                setup={contents?.setup}
              />
            )}
            {(lastPush?.outcome.kind === 'mismatch' ||
              (lastPush?.outcome.kind === 'verified' &&
                lastPush.outcome.changes.length > 0)) && (
              <UndoButton deviceId={device.id} />
            )}
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  cards: {...layout.columns, rowGap: 16},
  card: {flexGrow: 1, flexShrink: 1, gap: 4},
});
