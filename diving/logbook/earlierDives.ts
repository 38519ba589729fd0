import {diveLimits, type Dive, type Recording} from '../../models';
import {exposureOf, isExposureKnown, type Residual} from './exposure';
import {surfacingIndex} from './samples';
import {longestApart, overlaps, spanOf, type Span} from './spans';

/** After this long the slowest tissue keeps 4% of its load. Our choice. */
const carryOverMs = 48 * 3600_000;
/** The customary half-time of the oxygen clock at the surface. */
const cnsHalfTimeMs = 90 * 60_000;

/** A dive typed by hand has no samples. */
export type EarlierDive = Span & {recording: Recording};

const carriesOver = ({toMs}: Span, startMs: number): boolean =>
  toMs <= startMs && toMs >= startMs - carryOverMs;

/** From a list that is newest first, the others that could overlap this dive or carry over to it. */
export const divesNear = (dive: Dive, newestFirst: Dive[]): Dive[] => {
  const {fromMs, toMs} = spanOf(dive);
  const placeOf = (ms: number): number => {
    let [low, high] = [0, newestFirst.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      [low, high] =
        spanOf(newestFirst[middle]!).fromMs > ms
          ? [middle + 1, high]
          : [low, middle];
    }
    return low;
  };
  const earliestMs = fromMs - carryOverMs - diveLimits.durationSec * 1000;
  return newestFirst
    .slice(placeOf(toMs), placeOf(earliestMs))
    .filter(each => each.id !== dive.id);
};

/** Those that carry over to this dive. A practice dive neither gives nor takes. */
export const divesBefore = (dive: Dive, others: Dive[]): Dive[] =>
  others.filter(
    each =>
      dive.source !== 'simulated' &&
      each.source !== 'simulated' &&
      carriesOver(spanOf(each), spanOf(dive).fromMs),
  );

export type CarryOver = {
  /** Undefined when no earlier dive could be counted. */
  residual: Residual | undefined;
  surfaceIntervalSec: number | null;
  /** An earlier dive is left out, for lack of samples or gases. */
  incomplete: boolean;
};

const afterInterval = ({tissues, cnsPct}: Residual, ms: number): Residual => {
  tissues.rest(ms / 1000);
  return {tissues, cnsPct: cnsPct * 0.5 ** (ms / cnsHalfTimeMs)};
};

/** What a diver brings to a dive. A dive that two computers recorded counts once. */
export const carryOver = (startMs: number, all: EarlierDive[]): CarryOver => {
  const earlier = all.filter(each => carriesOver(each, startMs));
  const counted = longestApart(
    earlier.filter(({recording}) => isExposureKnown(recording)),
    overlaps,
  ).sort((a, b) => a.fromMs - b.fromMs);
  let residual: Residual | undefined;
  counted.forEach(({recording, toMs}, i) => {
    const {samples} = recording;
    const underWater = samples.slice(0, surfacingIndex(samples) + 1);
    residual = afterInterval(
      exposureOf({...recording, samples: underWater}, {residual}) ??
        exposureOf(recording, {residual})!,
      (counted[i + 1]?.fromMs ?? startMs) - toMs,
    );
  });
  const surfacedMs = Math.max(...earlier.map(each => each.toMs));
  return {
    residual,
    surfaceIntervalSec:
      earlier.length > 0 ? (startMs - surfacedMs) / 1000 : null,
    incomplete: earlier.some(
      each => !counted.some(other => other === each || overlaps(each, other)),
    ),
  };
};
