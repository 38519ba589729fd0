import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {Client, escapeIdentifier} from 'pg';
import {createPool, passNotifications} from './pool';
import type {ChannelListener, Database, DatabaseOptions} from './types';

const migrationLock = 4_711_001;
const reconnectMs = 1000;

/** A connection of its own for LISTEN, made again whenever it breaks. */
const createListener = (
  connectionString: string,
  onError: (error: unknown) => void,
): Omit<Database, 'db'> => {
  const listeners: ChannelListener[] = [];
  let connection: Promise<Client> | undefined;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  const subscribe = (client: Client, channel: string) =>
    client.query(`listen ${escapeIdentifier(channel)}`);

  const connect = async (): Promise<Client> => {
    const client = new Client({connectionString, keepAlive: true});
    client.on('error', onError);
    client.once('end', () => {
      if (!closed) {
        retry = setTimeout(() => {
          connection = connect();
          connection.catch(onError);
        }, reconnectMs);
      }
    });
    passNotifications(client, listeners);
    await client.connect();
    for (const {channel, onResumed} of listeners) {
      await subscribe(client, channel);
      onResumed?.();
    }
    return client;
  };

  return {
    listen: async (channel, hear, onResumed) => {
      const client = await (connection ??= connect());
      listeners.push({channel, hear, onResumed});
      await subscribe(client, channel);
    },
    close: async () => {
      closed = true;
      clearTimeout(retry);
      await connection?.then(client => client.end(), onError);
    },
  };
};

export const openPostgres = async (
  connectionString: string,
  {migrationsFolder, onError, logger}: DatabaseOptions,
): Promise<Database> => {
  const pool = createPool(
    {connectionString, connectionTimeoutMillis: 10_000},
    onError,
  );

  // Servers that start together migrate one after the other.
  const migrating = await pool.connect();
  try {
    await migrating.query('select pg_advisory_lock($1)', [migrationLock]);
    await migrate(drizzle({client: migrating}), {migrationsFolder});
  } finally {
    migrating.release(true);
  }

  const listener = createListener(connectionString, onError);
  return {
    db: drizzle({client: pool, casing: 'snake_case', logger}),
    listen: listener.listen,
    close: async () => {
      await listener.close();
      await pool.end();
    },
  };
};
