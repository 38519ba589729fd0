import {call, type SagaGenerator} from 'typed-redux-saga';
import {isClockSet} from '../../../diving';
import {derivedId} from '../../../protocol';
import {command} from '../../core/command';
import {getAccount, transact} from '../../records/accountContext';
import type {Transaction} from '../../records/transaction';
import type {DiveRefusal} from '../slice';
import {readRow} from '../rows';
import type {LogEntry} from './readLog';

/** What the computer sent lies under `<key>/0` and on, in slices that fit a row. */
export type RefusedDive = DiveRefusal & {
  key: string;
  slices: number;
  /** It is read again once the computer has another. */
  firmware?: string;
};

const sliceLength = 300_000;

const listKey = (deviceId: string): string => `refused/${deviceId}`;

export const rawKey = (deviceId: string, entry: LogEntry): string =>
  `rejected/${deviceId}/${entry.checksum}`;

/** Format 1 kept no list, but a row for each dive beside its slices. */
const format1Refusals = async (
  transaction: Transaction,
  deviceId: string,
  keys: string[],
): Promise<RefusedDive[]> => {
  const device = (await transaction.get('device', deviceId))?.record;
  const prefix = `rejected/${derivedId(deviceId, device?.logId ?? '')}/`;
  const dives: RefusedDive[] = [];
  for (const key of keys) {
    const row =
      key.startsWith(prefix) &&
      !key.includes('/', prefix.length) &&
      (await readRow<RefusedDive>(transaction, key));
    dives.push(...(row ? [{...row, key}] : []));
  }
  return dives;
};

export function* loadRefused(deviceId: string): SagaGenerator<RefusedDive[]> {
  const {store} = yield* getAccount();
  return yield* transact(
    async transaction =>
      (await readRow<RefusedDive[]>(transaction, listKey(deviceId))) ??
      format1Refusals(transaction, deviceId, await store.keys()),
  );
}

export const listRefusedDives = command('logbook/listRefused', (id: string) =>
  call(loadRefused, id),
);

export const storeRefused = (
  transaction: Transaction,
  deviceId: string,
  dives: RefusedDive[],
): void => transaction.setValue(listKey(deviceId), dives);

const isSameEntry = (
  refused: RefusedDive,
  {index, startAt}: Omit<DiveRefusal, 'fault'>,
): boolean =>
  refused.startAt === null
    ? refused.index === index && index !== null
    : refused.startAt === startAt &&
      (refused.index === index || isClockSet(refused.startAt));

/** The list without this entry of the log, which has now been read again. */
export const withoutRefused = (
  transaction: Transaction,
  dives: RefusedDive[],
  read: Omit<DiveRefusal, 'fault'>,
  key?: string,
): RefusedDive[] => {
  const gone = dives.filter(
    dive => dive.key === key || isSameEntry(dive, read),
  );
  for (const dive of gone) {
    transaction.removeValue(dive.key);
    for (let slice = 0; slice < dive.slices; slice += 1) {
      transaction.removeValue(`${dive.key}/${slice}`);
    }
  }
  return gone.length > 0 ? dives.filter(dive => !gone.includes(dive)) : dives;
};

/** Returns the number of slices. */
export const storeRaw = (
  transaction: Transaction,
  key: string,
  text: string,
): number => {
  const slices = Math.ceil(text.length / sliceLength);
  for (let slice = 0; slice < slices; slice += 1) {
    const from = slice * sliceLength;
    transaction.setValue(
      `${key}/${slice}`,
      text.slice(from, from + sliceLength),
    );
  }
  return slices;
};
