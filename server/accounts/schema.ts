import {sql} from 'drizzle-orm';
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

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey(),
    onboarded: boolean().notNull().default(false),
    displayName: text().notNull().default(''),
    accountType: text({enum: accountTypes}).notNull().default('diver'),
    experienceLevel: text({enum: experienceLevels})
      .notNull()
      .default('beginner'),
    certCount: integer().notNull().default(0),
    units: text({enum: unitSystems}).notNull().default('metric'),
    language: text({enum: languages}),
    createdAt: instant().notNull().defaultNow(),
    /** Set from the moment of deletion until the purge. */
    deletedAt: instant(),
    /** Keeps the account out of the community. Its logbook still syncs. */
    suspended: boolean().notNull().default(false),
    /** The number of this user's latest synced change. */
    changeSeq: bigint({mode: 'number'}).notNull().default(0),
  },
  table => [
    index('users_suspended')
      .on(table.id)
      .where(sql`suspended`),
  ],
);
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
    /** `sessionIdOf` its token. A format 1 session gets it at its next use. */
    id: uuid().unique(),
    userId: userReference(),
    expiresAt: instant().notNull(),
  },
  table => [index().on(table.userId)],
);

export const challenges = pgTable('challenges', {
  value: text().primaryKey(),
  purpose: text().notNull(),
  /** The signed-in user who asked, or the id that a new user will get. */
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
    /** These tell an account's passkeys apart. Formats 1 and 2 kept neither. */
    createdAt: instant(),
    lastUsedAt: instant(),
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
