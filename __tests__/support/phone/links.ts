import {Buffer} from 'node:buffer';
import {createBluetoothLink} from '../../../services/bluetooth';
import {createVirtualLink} from '../../../virtual';
import {fitBluetooth, leftovers, phones} from './bluetooth';

const adapterStates = {
  on: 'PoweredOn',
  off: 'PoweredOff',
  unsupported: 'Unsupported',
};

/** Every `DeviceLink`, each behind the same controls. */
export const links = [
  {
    name: 'the virtual link',
    open: computers => {
      const link = createVirtualLink(computers);
      return {
        link,
        setRadio: link.setRadio,
        refuse: () => link.setRadio('denied'),
        leftovers: async () => [],
      };
    },
  },
  ...phones.map(phone => ({
    name: `Bluetooth on ${phone.name}`,
    open: computers => {
      const {radio, permissions} = fitBluetooth(computers, phone);
      return {
        link: createBluetoothLink(),
        setRadio: state => radio.setState(adapterStates[state]),
        refuse: () => (permissions.answer = 'blocked'),
        leftovers: () => leftovers(radio),
      };
    },
  })),
];

export const pass = ms => jest.advanceTimersByTimeAsync(ms);

/** A listener that keeps what it hears. */
export const createEar = () => {
  const ear = {
    chunks: [],
    onChunk: chunk => ear.chunks.push(chunk),
    onLost: jest.fn(),
    text: () => Buffer.concat(ear.chunks).toString(),
  };
  return ear;
};

export const beginScan = link => {
  const stop = new AbortController();
  const names = [];
  const ended = link.scan(advert => names.push(advert.name), stop.signal);
  const result = ended.then(
    () => 'stopped',
    error => error.code,
  );
  return {names, result, stop: () => stop.abort()};
};
