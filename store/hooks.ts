import {useCallback, useRef, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {FailureCode, Result} from '../models';
import type {Command} from './core/command';
import type {AppDispatch, AppStore} from './create';
import type {RootState} from './reducer';
import {refreshRecords} from './sync/now';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppStore = useStore.withTypes<AppStore>();
export const useAppSelector = useSelector.withTypes<RootState>();

export type CommandHandle<Input, Output> = {
  /** A second call while the first runs does nothing and fails as `cancelled`. */
  run: (input: Input) => Promise<Result<Output>>;
  busy: boolean;
  /** Why the last run failed. A cancelled run is no failure. */
  failure: FailureCode | null;
};

export const useCommand = <Input, Output>(
  command: Command<Input, Output>,
): CommandHandle<Input, Output> => {
  const dispatch = useAppDispatch();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const run = useCallback(
    async (input: Input): Promise<Result<Output>> => {
      if (running.current) {
        return {ok: false, failure: 'cancelled'};
      }
      running.current = true;
      setBusy(true);
      setFailure(null);
      const result = await dispatch(command(input));
      running.current = false;
      setBusy(false);
      if (!result.ok && result.failure !== 'cancelled') {
        setFailure(result.failure);
      }
      return result;
    },
    [command, dispatch],
  );
  return {run, busy, failure};
};

/** A list's pull to refresh. It shows no failure: the list works offline. */
export const useSyncRefresh = (): {
  refreshing: boolean;
  onRefresh: () => void;
} => {
  const {run, busy} = useCommand(refreshRecords);
  return {refreshing: busy, onRefresh: useCallback(() => run(), [run])};
};
