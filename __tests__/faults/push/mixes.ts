import fc from 'fast-check';
import {virtualModelNames} from '../../../virtual';

const bytesOf = text => new TextEncoder().encode(text);
const request = fc.nat(2);

const garbage = fc.oneof(
  fc.uint8Array({minLength: 1, maxLength: 300}),
  fc
    .constantFrom(
      '{"ok":true}\n',
      '{"ok":false,"err":"range"}\n',
      '{"ok":false,"err":"diving"}\n',
      '{"ok":true}\n{"ok":true}\n',
      '{"settings":{}}\n',
      '{"settings":{"gfLow":',
      'null\n',
      '\n',
      '['.repeat(40),
    )
    .map(bytesOf),
);

const fault = fc.oneof(
  fc.record({silentAtRequest: request}),
  fc.record({
    lateAtRequest: fc.record({
      request,
      delayMs: fc.constantFrom(3000, 4990, 5010, 9000),
    }),
  }),
  fc.record({garbageAtRequest: fc.record({request, bytes: garbage})}),
  fc.record({loseChunkIn: fc.oneof(fc.nat(5), fc.nat(32))}),
  fc.record({loseChunkOut: fc.oneof(fc.nat(10), fc.nat(105))}),
  fc.record({dropAfterBytesIn: fc.nat(700)}),
  fc.record({dropAfterBytesOut: fc.nat(2100)}),
  {
    weight: 3,
    arbitrary: fc.record({
      ignoreKey: fc.constantFrom(
        'gfLow',
        'gfHigh',
        'brightness',
        'gas1.o2',
        'gas2.mod',
        'gas3.enabled',
        'diveMode',
      ),
    }),
  },
  fc.constantFrom(
    {diveStartsAfterRead: true},
    {vanishAfterWrite: true},
    {outOfRange: true},
    {forgetsOnClose: true},
    {correctsOnClose: {'gas1.o2': 21}},
  ),
);
const faults = fc
  .array(fault, {maxLength: 2})
  .map(list => Object.assign({}, ...list));

/** What firmware does when the link closes shows only over a new connection. */
const canBeKnown = ({faults: first, laterFaults}) =>
  !(first.forgetsOnClose || first.correctsOnClose) || !laterFaults.outOfRange;

const target = fc
  .record({
    faults,
    laterFaults: faults,
    state: fc.oneof(
      {weight: 10, arbitrary: fc.constant({})},
      fc.constant({serial: 'X-9999'}),
      fc.constant({diveInProgress: true}),
    ),
  })
  .filter(canBeKnown);

const profile = fc.constantFrom('two', 'five', 'loop', 'timid');

const event = fc.record({
  at: fc.oneof(fc.nat(50), fc.nat(200)),
  act: fc.constantFrom('push', 'push', 'cancel', 'kill', 'signOut', 'read'),
  order: profile,
});

const schedule = fc.record({
  mtu: fc.constantFrom(23, 185, 247),
  order: fc.oneof(
    {weight: 3, arbitrary: profile},
    fc.constantFrom('settings', 'undo'),
  ),
  to: fc.dictionary(fc.constantFrom(...virtualModelNames), target, {
    minKeys: 1,
    maxKeys: 3,
  }),
  events: fc.array(event, {maxLength: 2}),
  failingWrites: fc.oneof(
    {weight: 3, arbitrary: fc.constant([])},
    fc.array(fc.nat(6), {maxLength: 4}),
  ),
});

/** Seeded schedules that mix every kind of fault. */
export const mixedSchedules = (part, count) =>
  fc.sample(schedule, {seed: 1845 + part, numRuns: count, unbiased: true});
