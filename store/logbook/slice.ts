import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DiveFault} from '../../diving';
import type {FailureCode} from '../../models';

export const importSteps = ['connect', 'transfer', 'verify'] as const;
export type ImportStep = (typeof importSteps)[number];

export type DiveRefusal = {
  index: number | null;
  startAt: string | null;
  /** Only format 1 refused a dive for its gases. */
  fault: DiveFault | 'gases';
};

/** A sync of one computer, while it runs and after. */
export type DiveImport = {
  step: ImportStep;
  outcome: 'done' | FailureCode | null;
  /** Null until a dive has come, and when the computer doesn't name its newest. */
  expected: number | null;
  received: number;
  /** In the reading that is under way. */
  checked: number;
  added: number;
  /** By the key under which each is kept. */
  rejected: Record<string, DiveRefusal>;
  /** The computer was on a dive, so its last entry was left for later. */
  running: boolean;
};

type Advance = {
  deviceId: string;
  added: number;
  received?: number;
  remaining?: number | null;
  checked?: number;
  refused?: (DiveRefusal & {key: string})[];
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
        checked: 0,
        added: 0,
        rejected: {},
        running: false,
      };
    },
    importChanged: ({imports}, {payload}: PayloadAction<Change>) => {
      const {deviceId, ...change} = payload;
      Object.assign(imports[deviceId] ?? {}, change);
    },
    importAdvanced: ({imports}, {payload}: PayloadAction<Advance>) => {
      const state = imports[payload.deviceId];
      if (!state) {
        return;
      }
      state.added += payload.added;
      state.received += payload.received ?? 0;
      state.checked += payload.checked ?? 0;
      if (typeof payload.remaining === 'number') {
        state.expected = state.received + payload.remaining;
      }
      for (const dive of payload.refused ?? []) {
        state.rejected[dive.key] = dive;
      }
    },
    /** Ends that computer's sync, and forgets its result. */
    importDismissed: ({imports}, {payload}: PayloadAction<string>) => {
      delete imports[payload];
    },
  },
});

export const {importStarted, importChanged, importAdvanced, importDismissed} =
  logbookSlice.actions;
