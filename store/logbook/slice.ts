import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DiveFault} from '../../diving';
import type {FailureCode} from '../../models';

export const importSteps = ['connect', 'transfer', 'verify'] as const;
export type ImportStep = (typeof importSteps)[number];

export type RejectedDive = {
  index: number | null;
  startAt: string | null;
  fault: DiveFault;
};

/** A sync of one computer, while it runs and after. */
export type DiveImport = {
  step: ImportStep;
  outcome: 'done' | FailureCode | null;
  /** Null when the computer doesn't say how many dives are new. */
  expected: number | null;
  received: number;
  added: number;
  /** By the key under which each is kept. */
  rejected: Record<string, RejectedDive>;
};

type Stored = {
  deviceId: string;
  received: number;
  added: number;
  /** Null withdraws a rejection, when a second reading was sound. */
  rejected: Record<string, RejectedDive | null>;
};

type Change = Partial<DiveImport> & {deviceId: string};

export const logbookSlice = createSlice({
  name: 'logbook',
  initialState: {imports: {} as Record<string, DiveImport>},
  reducers: {
    importStarted: ({imports}, {payload}: PayloadAction<string>) => {
      imports[payload] = {
        step: 'connect',
        outcome: null,
        expected: null,
        received: 0,
        added: 0,
        rejected: {},
      };
    },
    importChanged: ({imports}, {payload}: PayloadAction<Change>) => {
      const {deviceId, ...change} = payload;
      Object.assign(imports[deviceId] ?? {}, change);
    },
    divesStored: ({imports}, {payload}: PayloadAction<Stored>) => {
      const running = imports[payload.deviceId];
      if (!running) {
        return;
      }
      running.received += payload.received;
      running.added += payload.added;
      for (const [key, dive] of Object.entries(payload.rejected)) {
        if (dive) {
          running.rejected[key] = dive;
        } else {
          delete running.rejected[key];
        }
      }
    },
    /** Ends that computer's sync, and forgets its result. */
    importDismissed: ({imports}, {payload}: PayloadAction<string>) => {
      delete imports[payload];
    },
  },
});

export const {importStarted, importChanged, divesStored, importDismissed} =
  logbookSlice.actions;
