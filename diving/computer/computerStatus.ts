import type {
  Change,
  ComputerContents,
  ComputerState,
  Edits,
  Finding,
  PushResult,
  SettingsStatus,
} from '../../models';
import {unaccepted} from '../gases/checkProfile';
import {computerWarnings} from './checkComputer';
import {differencesFromChosen} from './choices';
import {valuesOf} from './computerState';
import {editedSlotsAndKeys, noEdits} from './edits';
import {gasesWithOwnMods} from './fill';
import {heldGases} from './gasTable';
import {planWrite} from './planWrite';
import {isMissed} from './pushResults';

/** Why the diver must check the computer before diving. After `didNotTake`, it holds what it held before. */
export type Doubt = 'unconfirmed' | 'damaged' | 'mismatch' | 'didNotTake';

/** Worst first. `read` claims only the reading, since nothing was chosen. Only `verified` is green. */
export const verdicts = [
  'inDoubt',
  'missed',
  'warned',
  'changed',
  'read',
  'verified',
] as const;
export type Verdict = (typeof verdicts)[number];

export type ComputerStatus = {
  verdict: Verdict;
  doubt: Doubt | null;
  /** From what the diver chose to what was read. */
  differences: Change[];
  /** Pushes that were refused or not sent, and whose values the computer still lacks. */
  missed: PushResult[];
  /** The red warnings for diving it, and those of them that the diver has not accepted. */
  warnings: Finding[];
  toConfirm: Finding[];
  /** While nothing is being sent. */
  settings: Exclude<SettingsStatus, 'sending'>;
  /** What would come back, going by the last reading. */
  undo: {changes: Change[]; redo: boolean} | null;
};

/** Null where the computer has not been read, or an unconfirmed write may have changed it since. */
export const knownContents = ({
  contents,
}: ComputerState): ComputerContents | null =>
  contents?.unconfirmed ? null : contents;

const doubtOf = (state: ComputerState): Doubt | null => {
  if (state.contents?.unconfirmed) {
    return 'unconfirmed';
  }
  if (state.damaged) {
    return 'damaged';
  }
  const asBefore = Object.entries(state.contents?.chosen ?? {}).flatMap(
    ([key, {doubt}]) =>
      doubt ? doubt.before[key] === valuesOf(state)[key] : [],
  );
  if (asBefore.length === 0) {
    return null;
  }
  return asBefore.includes(false) ? 'mismatch' : 'didNotTake';
};

const undoOf = (contents: ComputerContents): ComputerStatus['undo'] => {
  const redo = Boolean(contents.undo?.redo);
  const {changes} = planWrite({kind: 'undo', redo}, contents);
  return changes.length > 0 ? {changes, redo} : null;
};

const settingsStatus = ({
  contents,
  results,
}: ComputerState): ComputerStatus['settings'] => {
  if (!contents || editedSlotsAndKeys(contents.edits).length === 0) {
    return 'synced';
  }
  const failed = results.some(
    ({origin, outcome}) =>
      origin.kind === 'settings' &&
      ['refused', 'mismatch'].includes(outcome.kind),
  );
  return failed ? 'failed' : 'pending';
};

/** All that the screens say of one computer. */
export const computerStatus = (state: ComputerState): ComputerStatus => {
  const known = knownContents(state);
  const values = valuesOf(state);
  const doubt = doubtOf(state);
  const differences = known ? differencesFromChosen(known) : [];
  const missed = state.results.filter(result => isMissed(result, values));
  const warnings = known
    ? unaccepted(computerWarnings(values, known.setup))
    : [];
  const toConfirm = known ? unaccepted(warnings, known.setup.accepted) : [];
  const applies: Partial<Record<Verdict, boolean>> = {
    inDoubt: doubt !== null,
    missed: missed.length > 0,
    warned: toConfirm.length > 0,
    changed: differences.length > 0,
    read: Object.keys(known?.chosen ?? {}).length === 0,
  };
  return {
    verdict: verdicts.find(verdict => applies[verdict]) ?? 'verified',
    doubt,
    differences,
    missed,
    warnings,
    toConfirm,
    settings: settingsStatus(state),
    undo: known && undoOf(known),
  };
};

/** The edit that gives each gas whose MOD is too deep its right one. Null where there is none. */
export const modCorrections = (state: ComputerState): Edits | null => {
  const known = knownContents(state);
  if (!known) {
    return null;
  }
  const gases = gasesWithOwnMods(known);
  const wrong = heldGases(known.reading.values, known.setup.gases).filter(
    ({tooDeep}) => tooDeep,
  );
  return wrong.length > 0
    ? {
        ...noEdits,
        gases: Object.fromEntries(
          wrong.map(({slot}) => [slot, gases[slot] ?? null]),
        ),
      }
    : null;
};
