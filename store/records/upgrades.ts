import {Failure, type LocalStore} from '../../models';

/** Returns what it rewrites, which is stored together with the new format number. */
type Upgrade = (store: LocalStore) => Promise<Record<string, string>>;

/** Entry n turns format n into n + 1. Append only. Format 0 is an empty store. */
const upgrades: Upgrade[] = [async () => ({})];

export const upgradeStore = async (store: LocalStore): Promise<void> => {
  let format = Number((await store.read(['format'])).format ?? 0);
  if (format > upgrades.length) {
    throw new Failure('storeTooNew');
  }
  for (const upgrade of upgrades.slice(format)) {
    format += 1;
    await store.write({...(await upgrade(store)), format: String(format)});
  }
};
