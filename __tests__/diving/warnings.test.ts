import {
  checkProfile,
  findingKey,
  gasBand,
  gasReports,
  isBlock,
  isKnownGas,
  knownWarnings,
  minDepthMeters,
  redsWorstFirst,
  surfaceBarAt,
  unaccepted,
  validParts,
} from '../../diving';
import {feet, gas, limits, profile, withValues} from './support';

const found = (code, content) =>
  checkProfile(content).filter(finding => finding.code === code);
const levels = (code, content) => found(code, content).map(({level}) => level);
const mix = (o2, he = 0) => ({o2, he});

describe('a MOD typed in feet', () => {
  const band = (o2, role, typed, analysedO2) =>
    gasBand(gas(o2, 0, role, {modLimitM: feet(typed), analysedO2}), [], limits);

  test('reads as typed where the gas is within its limit: EAN50 at 70 ft, analysed at 50.2% too', () =>
    expect(band(50, 'deco', 70, 50.2)).toMatchObject({
      modM: 21,
      fullModM: 21,
      exactModM: feet(70),
    }));

  test('reads as the metres sent where it is past the limit: oxygen at 22 ft, EAN32 at 111 ft', () =>
    expect([
      band(100, 'deco', 22).exactModM,
      band(32, 'bottom', 111).exactModM,
    ]).toEqual([6, 33]));

  test('may lie exactly at the limit', () =>
    expect(
      gasBand(gas(32, 0, 'bottom', {modLimitM: 33.75}), [], limits).exactModM,
    ).toBe(33.75));
});

test.each([
  ['EAN32 at 36 m', 36, gas(32), 'oxygen', 'confirm'],
  [
    'EAN36 at 29 m, though 1.404 bar rounds to 1.4',
    29,
    gas(36),
    'oxygen',
    'confirm',
  ],
  [
    'EAN40 at 85 ft, under a metre past its MOD but at 1.44 bar',
    feet(85),
    gas(40),
    'oxygen',
    'confirm',
  ],
  ['EAN32 at 111 ft, at 1.40 bar', feet(111), gas(32), 'rounding', 'caution'],
  [
    'EAN32 at 32 m with its MOD set to 30 m',
    32,
    gas(32, 0, 'bottom', {modLimitM: 30}),
    'ownLimit',
    'confirm',
  ],
  ['EAN50 for decompression', 40, gas(50, 0, 'deco'), 'switchDepth', 'caution'],
  [
    'EAN50 as the only bailout at 90 m',
    90,
    gas(50, 0, 'bailout'),
    'noDeepBailout',
    'confirm',
  ],
])('the MOD warning names its cause: %s', (_, depthM, only, cause, level) =>
  expect(found('modShallow', profile(depthM, only))).toMatchObject([
    {level, depthM, mix: mix(only.o2), detail: {cause}},
  ]),
);

describe('at altitude', () => {
  test('the surface has the pressure of the standard atmosphere', () =>
    expect([0, 1000, 1900, 4000].map(surfaceBarAt)).toEqual([
      1, 0.89, 0.79, 0.61,
    ]));

  test('18/45 needs 3 m of water at 1,900 m, and air never needs any', () =>
    expect([
      minDepthMeters(18, 0.18, 1900),
      minDepthMeters(21, 0.21, 4000),
    ]).toEqual([3, 0]));

  test('18/45 alone leaves a gap at the surface, and keeps the MOD of sea level', () => {
    const lake = {...profile(50, gas(18, 45)), altitudeM: 1900};
    expect(found('depthGap', lake)).toMatchObject([{fromM: 0, toM: 3}]);
    expect(gasReports(validParts(lake))[0].band).toMatchObject({
      minDepthM: 3,
      modM: 67,
    });
  });

  test('a lake lies between 0 and 4,000 m', () => {
    const at = altitudeM => checkProfile({...profile(18, gas(21)), altitudeM});
    const block = [{code: 'settingRange', level: 'block', key: 'altitudeM'}];
    expect([-1, 0, 4000, 4001].map(at)).toEqual([block, [], [], block]);
  });

  test('while the altitude is half typed, air has figures and 18/45 has none', () =>
    expect(
      gasReports({
        ...profile(30, gas(21), gas(18, 45)),
        unknownKeys: ['altitudeM'],
      }).map(Boolean),
    ).toEqual([true, false]));
});

test('19% typed for 29% is red, because no such gas is filled without helium', () =>
  expect(checkProfile(profile(20, gas(19)))).toEqual([
    {code: 'noHelium', level: 'confirm', gas: 0, mix: mix(19)},
  ]));

