import {all, call, fork, put, select} from 'typed-redux-saga';
import {Failure} from '../../models';
import {command} from '../core/command';
import {acceptWarnings} from '../profiles/saga';
import {runPush} from './run';
import {selectIsPushing} from './selectors';
import {pushBegan, type PushOrder} from './slice';

/** The one path of Push, New fill, Undo and "Send to computer". Ends when every computer has its outcome. */
export const startPush = command('push/start', function* (order: PushOrder) {
  if (yield* select(selectIsPushing)) {
    throw new Failure('busy');
  }
  yield* put(pushBegan(order));
  if (order.kind === 'profile') {
    yield* fork(acceptWarnings, order.profile, order.accepted ?? []);
  }
  yield* all([...new Set(order.deviceIds)].map(id => call(runPush, id, order)));
});
