import {eq} from 'drizzle-orm';
import {communityLimits} from '../../models';
import {accountRoutes} from '../../protocol/http';
import {passkeys, users} from '../accounts/schema';
import {grantSession} from '../accounts/sessions';
import {writeAs} from '../community/shared';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import type {Serve} from '../http/serve';
import {requireApple, type Apple} from './apple';
import {addAppleId, findOrCreateAppleUser} from './appleIds';
import {consumeChallenge, issueChallenge, notAccepted} from './challenges';
import type {Passkeys} from './passkeys';

/** Adds a way to sign in. A 401 would sign the diver out, though only the new proof is at fault. */
const adding = (add: () => Promise<void>) =>
  add().then(
    () => ({}),
    error => {
      throw error instanceof Refusal && error.code === 'signInFailed'
        ? new Refusal(403, 'signInNotAdded', error.detail)
        : error;
    },
  );

export const serveSignIn = (
  serve: Serve,
  context: Context,
  webAuthn: Passkeys,
  apple: Apple | null,
): void => {
  const {db, now} = context;

  const challengeFor = async (purpose: string, userId?: string) => {
    const forApple =
      ['apple', 'addApple'].includes(purpose) && requireApple(apple);
    const challenge = await issueChallenge(context, purpose, userId);
    return {
      challenge: challenge.value,
      options: forApple ? {} : await webAuthn.options(challenge),
    };
  };
  serve(accountRoutes.challenge, ({body}) => challengeFor(body.purpose));
  serve(accountRoutes.accountChallenge, ({body, user}) =>
    challengeFor(body.purpose, user.id),
  );

  serve(accountRoutes.registerPasskey, async ({body}) => {
    const challenge = await consumeChallenge(context, 'register', body);
    await db.transaction(async tx => {
      await tx.insert(users).values({id: challenge.userId, createdAt: now()});
      await webAuthn.register(tx, challenge, body.credential);
    });
    return grantSession(context, challenge.userId);
  });

  serve(accountRoutes.signInWithPasskey, async ({body}) => {
    const challenge = await consumeChallenge(context, 'passkey', body);
    // One transaction, so that a passkey that is being removed opens no session.
    return db.transaction(async tx => {
      const userId = await webAuthn.verify(tx, challenge, body.credential);
      return grantSession({...context, db: tx}, userId);
    });
  });

  serve(accountRoutes.signInWithApple, async ({body}) => {
    const {userId} = await consumeChallenge(context, 'apple', body);
    const identity = await requireApple(apple).verify(body, now());
    return grantSession(
      context,
      await findOrCreateAppleUser(context, identity, userId),
    );
  });

  serve(accountRoutes.addPasskey, ({body, user: {id}}) =>
    adding(async () => {
      const challenge = await consumeChallenge(context, 'addPasskey', body, id);
      await writeAs(db, id, async tx => {
        const most = communityLimits.passkeys;
        if ((await tx.$count(passkeys, eq(passkeys.userId, id))) >= most) {
          throw notAccepted(`An account has at most ${most} passkeys`);
        }
        await webAuthn.register(tx, challenge, body.credential);
      });
    }),
  );

  serve(accountRoutes.addApple, ({body, user: {id}}) =>
    adding(async () => {
      await consumeChallenge(context, 'addApple', body, id);
      const identity = await requireApple(apple).verify(body, now());
      await writeAs(db, id, tx => addAppleId(tx, id, identity));
    }),
  );
};
