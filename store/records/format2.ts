import type {Entry, LocalStore} from '../../models';
import {idSchema} from '../../models/fields';
import {fieldOf, photoFields} from '../../protocol/sync';
import {entryKey} from './slice';

const keysPerRead = 250;

/** Format 1 listed what an unsent dive had touched: properties, and photos by their keys. */
type Format1Dive = Entry<'dive'> & {
  trail: {basedOn: string | null; touched: Record<string, string>};
};

const stamped = ({trail, ...entry}: Format1Dive): Entry => {
  const {photoKeys = [], photoTags = {}, privacy} = entry.record ?? {};
  const fieldsOf = (touched: string): string[] => {
    if (touched === 'photoTags') {
      const tagged = photoKeys.filter(key => photoTags[key]);
      return tagged.flatMap(key => photoFields(key).slice(1));
    }
    return idSchema.safeParse(touched).success
      ? photoFields(touched)
      : [fieldOf('dive', touched)];
  };
  const stamps = Object.entries(trail.touched)
    .map(([touched, at]) => ({touched, ms: Date.parse(at)}))
    .sort((a, b) => a.ms - b.ms)
    .flatMap(({touched, ms}) => fieldsOf(touched).map(name => [name, ms]));
  return {
    ...entry,
    basedOn: trail.basedOn,
    stamps: Object.fromEntries(stamps),
    privacyPending: 'privacy' in trail.touched && privacy !== 'public',
  };
};

/** Gives the unsent edits of dives their stamps. Other entries need none. */
export const stampUnsentDives = async (
  store: LocalStore,
): Promise<Record<string, string>> => {
  const keys = (await store.keys()).filter(key =>
    key.startsWith(entryKey('dive', '')),
  );
  const rows: Record<string, string> = {};
  while (keys.length > 0) {
    const texts = await store.read(keys.splice(0, keysPerRead));
    for (const [key, text] of Object.entries(texts)) {
      try {
        if (text?.includes('"trail":')) {
          rows[key] = JSON.stringify(stamped(JSON.parse(text)));
        }
      } catch {
        // Loading reports a damaged row.
      }
    }
  }
  return rows;
};
