import {
  and,
  desc,
  eq,
  isNull,
  lt,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type {FailureCode, Paged} from '../../models';
import {users} from '../accounts/schema';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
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

type Selection<Row> = {
  where: (condition: SQL | undefined) => {
    orderBy: (order: SQL) => {limit: (count: number) => PromiseLike<Row[]>};
  };
};

/** A page of the rows that meet the condition, from the highest `seq` down. */
export const newestPage = async <Row extends {seq: number}>(
  selection: Selection<Row>,
  {seq}: {seq: Column},
  {cursor, limit}: {cursor?: string; limit: number},
  condition?: SQL,
): Promise<Paged<Row>> => {
  const rows = await selection
    .where(and(condition, cursor ? lt(seq, Number(cursor)) : undefined))
    .orderBy(desc(seq))
    .limit(limit + 1);
  return asPage(rows, limit, row => row.seq);
};

/** The query's first row. Without one, the reply is a 404. */
export const requireRow = async <Row>(
  code: FailureCode,
  query: PromiseLike<Row[]>,
  detail?: string,
): Promise<Row> => {
  const [row] = await query;
  if (!row) {
    throw new Refusal(404, code, detail);
  }
  return row;
};

export const idTaken = (): Refusal =>
  new Refusal(409, 'badRequest', 'body.id: is already in use');
