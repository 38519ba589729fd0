import {customType, timestamp} from 'drizzle-orm/pg-core';

/** A moment, to the millisecond as in JavaScript, so that cursors are exact. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export const instant = () => timestamp({withTimezone: true, precision: 3});

/** The same column, read and written as the ISO text that replies carry. */
export const isoInstant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: text => new Date(text).toISOString(),
});
