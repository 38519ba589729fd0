// The model checks each screen on the way, as in the seeded runs.
import {removeComputer, selectPairedDevices, selectProfiles} from '../../store';
import {installFakeClock} from './rig/phone';
import {startSession} from './rig/session';
import {fieldsOf, linesOf, named} from './rig/view';

installFakeClock();

let session;
afterEach(() => session.phone.kill());

const pair = async (names, units = 'metric') => {
  session = await startSession({names, units});
};
const play = (...actions) => session.play(...actions);
const tap = (...names) => play(...names.map(name => ['tap', name]));
const shown = (part = session.view()) => linesOf(part).join('\n');
const part = name => named(session.view().parts, name);
const green = () =>
  session
    .view()
    .texts.filter(({colour}) => colour === 'green')
    .map(({text}) => text);
const listed = () =>
  session
    .view()
    .parts.filter(({role}) => role === 'listitem')
    .map(({name}) => name);
const held = name => session.phone.computers[name].state.values;

const send = async (field, text) => {
  await play(['type', field, text]);
  await tap('Send to computer', 'Push these changes');
};
const undo = () => tap('Undo:', 'Push these changes', 'Done');

test('after an undo, Settings shows the air and the GF that came back', async () => {
  await pair(['Wrist']);
  await tap('Wrist', 'Settings', 'Air');
  await send('Gas 1 O₂', '32');
  await undo();
  expect(held('Wrist')['gas1.o2']).toBe(21);
  expect(linesOf(part('Gas 1'))[0]).toBe('Air');

  await send('GF high', '70');
  await undo();
  expect(named(fieldsOf(session.view()), 'GF high').props.value).toBe('85');
});

test('a refusal outlasts setting the computers to feet, and a restart', async () => {
  await pair(['Wrist', 'Backup'], 'imperial');
  await tap('Profiles', 'Push Cautious', 'Set the computers to feet');
  expect(held('Backup')).toMatchObject({units: 'imperial', 'gas1.o2': 21});
  expect(shown()).toMatch(/Verified on 1 of 2[^]*Backup: Refused/);

  await play(['restart']);
  expect(shown(part('Backup'))).toMatch('A push did not arrive');
});

test('a factory reset that takes away a depth alarm and fresh water is named', async () => {
  await pair(['Wrist']);
  await tap(
    'Wrist',
    'Settings',
    'Depth alarm',
    'Fresh',
    'Send to computer',
    'Done',
  );
  await play(['factoryReset', 'Wrist'], ['tap', 'Read again']);
  expect(listed()).toEqual(['Depth alarm', 'Water']);
  expect(green()).toEqual([]);
});

test('a nitrox is verified beside a GF that was changed by hand, which can be kept', async () => {
  await pair(['Wrist']);
  await tap('Wrist', 'Settings');
  await send('GF high', '70');
  await play(['tap', 'Done'], ['back'], ['setByHand', 'Wrist', {gfHigh: 80}]);
  await tap('Profiles', 'Push Reef');
  expect(green()).toEqual(['Verified: the computer holds what was sent.']);
  expect(listed()).toEqual(['GF high']);

  await tap('Keep what the computer holds');
  expect(green()).toEqual(['Verified']);
  expect(held('Wrist').gfHigh).toBe(80);
});

test('the undo of six ordinary settings shows all six before it writes', async () => {
  await pair(['Wrist']);
  const before = held('Wrist');
  await tap(
    'Wrist',
    'Settings',
    'Depth alarm',
    'Time alarm',
    'Flip screen',
    'High',
    'Fresh',
  );
  await play(['type', 'Alarm time', '45']);
  await tap('Send to computer', 'Undo:');
  expect(listed()).toHaveLength(6);
  expect(held('Wrist').timeAlarmMin).toBe(45);

  await tap('Push these changes');
  expect(held('Wrist')).toEqual(before);
});

test('an undo back to a gas that was set by hand blames no one', async () => {
  await pair(['Wrist']);
  await tap('Profiles', 'Push Reef', 'Done');
  await play(['setByHand', 'Wrist', {'gas1.o2': 30}]);
  await tap('Push Reef');
  await undo();
  await play(['back'], ['tap', 'Wrist']);
  expect(shown()).toMatch('EAN30');
  expect(shown()).not.toMatch(/this phone|by hand|on the computer|adjusted/i);
});

test('declining a preview is no failure, and the computer stays verified', async () => {
  await pair(['Wrist']);
  await tap('Profiles', 'Push Reef', 'Undo:', 'Don’t push');
  expect(green()).toEqual(['Verified']);

  await play(['tap', 'Done'], ['back']);
  expect(shown(part('Wrist'))).toMatch('Verified');
  expect(shown()).not.toMatch('Not sent');
});

