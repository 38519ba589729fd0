export type StoreFailure =
  | 'storeFailed'
  | 'storeTooNew'
  | 'recordUnreadable'
  | 'recordInvalid'
  | 'gasesConflict'
  | 'recordDeleted';

/** One database of strings. */
export type LocalStore = {
  keys: () => Promise<string[]>;
  read: (keys: string[]) => Promise<Record<string, string | null>>;
  /** One transaction: all of it or none. At most 500 keys, each under 2 MB. */
  write: (entries: Record<string, string>) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  clear: () => Promise<void>;
};
