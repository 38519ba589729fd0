// Every way in which what the app knows of a computer can change.

import type {
  ComputerContents,
  ComputerState,
  Edits,
  NotSentReason,
  Outcome,
  PushOrigin,
  PushResult,
  Reading,
  SettingValues,
  Setup,
  Write,
} from '../../models';
import {
  differingKeys,
  isKnownKey,
  pickSubjects,
  subjectOf,
  subjectsOf,
} from './changes';
import {filterEdits, noEdits, stillPending} from './edits';
import {pickValues} from './settingsCatalogue';
import {settleWrite, type ReadBack} from './settleWrite';
import {undoAccepting, undoAfterLanding} from './undo';

export const blankComputerState: ComputerState = {
  address: null,
  selected: false,
  damaged: false,
  lastPush: null,
  contents: null,
};

export const noSetup: Setup = {profile: null, plannedDepthM: null, gases: {}};

/** A computer for which nothing has been chosen. */
export const contentsOf = (
  reading: Reading,
  readAt: string,
): ComputerContents => ({
  reading,
  readAt,
  chosen: {},
  setup: noSetup,
  edits: noEdits,
  unconfirmed: null,
  undo: null,
});

export const doubtedKeys = ({chosen}: ComputerContents): string[] =>
  Object.keys(chosen).filter(key => chosen[key]?.doubt);

const withContents = (
  state: ComputerState,
  change: (contents: ComputerContents) => Partial<ComputerContents>,
): ComputerState =>
  state.contents
    ? {...state, contents: {...state.contents, ...change(state.contents)}}
    : state;

/** Causes that a reading shows to have passed, unless it reports a dive. */
const passingReasons: NotSentReason[] = [
  'diving',
  'notFound',
  'wrongComputer',
  'silent',
  'linkLost',
  'garbled',
  'bluetoothOff',
  'locationOff',
  'permissionDenied',
];

/** A message ends when its cause does. */
const resultAfter = (
  result: PushResult | null,
  contents: ComputerContents,
): PushResult | null => {
  const {values, diveInProgress} = contents.reading;
  const outcome = result?.outcome;
  if (
    result &&
    outcome?.kind === 'notSent' &&
    passingReasons.includes(outcome.reason) &&
    !diveInProgress
  ) {
    return {...result, outcome: {...outcome, reason: 'readyNow'}};
  }
  if (
    result &&
    outcome?.kind === 'mismatch' &&
    doubtedKeys(contents).length === 0
  ) {
    const {sent, changes, limitations} = outcome;
    return differingKeys(sent, values).length === 0
      ? {...result, outcome: {kind: 'verified', changes, limitations}}
      : null;
  }
  return result;
};

/** Takes in a reading. It settles an unconfirmed write, and ends each doubt and edit that it satisfies. */
export const withReading = (
  state: ComputerState,
  reading: Reading,
  readAt: string,
  readBack?: ReadBack,
): ComputerState => {
  const {values} = reading;
  let {lastPush} = state;
  let contents = state.contents ?? contentsOf(reading, readAt);
  if (contents.unconfirmed) {
    const settled = settleWrite(
      contents,
      contents.unconfirmed,
      values,
      readBack,
    );
    lastPush = {
      origin: contents.unconfirmed.origin,
      outcome: settled.outcome,
      seen: false,
    };
    contents = settled.contents;
  }
  const landed = pickValues(values, (key, value) => {
    const choice = contents.chosen[key];
    return Boolean(choice?.doubt) && choice?.value === value;
  });
  const chosen = Object.entries(contents.chosen).map(([key, choice]) => [
    key,
    key in landed ? {...choice, doubt: null} : choice,
  ]);
  contents = {
    ...contents,
    reading,
    readAt,
    chosen: Object.fromEntries(chosen),
    undo: contents.undo && undoAfterLanding(contents.undo, landed),
    edits: stillPending(contents.edits, values),
  };
  return {
    ...state,
    contents,
    lastPush:
      lastPush === state.lastPush ? resultAfter(lastPush, contents) : lastPush,
  };
};

export const withOutcome = (
  state: ComputerState,
  origin: PushOrigin,
  outcome: Outcome,
): ComputerState => ({
  ...state,
  lastPush: {origin, outcome, seen: false},
});

export const withOutcomeSeen = (state: ComputerState): ComputerState => ({
  ...state,
  lastPush: state.lastPush && {...state.lastPush, seen: true},
});

/** From here on the computer may hold the old values or the new. */
export const withWriteBegun = (
  state: ComputerState,
  write: Write,
): ComputerState =>
  withOutcome(
    withContents(state, () => ({unconfirmed: write})),
    write.origin,
    {kind: 'unconfirmed'},
  );

/** For a write that was stored, but of which no byte was sent. */
export const withWriteWithdrawn = (state: ComputerState): ComputerState =>
  withContents(state, () => ({unconfirmed: null}));

export const withEdits = (
  state: ComputerState,
  change: (edits: Edits) => Edits,
): ComputerState => {
  const {lastPush} = state;
  const wasRefusal =
    lastPush?.origin.kind === 'settings' &&
    lastPush.outcome.kind === 'refused' &&
    lastPush.seen;
  return withContents(
    {...state, lastPush: wasRefusal ? null : lastPush},
    ({edits, reading, unconfirmed}) => ({
      // While a write is unconfirmed, the reading can't say that an edit is no change.
      edits: unconfirmed
        ? change(edits)
        : stillPending(change(edits), reading.values),
    }),
  );
};

/** The diver has seen the values in `shown` and keeps them. One that has changed since stays in doubt. */
export const withValuesAccepted = (
  state: ComputerState,
  shown: SettingValues,
): ComputerState => {
  const {contents, lastPush} = state;
  if (!contents || contents.unconfirmed) {
    return state;
  }
  const {values} = contents.reading;
  const unseen = subjectsOf(differingKeys(values, shown).filter(isKnownKey));
  const accepted = subjectsOf(
    doubtedKeys(contents).filter(key => !unseen.has(subjectOf(key))),
  );
  const next = {
    ...contents,
    chosen: Object.fromEntries(
      Object.entries(contents.chosen).filter(
        ([key, {doubt}]) => !doubt || !accepted.has(subjectOf(key)),
      ),
    ),
    edits: filterEdits(contents.edits, subject => !accepted.has(subject)),
    undo:
      contents.undo &&
      undoAccepting(contents.undo, pickSubjects(values, accepted)),
  };
  const ended =
    lastPush?.outcome.kind === 'mismatch' && doubtedKeys(next).length === 0;
  return {
    ...state,
    contents: next,
    damaged: state.damaged && unseen.size > 0,
    lastPush: ended ? null : lastPush,
  };
};
