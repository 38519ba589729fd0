import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Language, Units, User} from '../../models';

export type SessionState = {
  user: User | null;
  /** Null follows the system. */
  language: Language | null;
  units: Units;
  /** The server's clock less the phone's. */
  clockOffsetMs: number;
};

const initialState: SessionState = {
  user: null,
  language: null,
  units: 'metric',
  clockOffsetMs: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (
      state,
      {payload}: PayloadAction<Partial<SessionState>>,
    ) => ({
      ...state,
      ...payload,
    }),
  },
});

export const {sessionChanged} = sessionSlice.actions;
