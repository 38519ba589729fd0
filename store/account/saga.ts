import type {Dispatch} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {
  all,
  call,
  put,
  setContext,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import {failureCode} from '../../models';
import {communitySaga} from '../community/saga';
import {refuseCommandsWhile, serveCommands} from '../core/command';
import {getServices} from '../core/context';
import {loadComputerStates} from '../devices/storage';
import {removeUnusedPhotos} from '../photos/saga';
import {storeName, type AccountContext} from '../records/accountContext';
import {openRecords} from '../records/load';
import type {RootState} from '../reducer';
import {syncSaga} from '../sync/saga';
import {
  accountClosed,
  accountFailed,
  accountOpened,
  accountRequested,
} from './slice';

type StoreAccess = {dispatch: Dispatch; getState: () => RootState};

function* runAccount(
  ownerId: string,
  lock: Mutex,
  {dispatch, getState}: StoreAccess,
): SagaGenerator<void> {
  const services = yield* getServices();
  let open = true;
  const account: AccountContext = {
    ownerId,
    lock,
    getState,
    locks: new Map(),
    store: services.openStore(storeName(ownerId)),
    photos: services.openPhotos(ownerId),
    dispatch: action => open && dispatch(action),
    nowMs: () => Date.now() + getState().session.clockOffsetMs,
  };
  yield* setContext({account});
  try {
    const keys = yield* openRecords();
    yield* loadComputerStates(keys);
    yield* all([
      serveCommands('account'),
      call(syncSaga, keys),
      call(communitySaga),
      call(removeUnusedPhotos),
      put(accountOpened()),
    ]);
  } catch (error) {
    services.reportCrash(error);
    yield* put(accountFailed(failureCode(error)));
  } finally {
    open = false;
  }
}

/** Runs the open account's work, and stops all of it when the account closes. */
export function* accountSaga(store: StoreAccess): SagaGenerator<void> {
  const lock = new Mutex();
  yield* refuseCommandsWhile('account', () => !store.getState().account.ready);
  yield* takeLatest(
    [accountRequested.type, accountClosed.type],
    function* (action) {
      if (accountRequested.match(action)) {
        yield* call(runAccount, action.payload, lock, store);
      }
    },
  );
}
