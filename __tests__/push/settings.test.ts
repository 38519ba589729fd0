import {mismatchIn} from '../../diving';
import {editSettings, readComputer} from '../../store/devices';
import {storeProfile} from '../../store/profiles';
import {selectSettingsStatus} from '../../store/push';
import {installClock} from '../support/clock';
import {nitrox, trimix, withComputer} from './support';

const withSettings = async (...computer) => {
  const rig = await withComputer(...computer);
  const {app, deviceId} = rig;
  return {
    ...rig,
    edit: edits => app.run(editSettings({deviceId, edits})),
    read: () => app.run(readComputer(deviceId)),
    status: () => selectSettingsStatus(app.state(), deviceId),
  };
};

test('a fresh read keeps pending edits', async () => {
  const {edit, read, computer, notes, status} = await withSettings();
  await edit({gfLow: 40});
  computer.update({values: {...computer.state.values, gfLow: 35}});
  await read();
  expect([notes().pending, notes().reading.values.gfLow, status()]).toEqual([
    {gfLow: 40},
    35,
    'pending',
  ]);
});

test('an edit made during a send stays pending, even one back to the old value', async () => {
  const {edit, send, computer, notes, held} = await withSettings();
  await edit({gfLow: 40, gfHigh: 80, brightness: 'low'});
  computer.onRequest = ({op}) =>
    op === 'writeSettings' && edit({gfLow: 45, gfHigh: 85});
  expect((await send({kind: 'settings'})).kind).toBe('verified');
  expect(held()).toMatchObject({gfLow: 40, gfHigh: 80, brightness: 'low'});
  expect(notes().pending).toEqual({gfLow: 45, gfHigh: 85});
});

test('a range refusal marks the settings failed and keeps the edits', async () => {
  const {edit, send, status, notes} = await withSettings('olderHandset');
  await edit({gfHigh: 40});
  expect(await send({kind: 'settings'})).toMatchObject({
    kind: 'refused',
    refusal: 'range',
  });
  expect([status(), notes().pending]).toEqual(['failed', {gfHigh: 40}]);
});

test('a richer mix is checked at the depth last pushed, and its MOD comes down with it', async () => {
  const {push, edit, send, diver, held, holding} = await withSettings();
  await push(nitrox);
  await edit({'gas1.o2': 40});
  await send({kind: 'settings'});
  expect([diver.asked, held()['gas1.mod'], holding()]).toEqual([
    ['modShallow'],
    25,
    'changed',
  ]);
});

test('a warning that the computer already had is not asked about for a brighter screen', async () => {
  const {edit, send, diver} = await withSettings('handset', {
    diveMode: 'gauge',
  });
  await edit({brightness: 'high'});
  expect([(await send({kind: 'settings'})).kind, diver.asked]).toEqual([
    'verified',
    [],
  ]);
});

test('closed circuit with no diluent is put to the diver', async () => {
  const {edit, send, diver} = await withSettings();
  await edit({diveMode: 'ccr'});
  await send({kind: 'settings'});
  expect(diver.asked).toEqual(['modeConflict']);
});

test.each([
  {'gas1.enabled': false},
  {'gas1.o2': ''},
  {'gas1.mod': ''},
  {ppo2Max: ''},
  {compass: ''},
])('%p is not sent', async edits => {
  const {edit, send, writes} = await withSettings('handset', {compass: 12});
  await edit(edits);
  expect([(await send({kind: 'settings'})).reason, writes()]).toEqual([
    'blocked',
    [],
  ]);
});

test('undo brings back the earlier profile, even after the same push twice', async () => {
  const {push, send, held, notes, holding} = await withSettings();
  await push(trimix);
  const before = held();
  await push(nitrox);
  await push(nitrox);
  expect((await send({kind: 'undo'})).kind).toBe('verified');
  expect([held(), notes().held.name, holding()]).toEqual([
    before,
    'Trimix',
    'exactly',
  ]);
});

test('EAN32 typed over air is sent as EAN32, even if the computer has helium by then', async () => {
  const {edit, send, computer, held} = await withSettings();
  await edit({'gas1.o2': 32, 'gas1.he': 0, 'gas1.mod': 33});
  computer.update({values: {...held(), 'gas1.o2': 18, 'gas1.he': 45}});
  await send({kind: 'settings'});
  expect(held()).toMatchObject({'gas1.o2': 32, 'gas1.he': 0});
});

test('a gas that is typed back to what the computer holds is no longer pending', async () => {
  const {edit, status} = await withSettings();
  await edit({'gas1.o2': 32});
  await edit({'gas1.o2': 21});
  expect(status()).toBe('synced');
});

test('a wrong gas stays in doubt through other writes, until one puts the gases right', async () => {
  const {push, edit, send, computer, holding, notes} = await withSettings();
  computer.faults = {ignoreKey: 'gas1.he'};
  await push(trimix);
  computer.faults = {};
  await edit({brightness: 'high'});
  await send({kind: 'settings'});
  await push({...nitrox, gases: [], values: {gfLow: 40}});
  expect(holding()).toBe('inDoubt');
  expect(mismatchIn(notes())).toContainEqual({key: 'gas1.he', from: 45, to: 0});
  await push(nitrox);
  expect(holding()).toBe('exactly');
});

test('a dropped write that changed nothing offers no undo of the good push before it', async () => {
  const {push, edit, send, computer, notes} = await withSettings();
  await push(nitrox);
  computer.faults = {ignoreKey: 'brightness'};
  await edit({brightness: 'high'});
  expect([(await send({kind: 'settings'})).kind, notes().undo]).toEqual([
    'mismatch',
    null,
  ]);
});

test.each(['settings', 'profile'])(
  'a retry that finds its unconfirmed %s write on the computer says verified',
  async kind => {
    const clock = installClock();
    try {
      const {app, edit, send, computer, writes} =
        await clock.settle(withSettings());
      const order = {kind, profileId: await app.run(storeProfile(nitrox))};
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
  const {push, edit, send, computer, holding} = await withSettings();
  computer.faults = {ignoreKey: 'gas1.he'};
  await push(trimix);
  computer.faults = {};
  await edit({'gas2.mod': 21});
  expect([(await send({kind: 'settings'})).kind, holding()]).toEqual([
    'verified',
    'inDoubt',
  ]);
  await edit({'gas1.he': 44});
  expect([(await send({kind: 'settings'})).kind, holding()]).toEqual([
    'verified',
    'none',
  ]);
});
