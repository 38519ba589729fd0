import {randomUUID} from 'node:crypto';
import {WebSocket} from 'ws';
import {postRoutes} from '../../protocol/http';
import {openPostSocket} from '../../services/live';
import {putRecord} from '../server/support/records';
import {createDatabase, startServer} from '../server/support/server';
import {hide, like, publish} from './support';

globalThis.WebSocket = WebSocket;

let server, user;
beforeAll(async () => {
  server = await startServer();
  user = await server.addUser({displayName: 'Author'});
}, 60_000);
afterAll(() => server.close());

/** The app's own socket to a post. `next` gives its events in order, and then 'dropped'. */
const listen = (postId, {address} = server, token = null) => {
  const heard = [];
  let wake = () => {};
  const hear = event => {
    heard.push(event);
    wake();
  };
  openPostSocket({address, token: () => token}, postId, {
    onEvent: hear,
    onDrop: () => hear('dropped'),
  });
  return {
    next: async () => {
      if (heard.length === 0) {
        await new Promise(resolve => (wake = resolve));
      }
      return heard.shift();
    },
  };
};

test('an open post hears its own likes and comments, and nothing of its dive', async () => {
  const dive = await putRecord(user, 'dive', {privacy: 'followers'});
  const [post, another] = [
    await publish(user, {diveId: dive.id}),
    await publish(user),
  ];
  const line = listen(post.id);
  expect(await line.next()).toEqual({type: 'ready'});

  await like(user, another);
  await like(user, post);
  await like(user, post);
  const {comment} = await user.call(postRoutes.comment, {
    params: post,
    body: {id: randomUUID(), text: 'Thanks'},
  });
  await user.call(postRoutes.removePost, {params: post});

  expect([await line.next(), await line.next(), await line.next()]).toEqual([
    {type: 'likes', likeCount: 1},
    {type: 'comment', comment, commentCount: 1},
    {type: 'gone'},
  ]);
});

test('a post that reports hide says so, and takes no new reader', async () => {
  const post = await publish(user);
  const line = listen(post.id);
  await line.next();
  await hide(server, post.id);
  expect(await line.next()).toEqual({type: 'gone'});
  expect(await listen(post.id).next()).toBe('dropped');
  expect(await listen('no id').next()).toBe('dropped');
});

test('a reader who talks is dropped', async () => {
  const {id} = await publish(user);
  const socket = new WebSocket(
    `${server.address.replace('http', 'ws')}/posts/${id}/live`,
  );
  socket.on('open', () => socket.send('hello'));
  expect(await new Promise(resolve => socket.on('close', resolve))).toBe(1006);
});

const onPostgres = process.env.TEST_DATABASE_URL ? describe : describe.skip;

onPostgres('two servers on one PostgreSQL', () => {
  test('a like crosses from one to the other, whose readers are dropped when it stops', async () => {
    const database = await createDatabase(process.env.TEST_DATABASE_URL);
    const env = {DATABASE_URL: database.url};
    const [first, second] = [
      await startServer({env}),
      await startServer({env}),
    ];
    const author = await first.addUser();
    const post = await publish(author);
    const line = listen(post.id, second);
    await line.next();
    await like(author, post);
    const event = await line.next();
    await Promise.all([first.close(), second.close()]);
    await database.drop();
    expect([event, await line.next()]).toEqual([
      {type: 'likes', likeCount: 1},
      'dropped',
    ]);
  }, 60_000);
});
