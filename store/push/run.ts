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
  judgeWrite,
  originOf,
  planWrite,
  questionFor,
  withOutcome,
  withWriteBegun,
  withWriteWithdrawn,
  type Agreed,
  type PushQuestion,
  type WriteReply,
} from '../../diving';
import {
  Failure,
  failureCode,
  type ComputerContents,
  type ComputerState,
  type Finding,
  type NotSentReason,
  type Outcome,
  type PushLimitations,
  type PushStart,
  type PushStep,
  type Reading,
  type Write,
} from '../../models';
import {getServices} from '../core/context';
import {
  readAndRecord,
  takeReading,
  withLink,
  type OpenLink,
} from '../devices/connection';
import {selectComputerState} from '../devices/selectors';
import {
  changeComputerState,
  recordChange,
  recordReading,
} from '../devices/storage';
import {acceptWarnings} from '../profiles/saga';
import {withLock} from '../records/lock';
import {
  pushCancelled,
  pushConfirmed,
  runChanged,
  runEnded,
  type PushOrder,
} from './slice';

/** One computer's way through the four steps. */
type Progress = Agreed & {
  deviceId: string;
  order: PushOrder;
  step: PushStep;
  asking: boolean;
  stored: boolean;
  /** Set just before the first byte of the write. */
  sent: Sent | null;
};

type Sent = {
  address: string;
  contents: ComputerContents;
  write: Write;
  /** Both stay null unless the link lasted until the read-back. */
  reply: WriteReply | null;
  readBack: Reading | null;
};

const notSent = (
  {step}: Progress,
  reason: NotSentReason,
  details?: {blocks: Finding[]} | {limitations: PushLimitations},
): Outcome => ({kind: 'notSent', step, reason, ...details});

function* enterStep(progress: Progress, step: PushStep): SagaGenerator<void> {
  progress.step = step;
  yield* put(runChanged({deviceId: progress.deviceId, step}));
}

function* writeAndReadBack(
  progress: Progress,
  open: OpenLink,
  contents: ComputerContents,
  write: Write,
): SagaGenerator<Sent> {
  // Stored first: if the app dies from here on, it knows to doubt the computer.
  progress.stored = true;
  yield* changeComputerState(progress.deviceId, state =>
    withWriteBegun(state, progress.order.startedAt, write),
  );
  const {address, client} = open;
  client.assertOpen();
  progress.sent = {address, contents, write, reply: null, readBack: null};
  yield* enterStep(progress, 'write');
  // A computer that holds a fill already is only verified.
  const reply: WriteReply =
    Object.keys(write.values).length > 0
      ? yield* call(client.writeSettings, write.values)
      : {ok: true};
  yield* enterStep(progress, 'verify');
  return {...progress.sent, reply, readBack: yield* takeReading(open, reply)};
}

/** How the first connection ends: with an outcome, a question for the diver, or a write to verify. */
type Checked = {outcome: Outcome} | {question: PushQuestion} | {sent: Sent};

function* checkAndWrite(
  progress: Progress,
  open: OpenLink,
): SagaGenerator<Checked> {
  const {deviceId, order} = progress;
  yield* enterStep(progress, 'check');
  const before = yield* select(selectComputerState, deviceId);
  const {diveInProgress} = yield* readAndRecord(open);
  const {contents, results} = yield* select(selectComputerState, deviceId);
  if (!contents) {
    throw new Failure('unexpected');
  }
  const plan = planWrite(order, contents);
  const {origin, values, limitations} = plan.write;
  const landed = results.find(
    result =>
      result.outcome.kind === 'verified' &&
      isEqual(result.origin, origin) &&
      !before.results.includes(result),
  );
  // The reading found that the write which this run repeats had arrived after all.
  if (landed && order.kind !== 'fill' && plan.changes.length === 0) {
    return {outcome: landed.outcome};
  }
  if (diveInProgress) {
    return {outcome: notSent(progress, 'diving')};
  }
  if (plan.blocks.length > 0) {
    return {outcome: notSent(progress, 'blocked', {blocks: plan.blocks})};
  }
  if (Object.keys(values).length === 0 && order.kind !== 'fill') {
    const reason = order.kind === 'profile' ? 'nothingFits' : 'nothingToSend';
    return {outcome: notSent(progress, reason, {limitations})};
  }
  const question = questionFor(plan, progress);
  return question
    ? {question}
    : {sent: yield* writeAndReadBack(progress, open, contents, plan.write)};
}

