import {mediaRoutes} from '../../protocol/http';
import type {Context} from '../context';
import {diskFull, Refusal} from '../http/refusal';
import {megabyte} from './disk';
import {usageOf} from './usage';
import {
  isWrite,
  kindOfWrite,
  storesContent,
  type WriteRequest,
} from './writeKind';

/** An account that has reached its quota can still correct what it holds. */
const editShare = 1.1;

/** Refuses a write for which the disk or the account's quota has no room. */
export const checkRoom = async (
  {db, settings, diskSpace}: Context,
  request: WriteRequest,
): Promise<void> => {
  const {route, userId} = request;
  if (!isWrite(route)) {
    return;
  }
  const {isLow, spareBytes} = await diskSpace();
  if (spareBytes <= 0) {
    throw diskFull();
  }
  if (!userId || !storesContent(route)) {
    return;
  }
  const {ACCOUNT_DATA_MB, ACCOUNT_PHOTOS_MB} = settings;
  const {dataBytes, photoBytes} = await usageOf(db, userId);
  const dataShare = dataBytes / (ACCOUNT_DATA_MB * megabyte);
  const photosAreFull =
    route === mediaRoutes.uploadPhoto &&
    photoBytes >= ACCOUNT_PHOTOS_MB * megabyte;
  if (!isLow && !photosAreFull && dataShare < 1) {
    return;
  }
  const kind = await kindOfWrite(db, {...request, userId});
  if (kind === 'essential') {
    return;
  }
  if (isLow) {
    throw diskFull();
  }
  if (kind === 'addition' || dataShare >= editShare) {
    const quota = photosAreFull
      ? `${ACCOUNT_PHOTOS_MB} MB of photos`
      : `${ACCOUNT_DATA_MB} MB of data`;
    throw new Refusal(403, 'quotaExceeded', `An account holds up to ${quota}`);
  }
};
