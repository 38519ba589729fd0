import {call, fork, type SagaGenerator} from 'typed-redux-saga';
import {accountRoutes, sessionIdOf} from '../../protocol/http';
import {getServices} from '../core/context';
import {onEveryTrigger} from '../core/triggers';
import {callServer} from './server';
import {tryStoring} from './storage';

/** Keys of the app's store, one for each session that the server has yet to end. */
const prefix = 'endedSession/';

/**
 * Has the server end the present session, now or when it can next be reached.
 * Only the session's id waits on the phone for that, never its token.
 */
export function* endSession(): SagaGenerator<void> {
  const {backend, openStore} = yield* getServices();
  const token = backend.token();
  if (token !== null) {
    const store = openStore('app');
    const key = prefix + sessionIdOf(token);
    const signingOut = backend.call(accountRoutes.signOut, {});
    const storing = store.write({[key]: ''});
    Promise.all([signingOut, storing])
      .then(() => store.remove([key]))
      .catch(() => {});
    yield* tryStoring(function* () {
      yield* call(() => storing);
    });
  }
}

function* endWaitingSessions(): SagaGenerator<void> {
  const store = (yield* getServices()).openStore('app');
  try {
    for (const key of yield* call(store.keys)) {
      if (key.startsWith(prefix)) {
        const id = key.slice(prefix.length);
        yield* callServer(accountRoutes.endSession, {params: {id}});
        yield* call(store.remove, [key]);
      }
    }
  } catch {
    // They wait for the next trigger.
  }
}

export function* endSessionsSaga(): SagaGenerator<void> {
  yield* fork(onEveryTrigger, endWaitingSessions);
  yield* endWaitingSessions();
}
