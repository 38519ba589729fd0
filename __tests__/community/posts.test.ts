import {randomUUID} from 'node:crypto';
import {makerRoutes, peopleRoutes, postRoutes} from '../../protocol/http';
import {deleteRecord, putRecord} from '../server/support/records';
import {startServer} from '../server/support/server';
import {addSpot, feedIds, follow, publish, read} from './support';

let server, author, reader;
let queries = 0;
beforeAll(async () => {
  server = await startServer({logger: {logQuery: () => queries++}});
}, 60_000);
beforeEach(async () => {
  author = await server.addUser({displayName: 'Author'});
  reader = await server.addUser();
});
afterAll(() => server.close());

const walk = async (user, query) => {
  const ids = [];
  let cursor;
  do {
    const page = await user.call(postRoutes.feed, {query: {...query, cursor}});
    ids.push(...page.items.map(post => post.id));
    cursor = page.next;
  } while (cursor);
  return ids;
};

describe('the feed', () => {
  test('each tab holds its own posts, newest first', async () => {
    const spot = await addSpot(author);
    const story = await publish(author);
    const atSpot = await publish(reader, {spotId: spot.id});
    const news = {id: randomUUID(), text: 'New firmware'};
    await server.maker.call(makerRoutes.news, {body: news});
    await follow(reader, author);

    expect((await feedIds(server.guest)).slice(0, 3)).toEqual([
      news.id,
      atSpot.id,
      story.id,
    ]);
    expect(await feedIds(reader, 'following')).toEqual([story.id]);
    expect(await feedIds(reader, 'spots')).toEqual([atSpot.id]);
    expect(await feedIds(reader, 'news')).toEqual([news.id]);
    expect(await read(reader, news)).toMatchObject({
      author: null,
      spot: null,
      dive: null,
    });

    await follow(reader, author, false);
    expect(await feedIds(reader, 'following')).toEqual([]);
  });

  test('Following misses no post, whatever the page size and however unevenly people write', async () => {
    const writers = [];
    for (let count = 0; count < 6; count++) {
      writers.push(await server.addUser());
      await follow(reader, writers[count]);
    }
    const written = [];
    for (const writer of [0, 1, 2, 2, 2, 2, 3, 0, 4, 5, 5, 1, 5, 3, 3, 3, 0]) {
      written.unshift((await publish(writers[writer])).id);
      await publish(author);
    }
    for (const limit of [1, 2, 3, 5, 17]) {
      expect(await walk(reader, {tab: 'following', limit})).toEqual(written);
    }
  });

  test('a post that is written between two pages repeats nothing', async () => {
    const older = await publish(author);
    await publish(author);
    const {next: cursor} = await reader.call(postRoutes.feed, {
      query: {limit: 1},
    });
    await publish(author);
    const {items} = await reader.call(postRoutes.feed, {
      query: {limit: 1, cursor},
    });
    expect(items[0].id).toBe(older.id);
  });

  test('a page of 50 posts costs as many queries as a page of one', async () => {
    const dive = await putRecord(author, 'dive', {privacy: 'public'});
    const spot = await addSpot(author);
    for (let count = 0; count < 50; count++) {
      await publish(author, {diveId: dive.id, spotId: spot.id});
    }
    const cost = async limit => {
      queries = 0;
      const {items} = await reader.call(postRoutes.feed, {query: {limit}});
      expect(items).toHaveLength(limit);
      return queries;
    };
    expect([await cost(1), await cost(50)]).toEqual([2, 2]);
  });

  test.each([
    'tab=friends',
    'cursor=1;drop',
    'cursor=-1',
    'limit=51',
    'limit=0',
  ])('refuses ?%s and names the field', async query => {
    const {status, body} = await reader.send('GET', `/feed?${query}`);
    expect(status).toBe(400);
    expect(body.detail).toContain(`query.${query.split('=')[0]}`);
  });
});

describe('writing a post', () => {
  const refusal = async (fields, user = author) =>
    (
      await user.send('POST', '/posts', {
        id: randomUUID(),
        text: 'Text',
        ...fields,
      })
    ).body;

  test('markup, quotes and emoji come back as they were typed', async () => {
    const text = `<img src=x> **'; -- $1 \\ {a,b} 🐢 바다`;
    expect((await read(server.guest, await publish(author, {text}))).text).toBe(
      text,
    );
  });

  test('sending it twice makes one post, and nobody else can take its id', async () => {
    const {id} = await publish(author);
    await publish(author, {id});
    expect((await feedIds(reader)).filter(other => other === id)).toHaveLength(
      1,
    );
    expect((await refusal({id}, reader)).detail).toMatch(/in use/);
  });

  test('ten photos fit, and an eleventh or an overlong text is named', async () => {
    const photoKeys = await Promise.all(
      Array.from({length: 10}, () => author.addPhoto()),
    );
    expect(
      (await publish(author, {photoKeys, text: 'x'.repeat(5000)})).photoKeys,
    ).toEqual(photoKeys);
    expect(
      (await refusal({photoKeys: [...photoKeys, randomUUID()]})).detail,
    ).toMatch(/more than 10 photos/);
    expect((await refusal({text: 'x'.repeat(5001)})).detail).toMatch(
      /longer than 5000/,
    );
  });

  test('what can’t be published says why, and leaves no post', async () => {
    const before = await feedIds(reader);
    const spot = await addSpot(author);
    const shop = await server.addUser({accountType: 'shop'});
    expect((await refusal({text: ' \n'})).error).toBe('postEmpty');
    expect((await refusal({kind: 'news'})).error).toBe('badRequest');
    expect((await refusal({achievement: 'dives9000'})).error).toBe(
      'badRequest',
    );
    expect((await refusal({spotId: randomUUID()})).error).toBe('spotGone');
    expect((await refusal({kind: 'spot', spotId: spot.id})).error).toBe(
      'shopsOnly',
    );
    expect((await refusal({kind: 'spot'}, shop)).error).toBe('spotNeeded');
    expect((await refusal({photoKeys: [await reader.addPhoto()]})).error).toBe(
      'notYourPhoto',
    );
    expect(
      (await refusal({diveId: (await putRecord(author, 'dive')).id})).error,
    ).toBe('divePrivate');
    expect(await feedIds(reader)).toEqual(before);
  });

  test('deleting a dive unlinks it and takes its photos off the post', async () => {
    const [ofDive, ofPost] = [await author.addPhoto(), await author.addPhoto()];
    const dive = await putRecord(author, 'dive', {
      privacy: 'public',
      photoKeys: [ofDive],
    });
    const post = await publish(author, {
      diveId: dive.id,
      photoKeys: [ofDive, ofPost],
    });
    expect(post.dive.id).toBe(dive.id);
    await deleteRecord(author, 'dive', dive.id);
    expect(await read(reader, post)).toMatchObject({
      dive: null,
      photoKeys: [ofPost],
      text: post.text,
    });
  });

  test('deleting a post takes its photos, and leaves its dive', async () => {
    const key = await author.addPhoto();
    const dive = await putRecord(author, 'dive', {privacy: 'public'});
    const post = await publish(author, {photoKeys: [key], diveId: dive.id});
    await author.call(postRoutes.removePost, {params: post});
    await expect(read(author, post)).rejects.toThrow('postGone');
    expect((await author.send('GET', `/media/${key}`)).status).toBe(404);
    expect(
      (await reader.call(peopleRoutes.person, {params: author})).figures.dives,
    ).toBe(1);
  });
});
