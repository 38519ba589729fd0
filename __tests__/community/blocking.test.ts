import fc from 'fast-check';
import {accountRoutes, peopleRoutes, postRoutes} from '../../protocol/http';
import {commands} from '../../server/maker/commands';
import {audienceOf} from '../../server/privacy';
import {pullAll, putRecord} from '../server/support/records';
import {startServer} from '../server/support/server';
import {
  addSpot,
  block,
  comment,
  follow,
  like,
  openTicket,
  publish,
  report,
  shopBody,
  suspend,
} from './support';

let server;
beforeAll(async () => {
  server = await startServer();
}, 60_000);
afterAll(() => server.close());

const maker = (name, ...values) =>
  commands[name].run(server.maker.call, ...values);
const commentIds = async (viewer, post) =>
  (await viewer.call(postRoutes.comments, {params: post, query: {}})).items.map(
    ({id}) => id,
  );

/** A shop that has shared one of everything, and whether each route gives it to a viewer. */
const addBusyShop = async neutralPost => {
  const user = await server.addUser({accountType: 'shop'});
  await user.call(peopleRoutes.describeShop, {body: shopBody});
  const spot = await addSpot(user, {description: `By ${user.id}`});
  const [divePhoto, postPhoto] = [await user.addPhoto(), await user.addPhoto()];
  const dive = await putRecord(user, 'dive', {
    privacy: 'public',
    startAt: new Date().toISOString().slice(0, 19),
    siteId: spot.id,
    shopId: user.id,
    photoKeys: [divePhoto],
  });
  const post = await publish(user, {
    kind: 'tip',
    spotId: spot.id,
    photoKeys: [postPhoto],
  });
  const said = await comment(user, neutralPost);
  const naming = {
    '/feed?tab=global': post.id,
    '/feed?tab=spots': post.id,
    [`/posts/${post.id}`]: post.id,
    [`/posts/${neutralPost.id}/comments`]: said.comment.id,
    [`/people/${user.id}`]: user.id,
    [`/people/${user.id}/posts`]: post.id,
    [`/spots/${spot.id}`]: user.id,
    [`/spots/${spot.id}/posts?kind=tip`]: post.id,
    [`/shared-dives?of=diver&id=${user.id}`]: dive.id,
    [`/shared-dives?of=gallery&id=${user.id}`]: dive.id,
    [`/shared-dives?of=shop&id=${user.id}`]: dive.id,
    [`/shared-dives?of=spot&id=${spot.id}`]: dive.id,
    '/shops': user.id,
    '/trends': spot.id,
  };
  const opening = [
    `/media/${divePhoto}`,
    `/media/${postPhoto}`,
    `/posts/${post.id}/comments`,
  ];
  const routesFor = async viewer => {
    const seen = {};
    for (const [url, id] of Object.entries(naming)) {
      seen[url] = JSON.stringify((await viewer.send('GET', url)).body).includes(
        id,
      );
    }
    for (const url of opening) {
      seen[url] = (await viewer.send('GET', url)).status === 200;
    }
    const hears = async (postId, event) =>
      (await audienceOf(server.db, postId, event, [viewer.id, null])).has(
        viewer.id,
      );
    seen.likeEvent = await hears(post.id, {type: 'likes', likeCount: 1});
    seen.commentEvent = await hears(neutralPost.id, {type: 'comment', ...said});
    return seen;
  };
  return {...user, post, routesFor};
};

test('through any blocks, follows and suspensions, people see just whom they may', async () => {
  const neutralPost = await publish(await server.addUser());
  const people = [
    await addBusyShop(neutralPost),
    await addBusyShop(neutralPost),
    await addBusyShop(neutralPost),
  ];
  const [blocked, suspended, following] = [new Set(), new Set(), new Set()];
  const apart = (a, b) => blocked.has(`${a}${b}`) || blocked.has(`${b}${a}`);
  const sees = (a, b) => a === b || (!apart(a, b) && !suspended.has(b));
  const mayReach = (a, b) => sees(a, b) && !suspended.has(a);
  const succeeds = call =>
    call.then(
      () => true,
      () => false,
    );
  const actions = {
    block: async (a, b) => {
      await block(people[a], people[b]);
      blocked.add(`${a}${b}`);
      following.delete(`${a}${b}`);
      following.delete(`${b}${a}`);
    },
    unblock: async (a, b) => {
      await block(people[a], people[b], false);
      blocked.delete(`${a}${b}`);
    },
    follow: async (a, b) => {
      expect(await succeeds(follow(people[a], people[b]))).toBe(mayReach(a, b));
      if (mayReach(a, b)) {
        following.add(`${a}${b}`);
      }
    },
    suspension: async (_, b) => {
      await suspend(server, people[b], !suspended.has(b));
      if (!suspended.delete(b)) {
        suspended.add(b);
      }
    },
  };
  const pair = fc.shuffledSubarray([0, 1, 2], {minLength: 2, maxLength: 2});
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(actions), 'unblock', 'follow'),
    pair,
  );

  const outcomes = new Set();
  for (const [action, [first, second]] of fc.sample(step, {
    seed: 14,
    numRuns: 40,
  })) {
    await actions[action](first, second);
    for (const [a, b] of [
      [first, second],
      [second, first],
    ]) {
      const [viewer, {post, routesFor}] = [people[a], people[b]];
      const wrong = Object.entries(await routesFor(viewer)).filter(
        ([, seen]) => seen !== sees(a, b),
      );
      expect([action, wrong]).toEqual([action, []]);
      const {body} = await viewer.send('GET', '/feed?tab=following');
      const follows = following.has(`${a}${b}`);
      expect(body.items.some(({id}) => id === post.id)).toBe(
        follows && sees(a, b),
      );
      expect(await succeeds(like(viewer, post))).toBe(mayReach(a, b));
      expect(await succeeds(comment(viewer, post))).toBe(mayReach(a, b));
      outcomes.add(
        sees(a, b)
          ? `seen ${follows}`
          : apart(a, b)
            ? 'blocked'
            : `suspended ${follows}`,
      );
    }
  }
  expect(outcomes.size).toBe(5);
}, 120_000);

