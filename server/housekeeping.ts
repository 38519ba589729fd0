import {and, lt} from 'drizzle-orm';
import {purgeDeletedAccounts, type RevokeApple} from './accounts/purge';
import {challenges, sessions} from './accounts/schema';
import {dayMs} from './accounts/sessions';
import type {Context} from './context';
import {emptyTrash} from './media/files';
import {media} from './media/schema';
import {isUnused} from './media/uses';

/** Long enough for an edit that still names the photo to come in from another phone. */
const unusedPhotoLifeMs = 30 * dayMs;

/** Safe to run from several servers at once. */
export const runHousekeeping = async (
  context: Context,
  revokeApple?: RevokeApple,
): Promise<void> => {
  const {db} = context;
  const now = context.now();
  await purgeDeletedAccounts(context, revokeApple);
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(challenges).where(lt(challenges.expiresAt, now));
  const longAgo = new Date(now.getTime() - unusedPhotoLifeMs);
  await db
    .update(media)
    .set({trashed: true})
    .where(and(lt(media.touchedAt, longAgo), isUnused(db)));
  await emptyTrash(context);
};
