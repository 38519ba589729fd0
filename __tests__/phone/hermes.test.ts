import fc from 'fast-check';
import {t} from 'i18next';
import {
  createFrameDecoder,
  deviceIdFor,
  encodeFrame,
  newId,
  splitIntoChunks,
} from '../../protocol';
import '../../translation';

const decode = (bytes, mtu) => {
  const decoder = createFrameDecoder();
  return splitIntoChunks(bytes, mtu).map(decoder.push).pop().frame;
};

test('these tests run on the polyfills, not on Node’s own', () => {
  expect(TextDecoder[Symbol.for('expo.builtin')]).toBe(true);
  expect(Object.keys(crypto)).toEqual(['getRandomValues']);
  expect(AbortSignal.timeout).toBeUndefined();
});

test('any text survives a frame, wherever its chunks end', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', size: 'medium'}),
      fc.integer({min: 4, max: 247}),
      (serial, mtu) => {
        expect(decode(encodeFrame({serial}), mtu)).toEqual({serial});
      },
    ),
    {seed: 7, numRuns: 300},
  );
});

test('bytes that are not UTF-8 are garbled, not replaced', () => {
  const bytes = encodeFrame({serial: 'é'});
  bytes[bytes.indexOf(0xa9)] = 0x41;
  expect(() => decode(bytes, 247)).toThrow('garbled');
});

test('ids are random, and a computer’s id is the one that Node derives', () => {
  expect(new Set(Array.from({length: 100}, newId)).size).toBe(100);
  expect(deviceIdFor('diver', {model: 'handset', serial: 'H-2041'})).toBe(
    '5570b76a-df44-5e1b-a66c-ca3de2a1d3bf',
  );
});

test('plurals work', () => {
  expect([1, 2].map(count => t('photos.overLimit', {max: 10, count}))).toEqual([
    expect.stringContaining('1 was not added'),
    expect.stringContaining('2 were not added'),
  ]);
});
