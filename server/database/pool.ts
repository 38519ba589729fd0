import {Pool, type ClientBase, type PoolClient, type PoolConfig} from 'pg';
import type {ChannelListener} from './types';

export const createPool = (
  config: PoolConfig,
  onError: (error: unknown) => void,
): Pool => {
  const pool = new Pool(config);
  const inUse = new Set<PoolClient>();
  pool.on('error', onError);
  pool.on('acquire', client => inUse.add(client));
  pool.on('release', (_error, client) => inUse.delete(client));
  pool.on('connect', client => {
    client.on('error', onError);
    // Drizzle never gives back a connection that breaks at a transaction's `begin`.
    client.on('end', () => {
      if (inUse.has(client)) {
        client.release(true);
        client.release = () => {};
      }
    });
  });
  return pool;
};

export const passNotifications = (
  client: ClientBase,
  listeners: ChannelListener[],
): void => {
  client.on('notification', ({channel, payload = ''}) =>
    listeners
      .filter(listener => listener.channel === channel)
      .forEach(({hear}) => hear(payload)),
  );
};
