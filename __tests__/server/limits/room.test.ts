import {sql} from 'drizzle-orm';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import {accountRoutes, postRoutes, syncRoutes} from '../../../protocol/http';
import {runHousekeeping} from '../../../server/housekeeping';
import {megabyte} from '../../../server/storage/disk';
import {usageOf} from '../../../server/storage/usage';
import {addSpot, openTicket, publish, report} from '../../community/support';
import {startPhone} from '../../sync/phone';
import {createPasskey, enrol} from '../support/passkey';
import {
  changeOf,
  deleteRecord,
  pullAll,
  putRecord,
  upload,
} from '../support/records';
import {jpeg, startServer} from '../support/server';
import {noise} from './support';

let mockFreeBytes;
jest.mock('node:fs/promises', () => ({
  ...jest.requireActual('node:fs/promises'),
  statfs: async () => ({bavail: mockFreeBytes, bsize: 1}),
}));

const origin = 'https://dives.example';

let server, user, passkey, publicDive, privateDive, post;
beforeAll(async () => {
  server = await startServer({
    env: {
      ACCOUNT_DATA_MB: '1',
      ACCOUNT_PHOTOS_MB: '1',
      PUBLIC_URL: origin,
      LOG_LEVEL: 'silent',
    },
  });
});
beforeEach(async () => {
  setFreeMb(10_000);
  passkey = createPasskey(origin);
  const account = await enrol(server.address, passkey);
  user = {...account, ...server.clientWith(account.token)};
  const photoKeys = [await user.addPhoto(), await user.addPhoto()];
  publicDive = await putRecord(user, 'dive', {privacy: 'public', photoKeys});
  privateDive = await putRecord(user, 'dive', {sampleCount: 5});
  post = await publish(user);
});
afterAll(() => server.close());

const setFreeMb = free => (mockFreeBytes = free * megabyte);
const usage = () => usageOf(server.db, user.id);
const addLongDive = () => putRecord(user, 'dive', {notes: noise(20_000)});
const isOnDisk = key =>
  readdirSync(server.context.settings.DATA_DIR, {recursive: true}).some(path =>
    path.includes(key),
  );

/** Repeats a write until it is refused. */
const fill = async write => {
  for (let count = 0; count < 100; count++) {
    const failure = await write().then(
      () => null,
      error => error.message,
    );
    if (failure) {
      return {count, failure};
    }
  }
};

const goFarOverQuota = () =>
  upload(
    user,
    ...Array.from({length: 70}, () =>
      changeOf(user, 'dive', {notes: noise(20_000)}),
    ),
  );

