import {Failure} from '../../models';
import {accountRoutes} from '../../protocol/http';
import {createAppStore} from '../../store/create';
import {signInWith, signOutOfAccount} from '../../store/session';
import {createVirtualLink} from '../../virtual';
import {createSimulatorLink} from '../../virtual/simulatorLink';
import {createDisk, createPhotoFolders} from './memoryStore';

export const diver = {
  id: '00000000-0000-4000-8000-000000000001',
  displayName: 'Test diver',
  accountType: 'diver',
  experienceLevel: 'technical',
  certCount: 3,
  units: 'metric',
  language: null,
  createdAt: '2026-01-01T00:00:00.000Z',
};

/** Resolves once the store's state satisfies the condition. */
export const until = (store, condition) =>
  new Promise(resolve => {
    const check = () => {
      if (condition(store.getState())) {
        unsubscribe();
        resolve(undefined);
      }
    };
    const unsubscribe = store.subscribe(check);
    check();
  });

const offline = () => Promise.reject(new Failure('offline'));

const offlineBackend = () => {
  let token = null;
  return {
    address: 'http://127.0.0.1',
    token: () => token,
    setToken: next => (token = next),
    watchRefusals: () => () => {},
    call: offline,
    uploadPhoto: offline,
    downloadPhoto: offline,
  };
};

/** Its token lies on the disk, so that it outlives a restart. */
const keychainOn = disk => ({
  read: async () => disk.token ?? null,
  write: async token => {
    disk.token = token;
  },
  clear: async () => {
    disk.token = null;
  },
});

const whenLoaded = store =>
  until(store, ({account, records}) => records.complete || account.failure);

/** Signs in with no server. `user.token` is the token that it is granted. */
export const signIn = async (app, {token = 'offline', ...user} = diver) => {
  const {backend} = app;
  const {call} = backend;
  const serverTime = new Date(app.serverNow()).toISOString();
  const replies = new Map([
    [accountRoutes.challenge, {challenge: 'test', options: {}}],
    [
      accountRoutes.signInWithPasskey,
      {token, userId: user.id, user, serverTime},
    ],
  ]);
  backend.call = async (route, ...rest) =>
    replies.get(route) ?? call(route, ...rest);
  await app.run(signInWith('passkey'));
  backend.call = call;
  await whenLoaded(app.store);
};

export const signOut = async app => {
  await app.run(signOutOfAccount());
  await whenLoaded(app.store);
};

/**
 * Starts the real store and sagas, offline and signed in as `diver`. Pass an
 * earlier app's `disk` to restart it, and `user: null` for a guest.
 */
export const startApp = async ({
  disk = createDisk(),
  photos = createPhotoFolders(),
  link = createVirtualLink([]),
  user = diver,
  backend = offlineBackend(),
  serverNow = () => Date.now(),
  ...services
} = {}) => {
  const crashes = [];
  const store = createAppStore({
    link,
    backend,
    keychain: keychainOn(disk),
    authenticator: {signWithPasskey: async () => ({}), signWithApple: null},
    watchSyncTriggers: () => () => {},
    openStore: disk.open,
    openPhotos: photos.open,
    createSimulatorLink,
    regionUnits: 'metric',
    reportCrash: error => crashes.push(error),
    ...services,
  });
  await until(store, ({account}) => account.ready || account.failure);
  /** Runs a command that is meant to succeed. */
  const run = async action => {
    const result = await store.dispatch(action);
    if (!result.ok) {
      throw new Error(result.failure, {cause: crashes[0]});
    }
    return result.value;
  };
  const state = store.getState;
  const app = {store, disk, photos, backend, serverNow, crashes, run, state};
  const present = state().session.user;
  if (present && present.id !== user?.id) {
    await signOut(app);
  }
  if (user && present?.id !== user.id) {
    await signIn(app, user);
  }
  await whenLoaded(store);
  return app;
};
