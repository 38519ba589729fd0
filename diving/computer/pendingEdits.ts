import type {ComputerState, SettingValues} from '../../models';
import {changedSubjects, subjectOf} from './changes';
import {pickValues} from './settingsCatalogue';

// A gas is pending whole or not at all. Otherwise EAN32, typed over air and sent
// to a computer that has since been given 18/45, would arrive as 32/45.

/** The pending edits that differ from `values`. */
export const pendingBeyond = (
  pending: SettingValues,
  values: SettingValues,
): SettingValues => {
  const changed = changedSubjects(pending, values);
  return pickValues(pending, key => changed.has(subjectOf(key)));
};

export const withEdits = (
  notes: ComputerState,
  edits: SettingValues,
): ComputerState => {
  const held = notes.reading?.values ?? {};
  const subjects = new Set(Object.keys(edits).map(subjectOf));
  const isEdited = (key: string): boolean => subjects.has(subjectOf(key));
  const edited = {
    ...pickValues({...held, ...notes.pending}, isEdited),
    ...edits,
  };
  return {
    ...notes,
    pending: {
      ...pickValues(notes.pending, key => !isEdited(key)),
      // While a write is in doubt, the reading can't say that an edit is no change.
      ...(notes.unconfirmed ? edited : pendingBeyond(edited, held)),
    },
  };
};
