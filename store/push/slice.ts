import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Finding, Outcome, PushStep, WriteKind} from '../../models';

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
  kind: WriteKind;
  profileId: string | null;
  /** By device id. */
  runs: Record<string, PushRun>;
} | null;

export const pushSlice = createSlice({
  name: 'push',
  initialState: null as PushState,
  reducers: {
    pushBegan: (
      _,
      {
        payload,
      }: PayloadAction<{
        kind: WriteKind;
        profileId: string | null;
        deviceIds: string[];
      }>,
    ) => {
      const run: PushRun = {
        step: 'connect',
        asking: null,
        depthUnknown: false,
        outcome: null,
      };
      const runs = Object.fromEntries(payload.deviceIds.map(id => [id, run]));
      return {kind: payload.kind, profileId: payload.profileId, runs};
    },
    runChanged: (
      state,
      {payload}: PayloadAction<{deviceId: string} & Partial<PushRun>>,
    ) => {
      const {deviceId, ...change} = payload;
      Object.assign(state?.runs[deviceId] ?? {}, change);
    },
  },
});

export const {pushBegan, runChanged} = pushSlice.actions;

export const warningsAccepted = createAction<string>('push/warningsAccepted');

/** Stops one computer's run, or all, unless its write has begun. */
export const pushCancelled = createAction<string | undefined>('push/cancelled');
