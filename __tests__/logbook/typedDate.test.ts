import fc from 'fast-check';
import moment from 'moment';
import {readDate, readRangeEnd, readTime} from '../../diving';
import {languages} from '../../models';

const today = '2026-10-15';

test.each([
  ['en', '2026-05-23'],
  ['en', '23/5/2026'],
  ['en', '5/23/26'],
  ['en', ' MAY 23rd,  2026 '],
  ['en', '23 may'],
  ['en', '23-May-26'],
  ['en', '20260523'],
  ['en', '２０２６／５／２３'],
  ['de', '23.05.26'],
  ['de', '23. Mai 2026'],
  ['de', '23.5.'],
  ['de', '23052026'],
  ['fr', 'le 23 mai 2026'],
  ['es', '23 de mayo del 2026'],
  ['it', '23 mag 2026'],
  ['pt', '23 de maio de 2026'],
  ['ko', '2026년 5월 23일'],
  ['ko', '2026. 5. 23.'],
  ['ko', '26.5.23'],
  ['ko', '5월 23일'],
  ['ko', '5/23'],
])('in %s, "%s" is 23 May 2026', (language, text) =>
  expect(readDate(text, language, today)).toEqual({value: '2026-05-23'}),
);

test.each([
  ['fr', '03/04/2026', '2026-04-03'],
  ['en', '3.4.2026', '2026-04-03'],
  ['en', '4/4/2026', '2026-04-04'],
  ['fr', '1er août 2025', '2025-08-01'],
  ['es', '1º de enero de 2026', '2026-01-01'],
  ['en', '24 Dec', '2025-12-24'],
  ['de', '1.2.98', '1998-02-01'],
  ['de', 'Gestern', '2026-10-14'],
  ['fr', 'aujourd’hui', today],
  ['ko', '어제', '2026-10-14'],
])('in %s, "%s" is %s', (language, text, value) =>
  expect(readDate(text, language, today)).toEqual({value}),
);

test('in English 03/04/2026 is ambiguous, and both readings are offered', () =>
  expect(readDate('03/04/2026', 'en', today)).toEqual({
    fault: 'ambiguous',
    readings: ['2026-04-03', '2026-03-04'],
  }));

test.each([
  ['', 'empty'],
  ['soon', 'notDate'],
  ['2026', 'notDate'],
  ['May 2026', 'notDate'],
  ['3 jui 2026', 'notDate'],
  ['29.2.2025', 'noSuchDay'],
  ['31/31/2025', 'noSuchDay'],
  ['1.1.2027', 'future'],
  ['1.1.1026', 'tooEarly'],
])('"%s" is refused as %s', (text, fault) =>
  expect(readDate(text, 'en', today).fault).toBe(fault),
);

test.each(languages)('every date that is shown in %s reads back', language =>
  fc.assert(
    fc.property(
      fc.nat(20_000),
      fc.constantFrom('ll', 'LL'),
      (daysAgo, pattern) => {
        const day = moment.utc(today).subtract(daysAgo, 'days');
        const shown = day.clone().locale(language).format(pattern);
        expect(readDate(shown, language, today)).toEqual({
          value: day.format('YYYY-MM-DD'),
        });
      },
    ),
    {seed: 4, numRuns: 200},
  ),
);

test('any text is a real day or has a fault', () =>
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(...'0123123/.- 년월일', 'may', '2025')}),
      fc.constantFrom(...languages),
      (text, language) => {
        const {value, fault} = readDate(text, language, today);
        return (
          Boolean(fault) || new Date(value).toISOString().startsWith(value)
        );
      },
    ),
    {seed: 5, numRuns: 3000},
  ));

test.each([
  ['9:30', '09:30'],
  ['930', '09:30'],
  ['1430', '14:30'],
  ['14h30', '14:30'],
  ['14.30 Uhr', '14:30'],
  ['2:30 P.M.', '14:30'],
  ['12 am', '00:00'],
  ['오후 2시 30분', '14:30'],
  ['24:00', null],
  ['9:75', null],
  ['9:3', null],
  ['14 pm', null],
])('the time "%s" is %s', (text, time) => expect(readTime(text)).toBe(time));

test('a service sticker’s "05/24" is not taken for 24 May', () => {
  expect(readDate('05/24', 'en', '2027-01-06', true).fault).toBe('notDate');
  expect(readDate('24 May 2024', 'en', '2027-01-06', true).value).toBe(
    '2024-05-24',
  );
});

test('minutes may follow a word for the hour', () => {
  expect(['오후 2시 5분', '9 Uhr 30', '9h5'].map(readTime)).toEqual([
    '14:05',
    '09:30',
    '09:05',
  ]);
});

test.each([
  ['31 Jan', '2027-01-01', '2027-01-31'],
  ['31 Jan', '2020-01-01', '2020-01-31'],
  ['3 Jan', '2025-12-20', '2026-01-03'],
  ['31 Jan', undefined, '2027-01-31'],
  ['30 Nov', undefined, '2026-11-30'],
  ['31 Jan 2026', '2027-01-01', null],
  ['yesterday', '2020-01-01', null],
])(
  'on 6 January 2027, a range to "%s" from %s ends on %s',
  (typed, from, day) =>
    expect(readRangeEnd(typed, 'en', from, '2027-01-06')).toBe(day),
);
