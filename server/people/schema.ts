import {
  bigserial,
  doublePrecision,
  index,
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
