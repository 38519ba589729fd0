import {AppState, Platform} from 'react-native';
import {encodeFrame} from '../../../protocol';
import {openDeviceClient} from '../../../protocol/deviceClient';
import {createBluetoothLink} from '../../../services/bluetooth';
import {advertOf, VirtualComputer} from '../../../virtual';
import {
  finish,
  fitBluetooth,
  leftovers,
  phones,
} from '../../support/phone/bluetooth';
import {beginScan, createEar, pass} from '../../support/phone/links';
import {phone as device} from '../../support/phone/natives';

jest.useFakeTimers();

describe.each(phones)('Bluetooth on $name', phone => {
  let handset, radio, permissions, link, address;

  const readOnce = async () => {
    const client = await openDeviceClient(link, address);
    return client.readSettings().finally(client.close);
  };
  const serialOrFailure = () =>
    finish(readOnce()).then(
      reading => reading.serial,
      error => error.code,
    );

  beforeEach(() => {
    handset = new VirtualComputer('handset');
    ({address} = advertOf(handset));
    ({radio, permissions} = fitBluetooth([handset], phone));
    link = createBluetoothLink();
  });

  afterEach(async () => {
    expect(await leftovers(radio)).toEqual([]);
  });

  test('nothing is asked or started at launch', async () => {
    await pass(5000);
    expect([radio.created, permissions.prompts]).toEqual([false, []]);
  });

  test('the screen stays on until the last computer is closed or lost', async () => {
    const hud = new VirtualComputer('hud');
    ({radio} = fitBluetooth([handset, hud], phone));
    const first = await finish(link.connect(address, createEar()));
    expect(device.screenKeptOn).toBe(true);
    await finish(link.connect(advertOf(hud).address, createEar()));
    await finish(first.close());
    expect(device.screenKeptOn).toBe(true);
    radio.setState('PoweredOff');
    await pass(100);
    expect(device.screenKeptOn).toBe(false);
  });

  test('one prompt serves everything that waits, however long the diver takes', async () => {
    permissions.answerMs = 60_000;
    const scan = beginScan(link);
    expect(await serialOrFailure()).toBe('H-2041');
    scan.stop();
    const android =
      phone.version >= 31
        ? ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']
        : ['ACCESS_FINE_LOCATION'];
    expect(permissions.prompts).toEqual([
      phone.os === 'ios'
        ? ['ios.permission.BLUETOOTH']
        : android.map(name => `android.permission.${name}`),
    ]);
  });

  test('a refusal shows as denied until it is allowed in the settings', async () => {
    let state;
    link.watchRadio(next => (state = next));
    permissions.answer = 'blocked';
    expect([await serialOrFailure(), state]).toEqual([
      'permissionDenied',
      'denied',
    ]);
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    onAppState('active');
    await pass(100);
    expect(state).toBe('denied');
    permissions.prompts[0].forEach(
      name => (permissions.statuses[name] = 'granted'),
    );
    onAppState('active');
    await pass(100);
    expect([state, await serialOrFailure()]).toEqual(['on', 'H-2041']);
  });

  test('a radio that is resetting is waited for, and never called off', async () => {
    const states = [];
    link.watchRadio(state => states.push(state));
    await pass(100);
    radio.setState('Resetting');
    setTimeout(() => radio.setState('PoweredOn'), 2000);
    expect(await serialOrFailure()).toBe('H-2041');
    expect(states).not.toContain('off');
  });

  test('chunks are as long as the phone allows, up to 244 bytes', async () => {
    const connection = await finish(link.connect(address, createEar()));
    expect(radio.links.get(address).priority).toBe(
      phone.os === 'android' ? 1 : undefined,
    );
    await finish(connection.send(new Uint8Array(1000).fill(32)));
    expect(radio.traffic[0].bytes).toHaveLength(Math.min(phone.mtu - 3, 244));
    await finish(connection.close());
  });

  test('frames sent together go one after the other', async () => {
    handset.onRequest = jest.fn();
    const connection = await finish(link.connect(address, createEar()));
    const frame = encodeFrame({op: 'readSettings', pad: 'x'.repeat(600)});
    await finish(Promise.all([connection.send(frame), connection.send(frame)]));
    expect(handset.onRequest).toHaveBeenCalledTimes(2);
    await finish(connection.close());
  });

  test.each([
    ['connectToDevice', [201], 'H-2041'],
    ['connectToDevice', [201, 201], 'notFound'],
    ['connectToDevice', [204], 'notFound'],
    ['connectToDevice', ['hang'], 'notFound'],
    ['requestMtu', [206], 'H-2041'],
    ['requestMtu', ['hang'], 'H-2041'],
    ['requestPriority', [4], 'H-2041'],
    ['requestPriority', ['hang'], 'H-2041'],
    ['discover', [300], 'linkLost'],
    ['discover', ['hang'], 'silent'],
    ['monitor', [403], 'linkLost'],
    ['write', [401], 'linkLost'],
    ['write', ['hang'], 'silent'],
    ['cancelDeviceConnection', ['hang'], 'H-2041'],
  ])(
    '%s answering %j gives %s, and the next try works',
    async (method, faults, result) => {
      radio.faults[method] = [...faults];
      expect(await serialOrFailure()).toBe(result);
      expect(await serialOrFailure()).toBe('H-2041');
    },
  );

  test('Bluetooth switched off at any moment of a withConnection ends it cleanly', async () => {
    await serialOrFailure();
    const results = new Set();
    for (let ms = 0; ms < 45; ms++) {
      setTimeout(() => radio.setState('PoweredOff'), ms);
      results.add(await serialOrFailure());
      await pass(50);
      radio.setState('PoweredOn');
      expect(radio.breaches).toEqual([]);
    }
    expect([...results].sort()).toEqual(['H-2041', 'bluetoothOff', 'linkLost']);
  });

  test('switching Bluetooth off ends every scan, and a new one works later', async () => {
    const scans = [beginScan(link), beginScan(link)];
    await pass(1000);
    radio.setState('PoweredOff');
    expect(await finish(Promise.all(scans.map(scan => scan.result)))).toEqual([
      'bluetoothOff',
      'bluetoothOff',
    ]);
    radio.setState('PoweredOn');
    const again = beginScan(link);
    await pass(1000);
    again.stop();
    expect(again.names).toEqual(['Handset H-2041']);
  });

  test('a scan that the system throttles begins once it may', async () => {
    radio.faults.startDeviceScan = Array(15).fill(600);
    const scan = beginScan(link);
    await pass(35_000);
    scan.stop();
    expect(scan.names).toEqual(['Handset H-2041']);
  });

  if (Platform.OS === 'android' && phone.version < 31) {
    test('a scan with Location switched off says so', async () => {
      radio.faults.startDeviceScan = [601];
      expect(await finish(beginScan(link).result)).toBe('locationOff');
    });
  }
});
