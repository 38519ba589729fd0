// The production server on a format 1 folder, as PGlite's defaults wrote it.
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {restoreDump} from '../../formats/dump';
import {enrol} from '../support/passkey';
import {jpeg} from '../support/photo';
import {spawnServer} from '../support/process';
import {deleteRecord, pullAll, putRecord} from '../support/records';
import {postPhoto, until} from './support';

jest.setTimeout(180_000);

const format1 = join(__dirname, '../../formats/1');

let folder, data, oldPaths, server, address, user;
beforeAll(async () => {
  folder = fs.mkdtempSync(join(tmpdir(), 'dive-durability-'));
  data = join(folder, 'data');
  fs.cpSync(join(format1, 'photos'), join(data, 'photos'), {recursive: true});
  const old = await restoreDump('1', join(data, 'database'));
  await old.close();
  oldPaths = fs
    .readdirSync(data, {recursive: true})
    .map(path => join(data, path));
  server = spawnServer('server/main.ts', {
    DATA_DIR: data,
    WATCH_DIR: folder,
    NODE_OPTIONS: `--require "${join(__dirname, 'watchedDisk.js')}"`,
  });
  address = await server.address;
  user = await enrol(address);
}, 180_000);
afterAll(async () => {
  await server.stop('SIGKILL');
  fs.rmSync(folder, {recursive: true});
});

const synced = () =>
  fs.readFileSync(join(folder, 'synced'), 'utf8').split('\n').slice(0, -1);

const syncedDuring = async action => {
  const before = synced().length;
  await action();
  return synced().slice(before);
};

const isLog = path => /pg_wal\/[\dA-F]{24}$/.test(path);

test('all that the old server left unsynced is on the disk before anything is served', () => {
  const done = new Set(synced());
  // Photos were always synced, though not their folders. The rest are caches.
  const needed = [folder, data, ...oldPaths].filter(
    path => fs.existsSync(path) && !/\.jpg$|pg_stat\/|pg_internal/.test(path),
  );
  expect(needed.length).toBeGreaterThan(900);
  expect(needed.filter(path => !done.has(path))).toEqual([]);
});

test('a dive is in the synced log before it is acknowledged', async () => {
  for (let count = 0; count < 5; count++) {
    const paths = await syncedDuring(() => putRecord(user, 'dive'));
    expect(paths.filter(isLog)).not.toEqual([]);
  }
});

test('a photo’s bytes and name are synced before its row, and so is its removal', async () => {
  let key;
  const paths = await syncedDuring(async () => {
    ({key} = await postPhoto(address, user.token, await jpeg()));
  });
  const home = join(data, 'photos', key.slice(0, 2));
  expect(paths).toContain(dirname(home));
  expect(paths.slice(-3)).toEqual([
    expect.stringContaining(join(home, key)),
    home,
    expect.stringContaining('pg_wal'),
  ]);

  const {id} = await putRecord(user, 'dive', {photoKeys: [key]});
  expect(await syncedDuring(() => deleteRecord(user, 'dive', id))).toContain(
    home,
  );
});

const health = async () => (await fetch(`${address}/health`)).json();

const fillDisk = async () => {
  fs.mkdirSync(join(folder, 'full'));
  await expect(putRecord(user, 'dive')).rejects.toThrow('serverFull');
  await until(async () => (await health()).error === 'serverFull');
};

test('a disk that fills under a write is named, loses nothing, and is used again once it has room', async () => {
  const before = await pullAll(user);
  await fillDisk();
  expect(server.output()).toContain('No space left on device');

  fs.rmSync(join(folder, 'full'), {recursive: true});
  await until(async () => (await health()).ok);
  expect(await pullAll(user)).toEqual(before);
  await putRecord(user, 'dive');
});

test('SIGTERM stops a server whose disk is full', async () => {
  await fillDisk();
  expect(await server.stop()).toBe(0);
});
