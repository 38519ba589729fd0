import {AppState} from 'react-native';
import {BleManager, State} from 'react-native-ble-plx';
import {Failure, radioFailures, type RadioState} from '../../models';
import {ignoreFailure, toFailure} from './nativeCall';
import {askPermission, isPermitted} from './permission';

type Watcher = (state: RadioState) => void;

export type Radio = {
  manager: BleManager;
  watch: (watcher: Watcher) => () => void;
  /** Asks for permission if need be, and fails unless the radio can be used. */
  ready: () => Promise<void>;
};

const radioStates: Record<State, RadioState> = {
  [State.Unknown]: 'unknown',
  [State.Resetting]: 'unknown',
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'denied',
  [State.PoweredOff]: 'off',
  [State.PoweredOn]: 'on',
};

/** iOS shows its permission prompt as soon as this is called. */
export const openRadio = (): Radio => {
  const manager = new BleManager();
  const watchers = new Set<Watcher>();
  let adapter: RadioState = 'unknown';
  // Android's adapter never says Unauthorized.
  let refused = false;
  let asking: Promise<boolean> | null = null;

  const current = (): RadioState =>
    refused && adapter !== 'unsupported' ? 'denied' : adapter;

  const change = (apply: () => void): void => {
    const before = current();
    apply();
    if (current() !== before) {
      [...watchers].forEach(watcher => watcher(current()));
    }
  };

  const watch = (watcher: Watcher): (() => void) => {
    watchers.add(watcher);
    watcher(current());
    return () => watchers.delete(watcher);
  };

  /** A new manager takes a moment to learn the state. */
  const stateKnown = async (): Promise<void> => {
    let stop = (): void => {};
    await ignoreFailure(
      new Promise(resolve => {
        stop = watch(state => state !== 'unknown' && resolve(state));
      }),
    );
    stop();
  };

  manager.onStateChange(
    state => change(() => (adapter = radioStates[state])),
    true,
  );

  // The diver may come back from the system settings having allowed it.
  AppState.addEventListener('change', state => {
    if (state === 'active' && refused) {
      ignoreFailure(
        isPermitted().then(yes => yes && change(() => (refused = false))),
      );
    }
  });

  return {
    manager,
    watch,
    ready: async () => {
      // Android answers a second request, made during the first, as refused.
      asking ??= askPermission().finally(() => (asking = null));
      const permitted = await asking.catch(error => {
        throw toFailure(error, 'permissionDenied');
      });
      change(() => (refused = !permitted));
      await stateKnown();
      const failure = radioFailures[current()];
      if (failure) {
        throw new Failure(failure);
      }
    },
  };
};
