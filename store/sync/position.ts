import {z} from 'zod';
import type {Transaction} from '../records/transaction';

/** How far this phone has followed the server's changes. */
export type Position = {
  /** The number of the last change that it has pulled. */
  cursor: number;
  /** The highest number that the server has named, in a page or a receipt. */
  seen: number;
};

const [cursorKey, seenKey] = ['sync/cursor', 'sync/seen'];

/** A damaged cursor starts again from 0, which costs only time. */
export const readPosition = async (
  transaction: Transaction,
): Promise<Position> => {
  await transaction.prefetch([cursorKey, seenKey]);
  const read = async (key: string): Promise<number | undefined> =>
    z
      .int()
      .min(0)
      .safeParse(Number(await transaction.getText(key))).data;
  const cursor = (await read(cursorKey)) ?? 0;
  return {cursor, seen: (await read(seenKey)) ?? cursor};
};

export const setPosition = (
  transaction: Transaction,
  {cursor, seen}: Position,
): void => {
  transaction.setValue(cursorKey, cursor);
  transaction.setValue(seenKey, seen);
};

/** Never moves back, since replies may overtake each other. */
export const advancePosition = async (
  transaction: Transaction,
  {cursor = 0, seen = 0}: Partial<Position>,
): Promise<void> => {
  const before = await readPosition(transaction);
  if (cursor > before.cursor || seen > before.seen) {
    setPosition(transaction, {
      cursor: Math.max(cursor, before.cursor),
      seen: Math.max(seen, before.seen),
    });
  }
};
