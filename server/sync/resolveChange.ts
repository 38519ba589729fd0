import equal from 'fast-deep-equal';
import {
  maxPhotosPerDive,
  type AnyRecord,
  type Dive,
  type Profile,
  type Version,
} from '../../models';
import {maxRecordLength, type Change} from '../../protocol/http';
import {
  baseMs,
  changedFields,
  conflictCopyOf,
  digestOf,
  haveRivalGases,
  isoOf,
  isPrivacyOnly,
  isSameContent,
  lacksSamples,
  mergeVersions,
  sampleCountOf,
  stampEdit,
  withinClock,
  type LiveVersion,
} from '../../protocol/sync';
import {Refusal} from '../http/refusal';

export type Resolution = {toStore: Change[]} & (
  | {outcome: 'needsSamples'; version?: undefined}
  /** `version` is what the server holds afterwards. */
  | {outcome: 'stored' | 'superseded'; version: Version}
);

const faultOf = (change: Change): string | null => {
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

/** Rejects what the schema can't see. */
export const checkChanges = (changes: Change[]): void => {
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

const checkLimits = ({kind, record, stamps}: LiveVersion): void => {
  if (kind === 'dive' && (record as Dive).photoKeys.length > maxPhotosPerDive) {
    throw new Refusal(409, 'photosOverLimit');
  }
  if (JSON.stringify({record, stamps}).length > maxRecordLength) {
    throw new Refusal(
      413,
      'tooLarge',
      `A record of over ${maxRecordLength} characters`,
    );
  }
};

/**
 * A change without stamps edits every field in which it differs, provided that
 * it is later than what is stored or, if it names its base, has seen that.
 */
const withStamps = (change: LiveVersion, stored: LiveVersion): LiveVersion => {
  if (change.stamps) {
    return change;
  }
  const storedMs = Date.parse(stored.updatedAt);
  const atMs = Date.parse(change.updatedAt);
  const isCurrent =
    change.basedOn === undefined ? atMs > storedMs : baseMs(change) >= storedMs;
  const record = {...stored.record, ...change.record};
  const edited = changedFields(change.kind, stored.record, record);
  return isCurrent
    ? {...change, record, stamps: stampEdit(stored, edited, atMs)}
    : stored;
};

/** The owner, the clock and the samples' digest are the server's to set. */
const normalised = (
  sent: Change,
  isNew: boolean,
  ownerId: string,
  nowMs: number,
): Change => {
  const change = withinClock(sent, nowMs);
  const {kind, record, samples} = change;
  const digested = samples && (!isNew || 'samplesDigest' in (record ?? {}));
  return {
    ...change,
    record: record && {
      ...withOwnTags(kind, record),
      ownerId,
      ...(digested && {samplesDigest: digestOf(JSON.stringify(samples))}),
    },
  };
};

/** A copy of each rival whose gases the merged profile doesn't have. */
const copiesOfLosers = (
  rivals: LiveVersion[],
  merged: LiveVersion,
): Version[] =>
  rivals
    .filter(({kind, record}) =>
      changedFields(kind, record, merged.record).includes('gases'),
    )
    .map(({kind, updatedAt, record}) => {
      const copy = conflictCopyOf(record as Profile);
      return {kind, id: copy.id, updatedAt, record: copy, stamps: {}};
    });

/** Decides what a change makes of the stored version. A deletion beats any edit. */
export const resolveChange = (
  sent: Change,
  stored: Version | undefined,
  ownerId: string,
  nowMs: number,
): Resolution => {
  if (stored && !stored.record) {
    return {outcome: 'superseded', version: stored, toStore: []};
  }
  const {samples, ...change} = normalised(sent, !stored, ownerId, nowMs);
  const {kind, id, record} = change;
  const storedMs = stored ? Date.parse(stored.updatedAt) : -1;
  const changeMs = Date.parse(change.updatedAt);
  if (!record) {
    const updatedAt = isoOf(Math.max(changeMs, storedMs + 1));
    const version = {kind, id, updatedAt, record};
    return {outcome: 'stored', version, toStore: [version]};
  }

  const held = stored as LiveVersion | undefined;
  const incoming = held
    ? withStamps({...change, record}, held)
    : {stamps: {}, ...change, record};
  const merged = held ? mergeVersions(held, incoming) : incoming;
  if (
    held &&
    Date.parse(incoming.updatedAt) <= storedMs &&
    isSameContent(held, merged)
  ) {
    return {outcome: 'superseded', version: held, toStore: []};
  }
  // No limit may keep a diver from hiding a dive.
  if (!held || kind !== 'dive' || !isPrivacyOnly(incoming)) {
    checkLimits(merged);
  }
  const takesSamples = lacksSamples(stored, merged);
  if (takesSamples && !samples) {
    return {outcome: 'needsSamples', toStore: []};
  }
  const isAsSent =
    !sent.stamps ||
    (equal(merged.stamps, sent.stamps) &&
      equal(
        {...merged.record, updatedAt: ''},
        {...sent.record, updatedAt: ''},
      ));
  // Two different versions never share a time.
  const updatedAt = isoOf(Math.max(changeMs + Number(!isAsSent), storedMs + 1));
  const version = {
    kind,
    id,
    updatedAt,
    record: {...merged.record, updatedAt},
    stamps: merged.stamps,
  };
  const rivals = held && haveRivalGases(held, incoming) ? [held, incoming] : [];
  return {
    outcome: isAsSent ? 'stored' : 'superseded',
    version,
    toStore: [
      takesSamples ? {...version, samples} : version,
      ...copiesOfLosers(rivals, merged),
    ],
  };
};
