import {and, eq, isNull, sql} from 'drizzle-orm';
import type {FastifyRequest} from 'fastify';
import type {User} from '../../models';
import {derivedId} from '../../protocol';
import {accountRoutes, sessionIdOf} from '../../protocol/http';
import {removeUserContent} from '../community/removal';
import {writeAs} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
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

const sessionOf = (request: FastifyRequest): string =>
  sessionIdOf(bearerOf(request) ?? '');

const signInMethods = async (db: Db, userId: string) => {
  const rows = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(sql`${passkeys.createdAt} nulls first`, passkeys.id);
  const isLinked = eq(appleIdentities.userId, userId);
  return {
    passkeys: rows.length,
    passkeyList: rows.map(({id, createdAt, lastUsedAt}) => ({
      // A credential's own id may be too long for a path.
      id: derivedId('passkey', id),
      credentialId: id,
      createdAt: createdAt?.toISOString() ?? null,
      lastUsedAt: lastUsedAt?.toISOString() ?? null,
    })),
    apple: (await db.$count(appleIdentities, isLinked)) > 0,
  };
};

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
  serve(accountRoutes.signOut, ({request}) => endSession(sessionOf(request)));
  serve(accountRoutes.endSession, ({params}) => endSession(params.id));
  serve(accountRoutes.signInMethods, ({user}) => signInMethods(db, user.id));
  serve(accountRoutes.removePasskey, ({user, params, request}) =>
    writeAs(db, user.id, async tx => {
      const {passkeyList, apple} = await signInMethods(tx, user.id);
      const passkey = passkeyList.find(({id}) => id === params.id);
      if (!passkey) {
        throw new Refusal(404, 'missing');
      }
      if (passkeyList.length === 1 && !apple) {
        throw new Refusal(403, 'forbidden', 'This is the last way to sign in');
      }
      await tx.delete(passkeys).where(eq(passkeys.id, passkey.credentialId));
      // All of them, since a thief may have signed in again with a passkey of their own.
      const isOther = sql`${sessions.id} is distinct from ${sessionOf(request)}`;
      await tx
        .delete(sessions)
        .where(and(eq(sessions.userId, user.id), isOther));
      return {};
    }),
  );
  serve(accountRoutes.deleteAccount, async ({user}) => {
    await closeAccount(context, user.id);
    return {};
  });
  serve(accountRoutes.accountExists, async ({params}) => {
    const isOpen = and(eq(users.id, params.id), isNull(users.deletedAt));
    return {exists: (await db.$count(users, isOpen)) > 0};
  });
};
