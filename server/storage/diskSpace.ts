import type {FastifyBaseLogger} from 'fastify';
import type {Settings} from '../settings';
import {freeBytes, megabyte} from './disk';

export type DiskSpace = {
  /** Below the reserve: nothing more is stored. */
  isLow: boolean;
  /** What deletions and sign-ins may still use. */
  spareBytes: number;
};

/** Each reading asks the disk, and logs when the reserve is reached or free again. */
export const watchDiskSpace = (
  {DATA_DIR, DATABASE_URL, DISK_RESERVE_MB}: Settings,
  log: FastifyBaseLogger,
): (() => Promise<DiskSpace>) => {
  const reserve = DISK_RESERVE_MB * megabyte;
  let wasLow = false;
  return async () => {
    const free = await freeBytes(DATA_DIR);
    const isLow = free < reserve;
    if (isLow !== wasLow) {
      wasLow = isLow;
      const sizes = {freeMb: Math.floor(free / megabyte), DISK_RESERVE_MB};
      if (isLow) {
        log.error(sizes, 'the disk is nearly full, so writes are refused');
      } else {
        log.warn(sizes, 'the disk has room again');
      }
    }
    // The embedded database keeps the last quarter for its log and its upkeep.
    return {isLow, spareBytes: DATABASE_URL ? Infinity : free - reserve / 4};
  };
};
