import type {Dive} from '../../models';

/** When a dive began and ended, by the clock on the spot. */
export type Span = {fromMs: number; toMs: number};

export type Timed = Pick<Dive, 'startAt' | 'durationSec'>;

const spans = new WeakMap<Timed, Span>();

/** Parsed once for each version of a dive. */
export const spanOf = (dive: Timed): Span => {
  let span = spans.get(dive);
  if (!span) {
    const fromMs = Date.parse(`${dive.startAt}Z`);
    span = {fromMs, toMs: fromMs + dive.durationSec * 1000};
    spans.set(dive, span);
  }
  return span;
};

export const overlaps = (a: Span, b: Span): boolean =>
  a.fromMs < b.toMs && b.fromMs < a.toMs;

/** Of those that record the same dive, only the longest. The first wins a tie. */
export const longestApart = <Item extends Span>(
  items: Item[],
  isSameDive: (a: Item, b: Item) => boolean,
): Item[] => {
  const kept: Item[] = [];
  const length = ({fromMs, toMs}: Span): number => toMs - fromMs;
  for (const item of [...items].sort((a, b) => length(b) - length(a))) {
    if (!kept.some(other => isSameDive(other, item))) {
      kept.push(item);
    }
  }
  return kept;
};
