import {z} from 'zod';
import {
  authorSchema,
  sharedDiveWithDiverSchema,
  personSchema,
  placeSchema,
  shopSchema,
  spotChangesSchema,
  spotPageSchema,
  spotSchema,
  trendSchema,
  type Route,
} from '../../../models';
import {idSchema} from '../../../models/fields';
import {noReply} from '../route';
import {byId, pageLimit, pageOf, pageQuery, reportRoute} from './parts';

export const peopleRoutes = {
  person: {
    method: 'GET',
    path: '/people/:id',
    access: 'user',
    params: byId,
    reply: personSchema,
  },
  follow: {
    method: 'PUT',
    path: '/people/:id/follow',
    access: 'user',
    params: byId,
    body: z.object({followed: z.boolean()}),
    reply: noReply,
    perMinute: 120,
  },
  block: {
    method: 'PUT',
    path: '/people/:id/block',
    access: 'user',
    params: byId,
    body: z.object({blocked: z.boolean()}),
    reply: noReply,
    perMinute: 120,
  },
  blockedPeople: {
    method: 'GET',
    path: '/blocks',
    access: 'user',
    query: pageQuery,
    reply: pageOf(authorSchema),
  },
  reportPerson: {...reportRoute, path: '/people/:id/reports', params: byId},
  describeShop: {
    method: 'PUT',
    path: '/shop',
    access: 'user',
    body: shopSchema,
    reply: noReply,
    perMinute: 30,
  },
  editShop: {
    method: 'PATCH',
    path: '/shop',
    access: 'user',
    body: shopSchema.partial(),
    reply: noReply,
    perMinute: 30,
  },
  sharedDives: {
    method: 'GET',
    path: '/shared-dives',
    access: 'user',
    query: byId.extend({
      of: z.enum(['diver', 'gallery', 'spot', 'shop']),
      limit: pageLimit,
      cursor: z
        .string()
        .regex(/^[\d:T-]{19}(_[\da-f-]{36}){2}$/, 'is no cursor of this list')
        .optional(),
    }),
    reply: pageOf(sharedDiveWithDiverSchema),
  },
} satisfies Record<string, Route>;

const places = {
  method: 'GET',
  access: 'user',
  query: z.object({cursor: idSchema.optional()}),
  reply: pageOf(placeSchema),
} as const;

export const spotRoutes = {
  spots: {...places, path: '/spots'},
  shops: {...places, path: '/shops'},
  spot: {
    method: 'GET',
    path: '/spots/:id',
    access: 'user',
    params: byId,
    reply: spotPageSchema,
  },
  addSpot: {
    method: 'POST',
    path: '/spots',
    access: 'user',
    body: spotSchema,
    reply: noReply,
    perMinute: 20,
  },
  editSpot: {
    method: 'PATCH',
    path: '/spots/:id',
    access: 'user',
    params: byId,
    body: spotChangesSchema,
    reply: noReply,
    perMinute: 20,
  },
  trends: {
    method: 'GET',
    path: '/trends',
    access: 'user',
    reply: z.array(trendSchema),
  },
} satisfies Record<string, Route>;
