import {combineReducers, type Reducer} from '@reduxjs/toolkit';
import {accountClosed, accountSlice} from './account/slice';
import {communityApi} from './community/api';
import {connectionSlice} from './community/connection';
import {devicesSlice} from './devices/slice';
import {logbookSlice} from './logbook/slice';
import {noticesSlice} from './notices/slice';
import {pushSlice} from './push/slice';
import {recordsReducer} from './records/slice';
import {sessionSlice} from './session/slice';
import {syncSlice} from './sync/slice';

const combined = combineReducers({
  session: sessionSlice.reducer,
  account: accountSlice.reducer,
  notices: noticesSlice.reducer,
  records: recordsReducer,
  sync: syncSlice.reducer,
  devices: devicesSlice.reducer,
  push: pushSlice.reducer,
  logbook: logbookSlice.reducer,
  community: communityApi.reducer,
  connectionFailure: connectionSlice.reducer,
});

export type RootState = ReturnType<typeof combined>;

/** Nothing but the session outlives an account. */
export const rootReducer: Reducer<RootState> = (state, action) =>
  combined(
    accountClosed.match(action) ? {session: state?.session} : state,
    action,
  );
