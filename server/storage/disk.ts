import {mkdir, open, readdir, statfs} from 'node:fs/promises';
import {dirname, join, resolve} from 'node:path';

export const megabyte = 1024 * 1024;

export const freeBytes = async (folder: string): Promise<number> => {
  const {bavail, bsize} = await statfs(folder);
  return bavail * bsize;
};

/** As PostgreSQL does, we pass over a path that may not be read or that its system can't sync. */
const ignoreUnsupported = (error: NodeJS.ErrnoException): void => {
  if (!['EACCES', 'EINVAL', 'EPERM'].includes(error.code ?? '')) {
    throw error;
  }
};

/** Puts a file's bytes, or a folder's list of names, on the disk. */
export const syncPath = (path: string): Promise<void> =>
  open(path)
    .then(handle => handle.sync().finally(() => handle.close()))
    .catch(ignoreUnsupported);

const syncsAtOnce = 32;

/** Syncs a folder and all that is in it. */
export const syncTree = async (folder: string): Promise<void> => {
  const names = ['.', ...(await readdir(folder, {recursive: true}))];
  while (names.length > 0) {
    const some = names.splice(0, syncsAtOnce);
    await Promise.all(some.map(name => syncPath(join(folder, name))));
  }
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
