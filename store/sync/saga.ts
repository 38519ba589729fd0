import type {Action} from '@reduxjs/toolkit';
import {buffers, type Channel} from 'redux-saga';
import {
  actionChannel,
  all,
  flush,
  put,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import {failureCode, guestId, type Entry} from '../../models';
import {getServices} from '../core/context';
import {
  getAccount,
  stampNow,
  transact,
  type AccountContext,
} from '../records/accountContext';
import {
  entriesDamaged,
  entriesLoaded,
  entriesStored,
  isUrgent,
} from '../records/slice';
import {accountEdited} from '../session/slice';
import {readPhotoQueue, sendNextPhoto} from './photos';
import {pullChanges} from './pull';
import {setAsidePrefix} from './receive';
import {isOutOfSpace} from './failures';
import {sendNextBatch, sendUrgent} from './send';
import {sendAccountEdit} from './sendAccountEdit';
import {
  photoQueueChanged,
  roundEnded,
  roundStarted,
  setAsideChanged,
  syncRequested,
} from './slice';

/** How often an idle app looks for what other phones have changed. */
const idlePullMs = 5 * 60 * 1000;

const requestsOrStores =
  (matches: (entry: Entry) => boolean) =>
  (action: Action): boolean =>
    syncRequested.match(action) ||
    (entriesStored.match(action) && action.payload.some(matches));

const triggersRound = (action: Action): boolean =>
  accountEdited.match(action) ||
  entriesDamaged.match(action) ||
  requestsOrStores(entry => entry.unsent && !entry.parked)(action);

const isDue = ({getState, nowMs}: AccountContext): boolean => {
  const {sync, records} = getState();
  const {running, failure, endedAtMs} = sync;
  if (running) {
    return Object.values(records.waiting).some(item => item.urgent);
  }
  // A full server is not offered the same upload at every tick.
  const retries = failure !== null && !isOutOfSpace(failure);
  return retries || Math.abs(nowMs() - endedAtMs) > idlePullMs;
};

/** Gives false when nothing waited. Records always go before photos. */
function* sendQueue(): SagaGenerator<boolean> {
  let sent = false;
  while (
    (yield* sendAccountEdit()) ||
    (yield* sendNextBatch()) ||
    (yield* sendNextPhoto())
  ) {
    sent = true;
  }
  return sent;
}

/** Starts with a pull, which sets the clock, and ends with one, which moves the cursor past its own uploads. */
function* round(): SagaGenerator<void> {
  const {nowMs} = yield* getAccount();
  yield* put(roundStarted());
  try {
    do {
      yield* pullChanges();
      yield* sendUrgent();
    } while (yield* sendQueue());
    const syncedAt = yield* stampNow();
    yield* put(roundEnded({failure: null, syncedAt, endedAtMs: nowMs()}));
  } catch (error) {
    const failure = failureCode(error);
    if (failure === 'unexpected') {
      (yield* getServices()).reportCrash(error);
    }
    yield* put(roundEnded({failure, endedAtMs: nowMs()}));
  }
}

function* runRoundsOn(triggers: Channel<Action>): SagaGenerator<void> {
  while (true) {
    yield* round();
    yield* take(triggers);
  }
}

/** Runs beside the rounds, since their uploads may hang for minutes. The rounds report any failure. */
function* sendUrgentOn(triggers: Channel<Action>): SagaGenerator<void> {
  while (true) {
    try {
      yield* sendUrgent();
    } catch {}
    yield* take(triggers);
  }
}

/** One round at a time, for as long as a user's account is open. */
export function* syncSaga(storedKeys: string[]): SagaGenerator<void> {
  const account = yield* getAccount();
  if (account.ownerId === guestId) {
    return;
  }
  yield* put(
    setAsideChanged(storedKeys.filter(key => key.startsWith(setAsidePrefix))),
  );
  const {watchSyncTriggers} = yield* getServices();
  const calls = yield* actionChannel(triggersRound, buffers.sliding(1));
  const urgentCalls = yield* actionChannel(
    requestsOrStores(isUrgent),
    buffers.sliding(1),
  );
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
    yield* all([sendUrgentOn(urgentCalls), runRoundsOn(calls)]);
  } finally {
    stopWatching();
    calls.close();
    urgentCalls.close();
  }
}
