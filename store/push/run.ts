import isEqual from 'fast-deep-equal';
import {
  call,
  fork,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import {
  findingKey,
  isCriticalKey,
  originOf,
  planWrite,
  unaccepted,
  withOutcome,
  withWriteBegun,
  withWriteWithdrawn,
  type WritePlan,
  type WriteReply,
} from '../../diving';
import {
  Failure,
  failureCode,
  type Change,
  type Finding,
  type NotSentReason,
  type Outcome,
  type PushLimitations,
  type PushStep,
  type Write,
} from '../../models';
import {getServices} from '../core/context';
import {withConnection, type OpenComputer} from '../devices/connection';
import {selectComputerState} from '../devices/selectors';
import {changeComputerState, recordChange} from '../devices/storage';
import {acceptWarnings} from '../profiles/saga';
import {withLock} from '../records/lock';
import {
  pushCancelled,
  pushConfirmed,
  runChanged,
  type PushOrder,
  type PushQuestion,
} from './slice';

/** One computer's way through the four steps. */
type Progress = {
  deviceId: string;
  order: PushOrder;
  accepted: string[];
  /** The changes that the diver has been shown. */
  previewed: Change[] | null;
  step: PushStep;
  /** `sent` from just before the first byte. */
  write: 'none' | 'stored' | 'sent';
  reply: WriteReply | null;
};

/** An outcome that the run gives; null leaves the one that a reading gave. */
type Ending = Outcome | null;

const notSent = (
  {step}: Progress,
  reason: NotSentReason,
  details?: {blocks: Finding[]} | {limitations: PushLimitations},
): Outcome => ({
  kind: 'notSent',
  step,
  reason,
  ...details,
});

function* enterStep(progress: Progress, step: PushStep): SagaGenerator<void> {
  progress.step = step;
  yield* put(runChanged({deviceId: progress.deviceId, step}));
}

function* writeAndVerify(
  progress: Progress,
  {client, read}: OpenComputer,
  write: Write,
): SagaGenerator<null> {
  // Stored first: if the app dies from here on, it knows to doubt the computer.
  progress.write = 'stored';
  yield* changeComputerState(progress.deviceId, state =>
    withWriteBegun(state, write),
  );
  client.assertOpen();
  progress.write = 'sent';
  yield* enterStep(progress, 'write');
  progress.reply = yield* call(client.writeSettings, write.values);
  yield* enterStep(progress, 'verify');
  yield* read(progress);
  return null;
}

/** A profile goes in one tap. Anything else that a diver breathes by is shown first. */
const questionFor = (
  {order, accepted, previewed}: Progress,
  {changes, toConfirm, write}: WritePlan,
): PushQuestion | null => {
  const findings = unaccepted(toConfirm, accepted);
  const shown = order.kind === 'profile' ? null : changes;
  const needsPreview =
    shown?.some(({key}) => isCriticalKey(key)) && !isEqual(shown, previewed);
  return findings.length > 0 || needsPreview
    ? {findings, changes: shown, write}
    : null;
};

function* checkAndWrite(
  progress: Progress,
  open: OpenComputer,
): SagaGenerator<Ending | PushQuestion> {
  const {deviceId, order} = progress;
  const {contents, lastPush} = yield* select(selectComputerState, deviceId);
  if (!contents) {
    throw new Failure('unexpected');
  }
  const plan = planWrite(order, contents);
  const {values, limitations} = plan.write;
  // The check's reading found that the write which this run repeats had landed.
  const landed =
    lastPush?.outcome.kind === 'verified' &&
    isEqual(lastPush.origin, plan.write.origin) &&
    !lastPush.seen;
  const stale = order.kind === 'undo' && order.redo !== contents.undo?.redo;
  if (landed && (stale || plan.changes.length === 0)) {
    return null;
  }
  if (open.reading.diveInProgress) {
    return notSent(progress, 'diving');
  }
  if (plan.blocks.length > 0) {
    return notSent(progress, 'blocked', {blocks: plan.blocks});
  }
  if (stale || Object.keys(values).length === 0) {
    return order.kind === 'profile'
      ? notSent(progress, 'nothingFits', {limitations})
      : notSent(progress, 'nothingToSend');
  }
  return (
    questionFor(progress, plan) ??
    (yield* writeAndVerify(progress, open, plan.write))
  );
}

/** The link is closed while the diver thinks, and the check then runs afresh. */
function* askDiver(
  progress: Progress,
  question: PushQuestion,
): SagaGenerator<void> {
  const {deviceId, order} = progress;
  yield* put(runChanged({deviceId, question}));
  yield* take(
    (action: {type: string}) =>
      pushConfirmed.match(action) && action.payload === deviceId,
  );
  yield* put(runChanged({deviceId, question: null}));
  progress.accepted.push(...question.findings.map(findingKey));
  progress.previewed = question.changes;
  if (order.kind === 'profile') {
    yield* acceptWarnings(order.profile, progress.accepted);
  }
}

/** If this fails too, the write stays unconfirmed. */
function* reconnectAndVerify(progress: Progress): SagaGenerator<null> {
  try {
    yield* enterStep(progress, 'verify');
    // Frames carry no id, so on a link that then failed the reply may have been another request's.
    yield* withConnection(progress.deviceId, function* () {}, {
      readBack: {reply: null},
    });
  } catch {}
  return null;
}

function* attempt(progress: Progress): SagaGenerator<Ending> {
  try {
    while (true) {
      yield* enterStep(progress, 'connect');
      // Through `call`: delegated to directly, a cancelled connection would return here after closing.
      const result = yield* call(() =>
        withConnection(
          progress.deviceId,
          open => checkAndWrite(progress, open),
          {onConnected: () => enterStep(progress, 'check')},
        ),
      );
      if (!result || 'kind' in result) {
        return result;
      }
      yield* askDiver(progress, result);
    }
  } catch (error) {
    const code = failureCode(error);
    if (code === 'unexpected') {
      (yield* getServices()).reportCrash(error);
    }
    return progress.write === 'sent'
      ? yield* reconnectAndVerify(progress)
      : notSent(progress, code);
  }
}

function* awaitCancel(progress: Progress): SagaGenerator<void> {
  yield* take(
    (action: {type: string}) =>
      pushCancelled.match(action) &&
      (action.payload ?? progress.deviceId) === progress.deviceId &&
      progress.write !== 'sent',
  );
}

/** Takes one computer from Connect to a true outcome, which it stores. It never throws. */
export function* runPush(
  deviceId: string,
  order: PushOrder,
): SagaGenerator<void> {
  const origin = originOf(order);
  const progress: Progress = {
    deviceId,
    order,
    accepted: [...(order.accepted ?? [])],
    previewed: null,
    step: 'connect',
    write: 'none',
    reply: null,
  };
  // What the diver is told after a restart, unless the run gets further.
  yield* fork(() =>
    recordChange(deviceId, state =>
      withOutcome(state, origin, notSent(progress, 'interrupted')),
    ),
  );
  const {ending = notSent(progress, 'cancelled')} = yield* race({
    ending: call(() => withLock(deviceId, attempt(progress))),
    cancel: call(awaitCancel, progress),
  });
  if (ending) {
    yield* recordChange(deviceId, state =>
      withOutcome(
        progress.write === 'stored' ? withWriteWithdrawn(state) : state,
        origin,
        ending,
      ),
    );
  }
  yield* put(runChanged({deviceId, done: true, question: null}));
}
