import type {
  ComputerNotes,
  Outcome,
  Profile,
  Reading,
  SettingValues,
  Setup,
  WriteIntent,
} from '../models';
import {differ, listChanges} from './changes';
import {profileVersion} from './profileContent';
import {pickValues} from './settingsCatalogue';

export const blankNotes: ComputerNotes = {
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
const judge = (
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

const withVerified = (
  notes: ComputerNotes,
  intent: WriteIntent,
  at: string,
): ComputerNotes => {
  const {held, plannedDepthM} = intent.sent;
  return {
    ...notes,
    held: held && intent.kind === 'profile' ? {...held, verifiedAt: at} : held,
    plannedDepthM,
    // An edit made during the send differs from what was sent, and stays.
    pending: pickValues(
      notes.pending,
      (key, value) => intent.edits[key] !== value,
    ),
    mismatched: null,
  };
};

const settleUnconfirmed = (
  notes: ComputerNotes,
  intent: WriteIntent,
  outcome: Outcome,
  now: SettingValues,
  at: string,
): ComputerNotes => {
  const landed = outcome.kind === 'verified' || outcome.kind === 'mismatch';
  const changed = landed && differ(intent.before.values, now);
  const settled = {
    ...notes,
    unconfirmed: null,
    lastOutcome: outcome,
    undo: changed ? intent.before : notes.undo,
  };
  if (outcome.kind === 'verified') {
    return withVerified(settled, intent, at);
  }
  // After a second mismatch, "as before" still means before the first.
  const before = notes.mismatched?.before ?? intent.before;
  return outcome.kind === 'mismatch'
    ? {...settled, mismatched: {...intent, before}}
    : settled;
};

const settleMismatch = (
  notes: ComputerNotes,
  intent: WriteIntent,
  now: SettingValues,
  at: string,
): ComputerNotes => {
  const outcome = judge(intent, now, null, false);
  if (outcome.kind === 'verified') {
    return {...withVerified(notes, intent, at), lastOutcome: outcome};
  }
  return differ(intent.before.values, now)
    ? notes
    : {...notes, mismatched: null, lastOutcome: null};
};

/** Takes in a reading, and settles any write that was in doubt. */
export const withReading = (
  notes: ComputerNotes,
  reading: Reading,
  at: string,
  write?: {reply: WriteReply | null},
): ComputerNotes => {
  const read = {...notes, reading, readAt: at};
  const {unconfirmed, mismatched} = notes;
  if (unconfirmed) {
    const outcome = judge(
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
}: ComputerNotes): Setup => ({
  values: reading?.values ?? {},
  held,
  plannedDepthM,
});

export type Holding =
  'inDoubt' | 'none' | 'changed' | 'edited' | 'partly' | 'exactly';

/** How far a computer holds its last profile, which may since have been deleted. */
export const holdingOf = (
  notes: ComputerNotes,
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
