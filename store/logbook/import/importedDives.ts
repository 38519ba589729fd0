import equal from 'fast-deep-equal';
import {
  blankDive,
  gasMetrics,
  isClockSet,
  measureDive,
  readListedDive,
  sharedSamples,
  type Measured,
} from '../../../diving';
import type {Dive, Sample} from '../../../models';
import {derivedId} from '../../../protocol';
import {entryKey, samplesKey} from '../../records/slice';
import type {Transaction} from '../../records/transaction';
import {readRow, soundSamples} from '../rows';
import type {DiveRefusal} from '../slice';
import {checksum, type LogEntry} from './readLog';

export type SoundDive = {
  /** From its start and samples, so it is the same at any index and on every phone. */
  id: string;
  index: number;
  startAt: string;
  measured: Measured;
  samples: Sample[];
  fault?: undefined;
};

export const readEntry = (
  deviceId: string,
  {text, fault}: LogEntry,
): SoundDive | DiveRefusal => {
  const listed = JSON.parse(text);
  const read = readListedDive(listed);
  if (fault || read.fault) {
    const {index, startAt} = read;
    return {index, startAt, fault: fault ?? read.fault!};
  }
  const {index, startAt, recording} = read;
  const sum = checksum(JSON.stringify(listed.samples));
  const id = derivedId('dive', deviceId, startAt, sum);
  return {id, index, startAt, ...measureDive(recording)};
};

/** The id that format 1 gave an imported dive. */
export const format1Id = (
  deviceId: string,
  index: number | null,
  startAt: string | null,
): string => derivedId('dive', deviceId, index ?? '', startAt ?? '');

/** Names the dive that holds this one under another id, also once that is deleted. */
export const aliasKey = (id: string): string => `imported/${id}`;

/** A deleted dive and a damaged one count too. */
export const hasDive = async (
  transaction: Transaction,
  id: string,
): Promise<boolean> => Boolean(await transaction.getText(entryKey('dive', id)));

const storeDive = async (
  transaction: Transaction,
  dive: Omit<Dive, 'ownerId' | 'updatedAt'>,
  samples: Sample[],
): Promise<void> => {
  await transaction.save('dive', dive, {minor: true});
  transaction.setValue(samplesKey(dive.id), samples);
};

/** A dive's first reading, in the fields that tell it apart or that the diver can correct. */
export type FirstReading = Pick<
  Dive,
  'id' | 'deviceDiveIndex' | 'startAt' | 'gases' | 'minTempC'
>;

export const addDive = async (
  transaction: Transaction,
  deviceId: string,
  {id, index, startAt, measured, samples}: SoundDive,
): Promise<FirstReading> => {
  const {gases, minTempC} = measured;
  const first = {id, deviceDiveIndex: index, startAt, gases, minTempC};
  await storeDive(
    transaction,
    {...blankDive, ...measured, ...first, deviceId, source: 'computer'},
    samples,
  );
  return first;
};

/** Replaces what was read of a dive, under the diver's own corrections. */
export const correctDive = async (
  transaction: Transaction,
  diveId: string,
  {index, startAt, measured, samples}: SoundDive,
  first: FirstReading | undefined,
): Promise<void> => {
  const dive = (await transaction.get('dive', diveId))?.record;
  if (!dive) {
    return;
  }
  const stored = await soundSamples(transaction, diveId);
  const before = first ?? {
    startAt,
    gases: [],
    minTempC:
      stored.length > 0
        ? measureDive({samples: stored}).measured.minTempC
        : null,
  };
  const read = {...measured, startAt};
  const kept = <Field extends 'startAt' | 'gases' | 'minTempC'>(
    field: Field,
  ) => (equal(dive[field], before[field]) ? read[field] : dive[field]);
  const gases = kept('gases');
  await storeDive(
    transaction,
    {
      ...dive,
      ...measured,
      deviceDiveIndex: index,
      startAt: kept('startAt'),
      minTempC: kept('minTempC'),
      gases,
      metrics: {
        ...measured.metrics,
        ...gasMetrics({...measured, gases, samples}),
      },
    },
    samples,
  );
};

/** One computer's dives in the logbook. */
export type KnownDives = {
  deviceId: string;
  /** By index and by start. */
  verified: Map<number | string | null, Dive[]>;
  /** By id. */
  unverified: Map<string, FirstReading>;
};

export const indexDives = (dives: Dive[]): KnownDives['verified'] => {
  const byKey: KnownDives['verified'] = new Map();
  for (const dive of dives) {
    for (const key of [dive.deviceDiveIndex, dive.startAt]) {
      const others = byKey.get(key);
      others ? others.push(dive) : byKey.set(key, [dive]);
    }
  }
  return byKey;
};

/** Two readings of one dive share more of their samples than this, and two dives far fewer. */
const sameDiveShare = 0.8;

/** `exact` when the logbook's copy needs no correction for its samples. */
export type Match = {diveId: string; exact: boolean};

/** The logbook's copy of a dive: the same reading, a damaged or shorter one, or a deleted one. */
export const findDive = async (
  transaction: Transaction,
  {deviceId, verified, unverified}: KnownDives,
  {id, index, startAt, measured, samples}: SoundDive,
): Promise<Match | null> => {
  const oldId = format1Id(deviceId, index, startAt);
  await transaction.prefetch([
    entryKey('dive', id),
    entryKey('dive', oldId),
    aliasKey(id),
    samplesKey(oldId),
  ]);
  const diveId = (await hasDive(transaction, id))
    ? id
    : await readRow<string>(transaction, aliasKey(id));
  if (diveId) {
    return {diveId, exact: true};
  }

  const clockSet = isClockSet(startAt);

  for (const first of unverified.values()) {
    if (
      first.deviceDiveIndex === index &&
      ((clockSet && first.startAt === startAt) ||
        sharedSamples(await soundSamples(transaction, first.id), samples) >=
          sameDiveShare)
    ) {
      return {diveId: first.id, exact: false};
    }
  }

  const candidates = [
    ...(verified.get(index) ?? []).filter(dive => dive.startAt === startAt),
    ...(verified.get(startAt) ?? []).filter(
      dive => clockSet || dive.maxDepthM === measured.maxDepthM,
    ),
  ];
  for (const other of new Set([oldId, ...candidates.map(dive => dive.id)])) {
    const stored = await soundSamples(transaction, other);
    if (stored.length === 0) {
      // Deleted or damaged: only a clock that is set shows that it is the same dive.
      if (clockSet && other === oldId && (await hasDive(transaction, oldId))) {
        return {diveId: oldId, exact: true};
      }
    } else if (
      sharedSamples(stored, samples) >= (clockSet ? sameDiveShare : 1)
    ) {
      return {diveId: other, exact: equal(stored, samples)};
    }
  }
  return null;
};
