import {
  applyChange,
  bestMixes,
  checkProfile,
  deepAdditions,
  deepestPlanM,
  gasBand,
  isRed,
  proposeGas,
  shallowAdditions,
  suggestFixes,
} from '../../diving';
import {feet, gas, limits, profile, withValues} from './support';

const offered = (code, content, units = 'metric') =>
  suggestFixes(
    checkProfile(content).find(
      finding => finding.code === code && isRed(finding),
    ),
    content,
    units,
  );
const plan = plannedDepthM => ({kind: 'depth', plannedDepthM});
const toMix = (o2, he = 0, more = {}) => ({
  kind: 'mix',
  gas: 0,
  mix: {o2, he},
  ...more,
});
const add = (added, first = false) => ({kind: 'add', added, first});
const set = values => ({kind: 'settings', values});
const startOn = index => ({kind: 'moveFirst', gas: index});
const ean50 = (role = 'deco') => gas(50, 0, role, {modLimitM: 21});
const oxygen = gas(100, 0, 'deco');

test.each([
  [
    'one gas is mended while another gas and the GFs stay red',
    'modShallow',
    withValues(profile(36, gas(32), gas(40)), {gfHigh: 100}),
    [plan(33), toMix(30)],
  ],
  [
    'air at 60 m: 18/45, since 21/35 would end the narcosis but stay too rich',
    'narcosis',
    profile(60, gas(21), ean50()),
    [plan(38), toMix(18, 45)],
  ],
  [
    'a deep bailout that turns hypoxic brings a shallow one, after the diluent',
    'narcosis',
    withValues(profile(75, gas(10, 70, 'diluent'), gas(18, 20, 'bailout')), {
      ppo2Max: 1.6,
    }),
    [plan(48), toMix(15, 55, {gas: 1, travel: add(ean50('bailout'))})],
  ],
  [
    'oxygen under a limit of 1 bar has no depth to plan',
    'modShallow',
    withValues(profile(10, gas(100)), {ppo2Max: 1}),
    [toMix(36)],
  ],
  [
    'under 1.1 bar it has 1 m',
    'modShallow',
    withValues(profile(10, gas(100)), {ppo2Max: 1.1}),
    [plan(1), toMix(36)],
  ],
  [
    'GFs out of order are mended while the ppO2 limits are out of order too',
    'settingOrder',
    withValues(profile(20), {gfLow: 80, gfHigh: 70, ppo2MaxDeco: 1.3}),
    [set({gfLow: 70}), set({gfHigh: 80})],
  ],
  [
    '18/45 at a mountain lake: start on EAN50, or 21/35',
    'hypoxic',
    {...profile(50, gas(18, 45), ean50()), altitudeM: 1900},
    [startOn(1), toMix(21, 35)],
  ],
  [
    'the same at 60 m, where every mix needs a travel gas',
    'hypoxic',
    {...profile(60, gas(18, 45), ean50()), altitudeM: 1900},
    [startOn(1)],
  ],
  [
    '18/45 at 75 m: the standard 15/55, starting on the EAN50',
    'modShallow',
    profile(75, gas(18, 45), ean50(), oxygen),
    [plan(67), toMix(15, 55, {travel: startOn(1)})],
  ],
  [
    '18/45 alone at 75 m: 15/55 comes with a travel gas',
    'modShallow',
    profile(75, gas(18, 45)),
    [plan(67), toMix(15, 55, {travel: add(ean50(), true)})],
  ],
  [
    '21/35 at 60 m: 18/45, which needs no travel gas',
    'modShallow',
    profile(60, gas(21, 35)),
    [plan(56), toMix(18, 45)],
  ],
  [
    'EAN36 at 30 m: the standard EAN32 before a computed EAN35',
    'modShallow',
    profile(30, gas(36)),
    [plan(28), toMix(32)],
  ],
  [
    'EAN40 at 28 m: EAN36',
    'modShallow',
    profile(28, gas(40)),
    [plan(25), toMix(36)],
  ],
  [
    'a nitrox with a deco gas stays a nitrox where one will do',
    'modShallow',
    profile(36, gas(32), ean50()),
    [plan(33), toMix(30)],
  ],
  [
    'a trimix stays a trimix',
    'modShallow',
    profile(36, gas(35, 25)),
    [plan(30), toMix(21, 35)],
  ],
  [
    'past every standard mix, a computed one',
    'density',
    profile(125, ean50(), gas(10, 70)),
    [plan(110), toMix(10, 85, {gas: 1})],
  ],
  [
    'an own MOD above the plan can be cleared',
    'modShallow',
    profile(30, gas(32, 0, 'bottom', {modLimitM: 25})),
    [plan(25), {kind: 'clearMod', gas: 0}],
  ],
  [
    'air at 45 m with a deco gas: helium',
    'narcosis',
    profile(45, gas(21), ean50()),
    [plan(38), toMix(21, 35)],
  ],
  [
    'EAN36 at 32 m under a 1.6 limit',
    'ppo2High',
    withValues(profile(32, gas(36)), {ppo2Max: 1.6}),
    [plan(29), toMix(32)],
  ],
  [
    'a rich diluent: a leaner one',
    'diluentRich',
    profile(55, gas(21, 35, 'diluent'), gas(21, 35, 'bailout')),
    [plan(51), toMix(18, 45)],
  ],
  [
    'no bailout reaches 90 m: one is added, and the EAN50 stays',
    'modShallow',
    profile(90, gas(10, 70, 'diluent'), ean50('bailout')),
    [plan(18), add(gas(12, 65, 'bailout'))],
  ],
  [
    '18/0: the 18/45 that was meant, or air',
    'noHelium',
    profile(30, gas(18)),
    [toMix(18, 45), toMix(21)],
  ],
  [
    'a hypoxic start: a travel gas, or a mix that needs none',
    'hypoxic',
    profile(60, gas(15, 55)),
    [add(ean50(), true), toMix(18, 45)],
  ],
  [
    'oxygen first: start on the bottom gas',
    'startGas',
    profile(30, oxygen, gas(21)),
    [startOn(1)],
  ],
  [
    'a gap at the surface: a travel gas, which goes first',
    'depthGap',
    profile(90, gas(10, 70)),
    [add(ean50(), true)],
  ],
  [
    'a gap on the way up: a deco gas, which goes last',
    'depthGap',
    profile(90, gas(10, 70), oxygen),
    [add(ean50())],
  ],
  [
    'a rebreather’s gap: another bailout, after the diluent',
    'depthGap',
    profile(90, gas(10, 70, 'diluent'), gas(12, 65, 'bailout')),
    [add(ean50('bailout'))],
  ],
  [
    'no bottom gas: another role, or air first',
    'noBottomGas',
    profile(20, gas(32, 0, 'deco')),
    [{kind: 'role', gas: 0, role: 'bottom'}, add(gas(21), true)],
  ],
  [
    'no bailout: one more gas, or another role',
    'noBailout',
    profile(20, gas(21, 0, 'diluent'), gas(32, 0, 'deco')),
    [add(gas(21, 0, 'bailout')), {kind: 'role', gas: 1, role: 'bailout'}],
  ],
  [
    'a setpoint over the limit comes down to it',
    'setpointOverLimit',
    withValues(profile(20, gas(21, 0, 'diluent')), {setpointHigh: 1.5}),
    [set({setpointHigh: 1.4})],
  ],
  [
    'GF 40/100 becomes 40/95',
    'thinMargin',
    withValues(profile(20), {gfLow: 40, gfHigh: 100}),
    [set({gfHigh: 95})],
  ],
  [
    'GF 100/100 becomes 45/95',
    'thinMargin',
    withValues(profile(20), {gfLow: 100, gfHigh: 100}),
    [set({gfLow: 45, gfHigh: 95})],
  ],
  [
    'gauge mode becomes open circuit',
    'gaugeMode',
    withValues(profile(20), {diveMode: 'gauge'}),
    [set({diveMode: 'oc'})],
  ],
  [
    'GF 80/70: either figure moves',
    'settingOrder',
    withValues(profile(20), {gfLow: 80, gfHigh: 70}),
    [set({gfLow: 70}), set({gfHigh: 80})],
  ],
  [
    'nothing is guessed for an impossible mix',
    'mixInvalid',
    profile(20, gas(60, 50)),
    [],
  ],
  [
    'nothing is guessed for a limit of 14 bar',
    'settingRange',
    withValues(profile(20), {ppo2MaxDeco: 14}),
    [],
  ],
])('the ways out: %s', (_, code, content, changes) =>
  expect(offered(code, content)).toEqual(changes),
);

