import {cleanSamples} from '../../diving';
import type {Sample} from '../../models';
import {samplesKey} from '../records/slice';
import type {Transaction} from '../records/transaction';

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
