// One dive can have several entries: from two computers, or from one and typed by hand.
import type {Dive} from '../../models';
import {isClockSet} from './listedDive';

/** When a dive began and ended, by the clock on the spot. */
export type Span = {fromMs: number; toMs: number};

type Timed = Pick<Dive, 'startAt' | 'durationSec'>;

/** All that is needed to count a dive. */
export type DiveSummary = Timed &
  Pick<Dive, 'source' | 'deviceId' | 'maxDepthM' | 'avgDepthM' | 'outlineM'>;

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

const atSameTime = (a: DiveSummary, b: DiveSummary): boolean =>
  isClockSet(a.startAt) && overlaps(spanOf(a), spanOf(b));

/** Two computers differ by where they are worn, and by their salinity setting. Our choice. */
const sensorToleranceM = (depthM: number): number => 0.5 + 0.04 * depthM;
const averageToleranceM = (depthM: number): number => 0.25 + 0.03 * depthM;

/** Logs differ in how much of the surface they hold, before the dive and after it. */
const submergedOutline = ({outlineM}: DiveSummary): number[] => {
  const submerged = outlineM.map(depthM => depthM >= 1);
  return outlineM.slice(
    submerged.indexOf(true),
    submerged.lastIndexOf(true) + 1,
  );
};

/** Two outlines have their points at different times, so each is held against the other's nearest five. */
const followsOutline = (outline: number[], other: number[]): boolean => {
  const strays = outline.filter((depthM, i) => {
    const at = Math.floor(((i + 0.5) * other.length) / outline.length);
    const near = [-2, -1, 0, 1, 2].map(step => other[at + step] ?? 0);
    const offM = Math.max(
      Math.min(...near) - depthM,
      depthM - Math.max(...near),
    );
    return offM > sensorToleranceM(depthM);
  });
  return strays.length < outline.length / 6;
};

const haveSameCurve = (a: DiveSummary, b: DiveSummary): boolean =>
  Math.abs(a.maxDepthM - b.maxDepthM) <= sensorToleranceM(a.maxDepthM) &&
  a.avgDepthM != null &&
  b.avgDepthM != null &&
  // Both averages over one duration, so that time at the surface changes nothing.
  Math.abs(a.avgDepthM - (b.avgDepthM * b.durationSec) / a.durationSec) <=
    averageToleranceM(a.avgDepthM) &&
  followsOutline(submergedOutline(a), submergedOutline(b));

/** A recording counts before a typed entry, then the longer, then the deeper. */
const countedFirst = (a: DiveSummary, b: DiveSummary): number =>
  Number(a.source === 'manual') - Number(b.source === 'manual') ||
  b.durationSec - a.durationSec ||
  b.maxDepthM - a.maxDepthM;

/** Two computers' clocks can be a day apart. */
const mayBeOneDive = (earlier: Timed, later: Timed): boolean =>
  spanOf(later).fromMs - spanOf(earlier).fromMs <= 24 * 3600_000;

/** Bounds the work when a stuck clock gives a whole log one start. */
const mostEntriesADay = 50;

/** The entries of each dive, with the one that counts first. Oldest dive first, and no practice dives. */
export const groupEntries = <Item extends DiveSummary>(
  dives: Item[],
): Item[][] => {
  const entries = dives.filter(dive => dive.source !== 'simulated').reverse();
  // The logbook comes newest first, and then needs no sorting.
  if (
    entries.some((dive, i) => i > 0 && dive.startAt < entries[i - 1]!.startAt)
  ) {
    entries.sort((a, b) => spanOf(a).fromMs - spanOf(b).fromMs);
  }
  const sameCurve: [Item, Item][] = [];
  const sameTime: [Item, Item][] = [];
  // `other` is the next entry from another computer. Most logbooks have long runs from one.
  for (let i = 0, other = 0; other < entries.length; i += 1) {
    const a = entries[i]!;
    while (other < entries.length && entries[other]!.deviceId === a.deviceId) {
      other += 1;
    }
    const end = Math.min(entries.length, i + mostEntriesADay);
    for (let j = other; j < end && mayBeOneDive(a, entries[j]!); j += 1) {
      const b = entries[j]!;
      if (a.deviceId === b.deviceId) {
        continue;
      }
      if (haveSameCurve(a, b)) {
        sameCurve.push([a, b]);
      } else if (atSameTime(a, b)) {
        sameTime.push(countedFirst(a, b) <= 0 ? [a, b] : [b, a]);
      }
    }
  }

  const groups = new Map<Item, Item[]>();
  const groupOf = (entry: Item): Item[] => groups.get(entry) ?? [entry];
  // A computer may log a dive in parts, but not if one of its entries holds the whole curve.
  const whole = new Set(sameCurve.flat());
  sameTime.sort(([a], [b]) => countedFirst(a, b));
  // Curves go first: with a wrong clock, an entry can overlap the next dive.
  for (const [a, b] of [...sameCurve, ...sameTime]) {
    const joined = [...groupOf(a), ...groupOf(b)].sort(countedFirst);
    const isWhole = (entry: Item): boolean =>
      entry === joined[0] || whole.has(entry);
    const isOnlyOne = ({deviceId}: Item): boolean =>
      joined.filter(other => other.deviceId === deviceId).length === 1;
    if (isWhole(a) && joined.filter(isWhole).every(isOnlyOne)) {
      joined.forEach(entry => groups.set(entry, joined));
    }
  }
  return entries.map(groupOf).filter((group, i) => group[0] === entries[i]);
};
