import {eq, isNotNull} from 'drizzle-orm';
import {removeUserContent} from '../community/removal';
import type {Context} from '../context';
import {loggable} from '../http/refusal';
import {emptyTrash} from '../media/files';
import {media} from '../media/schema';
import {rememberPurge} from '../sync/deletions';
import {appleIdentities, users} from './schema';
import {dayMs} from './sessions';

export type RevokeApple = (refreshToken: string) => Promise<void>;

/** How long Apple may hold up a purge. The promise to the user is 30 days. */
const revokeRetryMs = 25 * dayMs;

/** Files go first: once the rows are gone, nothing would name them. */
export const purgeAccount = async (
  context: Context,
  userId: string,
): Promise<void> => {
  await context.db
    .update(media)
    .set({trashed: true})
    .where(eq(media.ownerId, userId));
  await emptyTrash(context);
  await context.db.transaction(async db => {
    await removeUserContent({...context, db}, userId);
    await rememberPurge(db, userId);
    await db.delete(users).where(eq(users.id, userId));
  });
};

/** One that fails is tried again at the next run. */
export const purgeDeletedAccounts = async (
  context: Context,
  revokeApple?: RevokeApple,
): Promise<void> => {
  const deleted = await context.db
    .select({
      id: users.id,
      deletedAt: users.deletedAt,
      refreshToken: appleIdentities.refreshToken,
    })
    .from(users)
    .leftJoin(appleIdentities, eq(appleIdentities.userId, users.id))
    .where(isNotNull(users.deletedAt));
  for (const {id, deletedAt, refreshToken} of deleted) {
    try {
      const waitedMs = Number(context.now()) - Number(deletedAt);
      if (refreshToken) {
        await revokeApple?.(refreshToken).catch(error => {
          if (waitedMs < revokeRetryMs) {
            throw error;
          }
        });
      }
      await purgeAccount(context, id);
    } catch (error) {
      context.log.error({...loggable(error), userId: id}, 'purge failed');
    }
  }
};
