import {randomUUID} from 'node:crypto';
import {makerRoutes, postRoutes} from '../../protocol/http';
import {startServer} from '../server/support/server';
import {
  addSpot,
  comment,
  feedIds,
  follow,
  hide,
  like,
  publish,
  read,
  report,
  shopBody,
} from './support';

let server, author, reader;
beforeAll(async () => {
  server = await startServer();
}, 60_000);
afterAll(() => server.close());
beforeEach(async () => {
  [author, reader] = [
    await server.addUser({displayName: 'Author'}),
    await server.addUser(),
  ];
});

describe('likes and comments', () => {
  test('liking twice counts once, also at the same moment', async () => {
    const post = await publish(author);
    await Promise.all([
      like(reader, post),
      like(reader, post),
      like(author, post),
      like(reader, post),
    ]);
    expect(await read(reader, post)).toMatchObject({likeCount: 2, liked: true});
    await Promise.all([like(reader, post, false), like(reader, post, false)]);
    expect(await read(reader, post)).toMatchObject({
      likeCount: 1,
      liked: false,
    });
    expect(await read(server.guest, post)).toMatchObject({
      likeCount: 1,
      liked: false,
    });
  });

  test('a comment that is sent twice counts once, and comments come newest first', async () => {
    const post = await publish(author);
    const first = {id: randomUUID(), text: 'First'};
    await comment(reader, post, first);
    await comment(reader, post, first);
    await comment(author, post, {id: randomUUID(), text: 'Second'});
    const page = cursor =>
      server.guest.call(postRoutes.comments, {
        params: post,
        query: {limit: 1, cursor},
      });
    const newest = await page(undefined);
    expect(newest.items).toMatchObject([
      {text: 'Second', author: {displayName: 'Author'}},
    ]);
    expect(await page(newest.next)).toMatchObject({items: [first], next: null});
    expect((await read(reader, post)).commentCount).toBe(2);
  });

  test('a comment that is edited and sent again replaces itself', async () => {
    const post = await publish(author);
    const id = randomUUID();
    await comment(reader, post, {id, text: 'Lovley'});
    expect(await comment(reader, post, {id, text: 'Lovely'})).toMatchObject({
      comment: {text: 'Lovely'},
      commentCount: 1,
    });
    await expect(comment(author, post, {id, text: 'Mine'})).rejects.toThrow(
      'badRequest',
    );
  });

  test('a comment’s writer and the post’s author can delete it, and nobody else', async () => {
    const post = await publish(author);
    const remove = (user, sent) =>
      user.call(postRoutes.removeComment, {params: sent.comment});
    const [first, second] = [
      await comment(reader, post),
      await comment(reader, post),
    ];
    const authors = await comment(author, post);
    await expect(remove(reader, authors)).rejects.toThrow('commentGone');
    await expect(remove(await server.addUser(), first)).rejects.toThrow(
      'commentGone',
    );
    await Promise.allSettled([remove(reader, first), remove(author, first)]);
    expect(await remove(author, second)).toEqual({commentCount: 1});
    expect(
      (await reader.call(postRoutes.comments, {params: post, query: {}})).items,
    ).toEqual([authors.comment]);
  });

  test('the longest comment fits, even of characters that JSON spells out', async () => {
    const writer = await server.addUser({accountType: 'shop'});
    await writer.send('PUT', '/shop', {
      ...shopBody,
      name: '\u0001'.repeat(100),
    });
    const body = {id: randomUUID(), text: '\u0001'.repeat(1000)};
    expect(
      (await comment(writer, await publish(author), body)).comment,
    ).toMatchObject(body);
  });
});

describe('reports', () => {
  test('one user’s three reports hide nothing, and three users’ do', async () => {
    const post = await publish(author);
    await Promise.all([1, 2, 3].map(() => report(reader, post.id)));
    await report(await server.addUser(), post.id);
    expect(await feedIds(reader)).toContain(post.id);
    expect(await report(await server.addUser(), post.id)).toEqual({
      counted: true,
      hidden: true,
    });
    expect(await feedIds(reader)).not.toContain(post.id);
  });

  test('a report says when it does not count: a repeat, an overruled one and one’s own', async () => {
    const post = await publish(author);
    const counted = async user => (await report(user, post.id)).counted;
    expect([
      await counted(reader),
      await counted(reader),
      await counted(author),
    ]).toEqual([true, false, false]);
    await server.maker.call(makerRoutes.restore, {params: post});
    expect(await counted(reader)).toBe(false);
  });

  test('the author alone gets a hidden post, can’t rewrite it and can delete it', async () => {
    const post = await publish(author);
    await publish(author);
    await hide(server, post.id);
    await publish(author, {id: post.id, text: 'Harmless'}).catch(() => {});
    const hiddenOf = async user =>
      (await user.call(postRoutes.ownHiddenPosts, {query: {}})).items;
    expect(await hiddenOf(author)).toMatchObject([
      {id: post.id, text: post.text, hidden: true},
    ]);
    expect(await hiddenOf(reader)).toEqual([]);
    await author.call(postRoutes.removePost, {params: post});
    expect(await hiddenOf(author)).toEqual([]);
  });

  test('three reports at the same moment hide it', async () => {
    const post = await publish(author);
    const reporters = [reader, await server.addUser(), await server.addUser()];
    await Promise.all(reporters.map(user => report(user, post.id)));
    expect(await feedIds(reader)).not.toContain(post.id);
  });

  test('a hidden post is on no route', async () => {
    const spot = await addSpot(author);
    const key = await author.addPhoto();
    const post = await publish(author, {
      kind: 'tip',
      spotId: spot.id,
      photoKeys: [key],
    });
    await follow(reader, author);
    const lists = [
      '/feed?tab=global',
      '/feed?tab=following',
      '/feed?tab=spots',
      `/people/${author.id}/posts`,
      `/spots/${spot.id}/posts?kind=tip`,
    ];
    const pages = ['', '/comments', '/live']
      .map(tail => `/posts/${post.id}${tail}`)
      .concat(`/media/${key}`);
    const shown = () =>
      Promise.all([
        ...lists.map(async url =>
          (await reader.send('GET', url)).body.items.some(
            ({id}) => id === post.id,
          ),
        ),
        ...pages.map(
          async url => (await reader.send('GET', url)).status !== 404,
        ),
      ]);
    expect(await shown()).not.toContain(false);
    await hide(server, post.id);
    expect(await shown()).not.toContain(true);
    await expect(like(reader, post)).rejects.toThrow('postGone');
    await expect(comment(reader, post)).rejects.toThrow('postGone');
  });

  test('a restored post takes three new reporters to hide again', async () => {
    const post = await publish(author);
    const first = [reader, await server.addUser(), await server.addUser()];
    await Promise.all(first.map(user => report(user, post.id)));
    await server.maker.call(makerRoutes.restore, {params: post});
    await Promise.all(first.map(user => report(user, post.id)));
    await report(await server.addUser(), post.id);
    await report(await server.addUser(), post.id);
    expect(await feedIds(reader)).toContain(post.id);
    await report(await server.addUser(), post.id);
    expect(await feedIds(reader)).not.toContain(post.id);
  });
});