test('nitrox is not called dense down to 30.5 m', () =>
  expect(
    [30.5, 31].map(depthM => levels('density', profile(depthM, gas(32)))),
  ).toEqual([[], ['caution']]));

test('air is narcotic past 30 m, and red past 40 m', () => {
  expect(
    [30, 31, 40].map(depthM => levels('narcosis', profile(depthM, gas(21)))),
  ).toEqual([[], ['caution'], ['caution']]);
  expect(found('narcosis', profile(41.25, gas(21)))).toMatchObject([
    {level: 'confirm', endM: 41, limitM: 40, detail: {exactEndM: 41.25}},
  ]);
});

test('a diluent flushes poorly over 1.1 bar, and not at all from the setpoint on', () =>
  expect(
    [45, 46, 54, 55].map(depthM =>
      levels('diluentRich', profile(depthM, gas(20, 40, 'diluent'))),
    ),
  ).toEqual([[], ['caution'], ['caution'], ['confirm']]));

test('the high setpoint may equal the ppO2 limit, and is ignored on open circuit', () => {
  const at = (setpointHigh, role) =>
    levels(
      'setpointOverLimit',
      withValues(profile(20, gas(21, 0, role)), {setpointHigh}),
    );
  expect([at(1.4, 'diluent'), at(1.5, 'bottom'), at(1.5, 'diluent')]).toEqual([
    [],
    [],
    ['confirm'],
  ]);
});

test('on a switch, nitrogen may rise by a fifth of the fall in helium', () => {
  const to = (o2, he) =>
    found('counterdiffusion', profile(50, gas(20, 50), gas(o2, he, 'deco')));
  expect(to(60, 0)).toEqual([]);
  expect(to(35, 25)).toMatchObject([{n2Rise: 10, heFall: 25}]);
  expect(to(59, 0)).toMatchObject([
    {gas: 1, mix: mix(59), fromMix: mix(20, 50), n2Rise: 11, heFall: 50},
  ]);
  expect(
    found(
      'counterdiffusion',
      profile(30, gas(32), gas(21, 0, 'deco', {modLimitM: 10})),
    ),
  ).toEqual([]);
});

describe('a travel gas', () => {
  const start = (...gases) => found('startGas', profile(90, ...gases));

  test('must reach the depth at which the bottom gas can be breathed', () => {
    const upTo = modLimitM =>
      start(gas(50, 0, 'deco', {modLimitM}), gas(10, 70));
    expect(upTo(8)).toEqual([]);
    expect(upTo(7)).toMatchObject([{mix: mix(50), wanted: 'bottom'}]);
  });

  test('has at most 50% oxygen, though EAN80 would reach', () =>
    expect(start(gas(80, 0, 'deco'), gas(10, 70))).toHaveLength(1));

  test('is not needed before a bottom gas that can be breathed at the surface', () =>
    expect(start(gas(50, 0, 'deco'), gas(18, 45))).toHaveLength(1));

  test('is needed as soon as one bottom gas is hypoxic', () =>
    expect(start(gas(50, 0, 'deco'), gas(10, 70), gas(18, 45))).toEqual([]));

  test('is no way to start a rebreather dive', () =>
    expect(start(gas(50, 0, 'bailout'), gas(10, 70, 'diluent'))).toMatchObject([
      {wanted: 'diluent'},
    ]));
});

describe('a block', () => {
  test.each([
    [profile(20, gas(21, 0, 'travel')), {key: 'role', gas: 0}],
    [profile(20, gas(21, 0, 'bottom', {modLimitM: 0.9})), {key: 'mod', gas: 0}],
    [profile(301, gas(21)), {key: 'plannedDepthM'}],
  ])('names its field: %#', (content, facts) =>
    expect(checkProfile(content)).toEqual([
      {code: 'settingRange', level: 'block', ...facts},
    ]),
  );

  test.each([
    ['GF 70/70', withValues(profile(20), {gfLow: 70, gfHigh: 70})],
    ['a MOD of 1 m', profile(20, gas(21, 0, 'bottom', {modLimitM: 1}))],
    ['300 m', profile(300, gas(5, 90))],
    ['any depth with no gases', profile(0)],
    ['gases with no known depth', profile(null, gas(21))],
  ])('is not raised for %s', (_, content) =>
    expect(
      checkProfile(content).filter(({level}) => level === 'block'),
    ).toEqual([]),
  );

  test('for a GF that is text says nothing of the order', () => {
    for (const values of [
      {gfLow: '80', gfHigh: 70},
      {gfLow: 80, gfHigh: '70'},
    ]) {
      expect(checkProfile(withValues(profile(20), values))).toMatchObject([
        {code: 'settingRange'},
      ]);
    }
  });

  test('is raised for an impossible mix, and not for a dangerous one', () =>
    expect(
      [gas(60, 50), gas(60)].map(only =>
        checkProfile(profile(30, only)).some(isBlock),
      ),
    ).toEqual([true, false]));

  test('on a diluent’s mix leaves it a diluent with no figures, which still needs a bailout', () => {
    const partial = validParts(profile(30, gas(60, 50, 'diluent'), gas(21)));
    expect(partial.gases.map(isKnownGas)).toEqual([false, true]);
    expect(knownWarnings(partial)).toMatchObject([{code: 'noBailout'}]);
    expect(gasReports(partial).map(Boolean)).toEqual([false, true]);
  });

  test('on one gas leaves the warnings of the others', () =>
    expect(
      knownWarnings(validParts(profile(30, gas(36), gas(60, 50, 'deco')))),
    ).toMatchObject([{code: 'modShallow', gas: 0}]));
});

