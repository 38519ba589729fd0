import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FailureCode} from '../../models';

export const isConnectionFailure = (code: unknown): boolean =>
  code === 'offline' || code === 'serverUnreachable';

/** Why the community's last request did not reach the server. Null if it did. */
export const connectionSlice = createSlice({
  name: 'connectionFailure',
  initialState: null as FailureCode | null,
  reducers: {
    requestEnded: (_, {payload}: PayloadAction<FailureCode | null>) =>
      isConnectionFailure(payload) ? payload : null,
  },
});

export const {requestEnded} = connectionSlice.actions;
