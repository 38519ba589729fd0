import {
  bigint,
  doublePrecision,
  foreignKey,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  diveSources,
  privacyLevels,
  type AnyRecord,
  type Dive,
  type RecordKind,
  type Sample,
  type Stamps,
} from '../../models';
import {userReference} from '../accounts/schema';
import {instant} from '../database/columns';

/** The latest version of every synced record, tombstones included. */
export const records = pgTable(
  'records',
  {
    ownerId: userReference(),
    kind: text().$type<RecordKind>().notNull(),
    id: uuid().notNull(),
    seq: bigint({mode: 'number'}).notNull(),
    updatedAt: instant().notNull(),
    /** Null is a tombstone. */
    record: jsonb().$type<AnyRecord>(),
    /** Null if it was last written before fields had stamps. */
    stamps: jsonb().$type<Stamps>(),
  },
  table => [
    primaryKey({columns: [table.ownerId, table.kind, table.id]}),
    index().on(table.ownerId, table.seq),
  ],
);

/** The numbers that an account's latest change has had before. */
export const pastHeads = pgTable(
  'past_heads',
  {ownerId: userReference(), seq: bigint({mode: 'number'}).notNull()},
  table => [primaryKey({columns: [table.ownerId, table.seq]})],
);

/** All that stays of a purged account, so that its other phones erase their copy. */
export const purgedAccounts = pgTable('purged_accounts', {
  idHash: text().primaryKey(),
});

/**
 * The dives that exist, for queries. Phones choose the ids, so an id names a
 * dive only together with its owner.
 */
export const dives = pgTable(
  'dives',
  {
    ownerId: userReference(),
    id: uuid().notNull(),
    privacy: text({enum: privacyLevels}).notNull(),
    source: text({enum: diveSources}).notNull(),
    siteId: uuid(),
    shopId: uuid(),
    /** The clock on the spot, with no zone; it sorts as text. */
    startAt: text().notNull(),
    durationSec: bigint({mode: 'number'}).notNull(),
    maxDepthM: doublePrecision().notNull(),
    sampleCount: integer().notNull(),
    record: jsonb().$type<Dive>().notNull(),
  },
  table => [
    primaryKey({columns: [table.ownerId, table.id]}),
    index().on(table.ownerId, table.startAt),
    index().on(table.siteId, table.startAt),
    index().on(table.shopId, table.startAt),
    index().on(table.privacy, table.startAt),
  ],
);

export const diveSamples = pgTable(
  'dive_samples',
  {
    ownerId: uuid().notNull(),
    diveId: uuid().notNull(),
    samples: json().$type<Sample[]>().notNull(),
  },
  table => [
    primaryKey({columns: [table.ownerId, table.diveId]}),
    foreignKey({
      columns: [table.ownerId, table.diveId],
      foreignColumns: [dives.ownerId, dives.id],
    }).onDelete('cascade'),
  ],
);
