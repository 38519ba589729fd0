import {sql} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {readdirSync} from 'node:fs';
import sharp from 'sharp';
import {accountRoutes, maxPhotoBytes} from '../../protocol/http';
import {grantSession} from '../../server/accounts/sessions';
import {runHousekeeping} from '../../server/housekeeping';
import {changeOf, deleteRecord, putRecord, upload} from './support/records';
import {formOf, jpeg, startServer} from './support/server';

const dayMs = 86_400_000;

let server;
let user;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  server.clock.aheadMs = 0;
  user = await server.addUser();
});
afterAll(() => server.close());

const isOnDisk = key =>
  readdirSync(server.context.settings.DATA_DIR, {recursive: true}).some(path =>
    path.includes(key),
  );

const daysLater = async days => {
  server.clock.aheadMs += days * dayMs;
  await runHousekeeping(server.context);
};

describe('a photo', () => {
  test('loses its GPS position, stands upright and is scaled to 2048 px', async () => {
    const taken = await sharp(await jpeg(3000, 1500))
      .withMetadata({orientation: 6})
      .withExifMerge({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '27/1 0/1 0/1'}})
      .toBuffer();
    expect((await sharp(taken).metadata()).exif).toBeDefined();
    const key = randomUUID();
    await user.backend.uploadPhoto(key, new Blob([taken]));
    const served = await sharp(
      await user.backend.downloadPhoto(key),
    ).metadata();
    expect(served).toMatchObject({width: 1024, height: 2048, format: 'jpeg'});
    expect(served.exif).toBeUndefined();
  });

  test('is not replaced by a second upload under its key', async () => {
    const key = await user.addPhoto();
    const before = await user.backend.downloadPhoto(key);
    await user.backend.uploadPhoto(key, new Blob([await jpeg(99, 99)]));
    expect(await user.backend.downloadPhoto(key)).toEqual(before);
  });

  test.each([
    ['text', async () => Buffer.from('no image'), 415, 'notAnImage'],
    [
      'an SVG',
      async () =>
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      415,
      'notAnImage',
    ],
    [
      'half a JPEG',
      async () => (await jpeg(900, 900)).subarray(0, 2000),
      415,
      'notAnImage',
    ],
    [
      'over 10 MB',
      async () => Buffer.alloc(maxPhotoBytes + 1),
      413,
      'tooLarge',
    ],
  ])('is refused if it is %s', async (_, bytes, status, error) => {
    const key = randomUUID();
    const {body, headers} = await formOf(await bytes());
    expect(
      await user.send('POST', `/media?key=${key}`, body, headers),
    ).toMatchObject({status, body: {error}});
    expect(isOnDisk(key)).toBe(false);
  });

  test('is asked for until it arrives, and its key is kept for its owner', async () => {
    const key = randomUUID();
    const change = changeOf(user, 'dive', {photoKeys: [key]});
    expect(await upload(user, change)).toMatchObject([{missingPhotos: [key]}]);
    const other = await server.addUser();
    await expect(other.addPhoto(key)).rejects.toThrow('notYourPhoto');
    await expect(putRecord(other, 'dive', {photoKeys: [key]})).rejects.toThrow(
      'notYourPhoto',
    );
    await user.addPhoto(key);
    expect(await upload(user, change)).toMatchObject([{missingPhotos: []}]);
  });

  test('goes with its dive, also if an edit had dropped it', async () => {
    const photoKeys = [await user.addPhoto(), await user.addPhoto()];
    const {id} = await putRecord(user, 'dive', {photoKeys});
    await putRecord(user, 'dive', {id, photoKeys: photoKeys.slice(1)});
    expect(photoKeys.map(isOnDisk)).toEqual([true, true]);
    await deleteRecord(user, 'dive', id);
    expect(photoKeys.map(isOnDisk)).toEqual([false, false]);
  });

  test('that nothing has used for 30 days is removed', async () => {
    const keys = [await user.addPhoto(), await user.addPhoto()];
    await putRecord(user, 'dive', {photoKeys: keys.slice(1)});
    await daysLater(29);
    expect(keys.map(isOnDisk)).toEqual([true, true]);
    await daysLater(2);
    expect(keys.map(isOnDisk)).toEqual([false, true]);
  });
});

describe('an account', () => {
  const tablesNaming = async id => {
    const {rows} = await server.db.execute(
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    const naming = [];
    for (const {tablename} of rows) {
      const found = await server.db.execute(
        sql`select 1 from ${sql.identifier(tablename)} t where t::text like ${`%${id}%`}`,
      );
      naming.push(...found.rows.slice(0, 1).map(() => tablename));
    }
    return naming;
  };

  test('is shut at once by deletion, and the purge leaves no row or file', async () => {
    const bystander = await server.addUser();
    const spared = await bystander.addPhoto();
    const second = server.clientWith(
      (await grantSession(server.context, user.id)).token,
    );
    const key = await user.addPhoto();
    const dive = {privacy: 'public', photoKeys: [key], sampleCount: 5};
    await putRecord(user, 'dive', dive);
    await putRecord(user, 'device');
    expect((await server.guest.send('GET', `/media/${key}`)).status).toBe(200);
    expect(await tablesNaming(user.id)).toContain('dive_samples');

    await user.call(accountRoutes.deleteAccount);
    expect((await second.send('GET', '/changes')).status).toBe(401);
    expect((await server.guest.send('GET', `/media/${key}`)).status).toBe(404);

    await daysLater(0);
    expect(await tablesNaming(user.id)).toEqual([]);
    expect([key, spared].map(isOnDisk)).toEqual([false, true]);
  });

  test('has its tokens stored only as hashes', async () => {
    expect(await tablesNaming(user.id)).toContain('sessions');
    expect(await tablesNaming(user.token)).toEqual([]);
  });

  test('stays signed in while it is used, and not after a year unused', async () => {
    const statuses = [];
    for (const days of [300, 300, 366]) {
      server.clock.aheadMs += days * dayMs;
      statuses.push((await user.send('GET', '/changes')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  test('signs out one phone and not the other', async () => {
    const second = server.clientWith(
      (await grantSession(server.context, user.id)).token,
    );
    await user.call(accountRoutes.signOut);
    expect((await user.send('GET', '/changes')).status).toBe(401);
    expect((await second.send('GET', '/changes')).status).toBe(200);
  });
});
