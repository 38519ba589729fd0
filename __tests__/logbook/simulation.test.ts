import {
  diveMetrics,
  displayAt,
  simulateDive,
  slotsFor,
  starterProfile,
  tableValues,
} from '../../diving';
import {
  loadPracticeProfile,
  savePracticeDive,
  selectPairedDevices,
  setUpPracticeComputer,
  startPracticeComputers,
} from '../../store';
import {virtualModels} from '../../virtual';
import {startApp} from '../support/app';
import {divesOf} from '../support/importing';

const handset = virtualModels.handset.factoryValues;
const route = (...pairs) =>
  pairs.map(([minutes, depthM]) => ({tSec: minutes * 60, depthM}));
const withGases = (...gases) => ({
  ...handset,
  ...tableValues(slotsFor(gases, handset)),
});
const shownAt = (minute, waypoints, values = handset) =>
  displayAt(simulateDive(waypoints, values), values, minute * 60);

test('air at 30 m gives about a quarter of an hour at GF 100, and less at GF 70', () => {
  const at = gfHigh =>
    shownAt(1, route([1, 30], [40, 30]), {...handset, gfHigh}).noStopMin;
  expect(at(100)).toBeGreaterThanOrEqual(14);
  expect(at(100)).toBeLessThanOrEqual(17);
  expect(at(70)).toBeLessThan(10);
});

test('the ceiling appears when the no-stop time runs out', () => {
  const waypoints = route([1, 30], [40, 30]);
  const {noStopMin} = shownAt(1, waypoints);
  expect(shownAt(1 + noStopMin, waypoints)).toMatchObject({
    ceilingM: null,
    noStopMin: 0,
  });
  expect(shownAt(2 + noStopMin, waypoints).ceilingM).toBeGreaterThan(0);
});

test('in a mountain lake, the screen ends on the CNS that the logbook shows', () => {
  const values = {...handset, waterType: 'fresh'};
  const dive = simulateDive(route([2, 40], [30, 40]), values, 1900);
  const {cnsPct} = displayAt(dive, values, dive.samples.at(-1)[0]);
  expect(cnsPct).toBeCloseTo(diveMetrics(dive).cnsPct, 2);
});

test('deco gases are taken on the way up, each at its MOD, with no alarm for oxygen at 6 m', () => {
  const values = withGases(
    {o2: 18, he: 45, role: 'bottom'},
    {o2: 50, he: 0, role: 'deco'},
    {o2: 100, he: 0, role: 'deco'},
  );
  const waypoints = route([3, 60], [10, 60], [15, 21], [30, 6], [50, 6]);
  expect(
    [0.5, 10, 15, 40].map(minute => shownAt(minute, waypoints, values).gas.o2),
  ).toEqual([18, 18, 50, 100]);
  expect(shownAt(40, waypoints, values).alarms).toEqual([]);
});

test.each([
  [
    ['ppo2High', 'mod'],
    3,
    route([2, 40], [5, 40]),
    withGases({o2: 32, he: 0, role: 'bottom'}),
  ],
  [['ppo2Low'], 0, route([2, 40]), withGases({o2: 10, he: 70, role: 'bottom'})],
  [['ascent'], 5.5, route([2, 18], [5, 18], [6, 0]), handset],
  [['ceiling'], 45, route([2, 40], [40, 40], [45, 3], [50, 3]), handset],
  [
    ['time'],
    10,
    route([2, 9], [20, 9]),
    {...handset, timeAlarmOn: true, timeAlarmMin: 10},
  ],
  [
    [],
    45,
    route([2, 40], [40, 40], [45, 3], [50, 3]),
    {...handset, diveMode: 'gauge'},
  ],
])('the alarms are %j at minute %d', (alarms, minute, waypoints, values) =>
  expect(shownAt(minute, waypoints, values).alarms).toEqual(alarms),
);

test('a rebreather holds its high setpoint at depth', () =>
  expect(
    shownAt(
      10,
      route([2, 30], [20, 30]),
      virtualModels.rebreather.factoryValues,
    ).ppo2,
  ).toBe(1.3));