test('a page is full, though a blocked or suspended account wrote the newest posts', async () => {
  const [reader, friend, pest] = [
    await server.addUser(),
    await server.addUser(),
    await server.addUser(),
  ];
  const kept = [await publish(friend), await publish(friend)].reverse();
  for (let count = 0; count < 4; count++) {
    await publish(pest);
  }
  const page = async tab =>
    (await reader.call(postRoutes.feed, {query: {tab, limit: 2}})).items;
  await block(reader, pest);
  expect(await page('global')).toEqual(kept);
  await block(reader, pest, false);
  await follow(reader, friend);
  await follow(reader, pest);
  await suspend(server, pest);
  expect([await page('global'), await page('following')]).toEqual([kept, kept]);
});

test('a block hides the blocked person’s comments on one’s posts from everyone, until it ends', async () => {
  const [author, pest] = [
    await server.addUser(),
    await server.addUser({displayName: 'Pest'}),
  ];
  const post = await publish(author);
  const said = await comment(pest, post);
  await block(author, pest);
  await block(author, pest);
  expect(await commentIds(server.guest, post)).toEqual([]);
  const listOf = async user =>
    (await user.call(peopleRoutes.blockedPeople, {query: {}})).items;
  expect([await listOf(author), await listOf(pest)]).toEqual([
    [{id: pest.id, displayName: 'Pest', accountType: 'diver'}],
    [],
  ]);
  await block(pest, author, false);
  expect(await listOf(author)).toHaveLength(1);
  await block(author, pest, false);
  expect(await commentIds(server.guest, post)).toEqual([said.comment.id]);
});

test('a suspended diver keeps the logbook and support, and can clean up or leave', async () => {
  const [diver, other] = [
    await server.addUser({accountType: 'shop'}),
    await server.addUser(),
  ];
  const [own, theirs, spot] = [
    await publish(diver),
    await publish(other),
    await addSpot(diver),
  ];
  const first = await putRecord(diver, 'dive');
  await maker('suspend', diver.id);
  expect(await maker('suspended')).toContainEqual(
    expect.objectContaining({id: diver.id}),
  );

  const second = await putRecord(diver, 'dive', {
    photoKeys: [await diver.addPhoto()],
  });
  expect((await pullAll(diver)).map(({id}) => id)).toEqual([
    first.id,
    second.id,
  ]);
  await openTicket(diver);
  expect(
    (await diver.call(peopleRoutes.person, {params: diver})).suspended,
  ).toBe(true);
  for (const attempt of [
    () => publish(diver),
    () => report(diver, theirs.id),
    () => addSpot(diver),
    () => diver.call(peopleRoutes.describeShop, {body: shopBody}),
  ]) {
    await expect(attempt()).rejects.toThrow('suspended');
  }
  const isPinned = async () =>
    JSON.stringify((await other.send('GET', '/spots')).body).includes(spot.id);
  expect(await isPinned()).toBe(false);
  await diver.call(postRoutes.removePost, {params: own});

  await maker('reinstate', diver.id);
  expect(await isPinned()).toBe(true);
  await publish(diver);
  await maker('suspend', diver.id);
  await diver.call(accountRoutes.deleteAccount);
});

test('the maker gets each report of a comment or a person once, and acts on it', async () => {
  const [author, pest] = [
    await server.addUser(),
    await server.addUser({displayName: 'Pest'}),
  ];
  const post = await publish(author);
  const [rude, fair] = [
    (await comment(pest, post)).comment,
    (await comment(pest, post)).comment,
  ];
  const send = async (route, params, user = author) =>
    (await user.call(route, {params, body: {reason: 'abuse'}})).counted;
  await block(pest, author);
  for (const [route, target] of [
    [postRoutes.reportComment, rude],
    [postRoutes.reportComment, fair],
    [peopleRoutes.reportPerson, pest],
  ]) {
    expect([
      await send(route, target),
      await send(route, target),
      await send(route, target, pest),
    ]).toEqual([true, false, false]);
  }
  await block(pest, author, false);
  await comment(pest, post, {id: rude.id, text: 'Rewritten'});

  const about = {
    reason: 'abuse',
    reporterId: author.id,
    account: {id: pest.id, displayName: 'Pest'},
  };
  const reports = await maker('reports');
  expect(reports).toMatchObject([
    {...about, comment: {id: rude.id, text: rude.text, postId: post.id}},
    {...about, comment: {id: fair.id}},
    {...about, comment: null},
  ]);
  expect(await maker('account', pest.id)).toMatchObject({
    suspended: false,
    posts: [],
    comments: [{id: fair.id}, {id: rude.id}],
  });

  await maker('remove-comment', rude.id);
  await maker('dismiss', reports[1].id);
  expect(await commentIds(author, post)).toEqual([fair.id]);
  await maker('suspend', pest.id);
  expect([await maker('reports'), await commentIds(author, post)]).toEqual([
    [],
    [],
  ]);
});
