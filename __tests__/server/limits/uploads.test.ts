import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {request} from 'node:http';
import sharp from 'sharp';
import {z} from 'zod';
import {maxPhotoBytes} from '../../../protocol/http';
import {parseInput} from '../../../server/http/input';
import {changeOf, deleteRecord, putRecord, upload} from '../support/records';
import {jpeg, startServer} from '../support/server';
import {postPhoto, until} from './support';

let server, user;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  user = await server.addUser();
});
afterAll(() => server.close());

const send = (bytes, options = {}, sender = user) =>
  postPhoto(server.address, sender.token, bytes, options);

describe('a photo', () => {
  test.each([
    [maxPhotoBytes, 200],
    [maxPhotoBytes + 1, 413],
    [12_000_000, 413],
    [15_000_000, 413],
  ])('padded to %d bytes gets %d, however it arrives', async (size, status) => {
    const padded = Buffer.concat([await jpeg()], size);
    const statuses = [];
    for (const chunked of [false, true, false, true, true, true]) {
      statuses.push((await send(padded, {chunked})).status);
    }
    expect(statuses).toEqual(Array(6).fill(status));
  });

  const blank = (width, height) =>
    sharp({create: {width, height, channels: 3, background: 'teal'}});

  test.each([
    [
      'an interlaced PNG of 17 megapixels',
      () => blank(4200, 4100).png({progressive: true}),
      /16 megapixels.*interlaced/,
    ],
    [
      'a progressive JPEG of 17 megapixels',
      () => blank(4200, 4100).jpeg({progressive: true}),
      /16 megapixels.*progressive/,
    ],
    [
      'a JPEG of 51 megapixels',
      () => blank(7200, 7100).jpeg(),
      /50 megapixels/,
    ],
    [
      'a strip 17,000 pixels long',
      () => blank(17_000, 2).png(),
      /16384 pixels/,
    ],
  ])('is too large as %s', async (_, image, cause) => {
    expect(await send(await image().toBuffer())).toEqual({
      status: 413,
      error: 'tooLarge',
      detail: expect.stringMatching(cause),
    });
  });

  test('is decoded alone, however many arrive together', async () => {
    const photo = await jpeg(2048, 1536);
    let [running, most] = [0, 0];
    const {toBuffer} = sharp.prototype;
    const spy = jest
      .spyOn(sharp.prototype, 'toBuffer')
      .mockImplementation(function () {
        most = Math.max(most, ++running);
        return toBuffer.call(this).finally(() => running--);
      });
    const replies = await Promise.all(
      Array.from({length: 6}, () => send(photo)),
    );
    spy.mockRestore();
    expect([most, ...replies.map(({status}) => status)]).toEqual([
      1,
      ...Array(6).fill(200),
    ]);
  });
});

test('unfinished uploads are bounded for an account and in all, and hold up no deletion', async () => {
  const begin = async sender => {
    const unfinished = request(`${server.address}/media?key=${randomUUID()}`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${sender.token}`,
        'content-type': 'multipart/form-data; boundary=b',
        'content-length': maxPhotoBytes,
      },
    }).on('error', () => {});
    unfinished.write('--b\r\n');
    const [incoming] = await once(server.app.server, 'request');
    await once(incoming, 'resume');
    return unfinished;
  };
  const large = Buffer.concat([await jpeg()], 8_000_000);
  const refusalFor = async sender =>
    (await send(large, {}, sender)).detail ?? '';
  const dive = await putRecord(user, 'dive');
  const open = [await begin(user), await begin(user), await begin(user)];
  expect(await refusalFor(user)).toMatch(/from one account/);
  for (let count = 0; count < 6; count++) {
    open.push(await begin(await server.addUser()));
  }
  const other = await server.addUser();
  expect(await refusalFor(other)).toMatch(/on this server/);
  expect(await deleteRecord(user, 'dive', dive.id)).toMatchObject([
    {outcome: 'stored'},
  ]);

  open.forEach(unfinished => unfinished.destroy());
  await until(async () => (await refusalFor(user)) === '');
});

describe('a batch', () => {
  const put = text =>
    user.send('PUT', '/dives', text, {'content-type': 'application/json'});

  test('of 100 dives with 50,000 samples and 30 tagged photos each is taken', async () => {
    const changes = Array.from({length: 100}, () => {
      const photoKeys = Array.from({length: 30}, () => randomUUID());
      const tags = photoKeys.map(key => [key, {species: 'Manta', rig: 'Wide'}]);
      const gases = Array(20).fill({o2: 32, he: 0, role: 'bottom'});
      return changeOf(user, 'dive', {
        sampleCount: 500,
        photoKeys,
        photoTags: Object.fromEntries(tags),
        gases,
      });
    });
    expect(await upload(user, ...changes)).toHaveLength(100);
  });

  test.each([
    [
      'a million empty changes',
      `{"changes":[${'{},'.repeat(1e6)}{}]}`,
      /values/,
    ],
    ['60,000 fields', `[${'{"a":1},'.repeat(60_000)}1]`, /50000 fields/],
    [
      '1,001 fields together',
      JSON.stringify({...Array(1001).fill(0)}),
      /one object/,
    ],
  ])('of %s is too large', async (_, text, cause) => {
    expect(await put(text)).toMatchObject({
      status: 413,
      body: {detail: expect.stringMatching(cause)},
    });
  });

  test('of 400,000 wrong samples is refused at the first', async () => {
    const samples = Array(10_000).fill(0);
    const changes = Array.from({length: 40}, () => ({
      ...changeOf(user, 'dive', {}),
      samples,
    }));
    expect(await put(JSON.stringify({changes}))).toMatchObject({
      status: 400,
      body: {detail: expect.stringContaining('changes.0.samples.0:')},
    });
  });

  test('is checked no further than its first fault', () => {
    const isSound = jest.fn(() => false);
    const schema = z.array(z.custom(isSound));
    expect(() => parseInput('body', schema, [1, 2, 3])).toThrow('badRequest');
    expect(isSound).toHaveBeenCalledTimes(1);
  });

  test('may be 16 levels deep, and no more', () => {
    const nested = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
    expect(parseInput('body', z.unknown(), nested(16))).toEqual(nested(16));
    expect(() => parseInput('body', z.unknown(), nested(17))).toThrow(
      'badRequest',
    );
  });
});
