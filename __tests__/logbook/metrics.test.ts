import fc from 'fast-check';
import {plainMetrics} from '../../benchmarks/logbook/plainMetrics';
import {plotDive} from '../../components/logbook/detail/chartPlot';
import {
  diveMetrics,
  gasMetrics,
  measureDive,
  pastLimits,
  thinSamples,
} from '../../diving';
import {listedDive} from '../support/dives';

const air = [{o2: 21, he: 0, role: 'bottom'}];
const path = (...points) =>
  points.map(([tSec, depthM, ppo2 = null, event]) =>
    event ? [tSec, depthM, null, ppo2, event] : [tSec, depthM, null, ppo2],
  );
const square = (depthM, minutes) =>
  path(
    [0, 0],
    [60, depthM],
    [minutes * 60, depthM],
    [minutes * 60 + depthM * 6, 0],
  );

test('average depth weighs time, not samples', () => {
  const samples = path([0, 10], [1, 10], [2, 10], [10, 10], [10, 20], [40, 20]);
  expect(diveMetrics({samples}).avgDepthM).toBe(17.5);
});

test('a 1 m jerk in one second is 6 m/min over its 10 s window', () => {
  const samples = path([0, 10], [30, 10], [31, 9], [60, 9]);
  expect(diveMetrics({samples}).maxAscentMpm).toBe(6);
});

test('9 m in a minute is 9 m/min, however seldom it is sampled', () => {
  expect(diveMetrics({samples: path([0, 9], [60, 0])}).maxAscentMpm).toBe(9);
});

test('20 minutes at 18 m on air need no stop, and 30 at 40 m do', () => {
  expect(diveMetrics({samples: square(18, 20), gases: air}).decoSec).toBe(0);
  const deep = diveMetrics({samples: square(40, 30), gases: air});
  expect(deep.decoSec).toBeGreaterThan(20 * 60);
  expect(deep.gfEnd).toBeGreaterThan(100);
});

test('150 minutes at 1.4 bar use about the whole NOAA limit', () => {
  const samples = path([0, 20, 1.4], [9000, 20, 1.4]);
  expect(Math.abs(diveMetrics({samples}).cnsPct - 100)).toBeLessThan(5);
});

test('time at the surface after the dive does not lower the end GF', () => {
  const samples = square(30, 18);
  const longer = [...samples, [3000, 0, null, null]];
  expect(diveMetrics({samples: longer, gases: air}).gfEnd).toBe(
    diveMetrics({samples, gases: air}).gfEnd,
  );
});

test('a switch to EAN50 at 21 m gives 1.56 bar', () => {
  const gases = [...air, {o2: 50, he: 0, role: 'deco'}];
  const samples = path([0, 0], [120, 30], [600, 21, null, 'gas:2'], [900, 0]);
  expect(diveMetrics({samples, gases}).ppo2Max).toBeCloseTo(1.557, 3);
});

test('with neither gas nor ppO2, what was breathed is not recorded', () => {
  expect(diveMetrics({samples: square(18, 40)})).toMatchObject({
    decoSec: null,
    cnsPct: null,
    gfEnd: null,
    ppo2Min: null,
    ppo2Max: null,
  });
});

test('a fast ascent, 1.7 bar and an end GF over 100% are past their limits, and 1.6 bar is not', () => {
  const rushed = path([0, 0], [120, 70], [1200, 70], [1400, 0]);
  expect(pastLimits(diveMetrics({samples: rushed, gases: air}))).toEqual([
    'maxAscentMpm',
    'gfEnd',
    'ppo2Max',
  ]);
  expect(
    pastLimits(diveMetrics({samples: path([0, 6, 1.6], [600, 6, 1.6])})),
  ).toEqual([]);
});

