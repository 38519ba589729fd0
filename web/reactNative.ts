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
