import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {
  accountRoutes,
  benefitRoutes,
  makerRoutes,
  peopleRoutes,
  postRoutes,
  spotRoutes,
} from '../../protocol/http';
import {purgeDeletedAccounts} from '../../server/accounts/purge';
import {putRecord} from '../server/support/records';
import {startServer} from '../server/support/server';
import {
  addSpot,
  feedIds,
  follow,
  hide,
  openTicket,
  publish,
  shopBody,
} from './support';

let server;
beforeAll(async () => {
  server = await startServer();
}, 60_000);
afterAll(() => server.close());

const yesterday = new Date(Date.now() - 86_400_000).toISOString().slice(0, 19);
const photoStatus = async (user, key) =>
  (await user.send('GET', `/media/${key}`)).status;

/** A public dive with a photo, at a spot, with a shop, and linked from a post. */
const sharedDive = async () => {
  const owner = await server.addUser({accountType: 'photographer'});
  const shop = await server.addUser({accountType: 'shop'});
  const spot = await addSpot(shop);
  const key = await owner.addPhoto();
  const dive = await putRecord(owner, 'dive', {
    privacy: 'public',
    startAt: yesterday,
    siteId: spot.id,
    shopId: shop.id,
    photoKeys: [key],
    photoTags: {[key]: {species: 'Hawksbill turtle', rig: 'Fisheye'}},
    notes: 'SECRET note',
    buddies: ['SECRET buddy'],
    sitePosition: {lat: 12.345678, lng: 0},
  });
  const post = await publish(owner, {
    kind: 'tip',
    diveId: dive.id,
    spotId: spot.id,
    photoKeys: [key],
  });
  const urls = {
    post: `/posts/${post.id}`,
    global: '/feed?tab=global',
    spotsTab: '/feed?tab=spots',
    posts: `/people/${owner.id}/posts`,
    tips: `/spots/${spot.id}/posts?kind=tip`,
    dives: `/shared-dives?of=diver&id=${owner.id}`,
    gallery: `/shared-dives?of=gallery&id=${owner.id}`,
    shop: `/shared-dives?of=shop&id=${shop.id}`,
    spot: `/shared-dives?of=spot&id=${spot.id}`,
    following: '/feed?tab=following',
  };
  /** The names of the routes by which the viewer learns of the dive. */
  const seenBy = async viewer => {
    const get = async url => (await viewer.send('GET', url)).body;
    const seen = [];
    for (const [name, url] of Object.entries(urls)) {
      const text = JSON.stringify(await get(url));
      expect(text).not.toMatch(/SECRET|12\.345678|deviceId/);
      seen.push(text.includes(dive.id) && name);
    }
    seen.push((await photoStatus(viewer, key)) === 200 && 'photo');
    seen.push(
      (await get(`/people/${owner.id}`)).figures?.deepestM > 0 && 'figures',
    );
    seen.push(
      JSON.stringify(await get('/trends')).includes(spot.id) && 'trends',
    );
    return seen.filter(Boolean).sort();
  };
  return {owner, dive, key, post, seenBy};
};

const ofGuests = ['global', 'photo', 'post', 'spotsTab'];
const ofMembers = [
  ...ofGuests,
  'dives',
  'figures',
  'gallery',
  'posts',
  'shop',
  'tips',
];
const onlyIfPublic = ['spot', 'trends'];

test('through any changes of privacy and following, a dive reaches just whom it is for', async () => {
  const {owner, dive, seenBy} = await sharedDive();
  const member = await server.addUser();
  // Being followed by the owner gives nothing.
  await follow(owner, member);
  const states = ['public', 'followers', 'private'].flatMap(privacy =>
    [true, false].map(follows => ({privacy, follows})),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(states, {minLength: 6}),
      async order => {
        for (const {privacy, follows} of order) {
          await putRecord(owner, 'dive', {...dive, privacy});
          await follow(member, owner, follows);
          const isPublic = privacy === 'public';
          const expected = [
            ...(isPublic || (privacy === 'followers' && follows)
              ? ofMembers
              : []),
            ...(isPublic ? onlyIfPublic : []),
            ...(follows && privacy !== 'private' ? ['following'] : []),
          ];
          expect(await seenBy(member)).toEqual(expected.sort());
          expect(await seenBy(server.guest)).toEqual(isPublic ? ofGuests : []);
        }
      },
    ),
    {seed: 6, numRuns: 2},
  );
}, 60_000);

