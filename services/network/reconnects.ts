import NetInfo from '@react-native-community/netinfo';

// Left alone, it would poll a third party to learn whether it is online.
NetInfo.configure({reachabilityShouldRun: () => false});

export const watchReconnects = (listener: () => void): (() => void) => {
  let wasConnected = true;
  return NetInfo.addEventListener(({isConnected}) => {
    if (isConnected && !wasConnected) {
      listener();
    }
    wasConnected = isConnected !== false;
  });
};
