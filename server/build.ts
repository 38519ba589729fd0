import rateLimit from '@fastify/rate-limit';
import Fastify, {type FastifyInstance} from 'fastify';
import type {RevokeApple} from './accounts/purge';
import {serveAccounts} from './accounts/routes';
import {seedTips, serveCommunity} from './community';
import type {Context} from './context';
import type {Database} from './database';
import {closeConnectionsOnShutdown, limitConnections} from './http/connections';
import {serveHealth} from './http/health';
import {parseJsonBodies} from './http/input';
import {createLimiter, usualMaxBytes} from './http/limits';
import {answerFailures} from './http/refusal';
import {createServe, type Serve} from './http/serve';
import {serveMedia} from './media/routes';
import type {Settings} from './settings';
import {watchDiskSpace} from './storage/diskSpace';
import {serveSync} from './sync/routes';

/** What sets production and the demo apart: above all, the sign-in routes. */
export type ServerVariant = {
  name: string;
  install: (
    serve: Serve,
    context: Context,
    app: FastifyInstance,
  ) => Promise<void>;
  /** Ends a deleted account's link with Apple. */
  revokeApple?: RevokeApple;
};

type Parts = {
  settings: Settings;
  database: Database;
  variant: ServerVariant;
  now?: () => Date;
};

export type Server = {
  app: FastifyInstance;
  context: Context;
  /** Every route, as "GET /dives". */
  routes: string[];
};

export const buildServer = async ({
  settings,
  database: {db, listen},
  variant,
  now = () => new Date(),
}: Parts): Promise<Server> => {
  const app = Fastify({
    bodyLimit: usualMaxBytes,
    requestTimeout: 300_000,
    trustProxy: (_address, hop) => hop < settings.PROXY_HOPS,
    exposeHeadRoutes: false,
    logger: {
      level: settings.LOG_LEVEL,
      stream: process.stdout,
      // Neither headers nor the query, so that no token is ever logged.
      serializers: {req: ({method, url}) => ({method, url: url.split('?')[0]})},
    },
  });
  const context: Context = {
    db,
    listen,
    variant: variant.name,
    settings,
    now,
    diskSpace: watchDiskSpace(settings, app.log),
    log: app.log,
  };
  const routes: string[] = [];
  app.addHook('onRoute', ({method, url}) => {
    routes.push(`${method} ${url}`);
  });
  answerFailures(app, context.diskSpace);
  parseJsonBodies(app);
  limitConnections(app, settings);
  closeConnectionsOnShutdown(app);
  await app.register(rateLimit, {global: false});
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
  });
  if (settings.REQUESTS_PER_MINUTE > 0) {
    app.addHook('onRequest', createLimiter(app, settings.REQUESTS_PER_MINUTE));
  }

  const serve = createServe(app, context);
  await seedTips(context);
  await variant.install(serve, context, app);
  serveHealth(serve, context);
  serveAccounts(serve, context);
  serveSync(serve, context);
  await serveMedia(serve, context, app);
  await serveCommunity(serve, context, app);
  return {app, context, routes};
};
