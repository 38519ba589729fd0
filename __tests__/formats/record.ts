// npx tsx __tests__/formats/record.ts <format>. It opens the fixtures of the format
// before, uses them, and writes what this release stores. It needs PostgreSQL installed.
import {execFileSync} from 'node:child_process';
import {cpSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {startPostgres} from '../../benchmarks/server/postgres';
import {lastFill, planFill} from '../../diving';
import {
  editSettings,
  selectComputers,
  selectComputerState,
  startPush,
} from '../../store';
import {createVirtualLink, VirtualComputer} from '../../virtual';
import {samplesOf} from '../server/support/records';
import {startServer} from '../server/support/server';
import {createDisk} from '../support/memoryStore';
import {answerQuestions} from '../support/questions';
import {startPhone} from '../sync/phone';

const format = Number(process.argv[2]);
const [from, to] = [format - 1, format].map(each =>
  join(__dirname, String(each)),
);

/** Leaves some edits on the server, and others unsent. */
const editRecords = async phone => {
  const {byKind} = phone.app.state().records;
  const [gear] = Object.values(byKind.gear);
  const [profile] = Object.values(byKind.profile);
  await phone.save('gear', {id: gear.id, lastServiceAt: `2026-12-0${format}`});
  const {id} = await phone.save('dive', {
    sampleCount: 6,
    privacy: 'public',
    surfaceBar: 0.8,
    waterType: 'fresh',
  });
  await phone.save(
    'dive',
    {id, sampleCount: 7, samples: samplesOf(7)},
    {minor: true},
  );
  await phone.sync();
  await phone.idle();
  phone.offline = true;
  await phone.save('dive', {id, notes: 'Unsent', privacy: 'private'});
  await phone.save('profile', {
    id: profile.id,
    altitudeM: 100 * format,
    values: {...profile.values, gfLow: 33 + format},
  });
  await phone.idle();
};

/** Leaves a fill with one gas in doubt and one left behind, an undo and a pending edit. */
const pushFill = async ({app}, computer) => {
  const [deviceId] = Object.keys(app.state().records.byKind.device);
  const [profile] = Object.values(app.state().records.byKind.profile);
  computer.update({
    values: selectComputerState(app.state(), deviceId).contents.reading.values,
  });
  answerQuestions(app.store, () => true);
  const deviceIds = [deviceId];
  await app.run(startPush({kind: 'profile', profile, deviceIds}));
  const computers = selectComputers(app.state());
  const entries = {0: {analysis: {o2: 17.6, he: 45}}, 1: {carried: false}};
  const {fill} = planFill(lastFill(computers), entries, 60, computers);
  computer.faults = {ignoreKey: 'gas1.o2'};
  await app.run(startPush({kind: 'fill', fill, deviceIds}));
  await app.run(editSettings({deviceId, edits: {values: {gfHigh: 80}}}));
};

const main = async () => {
  const url = await startPostgres();
  execFileSync('psql', [
    '-q',
    '-v',
    'ON_ERROR_STOP=1',
    '-f',
    join(from, 'server.sql'),
    url,
  ]);
  const server = await startServer({env: {DATABASE_URL: url}});
  const photos = join(server.context.settings.DATA_DIR, 'photos');
  cpSync(join(from, 'photos'), photos, {recursive: true});

  const {token, databases} = JSON.parse(
    readFileSync(join(from, 'phone.json'), 'utf8'),
  );
  const disk = Object.assign(createDisk(), {token});
  for (const [name, rows] of Object.entries(databases)) {
    disk.databases.set(name, new Map(Object.entries(rows)));
  }
  const {user} = JSON.parse(databases.app.session);
  const computer = new VirtualComputer('handset');
  const link = createVirtualLink([computer]);
  const phone = await startPhone(server.address, {user, token}, {disk, link});
  await editRecords(phone);
  await pushFill(phone, computer);
  phone.app.store.stop();

  mkdirSync(to);
  cpSync(photos, join(to, 'photos'), {recursive: true});
  await server.close();
  const stored = [...disk.databases].map(([name, rows]) => [
    name,
    Object.fromEntries(rows),
  ]);
  writeFileSync(
    join(to, 'phone.json'),
    JSON.stringify({token, databases: Object.fromEntries(stored)}, null, 2),
  );
  const dump = execFileSync('pg_dump', [
    '--column-inserts',
    '--no-owner',
    '--no-privileges',
    url,
  ]);
  // PGlite takes neither psql's commands nor every setting of pg_dump's.
  const notPortable =
    /^(--|\\|SET (?!check_function)|SELECT pg_catalog\.set_config|$)/;
  const lines = String(dump)
    .split('\n')
    .filter(line => !notPortable.test(line));
  writeFileSync(join(to, 'server.sql'), `${lines.join('\n')}\n`);
};

main();