test('a public dive that takes another’s private dive’s id reveals nothing of it', async () => {
  const {owner, dive, key, post} = await sharedDive();
  await putRecord(owner, 'dive', {...dive, privacy: 'private'});
  const other = await server.addUser();
  await putRecord(other, 'dive', {
    id: dive.id,
    privacy: 'public',
    maxDepthM: 7,
  });
  expect((await publish(other, {diveId: dive.id})).dive.maxDepthM).toBe(7);
  expect((await other.call(postRoutes.post, {params: post})).dive).toBeNull();
  expect(await photoStatus(other, key)).toBe(404);
});

test('an unattached photo is its owner’s alone, and a ticket’s is the maker’s too', async () => {
  const [owner, other] = [await server.addUser(), await server.addUser()];
  const [loose, sent, posted] = await Promise.all(
    [1, 2, 3].map(() => owner.addPhoto()),
  );
  await openTicket(owner, {photoKeys: [sent]});
  const post = await publish(owner, {photoKeys: [posted]});
  const makerSees = async key =>
    (await server.maker.send('GET', `/maker/photos/${key}`)).status === 200;
  expect([
    await photoStatus(other, loose),
    await photoStatus(other, sent),
    await photoStatus(owner, sent),
  ]).toEqual([404, 404, 200]);
  expect([
    await makerSees(loose),
    await makerSees(sent),
    await makerSees(posted),
  ]).toEqual([false, true, false]);
  await hide(server, post.id);
  expect(await makerSees(posted)).toBe(true);
});

test('a practice dive is marked, and counts in neither figures nor trends', async () => {
  const owner = await server.addUser();
  const spot = await addSpot(owner);
  const dive = await putRecord(owner, 'dive', {
    privacy: 'public',
    source: 'simulated',
    siteId: spot.id,
    startAt: yesterday,
  });
  expect((await publish(owner, {diveId: dive.id})).dive.source).toBe(
    'simulated',
  );
  expect(
    (await owner.call(peopleRoutes.person, {params: owner})).figures.dives,
  ).toBe(0);
  expect(JSON.stringify(await owner.call(spotRoutes.trends))).not.toContain(
    spot.id,
  );
});

test('deleting an account takes its content away at once, and the purge leaves no trace', async () => {
  const {owner, post, seenBy} = await sharedDive();
  const friend = await server.addUser();
  const theirs = await publish(friend);
  const [unused, used] = [await addSpot(owner), await addSpot(owner)];
  await publish(friend, {spotId: used.id});
  await follow(friend, owner);
  await follow(owner, friend);
  await owner.call(postRoutes.like, {params: theirs, body: {liked: true}});
  for (const user of [owner, owner, friend]) {
    await user.call(postRoutes.comment, {
      params: theirs,
      body: {id: randomUUID(), text: 'Nice'},
    });
  }
  const ticket = await openTicket(owner);

  await owner.call(accountRoutes.deleteAccount);

  const check = async () => {
    expect(await seenBy(friend)).toEqual([]);
    expect(await feedIds(friend)).not.toContain(post.id);
    expect(await friend.call(postRoutes.post, {params: theirs})).toMatchObject({
      likeCount: 0,
      commentCount: 1,
    });
    expect(
      (await friend.call(postRoutes.comments, {params: theirs, query: {}}))
        .items,
    ).toHaveLength(1);
    expect(
      await friend.call(peopleRoutes.person, {params: friend}),
    ).toMatchObject({followerCount: 0, followingCount: 0});
    await expect(
      friend.call(peopleRoutes.person, {params: owner}),
    ).rejects.toThrow('personGone');
    await expect(
      friend.call(spotRoutes.spot, {params: unused}),
    ).rejects.toThrow('spotGone');
    expect(await friend.call(spotRoutes.spot, {params: used})).toEqual({
      ...used,
      description: '',
      own: false,
    });
    expect(
      JSON.stringify(await server.maker.call(makerRoutes.tickets, {query: {}})),
    ).not.toContain(ticket.id);
  };
  await check();
  await purgeDeletedAccounts(server.context);
  await check();

  await putRecord(friend, 'device', {serial: ticket.serial});
  expect(
    (await friend.call(benefitRoutes.benefits)).registrations,
  ).toHaveLength(1);
});

test('a deleted shop leaves the map', async () => {
  const [shop, diver] = [
    await server.addUser({accountType: 'shop'}),
    await server.addUser(),
  ];
  const pins = async () =>
    (await diver.call(spotRoutes.shops, {query: {}})).items.map(({id}) => id);
  await shop.call(peopleRoutes.describeShop, {body: shopBody});
  expect(await pins()).toContain(shop.id);
  await shop.call(accountRoutes.deleteAccount);
  expect(await pins()).not.toContain(shop.id);
});
