import {
  captureProfile,
  checkProfile,
  completeValues,
  gfPresets,
  isEmptyProfile,
  isSameBlend,
  isSingleNitrox,
  mixesFor,
  mixKind,
  profileVersion,
  readMix,
  starterNames,
  starterProfile,
  withDecoLimit,
  withFill,
  withUsualSwitch,
} from '../../diving';
import {experienceLevels, mixFault} from '../../models';
import {feet, gas, limits, profile, withValues} from './support';

describe('a mix', () => {
  test('is named by what is in it', () =>
    expect(
      [gas(21), gas(32), gas(100), gas(18, 45), gas(10, 90)].map(mixKind),
    ).toEqual(['air', 'nitrox', 'oxygen', 'trimix', 'heliox']));

  test('analysed at 55.5 and 45 is refused', () =>
    expect(mixFault(readMix('55,5', '45').mix)).toBe('sum'));

  test('keeps its analysis only where there was one', () => {
    const old = gas(31, 0, 'bottom', {
      analysedO2: 31.6,
      analysedOn: '2026-05-22',
    });
    expect(withFill(old, {o2: 32, he: 0})).toEqual(gas(32));
    expect(withFill(old, {o2: 32, he: 0}, '2026-05-23')).toEqual(
      gas(32, 0, 'bottom', {analysedO2: 32, analysedOn: '2026-05-23'}),
    );
  });

  test('is the same blend within 1.5 points of oxygen and 3 of helium', () =>
    expect(
      [gas(19.5, 42), gas(16.4, 45), gas(18, 49)].map(fill =>
        isSameBlend(fill, gas(18, 45)),
      ),
    ).toEqual([true, false, false]));

  test.each([
    ['bottom', '21/0 28/0 32/0 36/0 40/0 21/35 18/45 15/55 12/65 10/70'],
    ['deco', '100/0 80/0 50/0 40/0 36/0 32/0 35/25 21/35'],
    ['diluent', '21/0 21/35 18/45 15/55 12/65 10/70'],
    [
      'bailout',
      '21/0 28/0 32/0 36/0 40/0 50/0 80/0 100/0 35/25 21/35 18/45 15/55 12/65 10/70',
    ],
  ])('is offered as a %s gas where divers use it so', (role, mixes) =>
    expect(
      mixesFor(role)
        .map(({o2, he}) => `${o2}/${he}`)
        .join(' '),
    ).toBe(mixes),
  );

  test('comes with a switch depth only if it is EAN50 for the way up', () =>
    expect(
      [
        gas(50, 0, 'deco'),
        gas(50, 0, 'bailout'),
        gas(50),
        gas(50, 20, 'deco'),
      ].map(each => withUsualSwitch(each, 'metric').modLimitM),
    ).toEqual([21, 21, undefined, undefined]));
});

test('a single nitrox is one bottom gas with no helium', () =>
  expect(
    [
      [gas(32)],
      [],
      [gas(21, 35)],
      [gas(21, 0, 'diluent')],
      [gas(32), gas(50, 0, 'deco')],
    ].map(isSingleNitrox),
  ).toEqual([true, false, false, false, false]));

describe('a profile', () => {
  test('with gases carries the ppO2 limit and the mode that they imply', () => {
    const values = {gfLow: 40, diveMode: 'gauge', 'gas1.o2': 50};
    expect(completeValues({values, gases: []})).toEqual({
      gfLow: 40,
      diveMode: 'gauge',
    });
    expect(completeValues({values, gases: [gas(21)]})).toEqual({
      gfLow: 40,
      diveMode: 'oc',
      ppo2Max: 1.4,
    });
    expect(
      completeValues({
        values: {ppo2Max: 1.3},
        gases: [gas(21, 0, 'diluent'), gas(21, 0, 'bailout')],
      }),
    ).toEqual({diveMode: 'ccr', ppo2Max: 1.3});
  });

  test('needs the deco limit only with a gas for the way up', () =>
    expect(
      [[gas(21)], [gas(21), gas(50, 0, 'deco')]].map(gases =>
        withDecoLimit({}, gases),
      ),
    ).toEqual([{}, {ppo2MaxDeco: 1.6}]));

  test('is empty with neither a gas nor a setting', () =>
    expect(
      [
        {gases: [], values: {}},
        {gases: [gas(21)], values: {}},
        profile(20),
      ].map(isEmptyProfile),
    ).toEqual([true, false, false]));

  test('at sea level has the version that earlier releases stored', () => {
    const content = withValues(
      profile(
        30,
        gas(31, 0, 'bottom', {analysedO2: 31.6}),
        gas(50, 0, 'deco', {modLimitM: 21}),
      ),
      {gfLow: 40},
    );
    const version =
      '[30,[["diveMode","oc"],["gfLow",40],["ppo2Max",1.4],["ppo2MaxDeco",1.6]],[[31,0,"bottom",null,31.6],[50,0,"deco",21]]]';
    expect(
      [undefined, 0, 1900].map(
        altitudeM => profileVersion({...content, altitudeM}) === version,
      ),
    ).toEqual([true, true, false]);
  });
});

