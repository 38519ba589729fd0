import {eq, getTableColumns} from 'drizzle-orm';
import {warrantyEndOf} from '../../diving/community';
import {makerRoutes} from '../../protocol/http';
import {users} from '../accounts/schema';
import {changeTicket, withAnswer} from '../benefits/conversation';
import {asRegistration, isComputer} from '../benefits/registration';
import {offers, registrations, releases, tickets} from '../benefits/schema';
import {newestPage, requireRow} from '../community/shared';
import type {Context} from '../context';
import type {Serve} from '../http/serve';
import {posts} from '../posts/schema';
import {tips} from '../tips/schema';

const unregistered = 'Nobody has registered that model and serial';

export const serveMaker = (
  serve: Serve,
  {db, now, settings}: Context,
): void => {
  serve(makerRoutes.news, async ({body}) => {
    await db
      .insert(posts)
      .values({...body, kind: 'news', createdAt: now().toISOString()})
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

  serve(makerRoutes.extend, ({body}) =>
    db.transaction(async tx => {
      const isThis = isComputer(registrations, body);
      const row = await requireRow(
        'notRegistered',
        tx.select().from(registrations).where(isThis).for('update'),
        unregistered,
      );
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
      const isThis = isComputer(registrations, body);
      const row = await requireRow(
        'notRegistered',
        tx.delete(registrations).where(isThis).returning(),
        unregistered,
      );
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

  serve(makerRoutes.tickets, ({query: {status, ...query}}) => {
    const rows = db
      .select({...getTableColumns(tickets), owner: users.displayName})
      .from(tickets)
      .innerJoin(users, eq(users.id, tickets.ownerId));
    const matches = status === 'all' ? undefined : eq(tickets.status, status);
    return newestPage(rows, tickets, query, matches);
  });

  serve(makerRoutes.answer, async ({params, body}) => {
    await db.transaction(tx =>
      changeTicket(tx, eq(tickets.id, params.id), withAnswer(body)),
    );
    return {};
  });
};
