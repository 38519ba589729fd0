import type {Logger} from 'drizzle-orm';
import type {PgDatabase, PgQueryResultHKT} from 'drizzle-orm/pg-core';

/** The database or a transaction in it. Inside a transaction, use only that. */
export type Db = PgDatabase<PgQueryResultHKT>;

export type ChannelListener = {
  channel: string;
  hear: (payload: string) => void;
  onResumed?: () => void;
};

export type Database = {
  db: Db;
  /** Hears `notify` from every server process. `onResumed` follows a gap in hearing. */
  listen: (
    channel: string,
    hear: (payload: string) => void,
    onResumed?: () => void,
  ) => Promise<void>;
  close: () => Promise<void>;
};

export type DatabaseOptions = {
  migrationsFolder: string;
  onError: (error: unknown) => void;
  logger?: Logger;
};
