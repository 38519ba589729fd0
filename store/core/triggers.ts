import {buffers, eventChannel} from 'redux-saga';
import {take, type SagaGenerator} from 'typed-redux-saga';
import {getServices} from './context';

type Trigger = 'return' | 'tick';

/** Runs `work` at each trigger of `watchSyncTriggers`, one at a time, until cancelled. */
export function* onEveryTrigger(
  work: (trigger: Trigger) => SagaGenerator<void>,
): SagaGenerator<void> {
  const {watchSyncTriggers} = yield* getServices();
  const triggers = eventChannel<Trigger>(watchSyncTriggers, buffers.sliding(1));
  try {
    while (true) {
      yield* work(yield* take(triggers));
    }
  } finally {
    triggers.close();
  }
}
