import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Client} from 'pg';
import {users} from '../../../server/accounts/schema';
import {grantSession} from '../../../server/accounts/sessions';
import {buildServer} from '../../../server/build';
import {openDatabase} from '../../../server/database';
import {production} from '../../../server/production';
import {readSettings} from '../../../server/settings';
import {createBackend} from '../../../services/backend';
import {jpeg} from './photo';

export {jpeg};

// The sync sweep gives each phone a false Date.now.
const trueNow = Date.now;

export const makerToken = 'the-maker-token-of-the-tests';

/** A new, empty database on the PostgreSQL at `serverUrl`. */
export const createDatabase = async serverUrl => {
  const run = async statement => {
    const client = new Client({connectionString: serverUrl});
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {url: url.href, drop: () => run(`drop database ${name} with (force)`)};
};

/**
 * The real server on a free loopback port: on PGlite in memory, or on a
 * database of its own at TEST_DATABASE_URL. It has no rate limits unless `env`
 * sets them.
 */
export const startServer = async ({
  env = {},
  variant = production,
  logger = undefined,
  place = undefined,
} = {}) => {
  const folder = mkdtempSync(join(tmpdir(), 'dive-server-'));
  const own =
    !place && !env.DATABASE_URL && process.env.TEST_DATABASE_URL
      ? await createDatabase(process.env.TEST_DATABASE_URL)
      : null;
  const settings = readSettings({
    DATA_DIR: folder,
    DATABASE_URL: own?.url,
    LOG_LEVEL: 'error',
    REQUESTS_PER_MINUTE: '0',
    MAKER_TOKEN: makerToken,
    ...env,
  });
  const database = await openDatabase(place ?? {url: settings.DATABASE_URL}, {
    onError: () => {},
    logger,
  });
  const clock = {aheadMs: 0};
  const now = () => new Date(trueNow() + clock.aheadMs);
  const server = await buildServer({
    settings,
    database,
    variant: variant(settings),
    now,
  });
  const address = await server.app.listen({host: '127.0.0.1', port: 0});

  /** The app's own client, and `send` for a raw request. */
  const clientWith = token => {
    const backend = createBackend(address);
    backend.setToken(token);
    return {
      backend,
      token,
      call: (route, input = {}) => backend.call(route, input),
      send: async (method, url, payload = undefined, headers = {}) => {
        const reply = await server.app.inject({
          method,
          url,
          payload,
          headers: {
            ...(token && {authorization: `Bearer ${token}`}),
            ...headers,
          },
        });
        const isJson = reply.headers['content-type']?.includes('json');
        return {
          status: reply.statusCode,
          body: isJson ? reply.json() : reply.rawPayload,
        };
      },
      /** Uploads a small photo and gives its key. */
      addPhoto: async (key = randomUUID()) => {
        await backend.uploadPhoto(key, new Blob([await jpeg()]));
        return key;
      },
    };
  };

  return {
    ...server,
    db: database.db,
    address,
    clock,
    clientWith,
    guest: clientWith(null),
    maker: clientWith(makerToken),
    /** A signed-in user who has finished Onboarding. */
    addUser: async (fields = {}) => {
      const id = fields.id ?? randomUUID();
      await database.db
        .insert(users)
        .values({id, onboarded: true, displayName: 'Test diver', ...fields});
      const grant = await grantSession(server.context, id);
      return {id, grant, user: grant.user, ...clientWith(grant.token)};
    },
    close: async () => {
      await server.app.close();
      await database.close();
      await own?.drop();
      rmSync(folder, {recursive: true, force: true});
    },
  };
};

/** The parts of `send` for a multipart upload. */
export const formOf = async bytes => {
  const form = new FormData();
  form.append('photo', new Blob([bytes]));
  const encoded = new Response(form);
  const headers = {'content-type': encoded.headers.get('content-type')};
  return {body: Buffer.from(await encoded.arrayBuffer()), headers};
};
