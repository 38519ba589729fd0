import equal from 'fast-deep-equal';
import {profileVersion} from '../../diving';
import {
  privacyLevels,
  type AnyRecord,
  type Dive,
  type Profile,
  type RecordKind,
  type Revision,
  type Stamps,
} from '../../models';
import {changedFields, fromFields, toFields, type Fields} from './fields';

/** A revision that is not a tombstone. */
export type LiveRevision = Revision & {record: AnyRecord};

export type Merged = {record: AnyRecord; stamps: Stamps};

/** A phone knows the server's clock only as well as its link allows. */
const clockToleranceMs = 60_000;

export const isoOf = (ms: number): string => new Date(ms).toISOString();

/** The revision with every time from a wrong clock brought back to `nowMs`. */
export const withinClock = <Of extends Revision>(
  revision: Of,
  nowMs: number,
): Of => {
  const bounded = (ms: number): number =>
    ms > nowMs + clockToleranceMs ? nowMs : Math.max(0, ms);
  const {basedOn, stamps, record} = revision;
  const updatedAt = isoOf(bounded(Date.parse(revision.updatedAt)));
  const times = Object.entries(stamps ?? {});
  return {
    ...revision,
    updatedAt,
    record: record && {...record, updatedAt},
    ...(basedOn && {basedOn: isoOf(bounded(Date.parse(basedOn)))}),
    ...(stamps && {
      stamps: Object.fromEntries(
        times.map(([name, ms]) => [name, bounded(ms)]),
      ),
    }),
  };
};

/** Stamps the fields as edited at `atMs`, and in any case after their last edit. */
export const stampFields = (
  stamps: Stamps | undefined,
  names: string[],
  atMs: number,
): Stamps => {
  const next = new Map(Object.entries(stamps ?? {}));
  names.forEach(name =>
    next.set(name, Math.max(atMs, (next.get(name) ?? 0) + 1)),
  );
  return Object.fromEntries(next);
};

const audience = (record: AnyRecord): number =>
  privacyLevels.indexOf((record as Dive).privacy);

/** Whether more people may see `one`. Only dives differ in that. */
export const isWider = (one: AnyRecord, other: AnyRecord): boolean =>
  audience(one) > audience(other);

/** The age of the fields that have no stamp. */
export const baseMs = ({basedOn, updatedAt}: Revision): number =>
  basedOn === null ? -1 : Date.parse(basedOn ?? updatedAt);

/** A dive stored before fields had stamps may have been hidden as late as its last edit. */
const stampsOf = (stored: LiveRevision, incoming: LiveRevision): Stamps =>
  stored.stamps ??
  (incoming.stamps?.privacy && isWider(incoming.record, stored.record)
    ? {privacy: Date.parse(stored.updatedAt)}
    : {});

/** Warnings are accepted for one set of gases and settings, and never for a blend of two. */
const acceptedIn = (merged: Profile, sources: Profile[]): string[] =>
  sources.some(
    source =>
      equal(source.accepted, merged.accepted) &&
      profileVersion(source) === profileVersion(merged),
  )
    ? merged.accepted
    : [];

/**
 * The one rule of sync, on phone and server. Each field takes the value that was
 * stamped last. One that neither has stamped takes that of the later base. A tie
 * keeps what the server has stored.
 */
export const mergeRevisions = (
  kind: RecordKind,
  stored: LiveRevision,
  incoming: LiveRevision,
): Merged => {
  const fields: Fields = toFields(kind, stored.record);
  const stamps = new Map(Object.entries(stampsOf(stored, incoming)));
  const offered = toFields(kind, incoming.record);
  if (baseMs(incoming) > baseMs(stored)) {
    for (const name of [...fields.keys(), ...offered.keys()]) {
      if (!stamps.has(name)) {
        fields.set(name, offered.get(name));
      }
    }
  }
  for (const [name, ms] of Object.entries(incoming.stamps ?? {})) {
    if (ms > (stamps.get(name) ?? -1)) {
      stamps.set(name, ms);
      fields.set(name, offered.get(name));
    }
  }
  const record = fromFields(kind, stored.record, fields);
  if (kind === 'profile') {
    const sources = [stored.record, incoming.record] as Profile[];
    (record as Profile).accepted = acceptedIn(record as Profile, sources);
  }
  return {record, stamps: Object.fromEntries(stamps)};
};

/** Whether the two hold the same values with the same stamps. */
export const isSameContent = (
  kind: RecordKind,
  one: Pick<LiveRevision, 'record' | 'stamps'>,
  other: Pick<LiveRevision, 'record' | 'stamps'>,
): boolean =>
  equal(one.stamps ?? {}, other.stamps ?? {}) &&
  changedFields(kind, one.record, other.record).length === 0;
