import {withClockOffset, withClockTime} from '../../diving';
import {handset} from './support';

// A new test computer sets the phone's clock to 08:00 on 1 June 2026.
beforeEach(() => {
  handset();
});

test.each([
  ['2026-06-01T09:00:10', 60],
  ['2026-05-31T08:00:00', -1440],
  ['2026-06-01T08:02:40', 3],
  ['2026-06-01T08:02:00', 0],
  ['2026-06-01T07:58:00', 0],
  // Winter time, 151 days before by the clock on the wall.
  ['2026-01-01T08:00:00', -151 * 1440],
])(
  'at 08:00, a clock that reads %s is %d minutes ahead',
  (clock, clockOffsetMin) =>
    expect(withClockOffset({gfLow: 30, clock})).toEqual({
      gfLow: 30,
      clockOffsetMin,
    }),
);

test.each([{}, {clock: 1234}, {clock: '2026-06-01'}])(
  '%j holds no time, and is left as it is',
  values => expect(withClockOffset(values)).toEqual(values),
);

test('the clock is set to the phone’s local time, and undone to as far out as it was', () => {
  expect(withClockTime({clockOffsetMin: 0, gfLow: 30})).toEqual({
    clock: '2026-06-01T08:00:00',
    gfLow: 30,
  });
  expect(withClockTime({clockOffsetMin: 60})).toEqual({
    clock: '2026-06-01T09:00:00',
  });
});

test('no other write sets the clock', () =>
  expect(withClockTime({gfLow: 30})).toEqual({gfLow: 30}));
