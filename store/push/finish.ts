import {put, select, take, type SagaGenerator} from 'typed-redux-saga';
import {selectIsPushing} from './selectors';
import {pushCancelled, runEnded} from './slice';

/** Stops what has not begun to write, and lets the rest reach its outcome. */
export function* finishPushes(): SagaGenerator<void> {
  yield* put(pushCancelled());
  while (yield* select(selectIsPushing)) {
    yield* take(runEnded.type);
  }
}
