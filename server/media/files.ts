import {eq, inArray} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {mkdir, readFile, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Context} from '../context';
import {media} from './schema';

const trashBatch = 500;

const pathOf = ({settings}: Context, key: string): string =>
  join(settings.DATA_DIR, 'photos', key.slice(0, 2), `${key}.jpg`);

/** Whole and on the disk, or not there at all. */
export const writePhoto = async (
  context: Context,
  key: string,
  jpeg: Buffer,
): Promise<void> => {
  const path = pathOf(context, key);
  const draft = `${path}.${randomUUID()}.part`;
  await mkdir(dirname(path), {recursive: true});
  try {
    await writeFile(draft, jpeg, {flush: true});
    await rename(draft, path);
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
    .limit(trashBatch);
  if (rows.length > 0) {
    const keys = rows.map(row => row.key);
    await Promise.all(keys.map(key => removePhoto(context, key)));
    await context.db.delete(media).where(inArray(media.key, keys));
    await emptyTrash(context);
  }
};
