import {z} from 'zod';
import {
  commentDraftSchema,
  commentSchema,
  feedTabs,
  postDraftSchema,
  postKinds,
  postSchema,
  type Route,
} from '../../../models';
import {idSchema} from '../../../models/fields';
import {noReply} from '../route';
import {byId, pageOf, pageQuery, reportRoute} from './parts';

/** A WebSocket, open to guests too. It sends `LiveEvent`s and takes nothing. */
export const livePath = '/posts/:id/live';

/** A browser's WebSocket takes no headers, so it offers this subprotocol and then its token. */
export const liveTokenProtocol = 'bearer';

export const postRoutes = {
  feed: {
    method: 'GET',
    path: '/feed',
    access: 'anyone',
    query: pageQuery.extend({tab: z.enum(feedTabs).default('global')}),
    reply: pageOf(postSchema),
  },
  postsBy: {
    method: 'GET',
    path: '/people/:id/posts',
    access: 'user',
    params: byId,
    query: pageQuery,
    reply: pageOf(postSchema),
  },
  ownHiddenPosts: {
    method: 'GET',
    path: '/hidden-posts',
    access: 'user',
    query: pageQuery,
    reply: pageOf(postSchema),
  },
  postsAt: {
    method: 'GET',
    path: '/spots/:id/posts',
    access: 'user',
    params: byId,
    query: pageQuery.extend({kind: z.enum(postKinds)}),
    reply: pageOf(postSchema),
  },
  post: {
    method: 'GET',
    path: '/posts/:id',
    access: 'anyone',
    params: byId,
    reply: postSchema,
  },
  publish: {
    method: 'POST',
    path: '/posts',
    access: 'user',
    /** `mayUnveil` makes a private dive public together with its post. */
    body: postDraftSchema.extend({mayUnveil: z.boolean().default(false)}),
    reply: postSchema,
    perMinute: 20,
  },
  removePost: {
    method: 'DELETE',
    path: '/posts/:id',
    access: 'user',
    params: byId,
    reply: noReply,
  },
  like: {
    method: 'PUT',
    path: '/posts/:id/like',
    access: 'user',
    params: byId,
    body: z.object({liked: z.boolean()}),
    reply: postSchema.pick({liked: true, likeCount: true}),
    perMinute: 240,
  },
  comments: {
    method: 'GET',
    path: '/posts/:id/comments',
    access: 'anyone',
    params: byId,
    query: pageQuery,
    reply: pageOf(commentSchema),
  },
  comment: {
    method: 'POST',
    path: '/posts/:id/comments',
    access: 'user',
    params: byId,
    body: commentDraftSchema,
    reply: z.object({comment: commentSchema, commentCount: z.int()}),
    perMinute: 60,
  },
  removeComment: {
    method: 'DELETE',
    path: '/comments/:id',
    access: 'user',
    params: byId,
    reply: z.object({commentCount: z.int()}),
  },
  report: {
    ...reportRoute,
    path: '/reports',
    body: reportRoute.body.extend({postId: idSchema}),
    reply: reportRoute.reply.extend({hidden: z.boolean()}),
  },
  reportComment: {...reportRoute, path: '/comments/:id/reports', params: byId},
} satisfies Record<string, Route>;
