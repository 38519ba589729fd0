import {installClock} from '../support/clock';
import {gas, nitrox, trimix, withComputer} from './support';

test('a fresh read keeps pending edits', async () => {
  const {edit, read, computer, pending, state, status} = await withComputer();
  await edit({gfLow: 40});
  computer.update({values: {...computer.state.values, gfLow: 35}});
  await read();
  expect([
    pending().values,
    state().contents.reading.values.gfLow,
    status().settings,
  ]).toEqual([{gfLow: 40}, 35, 'pending']);
});

test('an edit made during a send stays pending, even one back to the old value', async () => {
  const {edit, send, computer, pending, held} = await withComputer();
  await edit({gfLow: 40, gfHigh: 80, brightness: 'low'});
  computer.onRequest = ({op}) =>
    op === 'writeSettings' && edit({gfLow: 45, gfHigh: 85});
  expect((await send()).kind).toBe('verified');
  expect(held()).toMatchObject({gfLow: 40, gfHigh: 80, brightness: 'low'});
  expect(pending().values).toEqual({gfLow: 45, gfHigh: 85});
});

test('a range refusal marks the settings failed and keeps the edits', async () => {
  const {edit, send, status, pending} = await withComputer('olderHandset');
  await edit({gfHigh: 40});
  expect(await send()).toMatchObject({
    kind: 'refused',
    refusal: 'range',
  });
  expect([status().settings, pending().values]).toEqual([
    'failed',
    {gfHigh: 40},
  ]);
});

test('a richer mix is checked at the depth last pushed, and its MOD comes down with it', async () => {
  const {push, edit, send, diver, held, verdict} = await withComputer();
  await push(nitrox);
  await edit({}, {0: gas(40)});
  await send();
  expect([diver.asked, held()['gas1.mod'], verdict()]).toEqual([
    ['modShallow'],
    25,
    'verified',
  ]);
});

test('a warning that the computer already had is not asked about for a brighter screen', async () => {
  const {edit, send, diver} = await withComputer('handset', {
    diveMode: 'gauge',
  });
  await edit({brightness: 'high'});
  expect([(await send()).kind, diver.asked]).toEqual(['verified', []]);
});

test('closed circuit with no diluent is put to the diver', async () => {
  const {edit, send, diver} = await withComputer();
  await edit({diveMode: 'ccr'});
  await send();
  expect(diver.asked).toEqual(['modeConflict']);
});

test.each([
  [{}, {0: null}],
  [{}, {0: gas(0)}],
  [{}, {0: {...gas(32), modLimitM: 0}}],
  [{ppo2Max: ''}, {}],
  [{compass: ''}, {}],
])('%j with the gases %j is not sent', async (values, gases) => {
  const {edit, send, writes} = await withComputer('handset', {compass: 12});
  await edit(values, gases);
  expect([(await send()).reason, writes()]).toEqual(['blocked', []]);
});

test('undo brings back the earlier profile, even after the same push twice', async () => {
  const {push, undo, held, state, verdict} = await withComputer();
  await push(trimix);
  const before = held();
  await push(nitrox);
  await push(nitrox);
  expect((await undo()).kind).toBe('verified');
  expect([held(), state().contents.setup.profile.name, verdict()]).toEqual([
    before,
    'Trimix',
    'verified',
  ]);
});

test('EAN32 typed over air is sent as EAN32, even if the computer has helium by then', async () => {
  const {edit, send, computer, held} = await withComputer();
  await edit({}, {0: gas(32)});
  computer.update({values: {...held(), 'gas1.o2': 18, 'gas1.he': 45}});
  await send();
  expect(held()).toMatchObject({'gas1.o2': 32, 'gas1.he': 0});
});

test('a gas that is typed back to what the computer holds is no longer pending', async () => {
  const {edit, status} = await withComputer();
  await edit({}, {0: gas(32)});
  await edit({}, {0: gas(21)});
  expect(status().settings).toBe('synced');
});

test('a wrong gas stays in doubt through other writes, until one puts the gases right', async () => {
  const {push, edit, send, computer, verdict, status} = await withComputer();
  computer.faults = {ignoreKey: 'gas1.he'};
  await push(trimix);
  computer.faults = {};
  await edit({brightness: 'high'});
  await send();
  await push({...nitrox, gases: [], values: {gfLow: 40}});
  expect(verdict()).toBe('inDoubt');
  expect(status().differences).toContainEqual({
    key: 'gas1.he',
    from: 45,
    to: 0,
  });
  await push(nitrox);
  expect(verdict()).toBe('verified');
});

test('a dropped write that changed nothing offers no undo of the good push before it', async () => {
  const {push, edit, send, computer, status} = await withComputer();
  await push(nitrox);
  computer.faults = {ignoreKey: 'brightness'};
  await edit({brightness: 'high'});
  expect([(await send()).kind, status().undo]).toEqual(['mismatch', null]);
});

test.each(['settings', 'profile'])(
  'a retry that finds its unconfirmed %s write on the computer says verified',
  async kind => {
    const clock = installClock();
    try {
      const {store, edit, send, computer, writes} =
        await clock.settle(withComputer());
      const order = {kind, profile: await store(nitrox)};
      await edit({gfHigh: 70});
      computer.faults = {vanishAfterWrite: true};
      expect((await clock.settle(send(order))).kind).toBe('unconfirmed');
      computer.faults = {};
      computer.update({diveInProgress: true});
      expect([(await clock.settle(send(order))).kind, writes().length]).toEqual(
        ['verified', 1],
      );
    } finally {
      clock.uninstall();
    }
  },
);

test('editing gas 2 leaves a wrong gas 1 in doubt, and editing gas 1 ends it', async () => {
  const {push, edit, send, computer, verdict} = await withComputer();
  computer.faults = {ignoreKey: 'gas1.he'};
  await push(trimix);
  computer.faults = {};
  await edit({}, {1: {...gas(50, 0, 'deco'), modLimitM: 21}});
  expect([(await send()).kind, verdict()]).toEqual(['verified', 'inDoubt']);
  await edit({}, {0: gas(18, 44)});
  expect([(await send()).kind, verdict()]).toEqual(['verified', 'verified']);
});
