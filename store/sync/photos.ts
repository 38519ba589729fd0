import {call, type SagaGenerator} from 'typed-redux-saga';
import type {FailureCode} from '../../models';
import {getServices} from '../core/context';
import {getAccount, transact} from '../records/accountContext';
import type {Transaction} from '../records/transaction';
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

/** Gives false when no photo waits: of the dive `onlyDiveId`, if that is given. */
export function* sendNextPhoto(onlyDiveId?: string): SagaGenerator<boolean> {
  const {photos, getState} = yield* getAccount();
  const {backend} = yield* getServices();
  const [key] =
    Object.entries(getState().sync.photos).find(
      ([, {diveId, parked}]) => !parked && diveId === (onlyDiveId ?? diveId),
    ) ?? [];
  if (!key) {
    return false;
  }
  const requeue = (change: {parked?: FailureCode} | null) =>
    transact(transaction =>
      changePhotoQueue(transaction, ({[key]: sent, ...rest}) =>
        sent && change ? {...rest, [key]: {...sent, ...change}} : rest,
      ),
    );
  try {
    // With no file it was deleted, or is for another phone to send.
    const part = yield* call(photos.formPart, key);
    if (part) {
      yield* call(backend.uploadPhoto, key, part);
    }
  } catch (error) {
    // To the back, so that the next round begins with the others.
    yield* requeue({});
    yield* requeue({parked: reasonToPark(error)});
    return true;
  }
  yield* requeue(null);
  return true;
}
