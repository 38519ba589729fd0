import {call, type SagaGenerator} from 'typed-redux-saga';
import type {FailureCode} from '../../models';
import {getServices} from '../core/context';
import type {Transaction} from '../records/transaction';
import {getVault, transact} from '../records/vault';
import {reasonToPark} from './refusals';
import {photoQueueChanged, type PhotoQueue} from './slice';

const queueKey = 'sync/photos';

export const readPhotoQueue = async (
  transaction: Transaction,
): Promise<PhotoQueue> =>
  (await transaction.getValue<PhotoQueue>(queueKey).catch(() => null)) ?? {};

export const changePhotoQueue = async (
  transaction: Transaction,
  change: (queue: PhotoQueue) => PhotoQueue,
): Promise<void> => {
  const queue = change(await readPhotoQueue(transaction));
  transaction.setValue(queueKey, queue);
  transaction.announce(photoQueueChanged(queue));
};

/** Gives false when no photo waits. */
export function* sendNextPhoto(): SagaGenerator<boolean> {
  const {photos, getState} = yield* getVault();
  const {backend} = yield* getServices();
  const [key] =
    Object.entries(getState().sync.photos).find(([, {parked}]) => !parked) ??
    [];
  if (!key) {
    return false;
  }
  let parked: FailureCode | undefined;
  try {
    // With no file it was deleted, or is for another phone to send.
    const part = yield* call(photos.formPart, key);
    if (part) {
      yield* call(backend.uploadPhoto, key, part);
    }
  } catch (error) {
    parked = reasonToPark(error);
  }
  yield* transact(transaction =>
    changePhotoQueue(transaction, ({[key]: sent, ...rest}) =>
      sent && parked ? {...rest, [key]: {...sent, parked}} : rest,
    ),
  );
  return true;
}
