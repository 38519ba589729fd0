import {and, desc, eq, sql, type SQL, type SQLWrapper} from 'drizzle-orm';
import type {FeedTab, Paged, Post, PostKind, SharedDive} from '../../models';
import {users} from '../accounts/schema';
import {asPage, authorColumns, requireRow} from '../community/shared';
import type {Db} from '../database';
import {follows} from '../people/schema';
import {
  isPostShownTo,
  isSharedWith,
  isVisibleTo,
  sharedFields,
} from '../privacy';
import {spots} from '../spots/schema';
import {dives} from '../sync/schema';
import {likes, posts} from './schema';

const viewer = sql.placeholder('viewerId');
const id = sql.placeholder('id');

const newest = (condition: SQL, size: number): SQL => sql`
  select seq from ${posts}
  where ${condition} and seq < ${sql.placeholder('before')}
  order by seq desc limit ${sql.raw(String(size))}`;

const newestShown = (condition: SQL, size: number): SQL =>
  newest(sql`${condition} and ${isPostShownTo(viewer)}`, size);

/** For lists that ask once whether the author is visible, and not for each post. */
const newestBy = (author: SQLWrapper, size: number): SQL =>
  newest(sql`author_id = ${author} and hidden = false`, size);

/**
 * A page can only hold posts of the followed authors who wrote last, so only
 * those are read further than their newest post. `offset 0` keeps the check of
 * visibility from running for every followed author.
 */
const newestFollowed = (size: number): SQL => {
  const followee = sql`followee_id`;
  const limit = sql.raw(String(size));
  return sql`
    select own.seq
    from (
      select followee_id
      from (
        select followee_id, latest.seq
        from ${follows}, lateral (${newestBy(followee, 1)}) latest
        where follower_id = ${viewer}
        order by latest.seq desc offset 0
      ) followed
      where ${isVisibleTo(viewer, followee)}
      order by seq desc limit ${limit}
    ) writers, lateral (${newestBy(followee, size)}) own
    order by own.seq desc limit ${limit}`;
};

type List = FeedTab | 'author' | 'hidden' | 'spot' | 'one';

/** Each list as the numbers of its next posts, which one index gives in order. */
const lists: Record<List, (size: number) => SQL> = {
  following: newestFollowed,
  global: size => newestShown(sql`true`, size),
  spots: size => newestShown(sql`spot_id is not null`, size),
  news: size => newestShown(sql`kind = 'news'`, size),
  author: size =>
    sql`select seq from (${newestBy(id, size)}) own where ${isVisibleTo(viewer, id)}`,
  hidden: size => newest(sql`author_id = ${viewer} and hidden`, size),
  spot: size =>
    newestShown(
      sql`spot_id = ${id} and kind = ${sql.placeholder('kind')}`,
      size,
    ),
  one: size => newestShown(sql`id = ${id}`, size),
};

const prepare = (db: Db, list: List, size: number) =>
  db
    .select({
      id: posts.id,
      seq: posts.seq,
      kind: posts.kind,
      text: posts.text,
      photoKeys: posts.photoKeys,
      achievement: posts.achievement,
      likeCount: posts.likeCount,
      commentCount: posts.commentCount,
      hidden: posts.hidden,
      createdAt: posts.createdAt,
      author: authorColumns,
      spot: {id: spots.id, name: spots.name},
      dive: sql<SharedDive | null>`(
        select ${sharedFields} from ${dives}
        where ${and(eq(dives.ownerId, posts.authorId), eq(dives.id, posts.diveId), isSharedWith(viewer))})`,
      liked: sql<boolean>`exists (
        select from ${likes}
        where ${and(eq(likes.postId, posts.id), eq(likes.userId, viewer))})`,
    })
    .from(posts)
    .leftJoin(users, eq(users.id, posts.authorId))
    .leftJoin(spots, eq(spots.id, posts.spotId))
    .where(sql`${posts.seq} = any (array (${lists[list](size)}))`)
    .orderBy(desc(posts.seq))
    .prepare(`posts_${list}_${size}`);

type Request = {
  viewerId: string | null;
  limit: number;
  cursor?: string;
  id?: string;
  kind?: PostKind;
};

type PostReader = {
  page: (list: List, request: Request) => Promise<Paged<Post>>;
  one: (viewerId: string | null, postId: string) => Promise<Post>;
};

/** Every post that is read passes through here, in one query for each page. */
export const createPostReader = (db: Db): PostReader => {
  // Building and planning a query costs more than running it.
  const prepared = new Map<string, ReturnType<typeof prepare>>();
  const page: PostReader['page'] = async (list, {limit, cursor, ...values}) => {
    const name = `${list} ${limit}`;
    const query = prepared.get(name) ?? prepare(db, list, limit + 1);
    prepared.set(name, query);
    const rows = await query.execute({
      ...values,
      before: Number(cursor ?? Number.MAX_SAFE_INTEGER),
    });
    return asPage(rows, limit, row => row.seq);
  };
  return {
    page,
    one: (viewerId, postId) =>
      requireRow(
        'postGone',
        page('one', {viewerId, id: postId, limit: 1}).then(({items}) => items),
      ),
  };
};
