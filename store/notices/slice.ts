import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FailureCode} from '../../models';

/** Failures of work that no screen is waiting for. They stay until dismissed. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: [] as FailureCode[],
  reducers: {
    noticeRaised: (notices, {payload}: PayloadAction<FailureCode>) =>
      notices.includes(payload) ? notices : [...notices, payload],
    noticeDismissed: (notices, {payload}: PayloadAction<FailureCode>) =>
      notices.filter(notice => notice !== payload),
  },
});

export const {noticeRaised, noticeDismissed} = noticesSlice.actions;
