import {and, desc, eq} from 'drizzle-orm';
import {communityLimits} from '../../models';
import {postRoutes} from '../../protocol/http';
import {users} from '../accounts/schema';
import {
  asPage,
  authorColumns,
  before,
  idTaken,
  withIsoDate,
  writeAs,
} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {announce} from '../live/events';
import {comments, likes, posts, reports} from './schema';
import {lockPost, isShown} from './writing';

const selectComments = (db: Db) =>
  db
    .select({
      id: comments.id,
      seq: comments.seq,
      text: comments.text,
      createdAt: comments.createdAt,
      author: authorColumns,
    })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId));

/** Likes, comments and reports. Sending any of them twice counts once. */
export const serveReactions = (serve: Serve, {db, now}: Context): void => {
  serve(postRoutes.like, ({params: {id: postId}, body: {liked}, user}) =>
    writeAs(db, user.id, async tx => {
      const post = await lockPost(tx, postId);
      const changed = await (
        liked
          ? tx
              .insert(likes)
              .values({postId, userId: user.id})
              .onConflictDoNothing()
          : tx
              .delete(likes)
              .where(and(eq(likes.postId, postId), eq(likes.userId, user.id)))
      ).returning();
      const likeCount = post.likeCount + (liked ? 1 : -1) * changed.length;
      if (changed.length > 0) {
        await tx.update(posts).set({likeCount}).where(eq(posts.id, postId));
        await announce(tx, postId, {type: 'likes', likeCount});
      }
      return {liked, likeCount};
    }),
  );

  serve(postRoutes.comments, async ({params, query: {cursor, limit}}) => {
    if ((await db.$count(posts, isShown(params.id))) === 0) {
      throw new Refusal(404, 'postGone');
    }
    const rows = await selectComments(db)
      .where(and(eq(comments.postId, params.id), before(comments.seq, cursor)))
      .orderBy(desc(comments.seq))
      .limit(limit + 1);
    return asPage(rows.map(withIsoDate), limit, row => row.seq);
  });

  serve(postRoutes.comment, ({params: {id: postId}, body, user}) =>
    writeAs(db, user.id, async tx => {
      const post = await lockPost(tx, postId);
      const fresh = await tx
        .insert(comments)
        .values({...body, postId, authorId: user.id, createdAt: now()})
        .onConflictDoNothing()
        .returning({id: comments.id});
      const [row] = await selectComments(tx).where(
        and(
          eq(comments.id, body.id),
          eq(comments.postId, postId),
          eq(comments.authorId, user.id),
        ),
      );
      if (!row) {
        throw idTaken();
      }
      const commentCount = post.commentCount + fresh.length;
      const comment = withIsoDate(row);
      if (fresh.length > 0) {
        await tx.update(posts).set({commentCount}).where(eq(posts.id, postId));
        await announce(tx, postId, {type: 'comment', comment, commentCount});
      }
      return {comment, commentCount};
    }),
  );

  serve(postRoutes.report, ({body: {postId, reason}, user}) =>
    writeAs(db, user.id, async tx => {
      await lockPost(tx, postId);
      await tx
        .insert(reports)
        .values({postId, reason, reporterId: user.id})
        .onConflictDoNothing();
      const standing = await tx.$count(
        reports,
        and(eq(reports.postId, postId), eq(reports.overruled, false)),
      );
      const hidden = standing >= communityLimits.reportsToHide;
      if (hidden) {
        await tx.update(posts).set({hidden}).where(eq(posts.id, postId));
        await announce(tx, postId, {type: 'gone'});
      }
      return {hidden};
    }),
  );
};
