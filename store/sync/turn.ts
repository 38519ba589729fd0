import type {SagaGenerator} from 'typed-redux-saga';
import {takeTurn} from '../records/turn';

/** Pulls and sends take turns, lest a page that is under way undo a receipt. */
export const inTurn = <Value>(
  exchange: SagaGenerator<Value>,
): SagaGenerator<Value> => takeTurn('server', exchange);
