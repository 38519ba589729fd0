import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {userReference} from '../accounts/schema';
import {instant} from '../database/columns';

export const media = pgTable(
  'media',
  {
    key: uuid().primaryKey(),
    ownerId: userReference(),
    /** False while a dive names the photo and its upload is still to come. */
    stored: boolean().notNull().default(false),
    /** Of its file. Null until it is stored, or until housekeeping has measured it. */
    bytes: integer(),
    /** The dive that it is deleted with, even after an edit dropped it. */
    diveId: uuid(),
    /** When it was last uploaded, attached or dropped. */
    touchedAt: instant().notNull().defaultNow(),
    /** Served to nobody, and waiting for its file to be removed. */
    trashed: boolean().notNull().default(false),
  },
  table => [
    index().on(table.ownerId, table.diveId),
    index()
      .on(table.key)
      .where(sql`trashed`),
    index('media_awaited')
      .on(table.ownerId)
      .where(sql`not stored`),
    index('media_unmeasured')
      .on(table.key)
      .where(sql`stored and bytes is null`),
  ],
);

export const photoHolders = ['dive', 'post', 'ticket'] as const;

/** What each photo is attached to. The holder belongs to the photo's owner. */
export const photoUses = pgTable(
  'photo_uses',
  {
    key: uuid()
      .notNull()
      .references(() => media.key, {onDelete: 'cascade'}),
    holder: text({enum: photoHolders}).notNull(),
    holderId: uuid().notNull(),
  },
  table => [
    primaryKey({columns: [table.key, table.holder, table.holderId]}),
    index().on(table.holderId),
  ],
);
