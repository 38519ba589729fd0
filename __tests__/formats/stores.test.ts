// Each numbered folder holds what that format stores. Later releases must open it unchanged.
import {sql} from 'drizzle-orm';
import {cpSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {benefitRoutes, postRoutes} from '../../protocol/http';
import {readDiveSamples, selectComputerState, selectQueue} from '../../store';
import {pullAll} from '../server/support/records';
import {startServer} from '../server/support/server';
import {startApp} from '../support/app';
import {createDisk} from '../support/memoryStore';
import {startPhone} from '../sync/phone';
import {restoreDump} from './dump';

const formats = [
  {
    format: '1',
    dives: 3,
    tables: 21,
    unsent: ['dive', 'account'],
    computer: ({address, reading, readAt, undo}) => ({
      address,
      damaged: false,
      contents: {
        reading,
        readAt,
        setup: {profile: {name: 'Trimix'}, plannedDepthM: 60},
        edits: {values: {gfHigh: 75}},
        undo: {before: {'gas1.o2': undo.values['gas1.o2']}},
      },
    }),
  },
  {
    format: '2',
    dives: 4,
    tables: 23,
    unsent: ['profile', 'dive'],
    computer: ({
      lastPush,
      contents: {setup, undo, ...contents},
      ...stored
    }) => ({
      ...stored,
      results: [lastPush],
      contents: {
        ...contents,
        setup: {...setup, profile: {name: setup.profile.name}},
        undo: {before: undo.before, expected: undo.meant, after: undo.after},
      },
    }),
  },
  {
    format: '3',
    dives: 5,
    tables: 24,
    unsent: ['profile', 'dive'],
    computer: stored => stored,
  },
];

describe.each(formats)('format $format', holds => {
  const fixtures = join(__dirname, holds.format);
  const read = name => readFileSync(join(fixtures, name), 'utf8');
  const {token, databases} = JSON.parse(read('phone.json'));
  const {user} = JSON.parse(databases.app.session);
  const rows = databases[`account-${user.id}`];
  const dump = read('server.sql');

  const storedUnder = prefix =>
    Object.entries(rows)
      .filter(([key]) => key.startsWith(`${prefix}/`))
      .map(([key, text]) => [key.slice(prefix.length + 1), JSON.parse(text)]);

  const oldDisk = () => {
    const disk = Object.assign(createDisk(), {token});
    for (const [name, entries] of Object.entries(databases)) {
      disk.databases.set(name, new Map(Object.entries(entries)));
    }
    return disk;
  };

  const expectWholeLogbook = async app => {
    const {byKind, unreadable} = app.state().records;
    expect(unreadable).toEqual([]);
    const counts = {dive: holds.dives, gear: 1, profile: 1, device: 1};
    for (const [kind, count] of Object.entries(counts)) {
      const live = storedUnder(kind).filter(([, {record}]) => record);
      expect(Object.keys(byKind[kind])).toHaveLength(count);
      live.forEach(([id, {record}]) =>
        // Sending an edit may move its time on.
        expect(byKind[kind][id]).toMatchObject({
          ...record,
          updatedAt: expect.any(String),
        }),
      );
    }
    expect(storedUnder('samples')).toHaveLength(holds.dives - 1);
    for (const [id, samples] of storedUnder('samples')) {
      expect(await app.run(readDiveSamples(id))).toEqual(samples);
    }
  };

  test('a phone’s store opens whole, signed in, with its unsent edits', async () => {
    const app = await startApp({disk: oldDisk(), user});
    await expectWholeLogbook(app);
    expect(app.state().session).toMatchObject({user, units: 'imperial'});
    expect(app.backend.token()).toBe(token);
    expect(selectQueue(app.state()).map(({kind}) => kind)).toEqual(
      holds.unsent,
    );
    const [[deviceId, stored]] = storedUnder('computer');
    expect(selectComputerState(app.state(), deviceId)).toMatchObject(
      holds.computer(stored),
    );
    expect([app.state().notices, app.crashes]).toEqual([[], []]);
  });

  describe('a server’s dump', () => {
    let folder;
    let server;
    beforeAll(async () => {
      folder = mkdtempSync(join(tmpdir(), 'dive-format-'));
      const old = await restoreDump(holds.format, join(folder, 'database'));
      await old.close();
      server = await startServer({place: {folder: join(folder, 'database')}});
      const photos = join(server.context.settings.DATA_DIR, 'photos');
      cpSync(join(fixtures, 'photos'), photos, {recursive: true});
    });
    afterAll(async () => {
      await server.close();
      rmSync(folder, {recursive: true});
    });

    test('keeps every row through the migrations', async () => {
      const inserts = [...dump.matchAll(/^INSERT INTO public\.(\w+)/gm)];
      const tables = inserts.map(([, table]) => table);
      expect(new Set(tables).size).toBe(holds.tables);
      for (const table of new Set(tables)) {
        const held = await server.db.execute(
          sql`select 1 from ${sql.identifier(table)}`,
        );
        expect(held.rows.length).toBeGreaterThanOrEqual(
          tables.filter(each => each === table).length,
        );
      }
    });

    test('serves its post, photo, warranty, offer and ticket', async () => {
      const {items} = await server.guest.call(postRoutes.feed, {
        query: {tab: 'global'},
      });
      expect(items).toMatchObject([
        {text: 'A calm dive', likeCount: 1, commentCount: 1},
      ]);
      const photo = await server.guest.backend.downloadPhoto(
        items[0].photoKeys[0],
      );
      expect([...photo.slice(0, 2)]).toEqual([0xff, 0xd8]);
      const owner = server.clientWith(token);
      expect(await owner.call(benefitRoutes.benefits)).toMatchObject({
        registrations: [{model: 'handset'}],
        offers: [{title: 'Sample offer'}],
      });
      expect(
        await owner.call(benefitRoutes.tickets, {query: {}}),
      ).toMatchObject({
        items: [{priority: true}],
      });
    });

    test('takes the old phone’s edits, and gives a new phone the whole logbook', async () => {
      await startPhone(server.address, {user, token}, {disk: oldDisk()});
      const fresh = await startPhone(server.address, {user, token});
      await expectWholeLogbook(fresh.app);
      expect(fresh.app.state().session.units).toBe('imperial');
      const versions = await pullAll(server.clientWith(token));
      expect(versions.filter(({record}) => !record)).toHaveLength(1);
    });
  });
});
