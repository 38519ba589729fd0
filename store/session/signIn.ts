import {call, fork, put, select, type SagaGenerator} from 'typed-redux-saga';
import {Failure, failureCode, type User, type UserFields} from '../../models';
import {accountRoutes, type Grant} from '../../protocol/http';
import {communityChanged} from '../community/api';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {endSession} from './endSession';
import {switchAccount} from './saga';
import {callServer} from './server';
import {sessionChanged} from './slice';
import {
  changeSession,
  selectSession,
  tryStoring,
  withClock,
  withUser,
} from './storage';

export type SignInWay = 'passkey' | 'register' | 'apple';

export type OnboardingFields = Omit<UserFields, 'units' | 'language'>;

function* proveWithApple(challenge: string) {
  const {signWithApple} = (yield* getServices()).authenticator;
  if (!signWithApple) {
    throw new Failure('signInUnavailable');
  }
  const {appleUser, ...credential} = yield* call(signWithApple, challenge);
  return {appleUser, body: {challenge, ...credential}};
}

function* authenticate(
  purpose: SignInWay,
): SagaGenerator<Grant & {appleUser?: string}> {
  const {createPasskey, signWithPasskey} = (yield* getServices()).authenticator;
  const {challenge, options} = yield* callServer(accountRoutes.challenge, {
    body: {purpose},
  });
  if (purpose === 'apple') {
    const {appleUser, body} = yield* proveWithApple(challenge);
    const grant = yield* callServer(accountRoutes.signInWithApple, {body});
    return {...grant, appleUser};
  }
  const [sign, route] =
    purpose === 'register'
      ? [createPasskey, accountRoutes.registerPasskey]
      : [signWithPasskey, accountRoutes.signInWithPasskey];
  const credential = yield* call(sign, options);
  return yield* callServer(route, {body: {challenge, credential}});
}

/** A phone can't tell its own lack of a network from a server that is down. */
function* reportingUnreachable<Value>(
  work: SagaGenerator<Value>,
): SagaGenerator<Value> {
  try {
    return yield* work;
  } catch (error) {
    throw failureCode(error) === 'offline'
      ? new Failure('serverUnreachable', error)
      : error;
  }
}

function* openSession(user: User, token: string): SagaGenerator<void> {
  const {backend, keychain} = yield* getServices();
  yield* call(keychain.write, token);
  yield* switchAccount(user.id, () =>
    tryStoring(function* () {
      backend.setToken(token);
      yield* changeSession(({unsentFields, language, languageChosen}) => {
        const chosen = languageChosen && language !== user.language;
        const unsent = {...unsentFields[user.id], ...(chosen && {language})};
        return {
          ...withUser(user, {...unsentFields, [user.id]: unsent}),
          languageChosen: false,
        };
      });
    }),
  );
}

/** Gives true for a newcomer, who goes on to Onboarding. */
export const signInWith = command(
  'session/signIn',
  function* (way: SignInWay) {
    const {token, user, serverTime, appleUser} = yield* reportingUnreachable(
      authenticate(way),
    );
    const session = yield* select(selectSession);
    yield* put(
      sessionChanged({
        ...withClock(session, serverTime),
        appleUser,
        refused: false,
      }),
    );
    if (user) {
      yield* openSession(user, token);
    } else {
      (yield* getServices()).backend.setToken(token);
    }
    return user === null;
  },
  'app',
);

export const finishOnboarding = command(
  'session/finishOnboarding',
  function* (fields: OnboardingFields) {
    const token = (yield* getServices()).backend.token();
    if (token === null) {
      throw new Failure('signedOut');
    }
    const {units, language} = yield* select(selectSession);
    const user = yield* reportingUnreachable(
      callServer(accountRoutes.onboard, {body: {...fields, units, language}}),
    );
    yield* openSession(user, token);
  },
  'app',
);

/** Whoever turns back from Onboarding is a guest again, with no token. */
export const abandonOnboarding = command(
  'session/abandonOnboarding',
  function* () {
    if (!(yield* select(selectSession)).user) {
      const {backend} = yield* getServices();
      yield* fork(endSession);
      backend.setToken(null);
    }
  },
  'app',
);

/** Adds another way into the open account. */
export const addSignInMethod = command(
  'session/addSignInMethod',
  function* (purpose: 'addPasskey' | 'addApple') {
    const {createPasskey} = (yield* getServices()).authenticator;
    try {
      const {challenge, options} = yield* callServer(
        accountRoutes.accountChallenge,
        {body: {purpose}},
      );
      if (purpose === 'addApple') {
        const {body} = yield* proveWithApple(challenge);
        yield* callServer(accountRoutes.addApple, {body});
      } else {
        const credential = yield* call(createPasskey, options);
        const body = {challenge, credential};
        yield* callServer(accountRoutes.addPasskey, {body});
      }
    } catch (error) {
      throw failureCode(error) === 'signInFailed'
        ? new Failure('signInNotAdded', error)
        : error;
    } finally {
      yield* put(communityChanged());
    }
  },
);

export const removePasskey = command(
  'session/removePasskey',
  function* (id: string) {
    try {
      yield* callServer(accountRoutes.removePasskey, {params: {id}});
    } finally {
      yield* put(communityChanged());
    }
  },
);
