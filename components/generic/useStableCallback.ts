import {useCallback, useLayoutEffect, useRef} from 'react';

/** An event handler that sees the latest props, yet never redraws a memoised child. */
export const useStableCallback = <Args extends unknown[]>(
  handler: (...args: Args) => void,
): ((...args: Args) => void) => {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
};
