import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  Advert,
  ComputerState,
  FailureCode,
  RadioState,
} from '../../models';

export type LinkPhase =
  'idle' | 'scanning' | 'connected' | 'transferring' | 'done' | 'failed';

export type DevicesState = {
  notes: Record<string, ComputerState>;
  /** By device id. */
  phases: Record<string, LinkPhase>;
  radio: RadioState;
  scan: {running: boolean; found: Advert[]; failure: FailureCode | null};
};

const initialState: DevicesState = {
  notes: {},
  phases: {},
  radio: 'unknown',
  scan: {running: false, found: [], failure: null},
};

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    computerStatesChanged: (
      state,
      {payload}: PayloadAction<Record<string, ComputerState>>,
    ) => {
      Object.assign(state.notes, payload);
    },
    phaseChanged: (
      state,
      {payload}: PayloadAction<{deviceId: string; phase: LinkPhase}>,
    ) => {
      state.phases[payload.deviceId] = payload.phase;
    },
    radioChanged: (state, {payload}: PayloadAction<RadioState>) => {
      state.radio = payload;
    },
    scanStarted: state => {
      state.scan = {running: true, found: [], failure: null};
    },
    advertSeen: ({scan}, {payload}: PayloadAction<Advert>) => {
      if (!scan.found.some(advert => advert.address === payload.address)) {
        scan.found.push(payload);
      }
    },
    scanStopped: (
      {scan},
      {payload}: PayloadAction<FailureCode | undefined>,
    ) => {
      scan.running = false;
      scan.failure = payload ?? null;
    },
  },
});

export const {
  computerStatesChanged,
  phaseChanged,
  radioChanged,
  scanStarted,
  advertSeen,
  scanStopped,
} = devicesSlice.actions;
