import {createSelector} from '@reduxjs/toolkit';
import {call, select, take, type SagaGenerator} from 'typed-redux-saga';
import {Failure} from '../../models';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {selectDivesById} from '../records';
import {getVault} from '../records/vault';
import type {RootState} from '../reducer';

/** Longer than a form stays open in another window. */
const abandonedAfterMs = 24 * 60 * 60 * 1000;

const selectLogbookPhotos = createSelector(
  selectDivesById,
  dives => new Set(Object.values(dives).flatMap(dive => dive.photoKeys)),
);

export const pickPhotos = command('photos/pick', function* (limit: number) {
  return yield* call((yield* getVault()).photos.pick, limit);
});

/** Gives the address that an `Image` takes. */
export const locatePhoto = command('photos/locate', function* (key: string) {
  const uri = yield* call((yield* getVault()).photos.uri, key);
  if (!uri) {
    throw new Failure('photoUnreadable');
  }
  return uri;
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
