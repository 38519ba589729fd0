import {and, eq, inArray, notExists, sql} from 'drizzle-orm';
import type {Dive} from '../../models';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import {media, photoUses} from './schema';

/** Returns the keys that the dives held. */
const detach = async (
  db: Db,
  ownerId: string,
  diveIds: string[],
): Promise<string[]> => {
  const ownKeys = db
    .select({key: media.key})
    .from(media)
    .where(and(eq(media.key, photoUses.key), eq(media.ownerId, ownerId)));
  const detached = await db
    .delete(photoUses)
    .where(
      and(
        eq(photoUses.holder, 'dive'),
        inArray(photoUses.holderId, diveIds),
        sql`exists ${ownKeys}`,
      ),
    )
    .returning();
  return detached.map(use => use.key);
};

/** A dive may name a photo before its upload, which reserves the key. */
export const setDivePhotos = async (
  {db, now}: Context,
  ownerId: string,
  dives: Dive[],
): Promise<void> => {
  const touchedAt = now();
  const diveIds = dives.map(dive => dive.id);
  const before = await detach(db, ownerId, diveIds);
  if (before.length > 0) {
    await db.update(media).set({touchedAt}).where(inArray(media.key, before));
  }
  const uses = dives.flatMap(({id, photoKeys}) =>
    photoKeys.map(key => ({key: key.toLowerCase(), holderId: id})),
  );
  const diveIdByKey = new Map(uses.map(use => [use.key, use.holderId]));
  if (diveIdByKey.size === 0) {
    return;
  }
  const claimed = await db
    .insert(media)
    .values(
      [...diveIdByKey].map(([key, diveId]) => ({
        key,
        ownerId,
        diveId,
        touchedAt,
      })),
    )
    .onConflictDoUpdate({
      target: media.key,
      set: {diveId: sql`excluded.dive_id`, touchedAt},
      setWhere: eq(media.ownerId, ownerId),
    })
    .returning({key: media.key});
  if (claimed.length < diveIdByKey.size) {
    throw new Refusal(403, 'notYourPhoto');
  }
  await db
    .insert(photoUses)
    .values(uses.map(use => ({...use, holder: 'dive' as const})))
    .onConflictDoNothing();
};

/** Returns their keys. A photo that another dive holds too is spared. */
export const trashDivePhotos = async (
  db: Db,
  ownerId: string,
  diveIds: string[],
): Promise<string[]> => {
  const held = await detach(db, ownerId, diveIds);
  const otherDives = db
    .select()
    .from(photoUses)
    .where(and(eq(photoUses.key, media.key), eq(photoUses.holder, 'dive')));
  const trashed = await db
    .update(media)
    .set({trashed: true})
    .where(
      and(
        eq(media.ownerId, ownerId),
        sql`(${inArray(media.diveId, diveIds)} or ${inArray(media.key, held)})`,
        notExists(otherDives),
      ),
    )
    .returning({key: media.key});
  return trashed.map(photo => photo.key);
};

/** Those of the keys whose upload is still to come. */
export const awaitedPhotos = async (
  db: Db,
  keys: string[],
): Promise<Set<string>> => {
  const rows =
    keys.length === 0
      ? []
      : await db
          .select({key: media.key})
          .from(media)
          .where(and(inArray(media.key, keys), eq(media.stored, false)));
  return new Set(rows.map(row => row.key));
};
