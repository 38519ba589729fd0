// Fakes of the native modules, below each library's real JavaScript. A library
// looks its module up once, as it loads, so tests change methods and not modules.
import {randomBytes} from 'node:crypto';
import {
  DeviceEventEmitter,
  Linking,
  NativeModules,
  Platform,
  TextInput,
} from 'react-native';
import {createFakeFiles} from './fakeFiles';

const emitter = {addListener: () => {}, removeListeners: () => {}};
const disk = createFakeFiles(Platform.OS);

/** What the phone holds. It outlives the apps that a test file starts. */
export const phone = {
  files: disk.files,
  databases: new Map(),
  keychain: new Map(),
  languageTag: 'en-GB',
  clipboard: '',
  /** What was handed to the share sheet, each as {message, url?}. */
  shared: [],
  /** The link that the next app is started by. */
  initialUrl: null,
  /** Opens a link in the running app. */
  openUrl: url => DeviceEventEmitter.emit('url', {url}),
  screenKeptOn: false,
};

Linking.getInitialURL.mockImplementation(async () => phone.initialUrl);
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);

const rowsOf = name => {
  if (!phone.databases.has(name)) {
    phone.databases.set(name, new Map());
  }
  return phone.databases.get(name);
};

const RNAsyncStorage = {
  getKeys: async name => [...rowsOf(name).keys()],
  getValues: async (name, keys) =>
    keys.map(key => ({key, value: rowsOf(name).get(key) ?? null})),
  setValues: async (name, entries) =>
    entries.forEach(({key, value}) => rowsOf(name).set(key, value)),
  removeValues: async (name, keys) =>
    keys.forEach(key => rowsOf(name).delete(key)),
  clearStorage: async name => rowsOf(name).clear(),
};

const RNKeychainManager = {
  getConstants: () => ({}),
  getGenericPasswordForOptions: async ({service}) =>
    phone.keychain.get(service) ?? false,
  setGenericPasswordForOptions: async (options, username, password) => {
    phone.keychain.set(options.service, {...options, username, password});
    return {service: options.service};
  },
  resetGenericPasswordForOptions: async ({service}) =>
    phone.keychain.delete(service),
};

const RNLocalize = {
  getLocales: () => {
    const {languageTag} = phone;
    const [languageCode, countryCode] = languageTag.split('-');
    return [{languageTag, languageCode, countryCode, isRTL: false}];
  },
  getCountry: () => phone.languageTag.split('-')[1],
  usesMetricSystem: () => !phone.languageTag.endsWith('US'),
  uses24HourClock: () => !phone.languageTag.endsWith('US'),
};

/** Android's dialog. `open` resolves as {action, timestamp, utcOffset}. */
const pickerDialog = () => ({
  open: jest.fn(async () => ({action: 'dismissedAction'})),
  dismiss: async () => true,
});

// React Native's own mock lacks this command.
TextInput.prototype.setSelection = jest.fn();

Object.defineProperty(Platform, 'Version', {
  value: Platform.select({ios: '26.0', android: 36}),
  configurable: true,
});

Object.assign(NativeModules, disk.native, {
  RNAsyncStorage,
  RNKeychainManager,
  RNLocalize,
  // `fitBluetooth` fills these two in.
  BlePlx: {},
  RNPermissions: {},
  RNGetRandomValues: {
    getRandomBase64: length => randomBytes(length).toString('base64'),
  },
  RNCNetInfo: {
    ...emitter,
    configure: () => {},
    getCurrentState: async () => ({type: 'wifi', isConnected: true}),
  },
  RNCClipboard: {
    ...emitter,
    getString: async () => phone.clipboard,
    setString: text => (phone.clipboard = text),
  },
  ActionSheetManager: {
    showShareActionSheetWithOptions: ({message, url}, _onFailure, onDone) => {
      phone.shared.push({message, url});
      onDone(true, null);
    },
  },
  ShareModule: {
    share: async ({message}) => {
      phone.shared.push({message});
      return {action: 'sharedAction'};
    },
  },
  ReactNativeKCKeepAwake: {
    activate: () => (phone.screenKeptOn = true),
    deactivate: () => (phone.screenKeptOn = false),
  },
  RNCDatePicker: pickerDialog(),
  RNCTimePicker: pickerDialog(),
  RNCMaterialDatePicker: pickerDialog(),
  RNCMaterialTimePicker: pickerDialog(),
  RNMapsAirModule: {},
  Passkey: {create: jest.fn(), get: jest.fn()},
  RNAppleAuthModule: Platform.select({
    ios: {
      ...emitter,
      isSupported: true,
      performRequest: jest.fn(),
      getCredentialStateForUser: jest.fn(),
    },
  }),
});
