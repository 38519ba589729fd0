import {createAction, type Reducer} from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';
import type {Entry, RecordKind, RecordTypes} from '../../models';
import {noDives, withDives, type DiveIndex} from './diveIndex';

export type Waiting = Pick<Entry, 'kind' | 'id' | 'parked'> & {
  /** The server has never been seen to hold it. */
  isNew: boolean;
  urgent: boolean;
};

export type RecordsState = {
  byKind: {[Kind in RecordKind]: Record<string, RecordTypes[Kind]>};
  dives: DiveIndex;
  /** The upload queue, by storage key. */
  waiting: Record<string, Waiting>;
  /** Keys that stay in the store but can't be read. */
  unreadable: string[];
  /** False while older dives are still being read. */
  complete: boolean;
};

const empty: RecordsState = {
  byKind: {dive: noDives.byId, gear: {}, profile: {}, device: {}},
  dives: noDives,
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

export const entriesDamaged = createAction<string[]>('records/damaged');

type Update<Value> = [key: string, value: Value | undefined];

/** The same map if nothing changes, so that its readers have nothing to do. */
const withUpdates = <Value>(
  map: Record<string, Value>,
  updates: Update<Value>[],
): Record<string, Value> => {
  if (updates.every(([key, value]) => equal(map[key], value))) {
    return map;
  }
  // Spreading builds a new hidden class for each key, at several times the cost.
  const copy = Object.assign(Object.create(null), map);
  for (const [key, value] of updates) {
    if (value) {
      copy[key] = value;
    } else {
      delete copy[key];
    }
  }
  return copy;
};

/** A deletion or a narrower privacy, which never waits behind an upload. */
export const isUrgent = (entry: Entry): boolean =>
  entry.unsent && (entry.privacyPending || (!entry.record && !entry.parked));

const withEntries = (state: RecordsState, entries: Entry[]): RecordsState => {
  const recordsOf = <Kind extends RecordKind>(kind: Kind) =>
    entries
      .filter(entry => entry.kind === kind)
      .map(
        ({id, record}) =>
          [id, record ?? undefined] as Update<RecordTypes[Kind]>,
      );
  const queued = entries.map((entry): Update<Waiting> => {
    const {kind, id, parked, basedOn, unsent} = entry;
    const isNew = basedOn === null;
    const item = {kind, id, parked, isNew, urgent: isUrgent(entry)};
    return [entryKey(kind, id), unsent ? item : undefined];
  });
  const {byKind, unreadable} = state;
  const dives = withDives(state.dives, recordsOf('dive'));
  return {
    ...state,
    dives,
    byKind: {
      dive: dives.byId,
      gear: withUpdates(byKind.gear, recordsOf('gear')),
      profile: withUpdates(byKind.profile, recordsOf('profile')),
      device: withUpdates(byKind.device, recordsOf('device')),
    },
    waiting: withUpdates(state.waiting, queued),
    unreadable: unreadable.filter(
      key => !entries.some(({kind, id}) => key === entryKey(kind, id)),
    ),
  };
};

const withUnreadable = (state: RecordsState, keys: string[]): RecordsState => {
  const removals = keys.map((key): Update<Waiting> => [key, undefined]);
  return {
    ...state,
    waiting: withUpdates(state.waiting, removals),
    unreadable: [...new Set([...state.unreadable, ...keys])],
  };
};

export const recordsReducer: Reducer<RecordsState> = (
  state = empty,
  action,
) => {
  if (entriesStored.match(action)) {
    return withEntries(state, action.payload);
  }
  if (entriesDamaged.match(action)) {
    return withUnreadable(state, action.payload);
  }
  if (entriesLoaded.match(action)) {
    const {entries, unreadable, complete} = action.payload;
    return {
      ...withUnreadable(withEntries(state, entries), unreadable),
      complete,
    };
  }
  return state;
};
