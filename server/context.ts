import type {FastifyInstance} from 'fastify';
import type {Database} from './database';
import type {Settings} from './settings';
import type {DiskSpace} from './storage/diskSpace';

/** What every subject of the server works with. */
export type Context = Pick<Database, 'db' | 'listen'> & {
  /** A session holds only in the variant that granted it. */
  variant: string;
  settings: Settings;
  now: () => Date;
  diskSpace: () => Promise<DiskSpace>;
  log: FastifyInstance['log'];
};