describe.each([
  ['far over the quota', goFarOverQuota, 'quotaExceeded'],
  ['on a nearly full disk', () => setFreeMb(200), 'serverFull'],
])('%s', (_, useUpRoom, code) => {
  beforeEach(async () => {
    await useUpRoom();
  });

  test('nothing more is stored, and all can still be read', async () => {
    const before = await pullAll(user);
    const narrowed = changeOf(user, 'dive', {
      ...publicDive,
      privacy: 'private',
    });
    for (const write of [
      () => putRecord(user, 'dive'),
      () => putRecord(user, 'gear'),
      () => putRecord(user, 'dive', {...privateDive, notes: 'Longer'}),
      () => putRecord(user, 'dive', {...privateDive, privacy: 'public'}),
      () => upload(user, narrowed, changeOf(user, 'dive', {})),
      () => deleteRecord(user, 'dive', randomUUID()),
      () => user.addPhoto(),
      () => publish(user),
      () => addSpot(user),
    ]) {
      await expect(write()).rejects.toThrow(code);
    }
    expect(await pullAll(user)).toEqual(before);
    const body = {diveIds: [privateDive.id]};
    expect(
      (await user.call(syncRoutes.pullSamples, {body}))[privateDive.id],
    ).toHaveLength(5);
  });

  test('a diver can still take back a photo, hide a dive, delete and report', async () => {
    const [kept, dropped] = publicDive.photoKeys;
    const guestGets = async key =>
      (await server.guest.send('GET', `/media/${key}`)).status;
    await user.addPhoto(kept);
    await putRecord(user, 'dive', {...publicDive, photoKeys: [kept]});
    expect([await guestGets(kept), await guestGets(dropped)]).toEqual([
      200, 404,
    ]);
    await putRecord(user, 'dive', {
      ...publicDive,
      photoKeys: [kept],
      privacy: 'followers',
    });
    expect(await guestGets(kept)).toBe(404);
    await deleteRecord(user, 'dive', publicDive.id);
    expect(isOnDisk(kept)).toBe(false);
    await report(user, post.id);
    await user.call(postRoutes.removePost, {params: post});
  });

  test('a phone’s new dive waits, and holds up neither its narrower privacy nor its deletion', async () => {
    const phone = await startPhone(server.address, user);
    phone.offline = true;
    const added = await phone.save('dive');
    await phone.save('dive', {
      id: publicDive.id,
      privacy: 'private',
      notes: 'Longer',
    });
    await phone.delete('dive', privateDive.id);
    await phone.idle();
    phone.offline = false;
    phone.sync();
    await phone.idle();
    const held = new Map(
      (await pullAll(user)).map(({id, record}) => [id, record]),
    );
    expect(held.get(publicDive.id).privacy).toBe('private');
    expect([held.get(privateDive.id), held.has(added.id)]).toEqual([
      null,
      false,
    ]);
    expect(phone.app.state().sync.failure).toBe(code);
    phone.app.store.stop();
  });

  test('a diver can still sign out, sign in and delete the account', async () => {
    await user.call(accountRoutes.signOut);
    const {challenge, options} = await server.guest.call(
      accountRoutes.challenge,
      {body: {purpose: 'passkey'}},
    );
    const {token} = await server.guest.call(accountRoutes.signInWithPasskey, {
      body: {challenge, credential: passkey.get(options)},
    });
    await server.clientWith(token).call(accountRoutes.deleteAccount);
    await runHousekeeping(server.context);
    expect(await usage()).toEqual({dataBytes: 0, photoBytes: 0});
    expect(publicDive.photoKeys.some(isOnDisk)).toBe(false);
  });
});

