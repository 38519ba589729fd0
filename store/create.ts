import {
  configureStore,
  type Middleware,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';
import {all, call} from 'typed-redux-saga';
import type {Services} from '../models';
import {accountSaga} from './account/saga';
import {accountClosed} from './account/slice';
import {communityApi} from './community/api';
import {refreshOnReturnSaga} from './community/saga';
import {serveCommands} from './core/command';
import {rootReducer, type RootState} from './reducer';
import {endSessionsSaga} from './session/endSession';
import {sessionSaga} from './session/saga';
import {sessionChanged} from './session/slice';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** Ends every saga. */
  stop: () => void;
};

/** Also drops the requests in flight, so that one account's reply can't reach the next. */
const forgetCommunityOnClose: Middleware = store => next => action => {
  if (accountClosed.match(action)) {
    store.dispatch(communityApi.util.resetApiState());
  }
  return next(action);
};

export const createAppStore = (services: Services): AppStore => {
  const sagas = createSagaMiddleware({
    context: {services},
    onError: services.reportCrash,
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Commands carry their saga, and both checks walk the whole logbook.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(forgetCommunityOnClose, communityApi.middleware, sagas),
  });
  store.dispatch(sessionChanged({units: services.regionUnits}));
  const task = sagas.run(function* () {
    yield* all([
      serveCommands('app'),
      call(refreshOnReturnSaga),
      call(endSessionsSaga),
      call(accountSaga, store),
      call(sessionSaga),
    ]);
  });
  return {...store, stop: () => task.cancel()};
};
