import type {SagaGenerator} from 'typed-redux-saga';
import {withLock} from '../records/lock';

/** One pull or upload at a time: a page fetched before an upload would overwrite its result. */
export const withSyncLock = <Value>(
  exchange: SagaGenerator<Value>,
): SagaGenerator<Value> => withLock('server', exchange);
