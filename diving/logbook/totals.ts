import {groupEntries, type DiveSummary} from './sameDive';

/** One entry for each dive, oldest first, and no practice dives. */
export const countedDives = <Item extends DiveSummary>(dives: Item[]): Item[] =>
  groupEntries(dives).map(entries => entries[0]!);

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
