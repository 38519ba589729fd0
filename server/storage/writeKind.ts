import {and, eq, inArray} from 'drizzle-orm';
import {privacyLevels, type Dive, type Route, type Version} from '../../models';
import {mediaRoutes, syncRoutes, uploadRoutes} from '../../protocol/http';
import type {Db} from '../database';
import {media} from '../media/schema';
import {records} from '../sync/schema';

export type WriteKind = 'addition' | 'edit' | 'essential';

export type WriteRequest = {
  route: Route;
  userId: string | undefined;
  query: unknown;
  body: unknown;
};

const batchRoutes: Route[] = Object.values(uploadRoutes);

/** Of a user's POSTs, these keep the account or other divers safe. */
const essentialPosts = /^\/account\/|\/reports$/;

export const isWrite = (route: Route): boolean =>
  route.method !== 'GET' && route !== syncRoutes.pullSamples;

/** The other writes delete, or set one small row such as a like, a block or a session. */
export const storesContent = (route: Route): boolean =>
  batchRoutes.includes(route) ||
  (route.method === 'POST' &&
    route.access === 'user' &&
    !essentialPosts.test(route.path));

const showsLess = (next: Dive, stored: Dive): boolean =>
  privacyLevels.indexOf(next.privacy) < privacyLevels.indexOf(stored.privacy) ||
  next.photoKeys.length < stored.photoKeys.length;

/** A batch is stored whole or not at all, so its most demanding change decides. */
const kindOfBatch = async (
  db: Db,
  ownerId: string,
  changes: Version[],
): Promise<WriteKind> => {
  const rows = await db
    .select({id: records.id, record: records.record})
    .from(records)
    .where(
      and(
        eq(records.ownerId, ownerId),
        inArray(records.kind, [...new Set(changes.map(({kind}) => kind))]),
        inArray(
          records.id,
          changes.map(({id}) => id),
        ),
      ),
    );
  const stored = new Map(rows.map(({id, record}) => [id, record]));
  if (changes.some(({id, record}) => record && !stored.has(id))) {
    return 'addition';
  }
  const onlyRemoves = changes.every(change => {
    const before = stored.get(change.id);
    return (
      !change.record ||
      !before ||
      (change.kind === 'dive' &&
        showsLess(change.record as Dive, before as Dive))
    );
  });
  // Tombstones of records that the server never had would only take room.
  return onlyRemoves && stored.size > 0 ? 'essential' : 'edit';
};

/** For a route that stores content. */
export const kindOfWrite = async (
  db: Db,
  {route, userId, query, body}: WriteRequest & {userId: string},
): Promise<WriteKind> => {
  if (batchRoutes.includes(route)) {
    return kindOfBatch(db, userId, (body as {changes: Version[]}).changes);
  }
  if (route === mediaRoutes.uploadPhoto) {
    const {key} = query as {key: string};
    const isRepeat = and(eq(media.key, key), eq(media.stored, true));
    return (await db.$count(media, isRepeat)) > 0 ? 'essential' : 'addition';
  }
  return 'addition';
};
