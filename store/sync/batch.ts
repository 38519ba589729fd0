import type {Entry, RecordKind} from '../../models';
import {
  firstPage,
  isFromFuture,
  maxChangesPerPage,
  type Upload,
} from '../../protocol/http';
import type {AccountContext} from '../records/accountContext';
import {entryKey, type RecordsState} from '../records/slice';
import type {Transaction} from '../records/transaction';

/** Computers come last: their place in the log must not get ahead of their dives. */
const sendingOrder: RecordKind[] = ['profile', 'gear', 'dive', 'device'];

/**
 * While a dive of this computer is parked, the server is told of no place in
 * its log, or another phone would resume from there and skip the dive.
 */
const asUpload = (entry: Entry, {waiting, byKind}: RecordsState): Upload => {
  const {kind, id, updatedAt, record, trail} = entry;
  const heldBack =
    kind === 'device' &&
    record &&
    Object.values(waiting).some(each => byKind.dive[each.id]?.deviceId === id);
  return {
    kind,
    id,
    updatedAt,
    basedOn: trail?.basedOn,
    record: heldBack ? {...record, lastDiveIndex: -1} : record,
  } as Upload;
};

/**
 * A stamp from a wrong clock is corrected here and kept. Left to the server, each
 * retry would be stamped anew, and could beat an edit that was made after it.
 */
const withValidStamp = async (
  transaction: Transaction,
  entry: Entry,
  nowMs: number,
): Promise<Entry> => {
  if (!isFromFuture(entry.updatedAt, nowMs)) {
    return entry;
  }
  const corrected = restamped(entry, new Date(nowMs).toISOString());
  await transaction.put(corrected);
  return corrected;
};

export const restamped = (entry: Entry, updatedAt: string): Entry => ({
  ...entry,
  updatedAt,
  record: entry.record && {...entry.record, updatedAt},
});

/** The next page of the queue, all of one kind, or just the record `onlyId`. */
export const nextBatch = async (
  transaction: Transaction,
  {getState, nowMs}: AccountContext,
  onlyId?: string,
): Promise<Upload[]> => {
  const {records} = getState();
  const ready = Object.values(records.waiting).filter(
    ({id, parked}) => !parked && id === (onlyId ?? id),
  );
  const kind = sendingOrder.find(each =>
    ready.some(item => item.kind === each),
  );
  const items = ready
    .filter(item => item.kind === kind)
    .slice(0, maxChangesPerPage);
  await transaction.prefetch(items.map(item => entryKey(item.kind, item.id)));
  const uploads: Upload[] = [];
  for (const item of items) {
    const entry = await transaction.get(item.kind, item.id);
    if (entry) {
      const sound = await withValidStamp(transaction, entry, nowMs());
      uploads.push(asUpload(sound, records));
    }
  }
  return firstPage(uploads);
};
