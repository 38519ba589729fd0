import {put, select, take, type SagaGenerator} from 'typed-redux-saga';
import {Failure, guestId} from '../../models';
import {command} from '../core/command';
import {getAccount, transact} from '../records/accountContext';
import {changePhotoQueue, sendNextPhoto} from './photos';
import {pullChanges} from './pull';
import {selectQueue} from './selectors';
import {sendNextBatch} from './send';
import {roundEnded, roundStarted, syncRequested} from './slice';

/** Waits for a round that begins after this call, and throws what stopped it. */
function* runRound(): SagaGenerator<void> {
  const {ownerId, getState} = yield* getAccount();
  if (ownerId === guestId) {
    throw new Failure('signedOut');
  }
  yield* put(syncRequested());
  yield* take(roundStarted.type);
  yield* take(roundEnded.type);
  const {failure} = getState().sync;
  if (failure) {
    throw new Failure(failure);
  }
}

/** Sends a dive and its photos past the rest of the queue, or throws why not. */
export function* sendDiveNow(id: string): SagaGenerator<void> {
  let sending = true;
  while (sending) {
    sending = (yield* sendNextBatch(id)) || (yield* sendNextPhoto(id));
  }
  const left = (yield* select(selectQueue)).find(item => item.id === id);
  if (left?.parked) {
    throw new Failure(left.parked);
  }
}

/** Learns what the server has changed. If that fails, the rounds keep trying. */
export function* pullNow(): SagaGenerator<void> {
  try {
    yield* pullChanges();
  } catch {
    yield* put(syncRequested());
  }
}

/** Syncs at once, and gives what is parked another try. */
export const syncNow = command('sync/now', function* () {
  for (const {key, kind, id, parked} of yield* select(selectQueue)) {
    if (parked && kind !== 'account') {
      yield* transact(async transaction => {
        if (kind === 'photo') {
          return changePhotoQueue(transaction, queue => ({
            ...queue,
            [key]: {diveId: id},
          }));
        }
        const entry = await transaction.get(kind, id);
        return entry && transaction.put({...entry, parked: undefined});
      });
    }
  }
  yield* runRound();
});

/** Ends when the other phones' changes are in. Uploads go on behind it. */
export const refreshRecords = command('sync/refresh', function* () {
  if ((yield* getAccount()).ownerId !== guestId) {
    yield* pullNow();
    yield* put(syncRequested());
  }
});