describe('the quota', () => {
  test('takes about its size in notes, then only edits, and dives again after a deletion', async () => {
    const first = await addLongDive();
    expect(await fill(addLongDive)).toEqual({
      count: expect.closeTo(48, -0.8),
      failure: 'quotaExceeded',
    });
    await putRecord(user, 'dive', {...privateDive, notes: 'Corrected'});
    await putRecord(await server.addUser(), 'dive');
    await deleteRecord(user, 'dive', first.id);
    await addLongDive();
  });

  test('of photos, when full, stops no dive, and a deleted dive gives its photos’ room back', async () => {
    const photo = new Blob([await jpeg(2048, 2048)]);
    const photoKeys = [];
    const addPhoto = async () => {
      const key = randomUUID();
      await user.backend.uploadPhoto(key, photo);
      photoKeys.push(key);
    };
    expect((await fill(addPhoto)).failure).toBe('quotaExceeded');
    const {id} = await putRecord(user, 'dive', {
      photoKeys: photoKeys.slice(0, 2),
    });
    await deleteRecord(user, 'dive', id);
    await addPhoto();
  });

  test('counts the photos of a format 1 server, once housekeeping has measured them', async () => {
    const [key] = publicDive.photoKeys;
    await server.db.execute(
      sql`update media set bytes = null where owner_id = ${user.id}`,
    );
    expect((await usage()).photoBytes).toBe(0);
    await runHousekeeping(server.context);
    expect((await usage()).photoBytes).toBe(
      2 * (await user.backend.downloadPhoto(key)).length,
    );
  });

  test('equals a recount after any run of writes, and is read from a few rows', async () => {
    const owners = {
      records: 'owner_id',
      dive_samples: 'owner_id',
      media: 'owner_id',
      tickets: 'owner_id',
      posts: 'author_id',
      comments: 'author_id',
      spots: 'created_by',
    };
    const recount = () =>
      server.db.transaction(async db => {
        await db.execute(sql`set local timezone = 'UTC'`);
        const counted = {dataBytes: 0, photoBytes: 0};
        for (const [table, owner] of Object.entries(owners)) {
          const {rows} = await db.execute(
            sql.raw(
              `select t::text as row, * from ${table} t where ${owner} = '${user.id}'`,
            ),
          );
          for (const {row, bytes = 0, trashed} of rows) {
            counted.dataBytes += 100 + Buffer.byteLength(row);
            counted.photoBytes += trashed ? 0 : bytes;
          }
        }
        return counted;
      });
    const dives = [randomUUID(), randomUUID(), randomUUID()];
    const posts = [post.id, randomUUID()];
    const actions = [
      size =>
        putRecord(user, 'dive', {
          id: dives[size % 3],
          notes: '🐢'.repeat(size),
          sampleCount: size,
        }),
      async size =>
        putRecord(user, 'dive', {
          id: dives[size % 3],
          photoKeys: [await user.addPhoto(), randomUUID()],
        }),
      size =>
        deleteRecord(user, 'dive', dives.splice(size % 3, 1, randomUUID())[0]),
      size => publish(user, {id: posts[size % 2], text: 'x'.repeat(size)}),
      size =>
        user.call(postRoutes.comment, {
          params: {id: posts[size % 2]},
          body: {id: randomUUID(), text: 'Thanks'},
        }),
      size => user.call(postRoutes.removePost, {params: {id: posts[size % 2]}}),
      () => addSpot(user, {name: noise(20), lat: 80 * Math.random()}),
      () => openTicket(user),
    ];
    const step = fc.tuple(
      fc.constantFrom(...actions),
      fc.integer({min: 1, max: 200}),
    );
    for (const steps of fc.sample(
      fc.array(step, {minLength: 4, maxLength: 4}),
      {seed: 14, numRuns: 25},
    )) {
      await Promise.all(
        steps.map(([act, size]) =>
          act(size).catch(error => expect(error.message).toBe('postGone')),
        ),
      );
      expect(await usage()).toEqual(await recount());
    }
    const {rows} = await server.db.execute(
      sql`select 1 from storage_usage where owner_id = ${user.id}`,
    );
    expect(rows.length).toBeLessThanOrEqual(20);
  });
});

describe('a nearly full disk', () => {
  test('is logged once, and takes writes again as soon as it has room', async () => {
    const logged = jest.spyOn(server.context.log, 'error');
    setFreeMb(255);
    await expect(addLongDive()).rejects.toThrow('serverFull');
    await expect(addLongDive()).rejects.toThrow('serverFull');
    expect((await server.guest.send('GET', '/health')).status).toBe(200);
    setFreeMb(257);
    await addLongDive();
    expect(logged.mock.calls).toEqual([
      [
        {freeMb: 255, DISK_RESERVE_MB: 256},
        expect.stringContaining('nearly full'),
      ],
    ]);
  });

  const ifEmbedded = process.env.TEST_DATABASE_URL ? test.skip : test;

  ifEmbedded(
    'keeps its last quarter of the reserve from even a deletion',
    async () => {
      setFreeMb(63);
      await expect(deleteRecord(user, 'dive', publicDive.id)).rejects.toThrow(
        'serverFull',
      );
      expect(await pullAll(user)).toHaveLength(2);
    },
  );

  ifEmbedded(
    'purges a deleted account’s photos, and its rows only once their log fits',
    async () => {
      await goFarOverQuota();
      setFreeMb(65);
      await user.call(accountRoutes.deleteAccount);
      await runHousekeeping(server.context);
      expect(publicDive.photoKeys.some(isOnDisk)).toBe(false);
      expect((await usage()).dataBytes).toBeGreaterThan(megabyte);
      setFreeMb(70);
      await runHousekeeping(server.context);
      expect((await usage()).dataBytes).toBe(0);
    },
  );
});
