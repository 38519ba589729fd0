import {and, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import {sharedDiveSchema, type LiveEvent, type SharedDive} from '../../models';
import {users} from '../accounts/schema';
import {tickets} from '../benefits/schema';
import type {Db} from '../database';
import {photoUses} from '../media/schema';
import {blocks, follows} from '../people/schema';
import {comments, posts} from '../posts/schema';
import {dives} from '../sync/schema';

/** A user's id, as a value or in SQL. Null is a guest as a viewer, and the maker as an author. */
type UserId = string | SQLWrapper | null;

/**
 * The one rule of whose content a viewer gets: their own, and that of accounts
 * that are neither deleted nor suspended, unless either has blocked the other.
 */
export const isVisibleTo = (viewerId: UserId, personId: UserId): SQL => {
  const [viewer, person] = [viewerId, personId].map(id => sql`${id}::uuid`);
  // Scalar subqueries, so that PostgreSQL looks up each row and never reads a whole table.
  return sql`(
    ${person} is null or ${person} is not distinct from ${viewer} or (
      select person.deleted_at is null and not person.suspended
        and not exists (
          select from ${blocks}
          where blocker_id = ${viewer} and blocked_id = person.id
            or blocker_id = person.id and blocked_id = ${viewer})
      from ${users} person where person.id = ${person}))`;
};

/**
 * The one rule of who sees a dive, as a condition on `dives` or on their totals.
 * A private dive is shared with nobody: its owner gets it by sync alone.
 */
export const isSharedWith = (
  viewer: UserId,
  {ownerId, privacy}: Record<'ownerId' | 'privacy', SQLWrapper> = dives,
): SQL => sql`(
  (${privacy} = 'public'
    or ${privacy} = 'followers' and (
      ${ownerId} = ${viewer}
      or exists (
        select from ${follows}
        where ${follows.followerId} = ${viewer}
          and ${follows.followeeId} = ${ownerId})))
  and ${isVisibleTo(viewer, ownerId)})`;

/** A spot's page and the trends show public dives alone, also to a follower. */
export const isShownAtSpots = (viewer: UserId): SQL =>
  sql`(${dives.privacy} = 'public' and ${isSharedWith(viewer)})`;

/** A condition on `posts`. */
export const isPostShownTo = (viewer: UserId): SQL =>
  sql`(${posts.hidden} = false and ${isVisibleTo(viewer, posts.authorId)})`;

/**
 * A condition on `comments` joined to their `posts`. A post's author can't see
 * a blocked person's comment to delete it, so it is hidden from everyone.
 */
export const isCommentShownTo = (viewer: UserId): SQL => sql`(
  ${isPostShownTo(viewer)}
  and ${isVisibleTo(viewer, comments.authorId)}
  and ${isVisibleTo(posts.authorId, comments.authorId)})`;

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
        isPostShownTo(viewerId),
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
  const isForMaker = sql`(
    holder = 'ticket' and exists (select from ${tickets} where id = holder_id)
    or holder = 'post' and exists (select from ${posts} where id = holder_id and hidden))`;
  return (
    (await db.$count(photoUses, and(eq(photoUses.key, key), isForMaker))) > 0
  );
};

/** Those of a post's viewers who may hear an event, as of now, in one query. */
export const audienceOf = async (
  db: Db,
  postId: string,
  event: LiveEvent,
  viewerIds: (string | null)[],
): Promise<Set<string | null>> => {
  if (event.type === 'gone') {
    return new Set(viewerIds);
  }
  const viewer = sql<string | null>`viewer.id`;
  const writerId = event.type === 'comment' ? event.comment.author.id : null;
  const rows = await db
    .select({id: viewer})
    .from(
      sql`unnest(${sql.param([...new Set(viewerIds)])}::uuid[]) viewer (id)`,
    )
    .innerJoin(posts, eq(posts.id, postId))
    .where(sql`${isPostShownTo(viewer)} and ${isVisibleTo(viewer, writerId)}`);
  return new Set(rows.map(({id}) => id));
};
