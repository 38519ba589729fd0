import {bigint, index, pgTable} from 'drizzle-orm/pg-core';
import {userReference} from '../accounts/schema';

/**
 * An account's rows add up to what it stores. Triggers append one for each change,
 * which takes no lock; the migration `count_storage` names the tables that count.
 */
export const storageUsage = pgTable(
  'storage_usage',
  {
    ownerId: userReference(),
    dataBytes: bigint({mode: 'number'}).notNull(),
    photoBytes: bigint({mode: 'number'}).notNull(),
  },
  table => [index().on(table.ownerId)],
);
