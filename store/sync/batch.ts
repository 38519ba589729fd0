import equal from 'fast-deep-equal';
import type {Device, Entry, RecordKind} from '../../models';
import {firstPage, maxChangesPerPage, type Change} from '../../protocol/http';
import {withinClock} from '../../protocol/sync';
import type {AccountContext} from '../records/accountContext';
import {baseOf} from '../records/entry';
import {entryKey, type RecordsState, type Waiting} from '../records/slice';
import type {Transaction} from '../records/transaction';

/** Computers come last: their place in the log must not get ahead of their dives. */
const sendingOrder: RecordKind[] = ['profile', 'gear', 'dive', 'device'];

/** Edits go ahead of new records, which an account at its quota can't add. */
const turnOf = ({kind, isNew}: Waiting): number =>
  sendingOrder.indexOf(kind) +
  (isNew || kind === 'device' ? sendingOrder.length : 0);

/**
 * While a dive of a computer waits, the server is not told how far that log has
 * been read. Another phone would resume from there and skip the dive.
 */
export const asChange = (
  entry: Entry,
  {waiting, byKind}: RecordsState,
): Change => {
  const {kind, id, updatedAt, record} = entry;
  const stamps = {...entry.stamps};
  const change = {kind, id, updatedAt, record, stamps, basedOn: baseOf(entry)};
  if (
    kind === 'device' &&
    record &&
    Object.values(waiting).some(item => byKind.dive[item.id]?.deviceId === id)
  ) {
    change.record = {...(record as Device), lastDiveIndex: -1};
    delete stamps.logPosition;
  }
  return change;
};

export const readEntries = async (
  transaction: Transaction,
  items: Waiting[],
): Promise<Entry[]> => {
  await transaction.prefetch(items.map(({kind, id}) => entryKey(kind, id)));
  const entries: Entry[] = [];
  for (const {kind, id} of items) {
    const entry = await transaction.get(kind, id);
    if (entry) {
      entries.push(entry);
    } else {
      transaction.damaged.add(entryKey(kind, id));
    }
  }
  return entries;
};

/** The next page of the queue, all of one kind, or just the record `onlyId`. Null when none waits. */
export const nextBatch = async (
  transaction: Transaction,
  {getState, nowMs}: AccountContext,
  onlyId?: string,
): Promise<Entry[] | null> => {
  const {records} = getState();
  const ready = Object.values(records.waiting).filter(
    ({id, parked}) => !parked && id === (onlyId ?? id),
  );
  const first = ready.reduce(
    (least, item) => Math.min(least, turnOf(item)),
    Infinity,
  );
  const items = ready
    .filter(item => turnOf(item) === first)
    .slice(0, maxChangesPerPage);
  const batch: Entry[] = [];
  for (const entry of firstPage(await readEntries(transaction, items))) {
    // If the server corrected a future stamp, each retry would get a later one and
    // could beat a newer edit. Outside a round, this phone's clock may be wrong too.
    const corrected = onlyId ? entry : withinClock(entry, nowMs());
    if (!equal(corrected, entry)) {
      await transaction.put(corrected);
    }
    batch.push(corrected);
  }
  return items.length > 0 ? batch : null;
};
