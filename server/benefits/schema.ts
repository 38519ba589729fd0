import {
  bigserial,
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {deviceModels, ticketStatuses, type TicketMessage} from '../../models';
import {userReference, users} from '../accounts/schema';
import {instant, isoInstant} from '../database/columns';

const computerColumns = () => ({
  model: text({enum: deviceModels}).notNull(),
  serial: text().notNull(),
  ownerId: userReference(),
});

export const registrations = pgTable(
  'registrations',
  {
    ...computerColumns(),
    /** Null once that account is deleted. The warranty runs on, for the next owner. */
    ownerId: uuid().references(() => users.id, {onDelete: 'set null'}),
    deviceId: uuid().notNull(),
    registeredAt: instant().notNull(),
    /** Stored, so that a changed setting never shortens a running warranty. */
    warrantyEnd: date().notNull(),
    extendedWarranty: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.model, table.serial]}),
    index().on(table.ownerId),
  ],
);

/** Keeps the next sync of a former owner's phone from claiming the computer back. */
export const releases = pgTable('releases', computerColumns(), table => [
  primaryKey({columns: [table.ownerId, table.model, table.serial]}),
]);

export const offers = pgTable('offers', {
  id: uuid().primaryKey(),
  title: text().notNull(),
  body: text().notNull(),
  validUntil: date().notNull(),
  deviceModels: text({enum: deviceModels}).array().notNull(),
});

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey(),
    seq: bigserial({mode: 'number'}).notNull(),
    ...computerColumns(),
    deviceId: uuid().notNull(),
    subject: text().notNull(),
    message: text().notNull(),
    photoKeys: uuid().array().notNull(),
    priority: boolean().notNull(),
    status: text({enum: ticketStatuses}).notNull().default('open'),
    thread: jsonb().$type<TicketMessage[]>().notNull().default([]),
    answer: text(),
    createdAt: isoInstant().notNull(),
  },
  table => [
    index().on(table.ownerId, table.seq),
    index().on(table.status, table.seq),
  ],
);
