import fc from 'fast-check';
import {Failure} from '../../models';
import {
  createFrameDecoder,
  encodeFrame,
  frameLimits,
  OversizedDive,
  parseReading,
  splitIntoChunks,
} from '../../protocol';
import {VirtualComputer} from '../../virtual';

const bytesOf = text => new TextEncoder().encode(text);
const anyMtu = fc.integer({min: 4, max: 300});

/** The frame, the failure's code, or 'waiting'. Anything else thrown fails the test. */
const decode = (
  bytes,
  mtu = 247,
  onDive = undefined,
  parse = frame => frame,
) => {
  const decoder = createFrameDecoder(onDive);
  try {
    for (const chunk of splitIntoChunks(bytes, mtu)) {
      const whole = decoder.push(chunk);
      if (whole) {
        return parse(whole.frame);
      }
    }
    return 'waiting';
  } catch (error) {
    expect(error).toBeInstanceOf(Failure);
    return error.code;
  }
};

const {settings} = new VirtualComputer('handset').answer({op: 'readSettings'});
const reading = changes =>
  decode(
    encodeFrame({settings: {...settings, ...changes}}),
    247,
    undefined,
    parseReading,
  );

test('a frame survives any chunk size, even one that ends inside a character', () => {
  fc.assert(
    fc.property(
      fc.dictionary(fc.string(), fc.string({unit: 'grapheme'})),
      anyMtu,
      (frame, mtu) => {
        expect(JSON.stringify(decode(encodeFrame(frame), mtu))).toBe(
          JSON.stringify(frame),
        );
      },
    ),
    {seed: 11, numRuns: 500},
  );
});

test('any bytes give a value or a named failure', () => {
  const sound = encodeFrame({settings});
  const mutated = fc
    .array(fc.tuple(fc.nat(sound.length - 1), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    })
    .map(changes =>
      changes.reduce((bytes, [at, byte]) => bytes.with(at, byte), sound),
    );
  const jsonish = fc
    .stringMatching(/^[[\]{}",:0-9a-z\\.\n-]{0,60}$/)
    .map(bytesOf);
  fc.assert(
    fc.property(
      fc.oneof(
        fc.uint8Array({maxLength: 400}),
        mutated,
        jsonish,
        fc.jsonValue().map(encodeFrame),
      ),
      anyMtu,
      fc.boolean(),
      (bytes, mtu, dives) => {
        const result = decode(
          bytes,
          mtu,
          dives ? () => {} : undefined,
          parseReading,
        );
        expect(['waiting', 'garbled', 'replyTooLarge', 'reading']).toContain(
          result.serial ? 'reading' : result,
        );
      },
    ),
    {seed: 12, numRuns: 5000},
  );
});

test.each([
  ['a string', '{"settings":"', 'x'],
  ['a number', '{"settings":', '1'],
  ['blanks', '{', ' '],
  ['a list', '{"settings":[', '0,'],
])('%s without end is refused at the size limit', (_, opening, filler) => {
  const endless = size =>
    bytesOf(opening + filler.repeat(size / filler.length));
  expect(decode(endless(frameLimits.settingsBytes - 100))).toBe('waiting');
  expect(decode(endless(frameLimits.settingsBytes))).toBe('replyTooLarge');
});

test('nesting of 16 is taken and 17 is refused', () => {
  const nested = depth => bytesOf(`${'['.repeat(depth)}${']'.repeat(depth)}\n`);
  expect([Array.isArray(decode(nested(16))), decode(nested(17))]).toEqual([
    true,
    'replyTooLarge',
  ]);
});

test('dives are handed over one by one and not kept, so only a single dive has a size limit', () => {
  const dive = {notes: 'x'.repeat(frameLimits.diveBytes / 2)};
  let count = 0;
  expect(
    decode(encodeFrame({dives: [dive, dive, dive]}), 247, () => count++),
  ).toEqual({dives: []});
  expect(count).toBe(3);
  const sent = [];
  decode(
    encodeFrame({dives: [{index: 7, a: dive, b: dive}, {index: 8}]}),
    247,
    each => sent.push(each),
  );
  expect(sent).toStrictEqual([
    new OversizedDive({index: 7, start: undefined}),
    {index: 8},
  ]);
  expect(
    decode(encodeFrame({dives: [Array(4).fill(dive)]}), 247, () => {}),
  ).toBe('replyTooLarge');
});

test('a reading that does not say whether a dive is running is no reading', () => {
  expect(
    [undefined, 'false', 0].map(diveInProgress => reading({diveInProgress})),
  ).toEqual(['garbled', 'garbled', 'garbled']);
});

test('a gas table with a hole is no reading', () => {
  expect(reading({'gas3.enabled': undefined})).toBe('garbled');
});

test('an unknown setting is kept, an unknown structure is ignored, and an unknown model is "other"', () => {
  const {model, values} = reading({
    model: 'console',
    compassOn: true,
    sensors: {cells: 3},
  });
  expect([model, values.compassOn, values.sensors, values.serial]).toEqual([
    'other',
    true,
    undefined,
    undefined,
  ]);
});
