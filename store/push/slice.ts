import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Finding, Outcome, PushStep} from '../../models';

import {computerStatesChanged} from '../devices/slice';

export type PushOrder = {
  deviceIds: string[];
  /** Keys of the red warnings that the diver has just accepted. */
  accepted?: string[];
} & ({kind: 'profile'; profileId: string} | {kind: 'settings' | 'undo'});

export type PushRun = {
  step: PushStep;
  /** Red warnings that the diver has to accept before the write. */
  asking: Finding[] | null;
  /** Checked with no planned depth. */
  depthUnknown: boolean;
  outcome: Outcome | null;
};

/** The push that is running, or that ran last. There is one at a time. */
export type PushState = {
  order: PushOrder;
  /** By device id. */
  runs: Record<string, PushRun>;
} | null;

export const pushSlice = createSlice({
  name: 'push',
  initialState: null as PushState,
  reducers: {
    pushBegan: (_, {payload}: PayloadAction<PushOrder>) => {
      const run: PushRun = {
        step: 'connect',
        asking: null,
        depthUnknown: false,
        outcome: null,
      };
      const runs = Object.fromEntries(payload.deviceIds.map(id => [id, run]));
      return {order: payload, runs};
    },
    runChanged: (
      state,
      {payload}: PayloadAction<{deviceId: string} & Partial<PushRun>>,
    ) => {
      const {deviceId, ...change} = payload;
      Object.assign(state?.runs[deviceId] ?? {}, change);
    },
  },
  // A later read settles an unconfirmed run while its result is still shown.
  extraReducers: builder =>
    builder.addCase(computerStatesChanged, (state, {payload}) => {
      for (const [deviceId, {lastOutcome}] of Object.entries(payload)) {
        const run = state?.runs[deviceId];
        if (run?.outcome?.kind === 'unconfirmed' && lastOutcome) {
          run.outcome = lastOutcome;
        }
      }
    }),
});

export const {pushBegan, runChanged} = pushSlice.actions;

export const warningsAccepted = createAction<string>('push/warningsAccepted');

/** Stops one computer's run, or all, unless its write has begun. */
export const pushCancelled = createAction<string | undefined>('push/cancelled');
