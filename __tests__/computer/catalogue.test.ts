import {
  atCataloguePrecision,
  isInRange,
  numberSetting,
  settingGroups,
  settingKeys,
  settingsCatalogue,
} from '../../diving';

test.each([
  ['gfLow', 'gradientFactors', 'percent', 30, 10, 100, 1],
  ['gfHigh', 'gradientFactors', 'percent', 85, 10, 100, 1],
  ['ppo2Max', 'ppo2Limits', 'bar', 1.4, 1, 1.6, 0.01],
  ['ppo2MaxDeco', 'ppo2Limits', 'bar', 1.6, 1, 1.6, 0.01],
  ['ppo2Min', 'ppo2Limits', 'bar', 0.18, 0.16, 0.21, 0.01],
  ['setpointLow', 'ppo2Limits', 'bar', 0.7, 0.4, 1, 0.01],
  ['setpointHigh', 'ppo2Limits', 'bar', 1.3, 1, 1.5, 0.01],
  ['setpointUpM', 'ppo2Limits', 'm', 10, 0, 100, 1],
  ['setpointDownM', 'ppo2Limits', 'm', 0, 0, 100, 1],
  ['depthAlarmM', 'alarms', 'm', 40, 3, 120, 0.000001],
  ['timeAlarmMin', 'alarms', 'min', 60, 1, 999, 1],
  ['safetyStopMin', 'alarms', 'min', 3, 0, 5, 1],
])(
  '%s (%s, %s) starts at %d, and runs from %d to %d in steps of %d',
  (key, group, unit, initial, min, max, step) => {
    expect(settingsCatalogue[key]).toMatchObject({group, unit});
    expect([numberSetting({}, key), numberSetting({[key]: max}, key)]).toEqual([
      initial,
      max,
    ]);
    const tried = [
      min - step,
      min,
      min + step / 2,
      max,
      max + step,
      String(min),
    ];
    expect(tried.filter(value => isInRange(key, value))).toEqual([min, max]);
  },
);

test.each([
  ['units', 'units', 'metric', ['metric', 'imperial']],
  ['timeFormat', 'units', '24h', ['24h', '12h']],
  ['diveMode', 'gases', 'oc', ['oc', 'ccr', 'gauge']],
  ['lastStopM', 'gradientFactors', 3, [3, 4, 5, 6]],
  ['depthAlarmOn', 'alarms', false, [true, false]],
  ['timeAlarmOn', 'alarms', false, [true, false]],
  ['modAlarmOn', 'alarms', true, [true, false]],
  ['brightness', 'display', 'medium', ['low', 'medium', 'high']],
  ['flipScreen', 'display', false, [true, false]],
  ['alwaysShowPpo2', 'display', false, [true, false]],
  ['sampleIntervalSec', 'display', 10, [2, 10]],
  ['waterType', 'salinity', 'salt', ['fresh', 'en13319', 'salt']],
])('%s (%s) starts as %s, and is one of %j', (key, group, initial, options) => {
  expect(settingsCatalogue[key]).toMatchObject({group, initial});
  expect(
    [...options, 'other', 1].filter(value => isInRange(key, value)),
  ).toEqual(options);
});

test('the last stop is in metres, and the sample interval in seconds', () =>
  expect(settingsCatalogue).toMatchObject({
    lastStopM: {unit: 'm'},
    sampleIntervalSec: {unit: 'sec'},
  }));

test('every setting is in a group that the forms list', () =>
  expect(new Set(settingKeys.map(key => settingsCatalogue[key].group))).toEqual(
    new Set(settingGroups),
  ));

test.each(['cns', 'constructor'])(
  'a maker’s own key, such as %s, has no range',
  key => expect(isInRange(key, -1)).toBe(true),
);

test('numbers are compared at the catalogue’s precision, and a maker’s own at single precision', () =>
  expect(
    atCataloguePrecision({
      ppo2Max: 1.399999976,
      gfLow: 30.4,
      depthAlarmM: 39.9288,
      lastStopM: 3.0000002,
      cell: 0.123456791,
      seconds: 12345678,
      units: 'metric',
    }),
  ).toEqual({
    ppo2Max: 1.4,
    gfLow: 30,
    depthAlarmM: 39.93,
    lastStopM: 3,
    cell: 0.123457,
    seconds: 12345678,
    units: 'metric',
  }));
