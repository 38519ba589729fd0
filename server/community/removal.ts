import {
  and,
  arrayOverlaps,
  eq,
  inArray,
  ne,
  notExists,
  or,
  sql,
} from 'drizzle-orm';
import {registrations, tickets} from '../benefits/schema';
import type {Context} from '../context';
import type {Db} from '../database';
import {announce} from '../live/events';
import {blocks, follows, shops} from '../people/schema';
import {accountReports, comments, likes, posts} from '../posts/schema';
import {spots} from '../spots/schema';
import {dives} from '../sync/schema';

const removeReactions = async (db: Db, userId: string): Promise<void> => {
  await db.execute(sql`
    with gone as (delete from ${likes} where user_id = ${userId} returning post_id)
    update ${posts} set like_count = like_count - 1 from gone where id = post_id`);
  await db.execute(sql`
    with gone as (delete from ${comments} where author_id = ${userId} returning post_id)
    update ${posts} set comment_count = comment_count - written
    from (select post_id, count(*) written from gone group by post_id) each_post
    where id = post_id`);
};

/** A spot that others' dives or posts name keeps its name and place, and nothing else. */
const disownSpots = async (db: Db, userId: string): Promise<void> => {
  const isOwn = eq(spots.createdBy, userId);
  await db.delete(spots).where(
    and(
      isOwn,
      notExists(db.select().from(posts).where(eq(posts.spotId, spots.id))),
      notExists(
        db
          .select()
          .from(dives)
          .where(and(eq(dives.siteId, spots.id), ne(dives.ownerId, userId))),
      ),
    ),
  );
  await db.update(spots).set({createdBy: null, description: ''}).where(isOwn);
};

/** Whatever others could see goes at once, so no query has to leave it out. */
export const removeUserContent = async (
  {db}: Context,
  userId: string,
): Promise<void> => {
  const dropped = await db
    .delete(posts)
    .where(eq(posts.authorId, userId))
    .returning({id: posts.id});
  for (const {id} of dropped) {
    await announce(db, id, {type: 'gone'});
  }
  await removeReactions(db, userId);
  await disownSpots(db, userId);
  await db
    .delete(follows)
    .where(or(eq(follows.followerId, userId), eq(follows.followeeId, userId)));
  await db
    .delete(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  await db.delete(accountReports).where(eq(accountReports.accountId, userId));
  await db.delete(shops).where(eq(shops.userId, userId));
  await db.delete(tickets).where(eq(tickets.ownerId, userId));
  await db
    .update(registrations)
    // A device's id is derived from its owner's.
    .set({ownerId: null, deviceId: sql`gen_random_uuid()`})
    .where(eq(registrations.ownerId, userId));
};

/** Takes deleted dives, and their photos, off their owner's posts. */
export const unlinkDives = async (
  db: Db,
  ownerId: string,
  diveIds: string[],
  photoKeys: string[],
): Promise<void> => {
  const isOwn = eq(posts.authorId, ownerId);
  await db
    .update(posts)
    .set({diveId: null})
    .where(and(isOwn, inArray(posts.diveId, diveIds)));
  if (photoKeys.length > 0) {
    await db
      .update(posts)
      .set({
        photoKeys: sql`array (
            select key from unnest(${posts.photoKeys}) key
            where key <> all (${sql.param(photoKeys, posts.photoKeys)}))`,
      })
      .where(and(isOwn, arrayOverlaps(posts.photoKeys, photoKeys)));
  }
};
