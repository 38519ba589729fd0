import {count, eq, sql, sum} from 'drizzle-orm';
import type {Db} from '../database';
import {storageUsage} from './schema';

export type Usage = {dataBytes: number; photoBytes: number};

const maxRows = 20;

/** Reads a few rows however much the account holds, since it merges them as they pile up. */
export const usageOf = async (db: Db, ownerId: string): Promise<Usage> => {
  const isOwn = eq(storageUsage.ownerId, ownerId);
  const [total] = await db
    .select({
      rows: count(),
      data: sum(storageUsage.dataBytes),
      photos: sum(storageUsage.photoBytes),
    })
    .from(storageUsage)
    .where(isOwn);
  if (total && total.rows > maxRows) {
    await db.execute(sql`
      with merged as (delete from ${storageUsage} where ${isOwn} returning *)
      insert into ${storageUsage} (owner_id, data_bytes, photo_bytes)
      select owner_id, sum(data_bytes), sum(photo_bytes) from merged group by owner_id`);
  }
  return {dataBytes: Number(total?.data), photoBytes: Number(total?.photos)};
};
