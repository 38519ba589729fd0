import {eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {users} from '../../server/accounts/schema';
import {
  addSpot,
  comment,
  openTicket,
  publish,
  shopBody,
  spotBody,
  ticketBody,
} from '../community/support';
import {putRecord} from './support/records';

const anyone = {guest: 200, owner: 200, other: 200};
const members = {guest: 401, owner: 200, other: 200};

const at = (expect, url, body = undefined) => ({
  expect,
  prepare: async () => ({url, body}),
});

const onPost = (expect, tail = '', body = undefined) => ({
  expect,
  prepare: async ({owner}) => ({
    url: `/posts/${(await publish(owner)).id}${tail}`,
    body: body?.(),
  }),
});

const onComment = (expect, tail = '', body = undefined) => ({
  expect,
  prepare: async ({owner}) => {
    const sent = await comment(owner, await publish(owner));
    return {url: `/comments/${sent.comment.id}${tail}`, body};
  },
});

const onShop = body => ({
  expect: {guest: 401, owner: 200, other: 403},
  prepare: async ({server, owner}) => {
    await server.db
      .update(users)
      .set({accountType: 'shop'})
      .where(eq(users.id, owner.id));
    await owner.send('PUT', '/shop', shopBody);
    return {url: '/shop', body};
  },
});

const onSpot = (tail = '', expect = members, body = undefined) => ({
  expect,
  prepare: async ({owner}) => ({
    url: `/spots/${(await addSpot(owner)).id}${tail}`,
    body,
  }),
});

const onPerson = (expect, tail = '', body = undefined) => ({
  expect,
  prepare: async ({owner}) => ({url: `/people/${owner.id}${tail}`, body}),
});

const makerOnly = {guest: 401, owner: 403, other: 403};

const makerRows = Object.fromEntries(
  [
    'POST /maker/news',
    'POST /maker/offers',
    'POST /maker/tips',
    'POST /maker/extensions',
    'POST /maker/releases',
    'GET /maker/tickets',
    'POST /maker/tickets/:id/answer',
    'GET /maker/hidden-posts',
    'GET /maker/photos/:id',
    'POST /maker/posts/:id/restore',
    'DELETE /maker/posts/:id',
    'DELETE /maker/comments/:id',
    'GET /maker/reports',
    'DELETE /maker/reports/:id',
    'GET /maker/accounts/:id',
    'PUT /maker/accounts/:id/suspension',
    'GET /maker/suspensions',
  ].map(route => [
    route,
    {
      expect: makerOnly,
      prepare: async ({owner}) => {
        const {id} = await (route.includes('tickets') ? openTicket : publish)(
          owner,
        );
        return {url: route.split(' ')[1].replace(':id', id)};
      },
    },
  ]),
);

/** The community's rows of the table in access.test.ts. */
export const communityAccess = {
  'GET /feed': at(anyone, '/feed?tab=global'),
  'GET /posts/:id': onPost(anyone),
  'GET /posts/:id/comments': onPost(anyone, '/comments'),
  // Open to all, once they ask for a WebSocket.
  'GET /posts/:id/live': onPost({guest: 426, owner: 426, other: 426}, '/live'),
  'POST /posts': {
    expect: {guest: 401, owner: 200, other: 404},
    prepare: async ({owner}) => {
      const dive = await putRecord(owner, 'dive', {privacy: 'public'});
      return {
        url: '/posts',
        body: {id: randomUUID(), text: '', diveId: dive.id},
      };
    },
  },
  'DELETE /posts/:id': onPost({guest: 401, owner: 200, other: 404}),
  'PUT /posts/:id/like': onPost(members, '/like', () => ({liked: true})),
  'POST /posts/:id/comments': onPost(members, '/comments', () => ({
    id: randomUUID(),
    text: 'Lovely',
  })),
  'POST /reports': {
    expect: members,
    prepare: async ({owner}) => ({
      url: '/reports',
      body: {postId: (await publish(owner)).id, reason: 'spam'},
    }),
  },
  'GET /hidden-posts': at(members, '/hidden-posts'),
  'DELETE /comments/:id': onComment({guest: 401, owner: 200, other: 404}),
  'POST /comments/:id/reports': onComment(members, '/reports', {
    reason: 'spam',
  }),
  'POST /people/:id/reports': onPerson(members, '/reports', {reason: 'spam'}),
  'PUT /people/:id/block': onPerson(
    {guest: 401, owner: 400, other: 200},
    '/block',
    {blocked: true},
  ),
  'GET /blocks': at(members, '/blocks'),
  'GET /people/:id': onPerson(members),
  'GET /people/:id/posts': onPerson(members, '/posts'),
  'PUT /people/:id/follow': onPerson(
    {guest: 401, owner: 400, other: 200},
    '/follow',
    {followed: true},
  ),
  'PUT /shop': onShop(shopBody),
  'PATCH /shop': onShop({name: 'Renamed'}),
  'GET /shared-dives': at(members, `/shared-dives?of=diver&id=${randomUUID()}`),
  'GET /shops': at(members, '/shops'),
  'GET /spots': at(members, '/spots'),
  'GET /spots/:id': onSpot(),
  'GET /spots/:id/posts': onSpot('/posts?kind=tip'),
  'POST /spots': {
    expect: {guest: 401, owner: 200, other: 409},
    prepare: async ({owner}) => ({
      url: '/spots',
      body: spotBody(await addSpot(owner)),
    }),
  },
  'PATCH /spots/:id': onSpot(
    '',
    {guest: 401, owner: 200, other: 403},
    {depthMaxM: 30},
  ),
  'GET /trends': at(members, '/trends'),
  'GET /tips': at(members, '/tips'),
  'PUT /tips/:id/feedback': at(members, '/tips/flying/feedback', {
    helpful: true,
  }),
  'GET /benefits': at(members, '/benefits'),
  'GET /tickets': at(members, '/tickets'),
  'POST /tickets': {
    expect: {guest: 401, owner: 200, other: 403},
    prepare: async ({owner}) => ({
      url: '/tickets',
      body: ticketBody(await putRecord(owner, 'device')),
    }),
  },
  'POST /tickets/:id/replies': {
    expect: {guest: 401, owner: 200, other: 404},
    prepare: async ({owner}) => ({
      url: `/tickets/${(await openTicket(owner)).id}/replies`,
      body: {id: randomUUID(), message: 'It still sticks.'},
    }),
  },
  ...makerRows,
};
