import type {Dive} from '../../models';
import {longestApart, overlaps, spanOf} from './spans';

/** All that totals and achievements need of a dive. */
export type DiveSummary = Pick<
  Dive,
  'source' | 'deviceId' | 'startAt' | 'durationSec' | 'maxDepthM'
>;

/** Two entries of one dive: from two computers, or from one and typed by hand. */
export const isSameDescent = (a: DiveSummary, b: DiveSummary): boolean =>
  a.deviceId !== b.deviceId &&
  a.source !== 'simulated' &&
  b.source !== 'simulated' &&
  overlaps(spanOf(a), spanOf(b));

/** Takes entries with no surface time between them, and keeps their order. */
const withoutCopies = <Item extends DiveSummary>(run: Item[]): Item[] => {
  if (run.every(dive => dive.deviceId === run[0]?.deviceId)) {
    return run;
  }
  const deepestFirst = run
    .map(dive => ({dive, ...spanOf(dive)}))
    .sort((a, b) => b.dive.maxDepthM - a.dive.maxDepthM);
  const kept = longestApart(deepestFirst, (a, b) =>
    isSameDescent(a.dive, b.dive),
  ).map(({dive}) => dive);
  return run.filter(dive => kept.includes(dive));
};

/** Dives with one start come in the reverse of the order given, as the list is newest first. */
const oldestFirst = <Item extends DiveSummary>(dives: Item[]): Item[] => {
  const reversed = [...dives].reverse();
  for (let i = 1; i < reversed.length; i += 1) {
    if (reversed[i]!.startAt < reversed[i - 1]!.startAt) {
      return reversed.sort((a, b) => spanOf(a).fromMs - spanOf(b).fromMs);
    }
  }
  return reversed;
};

/** The dives that count, oldest first: no practice dives, and only the longer entry of one dive. */
export const countedDives = <Item extends DiveSummary>(
  dives: Item[],
): Item[] => {
  const counted: Item[] = [];
  let runFrom = 0;
  let untilMs = -Infinity;
  const endRun = (): void => {
    if (counted.length - runFrom > 1) {
      counted.push(...withoutCopies(counted.splice(runFrom)));
    }
    runFrom = counted.length;
  };
  const sorted = oldestFirst(dives);
  for (let i = 0; i < sorted.length; i += 1) {
    const dive = sorted[i]!;
    if (dive.source !== 'simulated') {
      const {fromMs, toMs} = spanOf(dive);
      if (fromMs >= untilMs) {
        endRun();
      }
      counted.push(dive);
      untilMs = toMs > untilMs ? toMs : untilMs;
    }
  }
  endRun();
  return counted;
};

export type Totals = {dives: number; bottomSec: number; deepestM: number};

const noTotals: Totals = {dives: 0, bottomSec: 0, deepestM: 0};

const plusDive = (totals: Totals, dive: DiveSummary): Totals => ({
  dives: totals.dives + 1,
  bottomSec: totals.bottomSec + dive.durationSec,
  deepestM: Math.max(totals.deepestM, dive.maxDepthM),
});

/** For dives that `countedDives` gave. */
export const sumDives = (counted: DiveSummary[]): Totals =>
  counted.reduce(plusDive, noTotals);

export const diveTotals = (dives: DiveSummary[]): Totals =>
  sumDives(countedDives(dives));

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

export const unlockedAchievements = (dives: DiveSummary[]): Achievement[] => {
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
export const divesPerMonth = (dives: DiveSummary[]): Record<string, number> => {
  const counts: Record<string, number> = {};
  for (const {startAt} of countedDives(dives)) {
    const month = startAt.slice(0, 7);
    counts[month] = (counts[month] ?? 0) + 1;
  }
  return counts;
};
