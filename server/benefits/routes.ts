import {and, desc, eq, gte} from 'drizzle-orm';
import {currentOffers} from '../../diving/community';
import {benefitRoutes} from '../../protocol/http';
import {dayMs} from '../accounts/sessions';
import {
  asPage,
  before,
  idTaken,
  withIsoDate,
  writeAs,
} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {attachPhotos} from '../media/uses';
import {asRegistration} from './registration';
import {offers, registrations, tickets} from './schema';

export const serveBenefits = (serve: Serve, {db, now}: Context): void => {
  serve(benefitRoutes.benefits, async ({user}) => {
    // The day in the last time zone. The phone narrows it to its own.
    const today = new Date(now().getTime() - dayMs / 2)
      .toISOString()
      .slice(0, 10);
    const [owned, running] = await Promise.all([
      db
        .select()
        .from(registrations)
        .where(eq(registrations.ownerId, user.id))
        .orderBy(registrations.registeredAt),
      db
        .select()
        .from(offers)
        .where(gte(offers.validUntil, today))
        .orderBy(offers.validUntil, offers.title),
    ]);
    const models = owned.map(({model}) => model);
    return {
      registrations: owned.map(asRegistration),
      offers: currentOffers(running, models, today),
    };
  });

  serve(benefitRoutes.tickets, async ({query: {cursor, limit}, user}) => {
    const rows = await db
      .select()
      .from(tickets)
      .where(and(eq(tickets.ownerId, user.id), before(tickets.seq, cursor)))
      .orderBy(desc(tickets.seq))
      .limit(limit + 1);
    return asPage(rows.map(withIsoDate), limit, row => row.seq);
  });

  serve(benefitRoutes.openTicket, ({body, user: {id: ownerId}}) =>
    writeAs(db, ownerId, async tx => {
      const [computer] = await tx
        .select({model: registrations.model, serial: registrations.serial})
        .from(registrations)
        .where(
          and(
            eq(registrations.ownerId, ownerId),
            eq(registrations.deviceId, body.deviceId),
          ),
        );
      if (!computer) {
        throw new Refusal(403, 'notRegistered');
      }
      await tx
        .insert(tickets)
        .values({
          ...body,
          ...computer,
          ownerId,
          priority: true,
          createdAt: now(),
        })
        .onConflictDoNothing();
      const [ticket] = await tx
        .select()
        .from(tickets)
        .where(and(eq(tickets.id, body.id), eq(tickets.ownerId, ownerId)));
      if (!ticket) {
        throw idTaken();
      }
      await attachPhotos(tx, ownerId, ticket.photoKeys, {
        holder: 'ticket',
        holderId: ticket.id,
      });
      return withIsoDate(ticket);
    }),
  );
};
