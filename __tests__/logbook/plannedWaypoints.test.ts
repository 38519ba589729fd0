import fc from 'fast-check';
import {
  displayAt,
  plannedWaypoints,
  simulateDive,
  slotsFor,
  switchOf,
  tableValues,
  waypointLimits,
} from '../../diving';
import {virtualModels} from '../../virtual';

const computerWith = (gases, settings = {}) => {
  const values = {...virtualModels.handset.factoryValues, ...settings};
  return {...values, ...tableValues(slotsFor(gases, values))};
};
const gas = (o2, he, role, modLimitM) => ({o2, he, role, modLimitM});
const air = [gas(21, 0, 'bottom')];
const trimix = [
  gas(18, 45, 'bottom'),
  gas(50, 0, 'deco', 21),
  gas(100, 0, 'deco'),
];

/** As the Simulator's fields show them. */
const asTyped = (waypoints, stepM) =>
  waypoints.map(({tSec, depthM}) => ({
    tSec,
    depthM: Math.round(depthM / stepM) * stepM,
  }));

/** Looks at each waypoint, just before it and half way to it. */
const alarmsOf = (waypoints, values, altitudeM) => {
  const dive = simulateDive(waypoints, values, altitudeM);
  return waypoints
    .flatMap(({tSec}, i) => [
      tSec - 1,
      tSec,
      (tSec + (waypoints[i - 1]?.tSec ?? 0)) / 2,
    ])
    .flatMap(tSec => displayAt(dive, values, tSec).alarms)
    .filter(alarm => ['ceiling', 'ascent', 'mod'].includes(alarm));
};

test('air to 18 m stays within its no-stop time and makes a safety stop', () => {
  const values = computerWith(air);
  const waypoints = plannedWaypoints(18, values);
  expect(waypoints.map(({tSec, depthM}) => [tSec / 60, depthM])).toEqual([
    [1, 18],
    [39, 18],
    [41, 5],
    [44, 5],
    [45, 0],
  ]);
});

test.each([0.1, 0.3048])(
  'trimix to 60 m, typed in steps of %d m, switches at 21 and 6 m',
  stepM => {
    const values = computerWith(trimix);
    const waypoints = asTyped(plannedWaypoints(60, values), stepM);
    const {samples} = simulateDive(waypoints, values);
    expect(waypoints[1].tSec).toBe(20 * 60);
    expect(
      samples
        .filter(sample => sample[4])
        .map(sample => [switchOf(sample), Math.round(sample[1])]),
    ).toEqual([
      [1, 21],
      [2, 6],
    ]);
  },
);

test('any plan fits the Simulator and sounds no ceiling, ascent or MOD alarm, in metres or feet', () => {
  const sets = fc.constantFrom(
    [air, 56],
    [[gas(32, 0, 'bottom')], 33],
    [trimix, 67],
    [
      [
        gas(50, 0, 'deco'),
        gas(10, 70, 'bottom'),
        gas(21, 35, 'deco'),
        gas(80, 0, 'deco', 8),
      ],
      130,
    ],
    [[gas(6, 80, 'bottom'), gas(100, 0, 'deco')], 200],
    [[gas(10, 60, 'diluent'), gas(18, 45, 'bailout')], 130, 'ccr'],
  );
  const settings = fc.record({
    gfLow: fc.integer({min: 10, max: 100}),
    gfHigh: fc.integer({min: 10, max: 100}),
    lastStopM: fc.integer({min: 3, max: 6}),
    setpointUpM: fc.nat(40),
    setpointDownM: fc.nat(21),
    waterType: fc.constantFrom('fresh', 'en13319', 'salt'),
  });
  const share = fc.integer({min: 4, max: 100}).map(percent => percent / 100);
  fc.assert(
    fc.property(
      sets,
      fc.noBias(settings),
      fc.noBias(share),
      fc.constantFrom(0.1, 0.3048),
      fc.constantFrom(0, 0, 1900, 4000),
      ([gases, deepestM, diveMode = 'oc'], chosen, part, stepM, altitudeM) => {
        const gfHigh = Math.max(chosen.gfLow, chosen.gfHigh);
        const values = computerWith(gases, {...chosen, gfHigh, diveMode});
        const waypoints = plannedWaypoints(deepestM * part, values, altitudeM);
        expect(waypoints.length).toBeLessThanOrEqual(waypointLimits.count);
        expect(waypoints.at(-1).tSec).toBeLessThanOrEqual(
          waypointLimits.minutes * 60,
        );
        if (gfHigh >= 70 && deepestM * part <= 67) {
          expect(waypoints[1].depthM).toBeCloseTo(deepestM * part, 0);
        }
        expect(alarmsOf(asTyped(waypoints, stepM), values, altitudeM)).toEqual(
          [],
        );
      },
    ),
    {seed: 5, numRuns: Number(process.env.RUNS ?? 60), endOnFailure: true},
  );
});
