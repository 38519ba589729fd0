import {put, select, type SagaGenerator} from 'typed-redux-saga';
import {accountRoutes} from '../../protocol/http';
import {noticeRaised} from '../notices/slice';
import {getAccount} from '../records/accountContext';
import {callServer} from '../session/server';
import {changeSession, selectSession} from '../session/storage';
import {reasonToPark} from './failures';

/** Sends one field, so that a rejected one takes no other with it. Gives false when none waits. */
export function* sendAccountEdit(): SagaGenerator<boolean> {
  const {ownerId} = yield* getAccount();
  const unsent = (yield* select(selectSession)).unsentFields[ownerId] ?? {};
  const sent = new Map(Object.entries(unsent).slice(0, 1));
  if (sent.size === 0) {
    return false;
  }
  try {
    yield* callServer(accountRoutes.editAccount, {
      body: Object.fromEntries(sent),
    });
  } catch (error) {
    // The next pull brings back the value that the server holds.
    yield* put(noticeRaised(reasonToPark(error)));
  }
  yield* changeSession(({unsentFields}) => ({
    unsentFields: {
      ...unsentFields,
      [ownerId]: Object.fromEntries(
        Object.entries(unsentFields[ownerId] ?? {}).filter(
          ([name, value]) => sent.get(name) !== value,
        ),
      ),
    },
  }));
  return true;
}
