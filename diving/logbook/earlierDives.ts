import moment from 'moment';
import type {Dive, Recording} from '../../models';
import {exposureOf, isExposureKnown, type Residual} from './exposure';
import {surfacingIndex} from './samples';
import {spanOf, type Span} from './sameDive';
import {surroundingsOf} from './surroundings';

/** After this long the slowest tissue keeps 4% of its load. Our choice. */
const carryOverMs = 48 * 3600_000;
/** The customary half-time of the oxygen clock at the surface. */
const cnsHalfTimeMs = 90 * 60_000;

/** A dive typed by hand has no samples. */
export type EarlierDive = Span & {recording: Recording};

const carriesOver = (endMs: number, startMs: number): boolean =>
  endMs <= startMs && endMs >= startMs - carryOverMs;

/**
 * Of the logbook's grouped entries, the dives that carry over to this one. Clocks
 * differ, so each is timed by this dive's computer if that recorded it too.
 */
export const divesBefore = (
  dive: Dive,
  groups: Dive[][],
): (Span & {dive: Dive})[] => {
  const startMs = spanOf(dive).fromMs;
  const isEarlier = (entry: Dive): boolean =>
    carriesOver(spanOf(entry).toMs, startMs);
  // Comparing the text is quick. A week covers the longest dive and a wrong clock.
  const near = (days: number): string =>
    moment.utc(startMs).add(days, 'days').toISOString();
  const [from, until] = [near(-7), near(7)];
  return (dive.source === 'simulated' ? [] : groups)
    .filter(
      entries =>
        entries[0]!.startAt > from &&
        entries[0]!.startAt < until &&
        entries.some(isEarlier) &&
        !entries.includes(dive),
    )
    .map(entries => {
      const own = entries.filter(
        ({deviceId}) => deviceId && deviceId === dive.deviceId,
      );
      const timed = own.length > 0 ? own : entries.slice(0, 1);
      const toMs = Math.max(...timed.map(entry => spanOf(entry).toMs));
      const best =
        entries.find(entry => entry.metrics.gfEnd !== null) ?? entries[0]!;
      return {dive: best, fromMs: toMs - best.durationSec * 1000, toMs};
    });
};

export type CarryOver = {
  /** Undefined when no earlier dive could be counted. */
  residual: Residual | undefined;
  surfaceIntervalSec: number | null;
  /** An earlier dive is left out, for lack of samples or gases. */
  incomplete: boolean;
};

/** What a diver brings to a dive. */
export const carryOver = (
  dive: Pick<Dive, 'startAt' | 'surfaceBar'>,
  others: EarlierDive[],
): CarryOver => {
  const startMs = spanOf({...dive, durationSec: 0}).fromMs;
  const earlier = others.filter(each => carriesOver(each.toMs, startMs));
  const counted = earlier
    .filter(({recording}) => isExposureKnown(recording))
    .sort((a, b) => a.fromMs - b.fromMs);
  let residual: Residual | undefined;
  counted.forEach(({recording, toMs}, i) => {
    const {samples} = recording;
    const underWater = samples.slice(0, surfacingIndex(samples) + 1);
    const {tissues, cnsPct} =
      exposureOf({...recording, samples: underWater}, {residual}) ??
      exposureOf(recording, {residual})!;
    // The interval is spent at the altitude of the next dive.
    const next = counted[i + 1] ?? {fromMs: startMs, recording: dive};
    const intervalMs = Math.max(0, next.fromMs - toMs);
    tissues.rest(intervalMs / 1000, surroundingsOf(next.recording));
    residual = {tissues, cnsPct: cnsPct * 0.5 ** (intervalMs / cnsHalfTimeMs)};
  });
  const surfacedMs = Math.max(...earlier.map(each => each.toMs));
  return {
    residual,
    surfaceIntervalSec:
      earlier.length > 0 ? (startMs - surfacedMs) / 1000 : null,
    incomplete: counted.length < earlier.length,
  };
};
