import type {
  Authenticator,
  Backend,
  Keychain,
  WatchSyncTriggers,
} from './backend';
import type {OpenPostSocket} from './community';
import type {DeviceLink} from './deviceLink';
import type {LocalStore} from './localStore';
import type {PhotoFolder} from './photos';
import type {SimulatorLink} from './simulator';
import type {Units} from './user';

/** The ports through which sagas reach the platform. */
export type Services = {
  link: DeviceLink;
  backend: Backend;
  live: OpenPostSocket;
  authenticator: Authenticator;
  keychain: Keychain;
  watchSyncTriggers: WatchSyncTriggers;
  openStore: (name: string) => LocalStore;
  openPhotos: (ownerId: string) => PhotoFolder;
  createSimulatorLink: () => SimulatorLink;
  /** What the phone's region uses, until the diver chooses. */
  regionUnits: Units;
  reportCrash: (error: unknown) => void;
};
