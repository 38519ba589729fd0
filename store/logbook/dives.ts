import equal from 'fast-deep-equal';
import {z} from 'zod';
import {blankDive, gasMetrics} from '../../diving';
import {Failure, sampleSchema, type Dive, type Sample} from '../../models';
import {newId} from '../../protocol';
import {command} from '../core/command';
import {transact} from '../records/accountContext';
import {samplesKey} from '../records/slice';
import type {Transaction, Unstamped} from '../records/transaction';

const samplesSchema = z.array(sampleSchema);

const samplesOf = async (
  transaction: Transaction,
  diveId: string,
): Promise<Sample[]> => {
  const stored = await transaction.getValue(samplesKey(diveId));
  const parsed = samplesSchema.safeParse(stored);
  if (!parsed.success) {
    throw new Failure('recordUnreadable', parsed.error);
  }
  return parsed.data;
};

/** Samples are read when a screen needs them, and never held in the store. */
export const readDiveSamples = command('logbook/samples', (diveId: string) =>
  transact(transaction => samplesOf(transaction, diveId)),
);

/** With no id it is a new dive, which needs its start, depth and duration. */
export type DiveEdit = {
  diveId?: string;
  changes: Partial<Dive>;
  /** The dive as the editor opened it, so that photos added since then stay. */
  opened?: Dive;
};

/** Changes only the given fields, so that another phone's edit to others stands. */
export const saveDiveEdit = command(
  'logbook/save',
  ({diveId, changes, opened}: DiveEdit) =>
    transact(async transaction => {
      const before = diveId
        ? (await transaction.get('dive', diveId))?.record
        : {...blankDive, id: newId(), startAt: ''};
      if (!before) {
        throw new Failure('recordDeleted');
      }
      if (diveId && Object.keys(changes).length === 0) {
        return diveId;
      }
      const dive: Unstamped<'dive'> = {...before, ...changes};
      if (opened && changes.photoKeys) {
        const {photoKeys} = changes;
        dive.photoKeys = [
          ...new Set([...before.photoKeys, ...photoKeys]),
        ].filter(
          key => !opened.photoKeys.includes(key) || photoKeys.includes(key),
        );
      }
      if (dive.sampleCount > 0 && !equal(dive.gases, before.gases)) {
        const samples = await samplesOf(transaction, dive.id);
        dive.metrics = {...dive.metrics, ...gasMetrics({...dive, samples})};
      }
      return (await transaction.save('dive', dive)).id;
    }),
);

/** Its samples and photos go with it. */
export const removeDive = command('logbook/remove', (diveId: string) =>
  transact(transaction => transaction.delete('dive', diveId)),
);
