import {and, eq, inArray, isNull} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {open, readFile, readdir, rename, rm, stat} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Context} from '../context';
import {makeFolder, syncPath} from '../storage/disk';
import {media} from './schema';

const batchSize = 500;

const photosFolder = ({settings}: Context): string =>
  join(settings.DATA_DIR, 'photos');

const pathOf = (context: Context, key: string): string =>
  join(photosFolder(context), key.slice(0, 2), `${key}.jpg`);

const ignoreMissing = (error: NodeJS.ErrnoException): undefined => {
  if (error.code !== 'ENOENT') {
    throw error;
  }
};

/** For folders that a format 1 server wrote to, and never synced. */
export const syncPhotoFolders = async (context: Context): Promise<void> => {
  const root = photosFolder(context);
  await makeFolder(root);
  for (const name of await readdir(root)) {
    if (/^[\da-f]{2}$/.test(name)) {
      await syncPath(join(root, name));
    }
  }
  await syncPath(root);
};

/** Whole and on the disk, or not there at all. */
export const writePhoto = async (
  context: Context,
  key: string,
  jpeg: Buffer,
): Promise<void> => {
  const path = pathOf(context, key);
  const draft = `${path}.${randomUUID()}.part`;
  await makeFolder(dirname(path));
  try {
    const file = await open(draft, 'wx');
    await file
      .writeFile(jpeg)
      .then(() => file.sync())
      .finally(() => file.close());
    await rename(draft, path);
    await syncPath(dirname(path));
  } finally {
    await rm(draft, {force: true});
  }
};

export const readPhoto = (context: Context, key: string): Promise<Buffer> =>
  readFile(pathOf(context, key));

export const removePhoto = (context: Context, key: string): Promise<void> =>
  rm(pathOf(context, key), {force: true});

/** Removes the files of trashed photos, and then their rows. */
export const emptyTrash = async (context: Context): Promise<void> => {
  const rows = await context.db
    .select({key: media.key})
    .from(media)
    .where(eq(media.trashed, true))
    .limit(batchSize);
  if (rows.length > 0) {
    const keys = rows.map(row => row.key);
    await Promise.all(keys.map(key => removePhoto(context, key)));
    // Or a power cut could bring back a file that no row names.
    const folders = new Set(keys.map(key => dirname(pathOf(context, key))));
    for (const folder of folders) {
      await syncPath(folder).catch(ignoreMissing);
    }
    await context.db.delete(media).where(inArray(media.key, keys));
    await emptyTrash(context);
  }
};

/** Format 1 did not record the size of a photo, which its owner's quota needs. */
export const measurePhotos = async (context: Context): Promise<void> => {
  const {db} = context;
  const rows = await db
    .select({key: media.key})
    .from(media)
    .where(and(eq(media.stored, true), isNull(media.bytes)))
    .limit(batchSize);
  for (const {key} of rows) {
    const file = await stat(pathOf(context, key)).catch(ignoreMissing);
    await db
      .update(media)
      .set({bytes: file?.size ?? 0})
      .where(eq(media.key, key));
  }
  if (rows.length === batchSize) {
    await measurePhotos(context);
  }
};
