import type {ComponentType} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {usesMetricSystem} from 'react-native-localize';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {serverUrl} from './app.json';
import {Navigator} from './components';
import type {Services} from './models';
import {createBackend} from './services/backend';
import {createBluetoothLink} from './services/bluetooth';
import {reportCrash} from './services/crashes';
import {keychain} from './services/keychain';
import {openPostSocket} from './services/live';
import {openStore} from './services/localStore';
import {watchSyncTriggers} from './services/network';
import {openPhotos} from './services/photos';
import {authenticator} from './services/signIn';
import {createAppStore} from './store';
import {PaletteProvider} from './stylesheets';
import {createSimulatorLink} from './virtual/simulatorLink';

/** Builds the app on the real services, except where a stand-in is given. */
export const buildApp = (standIns: Partial<Services> = {}): ComponentType => {
  const store = createAppStore({
    link: createBluetoothLink(),
    backend: createBackend(serverUrl),
    authenticator,
    keychain,
    watchSyncTriggers,
    live: openPostSocket,
    openStore,
    openPhotos,
    createSimulatorLink,
    regionUnits: usesMetricSystem() ? 'metric' : 'imperial',
    reportCrash,
    ...standIns,
  });
  return () => (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <PaletteProvider>
            <Navigator />
          </PaletteProvider>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
