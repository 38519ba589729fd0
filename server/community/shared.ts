import {
  and,
  eq,
  isNull,
  lt,
  notInArray,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type {Paged} from '../../models';
import {users} from '../accounts/schema';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import {photoUses} from '../media/schema';
import {attachPhotos, type Holder} from '../media/uses';
import {shops} from '../people/schema';

const shopName = sql`(
  select ${shops.name} from ${shops}
  where ${shops.userId} = ${users.id} and ${users.accountType} = 'shop')`;

export const authorColumns = {
  id: users.id,
  displayName: sql<string>`coalesce(${shopName}, ${users.displayName})`,
  accountType: users.accountType,
};

/**
 * A transaction that locks the user's row. It can't overtake the deletion of
 * the account or of a dive, and counts towards the user's limits stay true.
 */
export const writeAs = <Value>(
  db: Db,
  userId: string,
  work: (tx: Db, user: {suspended: boolean}) => Promise<Value>,
): Promise<Value> =>
  db.transaction(async tx => {
    const [user] = await tx
      .select({suspended: users.suspended})
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .for('no key update');
    if (!user) {
      throw new Refusal(401, 'signedOut');
    }
    return work(tx, user);
  });

/** `writeAs` for whatever reaches other divers, which a suspended account may not do. */
export const publishAs = <Value>(
  db: Db,
  userId: string,
  work: (tx: Db) => Promise<Value>,
): Promise<Value> =>
  writeAs(db, userId, (tx, {suspended}) => {
    if (suspended) {
      throw new Refusal(403, 'suspended');
    }
    return work(tx);
  });

/** Leaves a post or a ticket with just these photos, also when it is sent again. */
export const setPhotos = async (
  tx: Db,
  ownerId: string,
  keys: string[],
  holder: Holder,
): Promise<void> => {
  await tx
    .delete(photoUses)
    .where(
      and(
        eq(photoUses.holder, holder.holder),
        eq(photoUses.holderId, holder.holderId),
        notInArray(photoUses.key, keys),
      ),
    );
  await attachPhotos(tx, ownerId, keys, holder);
};

export const before = (seq: Column, cursor?: string): SQL | undefined =>
  cursor ? lt(seq, Number(cursor)) : undefined;

/** Takes one row more than the limit, which tells that a page follows. */
export const asPage = <Row>(
  rows: Row[],
  limit: number,
  cursorOf: (row: Row) => string | number,
): Paged<Row> => {
  const last = rows[limit - 1];
  return {
    items: rows.slice(0, limit),
    next: last && rows.length > limit ? String(cursorOf(last)) : null,
  };
};

export const withIsoDate = <Row extends {createdAt: Date}>(
  row: Row,
): Omit<Row, 'createdAt'> & {createdAt: string} => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export const idTaken = (): Refusal =>
  new Refusal(409, 'badRequest', 'body.id: is already in use');
