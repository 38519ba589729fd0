import {Mutex} from 'async-mutex';
import {call, type SagaGenerator} from 'typed-redux-saga';
import {getAccount} from './accountContext';

/** Runs the work alone among this account's work on `subject`: a computer's id, or a step of sync. */
export function* withLock<Value>(
  subject: string,
  work: SagaGenerator<Value>,
): SagaGenerator<Value> {
  const {locks} = yield* getAccount();
  const lock = locks.get(subject) ?? new Mutex();
  locks.set(subject, lock);
  const acquired = lock.acquire();
  try {
    yield* call(() => acquired);
    return yield* work;
  } finally {
    acquired.then(release => release());
  }
}
