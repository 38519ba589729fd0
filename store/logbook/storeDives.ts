import equal from 'fast-deep-equal';
import {blankDive, gasMetrics, measureDive, type Measured} from '../../diving';
import {Failure, type Dive, type Sample} from '../../models';
import {derivedId} from '../../protocol';
import {entryKey, samplesKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {divesStored, type RejectedDive} from './slice';
import {
  importedDiveId,
  type ReceivedDive,
  type ValidDive,
} from './validateDives';

/** One reading of a computer's log. A later one is `rereading` what was in doubt. */
export type Pass = {deviceId: string; logId: string | null; rereading: boolean};

/** Holds the index from which a computer's dives are to be read once more. */
export const doubtKey = (deviceId: string): string => `doubt/${deviceId}`;

/** A rejected dive is kept as it came, in slices that fit a row. */
type Rejection = RejectedDive & {digest: string; slices: number};
const sliceLength = 300_000;

const rejectionKey = ({deviceId, logId}: Pass, {slot}: ReceivedDive): string =>
  `rejected/${derivedId(deviceId, logId ?? '')}/${slot}`;

type Kept = {added: boolean; doubted: boolean};

/** A better reading of a dive, under the diver's own corrections. */
const remeasured = (
  dive: Dive,
  held: Sample[],
  samples: Sample[],
  measured: Measured,
): Dive => {
  const gases = dive.gases.length > 0 ? dive.gases : measured.gases;
  const corrected =
    dive.minTempC !== measureDive({samples: held}).measured.minTempC;
  return {
    ...dive,
    ...measured,
    gases,
    metrics: {
      ...measured.metrics,
      ...(!equal(gases, measured.gases) &&
        gasMetrics({...measured, gases, samples})),
    },
    minTempC: corrected ? dive.minTempC : measured.minTempC,
  };
};

const storeValid = async (
  transaction: Transaction,
  {deviceId, rereading}: Pass,
  {id, index, startAt, measured, suspect}: ValidDive,
  {text, skips}: ReceivedDive,
): Promise<Kept> => {
  const entry = await transaction.get('dive', id);
  if (!entry) {
    const origin = {deviceId, deviceDiveIndex: index, startAt};
    await transaction.save(
      'dive',
      {...blankDive, ...measured, ...origin, id, source: 'computer'},
      {minor: true},
    );
    transaction.writes[samplesKey(id)] = text;
    return {added: true, doubted: suspect || skips};
  }
  const held =
    rereading &&
    entry.record &&
    (await transaction.getValue<Sample[]>(samplesKey(id)));
  const heldText = held ? JSON.stringify(held) : text;
  if (!entry.record || !held || heldText === text) {
    return {added: false, doubted: false};
  }
  // A lost chunk only ever shortens a dive.
  if (!suspect || text.length > heldText.length) {
    await transaction.save(
      'dive',
      remeasured(entry.record, held, JSON.parse(text), measured),
      {minor: true},
    );
    transaction.writes[samplesKey(id)] = text;
  }
  return {added: false, doubted: suspect};
};

const forgetRejection = async (
  transaction: Transaction,
  key: string,
): Promise<Rejection | undefined> => {
  const held = await transaction.getValue<Rejection>(key);
  if (held) {
    transaction.removeValue(key);
    for (let slice = 0; slice < held.slices; slice += 1) {
      transaction.removeValue(`${key}/${slice}`);
    }
  }
  return held;
};

/** Returns whether an earlier reading was the same, so that the fault is the dive's own. */
const storeRejected = async (
  transaction: Transaction,
  key: string,
  dive: RejectedDive,
  text: string,
): Promise<boolean> => {
  const held = await forgetRejection(transaction, key);
  const digest = derivedId(text);
  const slices = Math.ceil(text.length / sliceLength);
  transaction.setValue(key, {...dive, digest, slices} satisfies Rejection);
  for (let slice = 0; slice < slices; slice += 1) {
    const from = slice * sliceLength;
    transaction.setValue(
      `${key}/${slice}`,
      text.slice(from, from + sliceLength),
    );
  }
  return held?.digest === digest;
};

const isInLogbook = async (
  transaction: Transaction,
  deviceId: string,
  {index, startAt}: RejectedDive,
): Promise<boolean> =>
  index !== null &&
  startAt !== null &&
  Boolean(
    await transaction.get('dive', importedDiveId(deviceId, index, startAt)),
  );

export const noteDoubt = async (
  transaction: Transaction,
  deviceId: string,
  since: number,
): Promise<void> => {
  const earlier = await transaction.getValue<number | null>(doubtKey(deviceId));
  transaction.setValue(doubtKey(deviceId), Math.min(since, earlier ?? since));
};

/**
 * Stores dives with their samples, the cursor and any doubt, all or nothing.
 * Returns the index from which to list again, or Infinity.
 */
export const storeDives = async (
  transaction: Transaction,
  pass: Pass,
  batch: ReceivedDive[],
): Promise<number> => {
  const {deviceId, rereading} = pass;
  await transaction.prefetch(
    batch.flatMap(received => [
      rejectionKey(pass, received),
      ...(received.dive.fault ? [] : [entryKey('dive', received.dive.id)]),
    ]),
  );
  const rejected: Record<string, RejectedDive | null> = {};
  let added = 0;
  let doubt = Infinity;
  for (const received of batch) {
    const {dive, text, relistFrom} = received;
    const key = rejectionKey(pass, received);
    if (!dive.fault) {
      const kept = await storeValid(transaction, pass, dive, received);
      added += Number(kept.added);
      doubt = kept.doubted ? Math.min(doubt, relistFrom) : doubt;
      if (await forgetRejection(transaction, key)) {
        rejected[key] = null;
      }
    } else {
      const confirmed = await storeRejected(transaction, key, dive, text);
      doubt = confirmed ? doubt : Math.min(doubt, relistFrom);
      rejected[key] = (await isInLogbook(transaction, deviceId, dive))
        ? null
        : dive;
    }
  }

  const device = (await transaction.get('device', deviceId))?.record;
  if (!device) {
    throw new Failure('recordDeleted');
  }
  const lastDiveIndex = batch[batch.length - 1]?.through ?? -1;
  if (lastDiveIndex > device.lastDiveIndex) {
    await transaction.save('device', {...device, lastDiveIndex}, {minor: true});
  }
  if (doubt < Infinity) {
    await noteDoubt(transaction, deviceId, doubt);
  }

  transaction.announce(
    divesStored({
      deviceId,
      received: rereading ? 0 : batch.length,
      added,
      rejected,
    }),
  );
  return doubt;
};
