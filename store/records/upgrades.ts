import {Failure, type LocalStore} from '../../models';
import {upgradeComputerStates} from '../devices/upgrade';
import {upgradeImports} from '../logbook/upgrade';
import {stampUnsentDives} from './format2';

type Rows = Record<string, string>;

/** Returns the rows that it rewrites. An interrupted one runs again. */
type Upgrade = (store: LocalStore) => Promise<Rows>;

const keysPerWrite = 250;

const toFormat2: Upgrade = stampUnsentDives;

const toFormat3: Upgrade = async store => ({
  ...(await upgradeComputerStates(store)),
  ...(await upgradeImports(store)),
});

/** The first turns format 1 into 2, and so on. Append only. */
const upgrades: Upgrade[] = [toFormat2, toFormat3];
const latestFormat = upgrades.length + 1;

export const upgradeStore = async (store: LocalStore): Promise<void> => {
  const stored = (await store.read(['format'])).format;
  if (!stored) {
    return store.write({format: String(latestFormat)});
  }
  let format = Number(stored) || 1;
  if (format > latestFormat) {
    throw new Failure('storeTooNew');
  }
  for (const upgrade of upgrades.slice(format - 1)) {
    format += 1;
    // The last rows are stored together with the new format number.
    const rows = Object.entries(await upgrade(store));
    while (rows.length > keysPerWrite) {
      const first = rows.splice(0, rows.length % keysPerWrite || keysPerWrite);
      await store.write(Object.fromEntries(first));
    }
    await store.write({...Object.fromEntries(rows), format: String(format)});
  }
};
