import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {FailureCode} from '../../models';

/** Whose data is in the store: a user's or the guest's. */
export type AccountState = {
  ownerId: string | null;
  ready: boolean;
  failure: FailureCode | null;
};

const closed: AccountState = {ownerId: null, ready: false, failure: null};

export const accountSlice = createSlice({
  name: 'account',
  initialState: closed,
  reducers: {
    accountClosed: () => closed,
    accountRequested: (_, {payload}: PayloadAction<string>) => ({
      ...closed,
      ownerId: payload,
    }),
    accountOpened: state => ({...state, ready: true}),
    accountFailed: (state, {payload}: PayloadAction<FailureCode>) => ({
      ...state,
      ready: false,
      failure: payload,
    }),
  },
});

export const {accountClosed, accountRequested, accountOpened, accountFailed} =
  accountSlice.actions;
