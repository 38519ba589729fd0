import {and, eq} from 'drizzle-orm';
import type {Route} from '../../models';
import {
  benefitRoutes,
  mediaRoutes,
  postRoutes,
  spotRoutes,
  syncRoutes,
} from '../../protocol/http';
import type {Context} from '../context';
import {diskFull, Refusal} from '../http/refusal';
import {media} from '../media/schema';
import {megabyte} from './disk';
import {usageOf} from './usage';

/** An account that has reached its quota can still correct what it holds. */
const editShare = 1.1;

/** Sync checks its own batches. Other writes delete, or set one small row such as a like. */
const routesThatAdd: Route[] = [
  postRoutes.publish,
  postRoutes.comment,
  spotRoutes.addSpot,
  benefitRoutes.openTicket,
  benefitRoutes.replyToTicket,
];

const overQuota = (quota: string): Refusal =>
  new Refusal(403, 'quotaExceeded', `An account holds up to ${quota}`);

/** Throws if the disk's reserve or the account's quota leaves no room for it. */
export const checkRoom = async (
  {db, settings, diskSpace}: Context,
  userId: string,
  what: 'addition' | 'photo' | 'edit',
): Promise<void> => {
  if ((await diskSpace()).isLow) {
    throw diskFull();
  }
  const {ACCOUNT_DATA_MB, ACCOUNT_PHOTOS_MB} = settings;
  const {dataBytes, photoBytes} = await usageOf(db, userId);
  if (what === 'photo' && photoBytes >= ACCOUNT_PHOTOS_MB * megabyte) {
    throw overQuota(`${ACCOUNT_PHOTOS_MB} MB of photos`);
  }
  const share = what === 'edit' ? editShare : 1;
  if (dataBytes >= share * ACCOUNT_DATA_MB * megabyte) {
    throw overQuota(`${ACCOUNT_DATA_MB} MB of data`);
  }
};

export const checkRoomForRoute = async (
  context: Context,
  route: Route,
  userId: string | undefined,
  query: unknown,
): Promise<void> => {
  const writes = route.method !== 'GET' && route !== syncRoutes.pullSamples;
  if (writes && (await context.diskSpace()).spareBytes <= 0) {
    throw diskFull();
  }
  if (userId && routesThatAdd.includes(route)) {
    await checkRoom(context, userId, 'addition');
  }
  if (userId && route === mediaRoutes.uploadPhoto) {
    const {key} = query as {key: string};
    const isRepeat = and(eq(media.key, key), eq(media.stored, true));
    if ((await context.db.$count(media, isRepeat)) === 0) {
      await checkRoom(context, userId, 'photo');
    }
  }
};