describe('a starter', () => {
  test('is planned to the limit of the diver’s training, and a recreational one to 30 m at most', () => {
    const depths = (name, units) =>
      experienceLevels.map(
        level => starterProfile(name, level, units).plannedDepthM,
      );
    expect(depths('blank')).toEqual([18, 30, 40, 45]);
    expect(depths('blank', 'imperial')).toEqual([60, 100, 130, 150].map(feet));
    expect(depths('nitrox')).toEqual([18, 30, 30, 30]);
  });

  test('holds the usual gases and limits of its kind of dive', () => {
    const technical = {...limits, gfLow: 30, gfHigh: 70};
    const ean50 = role => gas(50, 0, role, {modLimitM: 21});
    expect(starterNames.map(name => starterProfile(name, 'beginner'))).toEqual([
      {plannedDepthM: 18, values: {ppo2Max: 1.4}, gases: [gas(21)]},
      {plannedDepthM: 18, values: {ppo2Max: 1.4}, gases: [gas(32)]},
      {
        plannedDepthM: 60,
        values: technical,
        gases: [gas(18, 45), ean50('deco'), gas(100, 0, 'deco')],
      },
      {
        plannedDepthM: 40,
        values: {...technical, setpointLow: 0.7, setpointHigh: 1.3},
        gases: [
          gas(21, 35, 'diluent'),
          gas(21, 35, 'bailout'),
          ean50('bailout'),
        ],
      },
      {plannedDepthM: 18, values: {}, gases: []},
    ]);
  });

  test('of nitrox has nothing to warn of at 100 ft', () =>
    expect(
      checkProfile(starterProfile('nitrox', 'advanced', 'imperial')),
    ).toEqual([]));
});

test('the GF presets are the three that computers commonly offer', () =>
  expect(gfPresets.map(({gfLow, gfHigh}) => `${gfLow}/${gfHigh}`)).toEqual([
    '45/95',
    '40/85',
    '35/75',
  ]));

describe('Save as profile', () => {
  const table = gases =>
    Object.fromEntries(
      gases.flatMap((each, slot) =>
        Object.entries({enabled: true, mod: 56, ...each}).map(
          ([field, value]) => [`gas${slot + 1}.${field}`, value],
        ),
      ),
    );
  const saved = (values, gases, setup = {}) =>
    captureProfile(
      {
        reading: {values: {...values, ...table(gases)}},
        setup: {gases: {}, plannedDepthM: null, ...setup},
      },
      18,
    );

  test('takes the gases that are on, the known settings, and the dive that they were checked for', () =>
    expect(
      saved({gfLow: 40, cns: 12}, [gas(21), {...gas(32), enabled: false}], {
        plannedDepthM: 24,
        altitudeM: 1900,
      }),
    ).toEqual({
      gases: [gas(21)],
      plannedDepthM: 24,
      altitudeM: 1900,
      values: {gfLow: 40, ppo2Max: 1.4, diveMode: 'oc'},
    }));

  test('takes the first five of more gases', () =>
    expect(saved({}, Array(6).fill(gas(21))).gases).toHaveLength(5));

  test.each([
    ['ccr', 'diluent', 1],
    ['ccr', 'bottom', 0],
    ['oc', 'diluent', 0],
    ['gauge', 'bottom', 0],
  ])('keeps the mode %s with a %s gas', (diveMode, role, count) => {
    const {values, gases, plannedDepthM} = saved({diveMode}, [
      gas(21, 0, role),
    ]);
    expect([values.diveMode, gases.length, plannedDepthM]).toEqual([
      diveMode,
      count,
      18,
    ]);
  });
});
