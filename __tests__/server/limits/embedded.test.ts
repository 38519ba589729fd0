import {sql} from 'drizzle-orm';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {notify} from '../../../server/database';
import {startServer} from '../support/server';
import {until} from './support';

jest.setTimeout(180_000);

let folder, server;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'dive-embedded-'));
  server = await startServer({place: {folder}});
}, 180_000);
afterAll(async () => {
  await server.close();
  rmSync(folder, {recursive: true});
});

const run = async text => (await server.db.execute(sql.raw(text))).rows[0];

const logSinceCheckpoint =
  'select pg_current_wal_insert_lsn() - redo_lsn as bytes from pg_control_checkpoint()';

test('rewriting 18 MB eight times leaves neither the table nor the log that large', async () => {
  const notes = `(select string_agg(md5(random()::text), '') from generate_series(id, id + 599))`;
  await run(
    `create table notes as select id, ${notes} as text from generate_series(1, 1000) id`,
  );
  const size = async () =>
    Number((await run(`select pg_table_size('notes') as bytes`)).bytes);
  const first = await size();
  for (let round = 0; round < 8; round++) {
    await run(`update notes set text = reverse(text)`);
    await until(
      async () => Number((await run(logSinceCheckpoint)).bytes) <= 2 ** 24,
    );
  }
  expect(await size()).toBeLessThan(4.5 * first);
  // Files of 16 MB, and two folders.
  expect(readdirSync(join(folder, 'pg_wal')).length).toBeLessThanOrEqual(8);
});

test('/health answers while a transaction holds the database, until that has lasted 10 s', async () => {
  const health = () => server.guest.send('GET', '/health');
  await server.db.transaction(async () => {
    expect((await health()).status).toBe(200);
    server.clock.aheadMs += 11_000;
    expect(await health()).toMatchObject({
      status: 503,
      body: {detail: 'The database does not answer'},
    });
  });
  await until(async () => (await health()).status === 200);
});

test('a database that stops, even as a transaction begins, starts again and is still heard', async () => {
  const heard = [];
  await server.context.listen('news', payload => heard.push(payload));
  const pool = server.db.$client;
  pool.once('acquire', client =>
    client.query('set exit_on_error = on; select 1 / 0').catch(() => {}),
  );
  await expect(server.db.transaction(async () => {})).rejects.toThrow('begin');
  await notify(server.db, 'news', 'back');
  expect(heard).toEqual(['back']);
});
