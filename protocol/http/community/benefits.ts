import {z} from 'zod';
import {
  benefitsSchema,
  ticketDraftSchema,
  ticketReplySchema,
  ticketSchema,
  tipSchema,
  type Route,
} from '../../../models';
import {noReply} from '../route';
import {byId, pageOf, pageQuery} from './parts';

export const tipRoutes = {
  tips: {
    method: 'GET',
    path: '/tips',
    access: 'user',
    reply: z.array(tipSchema),
  },
  rateTip: {
    method: 'PUT',
    path: '/tips/:id/feedback',
    access: 'user',
    params: z.object({id: z.string().max(40)}),
    body: z.union([
      z.object({dismissed: z.literal(true)}),
      z.object({helpful: z.boolean()}),
    ]),
    reply: noReply,
  },
} satisfies Record<string, Route>;

export const benefitRoutes = {
  benefits: {
    method: 'GET',
    path: '/benefits',
    access: 'user',
    reply: benefitsSchema,
  },
  tickets: {
    method: 'GET',
    path: '/tickets',
    access: 'user',
    query: pageQuery,
    reply: pageOf(ticketSchema),
  },
  openTicket: {
    method: 'POST',
    path: '/tickets',
    access: 'user',
    body: ticketDraftSchema,
    reply: ticketSchema,
    perMinute: 10,
  },
  replyToTicket: {
    method: 'POST',
    path: '/tickets/:id/replies',
    access: 'user',
    params: byId,
    body: ticketReplySchema,
    reply: noReply,
    perMinute: 10,
  },
} satisfies Record<string, Route>;
