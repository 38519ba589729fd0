import {sql} from 'drizzle-orm';
import {
  bigserial,
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import {userReference} from '../accounts/schema';

export const follows = pgTable(
  'follows',
  {followerId: userReference(), followeeId: userReference()},
  table => [
    primaryKey({columns: [table.followerId, table.followeeId]}),
    index().on(table.followeeId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userReference(),
    blockedId: userReference(),
    seq: bigserial({mode: 'number'}).notNull(),
  },
  table => [
    primaryKey({columns: [table.blockerId, table.blockedId]}),
    index().on(table.blockedId),
  ],
);

export const shops = pgTable('shops', {
  userId: userReference().primaryKey(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  services: text().array().notNull(),
  website: text(),
});

/** A month of one diver's totals, as the public sees them or as followers do. */
export const monthTotals = pgTable(
  'month_totals',
  {
    ownerId: userReference(),
    privacy: text({enum: ['public', 'followers']}).notNull(),
    /** As 2026-05. */
    month: text().notNull(),
    /** Set by a trigger on `dives` when a shared dive in or near the month changes. */
    stale: boolean().notNull().default(true),
    dives: integer().notNull().default(0),
    bottomSec: doublePrecision().notNull().default(0),
    deepestM: doublePrecision().notNull().default(0),
  },
  table => [
    primaryKey({columns: [table.ownerId, table.month, table.privacy]}),
    index('month_totals_stale')
      .on(table.ownerId)
      .where(sql`stale`),
  ],
);
