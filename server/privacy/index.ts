import {
  and,
  eq,
  isNotNull,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import {sharedDiveSchema, type SharedDive} from '../../models';
import {users} from '../accounts/schema';
import {tickets} from '../benefits/schema';
import type {Db} from '../database';
import {photoUses} from '../media/schema';
import {follows} from '../people/schema';
import {posts} from '../posts/schema';
import {dives} from '../sync/schema';

/** Null is a guest, and so stands for "the public". */
export type Viewer = string | Placeholder | null;

/**
 * The one rule of who sees a dive, as a condition on `dives`. A private dive
 * is shared with nobody: its owner gets it by sync alone.
 */
export const isSharedWith = (viewer: Viewer): SQL => sql`(
  (${dives.privacy} = 'public'
    or ${dives.privacy} = 'followers' and (
      ${dives.ownerId} = ${viewer}
      or exists (
        select from ${follows}
        where ${follows.followerId} = ${viewer}
          and ${follows.followeeId} = ${dives.ownerId})))
  and (
    select diver.deleted_at is null from ${users} diver
    where diver.id = ${dives.ownerId}))`;

/** The fields of a dive that others get. The rest never leave the database. */
export const sharedFields = sql<SharedDive>`jsonb_build_object(${sql.join(
  Object.keys(sharedDiveSchema.shape).map(
    field =>
      sql`${sql.raw(`'${field}'`)}, ${dives.record} -> ${sql.raw(`'${field}'`)}`,
  ),
  sql`, `,
)})`;

/**
 * Others see a photo on a shown post or on a dive shared with them, unless it
 * is also on a dive that they may not see.
 */
export const maySeePhoto = async (
  db: Db,
  viewerId: string | null,
  {key, ownerId}: {key: string; ownerId: string},
): Promise<boolean> => {
  if (viewerId === ownerId) {
    return true;
  }
  const uses = await db
    .select({holder: photoUses.holder, dive: dives.id, post: posts.id})
    .from(photoUses)
    .leftJoin(
      dives,
      and(
        eq(photoUses.holder, 'dive'),
        eq(dives.ownerId, ownerId),
        eq(dives.id, photoUses.holderId),
        isSharedWith(viewerId),
      ),
    )
    .leftJoin(
      posts,
      and(
        eq(photoUses.holder, 'post'),
        eq(posts.id, photoUses.holderId),
        eq(posts.hidden, false),
      ),
    )
    .where(eq(photoUses.key, key));
  return (
    uses.some(use => use.dive || use.post) &&
    uses.every(use => use.holder !== 'dive' || use.dive)
  );
};

/** The maker sees what an owner sent to support, and what is waiting for review. */
export const mayMakerSeePhoto = async (
  db: Db,
  key: string,
): Promise<boolean> => {
  const uses = await db
    .select({key: photoUses.key})
    .from(photoUses)
    .leftJoin(
      tickets,
      and(eq(photoUses.holder, 'ticket'), eq(tickets.id, photoUses.holderId)),
    )
    .leftJoin(
      posts,
      and(eq(photoUses.holder, 'post'), eq(posts.id, photoUses.holderId)),
    )
    .where(
      and(
        eq(photoUses.key, key),
        or(isNotNull(tickets.id), eq(posts.hidden, true)),
      ),
    );
  return uses.length > 0;
};
