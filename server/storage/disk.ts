import {mkdir, open, readdir, statfs} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';

export const megabyte = 1024 * 1024;

export const freeBytes = async (folder: string): Promise<number> => {
  const {bavail, bsize} = await statfs(folder);
  return bavail * bsize;
};

/** Puts a file's bytes, or a folder's list of names, on the disk. */
export const syncPath = async (path: string): Promise<void> => {
  // Windows syncs only what is open for writing, and never a folder.
  if (process.platform !== 'win32') {
    const handle = await open(path);
    await handle.sync().finally(() => handle.close());
  }
};

/** Syncs a folder and all that is in it. */
export const syncTree = async (folder: string): Promise<void> => {
  for (const entry of await readdir(folder, {withFileTypes: true})) {
    await (entry.isDirectory() ? syncTree : syncPath)(join(folder, entry.name));
  }
  await syncPath(folder);
};

/** Makes a folder, and any missing above it, so that it outlasts a power cut. */
export const makeFolder = async (folder: string): Promise<void> => {
  let path = resolve(folder);
  const highest = (await mkdir(path, {recursive: true, mode: 0o700})) ?? path;
  for (
    ;
    path.startsWith(highest) && path !== dirname(path);
    path = dirname(path)
  ) {
    await syncPath(dirname(path));
  }
};
