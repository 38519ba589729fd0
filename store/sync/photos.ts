import {call, type SagaGenerator} from 'typed-redux-saga';
import {z} from 'zod';
import type {FailureCode} from '../../models';
import {getServices} from '../core/context';
import {
  getAccount,
  transact,
  type AccountContext,
} from '../records/accountContext';
import type {Transaction} from '../records/transaction';
import {reasonToPark} from './failures';
import {photoQueueChanged, type PhotoQueue} from './slice';

const queueKey = 'sync/photos';

const queueSchema = z.record(
  z.string(),
  z.object({diveId: z.string(), parked: z.custom<FailureCode>().optional()}),
);

/** A damaged queue counts as empty: each pull names the photos that the server lacks. */
export const readPhotoQueue = async (
  transaction: Transaction,
): Promise<PhotoQueue> =>
  queueSchema
    .catch({})
    .parse(await transaction.getValue(queueKey).catch(() => null));

export const changePhotoQueue = async (
  transaction: Transaction,
  change: (queue: PhotoQueue) => PhotoQueue,
): Promise<void> => {
  const queue = change(await readPhotoQueue(transaction));
  transaction.setValue(queueKey, queue);
  transaction.announce(photoQueueChanged(queue));
};

/** Queues those of the photos that are on this phone. Another phone sends the rest. */
export const queuePhotos = async (
  transaction: Transaction,
  {photos, getState}: AccountContext,
  missing: {key: string; diveId: string}[],
): Promise<void> => {
  const added: PhotoQueue = {};
  for (const {key, diveId} of missing) {
    if (
      !getState().sync.photos[key] &&
      (await photos.formPart(key).catch(() => null))
    ) {
      added[key] = {diveId};
    }
  }
  if (Object.keys(added).length > 0) {
    await changePhotoQueue(transaction, queue => ({...queue, ...added}));
  }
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
    // With no file it has been deleted.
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
