import type {UnknownAction} from '@reduxjs/toolkit';
import type {Mutex} from 'async-mutex';
import {call, getContext, type SagaGenerator} from 'typed-redux-saga';
import type {LocalStore, PhotoFolder} from '../../models';
import {noticeRaised} from '../notices/slice';
import type {RootState} from '../reducer';
import {entriesDamaged} from './slice';
import {Transaction} from './transaction';

/** One account's data on this phone. */
export type AccountContext = {
  ownerId: string;
  store: LocalStore;
  photos: PhotoFolder;
  /** Shared by all accounts, so that one reopens only after its last write. */
  lock: Mutex;
  /** Does nothing once the account has closed. */
  dispatch: (action: UnknownAction) => void;
  getState: () => RootState;
  /** For `withLock`, by subject. */
  locks: Map<string, Mutex>;
  /** The server's clock, as far as it is known. */
  nowMs: () => number;
};

export const storeName = (ownerId: string): string => `account-${ownerId}`;

export const getAccount = (): SagaGenerator<AccountContext> =>
  getContext<AccountContext>('account');

/** The server's time, as a record holds it. */
export function* stampNow(): SagaGenerator<string> {
  return new Date((yield* getAccount()).nowMs()).toISOString();
}

const transactIn = <Value>(
  account: AccountContext,
  work: (transaction: Transaction) => Promise<Value> | Value,
): Promise<Value> =>
  account.lock.runExclusive(async () => {
    const {store, photos, ownerId} = account;
    const transaction = new Transaction(store, ownerId, account.nowMs());
    let value: Value;
    try {
      value = await work(transaction);
    } finally {
      const {records} = account.getState();
      const damaged = [...transaction.damaged].filter(
        key => key in records.waiting || !records.unreadable.includes(key),
      );
      if (damaged.length > 0) {
        account.dispatch(entriesDamaged(damaged));
        account.dispatch(noticeRaised('recordUnreadable'));
      }
    }
    const {writes, removals, droppedPhotos} = transaction;
    if (Object.keys(writes).length > 0) {
      await store.write(writes);
    }
    transaction.actions.forEach(account.dispatch);
    // The change stands even if tidying fails: what is left is unreachable.
    await Promise.allSettled([
      removals.size > 0 && store.remove([...removals]),
      droppedPhotos.length > 0 && photos.remove(droppedPhotos),
    ]);
    return value;
  });

/** Runs alone against the open account's store. Once begun, it is not cancelled. */
export function* transact<Value>(
  work: (transaction: Transaction) => Promise<Value> | Value,
): SagaGenerator<Value> {
  const account = yield* getAccount();
  return (yield* call(() => transactIn(account, work))) as Value;
}
