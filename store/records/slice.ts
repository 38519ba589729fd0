import {createAction, type Reducer} from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';
import type {Entry, RecordKind, RecordTypes} from '../../models';
import {noDives, withDives, type DiveIndex} from './diveIndex';

export type Waiting = Pick<Entry, 'kind' | 'id' | 'parked'> & {
  /** The server has never been seen to hold it. */
  isNew: boolean;
};

export type RecordsState = {
  byKind: {[Kind in RecordKind]: Record<string, RecordTypes[Kind]>};
  dives: DiveIndex;
  /** The upload queue, by storage key. */
  waiting: Record<string, Waiting>;
  /** The part of the queue that `isUrgent`. */
  urgent: Record<string, Waiting>;
  /** Keys that stay in the store but can't be read. */
  unreadable: string[];
  /** False while older dives are still being read. */
  complete: boolean;
};

const empty: RecordsState = {
  byKind: {dive: noDives.byId, gear: {}, profile: {}, device: {}},
  dives: noDives,
  waiting: {},
  urgent: {},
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

type Change<Value> = [key: string, value: Value | undefined];

/** The same map if nothing changes, so that its readers have nothing to do. */
const withChanges = <Value>(
  map: Record<string, Value>,
  changes: Change<Value>[],
): Record<string, Value> => {
  if (changes.every(([key, value]) => equal(map[key], value))) {
    return map;
  }
  // Spreading builds a new hidden class for each key, at several times the cost.
  const copy = Object.assign(Object.create(null), map);
  for (const [key, value] of changes) {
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
          [id, record ?? undefined] as Change<RecordTypes[Kind]>,
      );
  const queued = (belongs: (entry: Entry) => boolean) =>
    entries.map((entry): Change<Waiting> => {
      const {kind, id, parked, basedOn} = entry;
      return [
        entryKey(kind, id),
        belongs(entry)
          ? {kind, id, parked, isNew: basedOn === null}
          : undefined,
      ];
    });
  const {byKind, unreadable} = state;
  const dives = withDives(state.dives, recordsOf('dive'));
  return {
    ...state,
    dives,
    byKind: {
      dive: dives.byId,
      gear: withChanges(byKind.gear, recordsOf('gear')),
      profile: withChanges(byKind.profile, recordsOf('profile')),
      device: withChanges(byKind.device, recordsOf('device')),
    },
    waiting: withChanges(
      state.waiting,
      queued(entry => entry.unsent),
    ),
    urgent: withChanges(state.urgent, queued(isUrgent)),
    unreadable: unreadable.filter(
      key => !entries.some(({kind, id}) => key === entryKey(kind, id)),
    ),
  };
};

const withUnreadable = (state: RecordsState, keys: string[]): RecordsState => {
  const removals = keys.map((key): Change<Waiting> => [key, undefined]);
  return {
    ...state,
    waiting: withChanges(state.waiting, removals),
    urgent: withChanges(state.urgent, removals),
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
