import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {maxUploadBytes} from '../../protocol/http';
import {readSettings} from '../../server/settings';
import {changeOf, pullAll, putRecord, samplesOf} from './support/records';
import {startServer} from './support/server';

const json = {'content-type': 'application/json'};

let server;
let user;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  user = await server.addUser();
});
afterAll(() => server.close());

const dive = fields => changeOf(user, 'dive', fields);
const afterSoundDive = change => ({changes: [dive(), change]});

test.each([
  ['broken JSON', () => '{"changes": [', 400, /JSON/],
  ['no changes', () => ({}), 400, /^body\.changes:/],
  [
    'a depth in words',
    () => afterSoundDive(dive({maxDepthM: 'deep'})),
    400,
    /changes\.1\.record\.maxDepthM/,
  ],
  [
    'a gas of 110%',
    () => afterSoundDive(dive({gases: [{o2: 60, he: 50, role: 'bottom'}]})),
    400,
    /gas mix/,
  ],
  [
    '10,001 samples',
    () => afterSoundDive({...dive(), samples: samplesOf(10_001)}),
    400,
    /samples.*10000/,
  ],
  [
    'fewer samples than it says',
    () => afterSoundDive({...dive({sampleCount: 5}), samples: samplesOf(4)}),
    400,
    /differs from sampleCount/,
  ],
  [
    'a record under another id',
    () => afterSoundDive({...dive(), id: randomUUID()}),
    400,
    /differs from id/,
  ],
  ['one dive twice', () => ({changes: Array(2).fill(dive())}), 400, /twice/],
  [
    '101 dives',
    () => ({changes: Array.from({length: 101}, () => dive())}),
    400,
    /100/,
  ],
  [
    'deep nesting',
    () => '['.repeat(50_000) + ']'.repeat(50_000),
    400,
    /Nested/,
  ],
  ['too many bytes', () => ' '.repeat(maxUploadBytes + 1), 413, /too large/],
])('%s is refused by name, and nothing is stored', async (...row) => {
  const [, bodyOf, status, cause] = row;
  const reply = await user.send('PUT', '/dives', bodyOf(), json);
  expect(reply).toMatchObject({
    status,
    body: {detail: expect.stringMatching(cause)},
  });
  expect(await pullAll(user)).toEqual([]);
});

test('text that PostgreSQL cannot hold is cleaned, not refused', async () => {
  await putRecord(user, 'dive', {notes: "a\0b \ud83d 🐢 '); --"});
  const [{record}] = await pullAll(user);
  expect(record.notes).toBe("ab \ufffd 🐢 '); --");
});

test('no value in any field of a record makes the server fail', async () => {
  const value = fc.oneof(
    fc.jsonValue(),
    fc.string({unit: 'binary'}),
    fc.maxSafeInteger(),
    fc.date({noInvalidDate: true}).map(date => date.toISOString()),
    fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999999Z'),
    fc.uuid().map(id => [id.toUpperCase(), id]),
  );
  const paths = {
    dive: 'dives',
    gear: 'gear',
    profile: 'profiles',
    device: 'devices',
  };
  const kinds = fc.constantFrom(...Object.keys(paths));
  await fc.assert(
    fc.asyncProperty(kinds, fc.nat(), value, async (kind, pick, wild) => {
      const change = changeOf(user, kind, {});
      const target = pick % 4 === 0 ? change : change.record;
      const names = Object.keys(target);
      target[names[Math.floor(pick / 4) % names.length]] = wild;
      const {status} = await user.send('PUT', `/${paths[kind]}`, {
        changes: [change],
      });
      expect([200, 400]).toContain(status);
    }),
    {seed: 5, numRuns: 600},
  );
  expect((await pullAll(user)).length).toBeGreaterThan(0);
});

test('requests that come too often get 429, and a time to wait', async () => {
  const limited = await startServer({env: {REQUESTS_PER_MINUTE: '40'}});
  const statuses = async (count, ...request) => {
    const all = [];
    while (all.length < count) {
      all.push((await limited.guest.send(...request)).status);
    }
    return all;
  };
  expect(
    await statuses(31, 'POST', '/auth/challenge', {purpose: 'passkey'}),
  ).toEqual([...Array(30).fill(200), 429]);
  expect(await statuses(10, 'GET', '/health')).toEqual([
    ...Array(9).fill(200),
    429,
  ]);
  const reply = await fetch(`${limited.address}/health`, {
    headers: {'x-forwarded-for': '192.0.2.1'},
  });
  expect(await reply.json()).toMatchObject({error: 'tooFrequent'});
  expect(Number(reply.headers.get('retry-after'))).toBeGreaterThan(0);
  await limited.close();
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://localhost/dives'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
  ['MAKER_TOKEN', 'short'],
])('a wrong %s is named', (name, value) => {
  expect(() => readSettings({[name]: value})).toThrow(name);
});
