import {and, desc, eq, gte, isNull} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {currentOffers} from '../../diving/community';
import {
  communityLimits,
  type Ticket,
  type TicketMessage,
  type TicketReply,
} from '../../models';
import {benefitRoutes} from '../../protocol/http';
import {dayMs} from '../accounts/sessions';
import {
  asPage,
  before,
  idTaken,
  setPhotos,
  withIsoDate,
  writeAs,
} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {asRegistration} from './registration';
import {offers, registrations, tickets} from './schema';

type Conversation = Pick<Ticket, 'thread' | 'answer' | 'status'>;

/** A reply reopens its ticket. One that is sent again replaces itself. */
const withReply = (
  {thread, answer, status}: Conversation,
  {id, message: text}: TicketReply,
): Partial<Conversation> => {
  const reply: TicketMessage = {id, from: 'owner', text};
  const isThis = (each: TicketMessage) =>
    each.id === id && each.from === 'owner';
  if (thread.some(isThis)) {
    return {thread: thread.map(each => (isThis(each) ? reply : each))};
  }
  if (status === 'closed' || thread.length >= communityLimits.ticketMessages) {
    throw new Refusal(409, 'ticketClosed');
  }
  const answered: TicketMessage[] =
    answer === null ? [] : [{id: randomUUID(), from: 'maker', text: answer}];
  return {
    thread: [...thread, ...answered, reply],
    answer: null,
    status: 'open',
  };
};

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
      // Sent again after a lost reply, a draft replaces its ticket, unless that is answered.
      const isOwn = and(eq(tickets.id, body.id), eq(tickets.ownerId, ownerId));
      await tx
        .insert(tickets)
        .values({
          ...body,
          ...computer,
          ownerId,
          priority: true,
          createdAt: now(),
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
      return withIsoDate(ticket);
    }),
  );

  // It needs no registration: a conversation outlasts the computer's sale.
  serve(benefitRoutes.replyToTicket, ({params, body, user}) =>
    writeAs(db, user.id, async tx => {
      const isOwn = and(
        eq(tickets.id, params.id),
        eq(tickets.ownerId, user.id),
      );
      const [ticket] = await tx
        .select()
        .from(tickets)
        .where(isOwn)
        .for('update');
      if (!ticket) {
        throw new Refusal(404, 'ticketGone');
      }
      await tx.update(tickets).set(withReply(ticket, body)).where(isOwn);
      return {};
    }),
  );
};