describe('a rebreather', () => {
  const gases = [
    {o2: 21, he: 0, role: 'diluent'},
    {o2: 50, he: 0, role: 'bailout'},
  ];
  const ppo2Of = (...points) => {
    const {ppo2Min, ppo2Max} = diveMetrics({samples: path(...points), gases});
    return [ppo2Min, ppo2Max].map(bar => bar && Number(bar.toFixed(2)));
  };
  test('keeps its last reading', () =>
    expect(ppo2Of([0, 10, 1.3], [600, 10])).toEqual([1.3, 1.3]));
  test('with no reading has no ppO2', () =>
    expect(ppo2Of([0, 10], [600, 10])).toEqual([null, null]));
  test('ignores its cells on a bailout, and starts from the diluent on the way back', () =>
    expect(
      ppo2Of(
        [0, 10, 1.3],
        [60, 10, 2, 'gas:2'],
        [120, 10, 2],
        [180, 10, null, 'gas:1'],
      ),
    ).toEqual([0.42, 1.3]));
});

test('the fast tissues agree with a plain loop on any open-circuit dive', () => {
  const steps = fc.array(
    fc.tuple(fc.integer({min: 1, max: 10}), fc.integer({min: 1, max: 70})),
    {minLength: 2, maxLength: 300, size: 'max'},
  );
  fc.assert(
    fc.property(steps, fc.integer({min: 0, max: 70}), (moves, he) => {
      let tSec = 0;
      const samples = path(
        ...moves.map(([step, depthM]) => [(tSec += step), depthM]),
      );
      const dive = {samples, gases: [{o2: 18, he, role: 'bottom'}], gfHigh: 70};
      const [fast, plain] = [gasMetrics(dive), plainMetrics(dive)];
      expect(fast.gfEnd).toBeCloseTo(plain.gfEnd, 1);
      expect(fast.cnsPct).toBeCloseTo(plain.cnsPct, 1);
      expect(Math.abs(fast.decoSec - plain.decoSec)).toBeLessThanOrEqual(1);
    }),
    {seed: 1, numRuns: 60},
  );
});

test('thinning keeps the ends, the extremes and the switches, in order', () => {
  const depths = fc.array(fc.integer({min: 0, max: 500}), {
    minLength: 30,
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(depths, fc.integer({min: 12, max: 60}), (all, limit) => {
      const samples = path(
        ...all.map((depth, i) => [i, depth, null, i === 17 && 'gas:2']),
      );
      const kept = thinSamples(samples, limit);
      const times = kept.map(([tSec]) => tSec);
      expect(kept.length).toBeLessThanOrEqual(limit);
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect(times).toEqual(expect.arrayContaining([0, 17, all.length - 1]));
      expect(kept.map(([, depth]) => depth)).toEqual(
        expect.arrayContaining([Math.max(...all), Math.min(...all)]),
      );
    }),
    {seed: 2},
  );
});

test('a dive of 30,000 samples is measured whole and stored in 10,000', () => {
  const dive = listedDive(0, {count: 30_000, stepSec: 1});
  const {measured, samples} = measureDive(dive);
  expect(samples.length).toBeLessThanOrEqual(10_000);
  expect(samples.at(-1)[0]).toBe(29_999);
  expect(measured.durationSec).toBe(
    dive.samples.findLast(sample => sample[1] >= 1)[0] + 1,
  );
  expect(diveMetrics(dive)).toMatchObject(measured.metrics);
});

test('a chart of 10,000 samples draws no more points than its width, and the deepest', () => {
  const {samples} = listedDive(0, {count: 10_000, stepSec: 1});
  samples[4321][1] = 33.3;
  const plot = plotDive(samples, 'metric', 358, 230);
  expect(plot.depthPoints.length).toBeLessThanOrEqual(358);
  expect(plot.temperaturePoints.length).toBeLessThanOrEqual(358);
  expect(plot.depthPoints).toContain(`${plot.x(4321)},${plot.y(33.3)}`);
  expect(plot.temperatureTicks.map(({value}) => value)).toEqual([21.5]);
  expect(plot.depthTicks.map(({value}) => value)).toEqual([10, 20, 30]);
});
