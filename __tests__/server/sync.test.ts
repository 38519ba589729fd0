import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {diveSchema} from '../../models';
import {syncRoutes} from '../../protocol/http';
import {dives} from '../../server/sync/schema';
import {
  changeOf,
  deleteRecord,
  pullAll,
  putRecord,
  samplesOf,
  upload,
} from './support/records';
import {startServer} from './support/server';

let server;
let user;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  user = await server.addUser();
});
afterAll(() => server.close());

const hoursAgo = hours =>
  new Date(Date.now() - hours * 3_600_000).toISOString();
const edit = (id, notes, stamp) => changeOf(user, 'dive', {id, notes}, stamp);
const samplesHeld = (...diveIds) =>
  user.call(syncRoutes.pullSamples, {body: {diveIds}});

test('the later edit wins, whichever arrives first', async () => {
  const first = changeOf(user, 'dive', {notes: 'later'}, hoursAgo(1));
  await upload(user, first);
  const [receipt] = await upload(user, edit(first.id, 'earlier', hoursAgo(2)));
  expect(receipt).toMatchObject({by: {record: {notes: 'later'}}});
  await upload(user, edit(first.id, 'latest', hoursAgo(0)));
  expect(await pullAll(user)).toMatchObject([{record: {notes: 'latest'}}]);
});

test('sending the same change again changes nothing', async () => {
  const change = changeOf(user, 'gear', {});
  await upload(user, change);
  const {cursor} = await user.call(syncRoutes.pullChanges, {query: {}});
  await upload(user, change);
  expect(
    await user.call(syncRoutes.pullChanges, {query: {after: cursor}}),
  ).toMatchObject({changes: [], cursor});
});

test('a stamp from tomorrow is clamped, so today’s edits still count', async () => {
  const change = changeOf(user, 'dive', {}, hoursAgo(-24));
  const [{updatedAt}] = await upload(user, change);
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(Date.now());
  await upload(user, edit(change.id, 'today', hoursAgo(-0.001)));
  expect(await pullAll(user)).toMatchObject([{record: {notes: 'today'}}]);
});

test('a delete beats a later edit, and takes the samples with it', async () => {
  const {id} = await putRecord(user, 'dive', {sampleCount: 20});
  await upload(user, {kind: 'dive', id, updatedAt: hoursAgo(5), record: null});
  await upload(user, edit(id, 'back again', hoursAgo(0)));
  expect(await pullAll(user)).toMatchObject([{id, record: null}]);
  expect(await samplesHeld(id)).toEqual({});
});

test('a delete of what never arrived is final too', async () => {
  const change = changeOf(user, 'profile', {});
  await deleteRecord(user, 'profile', change.id);
  await upload(user, change);
  expect(await pullAll(user)).toMatchObject([{record: null}]);
});

test('samples are asked for once, and again when a dive is read more fully', async () => {
  const bare = async fields => {
    const change = {...changeOf(user, 'dive', fields), samples: undefined};
    return (await upload(user, change))[0].outcome;
  };
  expect(await bare({sampleCount: 9})).toBe('needsSamples');
  expect(await pullAll(user)).toEqual([]);
  const {id} = await putRecord(user, 'dive', {sampleCount: 9});
  expect(await bare({id, sampleCount: 9, notes: 'Turtle'})).toBe('stored');
  expect(await samplesHeld(id)).toEqual({[id]: samplesOf(9)});
  expect(await bare({id, sampleCount: 12})).toBe('needsSamples');
  await putRecord(user, 'dive', {id, sampleCount: 12});
  expect(await samplesHeld(id)).toEqual({[id]: samplesOf(12)});
});

test('a page ends before its dives hold too many samples to fetch', async () => {
  const ids = [];
  while (ids.length < 6) {
    ids.push((await putRecord(user, 'dive', {sampleCount: 10_000})).id);
  }
  const page = await user.call(syncRoutes.pullDives, {query: {}});
  expect(page.changes.map(({id}) => id)).toEqual(ids.slice(0, 5));
  expect(page.more).toBe(true);
  await expect(samplesHeld(...ids)).rejects.toThrow('tooLarge');
});

