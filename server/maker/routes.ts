import {and, desc, eq, getTableColumns} from 'drizzle-orm';
import {warrantyEndOf} from '../../diving/community';
import {makerRoutes} from '../../protocol/http';
import {users} from '../accounts/schema';
import {asRegistration, isComputer} from '../benefits/registration';
import {offers, registrations, releases, tickets} from '../benefits/schema';
import {asPage, before, withIsoDate} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {posts} from '../posts/schema';
import {tips} from '../tips/schema';

const unregistered = () =>
  new Refusal(
    404,
    'notRegistered',
    'Nobody has registered that model and serial',
  );

const servePublishing = (serve: Serve, {db, now}: Context): void => {
  serve(makerRoutes.news, async ({body}) => {
    await db
      .insert(posts)
      .values({...body, kind: 'news', createdAt: now()})
      .onConflictDoNothing();
    return {};
  });

  serve(makerRoutes.offer, async ({body}) => {
    await db
      .insert(offers)
      .values(body)
      .onConflictDoUpdate({target: offers.id, set: body});
    return {};
  });

  serve(makerRoutes.tip, async ({body}) => {
    await db
      .insert(tips)
      .values(body)
      .onConflictDoUpdate({target: tips.id, set: body});
    return {};
  });
};

const serveSupport = (serve: Serve, {db, settings}: Context): void => {
  serve(makerRoutes.extend, ({body}) =>
    db.transaction(async tx => {
      const isThis = isComputer(registrations, body);
      const [row] = await tx
        .select()
        .from(registrations)
        .where(isThis)
        .for('update');
      if (!row) {
        throw unregistered();
      }
      const end = warrantyEndOf(
        row.registeredAt,
        settings.EXTENDED_WARRANTY_MONTHS,
      );
      const extension = {
        extendedWarranty: true,
        warrantyEnd: end > row.warrantyEnd ? end : row.warrantyEnd,
      };
      await tx.update(registrations).set(extension).where(isThis);
      return asRegistration({...row, ...extension});
    }),
  );

  serve(makerRoutes.release, ({body}) =>
    db.transaction(async tx => {
      const [row] = await tx
        .delete(registrations)
        .where(isComputer(registrations, body))
        .returning();
      if (!row) {
        throw unregistered();
      }
      const {ownerId} = row;
      if (ownerId) {
        await tx
          .insert(releases)
          .values({...row, ownerId})
          .onConflictDoNothing();
      }
      return {};
    }),
  );

  serve(makerRoutes.tickets, async ({query: {status, cursor, limit}}) => {
    const rows = await db
      .select({...getTableColumns(tickets), owner: users.displayName})
      .from(tickets)
      .innerJoin(users, eq(users.id, tickets.ownerId))
      .where(
        and(
          status === 'all' ? undefined : eq(tickets.status, status),
          before(tickets.seq, cursor),
        ),
      )
      .orderBy(desc(tickets.seq))
      .limit(limit + 1);
    return asPage(rows.map(withIsoDate), limit, row => row.seq);
  });

  serve(makerRoutes.answer, async ({params, body: {answer, close}}) => {
    const answered = await db
      .update(tickets)
      .set({answer, status: close ? 'closed' : 'answered'})
      .where(eq(tickets.id, params.id))
      .returning({id: tickets.id});
    if (answered.length === 0) {
      throw new Refusal(404, 'ticketGone', 'No ticket has that id');
    }
    return {};
  });
};

export const serveMaker = (serve: Serve, context: Context): void => {
  servePublishing(serve, context);
  serveSupport(serve, context);
};
