import {buffers, eventChannel} from 'redux-saga';
import {
  call,
  fork,
  put,
  select,
  take,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import {guestId} from '../../models';
import {accountRoutes, syncRoutes} from '../../protocol/http';
import {
  accountClosed,
  accountFailed,
  accountOpened,
  accountRequested,
} from '../account/slice';
import {getServices} from '../core/context';
import {onEveryTrigger} from '../core/triggers';
import {noticeRaised} from '../notices/slice';
import {finishPushes} from '../push/finish';
import {storeName} from '../records/accountContext';
import {endSession} from './endSession';
import {callServer} from './server';
import {sessionChanged, type SessionState} from './slice';
import {changeSession, loadSession, selectSession, tryStoring} from './storage';

/**
 * Ends the open account's work, empties its state and opens another.
 * `between` runs while no account is open.
 */
export function* switchAccount(
  ownerId: string,
  between: () => SagaGenerator<void>,
): SagaGenerator<void> {
  yield* finishPushes();
  yield* put(accountClosed());
  try {
    yield* between();
  } finally {
    yield* put(accountRequested(ownerId));
  }
  yield* take([accountOpened.type, accountFailed.type]);
}

/** Runs with another account open, so that no write to these is under way. */
function* eraseDeletedAccounts(): SagaGenerator<void> {
  const {openStore, openPhotos} = yield* getServices();
  for (const id of (yield* select(selectSession)).toErase) {
    yield* call(openStore(storeName(id)).clear);
    yield* call(openPhotos(id).clear);
    yield* changeSession(({toErase, deleting, signedOut, unsentFields}) => ({
      signedOut: signedOut.filter(each => each !== id),
      deleting: deleting.filter(each => each !== id),
      toErase: toErase.filter(each => each !== id),
      unsentFields: Object.fromEntries(
        Object.entries(unsentFields).filter(([each]) => each !== id),
      ),
    }));
  }
}

/**
 * An account that the server doesn't know counts as deleted only if that was asked
 * for here. After a restore from a backup, this phone may hold the only copy.
 */
function* isDeleted(id: string, askedHere: boolean): SagaGenerator<boolean> {
  const input = {params: {id}};
  return askedHere
    ? !(yield* callServer(accountRoutes.accountExists, input)).exists
    : (yield* callServer(syncRoutes.accountDeleted, input)).deleted;
}

/** A 401 doesn't tell a deleted account from an ended session, so the server is asked. */
function* confirmDeletions(): SagaGenerator<void> {
  const {user, deleting, signedOut, toErase} = yield* select(selectSession);
  for (const id of new Set([...deleting, ...signedOut])) {
    if (id === user?.id || toErase.includes(id)) {
      continue;
    }
    const askedHere = deleting.includes(id);
    let deleted: boolean;
    try {
      deleted = yield* isDeleted(id, askedHere);
    } catch {
      // It is asked again when an account next opens, as at every start.
      return;
    }
    yield* changeSession(session =>
      deleted
        ? {toErase: [...session.toErase, id], refused: false}
        : {deleting: session.deleting.filter(each => each !== id)},
    );
    yield* eraseDeletedAccounts();
    if (deleted && !askedHere) {
      yield* put(noticeRaised('accountDeleted'));
    }
  }
}

/** Returns to Welcome. The account's data stays, unless it is in `toErase`. */
export function* leaveAccount(
  change: Partial<SessionState> = {},
): SagaGenerator<void> {
  const {backend, keychain} = yield* getServices();
  yield* switchAccount(guestId, function* () {
    backend.setToken(null);
    yield* tryStoring(() =>
      changeSession(({user, signedOut}) => ({
        ...change,
        user: null,
        appleUser: undefined,
        signedOut: [...new Set(signedOut.concat(user?.id ?? []))],
      })),
    );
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

/** The diver can stop using Sign in with Apple in the phone's settings, while the app is closed too. */
function* signOutIfRevoked(): SagaGenerator<void> {
  const {isAppleRevoked} = (yield* getServices()).authenticator;
  const {appleUser} = yield* select(selectSession);
  const revoked =
    appleUser && isAppleRevoked && (yield* call(isAppleRevoked, appleUser));
  if (revoked && (yield* select(selectSession)).user) {
    yield* endSession();
    yield* leaveAccount({refused: true});
  }
}

/** Opens the account that was open last, and leaves it when the server or Apple ends its session. */
export function* sessionSaga(): SagaGenerator<void> {
  const {backend} = yield* getServices();
  const refusals = eventChannel<{token: string | null}>(
    emit => backend.watchRefusals(() => emit({token: backend.token()})),
    buffers.sliding(1),
  );
  try {
    yield* takeLatest(accountOpened.type, () => tryStoring(confirmDeletions));
    yield* restoreSession();
    yield* fork(signOutIfRevoked);
    yield* fork(onEveryTrigger, signOutIfRevoked);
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
