import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DiveFault} from '../../diving';
import type {FailureCode} from '../../models';

export const importSteps = ['connect', 'transfer', 'verify'] as const;
type ImportStep = (typeof importSteps)[number];

/** A dive that could not be imported. */
export type RefusedDive = {
  index: number | null;
  startAt: string | null;
  /** `gases` is found only in lists that an earlier release stored. */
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
  refused: RefusedDive[];
  /** The computer was on a dive, so its last entry was left for later. */
  running: boolean;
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
        refused: [],
        running: false,
      };
    },
    importChanged: ({imports}, {payload}: PayloadAction<Change>) => {
      const {deviceId, ...change} = payload;
      Object.assign(imports[deviceId] ?? {}, change);
    },
    /** Ends that computer's sync, and forgets its result. */
    importDismissed: ({imports}, {payload}: PayloadAction<string>) => {
      delete imports[payload];
    },
  },
});

export const {importStarted, importChanged, importDismissed} =
  logbookSlice.actions;
