import fc from 'fast-check';
import {cleanSamples, measureDive, readListedDive} from '../../diving';
import {listedDive} from '../support/dives';

test.each([
  ['no helium given', [{o2: 32, he: null}], [[32, 0]]],
  [
    'unused slots',
    [
      {o2: 32, he: 0},
      {o2: 0, he: 0},
    ],
    [[32, 0]],
  ],
  ['an impossible gas', [{o2: 32}, {o2: 60, he: 50}], []],
  ['heliox in halves', [{o2: 10.5, he: 89.5}], [[11, 89]]],
])('a dive with %s imports', (_, gases, mixes) => {
  const {recording} = readListedDive({...listedDive(0), gases});
  expect(recording.gases.map(({o2, he}) => [o2, he])).toEqual(mixes);
});

test.each([
  '2026-03-08T02:30:00',
  '2026-03-08 02:30:00 +02:00',
  '2026-03-08T02:30:00.000Z',
])(
  'a dive begun at %s stays at 02:30, though the phone’s clocks skip that hour',
  start =>
    expect(readListedDive({...listedDive(0), start}).startAt).toBe(
      '2026-03-08T02:30:00',
    ),
);

test('what a log records on the boat is neither dive time nor water temperature', () => {
  const samples = [
    [0, 0, 9, null],
    [60, 12, 20, null],
    [1800, 5, 21, null],
    [1860, 0, 21, null],
    [2400, 0, 8, null],
  ];
  expect(measureDive({samples}).measured).toMatchObject({
    durationSec: 1860,
    minTempC: 20,
  });
});

test('a bad sample costs only itself, and its gas switch moves to the next', () => {
  const spoilers = [
    ([tSec]) => [tSec, null],
    ([tSec, depthM]) => [tSec, depthM + 60],
    ([tSec]) => [tSec, 642],
    ([, depthM]) => [-5, depthM],
    ([tSec, depthM]) => [tSec + 9000, depthM],
  ];
  const {samples} = listedDive(0, {count: 40});
  fc.assert(
    fc.property(fc.nat(38), fc.constantFrom(...spoilers), (at, spoil) => {
      const log = samples.with(at, [
        ...spoil(samples[at]),
        null,
        null,
        'gas:1',
      ]);
      expect(cleanSamples(log)).toMatchObject({
        droppedSamples: 1,
        samples: samples.toSpliced(at, 2, [...samples[at + 1], 'gas:1']),
      });
    }),
    {seed: 4, numRuns: 300},
  );
});

test('5 bad samples in 100 are dropped, and 6 refuse the dive', () => {
  const withBad = count => {
    const dive = listedDive(0, {count: 100});
    dive.samples.fill([], 50, 50 + count);
    return readListedDive(dive);
  };
  expect(withBad(5).recording.droppedSamples).toBe(5);
  expect(withBad(6).fault).toBe('samples');
});
