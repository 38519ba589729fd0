import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {WriteRequest} from '../../diving';
import type {Change, Finding, PushStep, Write} from '../../models';

export type PushOrder = WriteRequest & {
  deviceIds: string[];
  /** Keys of the red warnings that the diver has just accepted. */
  accepted?: string[];
  /** Of an undo: whether the diver saw it as Redo. A second try must not take back the first. */
  redo?: boolean;
  /** Keeps the other computers' results on the screen. */
  keepResults?: boolean;
};

/** What the diver has to agree to before the write. */
export type PushQuestion = {
  findings: Finding[];
  changes: Change[] | null;
  write: Write;
};

/** Its outcome is stored with its computer, as `lastPush`. */
export type PushRun = {
  order: PushOrder;
  step: PushStep;
  question: PushQuestion | null;
  done: boolean;
};

/** The push that is running, or that ran last, by device id. There is one at a time. */
export type PushState = Record<string, PushRun>;

export const pushSlice = createSlice({
  name: 'push',
  initialState: {} as PushState,
  reducers: {
    pushBegan: (runs, {payload: order}: PayloadAction<PushOrder>) => {
      const run: PushRun = {
        order,
        step: 'connect',
        question: null,
        done: false,
      };
      return {
        ...(order.keepResults && runs),
        ...Object.fromEntries(order.deviceIds.map(id => [id, run])),
      };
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

export const {pushBegan, runChanged} = pushSlice.actions;

export const pushConfirmed = createAction<string>('push/confirmed');

/** Stops one computer's run, or all, unless its write has begun. */
export const pushCancelled = createAction<string | undefined>('push/cancelled');
