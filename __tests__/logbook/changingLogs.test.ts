import {
  importRefusedDives,
  listRefusedDives,
  removeDive,
  saveDiveEdit,
} from '../../store';
import {listedDive, listedDives} from '../support/dives';
import {divesOf, loggedDives, rowsOf, startWithLog} from '../support/importing';

/** Changes each reply of that kind, given how many came before it. */
const changeReplies = ({computer}, op, change) => {
  const answer = computer.answer.bind(computer);
  let count = 0;
  computer.answer = request =>
    request.op === op ? change(answer(request), count++) : answer(request);
};

const withoutStatus = (app, ...keys) =>
  changeReplies(app, 'readSettings', ({settings}) => {
    keys.forEach(key => delete settings[key]);
    return {settings};
  });

const numbered = (dives, first = 0) =>
  dives.map((dive, i) => ({...dive, index: first + i}));
const later = length =>
  Array.from({length}, (_, i) => listedDive(20 + i, {depthM: 25}));
const stuck = dives =>
  dives.map(dive => ({...dive, start: '2000-01-01T00:00:00'}));

describe.each([[[]], [['logId']], [['logId', 'newestDiveIndex']]])(
  'on a computer that lacks %j',
  lacking => {
    const syncBoth = async (before, after, between = () => {}) => {
      const app = await startWithLog(before);
      withoutStatus(app, ...lacking);
      await app.sync();
      await between(app);
      app.computer.update({dives: after});
      expect(await app.sync()).toMatchObject({outcome: 'done'});
      expect(await app.sync()).toMatchObject({outcome: 'done', added: 0});
      return app;
    };

    test.each([2, 3, 5])(
      'an erased log with %d new dives loses none',
      async count => {
        const [before, after] = [listedDives(3), numbered(later(count))];
        expect(loggedDives(await syncBoth(before, after))).toEqual([
          ...before,
          ...after,
        ]);
      },
    );

    test('nor does one whose clock is stuck', async () => {
      const [before, after] = [listedDives(3), numbered(later(5))].map(stuck);
      const logged = loggedDives(await syncBoth(before, after));
      expect(logged).toHaveLength(8);
      expect(logged).toEqual(expect.arrayContaining([...before, ...after]));
    });

    test.each([0, 13, 500])(
      'a log renumbered from 10 to %d adds only its new dive, and a deleted one stays deleted',
      async first => {
        const log = listedDives(6);
        const app = await syncBoth(
          numbered(log.slice(0, 5), 10),
          numbered(log, first),
          each => each.run(removeDive(divesOf(each)[0].id)),
        );
        expect(divesOf(app).map(dive => dive.startAt)).toEqual(
          log.slice(1).map(dive => dive.start),
        );
      },
    );

    test('firmware that sends two dives at a time gives them all in one sync', async () => {
      const log = listedDives(5).map(dive => ({
        ...dive,
        index: 3 * dive.index,
      }));
      const app = await startWithLog(log);
      withoutStatus(app, ...lacking);
      changeReplies(app, 'listDives', ({dives}) => ({
        dives: dives.slice(0, 2),
      }));
      expect(await app.sync()).toMatchObject({outcome: 'done', added: 5});
      expect(loggedDives(app)).toEqual(log);
    });

    test('a running dive waits until it has ended', async () => {
      const log = listedDives(3, {count: 180});
      const running = {...log[2], samples: log[2].samples.slice(0, 20)};
      const app = await startWithLog(log.with(2, running));
      withoutStatus(app, ...lacking);
      app.computer.update({diveInProgress: true});
      expect(await app.sync()).toMatchObject({
        outcome: 'done',
        added: 2,
        running: true,
      });
      app.computer.update({diveInProgress: false, dives: log});
      expect(await app.sync()).toMatchObject({added: 1, running: false});
      expect(loggedDives(app)).toEqual(log);
    });

    test('a dive that begins during the sync ends up whole', async () => {
      const log = listedDives(3, {count: 180});
      const app = await startWithLog(log.slice(0, 2));
      withoutStatus(app, ...lacking);
      const running = {...log[2], samples: log[2].samples.slice(0, 20)};
      app.computer.onRequest = ({op}) =>
        op === 'listDives' &&
        app.computer.update({
          diveInProgress: true,
          dives: log.with(2, running),
        });
      await app.sync();
      app.computer.onRequest = undefined;
      app.computer.update({diveInProgress: false, dives: log});
      await app.sync();
      expect(loggedDives(app)).toEqual(log);
    });
  },
);

