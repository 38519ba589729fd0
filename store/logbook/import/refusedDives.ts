import {isClockSet} from '../../../diving';
import {command} from '../../core/command';
import {transact} from '../../records/accountContext';
import type {Transaction} from '../../records/transaction';
import {readRow} from '../rows';
import type {RefusedDive} from '../slice';

/** What the computer sent lies under `<key>/0` and on, in slices that fit a row. */
export type KeptDive = RefusedDive & {
  key: string;
  slices: number;
  /** The dive is read again once the computer has another firmware. */
  firmware?: string;
};

const sliceLength = 300_000;

export const refusedKey = (deviceId: string): string => `refused/${deviceId}`;

export const readRefused = async (
  transaction: Transaction,
  deviceId: string,
): Promise<KeptDive[]> =>
  (await readRow(transaction, refusedKey(deviceId))) ?? [];

export const listRefusedDives = command('logbook/listRefused', (id: string) =>
  transact(transaction => readRefused(transaction, id)),
);

/** Whether a later reading is of the dive that was refused. */
export const isReadAgain = (
  refused: RefusedDive,
  {index, startAt}: Omit<RefusedDive, 'fault'>,
): boolean =>
  refused.startAt === null
    ? refused.index === index && index !== null
    : refused.startAt === startAt &&
      (refused.index === index || isClockSet(refused.startAt));

/** Returns the number of slices. */
export const keepText = (
  transaction: Transaction,
  key: string,
  text: string,
): number => {
  let slices = 0;
  for (let from = 0; from < text.length; from += sliceLength) {
    const slice = text.slice(from, from + sliceLength);
    transaction.setValue(`${key}/${slices++}`, slice);
  }
  return slices;
};

export const dropText = (transaction: Transaction, dive: KeptDive): void => {
  for (let slice = 0; slice < dive.slices; slice += 1) {
    transaction.removeValue(`${dive.key}/${slice}`);
  }
};
