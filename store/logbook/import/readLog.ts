import equal from 'fast-deep-equal';
import {call, type SagaGenerator} from 'typed-redux-saga';
import {readIndex} from '../../../diving';
import {Failure, type Reading} from '../../../models';
import {OversizedDive} from '../../../protocol';
import type {DeviceClient} from '../../../protocol/deviceClient';

import {digestOf} from '../../../protocol/sync';

export const checksum = (text: string): string =>
  `${text.length}-${digestOf(text)}`;

export type LogStatus = Pick<
  Reading,
  'logId' | 'newestDiveIndex' | 'diveInProgress' | 'firmware'
>;

const statusOf = (reading: LogStatus): LogStatus => {
  const {logId, newestDiveIndex, diveInProgress, firmware} = reading;
  return {logId, newestDiveIndex, diveInProgress, firmware};
};

const mostStatusReadings = 3;

/** Reads until two readings agree, counting the one given. */
export const confirmStatus = async (
  client: DeviceClient,
  earlier: LogStatus,
): Promise<LogStatus> => {
  const seen = [statusOf(earlier)];
  while (seen.length <= mostStatusReadings) {
    const status = statusOf(await client.readSettings());
    if (seen.some(other => equal(other, status))) {
      return status;
    }
    seen.push(status);
  }
  throw new Failure('garbled');
};

/** One element of a `listDives` reply, unchecked. */
export type LogEntry = {
  /** JSON, which is far smaller in memory. */
  text: string;
  checksum: string;
  /** Its checksum and the index before it, so that readings which skip a dive differ. */
  signature: string;
  /** The last usable index, its own included. */
  cursor: number;
  fault?: 'index' | 'tooLarge';
};

export type LogRequest = {
  client: DeviceClient;
  status: LogStatus;
  since: number;
  /** Dives up to this index are known to have ended. */
  endedThrough: number;
};

/** Asks again while dives remain, since firmware may send only some in one reply. */
const listEntries = async (
  {client, status, since, endedThrough}: LogRequest,
  onEntry: (entry: LogEntry) => void,
): Promise<void> => {
  let cursor = since;
  let from: number;
  // During a dive the last entry may be that dive, so each waits for the next.
  let waiting: LogEntry | undefined;
  do {
    from = cursor;
    const indexes = new Set<number | null>();
    await client.listDives(from, sent => {
      const oversized = sent instanceof OversizedDive;
      const listed = oversized ? sent.fields : sent;
      const index = readIndex(listed);
      if (index !== null && index <= from) {
        return;
      }
      const repeated = indexes.has(index);
      indexes.add(index);
      const text = JSON.stringify(listed);
      const sum = checksum(text);
      const signature = `${cursor}-${sum}`;
      cursor = repeated ? cursor : (index ?? cursor);
      const fault = repeated ? 'index' : oversized ? 'tooLarge' : undefined;
      const entry = {text, checksum: sum, signature, cursor, fault} as const;
      if (waiting) {
        onEntry(waiting);
      }
      waiting =
        status.diveInProgress && cursor > endedThrough ? entry : undefined;
      if (!waiting) {
        onEntry(entry);
      }
    });
  } while (cursor > from && cursor < (status.newestDiveIndex ?? Infinity));
};

/** Dives that arrive during a write share the next one, up to these sizes. */
const batchLimits = {dives: 100, characters: 2_000_000};

const takeBatch = (queue: LogEntry[]): LogEntry[] => {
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

/** Hands the log over as it arrives, also up to a broken link. Returns the last index. */
export function* readLog(
  request: LogRequest,
  onBatch: (batch: LogEntry[]) => SagaGenerator<void>,
): SagaGenerator<number> {
  const queue: LogEntry[] = [];
  let ended = false;
  let wake = (): void => {};
  const end = (): void => {
    ended = true;
    wake();
  };
  const listing = listEntries(request, entry => {
    queue.push(entry);
    wake();
  });
  listing.then(end, end);

  let lastIndex = request.since;
  while (queue.length > 0 || !ended) {
    const batch = takeBatch(queue);
    if (batch.length === 0) {
      yield* call(() => new Promise<void>(resolve => (wake = resolve)));
    } else {
      lastIndex = batch[batch.length - 1]!.cursor;
      yield* onBatch(batch);
    }
  }
  yield* call(() => listing);
  return lastIndex;
}
