import isEqual from 'fast-deep-equal';
import {call, put, select, type SagaGenerator} from 'typed-redux-saga';
import type {LocalStore, User} from '../../models';
import {getServices} from '../core/context';
import {noticeRaised} from '../notices/slice';
import type {RootState} from '../reducer';
import {sessionChanged, type StoredSession, type SessionState} from './slice';

/** Smaller differences are the link's delay, and not worth a write. */
const clockNoiseMs = 2000;

export const selectSession = (state: RootState): SessionState => state.session;

function* appStore(): SagaGenerator<LocalStore> {
  return (yield* getServices()).openStore('app');
}

export function* loadSession(): SagaGenerator<Partial<StoredSession>> {
  const {session} = yield* call((yield* appStore()).read, ['session']);
  return JSON.parse(session ?? '{}');
}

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

/** Applies the change and stores it. If storing fails, it holds until a restart. */
export function* changeSession(
  change: (session: SessionState) => Partial<SessionState>,
): SagaGenerator<void> {
  const before = yield* select(selectSession);
  const after = {...before, ...change(before)};
  if (!isEqual(after, before)) {
    yield* put(sessionChanged(after));
    // eslint-disable-next-line @typescript-eslint/no-unused-vars
    const {appleOffered, languageChosen, refused, ...kept} = after;
    yield* call((yield* appStore()).write, {
      session: JSON.stringify(kept satisfies StoredSession),
    });
  }
}

/** The session with this user in it, under the edits that are still unsent. */
export const withUser = (
  known: User,
  unsentFields: StoredSession['unsentFields'],
): Partial<StoredSession> => {
  const user = {...known, ...unsentFields[known.id]};
  return {user, unsentFields, language: user.language, units: user.units};
};

export const withClock = (
  {clockOffsetMs}: StoredSession,
  serverTime: string,
): Partial<StoredSession> => {
  const offsetMs = Date.parse(serverTime) - Date.now();
  return Math.abs(offsetMs - clockOffsetMs) > clockNoiseMs
    ? {clockOffsetMs: offsetMs}
    : {};
};
