import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';

const android12 = 31;

const needed = (): Permission[] => {
  if (Platform.OS !== 'android') {
    return [PERMISSIONS.IOS.BLUETOOTH];
  }
  const {ANDROID} = PERMISSIONS;
  return Platform.Version >= android12
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
};

export const isPermitted = async (): Promise<boolean> =>
  Object.values(await checkMultiple(needed())).every(
    status => status === RESULTS.GRANTED,
  );

/** False when the diver has refused. It waits as long as the prompt is up. */
export const askPermission = async (): Promise<boolean> => {
  if (await isPermitted()) {
    return true;
  }
  // iOS answers "unavailable" while Bluetooth is off, which is no refusal.
  return Object.values(await requestMultiple(needed())).every(status =>
    Platform.OS === 'android'
      ? status === RESULTS.GRANTED
      : status !== RESULTS.BLOCKED,
  );
};
