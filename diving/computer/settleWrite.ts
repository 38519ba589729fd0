import type {
  ComputerContents,
  Outcome,
  SettingValues,
  Write,
} from '../../models';
import {
  differingKeys,
  isKnownKey,
  listChanges,
  pickSlotsAndKeys,
  slotOrKey,
  slotsAndKeys,
} from './changes';
import {withoutEdits} from './edits';
import {isGasKey} from './gasTable';
import {chosenBefore, undoAfter} from './undo';

/** What the computer said to the write. */
export type WriteReply = {ok: true} | {ok: false; err: string};

export const expectedAfter = ({before, values}: Write): SettingValues => ({
  ...before,
  ...values,
});

/** A key outside the catalogue is compared only when the write sent it. */
const comparedKeys = ({before, values}: Write): string[] =>
  Object.keys(before).filter(key => key in values || isKnownKey(key));

/** The keys, sent or not, that hold something other than they should. */
export const wrongKeys = (
  {chosen}: ComputerContents,
  write: Write,
  now: SettingValues,
): string[] =>
  differingKeys(expectedAfter(write), now, comparedKeys(write)).filter(
    // An earlier write may have landed meanwhile.
    key =>
      key in write.values ||
      !chosen[key]?.doubt ||
      chosen[key].value !== now[key],
  );

/** Judges a write by what the computer holds `now`, never by its reply alone. */
export const judgeWrite = (
  contents: ComputerContents,
  write: Write,
  now: SettingValues,
  reply: WriteReply | null,
): Outcome => {
  const {before, values, limitations, setup} = write;
  const changes = listChanges(
    before,
    expectedAfter(write),
    contents.setup.gases,
    setup.gases,
  );
  const unchanged =
    differingKeys(before, now, comparedKeys(write)).length === 0;
  if (unchanged && reply?.ok === false) {
    return reply.err === 'diving'
      ? {kind: 'notSent', step: 'write', reason: 'diving'}
      : {kind: 'refused', refusal: reply.err, changes};
  }
  if (wrongKeys(contents, write, now).length === 0) {
    return {kind: 'verified', changes, limitations};
  }
  return unchanged && !reply
    ? {kind: 'notSent', step: 'write', reason: 'writeLost'}
    : {kind: 'mismatch', sent: values, changes, limitations};
};

/** What the write is known to have left. Unless it was read back at once, any other value may be the diver's. */
const leftBy = (
  write: Write,
  now: SettingValues,
  atOnce: boolean,
): SettingValues => {
  const left = expectedAfter(write);
  for (const key of comparedKeys(write)) {
    const value = now[key];
    if (value !== undefined && (atOnce || value === write.before[key])) {
      left[key] = value;
    }
  }
  return left;
};

const choicesAfter = (
  contents: ComputerContents,
  write: Write,
  wrong: string[],
  left: SettingValues,
): ComputerContents['chosen'] => {
  const before = chosenBefore(contents, write, left);
  const doubtOf = (key: string) =>
    wrong.includes(key)
      ? {before: pickSlotsAndKeys(before, slotsAndKeys([key]))}
      : null;
  // A gas that was switched off leaves no choice of its mix behind.
  const switchedOff = slotsAndKeys(
    Object.keys(write.values).filter(
      key =>
        isGasKey(key) && write.values[key] === false && !wrong.includes(key),
    ),
  );
  const chosen = Object.fromEntries(
    Object.entries(contents.chosen).filter(
      ([key]) => !switchedOff.has(slotOrKey(key)),
    ),
  );
  for (const [key, value] of Object.entries(expectedAfter(write))) {
    if (key in write.values) {
      chosen[key] = {value, source: write.origin.kind, doubt: doubtOf(key)};
    } else if (
      // A fill showed every gas, so the diver also chose those that it had no need to send.
      (write.origin.kind === 'fill' &&
        isGasKey(key) &&
        chosen[key]?.value !== value) ||
      (wrong.includes(key) && !chosen[key]?.doubt)
    ) {
      chosen[key] = {value, source: 'computer', doubt: doubtOf(key)};
    }
  }
  return chosen;
};

/** Takes in a write that changed the computer, wholly or in part. `atOnce` is a reading straight after it. */
export const withWriteApplied = (
  contents: ComputerContents,
  write: Write,
  now: SettingValues,
  atOnce: boolean,
): ComputerContents => {
  const wrong = wrongKeys(contents, write, now);
  const left = leftBy(write, now, atOnce);
  return {
    ...contents,
    chosen: choicesAfter(contents, write, wrong, left),
    setup: write.setup,
    edits: withoutEdits(contents.edits, write.replaces),
    undo: undoAfter(contents, write, left, wrong.length > 0),
  };
};
