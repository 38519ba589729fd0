import {createSelector} from '@reduxjs/toolkit';
import type {FailureCode, RecordKind} from '../../models';
import {entryKey} from '../records/slice';
import type {RootState} from '../reducer';

/** One thing that the server does not have yet. A photo's `id` is its dive's. */
export type QueuedItem = {
  key: string;
  kind: RecordKind | 'photo' | 'account';
  id: string;
  parked?: FailureCode;
};

const selectAccountWaits = ({session}: RootState): boolean =>
  Object.keys(session.unsentFields[session.user?.id ?? ''] ?? {}).length > 0;

export const selectQueue = createSelector(
  (state: RootState) => state.records.waiting,
  (state: RootState) => state.sync.photos,
  (state: RootState) => state.records.byKind.dive,
  selectAccountWaits,
  (waiting, photos, dives, accountWaits): QueuedItem[] => [
    ...Object.entries(waiting).map(([key, item]) => ({key, ...item})),
    ...Object.entries(photos)
      .filter(([key, {diveId}]) => dives[diveId]?.photoKeys.includes(key))
      .map(([key, {diveId, parked}]) => ({
        key,
        kind: 'photo' as const,
        id: diveId,
        parked,
      })),
    ...(accountWaits ? [{key: '', kind: 'account' as const, id: ''}] : []),
  ],
);

/** True until a narrower privacy has reached the server. */
export const selectPrivacyPending = (
  {records, session}: RootState,
  diveId: string,
): boolean =>
  session.user !== null &&
  Boolean(records.waiting[entryKey('dive', diveId)]?.privacyPending);
