import {randomUUID} from 'node:crypto';
import {saveDiveEdit} from '../../store';
import {samplesOf} from '../server/support/records';
import {offline, queueOf, sync, withTwoPhones} from './twoPhones';

const diver = withTwoPhones();
const {pickPhoto} = diver;

let first, second, kind, id;
const start = async (newKind, fields) => {
  kind = newKind;
  id = await diver.add(kind, fields);
};
beforeEach(() => {
  ({first, second} = diver);
  return start('dive', {privacy: 'public'});
});

const edit = (phone, fields, options = {}) =>
  offline(phone, () => phone.save(kind, {id, ...fields}, options));
const onServer = () => diver.onServer(id);
const settle = (...order) => diver.settle(kind, id, order);

describe.each([
  ['earlier', () => settle(first, second)],
  ['later', () => settle(second, first)],
])('when the %s edit syncs first', (_, settled) => {
  test('the later of two notes wins', async () => {
    await edit(first, {notes: 'Rays'});
    await edit(second, {notes: 'Mantas'});
    expect((await settled()).notes).toBe('Mantas');
  });

  test('a buddy costs neither the notes nor the depth', async () => {
    await edit(first, {notes: 'Rays', maxDepthM: 22});
    await edit(second, {buddies: ['Buddy']});
    expect(await settled()).toMatchObject({
      notes: 'Rays',
      maxDepthM: 22,
      buddies: ['Buddy'],
    });
  });

  test('a later edit of the buddies does not renew older notes', async () => {
    await edit(first, {notes: 'Rays'});
    await edit(second, {notes: 'Mantas'});
    await edit(first, {buddies: ['Buddy']});
    expect(await settled()).toMatchObject({
      notes: 'Mantas',
      buddies: ['Buddy'],
    });
  });

  test('a note on a regulator does not undo its service', async () => {
    await start('gear');
    await edit(first, {lastServiceAt: '2026-12-01'});
    await edit(second, {notes: 'New hose'});
    expect(await settled()).toMatchObject({
      lastServiceAt: '2026-12-01',
      notes: 'New hose',
    });
  });

  test('a profile keeps one phone’s gas and the other’s name, and a setting of each', async () => {
    await start('profile');
    const gases = [{o2: 28, he: 0, role: 'bottom'}];
    await edit(first, {gases, values: {gfLow: 30, gfHigh: 85}});
    await edit(second, {name: 'Wreck', values: {gfLow: 40, gfHigh: 70}});
    expect(await settled()).toMatchObject({
      gases,
      name: 'Wreck',
      values: {gfLow: 30, gfHigh: 70},
    });
  });

  test('two lists of gases are never blended', async () => {
    await start('profile');
    const bottom = {o2: 32, he: 0, role: 'bottom'};
    await edit(first, {gases: [bottom, {o2: 50, he: 0, role: 'deco'}]});
    await edit(second, {gases: [{...bottom, o2: 28}]});
    expect((await settled()).gases).toEqual([{...bottom, o2: 28}]);
  });

  test('a warning accepted for one gas is not accepted for another', async () => {
    await start('profile');
    await edit(first, {gases: [{o2: 50, he: 0, role: 'bottom'}]});
    await edit(second, {accepted: ['tooDeep']}, {minor: true});
    expect((await settled()).accepted).toEqual([]);
  });

  test('a new name leaves a warning accepted', async () => {
    await start('profile');
    await edit(first, {accepted: ['tooDeep']}, {minor: true});
    await edit(second, {name: 'Wreck'});
    expect((await settled()).accepted).toEqual(['tooDeep']);
  });

  test('a computer’s place is never one log’s index in another log', async () => {
    await start('device', {logId: 'old', lastDiveIndex: 40});
    await edit(first, {logId: 'new', lastDiveIndex: 1}, {minor: true});
    await edit(second, {lastDiveIndex: 41, firmware: '2.0'}, {minor: true});
    expect(await settled()).toMatchObject({
      logId: 'old',
      lastDiveIndex: 41,
      firmware: '2.0',
    });
  });

  test('pairing beats an earlier removal that the phone had not heard of', async () => {
    await start('device');
    await edit(first, {paired: false});
    await edit(second, {paired: true});
    expect((await settled()).paired).toBe(true);
  });

  test('a nickname does not undo a removal', async () => {
    await start('device');
    await edit(first, {paired: false});
    await edit(second, {nickname: 'Backup'});
    expect(await settled()).toMatchObject({paired: false, nickname: 'Backup'});
  });

  test('corrected samples of the same number reach the other phone, under its notes', async () => {
    await start('dive', {source: 'computer', sampleCount: 9});
    const samples = samplesOf(9).with(4, [40, 12.3, 21.5, null]);
    await edit(first, {notes: 'Mantas', minTempC: 19});
    await edit(second, {samples, minTempC: 21.5}, {minor: true});
    expect(await settled()).toMatchObject({notes: 'Mantas', minTempC: 19});
    expect(await first.samples(id)).toEqual(samples);
  });

  test('a note does not make a hidden dive public again', async () => {
    await edit(first, {privacy: 'private'});
    await edit(second, {notes: 'Mantas'});
    expect(await settled()).toMatchObject({
      privacy: 'private',
      notes: 'Mantas',
    });
  });

  test('a note costs no photo and no tag, and brings back no removed photo', async () => {
    const [old, added] = [await pickPhoto(first), await pickPhoto(first)];
    await edit(first, {photoKeys: [old]});
    await settle(first, second);
    const photoTags = {[added]: {species: 'Manta', rig: ''}};
    await edit(first, {photoKeys: [added], photoTags});
    await edit(second, {notes: 'Mantas'});
    expect(await settled()).toMatchObject({
      photoKeys: [added],
      photoTags,
      notes: 'Mantas',
    });
  });

  test('the photos of both phones are kept', async () => {
    const keys = [await pickPhoto(first), await pickPhoto(second)];
    await edit(first, {photoKeys: [keys[0]]});
    await edit(second, {photoKeys: [keys[1]]});
    expect([...(await settled()).photoKeys].sort()).toEqual(keys.sort());
  });
});

