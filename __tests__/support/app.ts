import {createAppStore} from '../../store/create';
import {signInAs} from '../../store/session';
import {createVirtualLink} from '../../virtual';
import {createSimulatorRig} from '../../virtual/simulatorRig';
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

/**
 * Starts the real store and sagas, offline and signed in as `diver`. Pass an
 * earlier app's `disk` to restart it, and `user: null` for a guest.
 */
export const startApp = async ({
  disk = createDisk(),
  photos = createPhotoFolders(),
  link = createVirtualLink([]),
  user = diver,
  ...services
} = {}) => {
  const crashes = [];
  const store = createAppStore({
    link,
    openStore: disk.open,
    openPhotos: photos.open,
    createSimulatorRig,
    reportCrash: error => crashes.push(error),
    ...services,
  });
  await until(store, ({account}) => account.ready || account.failure);
  if (store.getState().session.user?.id !== user?.id) {
    await store.dispatch(signInAs(user));
  }
  await until(
    store,
    ({account, records}) => records.complete || account.failure,
  );
  /** Runs a command that is meant to succeed. */
  const run = async action => {
    const result = await store.dispatch(action);
    if (!result.ok) {
      throw new Error(result.failure, {cause: crashes[0]});
    }
    return result.value;
  };
  return {store, disk, photos, crashes, run, state: store.getState};
};
