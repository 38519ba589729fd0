import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {readFile} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {join, resolve} from 'node:path';

export const localUrl = (app: FastifyInstance): string =>
  `http://localhost:${(app.server.address() as AddressInfo).port}`;

/** Serves the browser build, with `head` added to its page. */
export const serveWeb = async (
  app: FastifyInstance,
  folder: string,
  head = '',
): Promise<void> => {
  const page = await readFile(join(folder, 'index.html'), 'utf8');
  await app.register(fastifyStatic, {root: resolve(folder), index: false});
  // At /profile the app opens the shared profile that follows the #.
  for (const path of ['/', '/profile']) {
    app.get(path, (_request, reply) =>
      reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-cache')
        .header('content-security-policy', "frame-ancestors 'self'")
        .send(page.replace('</head>', `${head}</head>`)),
    );
  }
};