test('closed circuit with no diluent decompresses as it does with one', () => {
  const waypoints = route([2, 20], [30, 20]);
  const {noStopMin} = shownAt(20, waypoints, {...handset, diveMode: 'ccr'});
  expect(noStopMin).toBe(
    shownAt(20, waypoints, virtualModels.rebreather.factoryValues).noStopMin,
  );
  expect(noStopMin).toBeGreaterThan(shownAt(20, waypoints).noStopMin + 30);
});

test('a lower GF low and a deeper last stop deepen the ceiling, and fresh water is lighter', () => {
  const at = (minute, values) =>
    shownAt(minute, route([2, 40], [30, 40]), {...handset, ...values});
  expect(at(30, {gfLow: 20}).ceilingM).toBeGreaterThan(
    at(30, {gfLow: 80}).ceilingM + 5,
  );
  expect(
    [3, 6].map(lastStopM => at(9, {gfLow: 85, lastStopM}).ceilingM),
  ).toEqual([3, 6]);
  expect(at(5, {waterType: 'fresh'}).ppo2).toBeCloseTo(
    0.21 * (1.01325 + 3.9227),
    3,
  );
  expect(at(5, {waterType: 'salt'}).ppo2).toBeCloseTo(
    0.21 * (1.01325 + 4.0207),
    3,
  );
});

test.each([
  ['trimix', 'handset', 18],
  [
    'rebreather',
    'rebreather',
    starterProfile('rebreather', 'technical').gases[0].o2,
  ],
])('the %s starter is loaded on the %s', async (starter, model, o2) => {
  const app = await startApp();
  const computers = await app.run(startPracticeComputers('metric'));
  const profile = {
    ...starterProfile(starter, 'technical'),
    id: '',
    name: '',
    accepted: [],
  };
  expect(
    await app.run(loadPracticeProfile({profile, computers})),
  ).toMatchObject({
    partial: false,
    computer: {reading: {model, values: {'gas1.o2': o2}}},
  });
});

test('a practice dive keeps its water and its altitude', async () => {
  const app = await startApp();
  const save = async (waterType, altitudeM) => {
    const dive = simulateDive(
      route([2, 18], [30, 18]),
      {...handset, waterType},
      altitudeM,
    );
    const id = await app.run(savePracticeDive(dive));
    return divesOf(app).find(each => each.id === id);
  };
  const [sea, lake, mountain] = [
    await save('salt'),
    await save('fresh'),
    await save('fresh', 1900),
  ];
  expect([sea.waterType, lake.waterType]).toEqual(['salt', 'fresh']);
  expect(mountain.surfaceBar).toBeCloseTo(0.8);
  expect(lake.metrics.gfEnd).toBeLessThan(sea.metrics.gfEnd);
  expect(mountain.metrics.gfEnd).toBeGreaterThan(lake.metrics.gfEnd + 5);
});

test.each([
  [10, 0, [0.7, 1.3, 1.3, 1.3, 1.3]],
  [20, 9, [0.7, 0.7, 1.3, 1.3, 0.7]],
  [0, 0, [0.7, 0.7, 0.7, 0.7, 0.7]],
])(
  'a loop that switches at %d m down and %d m up holds %j at 8, 15, 21, 9 and 6 m',
  (setpointUpM, setpointDownM, held) => {
    const values = {
      ...virtualModels.rebreather.factoryValues,
      setpointUpM,
      setpointDownM,
    };
    const waypoints = route([2, 8], [4, 15], [6, 21], [8, 9], [10, 6]);
    expect(
      [2, 4, 6, 8, 10].map(minute => shownAt(minute, waypoints, values).ppo2),
    ).toEqual(held);
  },
);

test('the safety stop counts down at 5 m', () =>
  expect(
    shownAt(23, route([2, 18], [20, 18], [22, 5], [26, 5])).safetyStopSec,
  ).toBeCloseTo(115, -1.5));

test('the Simulator’s computers keep their own limits, and are never paired', async () => {
  const app = await startApp();
  const older = (await app.run(startPracticeComputers('imperial'))).at(-1);
  const set = gfHigh =>
    app.store.dispatch(
      setUpPracticeComputer({computer: older, values: {gfHigh}}),
    );
  expect(await set(40)).toEqual({ok: false, failure: 'recordInvalid'});
  expect((await set(50)).value.reading.values).toMatchObject({
    gfHigh: 50,
    units: 'imperial',
  });
  expect(selectPairedDevices(app.state())).toEqual([]);
  expect(app.state().records.waiting).toEqual({});
});
