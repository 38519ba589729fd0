// What a logbook must hold after a run of edits. It shares no code with the app.
import {isDeepStrictEqual} from 'node:util';
import {createRivals} from './rivals';

const day = n => `20${10 + (n % 80)}-05-23`;
const gases = n => [{o2: 21 + (n % 70), he: 0, role: 'bottom'}];
const text = n => `text ${n}`;
const orAbsent = valueOf => n => (n % 4 === 0 ? undefined : valueOf(n));

/** For each field that a diver types, its value at step `n`. A dot leads into an object. */
export const typedFields = {
  dive: {
    notes: text,
    siteName: text,
    'startAt.date': day,
    'startAt.time': n => `${10 + (n % 14)}:${10 + (n % 50)}:00`,
    maxDepthM: n => 20 + n,
    durationSec: n => 600 + n,
    minTempC: n => n / 4,
    visibilityM: n => n,
    buddies: n => [text(n)],
    sitePosition: n => ({lat: n / 2, lng: 7}),
    gases,
    gfHigh: orAbsent(n => 10 + (n % 90)),
    fieldOfLaterRelease: orAbsent(text),
  },
  gear: {
    type: text,
    brand: text,
    model: text,
    serial: text,
    notes: text,
    purchasedAt: day,
    lastServiceAt: day,
    serviceIntervalMonths: n => 1 + n,
  },
  profile: {
    typedName: n => (n % 2 === 0 ? undefined : text(n)),
    altitudeM: orAbsent(n => 300 + n),
    plannedDepthM: n => 31 + n,
    gases,
    'values.gfLow': orAbsent(n => n),
    'values.gfHigh': n => n,
    'values.brightness': orAbsent(n => n),
  },
  device: {paired: n => n % 2 === 0},
};

/** What the app writes by itself, and no diver types. */
export const notedFields = {
  profile: {lastPushedAt: n => `${day(n)}T09:30:00.000Z`},
  device: {
    firmware: text,
    lastSyncAt: n => `${day(n)}T09:30:00.000Z`,
    lastDiveIndex: n => n,
  },
};

/** What the editor shows as one field, where that is not one property. */
const parts = {
  'startAt.date': {
    get: ({startAt}) => startAt.slice(0, 10),
    set: ({startAt}, date) => ({startAt: date + startAt.slice(10)}),
  },
  'startAt.time': {
    get: ({startAt}) => startAt.slice(11),
    set: ({startAt}, time) => ({startAt: startAt.slice(0, 11) + time}),
  },
  typedName: {
    get: ({name, autoName}) => (autoName ? undefined : name),
    set: (_, name) => ({
      name: name ?? 'Air',
      autoName: name ? undefined : 'plain',
    }),
  },
};

export const valueAt = (record, path) =>
  path in parts
    ? parts[path].get(record)
    : path.split('.').reduce((value, name) => value?.[name], record);

export const withValue = (record, path, value) => {
  if (path in parts) {
    return {...record, ...parts[path].set(record, value)};
  }
  const [name, ...rest] = path.split('.');
  const inner = rest.length
    ? withValue(record?.[name], rest.join('.'), value)
    : value;
  return {...record, [name]: inner};
};

const has = (values, value) =>
  values.some(each => isDeepStrictEqual(each, value));

/** When a clock is set while offline, nobody can know which of two edits was later. */
export const createModel = ({clocksJump}) => {
  const records = new Map();
  const fieldOf = (id, path) => {
    const {fields, created} = records.get(id);
    const first = valueAt(created, path);
    return (fields[path] ??= {
      allowed: [first],
      descent: [first],
      edited: false,
    });
  };
  const rivals = createRivals();
  return {
    records,
    rivals,
    added: (kind, created) =>
      records.set(created.id, {
        kind,
        created,
        fields: {},
        photos: new Set(),
        deleted: false,
      }),
    typed: (id, path, value) => {
      const field = fieldOf(id, path);
      const earlier = clocksJump && field.edited ? field.allowed : [];
      field.allowed = [...earlier, value];
      field.descent = [...(earlier.length ? field.descent : []), value];
      field.edited = true;
    },
    /** An import replaces only the value that it saw, and never a typed one that it didn't. */
    imported: (id, path, shown, value) => {
      const field = fieldOf(id, path);
      if (has(field.descent, shown)) {
        field.descent.push(value);
        field.allowed = [
          ...field.allowed.filter(each => !isDeepStrictEqual(each, shown)),
          value,
        ];
      }
    },
    allowed: (id, path) => fieldOf(id, path).allowed,
    /** The faults of a record as the server holds it, with its samples. */
    faultsOf: record => {
      const {kind, photos, fields} = records.get(record.id);
      if (fields.privacy?.edited) {
        fields.privacy.allowed = rivals.privacies(record.id);
      }
      const isOfRemovedPhoto = path =>
        path.startsWith('photoTags.') && !photos.has(path.split('.')[1]);
      const paths = Object.keys({
        ...typedFields[kind],
        ...notedFields[kind],
        ...(kind === 'dive' && {privacy: true}),
        ...fields,
      });
      const faults = paths
        .filter(path => !isOfRemovedPhoto(path))
        .map(path => [
          path,
          valueAt(record, path),
          fieldOf(record.id, path).allowed,
        ])
        .filter(([, found, allowed]) => !has(allowed, found));
      if (!isDeepStrictEqual(new Set(record.photoKeys), photos)) {
        faults.push(['photos', record.photoKeys, [...photos]]);
      }
      return faults.map(fault => `${kind} ${JSON.stringify(fault)}`);
    },
  };
};
