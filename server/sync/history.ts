import {and, desc, eq, lt} from 'drizzle-orm';
import type {UserRow} from '../accounts/schema';
import type {Db} from '../database';
import {pastHeads} from './schema';

/** A head is the number of an account's latest change. A phone that is further behind compares all its records, which costs only time. */
const headsKept = 1000;

type Owner = Pick<UserRow, 'id' | 'changeSeq'>;

/** Call it before the owner's `changeSeq` moves on. */
export const rememberHead = async (db: Db, owner: Owner): Promise<void> => {
  const isOwn = eq(pastHeads.ownerId, owner.id);
  const oldestKept = db
    .select({seq: pastHeads.seq})
    .from(pastHeads)
    .where(isOwn)
    .orderBy(desc(pastHeads.seq))
    .offset(headsKept)
    .limit(1);
  await db.delete(pastHeads).where(and(isOwn, lt(pastHeads.seq, oldestKept)));
  await db.insert(pastHeads).values({ownerId: owner.id, seq: owner.changeSeq});
};

/** False for a number that was given out after the backup that this database came from. */
export const remembersHead = async (
  db: Db,
  {id, changeSeq}: Owner,
  seen: number,
): Promise<boolean> =>
  seen === 0 ||
  seen === changeSeq ||
  (await db.$count(
    pastHeads,
    and(eq(pastHeads.ownerId, id), eq(pastHeads.seq, seen)),
  )) > 0;
