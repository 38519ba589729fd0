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
  profile: {typedName: ['name', 'autoName']},
};

/** The properties that are split into several fields. */
const splitProperties: Record<RecordKind, string[]> = {
  dive: ['startAt', 'photoKeys', 'photoTags'],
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
  const skipped = [...identity, ...splitProperties[kind]];
  // As JSON has it, where an undefined value is no value.
  const stored: object = JSON.parse(JSON.stringify(record));
  for (const [property, value] of Object.entries(stored)) {
    if (!skipped.includes(property)) {
      const name = fieldOf(kind, property);
      fields.set(name, {...(fields.get(name) as object), [property]: value});
    }
  }
  if (kind === 'dive') {
    const {startAt, photoKeys, photoTags} = record as Dive;
    const [date, time] = startAt.split('T');
    fields.set('startAt.date', date).set('startAt.time', time);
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
      [
        'startAt',
        `${fields.get('startAt.date')}T${fields.get('startAt.time')}`,
      ],
      ['photoKeys', photoKeys],
      ['photoTags', Object.fromEntries(tags)],
    );
  } else if (kind === 'profile') {
    properties.push(['values', Object.fromEntries(members('values.'))]);
  }
  return {...Object.fromEntries(properties), id, ownerId, updatedAt} as Of;
};

/** The fields that were edited. A new wording of an automatic name is no edit. */
export const changedFields = (
  kind: RecordKind,
  before: AnyRecord,
  after: AnyRecord,
): string[] => {
  const [was, is] = [toFields(kind, before), toFields(kind, after)];
  const names = new Set([...was.keys(), ...is.keys()]);
  if ((before as Profile).autoName && (after as Profile).autoName) {
    names.delete('typedName');
  }
  return [...names].filter(name => !equal(was.get(name), is.get(name)));
};
