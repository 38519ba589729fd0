import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FailureCode} from '../../models';

/** Photos that the server still lacks, by key. */
export type PhotoQueue = Record<string, {diveId: string; parked?: FailureCode}>;

export type SyncState = {
  running: boolean;
  /** Why the last round stopped short. */
  failure: FailureCode | null;
  /** When a round last finished, since the app opened. */
  syncedAt: string | null;
  photos: PhotoQueue;
};

const initialState: SyncState = {
  running: false,
  failure: null,
  syncedAt: null,
  photos: {},
};

type RoundEnd = Partial<SyncState> & Pick<SyncState, 'failure'>;

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    roundStarted: state => ({...state, running: true}),
    roundEnded: (state, {payload}: PayloadAction<RoundEnd>) => ({
      ...state,
      ...payload,
      running: false,
    }),
    photoQueueChanged: (state, {payload}: PayloadAction<PhotoQueue>) => ({
      ...state,
      photos: payload,
    }),
  },
});

export const {roundStarted, roundEnded, photoQueueChanged} = syncSlice.actions;

export const syncRequested = createAction('sync/requested');
