import {Failure, type PickedPhotos} from '../../models';
import {newId} from '../../protocol/ids';

export const asStoreFailure = (error: unknown): never => {
  throw new Failure('storeFailed', error);
};

/**
 * Resizes and stores one at a time, since a decoded photo is tens of
 * megabytes. Some pickers ignore the limit, so it is applied here too.
 */
export const storeChosen = async <Source, Resized>(
  chosen: Source[],
  limit: number,
  resize: (source: Source) => Promise<Resized>,
  store: (key: string, resized: Resized) => Promise<unknown>,
): Promise<PickedPhotos> => {
  const picked: PickedPhotos = {keys: [], overLimit: 0, unreadable: 0};
  for (const source of chosen) {
    if (picked.keys.length >= limit) {
      picked.overLimit += 1;
      continue;
    }
    const resized = await resize(source).catch(() => null);
    if (resized === null) {
      picked.unreadable += 1;
      continue;
    }
    const key = newId();
    await store(key, resized).catch(asStoreFailure);
    picked.keys.push(key);
  }
  return picked;
};
