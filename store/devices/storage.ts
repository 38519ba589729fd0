import {call, put, select, type SagaGenerator} from 'typed-redux-saga';
import {
  blankComputerState,
  withReading,
  withStartInterrupted,
} from '../../diving';
import {
  computerStateSchema,
  failureCode,
  type ComputerState,
  type Outcome,
  type Reading,
} from '../../models';
import {noticeRaised} from '../notices/slice';
import {getAccount, stampNow, transact} from '../records/accountContext';
import type {Transaction} from '../records/transaction';
import {selectComputerState} from './selectors';
import {computerStateChanged} from './slice';

const prefix = 'computer/';

const computerKey = (deviceId: string): string => prefix + deviceId;

export const isComputerKey = (key: string): boolean => key.startsWith(prefix);

/** A record that can't be read is kept under another key, and leaves its computer in doubt. */
export function* loadComputerStates(keys: string[]): SagaGenerator<void> {
  const {store} = yield* getAccount();
  const rows = yield* call(store.read, keys.filter(isComputerKey));
  for (const [key, text] of Object.entries(rows)) {
    const deviceId = key.slice(prefix.length);
    try {
      const state = withStartInterrupted(
        computerStateSchema.parse(JSON.parse(text ?? '')),
      );
      yield* put(computerStateChanged({deviceId, state}));
    } catch {
      yield* recordChange(
        deviceId,
        () => ({...blankComputerState, damaged: true}),
        async transaction => transaction.setValue(`damaged/${key}`, text),
      );
    }
  }
}

/**
 * Changes what the app knows of a computer, then stores it. If storing fails
 * this throws, but the screens still show the newer state.
 */
export function* changeComputerState(
  deviceId: string,
  change: (state: ComputerState) => ComputerState,
  alongside?: (transaction: Transaction) => Promise<void>,
): SagaGenerator<void> {
  const {dispatch, getState} = yield* getAccount();
  const current = (): ComputerState =>
    selectComputerState(getState(), deviceId);
  dispatch(computerStateChanged({deviceId, state: change(current())}));
  yield* transact(async transaction => {
    await alongside?.(transaction);
    transaction.setValue(computerKey(deviceId), current());
  });
}

/** For what is true whether or not it can be stored. A failure to store it is shown. */
export function* recordChange(
  ...change: Parameters<typeof changeComputerState>
): SagaGenerator<void> {
  try {
    yield* call(changeComputerState, ...change);
  } catch (error) {
    yield* put(noticeRaised(failureCode(error)));
  }
}

/** Records a reading, and with it the outcome of any write that it settles. */
export function* recordReading(
  deviceId: string,
  address: string,
  reading: Reading,
  readBack?: Outcome,
): SagaGenerator<void> {
  const stamp = yield* stampNow();
  const before = yield* select(selectComputerState, deviceId);
  const after = {
    ...withReading(before, reading, new Date().toISOString(), readBack),
    address,
  };
  const {origin} =
    after.results.find(
      result =>
        result.outcome.kind === 'verified' &&
        !before.results.some(({outcome}) => outcome === result.outcome),
    ) ?? {};
  yield* recordChange(
    deviceId,
    () => after,
    async transaction => {
      // A record that can't be read must not cost the outcome.
      const device = (
        await transaction.get('device', deviceId).catch(() => null)
      )?.record;
      if (device && device.firmware !== reading.firmware) {
        await transaction.save(
          'device',
          {...device, firmware: reading.firmware},
          {minor: true},
        );
      }
      const profile =
        origin?.kind === 'profile' &&
        (await transaction.get('profile', origin.id).catch(() => null))?.record;
      if (profile) {
        await transaction.save(
          'profile',
          {...profile, lastPushedAt: stamp},
          {minor: true},
        );
      }
    },
  );
}
