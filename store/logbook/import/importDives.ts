import equal from 'fast-deep-equal';
import {call, put, race, take, type SagaGenerator} from 'typed-redux-saga';
import {Failure, failureCode} from '../../../models';
import type {DeviceClient} from '../../../protocol/deviceClient';
import {command} from '../../core/command';
import {withComputer, type OpenComputer} from '../../devices/connection';
import {selectDivesNewestFirst, selectRecordsComplete} from '../../records';
import {getAccount, stampNow, transact} from '../../records/accountContext';
import {importChanged, importDismissed, importStarted} from '../slice';
import {LogImport} from './LogImport';
import {confirmStatus, readLog, type LogStatus} from './readLog';
import {loadRefused} from './refusedDives';

/** So many readings in a row that verify nothing end the sync. */
const mostFruitlessReadings = 4;

type Job = {deviceId: string; client: DeviceClient; log: LogImport};

function* openLog(
  deviceId: string,
  status: LogStatus,
  readRefused: boolean,
): SagaGenerator<LogImport> {
  const {getState, store} = yield* getAccount();
  while (!selectRecordsComplete(getState())) {
    yield* take('*');
  }
  const dives = selectDivesNewestFirst(getState()).filter(
    dive => dive.deviceId === deviceId,
  );
  const log = new LogImport(
    deviceId,
    status,
    yield* loadRefused(deviceId),
    dives,
  );
  yield* transact(async each =>
    log.open(each, await store.keys(), readRefused),
  );
  return log;
}

/** Returns the last index that it read. */
function* transfer(
  {deviceId, client, log}: Job,
  status: LogStatus,
): SagaGenerator<number> {
  yield* put(
    importChanged({deviceId, step: 'transfer', received: 0, expected: null}),
  );
  const since = log.receivedThrough;
  return yield* readLog({client, status, since, endedThrough: since}, batch =>
    transact(each => log.receive(each, batch)),
  );
}

/** Reads what is unverified, starting one dive earlier to see that the log is the same. */
function* readAgain(
  {deviceId, client, log}: Job,
  status: LogStatus,
): SagaGenerator<{sameLog: boolean; agreed: boolean; lastIndex: number}> {
  yield* put(importChanged({deviceId, step: 'verify', checked: 0}));
  const endedThrough = log.verifiedThrough;
  const since = Math.max(-1, endedThrough - 1);
  let sameLog = endedThrough < 0 ? true : undefined;
  let agreed = true;
  const lastIndex = yield* readLog(
    {client, status, since, endedThrough},
    batch =>
      transact(async each => {
        sameLog ??= await log.isLastVerified(each, batch.shift()!);
        agreed = await log.verify(each, batch, agreed && sameLog);
      }),
  );
  return {sameLog: sameLog ?? false, agreed, lastIndex};
}

function* importLog(
  deviceId: string,
  {client, reading}: OpenComputer,
  readRefused: boolean,
): SagaGenerator<void> {
  const opening = yield* call(confirmStatus, client, reading);
  const log = yield* openLog(deviceId, opening, readRefused);
  const job = {deviceId, client, log};
  let status = opening;
  let lastIndex = yield* transfer(job, status);
  let strangeReadings = 0;
  for (let fruitless = 0; fruitless < mostFruitlessReadings;) {
    status = yield* call(confirmStatus, client, status);
    const verifiedBefore = log.verifiedThrough;
    const again = yield* readAgain(job, status);
    if (again.sameLog && again.agreed && again.lastIndex === lastIndex) {
      const running = status.diveInProgress;
      const stoodStill = !running && equal(status, opening);
      const now = yield* stampNow();
      yield* transact(each => log.close(each, stoodStill, now));
      yield* put(importChanged({deviceId, running}));
      return;
    }
    lastIndex = again.lastIndex;
    fruitless = log.verifiedThrough > verifiedBefore ? 0 : fruitless + 1;
    // Once may be the wire's doing. Twice, the log was erased or renumbered.
    strangeReadings += Number(!again.sameLog);
    if (!again.sameLog && strangeReadings === 2) {
      yield* transact(each => log.restart(each));
      lastIndex = yield* transfer(job, status);
      fruitless = 0;
    }
  }
  throw new Failure('garbled');
}

/** Runs until it ends or is dismissed. What has arrived stays either way. */
function* runImport(
  deviceId: string,
  readRefused: boolean,
): SagaGenerator<void> {
  yield* put(importStarted(deviceId));
  try {
    const {dismissed} = yield* race({
      done: call(() =>
        withComputer(deviceId, open => importLog(deviceId, open, readRefused)),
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
}

export const importDives = command('logbook/importDives', (deviceId: string) =>
  runImport(deviceId, false),
);

/** A sync that also reads the refused dives again. */
export const importRefusedDives = command(
  'logbook/importRefused',
  (deviceId: string) => runImport(deviceId, true),
);
