import {and, eq} from 'drizzle-orm';
import {communityLimits} from '../../models';
import {peopleRoutes, postRoutes} from '../../protocol/http';
import {publishAs} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {announce} from '../live/events';
import {findPerson} from '../people/routes';
import {accountReports, comments, posts, reports} from './schema';
import {lockPost} from './writing';

const reportAccount = async (
  tx: Db,
  report: typeof accountReports.$inferInsert,
): Promise<{counted: boolean}> => {
  if (report.accountId === report.reporterId) {
    return {counted: false};
  }
  const added = await tx
    .insert(accountReports)
    .values(report)
    .onConflictDoNothing()
    .returning();
  return {counted: added.length > 0};
};

export const serveReports = (serve: Serve, {db}: Context): void => {
  serve(postRoutes.report, ({body: {postId, reason}, user}) =>
    publishAs(db, user.id, async tx => {
      const {authorId, kind} = await lockPost(tx, postId, user.id);
      // News may be a recall, which no three users should be able to hide.
      if (kind === 'news') {
        throw new Refusal(403, 'forbidden', 'News can’t be reported');
      }
      if (authorId === user.id) {
        return {counted: false, hidden: false};
      }
      const added = await tx
        .insert(reports)
        .values({postId, reason, reporterId: user.id})
        .onConflictDoNothing()
        .returning();
      const standing = await tx.$count(
        reports,
        and(eq(reports.postId, postId), eq(reports.overruled, false)),
      );
      const hidden = standing >= communityLimits.reportsToHide;
      if (hidden) {
        await tx.update(posts).set({hidden}).where(eq(posts.id, postId));
        await announce(tx, postId, {type: 'gone'});
      }
      return {counted: added.length > 0, hidden};
    }),
  );

  // Neither asks about blocks: blocking someone must not stop them from reporting you.
  serve(postRoutes.reportComment, ({params: {id: commentId}, body, user}) =>
    publishAs(db, user.id, async tx => {
      const [comment] = await tx
        .select({accountId: comments.authorId})
        .from(comments)
        .where(eq(comments.id, commentId))
        .for('key share');
      if (!comment) {
        throw new Refusal(404, 'commentGone');
      }
      const reporterId = user.id;
      return reportAccount(tx, {...body, ...comment, commentId, reporterId});
    }),
  );

  serve(peopleRoutes.reportPerson, ({params, body, user}) =>
    publishAs(db, user.id, async tx => {
      const {id: accountId} = await findPerson(tx, params.id);
      return reportAccount(tx, {...body, accountId, reporterId: user.id});
    }),
  );
};
