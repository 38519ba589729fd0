import equal from 'fast-deep-equal';
import {privacyLevels, type Dive, type Entry, type EditLog} from '../../models';

const notEdited = ['ownerId', 'updatedAt', 'photoKeys'];

/** The fields that differ, and the keys of the photos that only one of the two has. */
const differences = (one: Dive, other: Dive): string[] => [
  ...(Object.keys({...one, ...other}) as (keyof Dive)[]).filter(
    field => !notEdited.includes(field) && !equal(one[field], other[field]),
  ),
  ...one.photoKeys.filter(key => !other.photoKeys.includes(key)),
  ...other.photoKeys.filter(key => !one.photoKeys.includes(key)),
];

/** The trail of a dive that is saved over `before`. */
export const logEdits = (
  before: Entry<'dive'> | undefined,
  dive: Dive,
): EditLog | undefined => {
  if (!before?.record) {
    return {basedOn: null, touched: {}};
  }
  const trail = before.unsent
    ? before.trail
    : {basedOn: before.updatedAt, touched: {}};
  const touched = differences(before.record, dive).map(name => [
    name,
    dive.updatedAt,
  ]);
  return (
    trail && {
      ...trail,
      touched: {...trail.touched, ...Object.fromEntries(touched)},
    }
  );
};

const openness = (dive: Dive): number => privacyLevels.indexOf(dive.privacy);

/**
 * Carries this phone's edits over to a version that it had not seen. The later
 * record wins, but only in what it touched. Photos that were added or removed,
 * and a narrower privacy, stand either way. Null when nothing is left to send.
 */
export const mergeEdits = (
  mine: Dive,
  {touched}: EditLog,
  theirs: Dive,
): {record: Dive; trail: EditLog} | null => {
  const later = mine.updatedAt > theirs.updatedAt;
  const stands = (field: string): boolean =>
    field === 'privacy' && openness(mine) < openness(theirs)
      ? true
      : later &&
        (field !== 'privacy' || (touched.privacy ?? '') > theirs.updatedAt);
  const won = Object.entries(mine).filter(
    ([field]) => field in touched && stands(field),
  );
  const record: Dive = {...theirs, ...Object.fromEntries(won)};

  const holder = (key: string): Dive => (key in touched ? mine : theirs);
  record.photoKeys = [
    ...new Set([...theirs.photoKeys, ...mine.photoKeys]),
  ].filter(key => holder(key).photoKeys.includes(key));
  record.photoTags = Object.fromEntries(
    record.photoKeys.flatMap(key => {
      const tagger = !theirs.photoKeys.includes(key)
        ? mine
        : mine.photoKeys.includes(key)
          ? record
          : theirs;
      const tags = tagger.photoTags[key];
      return tags ? [[key, tags]] : [];
    }),
  );

  const left = differences(theirs, record);
  if (left.length === 0) {
    return null;
  }
  record.updatedAt = later
    ? mine.updatedAt
    : new Date(Date.parse(theirs.updatedAt) + 1).toISOString();
  const stamps = left.map(name => [name, touched[name] ?? mine.updatedAt]);
  return {
    record,
    trail: {basedOn: theirs.updatedAt, touched: Object.fromEntries(stamps)},
  };
};

export const isWider = (one: unknown, other: unknown): boolean =>
  Boolean(one) && openness(one as Dive) > openness(other as Dive);
