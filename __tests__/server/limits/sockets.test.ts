import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {connect} from 'node:net';
import {WebSocket} from 'ws';
import {
  liveTokenProtocol,
  peopleRoutes,
  postRoutes,
} from '../../../protocol/http';
import {notify} from '../../../server/database';
import {liveChannel} from '../../../server/live/events';
import {publish} from '../../community/support';
import {startServer} from '../support/server';
import {openSocket, until} from './support';

describe('behind a proxy', () => {
  let server, post, clients;
  beforeAll(async () => {
    server = await startServer({
      env: {PROXY_HOPS: '1', SOCKETS_PER_ADDRESS: '3', MAX_SOCKETS: '5'},
    });
    post = await publish(await server.addUser());
    clients = server.app.websocketServer.clients;
  });
  afterEach(async () => {
    clients.forEach(socket => socket.terminate());
    await until(() => clients.size === 0);
  });
  afterAll(() => server.close());

  const open = (from, postId = post.id) =>
    openSocket(server.address, postId, {headers: {'x-forwarded-for': from}});
  const openMany = async (count, from) => {
    const all = await Promise.all(
      Array.from({length: count}, (_, index) => open(from(index))),
    );
    return {
      opened: all.filter(each => each instanceof WebSocket),
      refused: all.filter(each => !(each instanceof WebSocket)),
    };
  };
  const refusal = detail => ({status: 429, error: 'tooFrequent', detail});

  test('sockets that arrive together stop at an address’s limit, and then at the server’s', async () => {
    const first = await openMany(10, () => '192.0.2.1');
    expect(first.refused).toEqual(
      Array(7).fill(refusal('Over 3 open sockets from one address')),
    );
    const others = await openMany(4, index => `198.51.100.${index}`);
    expect(others.refused).toEqual(
      Array(2).fill(refusal('Over 5 open sockets on this server')),
    );
    expect((await fetch(`${server.address}/health`)).status).toBe(200);

    first.opened[0].terminate();
    await until(async () => (await open('192.0.2.1')) instanceof WebSocket);
  });

  test('one IPv6 network counts as one address', async () => {
    const {opened} = await openMany(5, index => `2001:db8::${index + 1}`);
    expect(opened).toHaveLength(3);
  });

  test('a refused socket keeps no place', async () => {
    for (let count = 0; count < 6; count++) {
      expect(await open('192.0.2.1', randomUUID())).toMatchObject({
        error: 'postGone',
      });
    }
    expect((await openMany(3, () => '192.0.2.1')).refused).toEqual([]);
  });

  test('a signed-in reader hears nothing across a block', async () => {
    const [reader, blocked] = [await server.addUser(), await server.addUser()];
    await reader.call(peopleRoutes.block, {
      params: blocked,
      body: {blocked: true},
    });
    const protocols = [liveTokenProtocol, reader.token];
    const theirs = await publish(blocked);
    expect(
      await openSocket(server.address, theirs.id, {protocols}),
    ).toMatchObject({error: 'postGone'});
    const next = once(
      await openSocket(server.address, post.id, {protocols}),
      'message',
    );
    for (const [writer, text] of [
      [blocked, 'Unheard'],
      [reader, 'Heard'],
    ]) {
      await writer.call(postRoutes.comment, {
        params: post,
        body: {id: randomUUID(), text},
      });
    }
    expect(JSON.parse((await next)[0]).comment.text).toBe('Heard');
  });

  test('a reader that stops reading is dropped, and the next hears everything', async () => {
    const [slow, quick] = [await open('192.0.2.1'), await open('192.0.2.2')];
    slow.pause();
    let [sent, heard] = [0, 0];
    quick.on('message', text => (heard += text.length > 100));
    const event = JSON.stringify({type: 'likes', padding: 'x'.repeat(7900)});
    // The system's own buffers take a few megabytes first.
    for (; clients.size === 2 && sent < 5000; sent++) {
      await notify(server.db, liveChannel, post.id + event);
    }
    expect(clients.size).toBe(1);
    await until(() => heard === sent);
    slow.resume();
    expect((await once(slow, 'close'))[0]).toBe(1006);
  });
});

test('connections that send nothing are bounded for an address too', async () => {
  const server = await startServer({env: {SOCKETS_PER_ADDRESS: '2'}});
  const open = async () => {
    const socket = connect(new URL(server.address).port, '127.0.0.1');
    await once(server.app.server, 'connection');
    return socket;
  };
  const silent = [await open(), await open(), await open(), await open()];
  expect(await (await open()).toArray()).toEqual([]);
  expect(silent.some(socket => socket.destroyed)).toBe(false);
  silent.forEach(socket => socket.destroy());
  await until(() =>
    fetch(`${server.address}/health`).then(
      ({ok}) => ok,
      () => false,
    ),
  );
  await server.close();
});
