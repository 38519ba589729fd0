import type {
  ComputerContents,
  SettingValues,
  UndoRecord,
  Write,
} from '../../models';
import {
  differingKeys,
  pickSubjects,
  subjectOf,
  subjectsOf,
  type Subject,
} from './changes';
import {isGasKey} from './gasTable';
import {pickValues} from './settingsCatalogue';

/** The gases and settings that are still as the write left them, or meant them. */
const untouchedSince = (undo: UndoRecord, now: SettingValues): Set<Subject> => {
  const keys = Object.keys(undo.before);
  const changed = subjectsOf(
    keys.filter(
      key => now[key] !== undo.after[key] && now[key] !== undo.meant[key],
    ),
  );
  return subjectsOf(keys.filter(key => !changed.has(subjectOf(key))));
};

/** What an undo sends. A key that the computer ignored goes too, which ends the doubt about it. */
export const undoValues = (
  undo: UndoRecord,
  now: SettingValues,
): SettingValues =>
  pickValues(
    pickSubjects(undo.before, untouchedSince(undo, now)),
    (key, value) => value !== now[key] || value !== undo.meant[key],
  );

/** Values that the diver keeps count as what the write meant, so that a redo brings them back. */
export const undoAccepting = (
  undo: UndoRecord,
  accepted: SettingValues,
): UndoRecord | null => {
  const kept = pickSubjects(accepted, untouchedSince(undo, accepted));
  return onlyChanged({
    ...undo,
    meant: {...undo.meant, ...kept},
    after: {...undo.after, ...kept},
  });
};

/** Values that read as meant only later count as what the write left. */
export const undoAfterLanding = (
  undo: UndoRecord,
  landed: SettingValues,
): UndoRecord => ({
  ...undo,
  after: {
    ...undo.after,
    ...pickValues(landed, (key, value) => value === undo.meant[key]),
  },
});

/** The gases and settings that a write sets anew, meant or not. Lowering a MOD sets no gas. */
const replacedBy = (write: Write, after = write.before): Set<Subject> =>
  subjectsOf(
    [
      ...Object.keys(write.values),
      ...differingKeys(write.before, after),
    ].filter(key => !isGasKey(key) || !key.endsWith('.mod')),
  );

/** What the computer held before a write, but for values in doubt, which nobody chose. */
export const chosenBefore = (
  {chosen}: ComputerContents,
  write: Write,
  after: SettingValues,
): SettingValues => {
  const replaced = replacedBy(write, after);
  const before = {...write.before};
  for (const [key, {doubt}] of Object.entries(chosen)) {
    if (doubt && replaced.has(subjectOf(key))) {
      Object.assign(before, doubt.before);
    } else if (
      doubt &&
      (key in write.values || after[key] !== write.before[key])
    ) {
      Object.assign(
        before,
        pickValues(doubt.before, each => each === key),
      );
    }
  }
  return before;
};

/** What the computer should hold after a write. A gas in doubt that it changed unasked should be the chosen one. */
const chosenAfter = (
  {chosen}: ComputerContents,
  write: Write,
  after: SettingValues,
): SettingValues => {
  const replaced = replacedBy(write, after);
  const doubted = Object.entries(chosen).flatMap(([key, {value, doubt}]) =>
    doubt && replaced.has(subjectOf(key)) ? [[key, value]] : [],
  );
  return {...write.before, ...Object.fromEntries(doubted), ...write.values};
};

const onlyChanged = (undo: UndoRecord): UndoRecord | null => {
  const changed = subjectsOf(
    [undo.meant, undo.after].flatMap(values =>
      differingKeys(undo.before, values),
    ),
  );
  const [before = {}, meant = {}, after = {}] = [
    undo.before,
    undo.meant,
    undo.after,
  ].map(values => pickSubjects(values, changed));
  return changed.size > 0 ? {...undo, before, meant, after} : null;
};

/** The undo that follows a write which left `after` on the computer. */
export const undoAfter = (
  contents: ComputerContents,
  write: Write,
  after: SettingValues,
  mismatch: boolean,
): UndoRecord | null => {
  const {undo: earlier, chosen, setup} = contents;
  const touched = subjectsOf([
    ...Object.keys(write.values),
    ...differingKeys(write.before, after),
  ]);
  const own = {
    before: pickSubjects(chosenBefore(contents, write, after), touched),
    meant: pickSubjects(chosenAfter(contents, write, after), touched),
    after: pickSubjects(after, touched),
    setup,
    redo: false,
    mismatch,
  };
  const kept = (values: SettingValues): SettingValues =>
    earlier ? pickSubjects(values, untouchedSince(earlier, write.before)) : {};

  if (earlier && write.origin.kind === 'undo') {
    // One that failed can be tried again; one that worked is taken back by a redo.
    return onlyChanged(
      mismatch
        ? {
            ...earlier,
            before: {...own.before, ...kept(earlier.before)},
            meant: {...own.meant, ...kept(earlier.meant)},
            after: {...kept(earlier.after), ...own.after},
            mismatch: false,
          }
        : {
            ...own,
            before: pickSubjects(
              {...own.before, ...kept(earlier.meant)},
              touched,
            ),
            redo: !earlier.redo,
          },
    );
  }
  const replaced = replacedBy(write);
  const isRetry =
    earlier?.mismatch &&
    Object.keys(earlier.before).some(
      key => chosen[key]?.doubt && replaced.has(subjectOf(key)),
    );
  if (earlier && isRetry) {
    return onlyChanged({
      ...own,
      before: {...own.before, ...kept(earlier.before)},
      meant: {...own.meant, ...kept(earlier.meant), ...write.values},
      after: {...kept(earlier.after), ...own.after},
      setup: earlier.setup,
    });
  }
  // The same push again changes nothing, and leaves the first to be undone.
  return onlyChanged(own) ?? earlier;
};
