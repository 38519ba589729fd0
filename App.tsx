import type {ComponentType} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Navigator} from './components';
import type {Services} from './models';
import {createBackend} from './services/backend';
import {createBluetoothLink} from './services/bluetooth';
import {openStore} from './services/localStore';
import {openPhotos} from './services/photos';
import {createAppStore} from './store';
import {createSimulatorRig} from './virtual/simulatorRig';

/** Builds the app on the real services, except where a stand-in is given. */
export const buildApp = (standIns: Partial<Services> = {}): ComponentType => {
  const store = createAppStore({
    link: createBluetoothLink(),
    backend: createBackend('http://localhost:4000'),
    openStore,
    openPhotos,
    createSimulatorRig,
    reportCrash: console.error,
    ...standIns,
  });
  return () => (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <Navigator />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
