import type {SagaGenerator} from 'typed-redux-saga';

export function* syncSaga(): SagaGenerator<void> {}
