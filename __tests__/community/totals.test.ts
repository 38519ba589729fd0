import {eq} from 'drizzle-orm';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {diveTotals} from '../../diving';
import {privacyLevels} from '../../models';
import {peopleRoutes} from '../../protocol/http';
import {monthTotals} from '../../server/people/schema';
import {deleteRecord, pullAll, putRecord} from '../server/support/records';
import {startServer} from '../server/support/server';
import {follow} from './support';

let server, follower, stranger;
beforeAll(async () => {
  server = await startServer();
  [follower, stranger] = [await server.addUser(), await server.addUser()];
}, 60_000);
afterAll(() => server.close());

const figures = async (reader, {id}) =>
  (await reader.call(peopleRoutes.person, {params: {id}})).figures;

test('two entries of a night dive count once, also on either side of the month’s end', async () => {
  const diver = await server.addUser();
  const log = fields =>
    putRecord(diver, 'dive', {privacy: 'public', maxDepthM: 20, ...fields});
  await log({startAt: '2026-06-01T00:05:00', durationSec: 1800});
  expect(await figures(stranger, diver)).toMatchObject({bottomSec: 1800});

  const recorded = await log({
    source: 'computer',
    deviceId: randomUUID(),
    startAt: '2026-05-31T23:50:00',
    durationSec: 3000,
  });
  expect(await figures(stranger, diver)).toEqual({
    dives: 1,
    bottomSec: 3000,
    deepestM: 20,
  });

  await deleteRecord(diver, 'dive', recorded.id);
  expect(await figures(stranger, diver)).toMatchObject({bottomSec: 1800});
});

test('a new dive leaves the totals of other months as they are', async () => {
  const diver = await server.addUser();
  const log = day =>
    putRecord(diver, 'dive', {privacy: 'public', startAt: `${day}T10:00:00`});
  await log('2026-03-15');
  await log('2026-04-15');
  await figures(stranger, diver);
  await log('2026-04-16');
  const rows = await server.db
    .select()
    .from(monthTotals)
    .where(eq(monthTotals.ownerId, diver.id));
  expect(new Set(rows.filter(row => row.stale).map(row => row.month))).toEqual(
    new Set(['2026-04']),
  );
});

test('after any run of edits, a page shows the totals of just the dives that its reader may see', async () => {
  const step = fc.record({
    slot: fc.nat(4),
    fields: fc.option(
      fc.record({
        privacy: fc.constantFrom(...privacyLevels),
        startAt: fc.constantFrom(
          '2025-12-31T23:40:00',
          '2026-01-01T00:10:00',
          '2026-01-15T10:00:00',
          '2026-03-01T09:00:00',
        ),
        durationSec: fc.integer({min: 1200, max: 4000}),
        maxDepthM: fc.integer({min: 5, max: 50}),
      }),
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 15, maxLength: 15}),
      async steps => {
        const diver = await server.addUser();
        await follow(follower, diver);
        const [ids, deviceId] = [[], randomUUID()];
        for (const {slot, fields} of steps) {
          const id = (ids[slot] ??= randomUUID());
          if (fields) {
            const origin = slot % 2 ? {source: 'computer', deviceId} : {};
            await putRecord(diver, 'dive', {...fields, ...origin, id});
          } else {
            await deleteRecord(diver, 'dive', id);
            delete ids[slot];
          }
          const dives = (await pullAll(diver)).flatMap(
            ({record}) => record ?? [],
          );
          expect(await figures(stranger, diver)).toEqual(
            diveTotals(dives.filter(dive => dive.privacy === 'public')),
          );
          expect(await figures(follower, diver)).toEqual(
            diveTotals(dives.filter(dive => dive.privacy !== 'private')),
          );
        }
      },
    ),
    {seed: 21, numRuns: 3},
  );
});
