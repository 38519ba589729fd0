// What a run is drawn from: computers, profiles, fills, edits and faults.

import fc from 'fast-check';
import {analysed} from './gases';

const oneOf = fc.constantFrom;

/** Mostly left out. */
export const seldom = (arbitrary, oneIn) =>
  fc.oneof({weight: oneIn - 1, arbitrary: fc.constant(undefined)}, arbitrary);

export const flag = oneIn => seldom(fc.constant(true), oneIn);

const feet = count => count * 0.3048;

const firmware = fc.record({
  slots: seldom(oneOf(2, 8), 3),
  ticks: flag(3),
  singlePrecision: flag(3),
  clockOffsetMin: seldom(oneOf(60, -15), 3),
});

/** The diver's computers by model, each with how it is built. */
export const kit = oneOf(
  ['handset', 'olderHandset'],
  ['handset', 'olderHandset'],
  ['handset', 'olderHandset'],
  ['handset', 'rebreather'],
  ['olderHandset', 'hud'],
  ['rebreather', 'hud'],
  ['handset', 'olderHandset', 'rebreather'],
  ['handset', 'rebreather', 'hud'],
).chain(names =>
  fc.record(Object.fromEntries(names.map(name => [name, firmware]))),
);

/** A mix, perhaps analysed a little richer, and perhaps with a MOD of the diver's own. */
const gas = (role, mixes, ownMods) =>
  fc
    .tuple(
      oneOf(...mixes),
      seldom(oneOf(0.2, 0.9), 4),
      seldom(oneOf(...ownMods), 3),
    )
    .map(([[o2, he = 0], over, modLimitM]) => ({
      ...(over && o2 < 100 ? analysed({o2: o2 + over, he}) : {o2, he}),
      role,
      ...(modLimitM && {modLimitM}),
    }));

const nitrox = gas('bottom', [[21], [27], [32], [36]], [30, feet(111)]);
const trimix = gas(
  'bottom',
  [
    [18, 45],
    [21, 35],
    [15, 55],
  ],
  [60, feet(200)],
);
const ean50 = gas('deco', [[50]], [21, feet(70)]);
const oxygen = gas('deco', [[100], [80]], [6, feet(22)]);
const diluent = gas('diluent', [[21], [18, 45]], [50]);
const bailout = gas('bailout', [[21, 35], [32], [50]], [21, feet(111)]);

const settings = fc.record(
  {
    gfLow: oneOf(20, 40),
    gfHigh: oneOf(40, 60, 80, 90, 99),
    ppo2MaxDeco: oneOf(1.6, 1.6, 1.5),
    brightness: oneOf('high', 'low'),
  },
  {requiredKeys: []},
);

const plan = (depths, ...gases) =>
  fc.record({
    plannedDepthM: oneOf(...depths),
    altitudeM: seldom(fc.constant(1900), 4),
    gases: fc.tuple(...gases),
    values: fc
      .tuple(settings, oneOf(1.4, 1.4, 1.3, 1.2))
      .map(([values, ppo2Max]) => ({...values, ppo2Max})),
  });

const nitroxDepths = [18, 30, feet(100), feet(110)];

export const profile = fc.oneof(
  {weight: 3, arbitrary: plan(nitroxDepths, nitrox)},
  plan(nitroxDepths, nitrox, ean50),
  plan([45, feet(200)], trimix, ean50),
  plan([45, 60], trimix, ean50, oxygen),
  plan([30, feet(130)], diluent, bailout),
  plan([30, 45], diluent, bailout, bailout),
  plan([18]),
  fc.constant({plannedDepthM: 18, gases: [], values: {brightness: 'high'}}),
);

/** `off` is how far the analysis lies from the gas on the sheet, in points of O2. */
const entry = fc.record({
  off: fc.option(oneOf(-4.1, -0.4, -0.1, 0, 0.2, 0.6, 0.9, 1.8, 4.1), {
    nil: undefined,
    freq: 3,
  }),
  he: seldom(oneOf(0, 30.4), 8),
  togglesCarried: flag(3),
  modCleared: flag(12),
});

export const entries = fc.array(entry, {minLength: 1, maxLength: 3});

export const fillDepthM = seldom(oneOf(18, 40, feet(100)), 4);

export const edit = fc.oneof(
  oneOf(
    {brightness: 'high'},
    {brightness: 'low'},
    {gfHigh: 90},
    {gfHigh: 40},
    {gfLow: 45},
    {ppo2Max: 1.2},
    {ppo2Max: 1.4},
    {waterType: 'fresh'},
    {compass: 15},
  ),
  fc.record({gas1: nitrox}),
  fc.record({gas2: fc.option(fc.oneof(ean50, bailout), {freq: 3})}),
);

export const byHand = oneOf(
  {'gas1.o2': 36, 'gas1.he': 0, 'gas1.mod': 28},
  {'gas1.o2': 28},
  {'gas1.mod': 25},
  {'gas1.mod': 56},
  {'gas2.enabled': true},
  {'gas2.enabled': false},
  {gfHigh: 80},
  {gfLow: 35},
  {ppo2Max: 1.2},
  {brightness: 'medium'},
  {diveMode: 'oc'},
  {compass: 3},
);

const firmwareFault = fc.oneof(
  fc.record({
    ignoreKey: oneOf(
      'gas1.o2',
      'gas1.he',
      'gas1.mod',
      'gas2.enabled',
      'gas6.enabled',
      'gfHigh',
      'ppo2Max',
      'brightness',
    ),
  }),
  oneOf(
    {clamp: {key: 'gas1.o2', max: 30}},
    {clamp: {key: 'gfHigh', max: 65}},
    {sideEffects: {'gas1.he': 10}},
    {sideEffects: {diveMode: 'gauge'}},
    {sideEffects: {'gas2.o2': 21, 'gas2.he': 0}},
    {appliesHalf: true},
    {appliesAfterMs: 300},
    {appliesAfterMs: 4500},
    {diveStartsAfterRead: true},
  ),
  oneOf(
    {forgetsOnClose: true},
    {correctsOnClose: {'gas1.o2': 21, 'gas1.he': 0}},
    {correctsOnClose: {gfHigh: 70}},
  ),
);

const chunk = fc.oneof(fc.nat(3), fc.nat(15), fc.nat(130));

const linkFault = fc.oneof(
  ...['alter', 'repeat', 'lose'].flatMap(kind => [
    fc.record({[`${kind}ChunkOut`]: chunk}),
    fc.record({[`${kind}ChunkIn`]: chunk}),
  ]),
  {
    weight: 6,
    arbitrary: oneOf(
      {silentAtRequest: 1},
      {vanishAfterWrite: true},
      {awayAfterReadBack: true},
      {dropsAtWrite: true},
      {dropsAtWrite: true, appliesAfterMs: 300},
      {outOfRange: true},
      {killedAt: 'writeSettings'},
      {killedAt: 'readSettings'},
    ),
  },
);

export const faults = {
  firmware: seldom(firmwareFault, 3),
  link: seldom(linkFault, 3),
};
