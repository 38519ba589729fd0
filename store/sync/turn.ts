import {Mutex} from 'async-mutex';
import {call, type SagaGenerator} from 'typed-redux-saga';
import {getVault, type Vault} from '../records/vault';

const locks = new WeakMap<Vault, Mutex>();

/** Pulls and sends take turns, lest a page that is under way undo a receipt. */
export function* inTurn<Value>(
  exchange: SagaGenerator<Value>,
): SagaGenerator<Value> {
  const vault = yield* getVault();
  const lock = locks.get(vault) ?? new Mutex();
  locks.set(vault, lock);
  const turn = lock.acquire();
  try {
    yield* call(() => turn);
    return yield* exchange;
  } finally {
    turn.then(release => release());
  }
}
