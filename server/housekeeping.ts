import {and, inArray, isNotNull, lt, sum} from 'drizzle-orm';
import {purgeDeletedAccounts, type RevokeApple} from './accounts/purge';
import {challenges, sessions, users} from './accounts/schema';
import {dayMs} from './accounts/sessions';
import type {Context} from './context';
import {emptyTrash, measurePhotos} from './media/files';
import {media} from './media/schema';
import {isUnused} from './media/uses';
import {storageUsage} from './storage/schema';

/** Long enough for an edit that still names the photo to come in from another phone. */
const unusedPhotoLifeMs = 30 * dayMs;

/** Deleting rows writes the database's log, up to twice their size, before it frees anything. */
const purgeIfRoom = async (
  context: Context,
  revokeApple?: RevokeApple,
): Promise<void> => {
  const {db, diskSpace, log} = context;
  const deleted = db
    .select({id: users.id})
    .from(users)
    .where(isNotNull(users.deletedAt));
  const [held] = await db
    .select({bytes: sum(storageUsage.dataBytes)})
    .from(storageUsage)
    .where(inArray(storageUsage.ownerId, deleted));
  if (2 * Number(held?.bytes) < (await diskSpace()).spareBytes) {
    await purgeDeletedAccounts(context, revokeApple);
  } else {
    log.error(
      'the disk is too full to purge more than the photos of deleted accounts',
    );
    await db
      .update(media)
      .set({trashed: true})
      .where(inArray(media.ownerId, deleted));
  }
};

/** Safe to run from several servers at once. */
export const runHousekeeping = async (
  context: Context,
  revokeApple?: RevokeApple,
): Promise<void> => {
  const {db} = context;
  const now = context.now();
  if ((await context.diskSpace()).spareBytes <= 0) {
    return;
  }
  await purgeIfRoom(context, revokeApple);
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(challenges).where(lt(challenges.expiresAt, now));
  const longAgo = new Date(now.getTime() - unusedPhotoLifeMs);
  await db
    .update(media)
    .set({trashed: true})
    .where(and(lt(media.touchedAt, longAgo), isUnused(db)));
  await emptyTrash(context);
  await measurePhotos(context);
};
