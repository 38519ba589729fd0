import type {Dive, DiveSource} from '../../models';
import {mixKind, type MixKind} from '../mixes';

const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};

/** Without case or accents. Hangul stays in its letters, so a half-typed syllable matches. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı’]/g, letter => plainLetters[letter] ?? letter);

/** Each limit is inclusive, and one that is left out lets everything through. */
export type DiveFilter = {
  source?: DiveSource;
  fromDate?: string;
  toDate?: string;
  site?: string;
  minDepthM?: number;
  maxDepthM?: number;
  gas?: MixKind;
};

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
): Dive[] => {
  const {source, fromDate, toDate, gas} = filter;
  const {minDepthM = 0, maxDepthM = Infinity} = filter;
  const words = wordsOf(query);
  const siteWords = wordsOf(filter.site ?? '');
  return dives.filter(
    dive =>
      (!source || dive.source === source) &&
      (!fromDate || dive.startAt >= fromDate) &&
      (!toDate || dive.startAt.slice(0, 10) <= toDate) &&
      dive.maxDepthM >= minDepthM &&
      dive.maxDepthM <= maxDepthM &&
      (!gas || dive.gases.some(each => mixKind(each) === gas)) &&
      siteWords.every(word => textsOf(dive).site.includes(word)) &&
      words.every(word => textsOf(dive).all.includes(word)),
  );
};

const later = (a: string, b: string): number => (a > b ? -1 : Number(a < b));

const byNewest = (a: Dive, b: Dive): number =>
  later(a.startAt, b.startAt) || later(a.id, b.id);

export const newestFirst = (dives: Dive[]): Dive[] => [...dives].sort(byNewest);
