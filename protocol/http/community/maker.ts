import {z} from 'zod';
import {
  authorSchema,
  communityLimits,
  deviceModels,
  offerSchema,
  registrationSchema,
  reportReasons,
  shopSchema,
  ticketSchema,
  ticketStatuses,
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

const remove = {...write, method: 'DELETE', params: byId} as const;
const writing = byId.extend({text: z.string()});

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
  tickets: {
    ...read,
    path: '/maker/tickets',
    query: pageQuery.extend({
      status: z.enum([...ticketStatuses, 'all']).default('open'),
    }),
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
        authorId: idSchema.nullable(),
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
  remove: {...remove, path: '/maker/posts/:id'},
  removeComment: {...remove, path: '/maker/comments/:id'},
  /** Reports of comments and of people. */
  reports: {
    ...read,
    path: '/maker/reports',
    query: pageQuery,
    reply: pageOf(
      byId.extend({
        reason: z.enum(reportReasons),
        reporterId: idSchema,
        account: authorSchema,
        comment: writing.extend({postId: idSchema}).nullable(),
      }),
    ),
  },
  dismissReport: {...remove, path: '/maker/reports/:id'},
  account: {
    ...read,
    path: '/maker/accounts/:id',
    params: byId,
    reply: authorSchema.extend({
      suspended: z.boolean(),
      shop: shopSchema.nullable(),
      posts: z.array(writing),
      comments: z.array(writing),
    }),
  },
  suspend: {
    ...write,
    method: 'PUT',
    path: '/maker/accounts/:id/suspension',
    params: byId,
    body: z.object({suspended: z.boolean()}),
  },
  suspendedAccounts: {
    ...read,
    path: '/maker/suspensions',
    reply: z.array(authorSchema),
  },
} satisfies Record<string, Route>;
