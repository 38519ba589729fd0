import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {accountRoutes, syncRoutes} from '../../protocol/http';
import {createBackend} from '../../services/backend';
import {enrol} from './support/passkey';
import {spawnServer} from './support/process';
import {pullAll, putRecord} from './support/records';
import {createDatabase} from './support/server';

jest.setTimeout(180_000);

let folder;
let started;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'dive-process-'));
  started = [];
});
afterEach(async () => {
  await Promise.all(started.map(server => server.stop('SIGKILL')));
  rmSync(folder, {recursive: true, force: true});
});

const start = (entry, env = {}) => {
  started.push(spawnServer(`server/${entry}.ts`, {DATA_DIR: folder, ...env}));
  return started.at(-1);
};

const clientOf = (address, token) => {
  const backend = createBackend(address);
  backend.setToken(token);
  return backend;
};

test('kill -9 loses no acknowledged dive, and the server starts again', async () => {
  const url = process.env.TEST_DATABASE_URL;
  const database = url && (await createDatabase(url));
  const env = {DATABASE_URL: database?.url};
  const first = start('main', env);
  const user = await enrol(await first.address);
  const acknowledged = [];
  const write = async () => {
    while (true) {
      acknowledged.push((await putRecord(user, 'dive', {sampleCount: 50})).id);
      if (acknowledged.length === 150) {
        first.stop('SIGKILL');
      }
    }
  };
  await Promise.allSettled([write(), write(), write()]);
  expect(acknowledged.length).toBeGreaterThanOrEqual(150);

  const second = start('main', env);
  const client = clientOf(await second.address, user.token);
  const held = (await pullAll(client)).map(({id}) => id);
  expect(held).toEqual(expect.arrayContaining(acknowledged));
  const samples = await client.call(syncRoutes.pullSamples, {
    body: {diveIds: held.slice(-100)},
  });
  expect(Object.keys(samples)).toHaveLength(100);

  expect(await second.stop()).toBe(0);
  const log = `${first.output()}\n${second.output()}`;
  expect(log).not.toContain(user.token);
  expect(log.split('\n').map(line => JSON.parse(line).msg)).toContain(
    'stopped',
  );
  await database?.drop();
});

const statusOf = (address, headers) =>
  new Promise((resolve, reject) =>
    request(`${address}/health`, {headers}, reply =>
      resolve(reply.resume().statusCode),
    )
      .on('error', reject)
      .end(),
  );

test('the demo keeps to itself: its folder, its origin and its sessions', async () => {
  writeFileSync(join(folder, 'index.html'), '<head></head>');
  const env = {WEB_DIR: folder, LOG_LEVEL: 'info'};
  const demo = start('demo/main', env);
  const address = await demo.address;
  const standIn = (at, credential) =>
    createBackend(at).call(accountRoutes.signInWithPasskey, {
      body: {challenge: 'demo', credential},
    });
  const {userId, token} = await standIn(address, {id: 'any'});
  expect((await standIn(address, {})).userId).toBe(userId);
  expect((await standIn(address, {standInUser: 'b'})).userId).not.toBe(userId);
  expect(await statusOf(address, {origin: address})).toBe(200);
  expect(await statusOf(address, {origin: 'https://a.example'})).toBe(403);
  expect(await statusOf(address, {host: 'a.example'})).toBe(403);

  const rival = start('main', env);
  expect(await rival.exited).toBe(1);
  expect(rival.output()).toContain('Another server is using the data folder');
  expect(await statusOf(address, {})).toBe(200);
  await demo.stop();

  const real = await start('main', {...env, NODE_ENV: 'development'}).address;
  await expect(standIn(real, {standInUser: ''})).rejects.toThrow(
    'signInFailed',
  );
  await expect(
    clientOf(real, token).call(accountRoutes.deleteAccount, {}),
  ).rejects.toThrow('signedOut');
  expect(await (await fetch(real)).text()).toBe('<head></head>');
});
