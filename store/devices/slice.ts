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
  /** These three are by device id. */
  states: Record<string, ComputerState>;
  phases: Record<string, LinkPhase>;
  /** Why the last connection failed, until one gets a reading. */
  failures: Record<string, FailureCode>;
  radio: RadioState;
  scan: {running: boolean; found: Advert[]; failure: FailureCode | null};
};

const initialState: DevicesState = {
  states: {},
  failures: {},
  phases: {},
  radio: 'unknown',
  scan: {running: false, found: [], failure: null},
};

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    computerStateChanged: (
      {states},
      {payload}: PayloadAction<{deviceId: string; state: ComputerState}>,
    ) => {
      states[payload.deviceId] = payload.state;
    },
    phaseChanged: (
      {phases, failures},
      {
        payload: {deviceId, phase, failure},
      }: PayloadAction<{
        deviceId: string;
        phase: LinkPhase;
        failure?: FailureCode;
      }>,
    ) => {
      phases[deviceId] = phase;
      if (failure) {
        failures[deviceId] = failure;
      } else if (phase === 'transferring' || phase === 'done') {
        delete failures[deviceId];
      }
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
  computerStateChanged,
  phaseChanged,
  radioChanged,
  scanStarted,
  advertSeen,
  scanStopped,
} = devicesSlice.actions;
