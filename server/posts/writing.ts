import {and, eq, notExists, type SQL} from 'drizzle-orm';
import {isAchievementCode} from '../../diving/community';
import {postFault, type PostDraft} from '../../models';
import type {UserRow} from '../accounts/schema';
import {idTaken, requireRow} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import {announce} from '../live/events';
import {releasePhotos, setPhotos} from '../media/uses';
import {isPostShownTo} from '../privacy';
import {spots} from '../spots/schema';
import {dives} from '../sync/schema';
import {storeChanges} from '../sync/store';
import {posts, reports} from './schema';

const checkDraft = async (tx: Db, author: UserRow, draft: PostDraft) => {
  const {kind, spotId, achievement} = draft;
  const fault = postFault(draft);
  if (fault) {
    throw new Refusal(400, fault);
  }
  if (achievement !== null && !isAchievementCode(achievement)) {
    throw new Refusal(400, 'badRequest', 'body.achievement: is unknown');
  }
  if (kind === 'spot' && author.accountType !== 'shop') {
    throw new Refusal(403, 'shopsOnly');
  }
  if (spotId && (await tx.$count(spots, eq(spots.id, spotId))) === 0) {
    throw new Refusal(404, 'spotGone');
  }
};

/** A post can't link a private dive. With consent, it is made public by an edit that phones will pull. */
export const shareDive = async (
  context: Context,
  ownerId: string,
  diveId: string,
  mayMakePublic: boolean,
): Promise<void> => {
  const isThis = and(eq(dives.ownerId, ownerId), eq(dives.id, diveId));
  const {record} = await requireRow(
    'diveNotOnServer',
    context.db.select().from(dives).where(isThis),
  );
  if (record.privacy !== 'private') {
    return;
  }
  if (!mayMakePublic) {
    throw new Refusal(409, 'divePrivate');
  }
  await storeChanges(context, ownerId, 'dive', [
    {
      kind: 'dive',
      id: record.id,
      basedOn: record.updatedAt,
      updatedAt: context.now().toISOString(),
      record: {...record, privacy: 'public'},
    },
  ]);
};

/** Sent again after a lost reply, a draft replaces its post, unless someone has reported that. */
export const storePost = async (
  tx: Db,
  author: UserRow,
  draft: PostDraft,
  createdAt: string,
): Promise<void> => {
  await checkDraft(tx, author, draft);
  const isOwn = and(eq(posts.id, draft.id), eq(posts.authorId, author.id));
  const reported = tx
    .select()
    .from(reports)
    .where(eq(reports.postId, draft.id));
  const [stored] = await tx
    .insert(posts)
    .values({...draft, authorId: author.id, createdAt})
    .onConflictDoUpdate({
      target: posts.id,
      set: draft,
      setWhere: and(isOwn, notExists(reported)),
    })
    .returning({id: posts.id});
  if (stored) {
    await setPhotos(tx, author.id, draft.photoKeys, {
      holder: 'post',
      holderId: draft.id,
    });
  } else if ((await tx.$count(posts, isOwn)) === 0) {
    throw idTaken();
  }
};

/** Deletes the post that meets the condition, with its photos. */
export const dropPost = async (
  tx: Db,
  condition: SQL | undefined,
): Promise<void> => {
  const dropped = await requireRow(
    'postGone',
    tx.delete(posts).where(condition).returning(),
  );
  await releasePhotos(tx, {holder: 'post', holderId: dropped.id});
  await announce(tx, dropped.id, {type: 'gone'});
};

type PostRow = typeof posts.$inferSelect;

const selectShown = (db: Db, id: string, viewerId: string | null) =>
  db
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), isPostShownTo(viewerId)));

export const requirePost = (
  db: Db,
  id: string,
  viewerId: string | null,
): Promise<PostRow> => requireRow('postGone', selectShown(db, id, viewerId));

/** Locks a post that the viewer may see, so that its counts and their events keep one order. */
export const lockPost: typeof requirePost = (tx, id, viewerId) =>
  requireRow('postGone', selectShown(tx, id, viewerId).for('no key update'));
