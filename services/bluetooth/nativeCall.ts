import {BleError, BleErrorCode} from 'react-native-ble-plx';
import {Failure, type FailureCode} from '../../models';

/** The library times out nothing but connecting, so every call gets this limit. */
export const callLimitMs = 5000;

const radioFailures: Partial<Record<BleErrorCode, FailureCode>> = {
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

export const hasCode = (error: unknown, ...codes: BleErrorCode[]): boolean =>
  error instanceof BleError && codes.includes(error.errorCode);

/** Names the radio's state where that is the cause. */
export const toFailure = (error: unknown, otherwise: FailureCode): Failure =>
  error instanceof Failure
    ? error
    : new Failure(
        (error instanceof BleError && radioFailures[error.errorCode]) ||
          otherwise,
        error,
      );

export const withTimeout = <Value>(
  call: Promise<Value>,
  failure: FailureCode = 'silent',
  limitMs = callLimitMs,
): Promise<Value> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Failure(failure)), limitMs);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });

/** For clean-up calls, which fail when there is nothing left to close. */
export const ignoreFailure = (call: Promise<unknown>): Promise<void> =>
  withTimeout(call).then(
    () => {},
    () => {},
  );
