import {eq} from 'drizzle-orm';
import {sessions} from '../../server/accounts/schema';
import {createBackend} from '../../services/backend';
import {abandonOnboarding} from '../../store';
import {startServer} from '../server/support/server';
import {signOut, startApp} from '../support/app';

let server, diver, app, online;
const listeners = new Set();

const start = async options => {
  app?.store.stop();
  app = await startApp({
    backend: createBackend(server.address, (...request) =>
      online ? fetch(...request) : Promise.reject(new TypeError('no network')),
    ),
    watchSyncTriggers: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    ...options,
  });
};

const isValid = async ({send} = diver) =>
  (await send('GET', '/changes')).status === 200;
const waitingKeys = async () =>
  (await app.disk.open('app').keys()).filter(key => key !== 'session');
const settled = async () => {
  while ((await waitingKeys()).length > 0) {
    await new Promise(resolve => setTimeout(resolve, 10));
  }
};

beforeAll(async () => {
  server = await startServer();
}, 60_000);
afterAll(async () => {
  app.store.stop();
  await server.close();
});
beforeEach(async () => {
  diver = await server.addUser();
  online = false;
  await start({user: {...diver.user, token: diver.token}});
});

test('signing out online ends the session', async () => {
  online = true;
  await signOut(app);
  await settled();
  expect(await isValid()).toBe(false);
});

test('signing out offline keeps no token, and ends the session once the network is back', async () => {
  await signOut(app);
  const stored = [...app.disk.databases.values()].flatMap(rows => [...rows]);
  expect(JSON.stringify([stored, app.disk.token])).not.toContain(diver.token);
  expect(await isValid()).toBe(true);
  online = true;
  listeners.forEach(listener => listener('return'));
  await settled();
  expect(await isValid()).toBe(false);
});

test('it is ended after a restart too, and the next diver stays signed in', async () => {
  const next = await server.addUser();
  const options = {disk: app.disk, user: {...next.user, token: next.token}};
  await start(options);
  online = true;
  await start(options);
  await settled();
  expect([await isValid(), await isValid(next)]).toEqual([false, true]);
});

test('a session of format 1, which has no id, gets one when it is used', async () => {
  await server.db
    .update(sessions)
    .set({id: null})
    .where(eq(sessions.userId, diver.id));
  expect(await isValid()).toBe(true);
  await signOut(app);
  online = true;
  listeners.forEach(listener => listener('tick'));
  await settled();
  expect(await isValid()).toBe(false);
});

test('turning back from Onboarding ends that session', async () => {
  online = true;
  await start({user: null});
  app.backend.setToken(diver.token);
  await app.run(abandonOnboarding());
  await settled();
  expect([app.backend.token(), await isValid()]).toEqual([null, false]);
});
