import {randomUUID} from 'node:crypto';
import {Failure} from '../../models';
import {accountRoutes} from '../../protocol/http';
import {grantSession} from '../../server/accounts/sessions';
import {importDives, pairComputer} from '../../store';
import {editAccount} from '../../store/session';
import {selectQueue} from '../../store/sync';
import {advertOf, createVirtualLink, VirtualComputer} from '../../virtual';
import {pullAll, samplesOf} from '../server/support/records';
import {jpeg, startServer} from '../server/support/server';
import {signIn, signOut, until} from '../support/app';
import {listedDives} from '../support/dives';
import {startPhone} from './phone';

let server;
let user;
let phone;
const newSession = async () => {
  const {token} = await grantSession(server.context, user.id);
  return {user: user.user, token};
};
const anotherPhone = async extras =>
  startPhone(server.address, await newSession(), extras);
const signInAgain = async () =>
  signIn(phone.app, {...user.user, token: (await newSession()).token});

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  user = await server.addUser();
  phone = await anotherPhone();
});
afterAll(() => server.close());

const queue = () => selectQueue(phone.app.state());
const onServer = async id =>
  (await pullAll(user)).find(version => version.id === id)?.record;
const pickPhoto = async bytes => {
  const key = randomUUID();
  await phone.photos.open(user.id).write(key, bytes ?? (await jpeg()));
  return key;
};
const failing = (failingName, fail) => (name, forward) =>
  name === failingName ? fail(forward) : forward();
const loseReply = async forward => {
  await forward();
  throw new TypeError('Network request failed');
};

test('a second phone gets the whole logbook, with its samples', async () => {
  phone.offline = true;
  for (let count = 1; count <= 230; count++) {
    await phone.save('dive', {sampleCount: count});
  }
  for (const kind of ['gear', 'profile', 'device']) {
    await phone.save(kind);
  }
  expect(queue()).toHaveLength(233);
  phone.offline = false;
  await phone.sync();
  expect(queue()).toEqual([]);

  const second = await anotherPhone();
  const {byKind} = second.app.state().records;
  expect(byKind).toEqual(phone.app.state().records.byKind);
  for (const {id, sampleCount} of Object.values(byKind.dive)) {
    expect(await second.samples(id)).toEqual(samplesOf(sampleCount));
  }
  second.requests.length = 0;
  await second.start();
  expect(second.requests).toMatchObject([{name: 'GET /changes'}]);
});

test('a failed round is tried again at the next tick, and an idle one is not', async () => {
  phone.offline = true;
  const {id} = await phone.save('gear');
  await phone.idle();
  phone.offline = false;
  phone.chance('tick');
  await phone.idle();
  expect(await onServer(id)).toEqual(phone.held('gear', id));
  phone.requests.length = 0;
  phone.chance('tick');
  await phone.idle();
  expect(phone.requests).toEqual([]);
});

test('an edit made while its dive is being sent is not lost', async () => {
  const id = randomUUID();
  phone.intercept = failing('PUT /dives', async forward => {
    phone.intercept = (_, pass) => pass();
    await phone.save('dive', {id, notes: 'second'});
    return forward();
  });
  await phone.save('dive', {id, notes: 'first'});
  await phone.idle();
  expect(await onServer(id)).toMatchObject({notes: 'second'});
});

test('a fresh import on a second phone does not wipe the notes of the first', async () => {
  const second = await anotherPhone();
  const imported = {id: randomUUID(), source: 'computer', sampleCount: 9};
  await phone.save('dive', {...imported, notes: 'Mantas'});
  await phone.idle();
  await second.save('dive', imported, {minor: true});
  await second.idle();
  expect(second.held('dive', imported.id).notes).toBe('Mantas');
});

test('a second phone resumes a computer’s log, and sync never writes to the computer', async () => {
  const computer = new VirtualComputer('handset');
  const requests = [];
  computer.onRequest = request => requests.push(request);
  const link = createVirtualLink([computer]);
  const importOn = async (each, dives) => {
    computer.update({dives: listedDives(dives)});
    const id = await each.app.run(pairComputer(advertOf(computer).address));
    await each.app.run(importDives(id));
    await each.sync();
  };
  const first = await anotherPhone({link});
  await importOn(first, 3);
  await importOn(await anotherPhone({link}), 5);
  await first.sync();
  const dives = Object.values(first.app.state().records.byKind.dive);
  expect(dives.map(dive => dive.deviceDiveIndex)).toEqual([0, 1, 2, 3, 4]);
  expect(requests.filter(({op}) => op !== 'readSettings')).toMatchObject([
    {op: 'listDives', since: -1},
    {op: 'listDives', since: -1},
    {op: 'listDives', since: 2},
    {op: 'listDives', since: 1},
  ]);
});

describe('a refused dive', () => {
  let refused;
  let device;
  beforeEach(async () => {
    const key = await (await server.addUser()).addPhoto();
    phone.offline = true;
    device = await phone.save('device', {lastDiveIndex: 2, logId: 'log'});
    await phone.save('dive', {deviceId: device.id});
    refused = await phone.save('dive', {deviceId: device.id, photoKeys: [key]});
    await phone.save('dive', {deviceId: device.id});
    phone.offline = false;
    await phone.sync();
  });

  test('is parked alone, across a restart, until it is mended', async () => {
    await phone.start();
    expect(queue()).toMatchObject([{id: refused.id, parked: 'notYourPhoto'}]);
    expect(await pullAll(user)).toHaveLength(3);
    await phone.save('dive', {id: refused.id, photoKeys: []});
    await phone.idle();
    expect(queue()).toEqual([]);
    expect(await onServer(refused.id)).toMatchObject({photoKeys: []});
  });

  test('is sent again on request', async () => {
    phone.requests.length = 0;
    await phone.sync();
    expect(phone.requests.map(({name}) => name)).toContain('PUT /dives');
  });

  test('is not skipped by another phone’s import', async () => {
    const second = await anotherPhone();
    expect(second.held('device', device.id).lastDiveIndex).toBe(-1);
    expect(phone.held('device', device.id).lastDiveIndex).toBe(2);
  });
});

