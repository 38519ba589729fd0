import moment from 'moment';

export const dayFormat = 'YYYY-MM-DD';
/** A local time, with no zone. */
export const clockFormat = 'YYYY-MM-DDTHH:mm:ss';

/** The phone's own day, or one so many days after it. */
export const localDay = (daysAhead = 0): string =>
  moment().add(daysAhead, 'days').format(dayFormat);
