import {call, put, type SagaGenerator} from 'typed-redux-saga';
import {guestId, type User} from '../../models';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {switchAccount} from '../account/switch';
import {sessionChanged} from './slice';

function* enter(user: User | null): SagaGenerator<void> {
  yield* switchAccount(user?.id ?? guestId, function* () {
    yield* put(sessionChanged({user, units: user?.units ?? 'metric'}));
  });
}

/** Opens the account that was open last. */
export function* sessionSaga(): SagaGenerator<void> {
  const store = (yield* getServices()).openStore('app');
  const {user} = yield* call(store.read, ['user']);
  yield* enter(JSON.parse(user ?? 'null'));
}

export const signInAs = command(
  'session/signInAs',
  function* (user: User | null) {
    const store = (yield* getServices()).openStore('app');
    yield* call(store.write, {user: JSON.stringify(user)});
    yield* enter(user);
  },
  'app',
);
