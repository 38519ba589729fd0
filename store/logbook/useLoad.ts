import {useEffect, useState} from 'react';
import type {Result} from '../../models';
import type {Command} from '../core/command';
import {useAppDispatch} from '../hooks';

/** The result of a command that only reads, or null at first. It runs again when `version` changes. */
export const useLoad = <Input extends string, Output>(
  load: Command<Input, Output>,
  input: Input | undefined,
  version?: unknown,
): Result<Output> | null => {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<Result<Output> | null>(null);
  useEffect(() => {
    let wanted = true;
    if (input) {
      dispatch(load(input)).then(loaded => wanted && setResult(loaded));
    }
    return () => {
      wanted = false;
    };
  }, [dispatch, load, input, version]);
  return result;
};
