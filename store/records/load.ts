import {call, fork, put, take, type SagaGenerator} from 'typed-redux-saga';
import {failureCode, recordKinds, type Entry} from '../../models';
import {accountFailed, accountOpened} from '../account/slice';
import {selectIsImporting} from '../logbook/selectors';
import {importChanged, importDismissed} from '../logbook/slice';
import {noticeRaised} from '../notices/slice';
import {selectDivesNewestFirst} from '.';
import {getAccount, type AccountContext} from './accountContext';
import {parseEntry} from './entry';
import {entriesLoaded, entriesStored, entryKey} from './slice';
import {upgradeStore} from './upgrades';

const keysPerRead = 250;

/** A logbook up to this size is read before the first screen. */
const smallLogbook = 100;
/** A larger one starts with the keys listed here. They are only a hint. */
const firstRowsKey = 'firstRows';
const firstRowCount = 30;

// Under the lock, so that what is dispatched is never older than an edit.
const loadKeys = (account: AccountContext, keys: string[], complete: boolean) =>
  account.lock.runExclusive(async () => {
    const entries: Entry[] = [];
    const unreadable: string[] = [];
    for (let from = 0; from < keys.length; from += keysPerRead) {
      const texts = await account.store.read(
        keys.slice(from, from + keysPerRead),
      );
      for (const [key, text] of Object.entries(texts)) {
        const entry = text === null ? null : parseEntry(key, text);
        if (entry) {
          entries.push(entry);
        } else if (text !== null) {
          unreadable.push(key);
        }
      }
    }
    account.dispatch(entriesLoaded({entries, unreadable, complete}));
    if (unreadable.length > 0) {
      account.dispatch(noticeRaised('recordUnreadable'));
    }
  });

/** Keeps the hint up to date. If it can't be written, the next start is only slower. */
function* storeFirstRows(
  account: AccountContext,
  stored: string,
): SagaGenerator<void> {
  let hint = stored;
  while (true) {
    const state = account.getState();
    // An import would change it with every dive, so its end is awaited.
    const dives = selectIsImporting(state) ? [] : selectDivesNewestFirst(state);
    if (dives.length > smallLogbook) {
      const newest = dives
        .slice(0, firstRowCount)
        .map(dive => entryKey('dive', dive.id))
        .join(' ');
      if (newest !== hint) {
        hint = newest;
        account.lock
          .runExclusive(() => account.store.write({[firstRowsKey]: newest}))
          .catch(() => {});
      }
    }
    yield* take([entriesStored.type, importChanged.type, importDismissed.type]);
  }
}

function* loadOlder(
  account: AccountContext,
  keys: string[],
  hint: string,
): SagaGenerator<void> {
  yield* take(accountOpened.type);
  try {
    for (let from = 0; from < keys.length; from += keysPerRead) {
      const to = from + keysPerRead;
      yield* call(loadKeys, account, keys.slice(from, to), to >= keys.length);
    }
  } catch (error) {
    yield* put(accountFailed(failureCode(error)));
    return;
  }
  yield* storeFirstRows(account, hint);
}

/** Reads what the first screen needs, and returns every key in the store. */
export function* openRecords(): SagaGenerator<string[]> {
  const account = yield* getAccount();
  yield* call(() =>
    account.lock.runExclusive(() => upgradeStore(account.store)),
  );
  const keys = yield* call(account.store.keys);
  const hint =
    (yield* call(account.store.read, [firstRowsKey]))[firstRowsKey] ?? '';
  const dives = keys.filter(key => key.startsWith(entryKey('dive', '')));
  const firstRows = new Set(hint.split(' '));
  const older = new Set(
    dives.length > smallLogbook ? dives.filter(key => !firstRows.has(key)) : [],
  );
  const prefixes = recordKinds.map(kind => entryKey(kind, ''));
  const first = keys.filter(
    key => !older.has(key) && prefixes.some(prefix => key.startsWith(prefix)),
  );
  yield* call(loadKeys, account, first, older.size === 0);
  yield* fork(loadOlder, account, [...older], hint);
  return keys;
}
