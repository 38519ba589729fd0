import {randomUUID} from 'node:crypto';
import {isSameSpot} from '../../diving/community';
import {peopleRoutes, postRoutes, spotRoutes} from '../../protocol/http';
import {seedSamples} from '../../server/community/samples';
import {spots} from '../../server/spots/schema';
import {putRecord} from '../server/support/records';
import {startServer} from '../server/support/server';
import {addSpot, comment, publish, read, shopBody, spotBody} from './support';

let server, diver;
beforeAll(async () => {
  server = await startServer();
  diver = await server.addUser();
}, 60_000);
afterAll(() => server.close());

const daysAgo = days =>
  new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 19);

test('a new server is empty, and the demo’s samples are marked and added once', async () => {
  const content = async () => ({
    posts: (await diver.call(postRoutes.feed, {query: {}})).items.map(
      post => post.text,
    ),
    spots: (await diver.call(spotRoutes.spots, {query: {}})).items.map(
      spot => spot.name,
    ),
    shops: (await diver.call(spotRoutes.shops, {query: {}})).items.map(
      shop => shop.name,
    ),
  });
  expect(await content()).toEqual({posts: [], spots: [], shops: []});
  await seedSamples(server.context);
  await seedSamples(server.context);
  const sample = expect.stringMatching(/^Sample /);
  expect(await content()).toEqual({
    posts: Array(4).fill(sample),
    spots: [sample, sample],
    shops: [sample],
  });
});

test('trends count the public dives of the last 30 days', async () => {
  const [busy, quiet, past] = [
    await addSpot(diver),
    await addSpot(diver),
    await addSpot(diver),
  ];
  for (const [spot, days] of [
    [busy, 0],
    [busy, 10],
    [busy, 29],
    [quiet, 1],
    [quiet, 2],
    [quiet, 31],
    [past, 31],
    [past, -5],
  ]) {
    await putRecord(diver, 'dive', {
      privacy: 'public',
      siteId: spot.id,
      startAt: daysAgo(days),
    });
  }
  const trends = await diver.call(spotRoutes.trends);
  expect(trends.slice(0, 2)).toMatchObject([
    {id: busy.id, diveCount: 3},
    {id: quiet.id, diveCount: 2},
  ]);
  expect(trends.map(({id}) => id)).not.toContain(past.id);
});

test('a spot’s dives are paged without a gap, also those of one moment', async () => {
  const spot = await addSpot(diver);
  const other = await server.addUser();
  const ids = [];
  for (const owner of [diver, other, diver, other, diver]) {
    ids.push(
      (await putRecord(owner, 'dive', {privacy: 'public', siteId: spot.id})).id,
    );
  }
  const seen = [];
  let cursor;
  do {
    const page = await diver.call(peopleRoutes.sharedDives, {
      query: {of: 'spot', id: spot.id, limit: 2, cursor},
    });
    seen.push(...page.items.map(dive => dive.id));
    cursor = page.next;
  } while (cursor);
  expect(seen.sort()).toEqual(ids.sort());
});

test('a spot’s page parts divers’ tips from shops’ updates', async () => {
  const spot = await addSpot(diver);
  const shop = await server.addUser({accountType: 'shop'});
  const tip = await publish(diver, {kind: 'tip', spotId: spot.id});
  const update = await publish(shop, {kind: 'spot', spotId: spot.id});
  const at = async kind =>
    (await diver.call(postRoutes.postsAt, {params: spot, query: {kind}})).items;
  expect([await at('tip'), await at('spot')]).toMatchObject([
    [{id: tip.id}],
    [{id: update.id}],
  ]);
});

test.each([
  ['name', {name: '  '}],
  ['lat', {lat: 91}],
  ['depthMaxM', {depthMinM: 30, depthMaxM: 20}],
  ['depthMinM', {depthMinM: -1}],
])('a spot with a wrong %s is refused', async (field, fields) => {
  const {status, body} = await diver.send('POST', '/spots', spotBody(fields));
  expect([status, body.detail]).toEqual([
    400,
    expect.stringContaining(`body.${field}`),
  ]);
});

