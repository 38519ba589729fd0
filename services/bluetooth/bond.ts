import {
  BleAndroidErrorCode,
  BleATTErrorCode,
  BleError,
  BleErrorCode,
} from 'react-native-ble-plx';
import type {LinkFailure} from '../../models';

// The library knows nothing of bonds. It only passes on each system's own codes.

/** Values of Core Bluetooth's `CBError` that the library has no name for. */
const ios = {peerRemovedPairing: 14, encryptionTimedOut: 15};

/** When a link ends or can't be made, `attErrorCode` holds the reason, which is no ATT code. */
const byDisconnectReason: Record<number, LinkFailure> = {
  0x05: 'pairingFailed', // authentication failure
  0x06: 'bondLost', // key missing
  0x16: 'pairingFailed', // Android hung up, as it does after a failed pairing
  0x3d: 'bondLost', // the two keys differ
  [ios.peerRemovedPairing]: 'bondLost',
};

const byAttCode: Record<number, LinkFailure> = {
  [BleATTErrorCode.InsufficientAuthentication]: 'pairingFailed',
  [BleATTErrorCode.InsufficientEncryption]: 'pairingFailed',
  [BleATTErrorCode.InsufficientEncryptionKeySize]: 'pairingFailed',
};

const bySystemCode: Record<number, LinkFailure> = {
  [ios.peerRemovedPairing]: 'bondLost',
  [ios.encryptionTimedOut]: 'pairingFailed',
  [BleAndroidErrorCode.AuthFail]: 'pairingFailed',
};

/** What an error of the library says about the bond, if anything. */
export const bondFailure = (error: unknown): LinkFailure | undefined => {
  if (!(error instanceof BleError)) {
    return undefined;
  }
  const {errorCode, attErrorCode, iosErrorCode, androidErrorCode} = error;
  const linkEnded =
    errorCode === BleErrorCode.DeviceDisconnected ||
    errorCode === BleErrorCode.DeviceConnectionFailed;
  return (
    bySystemCode[iosErrorCode ?? androidErrorCode ?? 0] ??
    (linkEnded ? byDisconnectReason : byAttCode)[attErrorCode ?? 0]
  );
};
