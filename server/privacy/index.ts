import type {Db} from '../database';

/** `viewerId` is null for a guest. */
export const maySeePhoto = async (
  _db: Db,
  viewerId: string | null,
  photo: {key: string; ownerId: string},
): Promise<boolean> => viewerId === photo.ownerId;
