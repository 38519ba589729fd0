import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  put,
  select,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import {guestId} from '../../models';
import {accountRoutes} from '../../protocol/http';
import {accountOpened} from '../account/slice';
import {switchAccount} from '../account/switch';
import {getServices} from '../core/context';
import {noticeRaised} from '../notices/slice';
import {storeName} from '../records/accountContext';
import {callServer} from './server';
import {sessionChanged, type SessionState} from './slice';
import {changeSession, loadSession, selectSession} from './storage';

/** For storage whose failure is shown but must not keep a diver out. */
export function* tryStoring(
  work: () => SagaGenerator<void>,
): SagaGenerator<void> {
  try {
    yield* work();
  } catch (error) {
    (yield* getServices()).reportCrash(error);
    yield* put(noticeRaised('storeFailed'));
  }
}

/** Runs with another account open, so that no write to these is under way. */
function* eraseDeletedAccounts(): SagaGenerator<void> {
  const {openStore, openPhotos} = yield* getServices();
  for (const id of (yield* select(selectSession)).toErase) {
    yield* call(openStore(storeName(id)).clear);
    yield* call(openPhotos(id).clear);
    yield* changeSession(({toErase, deleting, unsentFields}) => ({
      deleting: deleting.filter(each => each !== id),
      toErase: toErase.filter(each => each !== id),
      unsentFields: Object.fromEntries(
        Object.entries(unsentFields).filter(([each]) => each !== id),
      ),
    }));
  }
}

/** A 401 doesn't tell a deleted account from an ended session, so the server is asked. */
function* confirmDeletions(): SagaGenerator<void> {
  const {user, deleting, toErase} = yield* select(selectSession);
  for (const id of deleting) {
    if (id === user?.id || toErase.includes(id)) {
      continue;
    }
    let exists: boolean;
    try {
      ({exists} = yield* callServer(accountRoutes.accountExists, {
        params: {id},
      }));
    } catch {
      // It is asked again when an account next opens, as at every start.
      return;
    }
    yield* changeSession(session =>
      exists
        ? {deleting: session.deleting.filter(each => each !== id)}
        : {toErase: [...session.toErase, id], refused: false},
    );
    yield* eraseDeletedAccounts();
  }
}

/** Returns to Welcome. The account's data stays, unless it is in `toErase`. */
export function* leaveAccount(
  change: Partial<SessionState> = {},
): SagaGenerator<void> {
  const {backend, keychain} = yield* getServices();
  yield* switchAccount(guestId, function* () {
    backend.setToken(null);
    yield* tryStoring(() => changeSession(() => ({...change, user: null})));
    yield* tryStoring(function* () {
      yield* call(keychain.clear);
    });
  });
  yield* tryStoring(eraseDeletedAccounts);
}

/** Asks nothing of the server: on a boat there is none. */
function* restoreSession(): SagaGenerator<void> {
  const {authenticator, backend, keychain} = yield* getServices();
  yield* put(
    sessionChanged({appleOffered: Boolean(authenticator.signWithApple)}),
  );
  yield* tryStoring(function* () {
    yield* put(sessionChanged(yield* loadSession()));
    if ((yield* select(selectSession)).user) {
      backend.setToken(yield* call(keychain.read));
    } else {
      // iOS keeps keychain items after an uninstall.
      yield* call(keychain.clear);
    }
  });
  const {user} = yield* select(selectSession);
  yield* switchAccount(user?.id ?? guestId, function* () {});
  yield* tryStoring(eraseDeletedAccounts);
}

/** Opens the account that was open last, and leaves it when the server answers 401. */
export function* sessionSaga(): SagaGenerator<void> {
  const {backend} = yield* getServices();
  const refusals = eventChannel<{token: string | null}>(
    emit => backend.watchRefusals(() => emit({token: backend.token()})),
    buffers.sliding(1),
  );
  try {
    yield* takeEvery(accountOpened.type, () => tryStoring(confirmDeletions));
    yield* restoreSession();
    while (true) {
      const {token} = yield* take(refusals);
      if (token === backend.token() && (yield* select(selectSession)).user) {
        yield* leaveAccount({refused: true});
      }
    }
  } finally {
    refusals.close();
  }
}
