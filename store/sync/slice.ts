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
  /** When a round last finished or failed. */
  endedAtMs: number;
  photos: PhotoQueue;
  /** The keys of the records that only a later version of the app can read. */
  setAside: string[];
};

const initialState: SyncState = {
  running: false,
  failure: null,
  syncedAt: null,
  endedAtMs: 0,
  photos: {},
  setAside: [],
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
    setAsideChanged: (state, {payload}: PayloadAction<string[]>) => ({
      ...state,
      setAside: payload,
    }),
  },
});

export const {roundStarted, roundEnded, photoQueueChanged, setAsideChanged} =
  syncSlice.actions;

export const syncRequested = createAction('sync/requested');
