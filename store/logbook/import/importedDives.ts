import equal from 'fast-deep-equal';
import {
  blankDive,
  gasMetrics,
  isClockSet,
  measureDive,
  readListedDive,
  sharedSamples,
  waterTempC,
  type Measured,
} from '../../../diving';
import type {Dive, Sample} from '../../../models';
import {derivedId} from '../../../protocol';
import {entryKey} from '../../records/slice';
import type {Transaction, Unstamped} from '../../records/transaction';
import {readRow, soundSamples, storeDive} from '../rows';
import type {RefusedDive} from '../slice';
import {checksum, type LogEntry} from './readLog';

export type ReadDive = {
  index: number;
  startAt: string;
  dive: Unstamped<'dive'>;
  measured: Measured;
  samples: Sample[];
  fault?: undefined;
};

export const readEntry = (
  deviceId: string,
  {text, fault}: LogEntry,
): ReadDive | RefusedDive => {
  const listed = JSON.parse(text);
  const read = readListedDive(listed);
  if (fault || read.fault) {
    const {index, startAt} = read;
    return {index, startAt, fault: fault ?? read.fault!};
  }
  const {index, startAt, recording} = read;
  const {measured, samples} = measureDive(recording);
  const sum = checksum(JSON.stringify(listed.samples));
  const dive: ReadDive['dive'] = {
    ...blankDive,
    ...measured,
    // The same at any index and on every phone.
    id: derivedId('dive', deviceId, startAt, sum),
    source: 'computer',
    deviceId,
    deviceDiveIndex: index,
    startAt,
  };
  return {index, startAt, dive, measured, samples};
};

/** A dive as it was first read, in the fields that tell it apart or that the diver can edit. */
export type FirstReading = Pick<
  Dive,
  'id' | 'deviceDiveIndex' | 'startAt' | 'gases' | 'minTempC'
>;

/** Gives a stored dive a better reading, and keeps what the diver has edited since the first. */
export const correctDive = async (
  transaction: Transaction,
  diveId: string,
  {index, startAt, measured, samples}: ReadDive,
  first: FirstReading | undefined,
): Promise<void> => {
  const stored = (await transaction.get('dive', diveId))?.record;
  if (!stored) {
    return;
  }
  const before = first ?? {
    startAt,
    gases: [],
    minTempC: waterTempC(await soundSamples(transaction, diveId)),
  };
  const dive = {...stored, ...measured, startAt, deviceDiveIndex: index};
  for (const field of ['startAt', 'gases', 'minTempC'] as const) {
    if (!equal(stored[field], before[field])) {
      Object.assign(dive, {[field]: stored[field]});
    }
  }
  dive.metrics = {...dive.metrics, ...gasMetrics({...dive, samples})};
  await storeDive(transaction, dive, samples);
};

/** A corrected dive keeps the id of its first reading. This row leads there from the right one's. */
export const aliasKey = (id: string): string => `imported/${id}`;

/** Two readings of one dive share more of their samples than this, and two dives far fewer. */
const sameDiveShare = 0.8;

/** The logbook's copy of a dive, even a deleted one. It is `exact` if its samples need no correction. */
export const findDive = async (
  transaction: Transaction,
  {index, startAt, dive, samples}: ReadDive,
  logged: Dive[],
  unverified: FirstReading[],
): Promise<{id: string; exact: boolean} | null> => {
  const isStored = (id: string) => transaction.getText(entryKey('dive', id));
  const knownId = (await isStored(dive.id))
    ? dive.id
    : await readRow<string>(transaction, aliasKey(dive.id));
  if (knownId) {
    return {id: knownId, exact: true};
  }

  // A misread copy has the same index, and the same start or most of the samples.
  const clockSet = isClockSet(startAt);
  for (const first of unverified) {
    if (
      first.deviceDiveIndex === index &&
      ((clockSet && first.startAt === startAt) ||
        sharedSamples(await soundSamples(transaction, first.id), samples) >=
          sameDiveShare)
    ) {
      return {id: first.id, exact: false};
    }
  }

  // A copy that was cut short has the same start. The oldest ids name a dive by
  // index and start, and of a deleted dive only its id is left.
  const indexId = derivedId('dive', dive.deviceId!, index, startAt);
  const sameStart = logged.filter(
    each =>
      each.startAt === startAt &&
      (clockSet ||
        each.deviceDiveIndex === index ||
        each.maxDepthM === dive.maxDepthM),
  );
  for (const id of [indexId, ...sameStart.map(each => each.id)]) {
    const stored = await soundSamples(transaction, id);
    if (sharedSamples(stored, samples) >= (clockSet ? sameDiveShare : 1)) {
      return {id, exact: equal(stored, samples)};
    }
    if (id === indexId && clockSet && !stored.length && (await isStored(id))) {
      return {id, exact: true};
    }
  }
  return null;
};
