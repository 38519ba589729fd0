import {call, put, select, type SagaGenerator} from 'typed-redux-saga';
import {Failure, failureCode, type User, type UserFields} from '../../models';
import {accountRoutes, type Grant} from '../../protocol/http';
import {switchAccount} from '../account/switch';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {tryStoring} from './saga';
import {callServer} from './server';
import {sessionChanged} from './slice';
import {changeSession, selectSession, withClock, withUser} from './storage';

export type SignInWay = 'passkey' | 'register' | 'apple';

export type OnboardingFields = Omit<UserFields, 'units' | 'language'>;

function* authenticate(purpose: SignInWay): SagaGenerator<Grant> {
  const {createPasskey, signWithPasskey, signWithApple} = (yield* getServices())
    .authenticator;
  const {challenge, options} = yield* callServer(accountRoutes.challenge, {
    body: {purpose},
  });
  if (purpose === 'apple') {
    if (!signWithApple) {
      throw new Failure('signInUnavailable');
    }
    const credential = yield* call(signWithApple, challenge);
    return yield* callServer(accountRoutes.signInWithApple, {
      body: {challenge, ...credential},
    });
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
    const {token, user, serverTime} = yield* reportingUnreachable(
      authenticate(way),
    );
    const session = yield* select(selectSession);
    yield* put(
      sessionChanged({...withClock(session, serverTime), refused: false}),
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
      (yield* getServices()).backend.setToken(null);
    }
  },
  'app',
);
