import {and, eq} from 'drizzle-orm';
import {communityLimits} from '../../models';
import {peopleRoutes, postRoutes} from '../../protocol/http';
import {publishAs, requireRow} from '../community/shared';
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
  reporterId: string,
  report: Omit<typeof accountReports.$inferInsert, 'reporterId'>,
): Promise<{counted: boolean}> => {
  if (report.accountId === reporterId) {
    return {counted: false};
  }
  const added = await tx
    .insert(accountReports)
    .values({...report, reporterId})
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
      const {authorId: accountId} = await requireRow(
        'commentGone',
        tx
          .select()
          .from(comments)
          .where(eq(comments.id, commentId))
          .for('key share'),
      );
      return reportAccount(tx, user.id, {...body, accountId, commentId});
    }),
  );

  serve(peopleRoutes.reportPerson, ({params, body, user}) =>
    publishAs(db, user.id, async tx => {
      const {id: accountId} = await findPerson(tx, params.id);
      return reportAccount(tx, user.id, {...body, accountId});
    }),
  );
};
