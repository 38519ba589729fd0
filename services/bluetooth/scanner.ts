import {
  BleErrorCode,
  ScanMode,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';
import type {Advert, Failure} from '../../models';
import {gatt} from '../../protocol/gatt';
import {hasCode, withTimeout, ignoreFailure, toFailure} from './nativeCall';

export type ScanListener = {
  onFound: (advert: Advert) => void;
  onFailed: (failure: Failure) => void;
};

/** Android refuses a sixth scan within 30 seconds, so the retries outlast that. */
const retryAfterMs = 2000;
const maxRetries = 16;

/** The library has one scan, which all listeners share. Adding one returns the function that removes it. */
export const createScanner = (
  manager: BleManager,
): ((listener: ScanListener) => () => void) => {
  const listeners = new Set<ScanListener>();
  const seen = new Map<string, Advert>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let round = 0;

  const onDevice = ({
    id: address,
    localName,
    name: cachedName,
  }: Device): void => {
    // iOS caches `name`, so it can be out of date.
    const name = localName ?? seen.get(address)?.name ?? cachedName;
    if (name && seen.get(address)?.name !== name) {
      seen.set(address, {address, name});
      [...listeners].forEach(
        listener =>
          listeners.has(listener) && listener.onFound({address, name}),
      );
    }
  };

  const stop = (): void => {
    round += 1;
    clearTimeout(retry);
    seen.clear();
    ignoreFailure(manager.stopDeviceScan());
  };

  const start = (retries: number): void => {
    const startedIn = round;
    const fail = (error: unknown): void => {
      if (round !== startedIn) {
        return;
      }
      stop();
      const temporary = hasCode(
        error,
        BleErrorCode.ScanStartFailed,
        BleErrorCode.BluetoothInUnknownState,
        BleErrorCode.BluetoothResetting,
      );
      if (temporary && retries < maxRetries) {
        retry = setTimeout(() => start(retries + 1), retryAfterMs);
      } else {
        const failed = [...listeners];
        listeners.clear();
        failed.forEach(listener =>
          listener.onFailed(toFailure(error, 'notFound')),
        );
      }
    };
    withTimeout(
      manager.startDeviceScan(
        [gatt.service],
        // The name may come only with a later packet of the same computer.
        {scanMode: ScanMode.LowLatency, allowDuplicates: true},
        (error, device) => (device ? onDevice(device) : fail(error)),
      ),
      'notFound',
    ).catch(fail);
  };

  return listener => {
    listeners.add(listener);
    if (listeners.size === 1) {
      start(0);
    } else {
      seen.forEach(advert => listener.onFound(advert));
    }
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        stop();
      }
    };
  };
};
