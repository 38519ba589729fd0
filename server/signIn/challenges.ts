import {and, eq} from 'drizzle-orm';
import {randomBytes, randomUUID} from 'node:crypto';
import {challenges} from '../accounts/schema';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';

export const challengeLifeMs = 5 * 60 * 1000;

export type Challenge = typeof challenges.$inferSelect;

export const issueChallenge = async (
  {db, now}: Context,
  purpose: string,
  userId: string = randomUUID(),
): Promise<Challenge> => {
  const challenge = {
    value: randomBytes(32).toString('base64url'),
    purpose,
    userId,
    expiresAt: new Date(now().getTime() + challengeLifeMs),
  };
  await db.insert(challenges).values(challenge);
  return challenge;
};

export const notAccepted = (detail: string): Refusal =>
  new Refusal(401, 'signInFailed', detail);

/** Uses it up, whether or not the sign-in then succeeds. `userId` is the signed-in caller's. */
export const consumeChallenge = async (
  {db, now}: Context,
  purpose: string,
  proof: {challenge: string},
  userId?: string,
): Promise<Challenge> => {
  const [challenge] = await db
    .delete(challenges)
    .where(
      and(
        eq(challenges.value, proof.challenge),
        eq(challenges.purpose, purpose),
      ),
    )
    .returning();
  if (!challenge || challenge.expiresAt <= now()) {
    throw notAccepted('The challenge is unknown, used or expired');
  }
  if (userId && userId !== challenge.userId) {
    throw notAccepted('The challenge is of another user');
  }
  return challenge;
};
