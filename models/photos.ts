export const photoLongEdgePx = 2048;
export const photoQualityPct = 85;

export type PhotoFailure = 'photoUnreadable' | 'photoPermission';

/** The photos that were kept, and how many of the chosen were not. */
export type PickedPhotos = {
  keys: string[];
  overLimit: number;
  unreadable: number;
};

/** The app's own folder of JPEG photos, one for each account. Keys are UUIDs. */
export type PhotoFolder = {
  /** Lets the diver choose up to `limit` photos, resizes and keeps them. */
  pick: (limit: number) => Promise<PickedPhotos>;
  /** For an `Image`; null when the photo is not on this phone. */
  uri: (key: string) => Promise<string | null>;
  /** What `FormData.append` takes as a file on this platform. */
  formPart: (key: string) => Promise<Blob | null>;
  write: (key: string, jpeg: Uint8Array) => Promise<void>;
  keptBefore: (timeMs: number) => Promise<string[]>;
  remove: (keys: string[]) => Promise<void>;
  clear: () => Promise<void>;
};
