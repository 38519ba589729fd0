import {Failure} from '../../models';

/** A phone's storage. It outlives the apps that are started on it. */
export const createDisk = () => {
  const databases = new Map();
  const disk = {
    databases,
    /** Runs before each write or removal; throw to fail it. */
    beforeWrite: undefined,
    afterWrite: undefined,
    full: false,
    open: name => {
      if (!databases.has(name)) {
        databases.set(name, new Map());
      }
      const rows = databases.get(name);
      const change = async (apply, entries = {}) => {
        await disk.beforeWrite?.(entries, name);
        if (disk.full) {
          throw new Failure('storeFailed');
        }
        apply();
        await disk.afterWrite?.(entries, name);
      };
      return {
        keys: async () => [...rows.keys()],
        read: async keys =>
          Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
        write: entries =>
          change(
            () =>
              Object.entries(entries).forEach(([key, text]) =>
                rows.set(key, text),
              ),
            entries,
          ),
        remove: keys => change(() => keys.forEach(key => rows.delete(key))),
        clear: () => change(() => rows.clear()),
      };
    },
  };
  return disk;
};

/** Photo folders in memory, by owner. */
export const createPhotoFolders = () => {
  const folders = new Map();
  const open = ownerId => {
    if (!folders.has(ownerId)) {
      folders.set(ownerId, new Map());
    }
    const files = folders.get(ownerId);
    return {
      pick: async () => ({keys: [], overLimit: 0, unreadable: 0}),
      keptBefore: async () => [],
      uri: async key => (files.has(key) ? `memory:${key}` : null),
      formPart: async key =>
        files.has(key)
          ? new Blob([files.get(key)], {type: 'image/jpeg'})
          : null,
      write: async (key, jpeg) => {
        files.set(key, jpeg);
      },
      remove: async keys => keys.forEach(key => files.delete(key)),
      clear: async () => files.clear(),
    };
  };
  return {folders, open};
};
