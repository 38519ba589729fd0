// Undo takes back one write. For each gas and setting that the write touched, its
// record has the values before, those expected after, and those that were read after.
//
// An example. The computer holds EAN32, and the diver pushes 18/45:
//
//                                 before   expected   after
//   the computer ignores the O2   32/0     18/45      32/45
//   she pushes again; it works    32/0     18/45      18/45
//
// The retry joins the first write, so Undo brings back 32/0, and not the 32/45 that
// nobody chose. Had she set EAN36 by hand since, Undo would leave that gas alone.

import isEqual from 'fast-deep-equal';
import type {
  ComputerContents,
  SettingValues,
  Setup,
  UndoRecord,
  Write,
} from '../../models';
import {
  differingKeys,
  pickSlotsAndKeys,
  replacedBy,
  slotOrKey,
  slotsAndKeys,
  type SlotOrKey,
} from './changes';
import {pickValues} from './settingsCatalogue';

/** The gases and settings that are still as the write left them, or should have. */
const untouchedSince = (
  undo: UndoRecord,
  now: SettingValues,
): Set<SlotOrKey> => {
  const keys = Object.keys(undo.before);
  const changed = slotsAndKeys(
    keys.filter(
      key => now[key] !== undo.after[key] && now[key] !== undo.expected[key],
    ),
  );
  return slotsAndKeys(keys.filter(key => !changed.has(slotOrKey(key))));
};

/** What an undo sends. A key that the computer ignored goes too, which ends the doubt about it. */
export const undoValues = (
  undo: UndoRecord,
  now: SettingValues,
): SettingValues =>
  pickValues(
    pickSlotsAndKeys(undo.before, untouchedSince(undo, now)),
    (key, value) => value !== now[key] || value !== undo.expected[key],
  );

/** Values that the diver keeps count as expected, so that a redo brings them back. */
export const undoAccepting = (
  undo: UndoRecord,
  accepted: SettingValues,
): UndoRecord | null => {
  const kept = pickSlotsAndKeys(accepted, untouchedSince(undo, accepted));
  return onlyChanged({
    ...undo,
    expected: {...undo.expected, ...kept},
    after: {...undo.after, ...kept},
  });
};

/** Values that read as expected only later count as what the write left. */
export const undoAfterLanding = (
  undo: UndoRecord,
  landed: SettingValues,
): UndoRecord => ({
  ...undo,
  after: {
    ...undo.after,
    ...pickValues(landed, (key, value) => value === undo.expected[key]),
  },
});

/** The gases and settings that a write set anew, whether it sent them or not. */
const setBy = (write: Write, after = write.before): Set<SlotOrKey> =>
  replacedBy([
    ...Object.keys(write.values),
    ...differingKeys(write.before, after),
  ]);

/** What the computer held before a write. A value in doubt gives way to the one from before the doubt. */
export const chosenBefore = (
  {chosen}: ComputerContents,
  write: Write,
  after: SettingValues,
): SettingValues => {
  const replaced = setBy(write, after);
  const before = {...write.before};
  for (const [key, {doubt}] of Object.entries(chosen)) {
    if (doubt && replaced.has(slotOrKey(key))) {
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

/** What the computer should hold after a write. A value in doubt gives way to the one that the diver chose. */
const chosenAfter = (
  {chosen}: ComputerContents,
  write: Write,
  after: SettingValues,
): SettingValues => {
  const replaced = setBy(write, after);
  const doubted = Object.entries(chosen).flatMap(([key, {value, doubt}]) =>
    doubt && replaced.has(slotOrKey(key)) ? [[key, value]] : [],
  );
  return {...write.before, ...Object.fromEntries(doubted), ...write.values};
};

const onlyChanged = (undo: UndoRecord): UndoRecord | null => {
  const changed = slotsAndKeys(
    [undo.expected, undo.after].flatMap(values =>
      differingKeys(undo.before, values),
    ),
  );
  const [before = {}, expected = {}, after = {}] = [
    undo.before,
    undo.expected,
    undo.after,
  ].map(values => pickSlotsAndKeys(values, changed));
  return changed.size > 0 ? {...undo, before, expected, after} : null;
};

const depthAndAnalyses = ({plannedDepthM, altitudeM, gases}: Setup) => [
  plannedDepthM,
  altitudeM,
  Object.values(gases).flatMap(({analysedO2}) => analysedO2 ?? []),
];

/** The undo that follows a write which left `after` on the computer. */
export const undoAfter = (
  contents: ComputerContents,
  write: Write,
  after: SettingValues,
  mismatch: boolean,
): UndoRecord | null => {
  const {undo: earlier, chosen, setup} = contents;
  const touched = slotsAndKeys([
    ...Object.keys(write.values),
    ...differingKeys(write.before, after),
  ]);
  const own = {
    before: pickSlotsAndKeys(chosenBefore(contents, write, after), touched),
    expected: pickSlotsAndKeys(chosenAfter(contents, write, after), touched),
    after: pickSlotsAndKeys(after, touched),
    setup,
    redo: false,
    mismatch,
  };
  const kept = (values: SettingValues): SettingValues =>
    earlier
      ? pickSlotsAndKeys(values, untouchedSince(earlier, write.before))
      : {};

  if (earlier && write.origin.kind === 'undo') {
    // One that failed can be tried again; one that worked is taken back by a redo.
    return onlyChanged(
      mismatch
        ? {
            ...earlier,
            before: {...own.before, ...kept(earlier.before)},
            expected: {...own.expected, ...kept(earlier.expected)},
            after: {...kept(earlier.after), ...own.after},
            mismatch: false,
          }
        : {
            ...own,
            before: pickSlotsAndKeys(
              {...own.before, ...kept(earlier.expected)},
              touched,
            ),
            redo: !earlier.redo,
          },
    );
  }
  const replaced = setBy(write);
  const isRetry =
    earlier?.mismatch &&
    Object.keys(earlier.before).some(
      key => chosen[key]?.doubt && replaced.has(slotOrKey(key)),
    );
  if (earlier && isRetry) {
    return onlyChanged({
      ...own,
      before: {...own.before, ...kept(earlier.before)},
      expected: {...own.expected, ...kept(earlier.expected), ...write.values},
      after: {...kept(earlier.after), ...own.after},
      setup: earlier.setup,
    });
  }
  // The same push again leaves the first to be undone. A new depth or analysis must not be lost by that.
  const isRepeat = isEqual(
    depthAndAnalyses(setup),
    depthAndAnalyses(write.setup),
  );
  return onlyChanged(own) ?? (isRepeat ? earlier : null);
};
