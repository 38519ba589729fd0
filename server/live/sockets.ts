import {normalizeIP} from '@fastify/rate-limit';
import websocket, {type WebSocket} from '@fastify/websocket';
import type {FastifyInstance} from 'fastify';
import {finished} from 'node:stream';
import {liveBeatMs, type LiveEvent} from '../../models';
import {livePath, postRoutes} from '../../protocol/http';
import type {Context} from '../context';
import {createCapacity} from '../http/capacity';
import {maxConnections} from '../http/connections';
import {parseInput} from '../http/input';
import {Refusal} from '../http/refusal';
import {posts} from '../posts/schema';
import {isShown} from '../posts/writing';
import {idLength, liveChannel} from './events';

const maxBacklogBytes = 256 * 1024;

const signal = (type: 'ready' | 'beat'): string =>
  JSON.stringify({type} satisfies LiveEvent);

/** A reader that falls behind is dropped. It reconnects and refetches. */
const send = (socket: WebSocket, text: string): void =>
  socket.bufferedAmount > maxBacklogBytes
    ? socket.terminate()
    : socket.send(text);

/** Pushes a post's likes and comments to whoever has it open. */
export const serveLive = async (
  app: FastifyInstance,
  {db, listen, settings}: Context,
): Promise<void> => {
  await app.register(websocket, {
    options: {maxPayload: 128},
    // A polite close would wait half a minute for a phone that is gone.
    preClose: async () => {
      clearInterval(beat);
      app.websocketServer.clients.forEach(socket => socket.terminate());
      app.websocketServer.close();
    },
  });
  const {clients} = app.websocketServer;
  const readers = new Map<string, Set<WebSocket>>();
  const unanswered = new WeakSet<WebSocket>();
  const takeSocket = createCapacity({
    what: 'open sockets',
    per: 'address',
    each: settings.SOCKETS_PER_ADDRESS,
    // Half of the connections stay free for requests.
    inAll: Math.min(settings.MAX_SOCKETS, Math.floor(maxConnections / 2)),
  });

  // Pings find dead phones. Scripts can't see pings, so beats tell them the line is alive.
  const beat = setInterval(() => {
    for (const socket of clients) {
      if (unanswered.has(socket)) {
        socket.terminate();
      } else {
        unanswered.add(socket);
        socket.ping();
        send(socket, signal('beat'));
      }
    }
  }, liveBeatMs).unref();

  await listen(
    liveChannel,
    payload => {
      const text = payload.slice(idLength);
      readers
        .get(payload.slice(0, idLength))
        ?.forEach(socket => send(socket, text));
    },
    // Events were missed while the database was away, so every reader refetches.
    () => clients.forEach(socket => send(socket, signal('ready'))),
  );

  app.get<{Params: {id: string}}>(
    livePath,
    {
      websocket: true,
      preHandler: async ({params, ws, ip, socket}) => {
        parseInput('params', postRoutes.post.params, params);
        if (ws) {
          // Before any wait, so that sockets that arrive together are all counted.
          finished(socket, takeSocket(normalizeIP(ip)));
        }
        if ((await db.$count(posts, isShown(params.id))) === 0) {
          throw new Refusal(404, 'postGone');
        }
        if (!ws) {
          throw new Refusal(426, 'badRequest', 'This is a WebSocket');
        }
      },
    },
    (socket, {params}) => {
      const postId = params.id.toLowerCase();
      const sockets = readers.get(postId) ?? new Set();
      readers.set(postId, sockets.add(socket));
      socket.on('pong', () => unanswered.delete(socket));
      socket.on('message', () => socket.terminate());
      socket.on('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) {
          readers.delete(postId);
        }
      });
      send(socket, signal('ready'));
    },
  );
};
