// Format 3 brings what format 1's import stored up to date.
import {averageDepthM, cleanSamples, measureDive} from '../../diving';
import type {Dive, LocalStore} from '../../models';
import {derivedId} from '../../protocol';
import {entryKey} from '../records/slice';
import {Transaction} from '../records/transaction';
import {readSamples} from '../sync/samples';
import {refusedKey} from './import/refusedDives';
import {readRow} from './rows';

type Rows = Record<string, string>;

const keysPerRead = 250;

/**
 * Format 1 took bad samples into a dive's figures, and the time after surfacing
 * into its average depth. The figures are corrected, and the samples stay as they are.
 */
const remeasure = async (store: LocalStore, dive: Dive): Promise<Rows> => {
  // One for each dive, or all samples would be in memory at once.
  const transaction = new Transaction(store, dive.ownerId, 0);
  const stored = await readSamples(transaction, dive).catch(() => []);
  const cleaned = cleanSamples(stored);
  const avgDepthM = averageDepthM(cleaned.samples);
  if (avgDepthM !== null && (cleaned.fault || avgDepthM !== dive.avgDepthM)) {
    const {measured} = measureDive({...dive, ...cleaned});
    const {minTempC, sampleCount} = dive;
    const corrected = {...dive, ...measured, minTempC, sampleCount};
    await transaction.save('dive', corrected, {minor: true});
  }
  return transaction.writes;
};

export const upgradeImports = async (store: LocalStore): Promise<Rows> => {
  const keys = await store.keys();
  const namesUnder = (prefix: string): string[] =>
    keys
      .filter(
        key => key.startsWith(prefix) && !key.includes('/', prefix.length),
      )
      .map(key => key.slice(prefix.length));
  const upgrade = new Transaction(store, '', 0);

  // It kept a row for each refused dive, and no list of them.
  for (const id of namesUnder(entryKey('device', ''))) {
    const logId = (await upgrade.get('device', id))?.record?.logId ?? '';
    const prefix = `rejected/${derivedId(id, logId)}/`;
    const refused = [];
    for (const name of namesUnder(prefix)) {
      const row = await readRow<object>(upgrade, prefix + name);
      refused.push(...(row ? [{...row, key: prefix + name}] : []));
    }
    if (refused.length > 0 && !(await upgrade.getText(refusedKey(id)))) {
      upgrade.setValue(refusedKey(id), refused);
    }
  }

  const diveIds = namesUnder(entryKey('dive', ''));
  while (diveIds.length > 0) {
    const ids = diveIds.splice(0, keysPerRead);
    await upgrade.prefetch(ids.map(id => entryKey('dive', id)));
    for (const id of ids) {
      const dive = (await upgrade.get('dive', id))?.record;
      if (dive?.avgDepthM && dive.droppedSamples === undefined) {
        Object.assign(upgrade.writes, await remeasure(store, dive));
      }
    }
  }
  return upgrade.writes;
};
