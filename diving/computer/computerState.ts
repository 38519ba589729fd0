// Every way in which what the app knows of a computer can change.

import type {
  ComputerContents,
  ComputerState,
  Edits,
  Outcome,
  PushResult,
  PushStart,
  Reading,
  SettingValues,
  Setup,
  Write,
} from '../../models';
import {
  differingKeys,
  isKnownKey,
  pickSlotsAndKeys,
  replacedBy,
  slotOrKey,
  slotsAndKeys,
} from './changes';
import {chosenValues, keysNotAsChosen} from './choices';
import {filterEdits, noEdits, stillPending} from './edits';
import {
  isMissed,
  resultAfterReading,
  resultsBefore,
  wasApplied,
} from './pushResults';
import {pickValues} from './settingsCatalogue';
import {judgeWrite, withWriteApplied} from './settleWrite';
import {undoAccepting, undoAfterLanding} from './undo';

export const blankComputerState: ComputerState = {
  address: null,
  selected: true,
  damaged: false,
  started: null,
  results: [],
  gasesPushedAt: null,
  contents: null,
};

export const noSetup: Setup = {
  profile: null,
  plannedDepthM: null,
  gases: {},
  analysed: {},
  filled: null,
  accepted: [],
};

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

export const valuesOf = ({contents}: ComputerState): SettingValues =>
  contents?.reading.values ?? {};

const withContents = (
  state: ComputerState,
  change: (contents: ComputerContents) => Partial<ComputerContents>,
): ComputerState =>
  state.contents
    ? {...state, contents: {...state.contents, ...change(state.contents)}}
    : state;

const isUnconfirmed = ({outcome}: PushResult): boolean =>
  outcome.kind === 'unconfirmed';

/** Gives the unconfirmed write its outcome, in its place among the results. */
const withWriteSettled = (
  state: ComputerState,
  values: SettingValues,
  readBack: Outcome | undefined,
): ComputerState => {
  const {contents, results} = state;
  const place = results.findIndex(isUnconfirmed);
  const [write, begun] = [contents?.unconfirmed, results[place]];
  if (!contents || !write || !begun) {
    return state;
  }
  const outcome = readBack ?? judgeWrite(contents, write, values, null);
  const result = {...begun, outcome, seen: false};
  const applied = wasApplied(outcome);
  const setsGases =
    write.origin.kind === 'fill' ||
    [...replacedBy(Object.keys(write.values))].some(
      each => typeof each === 'number',
    );
  return {
    ...state,
    contents: {
      ...(applied
        ? withWriteApplied(contents, write, values, Boolean(readBack))
        : contents),
      unconfirmed: null,
    },
    results: [
      ...resultsBefore(results.slice(0, place), result, values),
      result,
      ...results.slice(place + 1),
    ],
    gasesPushedAt:
      applied && setsGases ? result.startedAt : state.gasesPushedAt,
  };
};

const withResultsUpdated = (
  state: ComputerState,
  contents: ComputerContents,
): ComputerState => ({
  ...state,
  contents,
  results: state.results.flatMap(
    result => resultAfterReading(result, contents) ?? [],
  ),
});

/**
 * Takes in a reading, and ends each doubt and edit that it satisfies. It also settles an
 * unconfirmed write: `readBack` is the outcome, where the push itself took the reading.
 */
export const withReading = (
  before: ComputerState,
  reading: Reading,
  readAt: string,
  readBack?: Outcome,
): ComputerState => {
  const {values} = reading;
  const state = withWriteSettled(before, values, readBack);
  const contents = state.contents ?? contentsOf(reading, readAt);
  const wrong = differingKeys(chosenValues(contents), values);
  const landed = pickValues(
    values,
    key => Boolean(contents.chosen[key]?.doubt) && !wrong.includes(key),
  );
  const chosen = Object.entries(contents.chosen).map(([key, choice]) => [
    key,
    key in landed ? {...choice, doubt: null} : choice,
  ]);
  return withResultsUpdated(state, {
    ...contents,
    reading,
    readAt,
    chosen: Object.fromEntries(chosen),
    undo: contents.undo && undoAfterLanding(contents.undo, landed),
    edits: stillPending(contents.edits, values),
  });
};