test('another mix gets its own MOD and loses the old analysis, and the other gases stay', () =>
  expect(
    applyChange(
      profile(
        30,
        gas(31, 0, 'bottom', {modLimitM: 20, analysedO2: 31.6}),
        ean50(),
      ),
      toMix(28),
    ).gases,
  ).toEqual([gas(28), ean50()]));

test('a gas stops being right where its first red warning begins', () => {
  const deepest = (only, units = 'metric') =>
    deepestPlanM(only, gasBand(only, [only], limits), limits, units);
  // The diluent's MOD is 106 m and that of air is 56 m.
  expect([
    deepest(gas(12, 65, 'diluent')),
    deepest(gas(21)),
    deepest(gas(32)),
    deepest(gas(32), 'imperial'),
  ]).toEqual([97, 38, 33, feet(108)]);
});

describe('the best mixes', () => {
  const best = (content, index = 0) =>
    Object.values(bestMixes(content, index)).map(
      mix => mix && `${mix.o2}/${mix.he}`,
    );

  test('have helium in steps of five or none, and no nitrox where it is red', () =>
    expect([30, 31, 45].map(depthM => best(profile(depthM, gas(21))))).toEqual([
      ['35/0', null],
      ['34/0', '34/5'],
      [null, '25/35'],
    ]));

  test('are only for a gas that is breathed at the bottom', () => {
    const content = profile(
      40,
      gas(21, 0, 'bailout'),
      ean50('bailout'),
      oxygen,
    );
    expect([1, 2, -1].flatMap(index => best(content, index))).toEqual(
      Array(6).fill(null),
    );
  });

  test('keep the deep bailout leaner than the other bailouts, and nothing else', () => {
    const content = profile(
      20,
      gas(21),
      gas(21, 0, 'bailout'),
      gas(32, 0, 'bailout'),
      ean50('bailout'),
    );
    expect([best(content, 1)[0], best(content, 0)[0]]).toEqual([
      '31/0',
      '40/0',
    ]);
  });

  test('get helium as soon as the END rounds to over 30 m', () =>
    expect(best(profile(30.5, gas(21)))[1]).toBe('34/5'));

  test('do not exist where even heliox is too dense, or 5% oxygen too rich', () => {
    expect(best(profile(250, gas(10, 70)))).toEqual([null, null]);
    expect(best(withValues(profile(200, gas(10, 70)), {ppo2Max: 1}))).toEqual([
      null,
      null,
    ]);
  });
});

