import equal from 'fast-deep-equal';
import type {Entry, RecordKind} from '../../models';
import {firstPage, maxChangesPerPage, type Upload} from '../../protocol/http';
import {withinClock} from '../../protocol/sync';
import type {AccountContext} from '../records/accountContext';
import {baseOf} from '../records/entry';
import {entryKey, type RecordsState, type Waiting} from '../records/slice';
import type {Transaction} from '../records/transaction';

/** An entry and what is sent of it. A `partial` upload leaves the entry queued. */
export type Outgoing = {entry: Entry; upload: Upload; partial?: boolean};

/** Computers come last: their place in the log must not get ahead of their dives. */
export const sendingOrder: RecordKind[] = ['profile', 'gear', 'dive', 'device'];

/** Edits go ahead of new records, which an account at its quota can't add. */
const turnOf = ({kind, isNew}: Waiting): number =>
  sendingOrder.indexOf(kind) +
  (isNew || kind === 'device' ? sendingOrder.length : 0);

const asUpload = (entry: Entry): Upload => {
  const {kind, id, updatedAt, record, stamps = {}} = entry;
  return {
    kind,
    id,
    updatedAt,
    record,
    stamps,
    basedOn: baseOf(entry),
  } as Upload;
};

/**
 * While a dive of this computer waits, the server is told of no place in its
 * log, or another phone would resume from there and skip the dive.
 */
const inFull = (entry: Entry, {waiting, byKind}: RecordsState): Outgoing => {
  const upload = asUpload(entry);
  if (
    upload.kind === 'device' &&
    upload.record &&
    Object.values(waiting).some(
      ({id}) => byKind.dive[id]?.deviceId === entry.id,
    )
  ) {
    upload.record = {...upload.record, lastDiveIndex: -1};
    upload.stamps = {...upload.stamps};
    delete upload.stamps.logPosition;
  }
  return {entry, upload};
};

/** With no base and no other stamp, nothing else in the dive can be refused. */
const privacyOnly = (entry: Entry): Outgoing => {
  const stamps = {
    privacy: entry.stamps?.privacy ?? Date.parse(entry.updatedAt),
  };
  return {
    entry,
    upload: {...asUpload(entry), basedOn: null, stamps},
    partial: true,
  };
};

const readEntries = async (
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

export const urgentBatch = async (
  transaction: Transaction,
  items: Waiting[],
): Promise<Outgoing[]> =>
  (await readEntries(transaction, items)).map(entry =>
    entry.record ? privacyOnly(entry) : {entry, upload: asUpload(entry)},
  );

/** The next page of the queue, all of one kind, or just the record `onlyId`. Null when none waits. */
export const nextBatch = async (
  transaction: Transaction,
  {getState, nowMs}: AccountContext,
  onlyId?: string,
): Promise<Outgoing[] | null> => {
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
  const batch: Outgoing[] = [];
  for (const entry of firstPage(await readEntries(transaction, items))) {
    // Left to the server, each retry would be stamped anew and could beat a later
    // edit. Only a round has just set the clock.
    const corrected = onlyId ? entry : withinClock(entry, nowMs());
    if (!equal(corrected, entry)) {
      await transaction.put(corrected);
    }
    batch.push(inFull(corrected, records));
  }
  return items.length > 0 ? batch : null;
};
