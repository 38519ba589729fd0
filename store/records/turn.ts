import {Mutex} from 'async-mutex';
import {call, type SagaGenerator} from 'typed-redux-saga';
import {getVault} from './vault';

/** Waits until none of this account's other work has `subject`: a computer's id, or the server. */
export function* takeTurn<Value>(
  subject: string,
  work: SagaGenerator<Value>,
): SagaGenerator<Value> {
  const {turns} = yield* getVault();
  const lock = turns.get(subject) ?? new Mutex();
  turns.set(subject, lock);
  const turn = lock.acquire();
  try {
    yield* call(() => turn);
    return yield* work;
  } finally {
    turn.then(release => release());
  }
}
