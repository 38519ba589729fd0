import {all, call, fork, put, select} from 'typed-redux-saga';
import {Failure} from '../../models';
import {command} from '../core/command';
import {acceptWarnings} from '../profiles/saga';
import {runPush} from './run';
import {selectIsPushing} from './selectors';
import {pushBegan, type PushRequest} from './slice';

/** The one path of every write. Gives each computer's outcome, or null where the diver declined. */
export const startPush = command(
  'push/start',
  function* (request: PushRequest) {
    if (yield* select(selectIsPushing)) {
      throw new Failure('busy');
    }
    const order = {startedAt: new Date().toISOString(), ...request};
    yield* put(pushBegan(order.deviceIds));
    if (order.kind === 'profile') {
      yield* fork(acceptWarnings, order.profile, order.accepted ?? []);
    }
    return yield* all(
      [...new Set(order.deviceIds)].map(id => call(runPush, id, order)),
    );
  },
);
