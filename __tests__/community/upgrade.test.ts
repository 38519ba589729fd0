import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {peopleRoutes} from '../../protocol/http';
import {restoreDump} from '../formats/dump';
import {startServer} from '../server/support/server';
import {feedIds} from './support';

test('a format 2 server shows its hidden news again, and totals the dives that it holds', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'dive-format-'));
  const place = {folder: join(folder, 'database')};
  const old = await restoreDump('2', place.folder);
  const {
    rows: [news],
  } = await old.query(`
    insert into public.posts (id, seq, kind, text, hidden, created_at)
    values (gen_random_uuid(), 1000, 'news', 'A recall', true, now()) returning id`);
  const {rows: shared} = await old.query(
    `select * from public.dives where privacy = 'public'`,
  );
  await old.close();

  const server = await startServer({place});
  try {
    expect(await feedIds(server.guest, 'news')).toContain(news.id);
    const reader = await server.addUser();
    const {figures} = await reader.call(peopleRoutes.person, {
      params: {id: shared[0].owner_id},
    });
    expect(figures).toMatchObject({
      dives: 2,
      bottomSec: shared[0].duration_sec + shared[1].duration_sec,
    });
  } finally {
    await server.close();
    rmSync(folder, {recursive: true});
  }
});
