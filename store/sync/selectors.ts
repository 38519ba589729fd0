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

const selectWaitingRecords = createSelector(
  (state: RootState) => state.records.waiting,
  waiting => Object.entries(waiting).map(([key, item]) => ({key, ...item})),
);

export const selectQueue = createSelector(
  selectWaitingRecords,
  (state: RootState) => state.sync.photos,
  (state: RootState) => state.records.byKind.dive,
  selectAccountWaits,
  (records: QueuedItem[], photos, dives, accountWaits): QueuedItem[] =>
    records.concat(
      Object.entries(photos)
        .filter(([key, {diveId}]) => dives[diveId]?.photoKeys.includes(key))
        .map(([key, {diveId, parked}]) => ({
          key,
          kind: 'photo',
          id: diveId,
          parked,
        })),
      accountWaits ? [{key: '', kind: 'account', id: ''}] : [],
    ),
);

/** True until a narrower privacy has reached the server. */
export const selectPrivacyPending = (
  {records, session}: RootState,
  diveId: string,
): boolean =>
  session.user !== null &&
  Boolean(records.waiting[entryKey('dive', diveId)]?.urgent);
