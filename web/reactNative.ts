import {useSyncExternalStore} from 'react';

export * from 'react-native-web';

/** A browser has no back button to handle, and the stock one complains. */
export const BackHandler = {
  addEventListener: (): {remove: () => void} => ({remove: () => {}}),
};

/** react-native-modal calls this, and react-native-web lacks it. */
export const InteractionManager = {
  createInteractionHandle: (): number => 0,
  clearInteractionHandle: (): void => {},
};

const darkMode = matchMedia('(prefers-color-scheme: dark)');
let isDark = darkMode.matches;
darkMode.addEventListener('change', event => (isDark = event.matches));

const watchDarkMode = (listener: () => void): (() => void) => {
  darkMode.addEventListener('change', listener);
  return () => darkMode.removeEventListener('change', listener);
};

/** The stock hook reads `matches` at each render, which can swallow Chromium's change event. */
export const useColorScheme = (): 'dark' | 'light' =>
  useSyncExternalStore(watchDarkMode, () => (isDark ? 'dark' : 'light'));
