import {and, eq, notExists, type SQL} from 'drizzle-orm';
import {isAchievementCode} from '../../diving/community';
import {postFault, type PostDraft} from '../../models';
import type {UserRow} from '../accounts/schema';
import {idTaken, setPhotos} from '../community/shared';
import type {Context} from '../context';
import type {Db} from '../database';
import {Refusal} from '../http/refusal';
import {announce} from '../live/events';
import {releasePhotos} from '../media/uses';
import {isPostShownTo} from '../privacy';
import {spots} from '../spots/schema';
import {dives} from '../sync/schema';
import {storeChanges} from '../sync/store';
import {posts, reports} from './schema';

const checkDraft = async (tx: Db, author: UserRow, draft: PostDraft) => {
  const {kind, diveId, spotId, achievement} = draft;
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
  if (diveId) {
    const [dive] = await tx
      .select({privacy: dives.privacy})
      .from(dives)
      .where(and(eq(dives.ownerId, author.id), eq(dives.id, diveId)));
    if (!dive) {
      throw new Refusal(404, 'diveNotOnServer');
    }
    if (dive.privacy === 'private') {
      throw new Refusal(409, 'divePrivate');
    }
  }
};

/** Makes a private dive public, as an edit that its owner's phones will pull. */
export const makeDivePublic = async (
  context: Context,
  ownerId: string,
  diveId: string,
): Promise<void> => {
  const [dive] = await context.db
    .select({record: dives.record})
    .from(dives)
    .where(and(eq(dives.ownerId, ownerId), eq(dives.id, diveId)));
  if (dive?.record.privacy === 'private') {
    await storeChanges(context, ownerId, 'dive', [
      {
        kind: 'dive',
        id: dive.record.id,
        basedOn: dive.record.updatedAt,
        updatedAt: context.now().toISOString(),
        record: {...dive.record, privacy: 'public'},
      },
    ]);
  }
};

/** Sent again after a lost reply, a draft replaces its post, unless someone has reported that. */
export const storePost = async (
  tx: Db,
  author: UserRow,
  draft: PostDraft,
  createdAt: Date,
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
  const [dropped] = await tx
    .delete(posts)
    .where(condition)
    .returning({id: posts.id});
  if (!dropped) {
    throw new Refusal(404, 'postGone');
  }
  await releasePhotos(tx, {holder: 'post', holderId: dropped.id});
  await announce(tx, dropped.id, {type: 'gone'});
};

export const isShown = (
  postId: string,
  viewerId: string | null = null,
): SQL | undefined => and(eq(posts.id, postId), isPostShownTo(viewerId));

type LockedPost = Pick<
  typeof posts.$inferSelect,
  'authorId' | 'likeCount' | 'commentCount'
>;

/** Locks a post that the viewer may see, so that its counts and their events keep one order. */
export const lockPost = async (
  tx: Db,
  postId: string,
  viewerId: string,
): Promise<LockedPost> => {
  const {authorId, likeCount, commentCount} = posts;
  const [post] = await tx
    .select({authorId, likeCount, commentCount})
    .from(posts)
    .where(isShown(postId, viewerId))
    .for('no key update');
  if (!post) {
    throw new Refusal(404, 'postGone');
  }
  return post;
};
