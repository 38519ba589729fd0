import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PushQuestion, WriteRequest} from '../../diving';
import type {Change, PushStep} from '../../models';

export type PushRequest = WriteRequest & {
  deviceIds: string[];
  /** Keys of the red warnings that the diver has just accepted. */
  accepted?: string[];
  /** By device id: the changes that she has just been shown. */
  previewed?: Record<string, Change[]>;
};

/** `startedAt` ties each computer's result to this push. */
export type PushOrder = PushRequest & {startedAt: string};

export type PushRun = {step: PushStep; question: PushQuestion | null};

/** The computers on which the push is still running, by device id. There is one push at a time. */
export type PushState = Record<string, PushRun>;

export const pushSlice = createSlice({
  name: 'push',
  initialState: {} as PushState,
  reducers: {
    pushBegan: (runs, {payload: deviceIds}: PayloadAction<string[]>) => {
      for (const id of deviceIds) {
        runs[id] = {step: 'connect', question: null};
      }
    },
    runEnded: (runs, {payload: deviceId}: PayloadAction<string>) => {
      delete runs[deviceId];
    },
    runChanged: (
      runs,
      {payload}: PayloadAction<{deviceId: string} & Partial<PushRun>>,
    ) => {
      const {deviceId, ...change} = payload;
      Object.assign(runs[deviceId] ?? {}, change);
    },
  },
});

export const {pushBegan, runChanged, runEnded} = pushSlice.actions;

export const pushConfirmed = createAction<{
  deviceId: string;
  keepFill?: boolean;
}>('push/confirmed');

/** Stops one computer's run, or all, unless its write has begun. It also declines a question. */
export const pushCancelled = createAction<string | undefined>('push/cancelled');
