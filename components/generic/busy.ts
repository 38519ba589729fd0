import {createContext, useState} from 'react';

/**
 * True inside a form or sheet whose request runs. Its controls are disabled
 * meanwhile, because nothing done to them could change what was sent.
 */
export const Busy = createContext(false);

/** Runs work, and tells whether it is still running. */
export const useBusy = (): [
  boolean,
  (work: () => unknown) => Promise<void>,
] => {
  const [running, setRunning] = useState(0);
  const run = async (work: () => unknown): Promise<void> => {
    setRunning(count => count + 1);
    try {
      await work();
    } finally {
      setRunning(count => count - 1);
    }
  };
  return [running > 0, run];
};
