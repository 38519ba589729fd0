import type {Dispatch, UnknownAction} from '@reduxjs/toolkit';
import {call, cancelled, takeEvery, type SagaGenerator} from 'typed-redux-saga';
import {failureCode, type Result} from '../../models';
import {getServices} from './context';

/** Account work stops when its account closes; app work outlives accounts. */
export type Scope = 'account' | 'app';

type CommandAction = UnknownAction & {
  meta: {
    scope: Scope;
    work: () => SagaGenerator<unknown>;
    settle: (result: Result<unknown>) => void;
  };
};

export type Command<Input, Output> = (
  input: Input,
) => (dispatch: Dispatch) => Promise<Result<Output>>;

/** An action that starts a saga, and gives its sender the saga's result. */
export const command =
  <Input = void, Output = void>(
    type: string,
    work: (input: Input) => SagaGenerator<Output>,
    scope: Scope = 'account',
  ): Command<Input, Output> =>
  input =>
  dispatch =>
    new Promise(settle => {
      dispatch({type, meta: {scope, work: () => work(input), settle}});
    });

function* runCommand({meta}: CommandAction): SagaGenerator<void> {
  try {
    meta.settle({ok: true, value: yield* call(meta.work)});
  } catch (error) {
    const failure = failureCode(error);
    if (failure === 'unexpected') {
      (yield* getServices()).reportCrash(error);
    }
    meta.settle({ok: false, failure});
  } finally {
    if (yield* cancelled()) {
      meta.settle({ok: false, failure: 'cancelled'});
    }
  }
}

const inScope =
  (scope: Scope) =>
  (action: {type: string}): action is CommandAction =>
    (action as Partial<CommandAction>).meta?.scope === scope;

export function* serveCommands(scope: Scope): SagaGenerator<void> {
  yield* takeEvery(inScope(scope), runCommand);
}

/** Rejects commands while no saga handles them, so that their callers don't wait for ever. */
export function* refuseCommandsWhile(
  scope: Scope,
  unserved: () => boolean,
): SagaGenerator<void> {
  yield* takeEvery(inScope(scope), ({meta}: CommandAction) => {
    if (unserved()) {
      meta.settle({ok: false, failure: 'cancelled'});
    }
  });
}