test('the gases for the way up are the usual ones that are not yet carried, the diluent’s mix included', () =>
  expect(
    shallowAdditions(
      profile(40, gas(21, 0, 'diluent'), ean50('bailout')),
      'metric',
      false,
    )
      .map(({added}) => `${added.o2}/${added.he}`)
      .join(' '),
  ).toBe('100/0 80/0 32/0 36/0 40/0 35/25 21/35 18/45 21/0'));

test.each([
  [
    '15/55 at 68 m, though it needs a travel gas and 18/45 is only a metre short',
    profile(68),
    add(gas(15, 55)),
  ],
  ['a computed mix past the standard ones', profile(125), add(gas(10, 85))],
  ['air, to begin with', profile(18), add(gas(21))],
  [
    'a bottom gas for a set that has none',
    profile(45, ean50()),
    add(gas(21, 35), true),
  ],
  [
    'a hypoxic trimix at 90 m, never a mix that is toxic there',
    profile(90),
    add(gas(12, 65)),
  ],
  [
    'the deep bailout that a rebreather lacks',
    profile(90, gas(10, 70, 'diluent'), ean50('bailout')),
    add(gas(12, 65, 'bailout')),
  ],
  [
    'a shallow bailout once the deep one is there',
    profile(40, gas(21, 35, 'diluent'), gas(21, 35, 'bailout')),
    add(ean50('bailout')),
  ],
  [
    'a third deco gas without helium down to 60 m',
    profile(60, gas(18, 45), ean50(), oxygen),
    add(gas(80, 0, 'deco')),
  ],
  [
    'and with helium past 60 m',
    profile(61, gas(18, 45), ean50(), oxygen),
    add(gas(35, 25, 'deco')),
  ],
  [
    'a travel gas for 18/45 at a mountain lake',
    {...profile(50, gas(18, 45)), altitudeM: 1900},
    add(ean50(), true),
  ],
])('Add gas proposes %s', (_, content, addition) =>
  expect(proposeGas(content, 'metric')).toEqual(addition),
);

test.each([250, 300])(
  'at %p m, where no mix suits, only the standard ones are proposed',
  depthM =>
    expect(
      deepAdditions(profile(depthM), 'bottom').map(({added}) => added.o2),
    ).toStrictEqual([21, 21, 18, 15, 12, 10]),
);

test('3 ft is never offered, since a plan is at least 1 m deep', () =>
  expect(
    offered(
      'modShallow',
      withValues(profile(10, gas(100)), {ppo2Max: 1.1}),
      'imperial',
    ),
  ).toEqual([toMix(36)]));
