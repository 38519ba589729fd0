import {and, eq, isNull, lt, type Column, type SQL} from 'drizzle-orm';
import type {Paged} from '../../models';
import {users} from '../accounts/schema';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';

export const authorColumns = {
  id: users.id,
  displayName: users.displayName,
  accountType: users.accountType,
};

/**
 * A transaction that holds the user's row. It can't overtake the deletion of
 * the account or of a dive, and counts towards the user's limits stay true.
 */
export const writeAs = <Value>(
  db: Db,
  userId: string,
  work: (tx: Db) => Promise<Value>,
): Promise<Value> =>
  db.transaction(async tx => {
    const [held] = await tx
      .select({id: users.id})
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .for('no key update');
    if (!held) {
      throw new Refusal(401, 'signedOut');
    }
    return work(tx);
  });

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
