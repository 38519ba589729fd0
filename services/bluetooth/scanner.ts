import {
  BleErrorCode,
  ScanMode,
  type BleManager,
  type Device,
} from 'react-native-ble-plx';
import type {Advert, Failure} from '../../models';
import {gatt} from '../../protocol/gatt';
import {hasCode, inTime, quietly, toFailure} from './nativeCall';

export type ScanListener = {
  onFound: (advert: Advert) => void;
  onFailed: (failure: Failure) => void;
};

/** Android refuses a sixth scan within 30 seconds, so the retries outlast that. */
const retryAfterMs = 2000;
const mostRetries = 16;

/** The library has one scan, which all seekers share. Joining returns the way to leave. */
export const createScanner = (
  manager: BleManager,
): ((seeker: ScanListener) => () => void) => {
  const seekers = new Set<ScanListener>();
  const seen = new Map<string, Advert>();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let round = 0;

  const hear = ({id: address, localName, name: cachedName}: Device): void => {
    // iOS caches `name`, so it can be out of date.
    const name = localName ?? seen.get(address)?.name ?? cachedName;
    if (name && seen.get(address)?.name !== name) {
      seen.set(address, {address, name});
      [...seekers].forEach(
        seeker => seekers.has(seeker) && seeker.onFound({address, name}),
      );
    }
  };

  const stop = (): void => {
    round += 1;
    clearTimeout(retry);
    seen.clear();
    quietly(manager.stopDeviceScan());
  };

  const start = (retries: number): void => {
    const mine = round;
    const fail = (error: unknown): void => {
      if (round !== mine) {
        return;
      }
      stop();
      const passing = hasCode(
        error,
        BleErrorCode.ScanStartFailed,
        BleErrorCode.BluetoothInUnknownState,
        BleErrorCode.BluetoothResetting,
      );
      if (passing && retries < mostRetries) {
        retry = setTimeout(() => start(retries + 1), retryAfterMs);
      } else {
        const failed = [...seekers];
        seekers.clear();
        failed.forEach(seeker => seeker.onFailed(toFailure(error, 'notFound')));
      }
    };
    inTime(
      manager.startDeviceScan(
        [gatt.service],
        // The name may come only with a later packet of the same computer.
        {scanMode: ScanMode.LowLatency, allowDuplicates: true},
        (error, device) => (device ? hear(device) : fail(error)),
      ),
      'notFound',
    ).catch(fail);
  };

  return seeker => {
    seekers.add(seeker);
    if (seekers.size === 1) {
      start(0);
    } else {
      seen.forEach(advert => seeker.onFound(advert));
    }
    return () => {
      if (seekers.delete(seeker) && seekers.size === 0) {
        stop();
      }
    };
  };
};
