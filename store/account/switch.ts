import {put, take, type SagaGenerator} from 'typed-redux-saga';
import {finishPushes} from '../push/finish';
import {
  accountClosed,
  accountFailed,
  accountOpened,
  accountRequested,
} from './slice';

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
