import {randomUUID} from 'node:crypto';
import {
  benefitRoutes,
  makerRoutes,
  peopleRoutes,
  postRoutes,
  spotRoutes,
} from '../../protocol/http';
import {putRecord} from '../server/support/records';

export const publish = (user, fields = {}) =>
  user.call(postRoutes.publish, {
    body: {id: randomUUID(), text: 'A calm dive', ...fields},
  });

export const spotBody = (fields = {}) => ({
  id: randomUUID(),
  name: `North wall ${randomUUID().slice(0, 8)}`,
  lat: 27.2,
  lng: 34.1,
  depthMinM: 5,
  depthMaxM: 40,
  description: 'Steep, with a current',
  ...fields,
});

export const addSpot = async (user, fields = {}) => {
  const body = spotBody(fields);
  await user.call(spotRoutes.addSpot, {body});
  return body;
};

export const shopBody = {
  name: 'Harbour dive centre',
  lat: 35.9,
  lng: 14.4,
  services: ['Nitrox fills'],
  website: 'https://example.com/dive',
};

export const ticketBody = (device, fields = {}) => ({
  id: randomUUID(),
  deviceId: device.id,
  subject: 'A button sticks',
  message: 'The left one, after a dive in sand.',
  ...fields,
});

export const openTicket = async (user, fields = {}) =>
  user.call(benefitRoutes.openTicket, {
    body: ticketBody(await putRecord(user, 'device'), fields),
  });

export const report = (user, postId) =>
  user.call(postRoutes.report, {body: {postId, reason: 'spam'}});

export const hide = async (server, postId) => {
  for (let count = 0; count < 3; count++) {
    await report(await server.addUser(), postId);
  }
};

export const feedIds = async (reader, tab = 'global') =>
  (await reader.call(postRoutes.feed, {query: {tab, limit: 50}})).items.map(
    post => post.id,
  );

export const read = (user, {id}) => user.call(postRoutes.post, {params: {id}});

export const like = (user, {id}, liked = true) =>
  user.call(postRoutes.like, {params: {id}, body: {liked}});

export const comment = (
  user,
  {id},
  body = {id: randomUUID(), text: 'Lovely'},
) => user.call(postRoutes.comment, {params: {id}, body});

export const follow = (user, {id}, followed = true) =>
  user.call(peopleRoutes.follow, {params: {id}, body: {followed}});

export const block = (user, {id}, blocked = true) =>
  user.call(peopleRoutes.block, {params: {id}, body: {blocked}});

export const suspend = (server, {id}, suspended = true) =>
  server.maker.call(makerRoutes.suspend, {params: {id}, body: {suspended}});
