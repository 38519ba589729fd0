import type {Dive, GearItem} from '../../models';
import type {RootState} from '../reducer';

export const selectDivesById = (state: RootState): Record<string, Dive> =>
  state.records.byKind.dive;

export const selectGearById = (state: RootState): Record<string, GearItem> =>
  state.records.byKind.gear;
