import {createSelector} from '@reduxjs/toolkit';
import {
  divesPerMonth,
  groupEntries,
  sumDives,
  unlockedAchievements,
} from '../../diving';
import type {Dive} from '../../models';
import {selectDivesNewestFirst} from '../records';
import type {RootState} from '../reducer';
import type {DiveImport} from './slice';

export const selectOwnDive = (
  state: RootState,
  id: string | undefined,
): Dive | undefined => (id ? state.records.byKind.dive[id] : undefined);

export const selectEntryGroups = createSelector(
  selectDivesNewestFirst,
  groupEntries<Dive>,
);

const selectCounted = createSelector(selectEntryGroups, groups =>
  groups.map(entries => entries[0]!),
);

const selectNumbering = createSelector(selectCounted, dives => {
  const numbers = new Map<string, number>();
  for (let i = 0; i < dives.length; i += 1) {
    numbers.set(dives[i]!.id, i + 1);
  }
  return numbers;
});

/** Counted from the oldest, so null until every dive has been read. */
export const selectDiveNumbers = (
  state: RootState,
): Map<string, number> | null =>
  state.records.complete ? selectNumbering(state) : null;

export const selectDiveTotals = createSelector(selectCounted, sumDives);

export const selectProgress = createSelector(
  [selectDivesNewestFirst, selectDiveTotals],
  (dives, totals) => ({
    totals,
    perMonth: divesPerMonth(dives),
    achievements: unlockedAchievements(dives),
    hasPractice: dives.some(dive => dive.source === 'simulated'),
  }),
);

export const selectDiveImport = (
  state: RootState,
  deviceId: string,
): DiveImport | undefined => state.logbook.imports[deviceId];

export const selectIsImporting = (state: RootState): boolean =>
  Object.values(state.logbook.imports).some(each => each.outcome === null);
