import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  canRetry,
  isPartial,
  verdicts,
  wasApplied,
  type Computer,
} from '../../diving';
import type {PushResult} from '../../models';
import {
  readComputer,
  selectIsPushing,
  selectLinkFailure,
  startPush,
  useAppDispatch,
  useAppSelector,
  useCommand,
  type PushOrder,
} from '../../store';
import {layout} from '../../stylesheets';
import {deviceName, useFormat} from '../format';
import {AppText, Button, FailureBanner} from '../generic';
import {FoldedChanges} from './ChangeList';
import {ComputerNotices} from './ComputerNotices';
import {DiveCard} from './DiveCard';
import {OutcomeReport} from './OutcomeReport';
import {UndoButton} from './UndoButton';

/** It has no result where the diver declined, or has since kept or undone it. */
export type FinishedRun = Computer & {result: PushResult | undefined};

type TroubleProps = {run: FinishedRun; order: PushOrder};

/** What went wrong on one computer, and what can be done about it. */
const Trouble = ({run, order}: TroubleProps): ReactElement | null => {
  const {t} = useFormat();
  const dispatch = useAppDispatch();
  const reading = useCommand(readComputer);
  const pushing = useAppSelector(selectIsPushing);
  const {device, status, result} = run;
  const failure = useAppSelector(all => selectLinkFailure(all, device.id));
  const name = deviceName(t, device);
  const outcome = result?.outcome;
  const plain =
    !outcome ||
    (outcome.kind === 'verified' &&
      !isPartial(outcome.limitations) &&
      outcome.limitations.keptMods.length === 0);
  if (
    plain &&
    !status.doubt &&
    status.differences.length + status.missed.length === 0
  ) {
    return null;
  }
  return (
    <View role="group" aria-label={name} style={layout.stack}>
      {order.deviceIds.length > 1 && <AppText kind="section">{name}</AppText>}
      <ComputerNotices computer={run}>
        {result && !status.missed.includes(result) && (
          <OutcomeReport result={result} state={run.state} />
        )}
        {status.doubt === 'unconfirmed' && (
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
        {outcome && canRetry(outcome) && (
          <Button
            kind={outcome.kind === 'unconfirmed' ? 'danger' : 'main'}
            label={t('common.retry')}
            disabled={pushing}
            onPress={() =>
              dispatch(startPush({...order, deviceIds: [device.id]}))
            }
          />
        )}
      </ComputerNotices>
    </View>
  );
};

const rankOf = ({status}: Computer): number => verdicts.indexOf(status.verdict);

/** Each computer's trouble, the worst first, and then their dive card. */
export const PushResults = ({
  runs,
  order,
}: {
  runs: FinishedRun[];
  order: PushOrder;
}): ReactElement => {
  const {t} = useFormat();
  return (
    <>
      {[...runs]
        .sort((a, b) => rankOf(a) - rankOf(b))
        .map(run => (
          <Trouble key={run.device.id} run={run} order={order} />
        ))}
      <DiveCard computers={runs} />
      <View>
        {runs.map(
          ({device, result}) =>
            result?.outcome.kind === 'verified' && (
              <FoldedChanges
                key={device.id}
                title="changed"
                name={runs.length > 1 ? deviceName(t, device) : undefined}
                changes={result.outcome.changes}
              />
            ),
        )}
      </View>
      <UndoButton
        computers={runs.filter(
          ({state, result}) =>
            result &&
            result === state.results[state.results.length - 1] &&
            wasApplied(result.outcome) &&
            (result.outcome.kind !== 'verified' ||
              result.outcome.changes.length > 0),
        )}
      />
    </>
  );
};
