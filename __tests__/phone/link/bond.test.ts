import {Platform} from 'react-native';
import {openDeviceClient} from '../../../protocol/deviceClient';
import {createBluetoothLink} from '../../../services/bluetooth';
import {advertOf, VirtualComputer} from '../../../virtual';
import {finish, fitBluetooth, leftovers} from '../../support/phone/bluetooth';

jest.useFakeTimers();

const addDevice = {pairing: true};
const push = {};
let handset, radio, link;

/** The serial or the failure, and the whole seconds that it took. */
const read = async (options, afterFirstReading = () => {}) => {
  const start = Date.now();
  const work = async () => {
    const client = await openDeviceClient(
      link,
      advertOf(handset).address,
      options,
    );
    await client.readSettings();
    afterFirstReading();
    return client.readSettings().finally(client.close);
  };
  const result = await finish(work()).then(
    ({serial}) => serial,
    ({code}) => code,
  );
  return [result, Math.floor((Date.now() - start) / 1000)];
};

beforeEach(async () => {
  handset = new VirtualComputer('handset');
  ({radio} = fitBluetooth([handset]));
  link = createBluetoothLink();
  await read(push);
});

afterEach(async () => {
  expect(await leftovers(radio)).toEqual([]);
});

test('a computer that wants no bond is added with no wait', async () => {
  expect(await read(addDevice)).toEqual(['H-2041', 0]);
});

test('a diver may take 28 s over the pairing code, and is not asked again', async () => {
  radio.bond = {state: 'none', answer: 'accept', answerMs: 28_000};
  expect(await read(addDevice)).toEqual(['H-2041', 28]);
  expect(await read(push)).toEqual(['H-2041', 0]);
});

test('a push does not wait for a prompt', async () => {
  radio.bond = {state: 'none', answer: 'accept', answerMs: 28_000};
  expect(await read(push)).toEqual(['silent', 5]);
});

test.each([
  ['a write that hangs', () => (radio.faults.write = ['hang']), ['silent', 5]],
  ['silence', () => (handset.faults.silentAtRequest = 1), ['silent', 5]],
  [
    'a hang-up',
    () => (radio.faults.write = [{errorCode: 201, attErrorCode: 22}]),
    ['linkLost', 0],
  ],
])(
  'once the computer has answered, %s is no pairing failure',
  async (_, fault, result) => {
    expect(await read(addDevice, fault)).toEqual(result);
  },
);

test.each([
  ['refused', 2000],
  ['left unanswered', 600_000],
])(
  'a prompt that is %s lets no request through, and the next try works',
  async (_, answerMs) => {
    handset.onRequest = jest.fn();
    radio.bond = {state: 'none', answer: 'refuse', answerMs};
    expect((await read(addDevice))[0]).toBe('pairingFailed');
    expect(handset.onRequest).not.toHaveBeenCalled();
    radio.bond = {state: 'none', answer: 'accept', answerMs: 8000};
    expect(await read(addDevice)).toEqual(['H-2041', 8]);
  },
);

test('a computer that has lost its bond is named as such at once', async () => {
  radio.bond = {state: 'lost'};
  expect(await read(push)).toEqual(['bondLost', 0]);
  expect(await read(addDevice)).toEqual(['bondLost', 0]);
});

test.each(
  {
    ios: [
      ['connectToDevice', {errorCode: 200, attErrorCode: 14}, 'bondLost'],
      ['write', {errorCode: 201, iosErrorCode: 15}, 'pairingFailed'],
      ['write', {errorCode: 401, attErrorCode: 5}, 'pairingFailed'],
      ['monitor', {errorCode: 403, attErrorCode: 15}, 'pairingFailed'],
      // On a write, 14 is ATT's "unlikely error".
      ['write', {errorCode: 401, attErrorCode: 14}, 'linkLost'],
      ['write', {errorCode: 201, iosErrorCode: 6}, 'linkLost'],
    ],
    android: [
      ['write', {errorCode: 401, androidErrorCode: 137}, 'pairingFailed'],
      ['write', {errorCode: 401, attErrorCode: 5}, 'pairingFailed'],
      ['discover', {errorCode: 201, attErrorCode: 22}, 'pairingFailed'],
      ['discover', {errorCode: 201, attErrorCode: 61}, 'bondLost'],
      // On a disconnection, 8 is a computer out of range.
      ['write', {errorCode: 201, attErrorCode: 8}, 'linkLost'],
      ['write', {errorCode: 401, androidErrorCode: 133}, 'linkLost'],
    ],
  }[Platform.OS],
)('%s failing with %j is %s', async (method, error, failure) => {
  radio.faults[method] = [error, error];
  expect(await read(push)).toEqual([failure, 0]);
});
