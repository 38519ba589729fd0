import {and, eq, isNull} from 'drizzle-orm';
import type {User} from '../../models';
import {accountRoutes, sessionIdOf} from '../../protocol/http';
import {removeUserContent} from '../community/removal';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import {bearerOf, type Serve} from '../http/serve';
import {appleIdentities, passkeys, sessions, users} from './schema';
import {asUser} from './sessions';

/** Ends every way in and hides the content. The purge does the rest. */
const closeAccount = (context: Context, userId: string): Promise<void> =>
  context.db.transaction(async db => {
    await db
      .update(users)
      .set({deletedAt: context.now()})
      .where(eq(users.id, userId));
    await db.delete(sessions).where(eq(sessions.userId, userId));
    await db.delete(passkeys).where(eq(passkeys.userId, userId));
    await db
      .update(appleIdentities)
      .set({subject: null})
      .where(eq(appleIdentities.userId, userId));
    await removeUserContent({...context, db}, userId);
  });

export const serveAccounts = (serve: Serve, context: Context): void => {
  const {db} = context;
  const endSession = async (id: string) => {
    await db.delete(sessions).where(eq(sessions.id, id));
    return {};
  };
  const change = async (id: string, fields: object): Promise<User> => {
    const [row] = await db
      .update(users)
      .set({...fields, onboarded: true})
      .where(eq(users.id, id))
      .returning();
    if (!row) {
      throw new Refusal(401, 'signedOut');
    }
    return asUser(row);
  };

  serve(accountRoutes.onboard, ({user, body}) => change(user.id, body));
  serve(accountRoutes.editAccount, ({user, body}) => change(user.id, body));
  serve(accountRoutes.signOut, ({request}) =>
    endSession(sessionIdOf(bearerOf(request) ?? '')),
  );
  serve(accountRoutes.endSession, ({params}) => endSession(params.id));
  serve(accountRoutes.signInMethods, async ({user: {id}}) => ({
    passkeys: await db.$count(passkeys, eq(passkeys.userId, id)),
    apple:
      (await db.$count(appleIdentities, eq(appleIdentities.userId, id))) > 0,
  }));
  serve(accountRoutes.deleteAccount, async ({user}) => {
    await closeAccount(context, user.id);
    return {};
  });
  serve(accountRoutes.accountExists, async ({params}) => {
    const isOpen = and(eq(users.id, params.id), isNull(users.deletedAt));
    return {exists: (await db.$count(users, isOpen)) > 0};
  });
};
