import type {
  Change,
  ComputerContents,
  ComputerState,
  NotSentReason,
  Outcome,
  ProfileContent,
  SettingsStatus,
  Setup,
} from '../../models';
import {profileVersion} from '../gases/profileContent';
import {
  differingKeys,
  isCriticalKey,
  listChanges,
  pickSubjects,
  subjectOf,
  subjectsOf,
} from './changes';
import {doubtedKeys} from './computerState';
import {editedSubjects} from './edits';
import {undoValues} from './undo';

/** A gas or a setting that is not what the diver chose. Each change runs from the chosen to the read. */
export type Difference = {changes: Change[]; didNotTake: boolean};

/** Why the diver must check the computer before diving. */
export type Doubt =
  | {kind: 'unconfirmed'}
  | {kind: 'damaged' | 'mismatch'; differences: Difference[]};

/** How far a computer holds its profile. `adjusted` was done from this app, `changed` was not. */
export type Holding =
  'none' | 'changed' | 'adjusted' | 'edited' | 'partly' | 'exactly';

export type ComputerStatus = {
  doubt: Doubt | null;
  /** `read` claims only the reading: nothing was chosen, or the last push did not happen. */
  verdict: 'inDoubt' | 'changed' | 'verified' | 'read';
  holding: Holding;
  /** What the spec calls the settings set's status, while nothing is being sent. */
  settings: Exclude<SettingsStatus, 'sending'>;
  /** What would come back, going by the last reading. */
  undo: {changes: Change[]; redo: boolean; setup: Setup} | null;
  /** Whether the last push, as it is, could end better a second time. */
  canRetry: boolean;
};

const differencesOf = (contents: ComputerContents): Difference[] => {
  const {chosen, reading} = contents;
  const keys = doubtedKeys(contents);
  return [...subjectsOf(keys)].map(subject => {
    const own = keys.filter(key => subjectOf(key) === subject);
    const meant = pickSubjects(reading.values, new Set([subject]));
    own.forEach(key => Object.assign(meant, {[key]: chosen[key]?.value}));
    return {
      changes: Object.keys(meant).map(key => ({
        key,
        from: meant[key],
        to: reading.values[key],
      })),
      didNotTake: own.every(
        key => chosen[key]?.doubt?.before[key] === reading.values[key],
      ),
    };
  });
};

const doubtOf = ({contents, damaged}: ComputerState): Doubt | null => {
  if (contents?.unconfirmed) {
    return {kind: 'unconfirmed'};
  }
  const differences = contents ? differencesOf(contents) : [];
  return damaged || differences.length > 0
    ? {kind: damaged ? 'damaged' : 'mismatch', differences}
    : null;
};

const holdingOf = (
  {setup, reading, chosen}: ComputerContents,
  saved: ProfileContent | undefined,
): Holding => {
  if (!setup.profile) {
    return 'none';
  }
  const differing = differingKeys(setup.profile.values, reading.values);
  if (differing.length > 0) {
    return differing.every(key => chosen[key]?.value === reading.values[key])
      ? 'adjusted'
      : 'changed';
  }
  if (saved && profileVersion(saved) !== setup.profile.version) {
    return 'edited';
  }
  return setup.profile.partial ? 'partly' : 'exactly';
};

const verdictOf = (
  {chosen, reading}: ComputerContents,
  holding: Holding,
  outcome: Outcome | undefined,
): ComputerStatus['verdict'] => {
  const choices = Object.entries(chosen);
  if (
    holding === 'changed' ||
    choices.some(
      ([key, {value}]) => isCriticalKey(key) && value !== reading.values[key],
    )
  ) {
    return 'changed';
  }
  return choices.length > 0 && outcome?.kind === 'verified'
    ? 'verified'
    : 'read';
};

const finalReasons: NotSentReason[] = [
  'blocked',
  'nothingFits',
  'nothingToSend',
  'bluetoothUnsupported',
];

const canRetry = ({lastPush, contents}: ComputerState): boolean => {
  const outcome = lastPush?.outcome;
  switch (outcome?.kind) {
    case 'notSent':
      return !finalReasons.includes(outcome.reason);
    case 'refused':
      return outcome.refusal !== 'range';
    case 'mismatch':
      // Sending the same keys again does nothing for one that was never sent.
      return (
        lastPush?.origin.kind === 'undo' ||
        Object.keys(outcome.sent).some(key => contents?.chosen[key]?.doubt)
      );
    default:
      return outcome?.kind === 'unconfirmed';
  }
};

/** All that the screens say of a computer. `saved` is its profile as it now is, unless that was deleted. */
export const computerStatus = (
  state: ComputerState,
  saved?: ProfileContent,
): ComputerStatus => {
  const {contents, lastPush} = state;
  const doubt = doubtOf(state);
  const holding = contents ? holdingOf(contents, saved) : 'none';
  const pending =
    contents !== null && editedSubjects(contents.edits).length > 0;
  const failed =
    lastPush?.origin.kind === 'settings' &&
    ['refused', 'mismatch'].includes(lastPush.outcome.kind);
  const now = contents?.reading.values ?? {};
  const undo = contents?.unconfirmed ? null : contents?.undo;
  const changes = undo
    ? listChanges(now, {...now, ...undoValues(undo, now)})
    : [];
  return {
    doubt,
    holding,
    verdict: doubt
      ? 'inDoubt'
      : contents
        ? verdictOf(contents, holding, lastPush?.outcome)
        : 'read',
    settings: !pending ? 'synced' : failed ? 'failed' : 'pending',
    undo:
      undo && changes.length > 0
        ? {changes, redo: undo.redo, setup: undo.setup}
        : null,
    canRetry:
      canRetry(state) && (pending || lastPush?.origin.kind !== 'settings'),
  };
};
