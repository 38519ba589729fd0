export * from 'react-native-web';

/** react-native-modal calls this, and react-native-web lacks it. */
export const InteractionManager = {
  createInteractionHandle: (): number => 0,
  clearInteractionHandle: (): void => {},
};
