import fc from 'fast-check';
import {readMix, readNumber} from '../../diving';

const bar = {unit: 'bar', min: 1, max: 1.6, decimals: 2};
const metres = {unit: 'm', min: 1, max: 300, decimals: 0};

test.each([
  '1.4',
  '1,4',
  ' 1,40 ',
  '1, 4',
  '１．４',
  '1，4',
  '1.4 bar',
  '1,4BAR',
  '1.400',
  '+1.4',
  '1.4\u00a0ata',
])('a ppO2 of "%s" is 1.4', text =>
  expect(readNumber(text, bar)).toEqual({value: 1.4}),
);

test.each([
  '40',
  '40 m',
  '40M',
  '４０ｍ',
  '40.0',
  '40,',
  '040',
  '40 metres',
  '40 m.',
  '40미터',
])('a depth of "%s" is 40', text =>
  expect(readNumber(text, metres)).toEqual({value: 40}),
);

test.each([
  ['', 'empty'],
  ['130 ft', 'wrongUnit'],
  ['4 0', 'notNumber'],
  ['4o', 'wrongUnit'],
  ['1e2', 'notNumber'],
  ['30-40', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['40,5', 'notWhole'],
  ['1,000', 'ambiguous'],
  ['-40', 'outOfRange'],
])('a depth of "%s" gets the message %s', (text, fault) =>
  expect(readNumber(text, metres).fault).toBe(fault),
);

test('"1,200" is 1.2 only where 1200 would not fit', () => {
  expect(
    readNumber('1,200', {unit: 'min', min: 1, max: 1440, decimals: 1}).fault,
  ).toBe('ambiguous');
  expect(readNumber('1,200', bar)).toEqual({value: 1.2});
});

test('an empty O2 is never air, an empty He is 0, and a fraction asks for a percent', () => {
  expect(readMix('', '').mix).toBeNull();
  expect(readMix('32 %', ' ').mix).toEqual({o2: 32, he: 0});
  expect(readMix('31,8', '').mix).toEqual({o2: 31, he: 0});
  expect(readMix('0.32', '').o2.fault).toBe('notPercent');
});

test('any text gives a number within the rule, or a fault', () => {
  const text = fc.oneof(
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^[-+ .,0-9bar%]{0,8}$/),
  );
  fc.assert(
    fc.property(text, typed => {
      const {value, fault} = readNumber(typed, bar);
      return Boolean(fault) || (value >= 1 && value <= 1.6);
    }),
    {seed: 3, numRuns: 3000},
  );
});
