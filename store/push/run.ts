import {
  call,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import {
  findingKey,
  planWrite,
  profileVersion,
  setupOf,
  unaccepted,
  type WriteReply,
  type WriteRequest,
} from '../../diving';
import {
  failureCode,
  type ComputerState,
  type Finding,
  type NotSentReason,
  type Outcome,
  type PushLimitations,
  type PushStep,
  type WriteIntent,
} from '../../models';
import {getServices} from '../core/context';
import {changeComputerState, noteFact} from '../devices/computerState';
import {withConnection, type OpenComputer} from '../devices/connection';
import {selectComputerState} from '../devices/selectors';
import {acceptWarnings} from '../profiles/saga';
import {withLock} from '../records/lock';
import {pushCancelled, runChanged, warningsAccepted} from './slice';

/** Asked only after the check's reading, which may settle an earlier write. */
export type RequestOf = (notes: ComputerState) => WriteRequest | null;

/** One computer's way through the four steps. */
type Progress = {
  deviceId: string;
  requestOf: RequestOf;
  accepted: string[];
  /** An earlier write that was still unconfirmed as this one began. */
  doubt: WriteIntent | null;
  step: PushStep;
  /** True from just before the first byte of the write. */
  written: boolean;
  reply: WriteReply | null;
};

type Question = {kind: 'question'; findings: Finding[]; request: WriteRequest};

const notSent = (
  {step}: Progress,
  reason: NotSentReason,
  details?: {blocks: Finding[]} | {shortfall: PushLimitations},
): Outcome => ({kind: 'notSent', step, reason, ...details});

function* enter(progress: Progress, step: PushStep): SagaGenerator<void> {
  progress.step = step;
  yield* put(runChanged({deviceId: progress.deviceId, step}));
}

/** The outcome that the last reading gave the write. */
function* verdict({deviceId, step}: Progress): SagaGenerator<Outcome> {
  const {unconfirmed, lastOutcome} = yield* select(
    selectComputerState,
    deviceId,
  );
  return !unconfirmed && lastOutcome
    ? lastOutcome
    : {kind: 'unconfirmed', step};
}

function* writeAndVerify(
  progress: Progress,
  {client, read}: OpenComputer,
  intent: WriteIntent,
): SagaGenerator<Outcome> {
  // Stored first: if the app dies from here on, it knows to doubt the computer.
  yield* changeComputerState(progress.deviceId, notes => ({
    ...notes,
    unconfirmed: intent,
    lastOutcome: {kind: 'unconfirmed', step: 'write'},
  }));
  progress.written = true;
  yield* enter(progress, 'write');
  progress.reply = yield* call(client.writeSettings, intent.sent.values);
  yield* enter(progress, 'verify');
  yield* read(progress);
  return yield* verdict(progress);
}

/** Whether this is a retry of the unconfirmed write, which the check may have found to have landed. */
const repeatsDoubt = (
  {doubt}: Progress,
  request: WriteRequest | null,
): boolean =>
  request?.kind === 'profile'
    ? doubt?.kind === 'profile' &&
      doubt.sent.held?.profileId === request.profile.id &&
      doubt.sent.held.version === profileVersion(request.profile)
    : !request && doubt?.kind === 'settings';

function* checkAndWrite(
  progress: Progress,
  open: OpenComputer,
): SagaGenerator<Outcome | Question> {
  const {deviceId} = progress;
  const {diveInProgress, model} = open.reading;
  const notes = yield* select(selectComputerState, deviceId);
  const request = progress.requestOf(notes);
  if (diveInProgress || !request) {
    const {lastOutcome} = notes;
    return lastOutcome?.kind === 'verified' && repeatsDoubt(progress, request)
      ? lastOutcome
      : notSent(progress, diveInProgress ? 'diving' : 'nothingToSend');
  }
  const plan = planWrite(request, model, setupOf(notes));
  yield* put(runChanged({deviceId, depthUnknown: plan.checkedAtM === null}));
  if (plan.blocks.length > 0) {
    return notSent(progress, 'blocked', {blocks: plan.blocks});
  }
  const {sent, shortfall} = plan.intent;
  if (request.kind === 'profile' && Object.keys(sent.values).length === 0) {
    return notSent(progress, 'nothingFits', {shortfall});
  }
  const findings = unaccepted(plan.toConfirm, progress.accepted);
  return findings.length > 0
    ? {kind: 'question', findings, request}
    : yield* writeAndVerify(progress, open, plan.intent);
}

/** The link is closed while the diver thinks, and the check then runs afresh. */
function* ask(
  progress: Progress,
  {findings, request}: Question,
): SagaGenerator<void> {
  const {deviceId} = progress;
  yield* put(runChanged({deviceId, asking: findings}));
  yield* take(
    (action: {type: string}) =>
      warningsAccepted.match(action) && action.payload === deviceId,
  );
  yield* put(runChanged({deviceId, asking: null}));
  progress.accepted.push(...findings.map(findingKey));
  if (request.kind === 'profile') {
    yield* acceptWarnings(request.profile, progress.accepted);
  }
}

function* reconnectAndVerify(progress: Progress): SagaGenerator<Outcome> {
  try {
    yield* enter(progress, 'verify');
    return yield* withConnection(progress.deviceId, () => verdict(progress), {
      write: progress,
    });
  } catch {
    return yield* verdict(progress);
  }
}

function* attempt(progress: Progress): SagaGenerator<Outcome> {
  try {
    while (true) {
      yield* enter(progress, 'connect');
      const result = yield* withConnection(
        progress.deviceId,
        open => checkAndWrite(progress, open),
        {
          onConnected: () => enter(progress, 'check'),
        },
      );
      if (result.kind !== 'question') {
        return result;
      }
      yield* ask(progress, result);
    }
  } catch (error) {
    const code = failureCode(error);
    if (code === 'unexpected') {
      (yield* getServices()).reportCrash(error);
    }
    return progress.written
      ? yield* reconnectAndVerify(progress)
      : notSent(progress, code);
  }
}

function* awaitCancel(progress: Progress): SagaGenerator<void> {
  yield* take(
    (action: {type: string}) =>
      pushCancelled.match(action) &&
      (action.payload ?? progress.deviceId) === progress.deviceId &&
      !progress.written,
  );
}

/** Takes one computer from Connect to a true outcome. It never throws. */
export function* runPush(
  deviceId: string,
  requestOf: RequestOf,
  accepted: string[],
): SagaGenerator<void> {
  const progress: Progress = {
    deviceId,
    requestOf,
    accepted: [...accepted],
    doubt: (yield* select(selectComputerState, deviceId)).unconfirmed,
    step: 'connect',
    written: false,
    reply: null,
  };

  const {outcome = notSent(progress, 'cancelled')} = yield* race({
    outcome: call(() => withLock(deviceId, attempt(progress))),
    cancel: call(awaitCancel, progress),
  });
  if (!progress.written) {
    // Withdraws an intent that was stored but never sent; an older doubt stands.
    yield* noteFact(deviceId, notes =>
      notes.unconfirmed && notes.unconfirmed === progress.doubt
        ? notes
        : {...notes, unconfirmed: null, lastOutcome: outcome},
    );
  }
  yield* put(runChanged({deviceId, outcome, asking: null}));
}
