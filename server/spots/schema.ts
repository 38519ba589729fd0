import {doublePrecision, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {users} from '../accounts/schema';

export const spots = pgTable(
  'spots',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    depthMinM: doublePrecision().notNull(),
    depthMaxM: doublePrecision().notNull(),
    description: text().notNull(),
    /** Null once its author has left, and others' dives or posts still name it. */
    createdBy: uuid().references(() => users.id, {onDelete: 'set null'}),
  },
  table => [index().on(table.createdBy), index().on(table.lat)],
);
