import {locatePhoto, selectPrivacyPending} from '../../store';
import {refreshRecords} from '../../store/sync/now';
import {startApp, until} from '../support/app';
import {offline, queueOf, sync, withTwoPhones} from './twoPhones';

const diver = withTwoPhones();

let phone, id;
beforeEach(async () => {
  phone = diver.first;
  id = await diver.add('dive', {privacy: 'public'});
});

const isPending = () => selectPrivacyPending(phone.app.state(), id);
const whenSent = () =>
  until(
    phone.app.store,
    ({records}) => !Object.values(records.waiting).some(item => item.urgent),
  );

const hung = [];
afterEach(() => hung.splice(0).forEach(reject => reject(new TypeError())));

/** Resolves when the next such request hangs. */
const hang = hanging =>
  new Promise(resolve => {
    phone.intercept = (name, forward) => {
      if (name !== hanging) {
        return forward();
      }
      phone.intercept = (_, pass) => pass();
      resolve();
      return new Promise((_, reject) => hung.push(reject));
    };
  });

test('offline, a hidden dive says that it is still shared, also after a restart', async () => {
  await offline(phone, () => phone.save('dive', {id, privacy: 'followers'}));
  await phone.save('dive', {id, notes: 'Mantas'});
  await phone.start();
  expect(isPending()).toBe(true);
  await sync(phone);
  expect(isPending()).toBe(false);
  await offline(phone, () => phone.save('dive', {id, privacy: 'public'}));
  expect(isPending()).toBe(false);
});

describe.each(['POST /media', 'PUT /dives'])('while %s hangs', name => {
  let key;
  beforeEach(async () => {
    key = await diver.pickPhoto(phone);
    await Promise.all([hang(name), phone.save('dive', {photoKeys: [key]})]);
  });

  test('a narrower privacy gets through', async () => {
    await phone.save('dive', {id, privacy: 'private'});
    expect(isPending()).toBe(true);
    await whenSent();
    expect(await diver.onServer(id)).toMatchObject({privacy: 'private'});
  });

  test('a deletion gets through', async () => {
    await phone.delete('dive', id);
    await whenSent();
    expect(await diver.onServer(id)).toBeNull();
  });

  test('a pull to refresh ends, with the other phone’s edit', async () => {
    await diver.second.save('dive', {id, notes: 'Mantas'});
    await sync(diver.second);
    await phone.app.run(refreshRecords());
    expect(phone.held('dive', id).notes).toBe('Mantas');
  });
});

test('a photo that is still on its way is not called gone', async () => {
  const key = await diver.pickPhoto(phone);
  await Promise.all([
    hang('POST /media'),
    phone.save('dive', {id, photoKeys: [key]}),
  ]);
  await sync(diver.second);
  expect(queueOf(diver.second)).toEqual([]);
  const locate = () => diver.second.app.store.dispatch(locatePhoto(key));
  expect(await locate()).toEqual({ok: false, failure: 'photoPending'});
  await diver.user.addPhoto(key);
  expect(await locate()).toMatchObject({ok: true});
});

test('a dive whose edit is refused is hidden all the same', async () => {
  const foreign = await (await diver.server.addUser()).addPhoto();
  await phone.save('dive', {id, photoKeys: [foreign], privacy: 'private'});
  await sync(phone);
  expect(queueOf(phone)).toMatchObject([{id, parked: 'notYourPhoto'}]);
  expect(await diver.onServer(id)).toMatchObject({
    privacy: 'private',
    photoKeys: [],
  });
  expect(isPending()).toBe(false);
});

describe.each([
  [
    'quotaExceeded',
    ({settings}) => ({settings: {...settings, ACCOUNT_DATA_MB: 1e-6}}),
  ],
  [
    'serverFull',
    () => ({diskSpace: async () => ({isLow: true, spareBytes: 1e9})}),
  ],
])('at %s', (failure, withoutRoom) => {
  test('an edit waits and names the cause, and hiding and deleting go on', async () => {
    const gearId = await diver.add('gear');
    const unsent = await offline(phone, async () => {
      await phone.save('dive', {id, notes: 'Mantas', privacy: 'private'});
      await phone.delete('gear', gearId);
      const dive = await phone.save('dive', {privacy: 'public'});
      return phone.save('dive', {id: dive.id, privacy: 'private'});
    });
    const {context} = diver.server;
    const usual = {...context};
    Object.assign(context, withoutRoom(context));
    const result = await sync(phone);
    Object.assign(context, usual);
    expect(result).toEqual({ok: false, failure});
    expect(queueOf(phone)).toMatchObject([
      {id, parked: undefined},
      {id: unsent.id, parked: undefined},
    ]);
    expect(await diver.onServer(id)).toMatchObject({
      notes: '',
      privacy: 'private',
    });
    expect(await diver.onServer(gearId)).toBeNull();
    expect((await diver.settle('dive', id)).notes).toBe('Mantas');
  });
});

test('a new record that the quota refuses holds up no edit', async () => {
  await offline(phone, async () => {
    await phone.save('profile');
    await phone.save('dive', {id, notes: 'Mantas'});
  });
  phone.intercept = (name, forward) =>
    name === 'PUT /profiles'
      ? Response.json({error: 'quotaExceeded'}, {status: 403})
      : forward();
  await sync(phone);
  expect(await diver.onServer(id)).toMatchObject({notes: 'Mantas'});
});

test('a pull to refresh is quiet offline and for a guest', async () => {
  phone.offline = true;
  for (const app of [phone.app, await startApp({user: null})]) {
    await app.run(refreshRecords());
    expect([app.state().notices, app.crashes]).toEqual([[], []]);
  }
});
