import {openDeviceClient} from '../../protocol';
import {advertOf, createVirtualLink, VirtualComputer} from '../../virtual';

/** What the computer read back before the link closed. */
const writeAndClose = async (computer, ...writes) => {
  const link = createVirtualLink([computer]);
  const client = await openDeviceClient(link, advertOf(computer).address);
  for (const values of writes) {
    await client.writeSettings(values);
  }
  const {values} = await client.readSettings();
  await client.close();
  return values;
};

const clockOf = computer =>
  computer.answer({op: 'readSettings'}).settings.clock;

afterEach(() => jest.useRealTimers());

test('firmware that corrects a gas when the link closes reads it back as written until then', async () => {
  const computer = new VirtualComputer('handset');
  computer.faults = {correctsOnClose: {'gas1.o2': 28, gfLow: 10}};
  const readBack = await writeAndClose(computer, {'gas1.o2': 32});
  expect(readBack['gas1.o2']).toBe(32);
  expect(computer.state.values).toMatchObject({'gas1.o2': 28, gfLow: 30});
});

test('firmware that forgets loses every write of that connection, the clock too', async () => {
  const computer = new VirtualComputer('handset');
  const before = computer.state;
  computer.faults = {forgetsOnClose: true};
  const readBack = await writeAndClose(
    computer,
    {gfLow: 40},
    {gfLow: 45, clock: '2020-01-01T00:00:00'},
  );
  expect(readBack.gfLow).toBe(45);
  expect(computer.state).toEqual(before);
});

test('a clock shows local time, ticks on from what was written, and refuses a day that does not exist', () => {
  jest.useFakeTimers({now: new Date(2027, 0, 6, 9, 30)});
  const computer = new VirtualComputer('rebreather');
  const set = clock => computer.answer({op: 'writeSettings', values: {clock}});
  expect(clockOf(computer)).toBe('2027-01-06T09:30:00');
  expect(set('2027-01-06T10:30:00')).toEqual({ok: true});
  expect(set('2027-02-30T10:30:00')).toEqual({ok: false, err: 'range'});
  jest.advanceTimersByTime(5000);
  expect(clockOf(computer)).toBe('2027-01-06T10:30:05');
  expect(computer.state.values).toEqual(computer.model.factoryValues);
  expect(clockOf(new VirtualComputer('hud'))).toBeUndefined();
});
