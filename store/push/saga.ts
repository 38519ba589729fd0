import {all, call, fork, put, select} from 'typed-redux-saga';
import {Failure} from '../../models';
import {command} from '../core/command';
import {selectProfile} from '../profiles/selectors';
import {acceptWarnings} from '../profiles/saga';
import {runPush, type RequestOf} from './run';
import {selectIsPushing} from './selectors';
import {pushBegan, type PushOrder} from './slice';

const pendingEdits: RequestOf = ({pending}) =>
  Object.keys(pending).length > 0 ? {kind: 'settings', edits: pending} : null;

const lastSetup: RequestOf = ({undo}) => undo && {kind: 'undo', setup: undo};

/** The one path of Push, Undo and "Send to computer". Ends when every computer has its outcome. */
export const startPush = command('push/start', function* (order: PushOrder) {
  const {kind, deviceIds, accepted = []} = order;
  if (yield* select(selectIsPushing)) {
    throw new Failure('busy');
  }

  let requestOf = kind === 'undo' ? lastSetup : pendingEdits;
  if (order.kind === 'profile') {
    const profile = yield* select(selectProfile, order.profileId);
    if (!profile) {
      throw new Failure('recordDeleted');
    }
    requestOf = () => ({kind: 'profile', profile});
    yield* fork(acceptWarnings, profile, accepted);
  }
  yield* put(pushBegan(order));
  yield* all(
    [...new Set(deviceIds)].map(id => call(runPush, id, requestOf, accepted)),
  );
});
