import type {
  Change,
  ComputerState,
  Outcome,
  Profile,
  Reading,
  SettingValues,
  Setup,
  WriteIntent,
} from '../../models';
import {profileVersion} from '../gases/profileContent';
import {differ, listChanges} from './changes';
import {isGasKey} from './gasTable';
import {pendingBeyond} from './pendingEdits';
import {pickValues} from './settingsCatalogue';

export const blankComputerState: ComputerState = {
  address: null,
  reading: null,
  readAt: null,
  held: null,
  plannedDepthM: null,
  pending: {},
  unconfirmed: null,
  mismatched: null,
  undo: null,
  lastOutcome: null,
};

/** What the computer said to the write, if the reply arrived. */
export type WriteReply = {ok: true} | {ok: false; err: string};

/**
 * Judges a write by what the computer holds. Straight after a write (`fresh`)
 * every key counts; later the diver may have changed the others by hand.
 */
const classifyWrite = (
  {before, sent, shortfall}: WriteIntent,
  now: SettingValues,
  reply: WriteReply | null,
  fresh: boolean,
): Outcome => {
  const meant = {...before.values, ...sent.values};
  const keys = Object.keys(fresh ? meant : sent.values);
  const changes = listChanges(before.values, meant);
  const differences = listChanges(meant, now, keys);
  const unchanged = !differ(before.values, now, keys);
  if (unchanged && reply && !reply.ok) {
    return reply.err === 'diving'
      ? {kind: 'notSent', step: 'write', reason: 'diving'}
      : {kind: 'refused', refusal: reply.err, changes};
  }
  if (differences.length === 0) {
    return {kind: 'verified', changes, shortfall};
  }
  return unchanged && !reply
    ? {kind: 'notSent', step: 'write', reason: 'writeLost'}
    : {kind: 'mismatch', differences};
};

/** Where a computer still differs from a write that ended in a mismatch. */
export const mismatchIn = ({mismatched, reading}: ComputerState): Change[] =>
  mismatched && reading
    ? listChanges(
        {...reading.values, ...mismatched.sent.values},
        reading.values,
      )
    : [];

/**
 * What is left of a mismatch after a verified write, which settles only what it
 * replaced: a brighter screen says nothing about a wrong gas.
 */
const mismatchAfter = (
  notes: ComputerState,
  {kind, sent, edits}: WriteIntent,
): WriteIntent | null => {
  const old = notes.mismatched;
  if (!old || kind === 'undo') {
    return null;
  }
  // An edit of one gas sends the others back as they are, right or wrong.
  const replaced = pickValues(
    sent.values,
    key => key in old.sent.values && (kind === 'profile' || key in edits),
  );
  const mismatched = {
    ...old,
    sent: {...old.sent, values: {...old.sent.values, ...replaced}},
  };
  const stands = mismatchIn({...notes, mismatched}).some(
    ({key}) => kind === 'settings' || isGasKey(key),
  );
  return stands ? mismatched : null;
};

const withVerified = (
  notes: ComputerState,
  intent: WriteIntent,
  at: string,
): ComputerState => {
  const {held, plannedDepthM} = intent.sent;
  return {
    ...notes,
    held: held && intent.kind === 'profile' ? {...held, verifiedAt: at} : held,
    plannedDepthM,
    // An edit made during the send differs from what was sent, and stays.
    pending: pendingBeyond(notes.pending, intent.edits),
    mismatched: mismatchAfter(notes, intent),
  };
};

/** A second mismatch adds to the first: "as before" still means before both. */
const withMismatch = (
  notes: ComputerState,
  intent: WriteIntent,
): ComputerState => {
  const first = notes.mismatched ?? intent;
  const sent = {
    ...intent.sent,
    values: {...first.sent.values, ...intent.sent.values},
  };
  return {...notes, mismatched: {...intent, before: first.before, sent}};
};

const settleUnconfirmed = (
  notes: ComputerState,
  intent: WriteIntent,
  outcome: Outcome,
  now: SettingValues,
  at: string,
): ComputerState => {
  const settled = {...notes, unconfirmed: null, lastOutcome: outcome};
  const undo = differ(intent.before.values, now) ? intent.before : null;
  switch (outcome.kind) {
    case 'verified':
      return withVerified({...settled, undo: undo ?? notes.undo}, intent, at);
    case 'mismatch':
      // Undoing a write that changed nothing must not take back the good one before it.
      return withMismatch(
        {...settled, undo: undo ?? (notes.mismatched && notes.undo)},
        intent,
      );
    default:
      return settled;
  }
};

const settleMismatch = (
  notes: ComputerState,
  intent: WriteIntent,
  now: SettingValues,
  at: string,
): ComputerState => {
  const outcome = classifyWrite(intent, now, null, false);
  if (outcome.kind === 'verified') {
    return {...withVerified(notes, intent, at), lastOutcome: outcome};
  }
  return outcome.kind === 'mismatch'
    ? notes
    : {...notes, mismatched: null, lastOutcome: null};
};

/** Takes in a reading, and settles any write that was in doubt. */
export const withReading = (
  notes: ComputerState,
  reading: Reading,
  at: string,
  write?: {reply: WriteReply | null},
): ComputerState => {
  const read = {...notes, reading, readAt: at};
  const {unconfirmed, mismatched} = notes;
  if (unconfirmed) {
    const outcome = classifyWrite(
      unconfirmed,
      reading.values,
      write?.reply ?? null,
      Boolean(write),
    );
    return settleUnconfirmed(read, unconfirmed, outcome, reading.values, at);
  }
  return mismatched
    ? settleMismatch(read, mismatched, reading.values, at)
    : read;
};

/** The computer's set-up at its last reading. */
export const setupOf = ({
  reading,
  held,
  plannedDepthM,
}: ComputerState): Setup => ({
  values: reading?.values ?? {},
  held,
  plannedDepthM,
});

export type Holding =
  'inDoubt' | 'none' | 'changed' | 'edited' | 'partly' | 'exactly';

/** How far a computer holds its last profile, which may since have been deleted. */
export const holdingOf = (
  notes: ComputerState,
  profile: Profile | undefined,
): Holding => {
  const {held, reading} = notes;
  if (notes.unconfirmed || notes.mismatched) {
    return 'inDoubt';
  }
  if (!held || !reading) {
    return 'none';
  }
  if (differ(held.values, reading.values)) {
    return 'changed';
  }
  if (profile && profileVersion(profile) !== held.version) {
    return 'edited';
  }
  return held.partial ? 'partly' : 'exactly';
};
