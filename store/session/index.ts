import type {Language, Units, User} from '../../models';
import type {RootState} from '../reducer';

export * from './account';
export * from './signIn';

export const selectUser = (state: RootState): User | null => state.session.user;
export const selectUnits = (state: RootState): Units => state.session.units;
export const selectLanguage = (state: RootState): Language | null =>
  state.session.language;
