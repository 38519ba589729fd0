import {normalizeIP} from '@fastify/rate-limit';
import websocket, {type WebSocket} from '@fastify/websocket';
import {Mutex} from 'async-mutex';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {finished} from 'node:stream';
import {liveBeatMs, type LiveEvent} from '../../models';
import {livePath, liveTokenProtocol, postRoutes} from '../../protocol/http';
import {authenticate} from '../accounts/sessions';
import type {Context} from '../context';
import {createCapacity} from '../http/capacity';
import {maxConnections} from '../http/connections';
import {parseInput} from '../http/input';
import {loggable, Refusal} from '../http/refusal';
import {requirePost} from '../posts/writing';
import {audienceOf} from '../privacy';
import {idLength, liveChannel} from './events';

const maxBacklogBytes = 256 * 1024;

type Readers = {
  /** Null is a guest. */
  viewerIds: Map<WebSocket, string | null>;
  /** Keeps the post's events in order. */
  deliveries: Mutex;
};

const signal = (type: 'ready' | 'beat'): string =>
  JSON.stringify({type} satisfies LiveEvent);

/** A reader that falls behind is dropped. It reconnects and refetches. */
const send = (socket: WebSocket, text: string): void =>
  socket.bufferedAmount > maxBacklogBytes
    ? socket.terminate()
    : socket.send(text);

/** Whose socket this is, by the token among its subprotocols. Null is a guest's. */
const socketViewer = async (
  context: Context,
  {headers}: FastifyRequest,
): Promise<string | null> => {
  const [name, token] = headers['sec-websocket-protocol']?.split(',') ?? [];
  if (name !== liveTokenProtocol) {
    return null;
  }
  const user = await authenticate(context, token?.trim() ?? '');
  if (!user) {
    throw new Refusal(401, 'signedOut');
  }
  return user.id;
};

/** Pushes a post's likes and comments to whoever has it open. */
export const serveLive = async (
  app: FastifyInstance,
  context: Context,
): Promise<void> => {
  const {db, listen, settings, log} = context;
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
  const readers = new Map<string, Readers>();
  const viewerOf = new WeakMap<FastifyRequest, string | null>();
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

  const deliver = async (
    postId: string,
    text: string,
    {viewerIds}: Readers,
  ): Promise<void> => {
    try {
      const audience = await audienceOf(db, postId, JSON.parse(text), [
        ...viewerIds.values(),
      ]);
      for (const [socket, viewerId] of viewerIds) {
        if (audience.has(viewerId)) {
          send(socket, text);
        }
      }
    } catch (error) {
      log.error(loggable(error), 'an event was not delivered');
      viewerIds.forEach((_viewerId, socket) => socket.terminate());
    }
  };

  await listen(
    liveChannel,
    payload => {
      const postId = payload.slice(0, idLength);
      const ofPost = readers.get(postId);
      ofPost?.deliveries.runExclusive(() =>
        deliver(postId, payload.slice(idLength), ofPost),
      );
    },
    // Events were missed while the database was away, so every reader refetches.
    () => clients.forEach(socket => send(socket, signal('ready'))),
  );

  app.get<{Params: {id: string}}>(
    livePath,
    {
      websocket: true,
      preHandler: async request => {
        const {params, ws, ip, socket} = request;
        parseInput('params', postRoutes.post.params, params);
        if (ws) {
          // Before any wait, so that sockets that arrive together are all counted.
          finished(socket, takeSocket(normalizeIP(ip)));
        }
        const viewerId = await socketViewer(context, request);
        viewerOf.set(request, viewerId);
        await requirePost(db, params.id, viewerId);
        if (!ws) {
          throw new Refusal(426, 'badRequest', 'This is a WebSocket');
        }
      },
    },
    (socket, request) => {
      const postId = request.params.id.toLowerCase();
      const ofPost: Readers = readers.get(postId) ?? {
        viewerIds: new Map(),
        deliveries: new Mutex(),
      };
      ofPost.viewerIds.set(socket, viewerOf.get(request) ?? null);
      readers.set(postId, ofPost);
      socket.on('pong', () => unanswered.delete(socket));
      socket.on('message', () => socket.terminate());
      socket.on('close', () => {
        ofPost.viewerIds.delete(socket);
        if (ofPost.viewerIds.size === 0) {
          readers.delete(postId);
        }
      });
      send(socket, signal('ready'));
    },
  );
};
