// Frames have no checksum, so a log is read at least twice. The first reading shows
// each dive as it arrives. A dive is final once a later reading agrees on it.
import {call, put, race, take, type SagaGenerator} from 'typed-redux-saga';
import {Failure, failureCode} from '../../../models';
import {command} from '../../core/command';
import {withComputer, type OpenComputer} from '../../devices/connection';
import {selectDivesNewestFirst} from '../../records';
import {getAccount, stampNow, transact} from '../../records/accountContext';
import {allDivesRead} from '../rows';
import {importChanged, importDismissed, importStarted} from '../slice';
import {LogImport} from './LogImport';
import {confirmStatus, isSameLogStatus, readLog} from './readLog';

/** The sync fails after so many readings in a row that verify no dive. */
const maxRetries = 4;

function* importLog(
  deviceId: string,
  {client, reading}: OpenComputer,
  retryRefused: boolean,
): SagaGenerator<void> {
  const opening = yield* call(confirmStatus, client, reading);
  let status = opening;
  yield* allDivesRead();
  const {getState, store} = yield* getAccount();
  const logged = selectDivesNewestFirst(getState()).filter(
    dive => dive.deviceId === deviceId,
  );
  const log = new LogImport(deviceId, opening, logged);
  yield* transact(async each =>
    log.open(each, await store.keys(), retryRefused),
  );

  function* readNewDives(): SagaGenerator<number> {
    yield* put(importChanged({deviceId, step: 'transfer'}));
    const since = log.receivedThrough;
    return yield* readLog({client, status, since, endedThrough: since}, batch =>
      transact(async each => {
        for (const entry of batch) {
          await log.receive(each, entry);
        }
        await log.storeProgress(each);
      }),
    );
  }

  /** Starts one dive before the unverified ones, to see that the log is still the same. */
  function* readAgain() {
    yield* put(importChanged({deviceId, step: 'verify'}));
    const endedThrough = log.verifiedThrough;
    const since = Math.max(-1, endedThrough - 1);
    let sameLog = endedThrough < 0 ? true : undefined;
    let agreed = true;
    const last = yield* readLog({client, status, since, endedThrough}, batch =>
      transact(async each => {
        for (const entry of batch) {
          if (sameLog === undefined) {
            sameLog = await log.isLastVerified(each, entry);
          } else if (sameLog && agreed && log.wasReadBefore(entry)) {
            await log.verify(each, entry);
          } else {
            agreed = false;
            log.noteReading(each, entry);
          }
        }
        await log.storeProgress(each);
      }),
    );
    return {sameLog, agreed, last};
  }

  let lastBefore = yield* readNewDives();
  let otherLogs = 0;
  for (let retries = 0; retries < maxRetries;) {
    status = yield* call(confirmStatus, client, status);
    const verifiedBefore = log.verifiedThrough;
    const {sameLog, agreed, last} = yield* readAgain();
    if (sameLog && agreed && last === lastBefore) {
      const running = status.diveInProgress;
      const unchanged = !running && isSameLogStatus(status, opening);
      const now = yield* stampNow();
      yield* transact(each => log.close(each, unchanged, now));
      yield* put(importChanged({deviceId, running}));
      return;
    }
    lastBefore = last;
    retries = log.verifiedThrough > verifiedBefore ? 0 : retries + 1;
    // Once may be a misreading. Twice, the log was erased or renumbered.
    if (!sameLog && ++otherLogs === 2) {
      log.restart();
      lastBefore = yield* readNewDives();
      retries = 0;
    }
  }
  throw new Failure('garbled');
}

/** Runs until it ends or is dismissed. What has arrived stays either way. */
function* runImport(
  deviceId: string,
  retryRefused: boolean,
): SagaGenerator<void> {
  yield* put(importStarted(deviceId));
  try {
    const {dismissed} = yield* race({
      done: call(() =>
        withComputer(deviceId, open => importLog(deviceId, open, retryRefused)),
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
