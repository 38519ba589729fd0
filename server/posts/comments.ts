import {and, eq, notExists, or, type SQL} from 'drizzle-orm';
import {postRoutes} from '../../protocol/http';
import {users} from '../accounts/schema';
import {
  authorColumns,
  idTaken,
  newestPage,
  publishAs,
  writeAs,
} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {announce} from '../live/events';
import {isCommentShownTo} from '../privacy';
import {accountReports, comments, posts} from './schema';
import {lockPost, requirePost} from './writing';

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
    .innerJoin(posts, eq(posts.id, comments.postId))
    .innerJoin(users, eq(users.id, comments.authorId));

/** Deletes a comment if `allowed`, a condition on it and its post, holds. */
export const dropComment = async (
  tx: Db,
  commentId: string,
  allowed?: SQL,
): Promise<{commentCount: number}> => {
  const isThis = eq(comments.id, commentId);
  const [post] = await tx
    .select({id: posts.id, commentCount: posts.commentCount})
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(and(isThis, allowed))
    .for('no key update', {of: posts});
  const dropped = post && (await tx.delete(comments).where(isThis).returning());
  if (!post || !dropped?.length) {
    throw new Refusal(404, 'commentGone');
  }
  const commentCount = post.commentCount - 1;
  await tx.update(posts).set({commentCount}).where(eq(posts.id, post.id));
  await announce(tx, post.id, {type: 'commentGone', commentId, commentCount});
  return {commentCount};
};

export const serveComments = (serve: Serve, {db, now}: Context): void => {
  serve(postRoutes.comments, async ({params, query, user}) => {
    const viewerId = user?.id ?? null;
    await requirePost(db, params.id, viewerId);
    const shown = and(
      eq(comments.postId, params.id),
      isCommentShownTo(viewerId),
    );
    return newestPage(selectComments(db), comments, query, shown);
  });

  // Sent again after a lost reply, a draft replaces its comment, unless someone has reported that.
  serve(postRoutes.comment, ({params: {id: postId}, body, user}) =>
    publishAs(db, user.id, async tx => {
      const post = await lockPost(tx, postId, user.id);
      const isOwn = and(
        eq(comments.id, body.id),
        eq(comments.postId, postId),
        eq(comments.authorId, user.id),
      );
      const reported = tx
        .select()
        .from(accountReports)
        .where(eq(accountReports.commentId, body.id));
      const isNew = (await tx.$count(comments, isOwn)) === 0;
      await tx
        .insert(comments)
        .values({
          ...body,
          postId,
          authorId: user.id,
          createdAt: now().toISOString(),
        })
        .onConflictDoUpdate({
          target: comments.id,
          set: {text: body.text},
          setWhere: and(isOwn, notExists(reported)),
        });
      const [comment] = await selectComments(tx).where(isOwn);
      if (!comment) {
        throw idTaken();
      }
      const commentCount = post.commentCount + Number(isNew);
      await tx.update(posts).set({commentCount}).where(eq(posts.id, postId));
      await announce(tx, postId, {type: 'comment', comment, commentCount});
      return {comment, commentCount};
    }),
  );

  serve(postRoutes.removeComment, ({params, user}) =>
    writeAs(db, user.id, tx =>
      dropComment(
        tx,
        params.id,
        or(eq(comments.authorId, user.id), eq(posts.authorId, user.id)),
      ),
    ),
  );
};
