import {eq} from 'drizzle-orm';
import {accountRoutes} from '../../protocol/http';
import {appleIdentities, users} from '../accounts/schema';
import {grantSession} from '../accounts/sessions';
import type {Context} from '../context';
import type {Serve} from '../http/serve';
import {serveAddingSignIn} from './adding';
import {requireApple, type Apple, type AppleIdentity} from './apple';
import {issueChallenge, consumeChallenge} from './challenges';
import type {Passkeys} from './passkeys';

/** Returns the id of the identity's user, who is `newId` the first time. */
const linkApple = (
  {db, now}: Context,
  identity: AppleIdentity,
  newId: string,
): Promise<string> =>
  db.transaction(async transaction => {
    await transaction.insert(users).values({id: newId, createdAt: now()});
    const [linked] = await transaction
      .insert(appleIdentities)
      .values({...identity, userId: newId})
      .onConflictDoUpdate({target: appleIdentities.subject, set: identity})
      .returning();
    const userId = linked?.userId ?? newId;
    if (userId !== newId) {
      await transaction.delete(users).where(eq(users.id, newId));
    }
    return userId;
  });

export const serveSignIn = (
  serve: Serve,
  context: Context,
  passkeys: Passkeys,
  apple: Apple | null,
): void => {
  serveAddingSignIn(serve, context, passkeys, apple);

  serve(accountRoutes.challenge, async ({body: {purpose}}) => {
    const forApple = purpose === 'apple' && requireApple(apple);
    const challenge = await issueChallenge(context, purpose);
    return {
      challenge: challenge.value,
      options: forApple ? {} : await passkeys.options(challenge),
    };
  });

  serve(accountRoutes.registerPasskey, async ({body}) => {
    const challenge = await consumeChallenge(
      context,
      'register',
      body.challenge,
    );
    const {userId} = challenge;
    await context.db.transaction(async tx => {
      await tx.insert(users).values({id: userId, createdAt: context.now()});
      await passkeys.register(tx, challenge, body.credential);
    });
    return grantSession(context, userId);
  });

  serve(accountRoutes.signInWithPasskey, async ({body}) => {
    const challenge = await consumeChallenge(
      context,
      'passkey',
      body.challenge,
    );
    const userId = await passkeys.verify(challenge, body.credential);
    return grantSession(context, userId);
  });

  serve(accountRoutes.signInWithApple, async ({body}) => {
    const challenge = await consumeChallenge(context, 'apple', body.challenge);
    const identity = await requireApple(apple).verify(
      body,
      challenge.value,
      context.now(),
    );
    const userId = await linkApple(context, identity, challenge.userId);
    return grantSession(context, userId);
  });
};
