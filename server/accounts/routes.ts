import {and, eq, isNull} from 'drizzle-orm';
import type {User} from '../../models';
import {accountRoutes} from '../../protocol/http';
import {removeUserContent} from '../community/removal';
import type {Context} from '../context';
import {Refusal} from '../http/refusal';
import {bearerOf, type Serve} from '../http/serve';
import {appleIdentities, passkeys, sessions, users} from './schema';
import {asUser, endSession} from './sessions';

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
  const change = async (id: string, fields: object): Promise<User> => {
    const [row] = await context.db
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
  serve(accountRoutes.signOut, async ({request}) => {
    await endSession(context, bearerOf(request) ?? '');
    return {};
  });
  serve(accountRoutes.deleteAccount, async ({user}) => {
    await closeAccount(context, user.id);
    return {};
  });
  serve(accountRoutes.accountExists, async ({params}) => {
    const isOpen = and(eq(users.id, params.id), isNull(users.deletedAt));
    return {exists: (await context.db.$count(users, isOpen)) > 0};
  });
};
