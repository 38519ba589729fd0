import {
  mayLackChunk,
  measureDive,
  readListedDive,
  type Measured,
} from '../../diving';
import {derivedId} from '../../protocol';
import type {RejectedDive} from './slice';

export type ValidDive = {
  id: string;
  index: number;
  startAt: string;
  measured: Measured;
  /** It looks as if it might have lost a chunk. */
  suspect: boolean;
  fault?: undefined;
};

/** A dive that has fully arrived and waits to be stored. */
export type ReceivedDive = {
  dive: ValidDive | RejectedDive;
  /** JSON, which is far smaller in memory: the samples, or all of a rejected dive. */
  text: string;
  /** Its place in the log, which is the same at every reading. */
  slot: string;
  /** Listing from this index brings it again, with any that it skipped. */
  relistFrom: number;
  /** The last believable index, its own included. */
  through: number;
  /** Its index leaves out dives that should have come before it. */
  skips: boolean;
};

export const importedDiveId = (
  deviceId: string,
  index: number,
  startAt: string,
): string => derivedId('dive', deviceId, index, startAt);

/** Checks and measures the dives of one reply, in their order. */
export const createDiveValidator = (
  deviceId: string,
  since: number,
  newestIndex: number | null,
): ((listed: unknown) => ReceivedDive) => {
  const seen = new Set<number>();
  let through = since;
  let strays = 0;
  return listed => {
    const read = readListedDive(listed);
    const {index} = read;
    const repeated = index !== null && seen.has(index);
    const before = through;
    const slot = `${before}+${strays}`;
    const advances =
      index !== null && index > before && index <= (newestIndex ?? Infinity);
    through = advances ? index : before;
    strays = advances ? 0 : strays + 1;
    const skips = seen.size > 0 && through > before + 1;
    const relistFrom = Math.min(before, (index ?? Infinity) - 1);
    const place = {slot, relistFrom, through, skips};
    if (read.fault || repeated) {
      const {startAt, fault = 'index'} = read;
      return {
        ...place,
        dive: {index, startAt, fault},
        text: JSON.stringify(listed),
      };
    }
    seen.add(read.index);
    const {measured, samples} = measureDive(read.recording);
    return {
      ...place,
      text: JSON.stringify(samples),
      dive: {
        id: importedDiveId(deviceId, read.index, read.startAt),
        index: read.index,
        startAt: read.startAt,
        measured,
        suspect: mayLackChunk(read.recording.samples),
      },
    };
  };
};
