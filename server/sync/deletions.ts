import {eq} from 'drizzle-orm';
import {users} from '../accounts/schema';
import {hashToken} from '../accounts/sessions';
import type {Db} from '../database';
import {purgedAccounts} from './schema';

export const rememberPurge = async (db: Db, userId: string): Promise<void> => {
  const idHash = hashToken(userId);
  await db.insert(purgedAccounts).values({idHash}).onConflictDoNothing();
};

export const wasDeleted = async (db: Db, userId: string): Promise<boolean> => {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  const isPurged = eq(purgedAccounts.idHash, hashToken(userId));
  return user
    ? user.deletedAt !== null
    : (await db.$count(purgedAccounts, isPurged)) > 0;
};
