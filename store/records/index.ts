import type {Dive, GearItem} from '../../models';
import type {RootState} from '../reducer';

export const selectDivesById = (state: RootState): Record<string, Dive> =>
  state.records.byKind.dive;

export const selectGearById = (state: RootState): Record<string, GearItem> =>
  state.records.byKind.gear;

/** False while older dives are still being read. */
export const selectRecordsComplete = (state: RootState): boolean =>
  state.records.complete;

export const selectDivesNewestFirst = (state: RootState): Dive[] =>
  state.records.dives.newestFirst;
