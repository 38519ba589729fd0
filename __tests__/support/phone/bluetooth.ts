import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {BleManager} from 'react-native-ble-plx';
import {bleEvents, createFakeBlePlx} from './fakeBlePlx';
import {createFakePermissions} from './fakePermissions';
import {phone as device} from './natives';

/** The phones of the system that this run stands for. */
export const phones = [
  {os: 'ios', name: 'iOS 15 at MTU 185', version: '15.8', mtu: 185},
  {os: 'ios', name: 'iOS 26 at MTU 515', version: '26.0', mtu: 515},
  {os: 'android', name: 'Android 8 at MTU 23', version: 26, mtu: 23},
  {os: 'android', name: 'Android 11 at MTU 247', version: 30, mtu: 247},
  {os: 'android', name: 'Android 12 at MTU 517', version: 31, mtu: 517},
].filter(phone => phone.os === Platform.OS);

/** Gives a freshly started phone a radio, with these computers in range. */
export const fitBluetooth = (computers, phone = phones.at(-1)) => {
  Object.values(bleEvents).forEach(event =>
    DeviceEventEmitter.removeAllListeners(event),
  );
  BleManager.sharedInstance = null;
  device.screenKeptOn = false;
  Object.defineProperty(Platform, 'Version', {
    value: phone.version,
    configurable: true,
  });
  const emit = (event, body) => DeviceEventEmitter.emit(event, body);
  const {radio, native} = createFakeBlePlx({...phone, computers, emit});
  const asked = createFakePermissions(phone, radio);
  Object.assign(NativeModules.BlePlx, native);
  Object.assign(NativeModules.RNPermissions, asked.native);
  return {radio, permissions: asked.permissions};
};

/** Under fake timers: lets time pass until the promise settles. */
export const finish = async (promise, limitMs = 120_000) => {
  let settled = false;
  promise.then(
    () => (settled = true),
    () => (settled = true),
  );
  for (let ms = 0; !settled; ms += 50) {
    if (ms > limitMs) {
      throw new Error('It never ended');
    }
    await jest.advanceTimersByTimeAsync(50);
  }
  return promise;
};

/** What the app has left open or done wrong, once all is quiet. */
export const leftovers = async radio => {
  await jest.advanceTimersByTimeAsync(20_000);
  return [
    ...radio.breaches,
    ...[...radio.links.keys()].map(address => `a link to ${address}`),
    ...[...radio.transactions.values()].map(({method}) => `a ${method} call`),
    ...(radio.isScanning() ? ['a scan'] : []),
    ...(device.screenKeptOn ? ['the screen kept on'] : []),
  ];
};
