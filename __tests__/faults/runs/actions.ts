import fc from 'fast-check';
import {profiles} from './values';

const sometimes = (arbitrary, oneIn = 2) =>
  fc.oneof(
    {weight: oneIn - 1, arbitrary: fc.constant({})},
    {weight: 1, arbitrary},
  );

/** How one computer is built, for the length of a run. */
export const firmware = fc.record({
  slots: fc.constantFrom(5, 8),
  ticks: fc.boolean(),
  singlePrecision: fc.boolean(),
  decoLimit: fc.constantFrom(true, false),
  mtu: fc.constantFrom(247, 247, 247, 23),
});

const firmwareFault = fc.oneof(
  fc.record({
    ignoreKey: fc.constantFrom(
      'gas1.o2',
      'gas1.he',
      'gfHigh',
      'gfLow',
      'brightness',
      'gas2.enabled',
      'gas1.mod',
      'gas6.enabled',
    ),
  }),
  fc.constantFrom(
    {clamp: {key: 'gas1.o2', max: 30}},
    {clamp: {key: 'gfHigh', max: 65}},
    {sideEffects: {'gas1.he': 10}},
    {sideEffects: {diveMode: 'gauge'}},
    {sideEffects: {'gas3.o2': 21, 'gas3.he': 0}},
    {appliesHalf: true},
    {appliesAfterMs: 300},
    {appliesAfterMs: 4500},
    {diveStartsAfterRead: true},
  ),
);

const chunk = fc.oneof(fc.nat(3), fc.nat(15), fc.nat(130));

const linkFault = fc.oneof(
  ...[
    'alterChunkOut',
    'alterChunkIn',
    'repeatChunkOut',
    'repeatChunkIn',
    'loseChunkOut',
    'loseChunkIn',
  ].map(name => fc.record({[name]: chunk})),
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      {silentAtRequest: 1},
      {vanishAfterWrite: true},
      {dropsAtWrite: true},
      {dropsAtWrite: true, appliesAfterMs: 300},
      {outOfRange: true},
      {killedAt: 'writeSettings'},
      {killedAt: 'readSettings'},
    ),
  },
);

const faults = fc
  .tuple(sometimes(firmwareFault, 3), sometimes(linkFault, 3))
  .map(both => Object.assign({}, ...both));

/** How the diver meets a push: whether they agree to what it asks, and look at its outcome. */
const manner = fc.oneof(
  {weight: 6, arbitrary: fc.constant({})},
  {weight: 3, arbitrary: fc.constant({leavesEarly: true})},
  {weight: 1, arbitrary: fc.constant({declines: true})},
);

const gas = (o2, he, role = 'bottom') => ({o2, he, role});

const edit = fc.constantFrom(
  {values: {brightness: 'high'}},
  {values: {brightness: 'low'}},
  {values: {gfHigh: 90}},
  {values: {gfLow: 45}},
  {values: {ppo2Max: 1.2}},
  {values: {compass: 15}},
  {gases: {0: gas(32, 0)}},
  {gases: {0: gas(21, 0)}},
  {gases: {0: gas(40, 0)}},
  {gases: {1: gas(50, 0, 'deco')}},
  {gases: {1: null}},
);

const byHand = fc.constantFrom(
  {'gas1.o2': 36, 'gas1.he': 0, 'gas1.mod': 28},
  {'gas1.o2': 28},
  {'gas2.enabled': true},
  {gfHigh: 80},
  {gfLow: 35},
  {brightness: 'medium'},
  {diveMode: 'oc'},
  {compass: 3},
);

const profile = fc.constantFrom(...Object.keys(profiles));

/** A command that calls the model's method of that name. */
const action = (name, ...arbitraries) =>
  fc.tuple(...arbitraries).map(inputs => ({
    check: model => model.can(name),
    run: (model, {clock}) => clock.settle(model.act(name, inputs)),
    toString: () => {
      const shown = inputs
        .map(input => JSON.stringify(input))
        .filter(text => text !== '{}');
      return `${name}(${shown.join(', ').replaceAll('"', '')})`;
    },
  }));

const push = action('push', profile, faults, manner);
const send = action('send', faults, manner);
const undo = action('undo', faults, manner);

export const actions = [
  push,
  push,
  action('retry', faults, manner),
  action('edit', edit),
  action('edit', edit),
  send,
  send,
  action('discard'),
  undo,
  undo,
  action('read', sometimes(linkFault)),
  action('accept'),
  action('restart'),
  action('changeByHand', byHand),
  action('pushFromOtherPhone', profile),
];
