import {call, type SagaGenerator} from 'typed-redux-saga';
import type {Route, RouteInput, RouteReply} from '../../models';
import {getServices} from '../core/context';

/** Calls the server. Cancelling the saga drops the request. */
export function* callServer<Of extends Route>(
  route: Of,
  input: RouteInput<Of>,
): SagaGenerator<RouteReply<Of>> {
  const {backend} = yield* getServices();
  const stop = new AbortController();
  try {
    return (yield* call(() =>
      backend.call(route, input, stop.signal),
    )) as RouteReply<Of>;
  } finally {
    stop.abort();
  }
}
