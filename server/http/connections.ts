import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import type {Socket} from 'node:net';
import type {Settings} from '../settings';
import {createCapacity} from './capacity';

/** For the database's 100 files, photos and Node itself. */
const reservedDescriptors = 200;

type Report = {userLimits?: {open_files: {soft: number | 'unlimited'}}};

const descriptors =
  Number((process.report.getReport() as Report).userLimits?.open_files.soft) ||
  Infinity;

/** Each takes a file descriptor, and the process must never run out of those. */
export const maxConnections = descriptors - reservedDescriptors;

/** Counts connections of every kind, also silent ones, and closes those past the limit. */
export const limitConnections = (
  app: FastifyInstance,
  {PROXY_HOPS, SOCKETS_PER_ADDRESS}: Settings,
): void => {
  const take = createCapacity({
    what: 'connections',
    per: 'address',
    // Behind a proxy, all come from its address.
    each: PROXY_HOPS > 0 ? Infinity : 2 * SOCKETS_PER_ADDRESS,
    inAll: maxConnections,
  });
  app.server.on('connection', (socket: Socket) => {
    try {
      socket.once('close', take(normalizeIP(socket.remoteAddress ?? '')));
    } catch {
      socket.destroy();
    }
  });
};

/**
 * Node closes idle connections once. It would go on waiting for one that was busy
 * just then, and for one that has never sent a request.
 */
export const closeConnectionsOnShutdown = (app: FastifyInstance): void => {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  const closeUnused = (): void => {
    app.server.closeIdleConnections();
    sockets.forEach(socket => socket.bytesRead === 0 && socket.destroy());
  };
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    timer = setInterval(closeUnused, 50).unref();
  });
  app.addHook('onClose', async () => clearInterval(timer));
};
