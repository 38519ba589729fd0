import type {FastifyInstance} from 'fastify';
import type {Device} from '../models';
import type {Database} from './database';
import type {Settings} from './settings';

/** What every subject of the server works with. */
export type Context = Pick<Database, 'db' | 'listen'> & {
  /** A session holds only in the edition that granted it. */
  edition: string;
  settings: Settings;
  now: () => Date;
  log: FastifyInstance['log'];
};

/**
 * What the community does when a logbook or an account changes. In each, the
 * context's `db` is the transaction of that change.
 */
export type CommunityHooks = {
  /** The dives' photos are already in the trash. */
  divesDeleted: (
    context: Context,
    ownerId: string,
    deleted: {diveIds: string[]; photoKeys: string[]},
  ) => Promise<void>;
  deviceStored: (context: Context, device: Device) => Promise<void>;
  /** Hides the user's content. `users.deletedAt` is already set. */
  accountDeleted: (context: Context, userId: string) => Promise<void>;
  /** Runs before the user's row goes, and with it every row that cascades. */
  accountPurged: (context: Context, userId: string) => Promise<void>;
};