/** The link is closed while the diver thinks, and the check then runs afresh. */
function* askDiver(
  progress: Progress,
  question: PushQuestion,
): SagaGenerator<void> {
  const {deviceId, order} = progress;
  progress.asking = true;
  yield* put(runChanged({deviceId, question}));
  const {payload: answer} = yield* take<ReturnType<typeof pushConfirmed>>(
    (action: {type: string}) =>
      pushConfirmed.match(action) && action.payload.deviceId === deviceId,
  );
  progress.asking = false;
  yield* put(runChanged({deviceId, question: null}));
  progress.accepted.push(...question.findings.map(findingKey));
  progress.previewed.push(...question.changes);
  if (order.kind === 'profile') {
    const keepFill =
      question.kind === 'keepFill' ? Boolean(answer.keepFill) : order.keepFill;
    progress.order = {...order, keepFill};
    yield* acceptWarnings(order.profile, progress.accepted);
  }
}

/**
 * Firmware may correct or forget a write when the link closes, so the outcome comes from a
 * reading over a new connection. The read-back stands only if there is no new connection.
 */
function* verify(
  progress: Progress,
  {address, contents, write, reply, readBack}: Sent,
): SagaGenerator<Outcome> {
  let reading = readBack;
  yield* enterStep(progress, 'verify');
  try {
    yield* withLink(
      progress.deviceId,
      function* (open) {
        reading = null;
        reading = yield* takeReading(open, reply, readBack);
      },
      {searches: !readBack},
    );
  } catch {
    // The link's failure is in the store, and the outcome says what is known.
  }
  if (!reading) {
    return {kind: 'unconfirmed'};
  }
  const outcome = judgeWrite(contents, write, reading.values, reply);
  yield* recordReading(progress.deviceId, address, reading, outcome);
  return outcome;
}

function* attempt(progress: Progress): SagaGenerator<Outcome> {
  try {
    while (true) {
      yield* enterStep(progress, 'connect');
      // Through `call`: delegated to directly, a cancelled connection would return here after closing.
      const checked = yield* call(() =>
        withLink(progress.deviceId, open => checkAndWrite(progress, open)),
      );
      if (!('question' in checked)) {
        return 'sent' in checked
          ? yield* verify(progress, checked.sent)
          : checked.outcome;
      }
      yield* askDiver(progress, checked.question);
    }
  } catch (error) {
    const code = failureCode(error);
    if (code === 'unexpected') {
      (yield* getServices()).reportCrash(error);
    }
    // Frames carry no id, so a reply on a link that then failed may have been another request's.
    return progress.sent
      ? yield* verify(progress, progress.sent)
      : notSent(progress, code);
  }
}

/** Declining a question is no failure, so it has no outcome. */
function* awaitCancel(progress: Progress): SagaGenerator<Outcome | null> {
  yield* take(
    (action: {type: string}) =>
      pushCancelled.match(action) &&
      (action.payload ?? progress.deviceId) === progress.deviceId &&
      !progress.sent,
  );
  return progress.asking ? null : notSent(progress, 'cancelled');
}

/** Takes one computer from Connect to a true outcome, which it stores and returns. It never throws. */
export function* runPush(
  deviceId: string,
  order: PushOrder,
): SagaGenerator<Outcome | null> {
  const progress: Progress = {
    deviceId,
    order,
    accepted: [...(order.accepted ?? [])],
    previewed: [...(order.previewed?.[deviceId] ?? [])],
    step: 'connect',
    asking: false,
    stored: false,
    sent: null,
  };
  const startOf = ({contents}: ComputerState): PushStart => ({
    origin: originOf(order),
    startedAt: order.startedAt,
    wanted: contents ? planWrite(order, contents).write.values : {},
  });
  yield* fork(() =>
    recordChange(deviceId, state => ({...state, started: startOf(state)})),
  );
  const [ended, cancelled = null] = yield* race([
    call(() => withLock(deviceId, attempt(progress))),
    call(awaitCancel, progress),
  ]);
  const outcome = ended ?? cancelled;
  // The outcome of a write is stored together with its reading.
  if (!progress.sent) {
    yield* recordChange(deviceId, stored => {
      const state = progress.stored ? withWriteWithdrawn(stored) : stored;
      return outcome
        ? withOutcome(state, startOf(state), outcome)
        : {...state, started: null};
    });
  }
  yield* put(runEnded(deviceId));
  return outcome;
}
