import {editSettings, readComputer} from '../../store/devices';
import {selectSettingsStatus} from '../../store/push';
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