/** A retry that can't reach the computer leaves its push unconfirmed. */
export const withOutcome = (
  state: ComputerState,
  start: PushStart,
  outcome: Outcome,
): ComputerState => {
  const result = {...start, outcome, seen: false};
  const others = state.results.filter(
    ({startedAt, origin}) =>
      startedAt !== start.startedAt || origin.kind !== start.origin.kind,
  );
  const staysUnconfirmed =
    state.results.some(isUnconfirmed) && !others.some(isUnconfirmed);
  return {
    ...state,
    started: null,
    results: staysUnconfirmed
      ? state.results
      : [...resultsBefore(others, result, valuesOf(state)), result],
  };
};

/** For a state that has just been loaded. */
export const withStartInterrupted = (state: ComputerState): ComputerState =>
  state.started
    ? withOutcome(state, state.started, {
        kind: 'notSent',
        step: 'connect',
        reason: 'interrupted',
      })
    : state;

/** Does nothing if the result has changed since it was shown. */
export const withOutcomeSeen = (
  state: ComputerState,
  shown: PushResult,
): ComputerState => ({
  ...state,
  results: state.results.map(result =>
    result.startedAt === shown.startedAt &&
    result.outcome.kind === shown.outcome.kind
      ? {...result, seen: true}
      : result,
  ),
});

/** From here on the computer may hold the old values or the new. */
export const withWriteBegun = (
  state: ComputerState,
  startedAt: string,
  write: Write,
): ComputerState =>
  withOutcome(
    withContents(state, () => ({unconfirmed: write})),
    {origin: write.origin, startedAt, wanted: write.values},
    {kind: 'unconfirmed'},
  );

/** For a write that was stored, but of which no byte was sent. */
export const withWriteWithdrawn = (state: ComputerState): ComputerState => ({
  ...withContents(state, () => ({unconfirmed: null})),
  results: state.results.filter(result => !isUnconfirmed(result)),
});

/** Changing the edits ends a failure to send them, once the diver has seen that. */
export const withEdits = (
  state: ComputerState,
  change: (edits: Edits) => Edits,
): ComputerState => ({
  ...withContents(state, ({edits, reading, unconfirmed}) => ({
    // While a write is unconfirmed, the reading can't say that an edit is no change.
    edits: unconfirmed
      ? change(edits)
      : stillPending(change(edits), reading.values),
  })),
  results: state.results.filter(
    result =>
      !(
        result.origin.kind === 'settings' &&
        result.seen &&
        isMissed(result, valuesOf(state))
      ),
  ),
});

export const withWarningsAccepted = (
  state: ComputerState,
  keys: string[],
): ComputerState =>
  withContents(state, ({setup}) => ({
    setup: {...setup, accepted: [...setup.accepted, ...keys]},
  }));

/**
 * The diver has seen the values in `shown` and keeps them, in place of what she chose
 * or tried to push. A value that has changed since she saw it is not kept.
 */
export const withValuesAccepted = (
  state: ComputerState,
  shown: SettingValues,
): ComputerState => {
  const {contents} = state;
  if (!contents || contents.unconfirmed) {
    return state;
  }
  const {values} = contents.reading;
  const unseen = slotsAndKeys(differingKeys(values, shown).filter(isKnownKey));
  const accepted = slotsAndKeys(
    keysNotAsChosen(contents).filter(key => !unseen.has(slotOrKey(key))),
  );
  const kept = pickSlotsAndKeys(values, accepted);
  const chosen = {...contents.chosen};
  for (const [key, value] of Object.entries(kept)) {
    chosen[key] = {value, source: 'computer', doubt: null};
  }
  const sawAll = unseen.size === 0;
  return withResultsUpdated(
    {
      ...state,
      damaged: state.damaged && !sawAll,
      results: state.results.filter(
        result => !(sawAll && isMissed(result, values)),
      ),
    },
    {
      ...contents,
      chosen,
      edits: filterEdits(contents.edits, each => !accepted.has(each)),
      undo: contents.undo && undoAccepting(contents.undo, kept),
    },
  );
};
