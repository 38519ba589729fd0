import {buffers} from 'redux-saga';
import {
  actionChannel,
  flush,
  put,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import {failureCode, guestId} from '../../models';
import {getServices} from '../core/context';
import {
  getAccount,
  stampNow,
  transact,
  type AccountContext,
} from '../records/accountContext';
import {entriesLoaded, entriesStored} from '../records/slice';
import {accountEdited} from '../session/slice';
import {withSyncLock} from './lock';
import {readPhotoQueue, sendNextPhoto} from './photos';
import {pullChanges} from './pull';
import {sendAccountEdit, sendNextBatch} from './send';
import {
  photoQueueChanged,
  roundEnded,
  roundStarted,
  syncRequested,
} from './slice';

/** How often an idle app looks for what other phones have changed. */
const idlePullMs = 5 * 60 * 1000;

const triggersSync = (action: {type: string}): boolean =>
  syncRequested.match(action) ||
  accountEdited.match(action) ||
  (entriesStored.match(action) &&
    action.payload.some(entry => entry.unsent && !entry.parked));

const isDue = ({getState, nowMs}: AccountContext): boolean => {
  const {running, failure, syncedAt} = getState().sync;
  const idleMs = Math.abs(nowMs() - Date.parse(syncedAt ?? ''));
  return !running && (failure !== null || idleMs > idlePullMs);
};

/** Pulls first, which also sets the clock. Records always go before photos. */
function* round(): SagaGenerator<void> {
  yield* put(roundStarted());
  try {
    yield* withSyncLock(pullChanges());
    let sent = false;
    while (
      (yield* withSyncLock(sendNextBatch())) ||
      (yield* sendAccountEdit()) ||
      (yield* sendNextPhoto())
    ) {
      sent = true;
    }
    if (sent) {
      // Moves the cursor past this phone's own changes.
      yield* withSyncLock(pullChanges());
    }
    const syncedAt = yield* stampNow();
    yield* put(roundEnded({failure: null, syncedAt}));
  } catch (error) {
    const failure = failureCode(error);
    if (failure === 'unexpected') {
      (yield* getServices()).reportCrash(error);
    }
    yield* put(roundEnded({failure}));
  }
}

/** One round at a time, for as long as a user's account is open. */
export function* syncSaga(): SagaGenerator<void> {
  const account = yield* getAccount();
  if (account.ownerId === guestId) {
    return;
  }
  const {watchSyncTriggers} = yield* getServices();
  const calls = yield* actionChannel(triggersSync, buffers.sliding(1));
  const stopWatching = watchSyncTriggers(trigger => {
    if (trigger === 'return' || isDue(account)) {
      account.dispatch(syncRequested());
    }
  });
  try {
    while (!account.getState().records.complete) {
      yield* take(entriesLoaded.type);
    }
    yield* put(photoQueueChanged(yield* transact(readPhotoQueue)));
    yield* flush(calls);
    while (true) {
      yield* round();
      yield* take(calls);
    }
  } finally {
    stopWatching();
    calls.close();
  }
}