test('Save as profile gives the age of the reading of a computer that is out of range', async () => {
  await pair(['Wrist']);
  await play(['setFaults', 'Wrist', {outOfRange: true}], ['wait', 20]);
  await tap('Wrist', 'Save as profile');
  expect(shown()).toMatch(/read 20 minutes ago[^]*could not be read again/);
});

test('a refusal marks the value that was refused, where only one was sent', async () => {
  await pair(['Backup']);
  await tap('Backup', 'Settings');
  await send('GF high', '40');
  expect(shown()).toMatch(/refused this value[^]*should be 40/);
  expect(listed()).toEqual(['GF high']);
});

test('a mismatch has the Push again button that it speaks of', async () => {
  await pair(['Wrist']);
  await play(['setFaults', 'Wrist', {ignoreKey: 'gas1.o2'}]);
  await tap('Profiles', 'Push Reef');
  expect(shown()).toMatch('Mismatch');

  await play(['setFaults', 'Wrist', {}]);
  await tap('Push again', 'Push these changes');
  expect(held('Wrist')['gas1.o2']).toBe(32);
  expect(green()).toContain('Verified');
});

test('a computer’s row shows that edits are pending', async () => {
  await pair(['Wrist']);
  await tap('Wrist', 'Settings', 'Fresh');
  await play(['back'], ['back']);
  expect(shown(part('Wrist'))).toMatch('Edits pending');
});

test('raising ppO2 max again says what becomes of the MOD that it lowered', async () => {
  await pair(['Wrist']);
  await tap('Wrist', 'Settings');
  await send('ppO₂ max (', '1.2');
  await tap('Done');
  await send('ppO₂ max (', '1.4');
  expect(shown()).toMatch(/47 m.*56 m/);
});

test('Save as profile keeps closed circuit, and repeats no name', async () => {
  await pair(['Wrist']);
  const profiles = () => selectProfiles(session.phone.state());
  const before = profiles().map(({id}) => id);
  await play(['setByHand', 'Wrist', {diveMode: 'ccr'}]);
  await tap('Wrist', 'Save as profile', 'Save', 'Save as profile', 'Save');
  const added = profiles().filter(({id}) => !before.includes(id));
  expect(added.map(({values}) => values.diveMode)).toEqual(['ccr', 'ccr']);
  expect(added[0].name).not.toBe(added[1].name);
});

test('the pages of a computer close when it is removed from elsewhere', async () => {
  await pair(['Wrist']);
  await tap('Wrist', 'Settings');
  const {phone} = session;
  await phone.run(removeComputer(selectPairedDevices(phone.state())[0].id));
  await phone.pass(100);
  expect(shown(phone.look())).toMatch('No computer is paired yet');
});

test('an outcome stands in the footer with Done, where it can’t be scrolled out of view', async () => {
  await pair(['Wrist', 'Backup']);
  await tap('Profiles', 'Push Cautious');
  const areaOf = text =>
    session.view().texts.find(line => line.text === text).scrollArea;
  expect(areaOf('Backup: Refused')).toBe(areaOf('Done'));
  expect(areaOf('Backup: Refused')).not.toBe(areaOf('Cautious'));
});

test('the card names a deeper switch depth on the computer that was pushed to last', async () => {
  await pair(['Wrist', 'Backup']);
  await tap('Profiles', 'Push Wreck', 'Push to 2 computers', 'Done');
  await play(['back']);
  await tap('Wrist', 'Profiles', 'Push Wreck', 'Done');
  await play(['back'], ['back']);
  expect(shown()).toMatch(/at 18 m[^]*Wrist has EAN50 \(at 21 m\)/);
});

test('a MOD that is too deep on the backup alone is red', async () => {
  await pair(['Wrist', 'Backup']);
  await play(
    ['setByHand', 'Backup', {'gas1.mod': 70}],
    ['tap', 'Backup'],
    ['back'],
  );
  expect(session.view().texts).toContainEqual(
    expect.objectContaining({
      text: 'Backup has Air (MOD 70 m).',
      colour: 'red',
    }),
  );
});

test('a refusal lists what the computer holds now, also after a later push', async () => {
  await pair(['Backup']);
  await tap('Profiles', 'Push Cautious', 'Done');
  await play(['setByHand', 'Backup', {ppo2Max: 1.5}]);
  await tap('Push Lake');
  expect(listed()).toEqual(['Gas 1', 'ppO₂ max']);
  expect(shown()).toMatch('Holds 1.5 bar\nshould be 1.3 bar');
});

test('Back from an undo leaves the push that it took back', async () => {
  await pair(['Wrist', 'Backup']);
  await tap('Profiles', 'Push Reef', 'Undo:', 'Push these changes');
  await play(['back']);
  expect(session.view().name).toBe('Profiles');
});
