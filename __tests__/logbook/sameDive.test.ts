import fc from 'fast-check';
import {blankDive, depthReader, diveTotals, measureDive} from '../../diving';
import {newId} from '../../protocol';
import {reportDive, saveDiveEdit, selectDiveTotals} from '../../store';
import {command} from '../../store/core/command';
import {storeDive} from '../../store/logbook/rows';
import {transact} from '../../store/records/accountContext';
import {sampleDives} from '../../virtual/sampleDives';
import {startApp} from '../support/app';
import {realDives} from '../support/dives';

const [wrist, backup] = [newId(), newId()];
const [reef, wall, wreck] = sampleDives('handset');
const curves = [reef, wall, wreck, ...realDives().map(({listed}) => listed)];
const at = minute =>
  new Date(Date.UTC(2026, 4, 23, 9, minute)).toISOString().slice(0, 19);

/** The same dive on a computer with another interval, salinity, start and time to switch off. */
const asBackup = (
  listed,
  {stepSec = 20, scale = 1.025, earlySec = 0, tailSec = 300} = {},
) => {
  const depthAt = depthReader(listed.samples);
  const endSec = listed.samples.at(-1)[0] + earlySec;
  const samples = [];
  for (let tSec = 0; tSec <= endSec + tailSec; tSec += stepSec) {
    const depthM =
      tSec < earlySec || tSec > endSec ? 0 : depthAt(tSec - earlySec);
    samples.push([tSec, depthM * scale, null, null]);
  }
  return {...listed, samples};
};

const entry = (deviceId, minute, listed) => ({
  ...blankDive,
  ...measureDive(listed).measured,
  id: newId(),
  source: 'computer',
  deviceId,
  startAt: at(minute),
});
const count = (...entries) => diveTotals(entries).dives;

test('a day’s dives on two computers count once each, however the clocks differ', () => {
  const habits = fc.record({
    stepSec: fc.constantFrom(5, 10, 20),
    scale: fc.constantFrom(0.975, 1, 1.025),
    earlySec: fc.nat(180),
    tailSec: fc.nat(900),
  });
  const day = fc.shuffledSubarray(
    curves.map((_, i) => i),
    {minLength: 1, maxLength: 3},
  );
  const offset = fc.oneof(
    fc.integer({min: -1400, max: 1400}),
    fc.constantFrom(0, 60, 300, -300),
  );
  fc.assert(
    fc.property(day, habits, offset, (made, habit, minutes) => {
      const entries = made.flatMap((curve, i) => [
        entry(wrist, i * 300, curves[curve]),
        entry(backup, i * 300 + minutes, asBackup(curves[curve], habit)),
      ]);
      expect(count(...entries)).toBe(made.length);
    }),
    {seed: 21, numRuns: Number(process.env.RUNS ?? 40), endOnFailure: true},
  );
});

test.each([
  ['with another curve', 120, wall],
  [
    'a quarter longer',
    120,
    {samples: reef.samples.map(([tSec, ...rest]) => [tSec * 1.25, ...rest])},
  ],
  [
    'as deep and as long, but swum in reverse',
    120,
    {
      samples: reef.samples.map(([tSec], i) => [
        tSec,
        reef.samples.at(-1 - i)[1],
        null,
        null,
      ]),
    },
  ],
  ['with the same curve, over a day later', 1500, reef],
])('another computer’s dive %s is another dive', (_, minute, listed) =>
  expect(count(entry(wrist, 0, reef), entry(backup, minute, listed))).toBe(2),
);

test('a training dive made twice is two dives, on one computer or on two', () => {
  const twice = [entry(wrist, 0, reef), entry(wrist, 120, reef)];
  expect(count(...twice)).toBe(2);
  expect(
    count(...twice, entry(backup, 60, reef), entry(backup, 180, reef)),
  ).toBe(2);
});

test('a wrong clock that lays one dive over the next hides neither', () =>
  expect(
    count(
      entry(wrist, 0, wall),
      entry(wrist, 120, reef),
      entry(backup, 120, asBackup(wall)),
    ),
  ).toBe(2));

test.each([60, -60, 180])(
  'a backup whose clock is %d minutes off, and a typed copy, change no figure',
  async minutes => {
    const app = await startApp();
    const log = async (deviceId, minute, listed) => {
      const dive = entry(deviceId, minute, listed);
      await app.run(
        command('test/log', () =>
          transact(each => storeDive(each, dive, listed.samples)),
        )(),
      );
      return dive.id;
    };
    const pagesOf = ids =>
      Promise.all(
        ids.map(async id => {
          const {dive, surfaceIntervalSec, incomplete} = await app.run(
            reportDive(id),
          );
          return {...dive.metrics, surfaceIntervalSec, incomplete};
        }),
      );
    const own = [await log(wrist, 0, reef), await log(wrist, 150, wall)];
    const alone = await pagesOf(own);
    const twins = [
      await log(backup, minutes, reef),
      await log(backup, 150 + minutes, wall),
    ];
    await app.run(
      saveDiveEdit({
        changes: {startAt: at(0), durationSec: 3600, maxDepthM: 15},
      }),
    );
    expect(await pagesOf(own)).toEqual(alone);
    expect(await pagesOf(twins)).toEqual(alone);
    expect((await app.run(reportDive(twins[1]))).twin.id).toBe(own[1]);
    expect(selectDiveTotals(app.state()).dives).toBe(2);
  },
);
