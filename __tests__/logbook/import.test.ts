import fc from 'fast-check';
import {blankDive, measureDive, readListedDive} from '../../diving';
import {diveSchema} from '../../models';
import {
  importDismissed,
  listRefusedDives,
  removeComputer,
  removeDive,
  saveDiveEdit,
  selectDevice,
} from '../../store';
import {virtualModelNames} from '../../virtual';
import {sampleDives} from '../../virtual/sampleDives';
import {listedDive, listedDives, realDives} from '../support/dives';
import {
  divesOf,
  rowsOf,
  startWithLog,
  storedSamples,
} from '../support/importing';

const indexesOf = app => divesOf(app).map(dive => dive.deviceDiveIndex);

test('dives import once, private, with their samples and the time of the sync', async () => {
  const log = listedDives(3);
  const app = await startWithLog(log);
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 3});
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 0});
  expect(app.listedSince).toEqual([-1, -1, 2, 1]);
  expect(divesOf(app).map(dive => storedSamples(app, dive))).toEqual(
    log.map(dive => dive.samples),
  );
  expect(divesOf(app)[0]).toMatchObject({
    source: 'computer',
    privacy: 'private',
  });
  expect(selectDevice(app.state(), app.deviceId).lastSyncAt).not.toBeNull();
});

test('a link that drops after every second dive still gets through the log', async () => {
  const app = await startWithLog(listedDives(3));
  app.computer.faults = {dropAfterDives: 2};
  expect(await app.sync()).toMatchObject({
    outcome: 'linkLost',
    step: 'transfer',
    added: 2,
  });
  expect(selectDevice(app.state(), app.deviceId).lastSyncAt).toBeNull();
  await app.sync();
  expect(app.listedSince).toEqual([-1, 1]);
  expect(indexesOf(app)).toEqual([0, 1, 2]);
});

test.each([
  [
    'samples',
    dive => ({
      ...dive,
      samples: [
        [0, 'deep'],
        [10, 0],
      ],
    }),
  ],
  ['samples', dive => ({...dive, samples: []})],
  ['timeBackwards', dive => ({...dive, samples: [...dive.samples].reverse()})],
  [
    'depth',
    dive => ({
      ...dive,
      samples: [
        [0, 0],
        [10, 6553.5],
      ],
    }),
  ],
  [
    'tooLong',
    dive => ({
      ...dive,
      samples: [
        [0, 0],
        [1e9, 0],
      ],
    }),
  ],
  ['start', dive => ({...dive, start: '2020-02-30T10:00:00'})],
  [
    'tooLarge',
    dive => ({...dive, samples: Array(450_000).fill([10, 12.25, 21.5, null])}),
  ],
  ['index', dive => ({...dive, index: 0})],
])(
  'a dive with a fault of %s is kept raw and reported, and the rest import',
  async (fault, spoil) => {
    const log = listedDives(3);
    log[1] = spoil(log[1]);
    const app = await startWithLog(log);
    const {outcome, refused} = await app.sync();
    expect(outcome).toBe('done');
    expect(refused.map(each => each.fault)).toEqual([fault]);
    expect(indexesOf(app)).toEqual([0, 2]);
    const [{key}] = await app.run(listRefusedDives(app.deviceId));
    const raw = rowsOf(app).get(`${key}/0`);
    const {index, start} = log[1];
    expect(JSON.parse(JSON.parse(raw))).toEqual(
      fault === 'tooLarge' ? {index, start} : log[1],
    );
    expect((await app.sync()).refused).toEqual([]);
    expect(await app.run(listRefusedDives(app.deviceId))).toMatchObject([
      {fault},
    ]);
  },
);

test('an erased log is read from its start, and only the same start is a duplicate', async () => {
  const app = await startWithLog(listedDives(2));
  await app.sync();
  app.computer.update({
    logId: 'log-2',
    dives: [listedDive(0), {...listedDive(9), index: 1}],
  });
  expect(await app.sync()).toMatchObject({added: 1});
  expect(indexesOf(app)).toEqual([0, 1, 1]);
});

test('a deleted import stays deleted, also after pairing again and a new log id', async () => {
  const app = await startWithLog(listedDives(2));
  await app.sync();
  const [first] = divesOf(app);
  await app.run(removeDive(first.id));
  expect(storedSamples(app, first)).toBeNull();
  await app.run(removeComputer(app.deviceId));
  await app.pair();
  app.computer.update({logId: 'log-2'});
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 0});
  expect(indexesOf(app)).toEqual([1]);
});

