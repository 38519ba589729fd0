// A clock ticks, so the app keeps how far it is from the phone's. That figure
// stays the same, and is written and verified like any setting.

import moment from 'moment';
import type {SettingValues} from '../../models';
import {clockFormat} from '../input/days';

/** Whole minutes by which the computer is ahead. */
export const clockKey = 'clockOffsetMin';

/** A clock that is no further out than this counts as right. */
const clockToleranceMin = 2;

/** The values as read, with the offset in place of a `clock` that is a time. */
export const withClockOffset = (values: SettingValues): SettingValues => {
  const {clock, ...others} = values;
  // Both are taken as UTC, so that a change to summer time between them doesn't count.
  const time = moment.utc(String(clock), clockFormat, true);
  const aheadMin = time.diff(moment().utc(true), 'minutes', true);
  return time.isValid()
    ? {
        ...others,
        [clockKey]:
          Math.abs(aheadMin) > clockToleranceMin ? Math.round(aheadMin) : 0,
      }
    : values;
};

/** The values to write, with the time in place of the offset. */
export const withClockTime = (values: SettingValues): SettingValues => {
  const {[clockKey]: aheadMin, ...others} = values;
  return aheadMin === undefined
    ? values
    : {
        ...others,
        clock: moment()
          .utc(true)
          .add(Number(aheadMin), 'minutes')
          .format(clockFormat),
      };
};
