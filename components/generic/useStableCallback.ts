import {useCallback, useLayoutEffect, useRef, useState} from 'react';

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

/** The same for a set of handlers, whose names must not change. */
export const useStableCallbacks = <
  Handlers extends Record<string, (...args: never[]) => void>,
>(
  handlers: Handlers,
): Handlers => {
  const call = useStableCallback((name: string, args: never[]) =>
    handlers[name]?.(...args),
  );
  const [stable] = useState(() =>
    Object.fromEntries(
      Object.keys(handlers).map(name => [
        name,
        (...args: never[]) => call(name, args),
      ]),
    ),
  );
  return stable as Handlers;
};
