import {and, eq, gt, inArray, lte} from 'drizzle-orm';
import type {ParsedInput, RecordKind, RouteReply} from '../../models';
import {
  firstPage,
  maxChangesPerPage,
  type syncRoutes,
} from '../../protocol/http';
import type {UserRow} from '../accounts/schema';
import {asUser} from '../accounts/sessions';
import type {Context} from '../context';
import type {Db} from '../database';
import {media, photoUses} from '../media/schema';
import {remembersHead} from './history';
import {records} from './schema';
import {asVersion} from './store';

type Pull = typeof syncRoutes.pullChanges;

const maxMissingPhotos = 1000;

const missingPhotosOf = (db: Db, ownerId: string) =>
  db
    .select({key: media.key, diveId: photoUses.holderId})
    .from(media)
    .innerJoin(photoUses, eq(photoUses.key, media.key))
    .where(
      and(
        eq(media.ownerId, ownerId),
        eq(media.stored, false),
        eq(media.trashed, false),
        eq(photoUses.holder, 'dive'),
      ),
    )
    .limit(maxMissingPhotos);

export const pullPage = async (
  {db, now}: Context,
  user: UserRow,
  {after, seen = 0, ids}: ParsedInput<Pull>['query'],
  kind?: RecordKind,
): Promise<RouteReply<Pull>> => {
  const head = user.changeSeq;
  const rows = await db
    .select()
    .from(records)
    .where(
      and(
        eq(records.ownerId, user.id),
        gt(records.seq, after),
        // Nothing newer than `head`, or the phone would not notice that a restore lost it.
        lte(records.seq, head),
        kind && eq(records.kind, kind),
        ids && inArray(records.id, ids),
      ),
    )
    .orderBy(records.seq)
    .limit(maxChangesPerPage + 1);
  const page = firstPage(rows);
  const more = page.length < rows.length;
  return {
    changes: page.map(asVersion),
    cursor: page.at(-1)?.seq ?? after,
    more,
    head,
    restored: after > head || !(await remembersHead(db, user, seen)),
    missingPhotos: more ? [] : await missingPhotosOf(db, user.id),
    user: asUser(user),
    serverTime: now().toISOString(),
  };
};
