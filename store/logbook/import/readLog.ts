import {channel} from 'redux-saga';
import {call, flush, take, type SagaGenerator} from 'typed-redux-saga';
import {readIndex} from '../../../diving';
import {Failure, type Reading} from '../../../models';
import {OversizedDive} from '../../../protocol';
import type {DeviceClient} from '../../../protocol/deviceClient';
import {digestOf} from '../../../protocol/sync';

export const checksum = (text: string): string =>
  `${text.length}-${digestOf(text)}`;

const logKeys = ['logId', 'newestDiveIndex', 'diveInProgress'] as const;

export const isSameLogStatus = (a: Reading, b: Reading): boolean =>
  logKeys.every(key => a[key] === b[key]);

const mostStatusReadings = 3;

/** Reads the computer's status until two readings agree, counting the one given. */
export const confirmStatus = async (
  client: DeviceClient,
  earlier: Reading,
): Promise<Reading> => {
  const seen = [earlier];
  while (seen.length <= mostStatusReadings) {
    const status = await client.readSettings();
    if (seen.some(other => isSameLogStatus(other, status))) {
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
  /** The index before it and its checksum, so that a reading which skips a dive differs too. */
  signature: string;
  /** Its index or, if that is unusable, the one before. */
  cursor: number;
  fault?: 'index' | 'tooLarge';
};

type LogRequest = {
  client: DeviceClient;
  status: Reading;
  since: number;
  /** Dives up to this index are known to have ended. */
  endedThrough: number;
};

/** Asks again while dives remain, since firmware may send only some in one reply. */
const listEntries = async (
  {client, status, since}: LogRequest,
  onEntry: (entry: LogEntry) => void,
): Promise<void> => {
  let cursor = since;
  let from: number;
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
      const signature = `${cursor}-${checksum(text)}`;
      cursor = repeated ? cursor : (index ?? cursor);
      const fault = repeated ? 'index' : oversized ? 'tooLarge' : undefined;
      onEntry({text, signature, cursor, fault});
    });
  } while (cursor > from && cursor < (status.newestDiveIndex ?? Infinity));
};

/** Entries that arrive during a write share the next one. */
const entriesPerBatch = 50;

/** Hands over the entries as they arrive, also if the link then breaks. Returns the last index. */
export function* readLog(
  request: LogRequest,
  onBatch: (batch: LogEntry[]) => SagaGenerator<void>,
): SagaGenerator<number> {
  const arrivals = channel<LogEntry | 'end'>();
  const listing = listEntries(request, arrivals.put);
  const end = (): void => arrivals.put('end');
  listing.then(end, end);

  const queue: LogEntry[] = [];
  let lastIndex = request.since;
  for (let ended = false; !ended;) {
    const arrived = [yield* take(arrivals), ...(yield* flush(arrivals))];
    ended = arrived.includes('end');
    queue.push(...arrived.filter(each => each !== 'end'));
    // During a dive the last entry may be that dive, so it waits for the next.
    const mayBeRunning =
      request.status.diveInProgress &&
      (queue.at(-1)?.cursor ?? -1) > request.endedThrough;
    const ready = queue.splice(0, queue.length - Number(mayBeRunning));
    lastIndex = ready.at(-1)?.cursor ?? lastIndex;
    while (ready.length > 0) {
      yield* onBatch(ready.splice(0, entriesPerBatch));
    }
  }
  yield* call(() => listing);
  return lastIndex;
}