test('every pin comes, in pages, and one account adds no more than 500', async () => {
  const keen = await server.addUser();
  const rows = Array.from({length: 2500}, (_, index) => ({
    ...spotBody(),
    createdBy: index < 500 ? keen.id : null,
  }));
  await server.db.insert(spots).values(rows);
  await expect(addSpot(keen)).rejects.toThrow('tooManySpots');
  const first = await diver.call(spotRoutes.spots, {query: {}});
  const second = await diver.call(spotRoutes.spots, {
    query: {cursor: first.next},
  });
  expect(second.next).toBeNull();
  expect(
    new Set([...first.items, ...second.items].map(({id}) => id)).size,
  ).toBe(await server.db.$count(spots));
});

test('a shop’s page has its details, and its link is http or https', async () => {
  const shop = await server.addUser({accountType: 'shop'});
  await shop.call(peopleRoutes.describeShop, {body: shopBody});
  const refused = await shop.send('PUT', '/shop', {
    ...shopBody,
    website: 'ftp://example.com',
  });
  expect(refused.body.detail).toMatch(/http or https/);
  expect((await diver.call(peopleRoutes.person, {params: shop})).shop).toEqual(
    shopBody,
  );
  await expect(
    diver.call(peopleRoutes.person, {params: {id: randomUUID()}}),
  ).rejects.toThrow('personGone');
});

test('a shop signs with its name, and two phones’ edits of its details both hold', async () => {
  const shop = await server.addUser({
    accountType: 'shop',
    displayName: 'Owner',
  });
  const edit = body => shop.call(peopleRoutes.editShop, {body});
  await expect(edit({name: 'Too early'})).rejects.toThrow('missing');
  await shop.call(peopleRoutes.describeShop, {body: shopBody});
  await Promise.all([
    edit({name: 'Blue divers'}),
    edit({website: null}),
    edit({}),
  ]);
  expect(await diver.call(peopleRoutes.person, {params: shop})).toMatchObject({
    displayName: 'Blue divers',
    shop: {...shopBody, name: 'Blue divers', website: null},
  });
  const post = await publish(shop);
  expect([
    post.author.displayName,
    (await comment(shop, post)).comment.author.displayName,
  ]).toEqual(['Blue divers', 'Blue divers']);
  await shop.send('PATCH', '/account', {accountType: 'diver'});
  expect((await read(diver, post)).author.displayName).toBe('Owner');
});

describe('correcting a spot', () => {
  const edit = (user, {id}, body) =>
    user.call(spotRoutes.editSpot, {params: {id}, body});

  test('its author changes just the fields that are sent', async () => {
    const spot = await addSpot(diver);
    await Promise.all([
      edit(diver, spot, {depthMaxM: 32}),
      edit(diver, spot, {description: 'Calm'}),
    ]);
    expect(await diver.call(spotRoutes.spot, {params: spot})).toEqual({
      ...spot,
      depthMaxM: 32,
      description: 'Calm',
      own: true,
    });
  });

  test('the depths stay in order, and the name stays its own', async () => {
    const [spot, neighbour] = [await addSpot(diver), await addSpot(diver)];
    await expect(edit(diver, spot, {depthMinM: 41})).rejects.toThrow(
      'badRequest',
    );
    await expect(edit(diver, spot, {name: neighbour.name})).rejects.toThrow(
      'spotExists',
    );
    expect(await diver.call(spotRoutes.spot, {params: spot})).toMatchObject(
      spot,
    );
  });
});

describe('adding a spot twice', () => {
  test.each([
    ['as it is typed on a boat', {name: ' trou-BLEU.'}, true],
    ['with a question mark', {name: 'Trou Bleu?'}, true],
    ['1.9 km north', {lat: 60.017}, true],
    ['2.1 km north', {lat: 60.019}, false],
    ['1.7 km east, across the date line', {lng: -179.98}, true],
    ['2.2 km east', {lng: -179.97}, false],
    ['as its neighbour', {name: 'Trou Bleu 2'}, false],
  ])('Trou Bleu, %s', (_, fields, same) => {
    const spot = {name: 'Trou Bléu', lat: 60, lng: 179.99};
    expect(isSameSpot(spot, {...spot, ...fields})).toBe(same);
  });

  test('of eight divers who add it at once, seven are told that it exists', async () => {
    const divers = await Promise.all(
      Array.from({length: 8}, () => server.addUser()),
    );
    const outcomes = await Promise.all(
      divers.map(user =>
        addSpot(user, {name: 'Blue Hole'}).then(
          () => 'added',
          ({code}) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(['added', ...Array(7).fill('spotExists')]);
    await addSpot(diver, {name: 'Blue Hole', lat: 17.3, lng: -87.5});
  });
});