test('a computer’s place in its log reaches the server only after its dives', async () => {
  phone.intercept = failing(
    'PUT /dives',
    () => new Response('', {status: 503}),
  );
  await phone.save('dive');
  const {id} = await phone.save('device', {lastDiveIndex: 0});
  await phone.idle();
  expect(await onServer(id)).toBeUndefined();
});

describe('a photo', () => {
  test('stays queued through failures and a restart, and goes with its dive', async () => {
    const key = await pickPhoto();
    phone.intercept = failing('PUT /dives', loseReply);
    const {id} = await phone.save('dive', {photoKeys: [key]});
    await phone.idle();
    phone.intercept = failing('POST /media', () => Promise.reject(new Error()));
    await phone.start();
    expect(queue()).toMatchObject([{kind: 'photo', key, parked: undefined}]);
    phone.intercept = (_, forward) => forward();
    await phone.start();
    expect(queue()).toEqual([]);
    expect((await user.send('GET', `/media/${key}`)).status).toBe(200);

    await phone.delete('dive', id);
    await phone.idle();
    expect((await user.send('GET', `/media/${key}`)).status).toBe(404);
    expect(await phone.photos.open(user.id).uri(key)).toBeNull();
  });

  test('that keeps failing holds up no other, and stays queued', async () => {
    const photoKeys = [await pickPhoto(), await pickPhoto()];
    const {backend} = phone.app;
    const {uploadPhoto} = backend;
    backend.uploadPhoto = (key, part) =>
      key === photoKeys[0]
        ? Promise.reject(new Failure('serverUnreachable'))
        : uploadPhoto(key, part);
    await phone.save('dive', {photoKeys});
    await phone.idle();
    phone.chance('tick');
    await phone.idle();
    expect(queue()).toEqual([
      expect.objectContaining({key: photoKeys[0], parked: undefined}),
    ]);
    expect((await user.send('GET', `/media/${photoKeys[1]}`)).status).toBe(200);
  });

  test('that the server can’t read is parked, and the next one goes', async () => {
    const photoKeys = [await pickPhoto(Buffer.from('torn')), await pickPhoto()];
    await phone.save('dive', {photoKeys});
    await phone.idle();
    expect(queue()).toMatchObject([{key: photoKeys[0], parked: 'notAnImage'}]);
    expect((await user.send('GET', `/media/${photoKeys[1]}`)).status).toBe(200);
  });
});

test('a refused name is dropped with a notice, and holds up nothing', async () => {
  phone.offline = true;
  await phone.app.run(editAccount({displayName: '\0', certCount: 7}));
  await phone.save('dive', {photoKeys: [await pickPhoto()]});
  phone.offline = false;
  expect(await phone.sync()).toMatchObject({ok: true});
  expect(queue()).toEqual([]);
  expect(phone.app.state()).toMatchObject({
    notices: ['badRequest'],
    session: {user: {displayName: user.user.displayName, certCount: 7}},
  });
});

describe('the session', () => {
  test.each([
    ['a 500', () => Response.json({error: 'unexpected'}, {status: 500})],
    ['a proxy’s 403', () => new Response('<html>', {status: 403})],
    ['a Wi-Fi portal', () => new Response('<html>')],
  ])('outlives %s, which parks nothing', async (_, answer) => {
    phone.intercept = failing('PUT /gear', answer);
    await phone.save('gear');
    expect(await phone.sync()).toMatchObject({failure: 'serverUnreachable'});
    expect(phone.app.state().session.user.id).toBe(user.id);
    expect(queue()).toMatchObject([{kind: 'gear', parked: undefined}]);
  });

  test('ends at a 401, and unsent edits wait for the same user', async () => {
    await server.clientWith(phone.disk.token).call(accountRoutes.signOut);
    phone.offline = true;
    const {id} = await phone.save('dive', {notes: 'unsent'});
    await phone.app.run(editAccount({units: 'imperial'}));
    phone.offline = false;
    phone.chance('return');
    await until(
      phone.app.store,
      ({session, account}) => session.refused && account.ready,
    );
    expect(phone.disk.token).toBeNull();

    const other = await server.addUser();
    await signIn(phone.app, {...other.user, token: other.token});
    await phone.sync();
    expect(phone.app.state().records.byKind.dive).toEqual({});
    expect(phone.app.state().session.units).toBe('metric');
    expect(await pullAll(other)).toEqual([]);

    await signOut(phone.app);
    await signInAgain();
    await phone.sync();
    expect(await onServer(id)).toMatchObject({notes: 'unsent'});
    expect((await anotherPhone()).app.state().session.units).toBe('imperial');
  });

  test('takes a language chosen on Welcome to the account', async () => {
    await signOut(phone.app);
    await phone.app.run(editAccount({language: 'ko'}));
    await signInAgain();
    await phone.sync();
    expect((await anotherPhone()).app.state().session.language).toBe('ko');
  });
});
