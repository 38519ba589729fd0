import {and, eq, inArray, notExists, notInArray, type SQL} from 'drizzle-orm';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import {media, photoUses, type photoHolders} from './schema';

type Holder = {holder: (typeof photoHolders)[number]; holderId: string};

export const isUnused = (db: Db): SQL =>
  notExists(db.select().from(photoUses).where(eq(photoUses.key, media.key)));

const isHeldBy = ({holder, holderId}: Holder) =>
  and(eq(photoUses.holder, holder), eq(photoUses.holderId, holderId));

/** Leaves a post or a ticket with just these photos, which its owner must have uploaded. */
export const setPhotos = async (
  db: Db,
  ownerId: string,
  keys: string[],
  holder: Holder,
): Promise<void> => {
  await db
    .delete(photoUses)
    .where(and(isHeldBy(holder), notInArray(photoUses.key, keys)));
  if (keys.length === 0) {
    return;
  }
  const own = await db
    .select({key: media.key})
    .from(media)
    .where(
      and(
        inArray(media.key, keys),
        eq(media.ownerId, ownerId),
        eq(media.stored, true),
        eq(media.trashed, false),
      ),
    )
    .for('share');
  if (own.length < new Set(keys).size) {
    throw new Refusal(403, 'notYourPhoto');
  }
  await db
    .insert(photoUses)
    .values(own.map(({key}) => ({key, ...holder})))
    .onConflictDoNothing();
};

/** For a deleted post or ticket: its photos go too, unless used elsewhere. */
export const releasePhotos = async (db: Db, holder: Holder): Promise<void> => {
  const released = await db
    .delete(photoUses)
    .where(isHeldBy(holder))
    .returning();
  const keys = released.map(use => use.key);
  await db
    .update(media)
    .set({trashed: true})
    .where(and(inArray(media.key, keys), isUnused(db)));
};
