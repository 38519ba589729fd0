import {createSelector} from '@reduxjs/toolkit';
import {
  countedDives,
  divesPerMonth,
  diveTotals,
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

const noNumbers = new Map<string, number>();

const selectNumbering = createSelector(
  selectDivesNewestFirst,
  dives => new Map(countedDives(dives).map((dive, i) => [dive.id, i + 1])),
);

/** Counted from the oldest, so unknown until every dive has been read. */
export const selectDiveNumbers = (state: RootState): Map<string, number> =>
  state.records.complete ? selectNumbering(state) : noNumbers;

export const selectProgress = createSelector(selectDivesNewestFirst, dives => ({
  totals: diveTotals(dives),
  perMonth: divesPerMonth(dives),
  achievements: unlockedAchievements(dives),
  hasPractice: dives.some(dive => dive.source === 'simulated'),
}));

export const selectDiveImport = (
  state: RootState,
  deviceId: string,
): DiveImport | undefined => state.logbook.imports[deviceId];

export const selectIsImporting = (state: RootState): boolean =>
  Object.values(state.logbook.imports).some(each => each.outcome === null);
