import {createSelector} from '@reduxjs/toolkit';
import {fromByteArray} from 'base64-js';
import {call, select, take, type SagaGenerator} from 'typed-redux-saga';
import type {Backend} from '../../models';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {selectDivesNewestFirst} from '../records';
import {getAccount, type AccountContext} from '../records/accountContext';
import type {RootState} from '../reducer';
import {RecentPhotos} from './recent';

/** Longer than a form stays open in another window. */
const abandonedAfterMs = 24 * 60 * 60 * 1000;

const selectLogbookPhotos = createSelector(
  selectDivesNewestFirst,
  dives => new Set(dives.flatMap(dive => dive.photoKeys)),
);

export const pickPhotos = command('photos/pick', function* (limit: number) {
  return yield* call((yield* getAccount()).photos.pick, limit);
});

/** By account context, so that what one account saw never shows in the next. */
const recentByAccount = new WeakMap<AccountContext, RecentPhotos>();

const download = async (
  account: AccountContext,
  backend: Backend,
  key: string,
): Promise<string> => {
  const recent = recentByAccount.get(account) ?? new RecentPhotos();
  recentByAccount.set(account, recent);
  let uri = recent.get(key);
  if (!uri) {
    const jpeg = await backend.downloadPhoto(key);
    uri = `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
    recent.add(key, uri);
    // The logbook works offline, so its photos stay. A full phone still shows them.
    await account.lock
      .runExclusive(async () => {
        const state = account.getState();
        if (
          state.account.ownerId === account.ownerId &&
          selectLogbookPhotos(state).has(key)
        ) {
          await account.photos.write(key, jpeg);
        }
      })
      .catch(() => {});
  }
  return uri;
};

/** Gives the address that an `Image` takes, from the phone or else the server. */
export const locatePhoto = command('photos/locate', function* (key: string) {
  const account = yield* getAccount();
  const {backend} = yield* getServices();
  return (
    (yield* call(account.photos.uri, key)) ??
    (yield* call(download, account, backend, key))
  );
});

/** Deletes the photos of abandoned forms and sent posts. Runs as an account opens. */
export function* removeUnusedPhotos(): SagaGenerator<void> {
  const {photos} = yield* getAccount();
  try {
    const old = yield* call(photos.keptBefore, Date.now() - abandonedAfterMs);
    while (!(yield* select((state: RootState) => state.records.complete))) {
      yield* take('*');
    }
    // A dive that can't be read may own any of them.
    if (yield* select((state: RootState) => state.records.unreadable.length)) {
      return;
    }
    const inUse = yield* select(selectLogbookPhotos);
    yield* call(
      photos.remove,
      old.filter(key => !inUse.has(key)),
    );
  } catch (error) {
    (yield* getServices()).reportCrash(error);
  }
}
