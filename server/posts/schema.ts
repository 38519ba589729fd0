import {sql} from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {postKinds, reportReasons} from '../../models';
import {userReference, users} from '../accounts/schema';
import {isoInstant} from '../database/columns';
import {spots} from '../spots/schema';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    /** The order of every feed, and its cursor. */
    seq: bigserial({mode: 'number'}).notNull().unique(),
    /** Null is the maker. */
    authorId: uuid().references(() => users.id, {onDelete: 'cascade'}),
    kind: text({enum: postKinds}).notNull(),
    text: text().notNull(),
    photoKeys: uuid().array().notNull().default([]),
    /** One of the author's dives. Whether a reader sees it is decided at each read. */
    diveId: uuid(),
    spotId: uuid().references(() => spots.id, {onDelete: 'set null'}),
    achievement: text(),
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
    createdAt: isoInstant().notNull(),
  },
  table => [
    index().on(table.authorId, table.hidden, table.seq),
    index()
      .on(table.spotId, table.kind, table.seq)
      .where(sql`spot_id is not null`),
    index('posts_at_spots')
      .on(table.seq)
      .where(sql`spot_id is not null`),
    index('posts_of_news')
      .on(table.seq)
      .where(sql`kind = 'news'`),
    index('posts_hidden')
      .on(table.seq)
      .where(sql`hidden`),
    index()
      .on(table.diveId)
      .where(sql`dive_id is not null`),
  ],
);

const postReference = () =>
  uuid()
    .notNull()
    .references(() => posts.id, {onDelete: 'cascade'});

export const likes = pgTable(
  'likes',
  {postId: postReference(), userId: userReference()},
  table => [
    primaryKey({columns: [table.postId, table.userId]}),
    index().on(table.userId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    seq: bigserial({mode: 'number'}).notNull(),
    postId: postReference(),
    authorId: userReference(),
    text: text().notNull(),
    createdAt: isoInstant().notNull(),
  },
  table => [index().on(table.postId, table.seq), index().on(table.authorId)],
);

export const reports = pgTable(
  'reports',
  {
    postId: postReference(),
    reporterId: userReference(),
    reason: text({enum: reportReasons}).notNull(),
    /** The maker restored the post, so this report no longer counts. */
    overruled: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.postId, table.reporterId]}),
    index().on(table.reporterId),
  ],
);

/** Reports of an account, or of one of its comments, that wait for the maker. */
export const accountReports = pgTable(
  'account_reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: bigserial({mode: 'number'}).notNull().unique(),
    reporterId: userReference(),
    accountId: userReference(),
    commentId: uuid().references(() => comments.id, {onDelete: 'cascade'}),
    reason: text({enum: reportReasons}).notNull(),
  },
  table => [
    uniqueIndex().on(table.commentId, table.reporterId),
    uniqueIndex()
      .on(table.accountId, table.reporterId)
      .where(sql`comment_id is null`),
    index().on(table.accountId),
    index().on(table.reporterId),
  ],
);
