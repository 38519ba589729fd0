import {Failure, type DeviceLink} from '../../models';

const unsupported = (): Promise<never> =>
  Promise.reject(new Failure('bluetoothUnsupported'));

export const createBluetoothLink = (): DeviceLink => ({
  watchRadio: listener => {
    listener('unsupported');
    return () => {};
  },
  scan: unsupported,
  connect: unsupported,
});
