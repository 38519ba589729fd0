import {and, eq, gte, isNull} from 'drizzle-orm';
import {currentOffers} from '../../diving/community';
import {benefitRoutes} from '../../protocol/http';
import {dayMs} from '../accounts/sessions';
import {idTaken, newestPage, writeAs} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {setPhotos} from '../media/uses';
import {changeTicket, withReply} from './conversation';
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

  serve(benefitRoutes.tickets, ({query, user}) =>
    newestPage(
      db.select().from(tickets),
      tickets,
      query,
      eq(tickets.ownerId, user.id),
    ),
  );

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
      // Sent again after a lost reply, a draft replaces its ticket, unless that is answered.
      const isOwn = and(eq(tickets.id, body.id), eq(tickets.ownerId, ownerId));
      await tx
        .insert(tickets)
        .values({
          ...body,
          ...computer,
          ownerId,
          priority: true,
          createdAt: now().toISOString(),
        })
        .onConflictDoUpdate({
          target: tickets.id,
          set: {...body, ...computer},
          setWhere: and(isOwn, isNull(tickets.answer), eq(tickets.thread, [])),
        });
      const [ticket] = await tx.select().from(tickets).where(isOwn);
      if (!ticket) {
        throw idTaken();
      }
      await setPhotos(tx, ownerId, ticket.photoKeys, {
        holder: 'ticket',
        holderId: ticket.id,
      });
      return ticket;
    }),
  );

  // It needs no registration: a conversation outlasts the computer's sale.
  serve(benefitRoutes.replyToTicket, ({params, body, user}) =>
    writeAs(db, user.id, async tx => {
      const isOwn = and(
        eq(tickets.id, params.id),
        eq(tickets.ownerId, user.id),
      );
      await changeTicket(tx, isOwn, withReply(body));
      return {};
    }),
  );
};
