import {take, type SagaGenerator} from 'typed-redux-saga';
import {cleanSamples} from '../../diving';
import type {Sample} from '../../models';
import {selectRecordsComplete} from '../records';
import {getAccount} from '../records/accountContext';
import {samplesKey} from '../records/slice';
import type {Transaction, Unstamped} from '../records/transaction';

/** A damaged row blocks nothing: it counts as missing. */
export const readRow = <Value>(
  transaction: Transaction,
  key: string,
): Promise<Value | undefined> =>
  transaction.getValue<Value>(key).catch(() => undefined);

/** What is sound of a dive's stored samples. None, if they are missing. */
export const soundSamples = async (
  transaction: Transaction,
  diveId: string,
): Promise<Sample[]> => {
  const stored = await readRow(transaction, samplesKey(diveId));
  return Array.isArray(stored) ? cleanSamples(stored).samples : [];
};

/** Stores what was measured. On another phone, what the diver typed wins over it. */
export const storeDive = async (
  transaction: Transaction,
  dive: Unstamped<'dive'>,
  samples: Sample[],
): Promise<void> => {
  const samplesDigest = transaction.setSamples(dive.id, samples);
  await transaction.save('dive', {...dive, samplesDigest}, {minor: true});
};

/** A large logbook is still being read after the first screen shows. */
export function* allDivesRead(): SagaGenerator<void> {
  const {getState} = yield* getAccount();
  while (!selectRecordsComplete(getState())) {
    yield* take('*');
  }
}
