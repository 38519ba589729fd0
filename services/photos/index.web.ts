import {openDB, type DBSchema, type IDBPDatabase} from 'idb';
import {photoLongEdgePx, photoQualityPct, type PhotoFolder} from '../../models';
import {asStoreFailure, storeChosen} from './storeChosen';

type Schema = DBSchema & {
  photos: {
    key: string;
    value: {jpeg: Blob; keptAtMs: number};
    indexes: {keptAtMs: number};
  };
};

const choose = (): Promise<File[]> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {
      type: 'file',
      accept: 'image/*',
      multiple: true,
      hidden: true,
    });
    const finish = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

/** Drawing turns the photo upright and leaves its GPS position behind. */
const resize = async (file: File): Promise<Blob> => {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(
    1,
    photoLongEdgePx / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.ceil(bitmap.width * scale - 1e-6);
  const height = Math.ceil(bitmap.height * scale - 1e-6);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: photoQualityPct / 100,
  });
};

export const openPhotos = (ownerId: string): PhotoFolder => {
  let opening: Promise<IDBPDatabase<Schema>> | undefined;
  const urls = new Map<string, string>();

  const withDatabase = <Value>(
    work: (database: IDBPDatabase<Schema>) => Promise<Value>,
  ): Promise<Value> => {
    opening ??= openDB<Schema>(`photos-${ownerId}`, 1, {
      upgrade: database =>
        database
          .createObjectStore('photos')
          .createIndex('keptAtMs', 'keptAtMs'),
    });
    return opening.then(work).catch(asStoreFailure);
  };

  const put = (key: string, jpeg: Blob): Promise<void> =>
    withDatabase(async database => {
      await database.put('photos', {jpeg, keptAtMs: Date.now()}, key);
    });

  const get = (key: string): Promise<Blob | null> =>
    withDatabase(
      async database => (await database.get('photos', key))?.jpeg ?? null,
    );

  const remove = (keys: string[]): Promise<void> =>
    withDatabase(async database => {
      for (const key of keys) {
        await database.delete('photos', key);
        URL.revokeObjectURL(urls.get(key) ?? '');
        urls.delete(key);
      }
    });

  return {
    remove,
    formPart: get,
    pick: async limit => storeChosen(await choose(), limit, resize, put),
    uri: async key => {
      const jpeg = await get(key);
      if (jpeg && !urls.has(key)) {
        urls.set(key, URL.createObjectURL(jpeg));
      }
      return urls.get(key) ?? null;
    },
    write: (key, jpeg) =>
      put(key, new Blob([jpeg.slice()], {type: 'image/jpeg'})),
    keptBefore: timeMs =>
      withDatabase(database =>
        database.getAllKeysFromIndex(
          'photos',
          'keptAtMs',
          IDBKeyRange.upperBound(timeMs, true),
        ),
      ),
    clear: async () =>
      remove(await withDatabase(database => database.getAllKeys('photos'))),
  };
};
