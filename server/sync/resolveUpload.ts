import equal from 'fast-deep-equal';
import type {z} from 'zod';
import {
  maxPhotosPerDive,
  recordSchemas,
  type AnyRecord,
  type Dive,
  type Revision,
  type Sample,
} from '../../models';
import {maxRecordLength, type Upload} from '../../protocol/http';
import {
  changedFields,
  digestOf,
  isoOf,
  isSameContent,
  isWider,
  lacksSamples,
  mergeRevisions,
  sampleCountOf,
  stampFields,
  withinClock,
  type LiveRevision,
  type Merged,
} from '../../protocol/sync';
import {Refusal} from '../http/refusal';

export type Write = Revision & {samples?: Sample[]};

export type UploadResult =
  | {
      outcome: 'stored' | 'superseded';
      /** What the server holds afterwards. */
      version: Write;
      changed: boolean;
    }
  | {outcome: 'needsSamples'};

const faultOf = (change: Upload): string | null => {
  if (change.id !== change.id.toLowerCase()) {
    return 'id: must be in lower case';
  }
  if (change.record && change.record.id !== change.id) {
    return 'record.id: differs from id';
  }
  // A dot would pass for a photo's or a setting's field.
  if (
    Object.keys(change.record ?? {}).some(name => !/^\w{1,100}$/.test(name))
  ) {
    return 'record: a name must be up to 100 letters, digits or underscores';
  }
  const {samples} = change;
  return samples && samples.length !== sampleCountOf(change)
    ? 'samples: their number differs from sampleCount'
    : null;
};

/** Refuses what the schema can't see. */
export const checkChanges = (changes: Upload[]): void => {
  const seen = new Set<string>();
  changes.forEach((change, index) => {
    const fault = seen.has(change.id) ? 'id: given twice' : faultOf(change);
    if (fault) {
      throw new Refusal(400, 'badRequest', `body.changes.${index}.${fault}`);
    }
    seen.add(change.id);
  });
};

/** Drops the tags of photos that a dive doesn't have. */
export const withOwnTags = (kind: string, record: AnyRecord): AnyRecord => {
  if (kind !== 'dive') {
    return record;
  }
  const {photoKeys, photoTags} = record as Dive;
  const own = Object.entries(photoTags).filter(([key]) =>
    photoKeys.includes(key),
  );
  return {...record, photoTags: Object.fromEntries(own)};
};

/** A privacy that is no wider, and nothing else. No limit holds that back. */
const onlyHides = (stored: LiveRevision, change: LiveRevision): boolean =>
  change.basedOn === null &&
  equal(Object.keys(change.stamps ?? {}), ['privacy']) &&
  !isWider(change.record, stored.record);

const checkLimits = (kind: string, merged: Merged): void => {
  if (
    kind === 'dive' &&
    (merged.record as Dive).photoKeys.length > maxPhotosPerDive
  ) {
    throw new Refusal(409, 'photosOverLimit');
  }
  if (JSON.stringify(merged).length > maxRecordLength) {
    throw new Refusal(
      413,
      'tooLarge',
      `A record of over ${maxRecordLength} characters`,
    );
  }
};

/**
 * A change without stamps is an edit of every field in which it differs. It
 * must be later than what is stored or, if it names its base, have seen it.
 */
const replace = (stored: LiveRevision, change: LiveRevision): Merged | null => {
  const {kind, basedOn = null} = change;
  const storedMs = Date.parse(stored.updatedAt);
  const atMs = Date.parse(change.updatedAt);
  const isCurrent =
    change.basedOn === undefined
      ? atMs > storedMs
      : basedOn !== null && Date.parse(basedOn) >= storedMs;
  // A field that the sender doesn't know comes absent or at its default, and stays as it is.
  const schemas = new Map<string, z.ZodType>(
    Object.entries(recordSchemas[kind].shape),
  );
  const given = Object.entries(change.record).filter(
    ([name, value]) =>
      !equal(value, schemas.get(name)?.safeParse(undefined).data),
  );
  const record = {...stored.record, ...Object.fromEntries(given)};
  const edited = changedFields(kind, stored.record, record);
  return isCurrent
    ? {record, stamps: stampFields(stored.stamps, edited, atMs)}
    : null;
};

/** The change as it counts: the owner, the clock and the digest are the server's. */
const normalised = (
  upload: Upload,
  isNew: boolean,
  ownerId: string,
  nowMs: number,
): Write => {
  const {kind, record, samples, ...rest} = withinClock(upload, nowMs);
  const digested = samples && (!isNew || 'samplesDigest' in (record ?? {}));
  return {
    ...rest,
    kind,
    samples,
    record: record && {
      ...withOwnTags(kind, record),
      ownerId,
      ...(digested && {samplesDigest: digestOf(JSON.stringify(samples))}),
    },
  };
};

/** Decides what an upload makes of the stored version. A deletion beats any edit. */
export const resolveUpload = (
  upload: Upload,
  stored: Revision | undefined,
  ownerId: string,
  nowMs: number,
): UploadResult => {
  const change = normalised(upload, !stored, ownerId, nowMs);
  const {kind, id, record} = change;
  if (stored && !stored.record) {
    return {outcome: 'superseded', version: stored, changed: false};
  }
  const storedMs = stored ? Date.parse(stored.updatedAt) : -1;
  const changeMs = Date.parse(change.updatedAt);
  if (!record) {
    const updatedAt = isoOf(Math.max(changeMs, storedMs + 1));
    return {
      outcome: 'stored',
      version: {kind, id, updatedAt, record},
      changed: true,
    };
  }

  const held = stored as LiveRevision | undefined;
  const incoming = {...change, record};
  const merged = !held
    ? {record, stamps: change.stamps ?? {}}
    : change.stamps
      ? mergeRevisions(kind, held, incoming)
      : replace(held, incoming);
  if (
    !merged ||
    (held && changeMs <= storedMs && isSameContent(kind, held, merged))
  ) {
    return {outcome: 'superseded', version: held as Revision, changed: false};
  }
  if (!held || !onlyHides(held, incoming)) {
    checkLimits(kind, merged);
  }
  const takesSamples = lacksSamples(stored, merged);
  if (takesSamples && !change.samples) {
    return {outcome: 'needsSamples'};
  }
  const isAsSent =
    !upload.stamps ||
    (equal(merged.stamps, upload.stamps) &&
      equal(
        {...merged.record, updatedAt: ''},
        {...upload.record, updatedAt: ''},
      ));
  // Two different versions never share a time.
  const updatedAt = isoOf(Math.max(changeMs + Number(!isAsSent), storedMs + 1));
  return {
    outcome: isAsSent ? 'stored' : 'superseded',
    changed: true,
    version: {
      kind,
      id,
      updatedAt,
      record: {...merged.record, updatedAt},
      stamps: merged.stamps,
      samples: takesSamples ? change.samples : undefined,
    },
  };
};
