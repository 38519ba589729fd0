import {and, eq, getTableColumns, inArray, sql, type SQL} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgTable} from 'drizzle-orm/pg-core';
import type {Dive} from '../../models';
import type {Change} from '../../protocol/http';
import {unlinkDives} from '../community/removal';
import type {Context} from '../context';
import {setDivePhotos, trashDivePhotos} from '../media/divePhotos';
import {dives, diveSamples} from './schema';

/** For an upsert that replaces the whole row. */
export const incomingRow = (table: PgTable): Record<string, SQL> =>
  Object.fromEntries(
    Object.keys(getTableColumns(table)).map(name => [
      name,
      sql`excluded.${sql.identifier(toSnakeCase(name))}`,
    ]),
  );

/** Brings the dives' table, their samples and their photos in line with new versions. */
export const applyDives = async (
  context: Context,
  ownerId: string,
  versions: Change[],
): Promise<void> => {
  const {db} = context;
  const saved = versions.flatMap(({record}) => (record as Dive | null) ?? []);
  if (saved.length > 0) {
    await db
      .insert(dives)
      .values(saved.map(record => ({...record, record})))
      .onConflictDoUpdate({
        target: [dives.ownerId, dives.id],
        set: incomingRow(dives),
      });
    await setDivePhotos(context, ownerId, saved);
  }

  const sampled = versions.flatMap(({id, record, samples}) =>
    record && samples ? [{ownerId, diveId: id, samples}] : [],
  );
  if (sampled.length > 0) {
    await db
      .insert(diveSamples)
      .values(sampled)
      .onConflictDoUpdate({
        target: [diveSamples.ownerId, diveSamples.diveId],
        set: incomingRow(diveSamples),
      });
  }

  const diveIds = versions.filter(({record}) => !record).map(({id}) => id);
  if (diveIds.length > 0) {
    const photoKeys = await trashDivePhotos(db, ownerId, diveIds);
    await unlinkDives(db, ownerId, diveIds, photoKeys);
    await db
      .delete(dives)
      .where(and(eq(dives.ownerId, ownerId), inArray(dives.id, diveIds)));
  }
};
