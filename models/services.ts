import type {Authenticator, Backend, Keychain, WatchChances} from './backend';
import type {LiveLine} from './community';
import type {DeviceLink} from './deviceLink';
import type {LocalStore} from './localStore';
import type {PhotoFolder} from './photos';
import type {SimulatorRig} from './simulator';

/** The ports through which sagas reach the platform. */
export type Services = {
  link: DeviceLink;
  backend: Backend;
  live: LiveLine;
  authenticator: Authenticator;
  keychain: Keychain;
  watchChances: WatchChances;
  openStore: (name: string) => LocalStore;
  openPhotos: (ownerId: string) => PhotoFolder;
  createSimulatorRig: () => SimulatorRig;
  reportCrash: (error: unknown) => void;
};
