import equal from 'fast-deep-equal';
import {blankDive, gasMetrics} from '../../diving';
import {Failure, maxPhotosPerDive, type Dive} from '../../models';
import {newId} from '../../protocol';
import {applyEdit} from '../../protocol/sync';
import {command} from '../core/command';
import {transact} from '../records/accountContext';
import {loadSamples, readSamples} from '../sync/samples';

/** Samples are read when a screen needs them, and never held in the store. */
export const readDiveSamples = command('logbook/samples', loadSamples);

/** With no id it is a new dive, which needs its start, depth and duration. */
export type DiveEdit = {
  diveId?: string;
  changes: Partial<Dive>;
  /** The dive as the editor opened it, to tell the diver's changes from another phone's. */
  opened?: Dive;
};

/** Changes only the given fields, so that another phone's edit to others stands. */
export const saveDiveEdit = command(
  'logbook/save',
  function* ({diveId, changes, opened}: DiveEdit) {
    if (diveId && changes.gases) {
      // The metrics follow the gases, so damaged samples are mended first.
      yield* loadSamples(diveId);
    }
    return yield* transact(async transaction => {
      if (!diveId) {
        const dive = {...blankDive, id: newId(), startAt: '', ...changes};
        return (await transaction.save('dive', dive)).id;
      }
      const before = await transaction.getRecord('dive', diveId);
      if (Object.keys(changes).length === 0) {
        return diveId;
      }
      const shown = opened ?? before;
      const dive = applyEdit('dive', before, shown, {...shown, ...changes});
      if (dive.photoKeys.length > maxPhotosPerDive) {
        throw new Failure('photosOverLimit');
      }
      if (dive.sampleCount > 0 && !equal(dive.gases, before.gases)) {
        const samples = await readSamples(transaction, before);
        dive.metrics = {...dive.metrics, ...gasMetrics({...dive, samples})};
      }
      return (await transaction.save('dive', dive)).id;
    });
  },
);

/** Its samples and photos go with it. */
export const removeDive = command('logbook/remove', (diveId: string) =>
  transact(transaction => transaction.delete('dive', diveId)),
);
