import {and, eq, getTableColumns, inArray, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {
  PgColumn,
  PgInsertValue,
  PgTable,
  PgUpdateSetSource,
} from 'drizzle-orm/pg-core';
import type {Dive} from '../../models';
import type {Change} from '../../protocol/http';
import {unlinkDives} from '../community/removal';
import type {Context} from '../context';
import type {Db} from '../database';
import {setDivePhotos, trashDivePhotos} from '../media/divePhotos';
import {dives, diveSamples} from './schema';

/** Inserts the rows, each replacing whole any row with the same `key`. */
export const upsert = async <Table extends PgTable>(
  db: Db,
  table: Table,
  key: PgColumn[],
  rows: PgInsertValue<Table>[],
): Promise<void> => {
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map(name => [
      name,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]),
  ) as PgUpdateSetSource<Table>;
  if (rows.length > 0) {
    await db.insert(table).values(rows).onConflictDoUpdate({target: key, set});
  }
};

/** Brings the dives' table, their samples and their photos in line with new versions. */
export const applyDives = async (
  context: Context,
  ownerId: string,
  versions: Change[],
): Promise<void> => {
  const {db} = context;
  const saved = versions.flatMap(({record}) => (record as Dive | null) ?? []);
  if (saved.length > 0) {
    const rows = saved.map(record => ({...record, record}));
    await upsert(db, dives, [dives.ownerId, dives.id], rows);
    await setDivePhotos(context, ownerId, saved);
  }

  const sampled = versions.flatMap(({id, record, samples}) =>
    record && samples ? [{ownerId, diveId: id, samples}] : [],
  );
  const sampleKey = [diveSamples.ownerId, diveSamples.diveId];
  await upsert(db, diveSamples, sampleKey, sampled);

  const diveIds = versions.filter(({record}) => !record).map(({id}) => id);
  if (diveIds.length > 0) {
    const photoKeys = await trashDivePhotos(db, ownerId, diveIds);
    await unlinkDives(db, ownerId, diveIds, photoKeys);
    await db
      .delete(dives)
      .where(and(eq(dives.ownerId, ownerId), inArray(dives.id, diveIds)));
  }
};
