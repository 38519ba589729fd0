import equal from 'fast-deep-equal';
import {profileVersion} from '../../diving';
import {
  maxProfileNameLength,
  type AnyRecord,
  type Profile,
  type RecordKind,
  type Stamps,
  type Version,
} from '../../models';
import {newId} from '../ids';
import {changedFields, fromFields, toFields} from './fields';
import {isWider} from './privacy';
import {
  baseMs,
  hasUnseenEdit,
  isoOf,
  latestStamps,
  stampEdit,
  trackedFields,
} from './stamps';

/** A version that is not a tombstone. */
export type LiveVersion = Version & {record: AnyRecord};

/**
 * An edit of a tracked field beats those that it has seen, and of two rival
 * privacies the narrower wins. Null leaves it to the stamps.
 */
const trackedWinner = (
  stored: LiveVersion,
  incoming: LiveVersion,
  field: string,
): LiveVersion | null => {
  const storedHasNews = hasUnseenEdit(stored, incoming, field);
  if (storedHasNews !== hasUnseenEdit(incoming, stored, field)) {
    return storedHasNews ? stored : incoming;
  }
  if (storedHasNews && field === 'privacy') {
    return isWider(stored.record, incoming.record) ? incoming : stored;
  }
  return null;
};

/**
 * Accepted warnings and an automatic name belong to one set of gases and
 * settings. They come from a source with just that set, never from a blend.
 */
const withDerivedValues = (merged: Profile, sources: Profile[]): Profile => {
  const alike = sources.filter(
    source => profileVersion(source) === profileVersion(merged),
  );
  const named = merged.autoName && alike.find(source => source.autoName);
  const isAccepted = alike.some(({accepted}) =>
    equal(accepted, merged.accepted),
  );
  return {
    ...merged,
    ...(named && {name: named.name, autoName: named.autoName}),
    accepted: isAccepted ? merged.accepted : [],
  };
};

/**
 * The one rule of sync, on phone and server. Each field takes the value that was
 * stamped last. One that neither has stamped takes that of the later base. A tie
 * keeps what is stored.
 */
export const mergeVersions = (
  stored: LiveVersion,
  incoming: LiveVersion,
): LiveVersion & {stamps: Stamps} => {
  const {kind} = stored;
  const fields = toFields(kind, stored.record);
  const offered = toFields(kind, incoming.record);
  const storedStamps = latestStamps(stored);
  const incomingStamps = latestStamps(incoming);
  for (const name of new Set([...fields.keys(), ...offered.keys()])) {
    const storedMs = storedStamps.get(name) ?? -1;
    const incomingMs = incomingStamps.get(name) ?? -1;
    const isLater =
      incomingMs > storedMs ||
      (storedMs < 0 && baseMs(incoming) > baseMs(stored));
    const winner =
      trackedFields[kind].includes(name) &&
      trackedWinner(stored, incoming, name);
    if (winner ? winner === incoming : isLater) {
      fields.set(name, offered.get(name));
    }
  }
  const record = fromFields(kind, stored.record, fields);
  const sources = [stored.record, incoming.record] as Profile[];
  return {
    ...stored,
    record:
      kind === 'profile'
        ? withDerivedValues(record as Profile, sources)
        : record,
    stamps: Object.fromEntries(latestStamps(stored, incoming)),
  };
};

/**
 * What an editor saves. The record may have changed from `opened` to `current`
 * while it was open, so the two merge as two phones' edits do, the editor's last.
 */
export const applyEdit = <Of extends AnyRecord>(
  kind: RecordKind,
  current: Of,
  opened: Of,
  edited: Of,
): Of => {
  const base = {kind, id: current.id, updatedAt: isoOf(0), record: opened};
  const editOf = (record: Of, atMs: number): LiveVersion => ({
    ...base,
    record,
    stamps: stampEdit(base, changedFields(kind, opened, record), atMs),
  });
  return mergeVersions(editOf(current, 1), editOf(edited, 2)).record as Of;
};

/** Whether each gave a profile other gases without seeing the other's. */
export const haveRivalGases = (one: LiveVersion, other: LiveVersion): boolean =>
  one.kind === 'profile' &&
  !equal((one.record as Profile).gases, (other.record as Profile).gases) &&
  hasUnseenEdit(one, other, 'gases') &&
  hasUnseenEdit(other, one, 'gases');

/** Keeps a profile whose gases lost. Its "(2)" reads the same in every language. */
export const conflictCopyOf = (loser: Profile): Profile => {
  const suffix = ' (2)';
  const stem = loser.name.slice(0, maxProfileNameLength - suffix.length);
  return {
    ...loser,
    id: newId(),
    // The cut may have split an emoji.
    name: stem.replace(/[\ud800-\udbff]$/, '') + suffix,
    autoName: loser.autoName && 'copy',
    lastPushedAt: null,
    conflictCopy: true,
  };
};

/** Whether the two hold the same values with the same stamps. */
export const isSameContent = (one: LiveVersion, other: LiveVersion): boolean =>
  equal(
    Object.fromEntries(latestStamps(one)),
    Object.fromEntries(latestStamps(other)),
  ) && changedFields(one.kind, one.record, other.record).length === 0;
