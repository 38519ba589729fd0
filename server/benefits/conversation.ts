import type {SQL} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {
  communityLimits,
  type Ticket,
  type TicketMessage,
  type TicketReply,
} from '../../models';
import {requireRow} from '../community/shared';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import {tickets} from './schema';

type Conversation = Pick<Ticket, 'thread' | 'answer' | 'status'>;
type Change = (ticket: Conversation) => Partial<Conversation>;

const allMessages = ({thread, answer}: Conversation): TicketMessage[] =>
  answer === null
    ? thread
    : [...thread, {id: randomUUID(), from: 'maker', text: answer}];

/** A reply reopens its ticket. One that is sent again replaces itself. */
export const withReply =
  ({id, message: text}: TicketReply): Change =>
  ticket => {
    const {thread, status} = ticket;
    const reply: TicketMessage = {id, from: 'owner', text};
    const isThis = (each: TicketMessage) =>
      each.id === id && each.from === 'owner';
    if (thread.some(isThis)) {
      return {thread: thread.map(each => (isThis(each) ? reply : each))};
    }
    if (
      status === 'closed' ||
      thread.length >= communityLimits.ticketMessages
    ) {
      throw new Refusal(409, 'ticketClosed');
    }
    return {
      thread: [...allMessages(ticket), reply],
      answer: null,
      status: 'open',
    };
  };

/** A second answer corrects the first. Closing words are added after it. */
export const withAnswer =
  ({answer, close}: {answer: string; close: boolean}): Change =>
  ticket => {
    const status = close ? 'closed' : 'answered';
    const replaces = status === ticket.status || answer === ticket.answer;
    return {
      thread: replaces ? ticket.thread : allMessages(ticket),
      answer,
      status,
    };
  };

export const changeTicket = async (
  tx: Db,
  isThis: SQL | undefined,
  change: Change,
): Promise<void> => {
  const ticket = await requireRow(
    'ticketGone',
    tx.select().from(tickets).where(isThis).for('update'),
    'No ticket has that id',
  );
  await tx.update(tickets).set(change(ticket)).where(isThis);
};
