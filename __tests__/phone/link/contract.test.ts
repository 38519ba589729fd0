import {encodeFrame} from '../../../protocol';
import {openDeviceClient} from '../../../protocol/deviceClient';
import {advertOf, VirtualComputer} from '../../../virtual';
import {finish} from '../../support/phone/bluetooth';
import {beginScan, createEar, links, pass} from '../../support/phone/links';

jest.useFakeTimers();

const read = encodeFrame({op: 'readSettings'});
const failureOf = promise => finish(promise).catch(error => error.code);

describe.each(links)('$name', ({open}) => {
  let handset, rebreather, rig, link, address, ear;
  const connect = () => finish(link.connect(address, ear));

  beforeEach(() => {
    handset = new VirtualComputer('handset');
    rebreather = new VirtualComputer('rebreather');
    rig = open([handset, rebreather]);
    ({link} = rig);
    ({address} = advertOf(handset));
    ear = createEar();
  });

  afterEach(async () => {
    expect(await rig.leftovers()).toEqual([]);
  });

  test('reports the radio and its changes, until told to stop', async () => {
    const states = [];
    const stop = link.watchRadio(state => states.push(state));
    expect(states).toHaveLength(1);
    await pass(100);
    rig.setRadio('off');
    rig.setRadio('on');
    stop();
    rig.setRadio('off');
    expect(states.filter(state => state !== 'unknown')).toEqual([
      'on',
      'off',
      'on',
    ]);
  });

  test('finds each computer in range once, by a name that ends in its serial', async () => {
    rebreather.faults.outOfRange = true;
    const scan = beginScan(link);
    await pass(3000);
    scan.stop();
    expect(await finish(scan.result)).toBe('stopped');
    expect(scan.names).toEqual(['Handset H-2041']);
  });

  test('two scans both find everything, and one ends without the other', async () => {
    const first = beginScan(link);
    await pass(1000);
    const second = beginScan(link);
    await pass(1000);
    first.stop();
    expect(await finish(first.result)).toBe('stopped');
    second.stop();
    expect(first.names).toEqual(['Handset H-2041', 'Rebreather R-0158']);
    expect(second.names).toEqual(first.names);
  });

  test('a scan that is stopped at once finds nothing', async () => {
    const scan = beginScan(link);
    scan.stop();
    expect(await finish(scan.result)).toBe('stopped');
    await pass(3000);
    expect(scan.names).toEqual([]);
  });

  test.each([
    ['off', 'bluetoothOff'],
    ['unsupported', 'bluetoothUnsupported'],
    ['refused', 'permissionDenied'],
  ])(
    'with Bluetooth %s, scanning and connecting fail as %s',
    async (state, code) => {
      if (state === 'refused') {
        rig.refuse();
      } else {
        rig.setRadio(state);
      }
      expect(await finish(beginScan(link).result)).toBe(code);
      expect(await failureOf(link.connect(address, ear))).toBe(code);
    },
  );

  test('a sleeping computer is not found, and is reached once awake', async () => {
    handset.faults.outOfRange = true;
    expect(await failureOf(link.connect(address, ear))).toBe('notFound');
    handset.faults.outOfRange = false;
    await finish((await connect()).close());
    expect(ear.onLost).not.toHaveBeenCalled();
  });

  test('carries a long frame each way, cut inside characters', async () => {
    const serial = '잠수🤿é'.repeat(200);
    handset.update({serial});
    handset.onRequest = jest.fn();
    const connection = await connect();
    await finish(connection.send(read));
    await pass(100);
    expect(JSON.parse(ear.text()).settings.serial).toBe(serial);
    const values = Object.fromEntries(
      Array.from({length: 30}, (_, index) => [
        `note${index}`,
        '잠수🤿é'.repeat(3),
      ]),
    );
    const request = {op: 'writeSettings', values};
    await finish(connection.send(encodeFrame(request)));
    expect(handset.onRequest).toHaveBeenLastCalledWith(request);
    await finish(connection.close());
  });

  test('a double tap gets one connection, which keeps working', async () => {
    const results = await finish(
      Promise.allSettled([
        link.connect(address, ear),
        link.connect(address, ear),
      ]),
    );
    expect(results[1].reason.code).toBe('busy');
    expect(await failureOf(link.connect(address, ear))).toBe('busy');
    await finish(results[0].value.send(read));
    await pass(100);
    expect(ear.text()).toContain('H-2041');
    expect(ear.onLost).not.toHaveBeenCalled();
    await finish(results[0].value.close());
  });

  test('two computers talk at once, and one outlives the other', async () => {
    handset.faults.dropAfterBytesOut = 100;
    const serials = [handset, rebreather].map(async computer => {
      const talk = await openDeviceClient(link, advertOf(computer).address);
      await talk.readSettings();
      return (await talk.readSettings().finally(talk.close)).serial;
    });
    expect(await Promise.all(serials.map(failureOf))).toEqual([
      'linkLost',
      'R-0158',
    ]);
  });

  test('a dropped link hands over what came, and is reported once', async () => {
    handset.faults.dropAfterBytesOut = 300;
    const connection = await connect();
    await finish(connection.send(read));
    await pass(1000);
    expect(ear.text()).toHaveLength(300);
    expect(ear.onLost).toHaveBeenCalledTimes(1);
    expect(await failureOf(connection.send(read))).toBe('linkLost');
  });

  test('a link that drops under a frame fails the send', async () => {
    handset.faults.dropAfterBytesIn = 5;
    const connection = await connect();
    const long = encodeFrame({op: 'readSettings', pad: 'x'.repeat(600)});
    expect(await failureOf(connection.send(long))).toBe('linkLost');
    await finish(connection.close());
  });

  test('switching Bluetooth off loses the link', async () => {
    await connect();
    rig.setRadio('off');
    await pass(100);
    expect(ear.onLost).toHaveBeenCalledTimes(1);
  });

  test('after closing, twice even, nothing more is heard or sent', async () => {
    handset.faults.lateAtRequest = {request: 0, delayMs: 500};
    const connection = await connect();
    await finish(connection.send(read));
    await finish(Promise.all([connection.close(), connection.close()]));
    await pass(1000);
    expect(ear.chunks).toEqual([]);
    expect(ear.onLost).not.toHaveBeenCalled();
    expect(await failureOf(connection.send(read))).toBe('linkLost');
  });

  test('connecting again at once hears nothing of the old connection', async () => {
    handset.faults.lateAtRequest = {request: 0, delayMs: 500};
    const old = await finish(link.connect(address, createEar()));
    await finish(old.send(read));
    old.close();
    handset.faults = {};
    const fresh = await connect();
    await finish(old.close());
    await finish(fresh.send(read));
    await pass(1000);
    expect(ear.text().match(/\n/g)).toHaveLength(1);
    expect(ear.onLost).not.toHaveBeenCalled();
    await finish(fresh.close());
  });
});
