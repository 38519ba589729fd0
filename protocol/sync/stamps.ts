import type {Profile, Stamps, Version} from '../../models';
import {newId} from '../ids';

/** A phone knows the server's clock only as well as its link allows. */
const clockToleranceMs = 60_000;

/**
 * For these fields we must know whether one edit was made in sight of another,
 * and clocks can't tell that. So each edit of them also leaves a stamp with an
 * id of its own, such as `privacy@3f2a9c1e`, which later versions carry along.
 */
export const trackedFields = {
  dive: ['privacy'],
  profile: ['gases'],
  gear: [] as string[],
  device: [] as string[],
};

/** Far more edits are kept than compared, so that a dropped one isn't taken for unseen. */
const editsKept = 50;
const editsCompared = 10;

export const isoOf = (ms: number): string => new Date(ms).toISOString();

/** The age of the fields that have no stamp. */
export const baseMs = ({basedOn, updatedAt}: Version): number =>
  basedOn === null ? -1 : Date.parse(basedOn ?? updatedAt);

/** The stamps of a tracked field's edits, newest first. */
export const editsOf = (stamps: Stamps, field: string): [string, number][] =>
  Object.entries(stamps)
    .filter(([name]) => name.startsWith(`${field}@`))
    .sort(([a, aMs], [b, bMs]) => bMs - aMs || (a < b ? -1 : 1));

/** Format 2 stamped date and time as one, and also each rewording of an automatic name. */
const fieldsStampedAs = (name: string, {kind, record}: Version): string[] => {
  switch (`${kind}.${name}`) {
    case 'dive.startAt':
      return ['startAt.date', 'startAt.time'];
    case 'profile.name':
      return (record as Profile).autoName ? [] : ['typedName'];
    case 'profile.autoName':
      return ['typedName'];
    default:
      return [name];
  }
};

/** The latest stamp of each field among these versions of one record. */
export const latestStamps = (...versions: Version[]): Map<string, number> => {
  const latest = new Map<string, number>();
  for (const version of versions) {
    for (const [name, ms] of Object.entries(version.stamps ?? {})) {
      for (const field of fieldsStampedAs(name, version)) {
        latest.set(field, Math.max(ms, latest.get(field) ?? 0));
      }
    }
    for (const field of trackedFields[version.kind]) {
      const oldest = editsOf(Object.fromEntries(latest), field).slice(
        editsKept,
      );
      oldest.forEach(([name]) => latest.delete(name));
    }
  }
  return latest;
};

/** Stamps the fields as edited at `atMs`, and in any case after their last edit. */
export const stampEdit = (
  before: Version,
  fields: string[],
  atMs: number,
): Stamps => {
  const stamps = latestStamps(before);
  for (const field of fields) {
    const lastMs = stamps.get(field) ?? 0;
    const ms = Math.max(atMs, lastMs + 1);
    stamps.set(field, ms);
    if (trackedFields[before.kind].includes(field)) {
      stamps.set(`${field}@${newId().slice(0, 8)}`, ms);
      // The edit that this one replaces has been seen, even if it came with no id.
      if (lastMs > 0 && !hasEditAt(before, field, lastMs)) {
        stamps.set(`${field}@${lastMs}`, lastMs);
      }
    }
  }
  return Object.fromEntries(stamps);
};

const hasEditAt = (
  {stamps = {}}: Version,
  field: string,
  ms: number,
): boolean => editsOf(stamps, field).some(([, editMs]) => editMs === ms);

/** Whether `one` holds an edit of a tracked field that `other` has not seen. */
export const hasUnseenEdit = (
  one: Version,
  other: Version,
  field: string,
): boolean => {
  const recent = editsOf(one.stamps ?? {}, field).slice(0, editsCompared);
  if (recent.some(([name]) => other.stamps?.[name] === undefined)) {
    return true;
  }
  // An edit from format 1 or 2 has no id. It is unseen if it came after the two parted.
  const ms = one.stamps ? one.stamps[field] : Date.parse(one.updatedAt);
  return (
    ms !== undefined &&
    ms !== other.stamps?.[field] &&
    ms > Math.min(baseMs(one), baseMs(other)) &&
    ![one, other].some(version => hasEditAt(version, field, ms))
  );
};

/** The version with every time from a wrong clock brought back to `nowMs`. */
export const withinClock = <Of extends Version>(
  version: Of,
  nowMs: number,
): Of => {
  const bounded = (ms: number): number =>
    ms > nowMs + clockToleranceMs ? nowMs : Math.max(0, ms);
  const {basedOn, stamps, record} = version;
  const updatedAt = isoOf(bounded(Date.parse(version.updatedAt)));
  const times = Object.entries(stamps ?? {});
  return {
    ...version,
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
