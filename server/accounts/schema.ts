import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  accountTypes,
  experienceLevels,
  languages,
  unitSystems,
} from '../../models';
import {instant} from '../database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  onboarded: boolean().notNull().default(false),
  displayName: text().notNull().default(''),
  accountType: text({enum: accountTypes}).notNull().default('diver'),
  experienceLevel: text({enum: experienceLevels}).notNull().default('beginner'),
  certCount: integer().notNull().default(0),
  units: text({enum: unitSystems}).notNull().default('metric'),
  language: text({enum: languages}),
  createdAt: instant().notNull().defaultNow(),
  /** Set from the moment of deletion until the purge. */
  deletedAt: instant(),
  /** The number of this user's latest synced change. */
  changeSeq: bigint({mode: 'number'}).notNull().default(0),
});
export type UserRow = typeof users.$inferSelect;

/** A column for a user's id. The purge deletes the row with its user. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types
export const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: userReference(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

export const challenges = pgTable('challenges', {
  value: text().primaryKey(),
  purpose: text().notNull(),
  /** The id that a registration will give its new user. */
  userId: uuid().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: text().primaryKey(),
    userId: userReference(),
    /** COSE, in base64url. */
    publicKey: text().notNull(),
    counter: bigint({mode: 'number'}).notNull(),
  },
  table => [index().on(table.userId)],
);

export const appleIdentities = pgTable('apple_identities', {
  userId: userReference().primaryKey(),
  /** Apple's `sub`. Null once the account is deleted, so it can start afresh. */
  subject: text().unique(),
  /** Kept only to revoke it when the account is deleted. */
  refreshToken: text().notNull(),
});
