import {diveMetrics} from '../../diving';
import {
  removeDive,
  reportDive,
  saveDiveEdit,
  selectDivesNewestFirst,
} from '../../store';
import cases from '../cases/logs.json';
import {listedDive} from '../support/dives';
import {divesOf, startWithLog} from '../support/importing';

/** The newest dive, as its page works it out. */
const reportNewest = app =>
  app.run(reportDive(selectDivesNewestFirst(app.state())[0].id));

const importedFigures = async log => {
  const app = await startWithLog(log);
  expect(await app.sync()).toMatchObject({added: log.length});
  const {dive} = await reportNewest(app);
  const {durationSec, maxDepthM, avgDepthM, metrics} = dive;
  return {durationSec, maxDepthM, avgDepthM, ...metrics};
};

const tolerances = {cnsPct: 0.5, gfEnd: 1, decoSec: 60};

test.each(cases)('$name', async ({dives, sameAs, expected}) => {
  const got = await importedFigures(dives);
  const wanted = expected ?? (await importedFigures([sameAs]));
  const off = Object.keys(wanted).filter(key =>
    wanted[key] === null || got[key] === null
      ? got[key] !== wanted[key]
      : !(Math.abs(got[key] - wanted[key]) <= (tolerances[key] ?? 0.02)),
  );
  expect(off).toEqual([]);
  expect(got).toMatchObject(diveMetrics(dives.at(-1), dives.slice(0, -1)));
});

describe('earlier dives', () => {
  const at = (start, index = 0, count = 80) => ({
    ...listedDive(0, {count, depthM: 25}),
    gases: [{o2: 36, he: 0, role: 'bottom'}],
    index,
    start: `2026-05-${start}:00`,
  });
  const second = at('04T11:00', 1);
  const alone = diveMetrics(second);

  test('CNS halves in 90 minutes at the surface, and nitrogen stays longer', () => {
    const {cnsPct, gfEnd} = diveMetrics(second, [
      {...second, start: '2026-05-04T08:50:30'},
    ]);
    expect(cnsPct).toBeCloseTo(1.5 * alone.cnsPct, 1);
    expect(gfEnd).toBeGreaterThan(alone.gfEnd);
  });

  test('two computers’ records of one dive count once, as the longer', () =>
    expect(
      diveMetrics(second, [at('04T09:01', 0, 70), at('04T09:00')]),
    ).toEqual(diveMetrics(second, [at('04T09:00')])));

  test('the same dive on another computer, a later one and one of three days ago don’t count', () =>
    expect(
      diveMetrics(second, [at('04T10:59'), at('04T15:00'), at('01T09:00')]),
    ).toEqual(alone));

  test('the page follows an earlier dive that is moved or deleted, and names one typed by hand', async () => {
    const app = await startWithLog([at('04T09:00'), second]);
    await app.sync();
    const diveId = divesOf(app)[0].id;
    const cnsNow = async () => (await reportNewest(app)).dive.metrics.cnsPct;
    const close = await cnsNow();
    await app.run(
      saveDiveEdit({diveId, changes: {startAt: '2026-05-04T07:00:00'}}),
    );
    expect(await cnsNow()).toBeLessThan(close);
    expect(await reportNewest(app)).toMatchObject({
      surfaceIntervalSec: 4 * 3600 - 2370,
      carriedOver: true,
      incomplete: false,
    });
    await app.run(removeDive(diveId));
    const typed = {
      startAt: '2026-05-04T09:00:00',
      durationSec: 3600,
      maxDepthM: 20,
    };
    await app.run(saveDiveEdit({changes: typed}));
    expect(await cnsNow()).toBe(alone.cnsPct);
    expect(await reportNewest(app)).toMatchObject({
      surfaceIntervalSec: 3600,
      incomplete: true,
    });
  });
});