test('dives that were read once stay when the log is erased before their second reading', async () => {
  const [before, after] = [listedDives(2), numbered(later(3))];
  const app = await startWithLog(before);
  app.computer.faults = {dropAfterDives: 2};
  await app.sync();
  app.computer.faults = {};
  app.computer.update({dives: after});
  await app.sync();
  expect(loggedDives(app)).toEqual([...before, ...after]);
});

test('a misread start, index or gas is corrected in the same entry, under the diver’s notes', async () => {
  const log = listedDives(3);
  const app = await startWithLog([
    {...log[0], start: '2920-01-01T09:30:00'},
    {...log[1], gases: [{o2: 27, he: 0}]},
    {...log[2], index: 7},
  ]);
  app.computer.faults = {dropAfterDives: 3};
  await app.sync();
  const ids = divesOf(app).map(dive => dive.id);
  for (const diveId of ids) {
    await app.run(saveDiveEdit({diveId, changes: {notes: 'Turtle'}}));
  }
  app.computer.faults = {};
  app.computer.update({dives: log});
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 0});
  expect(loggedDives(app)).toEqual(log);
  expect(divesOf(app).map(dive => dive.notes)).toEqual(Array(3).fill('Turtle'));

  await app.run(removeDive(divesOf(app)[0].id));
  app.computer.update({logId: 'log-2'});
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 0});
});

test.each([
  ['the second lacks a dive', 1, dives => dives.toSpliced(1, 1)],
  [
    'the first has a dive spliced from two',
    0,
    dives => dives.with(1, {...later(1)[0], index: 1}),
  ],
])('a third reading decides when %s', async (_, reading, spoil) => {
  const log = listedDives(3);
  const app = await startWithLog(log);
  changeReplies(app, 'listDives', ({dives}, count) => ({
    dives: count === reading ? spoil(dives) : dives,
  }));
  expect(await app.sync()).toMatchObject({outcome: 'done', added: 3});
  expect(loggedDives(app)).toEqual(log);
});

test('readings that never agree end the sync as garbled', async () => {
  const app = await startWithLog(listedDives(2));
  changeReplies(app, 'listDives', ({dives}, count) => ({
    dives: dives.map(dive => ({...dive, gfHigh: 50 + count})),
  }));
  expect(await app.sync()).toMatchObject({outcome: 'garbled', step: 'verify'});
  expect(divesOf(app)).toHaveLength(2);
});

test('a log that starts at index 500 counts to its own length', async () => {
  const app = await startWithLog(numbered(listedDives(3), 500));
  const expected = new Set();
  app.store.subscribe(() =>
    expected.add(app.state().logbook.imports[app.deviceId]?.expected ?? null),
  );
  await app.sync();
  expect([...expected]).toEqual([null, 3]);
});

test.each(['the diver asks', 'the firmware changes'])(
  'a refused dive is read again when %s',
  async reason => {
    const log = listedDives(3);
    const app = await startWithLog(log.with(1, {...log[1], samples: []}));
    await app.sync();
    app.computer.update({dives: log});
    if (reason === 'the firmware changes') {
      changeReplies(app, 'readSettings', ({settings}) => ({
        settings: {...settings, firmware: '4.0'},
      }));
    }
    expect(
      await app.sync(
        reason === 'the diver asks' ? importRefusedDives : undefined,
      ),
    ).toMatchObject({outcome: 'done', added: 1});
    expect(loggedDives(app)).toEqual(log);
    expect(await app.run(listRefusedDives(app.deviceId))).toEqual([]);
    expect(
      [...rowsOf(app).keys()].filter(key => /^(rejected|unverified)/.test(key)),
    ).toEqual([]);
  },
);
