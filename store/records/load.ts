import {call, type SagaGenerator} from 'typed-redux-saga';
import {recordKinds, recordSchemas, type Entry} from '../../models';
import {noticeRaised} from '../notices/slice';
import {entriesLoaded} from './slice';
import {upgradeStore} from './upgrades';
import {getVault, type Vault} from './vault';

const keysPerRead = 500;

const parseEntry = (text: string): Entry => {
  const entry: Entry = JSON.parse(text);
  if (entry.record !== null) {
    recordSchemas[entry.kind].parse(entry.record);
  }
  return entry;
};

const loadKeys = (vault: Vault, keys: string[], complete: boolean) =>
  vault.lock.runExclusive(async () => {
    const entries: Entry[] = [];
    const unreadable: string[] = [];
    for (let from = 0; from < keys.length; from += keysPerRead) {
      const texts = await vault.store.read(
        keys.slice(from, from + keysPerRead),
      );
      for (const [key, text] of Object.entries(texts)) {
        try {
          entries.push(parseEntry(text ?? ''));
        } catch {
          unreadable.push(key);
        }
      }
    }
    vault.dispatch(entriesLoaded({entries, unreadable, complete}));
    if (unreadable.length > 0) {
      vault.dispatch(noticeRaised('recordUnreadable'));
    }
  });

/** Reads what the first screen needs, and returns every key in the store. */
export function* openRecords(): SagaGenerator<string[]> {
  const vault = yield* getVault();
  yield* call(() => vault.lock.runExclusive(() => upgradeStore(vault.store)));
  const keys = yield* call(vault.store.keys);
  const entryKeys = keys.filter(key =>
    recordKinds.some(kind => key.startsWith(`${kind}/`)),
  );
  yield* call(loadKeys, vault, entryKeys, true);
  return keys;
}
