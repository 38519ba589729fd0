import {and, eq, inArray} from 'drizzle-orm';
import {appleIdentities, users} from '../accounts/schema';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import type {AppleIdentity} from './apple';

/** Returns the id of the identity's user, who is `newId` the first time. */
export const findOrCreateAppleUser = (
  {db, now}: Context,
  identity: AppleIdentity,
  newId: string,
): Promise<string> =>
  db.transaction(async tx => {
    await tx.insert(users).values({id: newId, createdAt: now()});
    const [linked] = await tx
      .insert(appleIdentities)
      .values({...identity, userId: newId})
      .onConflictDoUpdate({target: appleIdentities.subject, set: identity})
      .returning();
    const userId = linked?.userId ?? newId;
    if (userId !== newId) {
      await tx.delete(users).where(eq(users.id, newId));
    }
    return userId;
  });

/** An account has one Apple ID, and an Apple ID one account. */
export const addAppleId = async (
  tx: Db,
  userId: string,
  identity: AppleIdentity,
): Promise<void> => {
  const isThisId = eq(appleIdentities.subject, identity.subject);
  // Whoever once tried Apple's button and left Onboarding has an empty account in the way.
  const holder = tx
    .select({id: appleIdentities.userId})
    .from(appleIdentities)
    .where(isThisId);
  await tx
    .delete(users)
    .where(and(inArray(users.id, holder), eq(users.onboarded, false)));
  await tx
    .insert(appleIdentities)
    .values({...identity, userId})
    .onConflictDoNothing();
  const linked = await tx
    .update(appleIdentities)
    .set(identity)
    .where(and(isThisId, eq(appleIdentities.userId, userId)))
    .returning();
  if (linked.length === 0) {
    throw new Refusal(409, 'appleIdTaken');
  }
};
