import {createSelector} from '@reduxjs/toolkit';
import type {Profile} from '../../models';
import type {RootState} from '../reducer';

export const selectProfile = (
  state: RootState,
  id: string | null | undefined,
): Profile | undefined => (id ? state.records.byKind.profile[id] : undefined);

const byName = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: 'base',
});

export const selectProfiles = createSelector(
  (state: RootState) => state.records.byKind.profile,
  profiles =>
    Object.values(profiles).sort((a, b) => byName.compare(a.name, b.name)),
);
