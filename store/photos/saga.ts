import {createSelector} from '@reduxjs/toolkit';
import {fromByteArray} from 'base64-js';
import {call, select, take, type SagaGenerator} from 'typed-redux-saga';
import type {Backend} from '../../models';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {selectDivesById} from '../records';
import {getVault, type Vault} from '../records/vault';
import type {RootState} from '../reducer';
import {RecentPhotos} from './recent';

/** Longer than a form stays open in another window. */
const abandonedAfterMs = 24 * 60 * 60 * 1000;

const selectLogbookPhotos = createSelector(
  selectDivesById,
  dives => new Set(Object.values(dives).flatMap(dive => dive.photoKeys)),
);

export const pickPhotos = command('photos/pick', function* (limit: number) {
  return yield* call((yield* getVault()).photos.pick, limit);
});

/** By vault, so that what one account saw never shows in the next. */
const recentByVault = new WeakMap<Vault, RecentPhotos>();

const download = async (
  vault: Vault,
  backend: Backend,
  key: string,
): Promise<string> => {
  const recent = recentByVault.get(vault) ?? new RecentPhotos();
  recentByVault.set(vault, recent);
  let uri = recent.get(key);
  if (!uri) {
    const jpeg = await backend.downloadPhoto(key);
    uri = `data:image/jpeg;base64,${fromByteArray(jpeg)}`;
    recent.add(key, uri);
    // The logbook works offline, so its photos stay. A full phone still shows them.
    await vault.lock
      .runExclusive(async () => {
        const state = vault.getState();
        if (
          state.account.ownerId === vault.ownerId &&
          selectLogbookPhotos(state).has(key)
        ) {
          await vault.photos.write(key, jpeg);
        }
      })
      .catch(() => {});
  }
  return uri;
};

/** Gives the address that an `Image` takes, from the phone or else the server. */
export const locatePhoto = command('photos/locate', function* (key: string) {
  const vault = yield* getVault();
  const {backend} = yield* getServices();
  return (
    (yield* call(vault.photos.uri, key)) ??
    (yield* call(download, vault, backend, key))
  );
});

/** Deletes the photos of abandoned forms and sent posts. Runs as an account opens. */
export function* tidyPhotos(): SagaGenerator<void> {
  const {photos} = yield* getVault();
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
