import {and, desc, eq, getTableColumns, isNull, sql} from 'drizzle-orm';
import {communityLimits} from '../../models';
import {makerRoutes} from '../../protocol/http';
import {users} from '../accounts/schema';
import {authorColumns, newestPage, requireRow} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {readPhoto} from '../media/files';
import {findPerson} from '../people/routes';
import {shops} from '../people/schema';
import {dropComment} from '../posts/comments';
import {accountReports, comments, posts, reports} from '../posts/schema';
import {dropPost} from '../posts/writing';
import {mayMakerSeePhoto} from '../privacy';

export const serveModeration = (serve: Serve, context: Context): void => {
  const {db} = context;

  serve(makerRoutes.photo, async ({params}) => {
    const key = params.id.toLowerCase();
    if (!(await mayMakerSeePhoto(db, key))) {
      throw new Refusal(
        404,
        'missing',
        'No ticket or hidden post has that photo',
      );
    }
    return {jpegBase64: (await readPhoto(context, key)).toString('base64')};
  });

  serve(makerRoutes.hiddenPosts, ({query}) => {
    const rows = db
      .select({
        ...getTableColumns(posts),
        author: authorColumns.displayName,
        reasons: sql<string[]>`array (
          select ${reports.reason} from ${reports}
          where ${reports.postId} = ${posts.id} and not ${reports.overruled}
          order by 1)`,
      })
      .from(posts)
      .leftJoin(users, eq(users.id, posts.authorId));
    return newestPage(rows, posts, query, sql`${posts.hidden}`);
  });

  serve(makerRoutes.restore, ({params: {id}}) =>
    db.transaction(async tx => {
      await requireRow(
        'postGone',
        tx
          .update(posts)
          .set({hidden: false})
          .where(eq(posts.id, id))
          .returning(),
      );
      await tx
        .update(reports)
        .set({overruled: true})
        .where(eq(reports.postId, id));
      return {};
    }),
  );

  serve(makerRoutes.remove, async ({params}) => {
    await db.transaction(tx => dropPost(tx, eq(posts.id, params.id)));
    return {};
  });

  serve(makerRoutes.reports, ({query}) => {
    const rows = db
      .select({
        ...getTableColumns(accountReports),
        account: authorColumns,
        comment: {
          id: comments.id,
          postId: comments.postId,
          text: comments.text,
        },
      })
      .from(accountReports)
      .innerJoin(users, eq(users.id, accountReports.accountId))
      .leftJoin(comments, eq(comments.id, accountReports.commentId));
    return newestPage(rows, accountReports, query);
  });

  serve(makerRoutes.dismissReport, async ({params}) => {
    const dismissed = await db
      .delete(accountReports)
      .where(eq(accountReports.id, params.id))
      .returning();
    if (dismissed.length === 0) {
      throw new Refusal(404, 'missing', 'No report has that id');
    }
    return {};
  });

  serve(makerRoutes.removeComment, async ({params}) => {
    await db.transaction(tx => dropComment(tx, params.id));
    return {};
  });

  serve(makerRoutes.account, async ({params: {id}}) => {
    const newest = (table: typeof posts | typeof comments) =>
      db
        .select({id: table.id, text: table.text})
        .from(table)
        .where(eq(table.authorId, id))
        .orderBy(desc(table.seq))
        .limit(communityLimits.largestPage);
    const [shop = null] = await db
      .select()
      .from(shops)
      .where(eq(shops.userId, id));
    return {
      ...(await findPerson(db, id)),
      shop,
      posts: await newest(posts),
      comments: await newest(comments),
    };
  });

  serve(makerRoutes.suspend, ({params: {id}, body: {suspended}}) =>
    db.transaction(async tx => {
      await findPerson(tx, id);
      await tx.update(users).set({suspended}).where(eq(users.id, id));
      if (suspended) {
        const {accountId, commentId} = accountReports;
        await tx
          .delete(accountReports)
          .where(and(eq(accountId, id), isNull(commentId)));
      }
      return {};
    }),
  );

  serve(makerRoutes.suspendedAccounts, async () =>
    db
      .select(authorColumns)
      .from(users)
      .where(and(sql`${users.suspended}`, isNull(users.deletedAt)))
      .orderBy(users.displayName),
  );
};
