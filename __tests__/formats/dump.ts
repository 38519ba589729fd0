import {PGlite} from '@electric-sql/pglite';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {readTemplate} from '../server/support/databaseTemplate';

/** A database in `folder` as a server of that format left it, still open. */
export const restoreDump = async (format, folder) => {
  const database = await PGlite.create(folder, {
    loadDataDir: await readTemplate(),
  });
  await database.exec(
    readFileSync(join(__dirname, format, 'server.sql'), 'utf8'),
  );
  return database;
};
