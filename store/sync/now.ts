import {put, select, take, type SagaGenerator} from 'typed-redux-saga';
import {Failure, guestId} from '../../models';
import {command} from '../core/command';
import {getVault, transact} from '../records/vault';
import {changePhotoQueue} from './photos';
import {selectQueue, type QueuedItem} from './selectors';
import {roundEnded, roundStarted, syncRequested} from './slice';

/** Waits for a round that begins after this call, and throws what stopped it. */
function* runRound(): SagaGenerator<void> {
  const {ownerId, getState} = yield* getVault();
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

/** Returns once the server has the record and its photos, or throws why not. */
export function* sendRecordNow(
  kind: QueuedItem['kind'],
  id: string,
): SagaGenerator<void> {
  const isPart = (item: QueuedItem): boolean =>
    item.id === id && (item.kind === kind || item.kind === 'photo');
  const {getState} = yield* getVault();
  const loaded = getState().records.complete;
  if (!loaded || (yield* select(selectQueue)).some(isPart)) {
    yield* runRound();
  }
  const left = (yield* select(selectQueue)).find(isPart);
  if (left?.parked) {
    throw new Failure(left.parked);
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
