import {and, eq, gt, isNull} from 'drizzle-orm';
import {createHash, randomBytes} from 'node:crypto';
import {userSchema, type User} from '../../models';
import {sessionIdOf, type Grant} from '../../protocol/http';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import {sessions, users, type UserRow} from './schema';

export const dayMs = 24 * 60 * 60 * 1000;

/** Counted from the last use: many divers go a whole winter without a dive. */
const sessionLifeMs = 365 * dayMs;

export const hashToken = (token: string): string =>
  createHash('sha256').update(token).digest('hex');

const sessionKey = (variant: string, token: string): string =>
  hashToken(`${variant}:${token}`);

export const asUser = (row: UserRow): User =>
  userSchema.parse({...row, createdAt: row.createdAt.toISOString()});

/** Null for a token that is unknown, expired or of a deleted account. */
export const authenticate = async (
  {db, now, variant}: Context,
  token: string,
): Promise<UserRow | null> => {
  const isThisSession = eq(sessions.tokenHash, sessionKey(variant, token));
  const [found] = await db
    .select({user: users, id: sessions.id, expiresAt: sessions.expiresAt})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        isThisSession,
        gt(sessions.expiresAt, now()),
        isNull(users.deletedAt),
      ),
    );
  const expiresAt = new Date(now().getTime() + sessionLifeMs);
  if (
    found &&
    (!found.id || Number(expiresAt) - Number(found.expiresAt) > dayMs)
  ) {
    await db
      .update(sessions)
      .set({expiresAt, id: sessionIdOf(token)})
      .where(isThisSession);
  }
  return found?.user ?? null;
};

export const grantSession = async (
  {db, now, variant}: Context,
  userId: string,
): Promise<Grant> => {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  if (!row || row.deletedAt) {
    throw new Refusal(401, 'signInFailed');
  }
  const token = randomBytes(32).toString('base64url');
  await db.insert(sessions).values({
    tokenHash: sessionKey(variant, token),
    id: sessionIdOf(token),
    userId,
    expiresAt: new Date(now().getTime() + sessionLifeMs),
  });
  return {
    token,
    userId,
    user: row.onboarded ? asUser(row) : null,
    serverTime: now().toISOString(),
  };
};
