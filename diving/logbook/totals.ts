import type {Dive} from '../../models';

/** All that totals and achievements need of a dive. */
export type Tallied = Pick<
  Dive,
  'source' | 'deviceId' | 'startAt' | 'durationSec' | 'maxDepthM'
>;

type Span<Item> = {dive: Item; fromMs: number; toMs: number};

const sameDescent = (a: Span<Tallied>, b: Span<Tallied>): boolean =>
  a.dive.deviceId !== b.dive.deviceId && a.fromMs < b.toMs && b.fromMs < a.toMs;

/** Groups spans, given oldest first, into runs with no surface time between them. */
const runsOf = <Item>(spans: Span<Item>[]): Span<Item>[][] => {
  const runs: Span<Item>[][] = [];
  let untilMs = -Infinity;
  for (const span of spans) {
    if (span.fromMs >= untilMs) {
      runs.push([]);
    }
    runs[runs.length - 1]?.push(span);
    untilMs = Math.max(untilMs, span.toMs);
  }
  return runs;
};

const shorterCopies = <Item extends Tallied>(run: Span<Item>[]): Item[] => {
  if (run.every(span => span.dive.deviceId === run[0]?.dive.deviceId)) {
    return [];
  }
  const kept: Span<Item>[] = [];
  const copies: Item[] = [];
  const longestFirst = run.sort(
    ({dive: a}, {dive: b}) =>
      b.durationSec - a.durationSec || b.maxDepthM - a.maxDepthM,
  );
  for (const span of longestFirst) {
    if (kept.some(other => sameDescent(other, span))) {
      copies.push(span.dive);
    } else {
      kept.push(span);
    }
  }
  return copies;
};

/**
 * The dives that count, oldest first: no practice dives, and only the longer
 * record of a dive that two computers logged.
 */
export const countedDives = <Item extends Tallied>(dives: Item[]): Item[] => {
  const spans = dives
    .filter(dive => dive.source !== 'simulated')
    .map(dive => {
      const fromMs = Date.parse(`${dive.startAt}Z`);
      return {dive, fromMs, toMs: fromMs + dive.durationSec * 1000};
    })
    .sort((a, b) => a.fromMs - b.fromMs);
  const recorded = spans.filter(span => span.dive.deviceId !== null);
  const copies = new Set(runsOf(recorded).flatMap(shorterCopies));
  return spans.map(span => span.dive).filter(dive => !copies.has(dive));
};

export type Totals = {dives: number; bottomSec: number; deepestM: number};

const noTotals: Totals = {dives: 0, bottomSec: 0, deepestM: 0};

const plusDive = (totals: Totals, dive: Tallied): Totals => ({
  dives: totals.dives + 1,
  bottomSec: totals.bottomSec + dive.durationSec,
  deepestM: Math.max(totals.deepestM, dive.maxDepthM),
});

export const diveTotals = (dives: Tallied[]): Totals =>
  countedDives(dives).reduce(plusDive, noTotals);

export const achievementCodes = [
  'firstDive',
  'dives10',
  'dives50',
  'dives100',
  'deeperThan30m',
  'bottomTime24h',
] as const;
export type AchievementCode = (typeof achievementCodes)[number];

export const deepDiveM = 30;

const isEarned: Record<AchievementCode, (totals: Totals) => boolean> = {
  firstDive: ({dives}) => dives >= 1,
  dives10: ({dives}) => dives >= 10,
  dives50: ({dives}) => dives >= 50,
  dives100: ({dives}) => dives >= 100,
  deeperThan30m: ({deepestM}) => deepestM > deepDiveM,
  bottomTime24h: ({bottomSec}) => bottomSec >= 24 * 3600,
};

/** `unlockedAt` is the start of the dive that earned it. */
export type Achievement = {code: AchievementCode; unlockedAt: string};

export const unlockedAchievements = (dives: Tallied[]): Achievement[] => {
  const unlocked = new Map<AchievementCode, string>();
  let totals = noTotals;
  for (const dive of countedDives(dives)) {
    totals = plusDive(totals, dive);
    for (const code of achievementCodes) {
      if (!unlocked.has(code) && isEarned[code](totals)) {
        unlocked.set(code, dive.startAt);
      }
    }
  }
  return [...unlocked].map(([code, unlockedAt]) => ({code, unlockedAt}));
};

/** Counts by month, keyed as 2026-05. */
export const divesPerMonth = (dives: Tallied[]): Record<string, number> => {
  const counts: Record<string, number> = {};
  for (const {startAt} of countedDives(dives)) {
    const month = startAt.slice(0, 7);
    counts[month] = (counts[month] ?? 0) + 1;
  }
  return counts;
};
