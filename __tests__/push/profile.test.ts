import {writeBlocks} from '../../diving';
import {selectProfiles, storeProfile} from '../../store/profiles';
import {gasesIn} from '../faults/push/orders';
import {startApp} from '../support/app';
import {installClock} from '../support/clock';
import {gas, nitrox, settingsOnly, trimix, withComputer} from './support';

test('a push is a read, one write of all five slots, and a read on either side of a disconnect', async () => {
  const {push, requests, writes, app} = await withComputer();
  expect((await push(nitrox)).kind).toBe('verified');
  expect(requests.map(request => request.op)).toEqual([
    'readSettings',
    'writeSettings',
    'readSettings',
    'readSettings',
  ]);
  expect(
    Object.keys(writes()[0].values).filter(key => key.endsWith('.enabled')),
  ).toHaveLength(5);
  expect(selectProfiles(app.state())[0].lastPushedAt).not.toBeNull();
});

test('GF low 80 over the computer’s GF high 70 stops at the check', async () => {
  const {push, writes} = await withComputer('handset', {gfHigh: 70});
  expect(await push(settingsOnly({gfLow: 80}))).toMatchObject({
    kind: 'notSent',
    step: 'check',
    blocks: [{code: 'settingOrder'}],
  });
  expect(writes()).toEqual([]);
});

test('open circuit is never written to the rebreather', async () => {
  const {push, writes} = await withComputer('rebreather');
  expect((await push(nitrox)).blocks).toMatchObject([
    {code: 'modeUnsupported'},
  ]);
  expect(writes()).toEqual([]);
});

test('a handset with no deco limit gets shallower deco MODs, and they are listed', async () => {
  const {push, held, verdict} = await withComputer('olderHandset');
  expect((await push(trimix)).limitations).toMatchObject({
    keysLeftOut: ['ppo2MaxDeco'],
    loweredMods: [
      {gas: 1, fromM: 22, toM: 18},
      {gas: 2, fromM: 6, toM: 4},
    ],
  });
  expect(gasesIn(held())).toEqual([
    '18/45 bottom 67',
    '50/0 deco 18',
    '100/0 deco 4',
  ]);
  expect(verdict()).toBe('verified');
});

test('a computer’s higher deco limit never deepens a MOD that the editor showed', async () => {
  const {push, held} = await withComputer();
  await push({...nitrox, gases: [gas(32), gas(50, 0, 'deco')]});
  expect(held()['gas2.mod']).toBe(18);
});

test('a profile without gases keeps the mixes, and lowers their MODs with the limit', async () => {
  const {push, held} = await withComputer();
  await push(trimix);
  await push(settingsOnly({ppo2Max: 1.2}));
  expect(gasesIn(held())).toEqual([
    '18/45 bottom 56',
    '50/0 deco 22',
    '100/0 deco 6',
  ]);
});

test('a lower limit that leaves the computer’s EAN32 short of its 30 m is put to the diver, and nothing is written on "no"', async () => {
  const {push, diver, writes} = await withComputer();
  await push(nitrox);
  diver.accepts = false;
  expect(await push(settingsOnly({ppo2Max: 1.2}))).toBeNull();
  expect(diver.asked).toContain('modShallow');
  expect(writes()).toHaveLength(1);
});

test('a dive that begins while the diver reads a warning stops the write', async () => {
  const {push, computer, writes} = await withComputer();
  computer.faults = {diveStartsAfterRead: true};
  expect(await push({...nitrox, plannedDepthM: 35})).toMatchObject({
    kind: 'notSent',
    step: 'check',
    reason: 'diving',
  });
  expect(writes()).toEqual([]);
});

test('a profile can’t write a read-only key or a gas behind the editor’s back', async () => {
  const {push, writes} = await withComputer();
  await push(settingsOnly({serial: 'X', 'gas1.o2': 100, gfLow: 40}));
  expect(writes()[0].values).toEqual({gfLow: 40});
});

test('a value that firmware allows beyond the catalogue may stay, but is never written', () => {
  expect(
    writeBlocks('handset', {brightness: 'auto', gfLow: 30}, {gfLow: 40}),
  ).toEqual([]);
  expect(
    writeBlocks('handset', {brightness: 'low'}, {brightness: 'auto'}),
  ).toMatchObject([{code: 'settingRange'}]);
});

test('a mismatch warns across restarts and retries, until the computer holds the old or the new', async () => {
  const {push, computer, verdict, read, restart, byHand, state} =
    await withComputer();
  computer.faults = {ignoreKey: 'gas1.he'};
  expect([(await push(trimix)).kind, (await push(trimix)).kind]).toEqual([
    'mismatch',
    'mismatch',
  ]);
  await read();
  expect(verdict()).toBe('inDoubt');
  await restart();
  expect(verdict()).toBe('inDoubt');
  byHand({'gas1.he': 45});
  await read();
  expect([
    verdict(),
    state().contents.setup.profile.name,
    state().results.at(-1).outcome.kind,
  ]).toEqual(['verified', 'Trimix', 'verified']);
});

test('nothing is written when the intent can’t be stored', async () => {
  const {app, send, store, writes, verdict} = await withComputer();
  const profile = await store(nitrox);
  app.disk.full = true;
  expect(await send({kind: 'profile', profile})).toMatchObject({
    kind: 'notSent',
    reason: 'storeFailed',
  });
  expect([writes(), verdict()]).toEqual([[], 'missed']);
});

test('a computer whose address is unknown is found by its serial; an absent one is not', async () => {
  const clock = installClock();
  try {
    const {computer, push, state} = await clock.settle(withComputer());
    computer.update({serial: 'H-9999'});
    expect((await clock.settle(push(nitrox))).reason).toBe('wrongComputer');
    expect(state().address).toBeNull();
    expect((await clock.settle(push(nitrox))).reason).toBe('notFound');
    computer.update({serial: computer.model.serial});
    expect((await clock.settle(push(nitrox))).kind).toBe('verified');
  } finally {
    clock.uninstall();
  }
});

test('a profile that blocks is not saved', async () => {
  const app = await startApp();
  expect(
    await app.store.dispatch(storeProfile({...nitrox, gases: [gas(60, 50)]})),
  ).toEqual({ok: false, failure: 'recordInvalid'});
});

test('a display that can take nothing of a profile is not said to hold part of it', async () => {
  const {push, writes, verdict} = await withComputer('hud');
  expect(await push(trimix)).toMatchObject({
    reason: 'nothingFits',
    limitations: {gasesLeftOut: true},
  });
  expect([writes(), verdict()]).toEqual([[], 'read']);
});