test('with no planned depth, a gas has its band and only the warnings that need no depth', () => {
  const held = profile(null, gas(10, 70));
  const oxygenLoop = withValues(profile(null, gas(100, 0, 'diluent')), {
    setpointHigh: 1,
  });
  expect(found('diluentRich', oxygenLoop)).toEqual([]);
  expect(checkProfile(held)).toMatchObject([{code: 'hypoxic', minDepthM: 8}]);
  expect(gasReports(validParts(held))).toMatchObject([
    {band: {modM: 130}, load: null},
  ]);
});

describe('an accepted warning', () => {
  const at = depthM => checkProfile(profile(depthM, gas(32)));
  const accepted = () => unaccepted(at(34)).map(findingKey);

  test('is stored in the form that earlier releases stored', () =>
    expect(accepted()).toEqual([
      '["modShallow",34,0,"confirm",{"o2":32,"he":0},33]',
    ]));

  test('is not asked again, but a deeper plan is', () =>
    expect([
      unaccepted(at(34), accepted()),
      unaccepted(at(35), accepted()),
    ]).toMatchObject([[], [{depthM: 35}]]));
});

test('a block comes first, then what can kill at once, then what costs margin', () => {
  const order = [
    'modTooDeep',
    'modShallow',
    'noHelium',
    'hypoxic',
    'startGas',
    'ppo2High',
    'depthGap',
    'noBottomGas',
    'diluentRich',
    'gaugeMode',
    'modeConflict',
    'setpointOverLimit',
    'noBailout',
    'density',
    'narcosis',
    'thinMargin',
  ];
  const findings = [
    {code: 'duplicateGas', level: 'caution'},
    ...order.map(code => ({code, level: 'confirm'})).reverse(),
    {code: 'mixInvalid', level: 'block'},
  ];
  expect(redsWorstFirst(findings).map(({code}) => code)).toEqual([
    'mixInvalid',
    ...order,
  ]);
});

test('air and 21/35 are two gases, though their oxygen is the same', () =>
  expect(found('duplicateGas', profile(30, gas(21), gas(21, 35)))).toEqual([]));

test('a gas whose MOD is set above its minimum depth covers no depth', () => {
  const gaps = (...gases) =>
    found('depthGap', profile(90, ...gases)).map(
      ({fromM, toM}) => `${fromM}-${toM}`,
    );
  const to5m = (o2, he) => gas(o2, he, 'deco', {modLimitM: 5});
  expect(gaps(to5m(10, 70))).toEqual(['0-5']);
  expect(gaps(to5m(10, 70), gas(10, 70))).toEqual(['0-8']);
  // 12/65 can be breathed at exactly 5 m.
  expect(gaps(to5m(12, 65), gas(10, 70))).toEqual(['0-5', '5-8']);
});

test('while the ppO2 limit is half typed, a MOD that is set within every limit still warns', () =>
  expect(
    knownWarnings({
      ...profile(20, gas(21, 0, 'bottom', {modLimitM: 18})),
      values: {},
      unknownKeys: ['ppo2Max'],
    }),
  ).toMatchObject([{code: 'modShallow', modM: 18}]));

test('while a deco gas is half typed, the bottom gas still warns, and no gap is claimed', () =>
  expect(
    knownWarnings({
      ...profile(90, gas(10, 70), {role: 'deco'}),
      unknownKeys: [],
    }),
  ).toMatchObject([{code: 'hypoxic'}]));

test('while the deco limit is half typed, a deco gas shows no MOD, not that of the default', () =>
  expect(
    gasReports({
      ...profile(30, gas(50, 0, 'deco')),
      values: {},
      unknownKeys: ['ppo2MaxDeco'],
    }),
  ).toEqual([null]));
