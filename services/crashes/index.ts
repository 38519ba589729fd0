import type * as Crashlytics from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';

/** Firebase is linked only into builds that have its config file. */
const connect = (): ((error: Error) => void) | null => {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return null;
  }
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  return error => firebase.recordError(crashlytics, error);
};

const silently = async (work: () => unknown): Promise<void> => {
  try {
    await work();
  } catch {
    // A failure to report is nothing that a diver can act on.
  }
};

// Connecting also installs Crashlytics' handler for uncaught errors.
silently(connect);

export const reportCrash = (error: unknown): void => {
  silently(() =>
    connect()?.(error instanceof Error ? error : new Error(String(error))),
  );
};
