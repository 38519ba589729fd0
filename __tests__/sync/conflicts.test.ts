import {randomUUID} from 'node:crypto';
import {selectQueue} from '../../store/sync';
import {pullAll} from '../server/support/records';
import {jpeg, startServer} from '../server/support/server';
import {startPhone} from './phone';

let server, user, first, second, id;
beforeAll(async () => {
  server = await startServer();
}, 60_000);
afterAll(() => server.close());

beforeEach(async () => {
  user = await server.addUser();
  first = await startPhone(server.address, user);
  second = await startPhone(server.address, user);
  ({id} = await first.save('dive', {privacy: 'public'}));
  await first.sync();
  await second.sync();
});
afterEach(() => [first, second].forEach(phone => phone.app.store.stop()));

const pickPhoto = async phone => {
  const key = randomUUID();
  await phone.photos.open(user.id).write(key, await jpeg());
  return key;
};

/** Edits offline, and later than every edit before it. */
const edit = async (phone, fields, options = {}) => {
  await phone.idle();
  phone.offline = true;
  await new Promise(resolve => setTimeout(resolve, 5));
  await phone.save('dive', {id, ...fields}, options);
  await phone.idle();
};
const sync = phone => {
  phone.offline = false;
  return phone.sync();
};
const onServer = async () =>
  (await pullAll(user)).find(version => version.id === id).record;

/** The dive that both phones and the server agree on. */
const settle = async (one, other) => {
  for (const phone of [one, other, one]) {
    await sync(phone);
    await phone.idle();
  }
  const dive = await onServer();
  for (const phone of [one, other]) {
    expect(phone.held('dive', id)).toEqual(dive);
    expect(selectQueue(phone.app.state())).toEqual([]);
  }
  for (const key of dive.photoKeys) {
    expect((await user.send('GET', `/media/${key}`)).status).toBe(200);
  }
  return dive;
};

describe.each([
  ['earlier', () => settle(first, second)],
  ['later', () => settle(second, first)],
])('when the %s edit syncs first', (_, settled) => {
  test('the later of two notes wins', async () => {
    await edit(first, {notes: 'Rays'});
    await edit(second, {notes: 'Mantas'});
    expect((await settled()).notes).toBe('Mantas');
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
  expect(selectQueue(second.app.state())).toMatchObject([
    {id, parked: 'photosOverLimit'},
  ]);
  await edit(second, {photoKeys: [few[0]]});
  expect((await settle(second, first)).photoKeys).toEqual([...many, few[0]]);
});
