import {createAction, type Reducer} from '@reduxjs/toolkit';
import type {Entry, RecordKind, RecordTypes} from '../../models';

export type Waiting = Pick<Entry, 'kind' | 'id' | 'parked' | 'privacyPending'>;

export type RecordsState = {
  byKind: {[Kind in RecordKind]: Record<string, RecordTypes[Kind]>};
  /** The upload queue, by storage key. */
  waiting: Record<string, Waiting>;
  /** Keys that stay in the store but can't be read. */
  unreadable: string[];
  /** False while older dives are still being read. */
  complete: boolean;
};

const empty: RecordsState = {
  byKind: {dive: {}, gear: {}, profile: {}, device: {}},
  waiting: {},
  unreadable: [],
  complete: false,
};

export const entryKey = (kind: RecordKind, id: string): string =>
  `${kind}/${id}`;
export const samplesKey = (diveId: string): string => `samples/${diveId}`;

export const entriesLoaded = createAction<{
  entries: Entry[];
  unreadable: string[];
  complete: boolean;
}>('records/loaded');
export const entriesStored = createAction<Entry[]>('records/stored');

/** Spreading builds a new hidden class for each id, at several times the cost. */
const copyOf = <Value>(byId: Record<string, Value>): Record<string, Value> => {
  const copy = Object.create(null);
  for (const id of Object.keys(byId)) {
    copy[id] = byId[id];
  }
  return copy;
};

// Plain copies, once for each batch: drafting thousands of dives costs far more.
const withEntries = (state: RecordsState, entries: Entry[]): RecordsState => {
  const byKind: Record<RecordKind, Record<string, unknown>> = {...state.byKind};
  const waiting = copyOf(state.waiting);
  for (const kind of new Set(entries.map(entry => entry.kind))) {
    byKind[kind] = copyOf(byKind[kind]);
  }
  for (const {kind, id, record, unsent, parked, privacyPending} of entries) {
    if (record) {
      byKind[kind][id] = record;
    } else {
      delete byKind[kind][id];
    }
    if (unsent) {
      waiting[entryKey(kind, id)] = {kind, id, parked, privacyPending};
    } else {
      delete waiting[entryKey(kind, id)];
    }
  }
  return {...state, byKind: byKind as RecordsState['byKind'], waiting};
};

export const recordsReducer: Reducer<RecordsState> = (
  state = empty,
  action,
) => {
  if (entriesStored.match(action)) {
    return withEntries(state, action.payload);
  }
  if (entriesLoaded.match(action)) {
    const {entries, unreadable, complete} = action.payload;
    return {
      ...withEntries(state, entries),
      unreadable: [...state.unreadable, ...unreadable],
      complete,
    };
  }
  return state;
};
