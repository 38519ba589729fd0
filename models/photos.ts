export const photoLongEdgePx = 2048;

export type PhotoFailure = 'photoUnreadable' | 'photoPermission';

/** The app's own folder of JPEG photos, one for each account. Keys are UUIDs. */
export type PhotoFolder = {
  /** Lets the diver choose up to `limit` photos, resizes and keeps them. */
  pick: (limit: number) => Promise<string[]>;
  /** For an `Image`; null when the photo is not on this phone. */
  uri: (key: string) => Promise<string | null>;
  /** What `FormData.append` takes as a file on this platform. */
  formPart: (key: string) => Promise<Blob | null>;
  write: (key: string, jpeg: Uint8Array) => Promise<void>;
  remove: (keys: string[]) => Promise<void>;
  clear: () => Promise<void>;
};
