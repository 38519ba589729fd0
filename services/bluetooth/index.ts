import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Failure, type DeviceLink} from '../../models';
import {GattConnection} from './connection';
import {openRadio} from './radio';
import {createScanner} from './scanner';

const openBluetooth = () => {
  const radio = openRadio();
  return {radio, joinScan: createScanner(radio.manager)};
};

/** Touches Bluetooth only when first used, since iOS asks for permission then. */
export const createBluetoothLink = (): DeviceLink => {
  let opened: ReturnType<typeof openBluetooth> | undefined;
  const bluetooth = () => (opened ??= openBluetooth());
  const connections = new Map<string, GattConnection>();

  return {
    watchRadio: listener => bluetooth().radio.watch(listener),

    scan: (onFound, signal) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) {
          resolve();
          return;
        }
        const {radio, joinScan} = bluetooth();
        signal.addEventListener('abort', () => resolve());
        radio.ready().then(() => {
          if (signal.aborted) {
            return;
          }
          const leave = joinScan({
            onFound: advert => !signal.aborted && onFound(advert),
            onFailed: reject,
          });
          // Joining reports the computers seen so far, and the caller may stop at one.
          if (signal.aborted) {
            leave();
          } else {
            signal.addEventListener('abort', leave);
          }
        }, reject);
      }),

    connect: async (address, listener, {pairing = false} = {}) => {
      const {radio} = bluetooth();
      await radio.ready();
      await connections.get(address)?.closed;
      // On Android, connecting again would drop the link that is open.
      if (connections.has(address)) {
        throw new Failure('busy');
      }
      const connection = new GattConnection(
        radio.manager,
        address,
        pairing,
        () => {
          connections.delete(address);
          if (connections.size === 0) {
            deactivateKeepAwake();
          }
        },
      );
      connections.set(address, connection);
      // Auto-lock would suspend the app, and end a long import.
      activateKeepAwake();
      await connection.open(listener);
      return connection;
    },
  };
};