test('a site name typed on a second import keeps the first one’s notes and photos', async () => {
  id = randomUUID();
  const story = {notes: 'Mantas', photoKeys: [await pickPhoto(first)]};
  for (const [phone, typed] of [
    [first, story],
    [second, {siteName: 'Wall'}],
  ]) {
    await edit(phone, {source: 'computer', sampleCount: 9}, {minor: true});
    await edit(phone, typed);
  }
  expect(await settle(first, second)).toMatchObject({
    ...story,
    siteName: 'Wall',
  });
  expect(await second.samples(id)).toHaveLength(9);
});

test('a dive that is hidden while another phone’s note is under way stays hidden', async () => {
  await edit(first, {privacy: 'private'});
  await edit(second, {notes: 'Mantas'});
  const seen = new Set();
  second.intercept = async (name, forward) => {
    if (name !== 'PUT /dives') {
      return forward();
    }
    await sync(first);
    const response = await forward();
    seen.add((await onServer()).privacy);
    return response;
  };
  await sync(second);
  expect([...seen]).toEqual(['private']);
});

test('a sharing whose reply was lost does not return with a later note', async () => {
  await edit(first, {privacy: 'followers'});
  await settle(first, second);
  await edit(first, {privacy: 'public'});
  first.intercept = async (name, forward) => {
    const response = await forward();
    return name === 'PUT /dives' ? Promise.reject(new TypeError()) : response;
  };
  await sync(first);
  await sync(second);
  await edit(second, {privacy: 'followers'});
  await edit(first, {notes: 'Mantas'});
  first.intercept = (_, forward) => forward();
  expect(await settle(second, first)).toMatchObject({
    privacy: 'followers',
    notes: 'Mantas',
  });
});

test('when two phones’ photos are too many together, the diver chooses which go', async () => {
  const pick = (phone, length) =>
    Promise.all(Array.from({length}, () => pickPhoto(phone)));
  const [many, few] = [await pick(first, 29), await pick(second, 2)];
  await edit(first, {photoKeys: many});
  await edit(second, {photoKeys: few});
  await sync(first);
  await sync(second);
  expect(queueOf(second)).toMatchObject([{id, parked: 'photosOverLimit'}]);
  await edit(second, {photoKeys: [few[0]]});
  expect((await settle(second, first)).photoKeys).toEqual([...many, few[0]]);
});

test('an open editor’s photos are added and removed, and leave another phone’s alone', async () => {
  const [kept, dropped, gone, mine] = await Promise.all(
    [1, 2, 3, 4].map(() => pickPhoto(first)),
  );
  await start('dive', {photoKeys: [kept, dropped, gone]});
  const opened = first.held('dive', id);
  const theirs = await pickPhoto(second);
  const tags = species => ({species, rig: ''});
  await edit(second, {
    photoKeys: [kept, dropped, theirs],
    photoTags: {[theirs]: tags('Ray')},
  });
  await settle(second, first);
  const changes = {
    photoKeys: [kept, gone, mine],
    photoTags: {[mine]: tags('Eel')},
  };
  await first.app.run(saveDiveEdit({diveId: id, opened, changes}));
  expect(await settle(first, second)).toMatchObject({
    photoKeys: [kept, theirs, mine],
    photoTags: {[theirs]: tags('Ray'), [mine]: tags('Eel')},
  });
});