test('a dive that arrived with a hole is made whole later, and keeps the diver’s corrections', async () => {
  const log = listedDives(2, {count: 40});
  const holed = {
    ...log[0],
    samples: log[0].samples.filter((_, i) => i < 12 || i > 24),
  };
  const app = await startWithLog([holed, log[1]]);
  app.computer.faults = {dropAfterDives: 1};
  await app.sync();
  await app.run(
    saveDiveEdit({
      diveId: divesOf(app)[0].id,
      changes: {
        notes: 'Turtle',
        minTempC: 17,
        gases: [{o2: 32, he: 0, role: 'bottom'}],
      },
    }),
  );
  app.computer.faults = {};
  app.computer.update({dives: log});
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 1});
  expect(divesOf(app)[0]).toMatchObject({
    notes: 'Turtle',
    sampleCount: 40,
    minTempC: 17,
    gases: [{o2: 32}],
  });
  expect(divesOf(app)[0].metrics.ppo2Min).toBeCloseTo(0.32);
  expect(storedSamples(app, divesOf(app)[0])).toEqual(log[0].samples);
});

test('a sync that is stopped frees the computer for the next', async () => {
  const app = await startWithLog(listedDives(3));
  const stopped = app.sync();
  app.store.dispatch(importDismissed(app.deviceId));
  expect(await stopped).toBeUndefined();
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 3});
});

test('a full store ends the sync, and the cursor stays behind what was not stored', async () => {
  const app = await startWithLog(listedDives(3));
  app.computer.onRequest = ({op}) => (app.disk.full = op === 'listDives');
  expect(await app.sync()).toMatchObject({outcome: 'storeFailed', added: 0});
  app.computer.onRequest = undefined;
  app.disk.full = false;
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 3});
});

test('adding the gas to a dive that came without gives it its metrics', async () => {
  const {gases, ...bare} = listedDive(0);
  const app = await startWithLog([bare]);
  await app.sync();
  expect(divesOf(app)[0].metrics.gfEnd).toBeNull();
  await app.run(saveDiveEdit({diveId: divesOf(app)[0].id, changes: {gases}}));
  expect(divesOf(app)[0].metrics).toEqual(
    measureDive(listedDive(0)).measured.metrics,
  );
});

test.each([
  '2026-05-23T09:30:00',
  '2026-05-23T09:30:00Z',
  '2026-05-23T09:30+09:00',
  '2026-05-23 09:30:00.250-10:00',
])('a dive that began at %s began at 09:30', start =>
  expect(readListedDive({...listedDive(0), start}).startAt).toBe(
    '2026-05-23T09:30:00',
  ),
);

test('whatever a computer sends is rejected with a cause, or becomes a valid dive', () => {
  const odd = fc.oneof(
    fc.jsonValue({maxDepth: 2}),
    fc.double({noNaN: true}),
    fc.constant('gas:2'),
  );
  const spoilt = fc.oneof(
    fc.jsonValue(),
    fc
      .tuple(
        fc.constantFrom('index', 'start', 'gases', 'gfHigh', 'samples'),
        odd,
      )
      .map(([key, value]) => ({...listedDive(0), [key]: value})),
    fc
      .tuple(fc.nat(11), fc.nat(4), odd, fc.boolean())
      .map(([row, column, value, bare]) => {
        const dive = {...listedDive(0), ...(bare && {gases: null})};
        dive.samples[row][column] = value;
        return dive;
      }),
  );
  const stored = diveSchema.omit({id: true, ownerId: true, updatedAt: true});
  fc.assert(
    fc.property(spoilt, listed => {
      const {fault, startAt, recording} = readListedDive(listed);
      return Boolean(
        fault ??
        stored.parse({
          ...blankDive,
          startAt,
          ...measureDive(recording).measured,
        }),
      );
    }),
    {seed: 3, numRuns: 3000},
  );
});

test.each(virtualModelNames)(
  'the demo’s %s holds sound and safe dives',
  async name => {
    const app = await startWithLog(sampleDives(name));
    expect(await app.sync()).toMatchObject({
      added: sampleDives(name).length,
      refused: [],
    });
    expect(app.listedSince).toEqual([-1, -1]);
    for (const {metrics} of divesOf(app)) {
      expect(metrics.gfEnd).toBeLessThan(85);
      expect(metrics.maxAscentMpm).toBeLessThan(10);
      expect(metrics.ppo2Max).toBeLessThan(1.6);
    }
  },
);

const real = realDives();
(real.length > 0 ? test : test.skip)(
  'real dives import with the reference metrics',
  async () => {
    const app = await startWithLog(real.map(({listed}) => listed));
    expect(await app.sync()).toMatchObject({
      outcome: 'done',
      added: real.length,
    });
    for (const {name, listed, expected} of real) {
      const dive = divesOf(app).find(
        each => each.deviceDiveIndex === listed.index,
      );
      const got = {...dive.metrics, avgDepthM: dive.avgDepthM};
      const tolerances = {cnsPct: 0.5, gfEnd: 1, decoSec: 30};
      const off = Object.keys(expected).filter(
        key =>
          !(Math.abs(got[key] - expected[key]) <= (tolerances[key] ?? 0.02)),
      );
      expect({name, off, ...dive}).toMatchObject({
        name,
        off: [],
        startAt: listed.start,
        droppedSamples: 0,
      });
    }
  },
);
