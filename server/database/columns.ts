import {timestamp} from 'drizzle-orm/pg-core';

/** A moment, to the millisecond as in JavaScript, so that cursors are exact. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export const instant = () => timestamp({withTimezone: true, precision: 3});
