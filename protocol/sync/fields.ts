import equal from 'fast-deep-equal';
import type {AnyRecord, Dive, Profile, RecordKind} from '../../models';

/** A record's values, split into the units in which two edits conflict. */
export type Fields = Map<string, unknown>;

/** Properties that make sense only together, and the field that they form. */
const groups: Record<RecordKind, Record<string, string[]>> = {
  dive: {
    samples: ['sampleCount', 'samplesDigest', 'outlineM', 'droppedSamples'],
    gases: ['gases', 'metrics'],
  },
  device: {logPosition: ['logId', 'lastDiveIndex']},
  gear: {},
  profile: {},
};

/** The properties of which each member is a field. */
const collections: Record<RecordKind, string[]> = {
  dive: ['photoKeys', 'photoTags'],
  profile: ['values'],
  device: [],
  gear: [],
};

const identity = ['id', 'ownerId', 'updatedAt'];

export const photoFields = (key: string): [string, string, string] => [
  `photo.${key}`,
  `species.${key}`,
  `rig.${key}`,
];

/** The name of the field that holds a property. */
export const fieldOf = (kind: RecordKind, property: string): string =>
  Object.entries(groups[kind]).find(([, members]) =>
    members.includes(property),
  )?.[0] ?? property;

export const toFields = (kind: RecordKind, record: AnyRecord): Fields => {
  const fields: Fields = new Map();
  const skipped = [...identity, ...collections[kind]];
  for (const [property, value] of Object.entries(record)) {
    if (value !== undefined && !skipped.includes(property)) {
      const name = fieldOf(kind, property);
      const group = fields.get(name) as object | undefined;
      // As JSON has it, where an undefined value is no value.
      fields.set(name, {
        ...group,
        [property]: JSON.parse(JSON.stringify(value)),
      });
    }
  }
  if (kind === 'dive') {
    const {photoKeys, photoTags} = record as Dive;
    for (const key of photoKeys) {
      const [photo, species, rig] = photoFields(key);
      fields.set(photo, true);
      fields.set(species, photoTags[key]?.species || undefined);
      fields.set(rig, photoTags[key]?.rig || undefined);
    }
  } else if (kind === 'profile') {
    for (const [key, value] of Object.entries((record as Profile).values)) {
      fields.set(`values.${key}`, value);
    }
  }
  return fields;
};

/** The record with the identity of `like` that holds these fields. */
export const fromFields = <Of extends AnyRecord>(
  kind: RecordKind,
  like: Of,
  fields: Fields,
): Of => {
  const {id, ownerId, updatedAt} = like;
  const present = [...fields].filter(([, value]) => value !== undefined);
  const members = (prefix: string): [string, unknown][] =>
    present
      .filter(([name]) => name.startsWith(prefix))
      .map(([name, value]) => [name.slice(prefix.length), value]);
  const properties = present.flatMap(([, value]) =>
    typeof value === 'object' ? Object.entries(value as object) : [],
  );
  if (kind === 'dive') {
    const photoKeys = members('photo.').map(([key]) => key);
    const tags = photoKeys.flatMap(key => {
      const [, species = '', rig = ''] = photoFields(key).map(name =>
        fields.get(name),
      );
      return species || rig ? [[key, {species, rig}]] : [];
    });
    properties.push(
      ['photoKeys', photoKeys],
      ['photoTags', Object.fromEntries(tags)],
    );
  } else if (kind === 'profile') {
    properties.push(['values', Object.fromEntries(members('values.'))]);
  }
  return {...Object.fromEntries(properties), id, ownerId, updatedAt} as Of;
};

const differences = (one: Fields, other: Fields): string[] =>
  [...new Set([...one.keys(), ...other.keys()])].filter(
    name => !equal(one.get(name), other.get(name)),
  );

export const changedFields = (
  kind: RecordKind,
  before: AnyRecord,
  after: AnyRecord,
): string[] => differences(toFields(kind, before), toFields(kind, after));

/** Gives `current` the changes that turned `opened` into `edited`, and no others. */
export const applyEdit = <Of extends AnyRecord>(
  kind: RecordKind,
  current: Of,
  opened: Of,
  edited: Of,
): Of => {
  const fields = toFields(kind, current);
  const after = toFields(kind, edited);
  for (const name of differences(toFields(kind, opened), after)) {
    fields.set(name, after.get(name));
  }
  return fromFields(kind, current, fields);
};
