import {newestFirst} from '../../diving';
import type {Dive} from '../../models';

/** The logbook in memory. Changing a dive copies no map of all dives, and sorts nothing. */
export type DiveIndex = {
  /** By the first two digits of the id, so that a change copies one small map. */
  buckets: Map<string, Map<string, Dive>>;
  newestFirst: Dive[];
  /** A read-only view of the buckets. To walk all dives, `newestFirst` is faster. */
  byId: Record<string, Dive>;
};

const bucketOf = (id: string): string => id.slice(0, 2);

const indexOf = (buckets: DiveIndex['buckets'], sorted: Dive[]): DiveIndex => {
  const find = (id: string | symbol): Dive | undefined =>
    typeof id === 'string' ? buckets.get(bucketOf(id))?.get(id) : undefined;
  const byId = new Proxy<Record<string, Dive>>(Object.create(null), {
    get: (_, id) => find(id),
    has: (_, id) => find(id) !== undefined,
    ownKeys: () => sorted.map(dive => dive.id).reverse(),
    getOwnPropertyDescriptor: (_, id) => {
      const value = find(id);
      return value && {value, enumerable: true, configurable: true};
    },
  });
  return {buckets, newestFirst: sorted, byId};
};

export const noDives = indexOf(new Map(), []);

const placeOf = (dive: Dive, sorted: Dive[]): number => {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (newestFirst([dive, sorted[middle] as Dive])[0] === dive) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
};

/** An undefined dive is a removal. */
export const withDives = (
  index: DiveIndex,
  changes: [id: string, dive: Dive | undefined][],
): DiveIndex => {
  if (changes.length === 0) {
    return index;
  }
  const buckets = new Map(index.buckets);
  const sorted = index.newestFirst.slice();
  for (const [id, dive] of changes) {
    const bucket = new Map(buckets.get(bucketOf(id)));
    buckets.set(bucketOf(id), bucket);
    const before = bucket.get(id);
    if (before) {
      sorted.splice(sorted.indexOf(before), 1);
      bucket.delete(id);
    }
    if (dive) {
      sorted.splice(placeOf(dive, sorted), 0, dive);
      bucket.set(id, dive);
    }
  }
  return indexOf(buckets, sorted);
};
