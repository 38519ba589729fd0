import {and, eq, inArray} from 'drizzle-orm';
import {communityLimits} from '../../models';
import {accountRoutes} from '../../protocol/http';
import {appleIdentities, passkeys, users} from '../accounts/schema';
import {writeAs} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {requireApple, type Apple, type AppleIdentity} from './apple';
import {
  consumeChallenge,
  issueChallenge,
  notAccepted,
  type Challenge,
} from './challenges';
import type {Passkeys} from './passkeys';

/** An account has one Apple ID, and an Apple ID one account. */
const addAppleId = async (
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

/** Lets a signed-in user add another way in, so that a lost passkey strands no logbook. */
export const serveAddingSignIn = (
  serve: Serve,
  context: Context,
  webAuthn: Passkeys,
  apple: Apple | null,
): void => {
  const {db, now} = context;

  const withChallenge = async (
    userId: string,
    purpose: 'addPasskey' | 'addApple',
    value: string,
    add: (challenge: Challenge) => Promise<void>,
  ) => {
    try {
      const challenge = await consumeChallenge(context, purpose, value);
      if (challenge.userId !== userId) {
        throw notAccepted('The challenge is of another user');
      }
      await add(challenge);
      return {};
    } catch (error) {
      // A 401 would sign the diver out, though only the new proof is at fault.
      throw error instanceof Refusal && error.code === 'signInFailed'
        ? new Refusal(403, 'signInNotAdded', error.detail)
        : error;
    }
  };

  serve(accountRoutes.accountChallenge, async ({body: {purpose}, user}) => {
    const forApple = purpose === 'addApple' && requireApple(apple);
    const challenge = await issueChallenge(context, purpose, user.id);
    return {
      challenge: challenge.value,
      options: forApple ? {} : await webAuthn.options(challenge),
    };
  });

  serve(accountRoutes.addPasskey, ({body, user}) =>
    withChallenge(user.id, 'addPasskey', body.challenge, challenge =>
      writeAs(db, user.id, async tx => {
        const most = communityLimits.passkeys;
        if ((await tx.$count(passkeys, eq(passkeys.userId, user.id))) >= most) {
          throw notAccepted(`An account has at most ${most} passkeys`);
        }
        await webAuthn.register(tx, challenge, body.credential);
      }),
    ),
  );

  serve(accountRoutes.addApple, ({body, user}) =>
    withChallenge(user.id, 'addApple', body.challenge, async ({value}) => {
      const identity = await requireApple(apple).verify(body, value, now());
      await writeAs(db, user.id, tx => addAppleId(tx, user.id, identity));
    }),
  );
};