test('a phone that pulls while others write misses nothing', async () => {
  let writing = true;
  const written = Promise.all(
    Array.from({length: 60}, () => putRecord(user, 'gear')),
  ).finally(() => (writing = false));
  const seen = [];
  for (let after = 0, last = false; !last;) {
    last = !writing;
    const page = await user.call(syncRoutes.pullChanges, {query: {after}});
    seen.push(...page.changes.map(({id}) => id));
    after = page.cursor;
  }
  expect(seen.sort()).toEqual((await written).map(({id}) => id).sort());
});

test('the owner comes from the token, and an id is no claim on another’s dive', async () => {
  const other = await server.addUser();
  const {id} = await putRecord(user, 'dive', {notes: 'mine'});
  await upload(other, edit(id, 'theirs', hoursAgo(0)));
  expect(await pullAll(other)).toMatchObject([{record: {ownerId: other.id}}]);
  await deleteRecord(other, 'dive', id);
  expect(await pullAll(user)).toMatchObject([{record: {notes: 'mine'}}]);
});

test('a dive keeps the tags of its own photos only', async () => {
  const [own, stray] = [randomUUID(), randomUUID()];
  const tags = {species: 'Manta', rig: ''};
  await putRecord(user, 'dive', {
    photoKeys: [own],
    photoTags: {[own]: tags, [stray]: tags},
  });
  const [{record}] = await server.db
    .select()
    .from(dives)
    .where(eq(dives.ownerId, user.id));
  expect(record.photoTags).toEqual({[own]: tags});
});

test('a record can’t be grown without bound, one unknown field at a time', async () => {
  const {id} = await putRecord(user, 'gear');
  const grow = name =>
    upload(user, {
      ...changeOf(user, 'gear', {id, [name]: 'x'.repeat(100_000)}),
      stamps: {[name]: 1},
      basedOn: null,
    });
  await grow('one');
  await expect(grow('two')).rejects.toThrow('tooLarge');
});

test('an upload without stamps costs a phone only the fields that it changed', async () => {
  const {id, updatedAt: basedOn} = await putRecord(user, 'dive');
  const offline = {
    ...changeOf(user, 'dive', {id, buddies: ['Buddy'], notes: 'Rays'}),
    basedOn,
  };
  const atMs = Date.parse(offline.updatedAt);
  await upload(user, {
    ...changeOf(user, 'dive', {id, notes: 'Mantas'}),
    basedOn,
  });
  expect(await upload(user, offline)).toMatchObject([
    {outcome: 'superseded', by: {record: {buddies: []}}},
  ]);
  await upload(user, {...offline, stamps: {buddies: atMs, notes: atMs}});
  expect(await pullAll(user)).toMatchObject([
    {record: {notes: 'Mantas', buddies: ['Buddy']}},
  ]);
});

test('whatever an upload stamps, the stored dive stays a valid one', async () => {
  const key = randomUUID();
  const {id} = await putRecord(user, 'dive', {
    photoKeys: [key],
    sampleCount: 3,
  });
  const name = fc.constantFrom(
    ...[
      'samples',
      'gases',
      'metrics',
      'photoKeys',
      'id',
      'constructor',
      'extra',
    ],
    ...[`photo.${key}`, `species.${key}`, 'photo.none', 'x'.repeat(300)],
  );
  await fc.assert(
    fc.asyncProperty(
      fc.dictionary(name, fc.jsonValue(), {maxKeys: 1}),
      fc.dictionary(name, fc.maxSafeNat(), {maxKeys: 2}),
      async (fields, stamps) => {
        const change = changeOf(user, 'dive', {id});
        const record = {...change.record, ...fields};
        const {status} = await user.send('PUT', '/dives', {
          changes: [{...change, record, stamps, basedOn: null}],
        });
        expect([200, 400]).toContain(status);
        const [version] = await pullAll(user);
        expect(diveSchema.safeParse(version.record).error).toBeUndefined();
      },
    ),
    {seed: 13, numRuns: 150},
  );
});
