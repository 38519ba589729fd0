import {call, put, select, type SagaGenerator} from 'typed-redux-saga';
import {blankComputerState, withReading, type WriteReply} from '../../diving';
import {failureCode, type ComputerState, type Reading} from '../../models';
import {noticeRaised} from '../notices/slice';
import {getAccount, stampNow, transact} from '../records/accountContext';
import type {Transaction} from '../records/transaction';
import {selectComputerState} from './selectors';
import {computerStatesChanged} from './slice';

const prefix = 'computer/';

export function* loadComputerStates(keys: string[]): SagaGenerator<void> {
  yield* transact(async transaction => {
    for (const key of keys.filter(each => each.startsWith(prefix))) {
      transaction.announce(
        await transaction.getValue<ComputerState>(key).then(
          (notes = blankComputerState) =>
            computerStatesChanged({[key.slice(prefix.length)]: notes}),
          () => noticeRaised('recordUnreadable'),
        ),
      );
    }
  });
}

type Alongside = (transaction: Transaction) => Promise<void>;

/**
 * Changes what the app knows of a computer, then stores it. If storing fails
 * this throws, but the screens still show the newer knowledge.
 */
export function* changeComputerState(
  deviceId: string,
  change: (notes: ComputerState) => ComputerState,
  alongside?: Alongside,
): SagaGenerator<void> {
  const {dispatch, getState} = yield* getAccount();
  const current = (): ComputerState =>
    selectComputerState(getState(), deviceId);
  dispatch(computerStatesChanged({[deviceId]: change(current())}));
  yield* transact(async transaction => {
    await alongside?.(transaction);
    transaction.setValue(prefix + deviceId, current());
  });
}

/** For what is true whether or not it can be stored. The failure is shown. */
export function* noteFact(
  ...change: Parameters<typeof changeComputerState>
): SagaGenerator<void> {
  try {
    yield* call(changeComputerState, ...change);
  } catch (error) {
    yield* put(noticeRaised(failureCode(error)));
  }
}

/** Records a reading, and with it the outcome of any write that it settles. */
export function* noteReading(
  deviceId: string,
  address: string,
  reading: Reading,
  write?: {reply: WriteReply | null},
): SagaGenerator<void> {
  const at = yield* stampNow();
  const before = yield* select(selectComputerState, deviceId);
  const {held} = withReading(before, reading, at, write);
  yield* noteFact(
    deviceId,
    notes => ({...withReading(notes, reading, at, write), address}),
    async transaction => {
      const device = (await transaction.get('device', deviceId))?.record;
      if (device && device.firmware !== reading.firmware) {
        await transaction.save(
          'device',
          {...device, firmware: reading.firmware},
          {minor: true},
        );
      }
      const profile =
        held && (await transaction.get('profile', held.profileId))?.record;
      if (profile && (profile.lastPushedAt ?? '') < held.verifiedAt) {
        await transaction.save(
          'profile',
          {...profile, lastPushedAt: held.verifiedAt},
          {minor: true},
        );
      }
    },
  );
}
