import {call, put, race, take, type SagaGenerator} from 'typed-redux-saga';
import {Failure, failureCode, type Device, type Reading} from '../../models';
import {command} from '../core/command';
import {withComputer, type OpenComputer} from '../devices/connection';
import {stampNow, transact} from '../records/accountContext';
import type {Transaction} from '../records/transaction';
import {importChanged, importDismissed, importStarted} from './slice';
import {doubtKey, noteDoubt, storeDives, type Pass} from './storeDives';
import {createDiveValidator, type ReceivedDive} from './validateDives';

/** Dives that arrive during a write share the next one, up to these sizes. */
const batchLimits = {dives: 100, characters: 2_000_000};
const mostRereadings = 3;

const takeBatch = (queue: ReceivedDive[]): ReceivedDive[] => {
  let count = 0;
  let characters = 0;
  while (
    count < Math.min(queue.length, batchLimits.dives) &&
    characters < batchLimits.characters
  ) {
    characters += queue[count]?.text.length ?? 0;
    count += 1;
  }
  return queue.splice(0, count);
};

/** Stores each dive as it arrives. Returns the last index, and where doubt begins. */
function* readLog(
  {client, reading}: OpenComputer,
  pass: Pass,
  since: number,
): SagaGenerator<{through: number; doubt: number}> {
  const validate = createDiveValidator(
    pass.deviceId,
    since,
    reading.newestDiveIndex,
  );
  const queue: ReceivedDive[] = [];
  let ended = false;
  let wake = (): void => {};
  const end = (): void => {
    ended = true;
    wake();
  };
  const listing = client.listDives(since, listed => {
    queue.push(validate(listed));
    wake();
  });
  listing.then(end, end);

  let through = since;
  let doubt = Infinity;
  while (queue.length > 0 || !ended) {
    const batch = takeBatch(queue);
    if (batch.length === 0) {
      yield* call(() => new Promise<void>(resolve => (wake = resolve)));
    } else {
      const found = yield* transact(each => storeDives(each, pass, batch));
      doubt = Math.min(doubt, found);
      through = batch[batch.length - 1]?.through ?? through;
    }
  }
  yield* call(() => listing);
  return {through, doubt};
}

const changeDevice = async (
  transaction: Transaction,
  deviceId: string,
  change: Partial<Device>,
): Promise<void> => {
  const device = (await transaction.get('device', deviceId))?.record;
  if (device) {
    await transaction.save('device', {...device, ...change}, {minor: true});
  }
};

/** Where to list from: the cursor, or the start of a log that was erased. */
const openLog = async (
  transaction: Transaction,
  deviceId: string,
  {logId, newestDiveIndex}: Reading,
): Promise<number> => {
  const device = (await transaction.get('device', deviceId))?.record;
  // A log that ends before the cursor was erased too, whatever its id says.
  if (
    device?.logId === logId &&
    device.lastDiveIndex <= (newestDiveIndex ?? Infinity)
  ) {
    return device.lastDiveIndex;
  }
  await changeDevice(transaction, deviceId, {logId, lastDiveIndex: -1});
  transaction.setValue(doubtKey(deviceId), null);
  return -1;
};

/** Reads doubtful dives again, until two readings agree or a sound one comes. */
function* settleDoubt(open: OpenComputer, pass: Pass): SagaGenerator<void> {
  const key = doubtKey(pass.deviceId);
  let since = yield* transact(each => each.getValue<number | null>(key));
  for (let round = 0; typeof since === 'number'; round += 1) {
    if (round === mostRereadings) {
      throw new Failure('garbled');
    }
    const {doubt} = yield* readLog(open, {...pass, rereading: true}, since);
    const next: number | null = doubt < Infinity ? doubt : null;
    yield* transact(transaction => transaction.setValue(key, next));
    since = next;
  }
}

function* transfer(deviceId: string, open: OpenComputer): SagaGenerator<void> {
  const {logId, newestDiveIndex} = open.reading;
  const pass = {deviceId, logId, rereading: false};
  const since = yield* transact(each => openLog(each, deviceId, open.reading));
  const expected = newestDiveIndex === null ? null : newestDiveIndex - since;
  yield* put(importChanged({deviceId, step: 'transfer', expected}));
  const {through} = yield* readLog(open, pass, since);

  yield* put(importChanged({deviceId, step: 'verify'}));
  if (through < (newestDiveIndex ?? through)) {
    yield* transact(each => noteDoubt(each, deviceId, through));
  }
  yield* settleDoubt(open, pass);
  const lastSyncAt = yield* stampNow();
  yield* transact(each => changeDevice(each, deviceId, {lastSyncAt}));
}

/** Runs until it ends or is dismissed. What has arrived stays either way. */
export const importDives = command(
  'logbook/importDives',
  function* (deviceId: string) {
    yield* put(importStarted(deviceId));
    try {
      const {dismissed} = yield* race({
        done: call(() =>
          withComputer(deviceId, open => transfer(deviceId, open)),
        ),
        dismissed: take(
          (action: {type: string}) =>
            importDismissed.match(action) && action.payload === deviceId,
        ),
      });
      if (dismissed) {
        throw new Failure('cancelled');
      }
      yield* put(importChanged({deviceId, outcome: 'done'}));
    } catch (error) {
      const outcome = failureCode(error);
      if (outcome !== 'cancelled') {
        yield* put(importChanged({deviceId, outcome}));
      }
      throw error;
    }
  },
);
