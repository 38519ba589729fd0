import {z} from 'zod';
import {
  communityLimits,
  deviceModels,
  offerSchema,
  registrationSchema,
  ticketSchema,
  tipSchema,
  typedText,
  type Route,
} from '../../../models';
import {idSchema} from '../../../models/fields';
import {noReply} from '../route';
import {byId, pageOf, pageQuery} from './parts';

const computer = z.object({
  model: z.enum(deviceModels),
  serial: typedText(200),
});
const write = {method: 'POST', access: 'maker', reply: noReply} as const;
const read = {method: 'GET', access: 'maker'} as const;

export const makerRoutes = {
  news: {
    ...write,
    path: '/maker/news',
    body: byId.extend({text: typedText(communityLimits.postText)}),
  },
  offer: {...write, path: '/maker/offers', body: offerSchema},
  tip: {
    ...write,
    path: '/maker/tips',
    body: byId.extend({
      text: typedText(communityLimits.description),
      level: tipSchema.shape.level,
      tags: tipSchema.shape.tags.max(3),
    }),
  },
  extend: {
    ...write,
    path: '/maker/extensions',
    body: computer,
    reply: registrationSchema,
  },
  release: {...write, path: '/maker/releases', body: computer},
  openTickets: {
    ...read,
    path: '/maker/tickets',
    query: pageQuery,
    reply: pageOf(ticketSchema.extend({owner: z.string()})),
  },
  answer: {
    ...write,
    path: '/maker/tickets/:id/answer',
    params: byId,
    body: z.object({
      answer: typedText(communityLimits.message),
      close: z.boolean(),
    }),
  },
  hiddenPosts: {
    ...read,
    path: '/maker/hidden-posts',
    query: pageQuery,
    reply: pageOf(
      byId.extend({
        author: z.string().nullable(),
        text: z.string(),
        photoKeys: z.array(idSchema),
        reasons: z.array(z.string()),
      }),
    ),
  },
  /** A photo of a ticket or of a hidden post, and no other. */
  photo: {
    ...read,
    path: '/maker/photos/:id',
    params: byId,
    reply: z.object({jpegBase64: z.string()}),
  },
  restore: {...write, path: '/maker/posts/:id/restore', params: byId},
  remove: {...write, method: 'DELETE', path: '/maker/posts/:id', params: byId},
} satisfies Record<string, Route>;
