import type {Dive, DiveSource, Units} from '../../models';
import {mixKind, type MixKind} from '../gases/mixes';
import {foldText} from '../input/foldText';
import {depthToMetres} from '../input/units';

/** Each limit is inclusive, and one that is null or left out lets everything through. */
export type DiveFilter = {
  source?: DiveSource | null;
  fromDate?: string | null;
  toDate?: string | null;
  site?: string | null;
  minDepthM?: number | null;
  maxDepthM?: number | null;
  gas?: MixKind | null;
};

export const noFilter: Required<DiveFilter> = {
  source: null,
  fromDate: null,
  toDate: null,
  site: null,
  minDepthM: null,
  maxDepthM: null,
  gas: null,
};

/** A range counts once. */
export const countFilters = (filter: DiveFilter): number =>
  [
    filter.source,
    filter.fromDate ?? filter.toDate,
    filter.site,
    filter.minDepthM ?? filter.maxDepthM,
    filter.gas,
  ].filter(value => value != null).length;

const foldedTexts = new WeakMap<Dive, {site: string; all: string}>();

/** Folded once for each version of a dive, and not at every keystroke. */
const textsOf = (dive: Dive): {site: string; all: string} => {
  let texts = foldedTexts.get(dive);
  if (!texts) {
    const species = Object.values(dive.photoTags).map(tags => tags.species);
    texts = {
      site: foldText(dive.siteName),
      all: foldText(
        [dive.siteName, dive.notes, ...dive.buddies, ...species].join('\n'),
      ),
    };
    foldedTexts.set(dive, texts);
  }
  return texts;
};

/** Does the folding ahead of the first keystroke. */
export const prepareSearch = (dives: Dive[]): void => dives.forEach(textsOf);

const wordsOf = (text: string): string[] => foldText(text).match(/\S+/g) ?? [];

/** Every word of the query must occur in the site, buddies, notes or species. */
export const findDives = (
  dives: Dive[],
  filter: DiveFilter,
  query: string,
  units: Units = 'metric',
): Dive[] => {
  const {source, fromDate, toDate, gas} = filter;
  // A dive that is shown as 60 ft matches a limit of 60 ft.
  const roundingM = units === 'metric' ? 0.0499 : depthToMetres(units, 0.499);
  const minDepthM = (filter.minDepthM ?? 0) - roundingM;
  const maxDepthM = (filter.maxDepthM ?? Infinity) + roundingM;
  const siteWords = wordsOf(filter.site ?? '');
  const passes = (dive: Dive): boolean =>
    (!source || dive.source === source) &&
    (!fromDate || dive.startAt >= fromDate) &&
    (!toDate || dive.startAt.slice(0, 10) <= toDate) &&
    dive.maxDepthM >= minDepthM &&
    dive.maxDepthM <= maxDepthM &&
    (!gas || dive.gases.some(each => mixKind(each) === gas)) &&
    siteWords.every(word => textsOf(dive).site.includes(word));
  const filtered = countFilters(filter) > 0 ? dives.filter(passes) : dives;
  // The longest word leaves the fewest dives for the others.
  return wordsOf(query)
    .sort((a, b) => b.length - a.length)
    .reduce(
      (found, word) => found.filter(dive => textsOf(dive).all.includes(word)),
      filtered,
    );
};

const later = (a: string, b: string): number => (a > b ? -1 : Number(a < b));

const byNewest = (a: Dive, b: Dive): number =>
  later(a.startAt, b.startAt) ||
  (b.deviceDiveIndex ?? 0) - (a.deviceDiveIndex ?? 0) ||
  later(a.id, b.id);

export const newestFirst = (dives: Dive[]): Dive[] => [...dives].sort(byNewest);
