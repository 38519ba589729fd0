// Format 1 kept whole snapshots of each computer. Format 2 kept choices and doubts by key,
// and one result. Format 3 keeps a list of results.

import {
  atCataloguePrecision,
  blankComputerState,
  differingKeys,
  isGasKey,
  isKnownKey,
  expectedAfter,
  noEdits,
  noSetup,
  pickSlotsAndKeys,
  pickValues,
  readSlots,
  slotGases,
  slotsAndKeys,
} from '../../diving';
import type {
  Change,
  ComputerContents,
  ComputerState,
  Edits,
  LocalStore,
  Outcome,
  PushLimitations,
  PushOrigin,
  PushResult,
  Reading,
  SettingValues,
  Setup,
  UndoRecord,
  Write,
} from '../../models';
import {isComputerKey} from './storage';

type OldSetup = {
  values: SettingValues;
  held: {
    profileId: string;
    name: string;
    version: string;
    values: SettingValues;
  } | null;
  plannedDepthM: number | null;
};

type OldWrite = {
  kind: PushOrigin['kind'];
  before: OldSetup;
  sent: OldSetup;
  shortfall: PushLimitations;
};

type OldState = Omit<OldSetup, 'values'> & {
  address: string | null;
  reading: Reading | null;
  readAt: string;
  pending: SettingValues;
  unconfirmed: OldWrite | null;
  mismatched: OldWrite | null;
  undo: OldSetup | null;
  lastOutcome: {
    kind: Outcome['kind'];
    changes?: Change[];
    differences?: Change[];
  } | null;
};

const known = (values: SettingValues): SettingValues =>
  atCataloguePrecision(pickValues(values, isKnownKey));

const valuesAfter = (changes: Change[]): SettingValues =>
  Object.fromEntries(
    changes.flatMap(({key, to}) => (to === undefined ? [] : [[key, to]])),
  );

const setupOf = ({held, plannedDepthM}: Omit<OldSetup, 'values'>): Setup => ({
  ...noSetup,
  plannedDepthM,
  profile: held && {
    id: held.profileId,
    name: held.name,
    version: held.version,
    gases: [],
    values: known(held.values),
  },
});

const writeOf = ({kind, before, sent, shortfall}: OldWrite): Write => ({
  origin:
    kind === 'profile' && sent.held
      ? {
          kind,
          id: sent.held.profileId,
          name: sent.held.name,
          version: sent.held.version,
        }
      : {kind: kind === 'undo' ? kind : 'settings'},
  before: atCataloguePrecision(before.values),
  values: atCataloguePrecision(sent.values),
  setup: setupOf(sent),
  replaces: noEdits,
  limitations: shortfall,
});

/** A half-typed figure was stored as ''. Its gas gets an O2 of 0, which can't be sent either. */
const editsOf = (pending: SettingValues, now: SettingValues): Edits => {
  const merged = {...now, ...pending};
  const gases = slotGases(merged, {});
  const edited = slotsAndKeys(Object.keys(pending));
  return {
    values: pickValues(pending, key => !isGasKey(key)),
    gases: Object.fromEntries(
      readSlots(merged).flatMap(({o2, he, mod, role}, slot) => {
        const whole = [o2, he, mod].every(figure => typeof figure === 'number');
        return edited.has(slot)
          ? [
              [
                slot,
                gases[slot]
                  ? whole
                    ? gases[slot]
                    : {o2: 0, he: Number(he), role}
                  : null,
              ],
            ]
          : [];
      }),
    ),
  };
};

const choicesOf = (
  old: OldState,
  now: SettingValues,
): ComputerContents['chosen'] => {
  const chosen: ComputerContents['chosen'] = {};
  for (const [key, value] of Object.entries(known(old.held?.values ?? {}))) {
    chosen[key] = {value, source: 'profile', doubt: null};
  }
  if (old.mismatched) {
    const write = writeOf(old.mismatched);
    const expected = expectedAfter(write);
    const sent = differingKeys(write.values, now);
    // Keys that changed without being sent were listed only in the outcome, which a later one replaced.
    const listed =
      old.lastOutcome?.differences?.map(({key}) => key) ??
      (sent.length > 0 ? [] : Object.keys(expected));
    const wrong = [
      ...sent,
      ...differingKeys(expected, now, listed.filter(isKnownKey)),
    ];
    for (const [key, value] of Object.entries(
      pickValues(expected, each => wrong.includes(each)),
    )) {
      const source = key in write.values ? write.origin.kind : 'computer';
      chosen[key] = {
        value,
        source,
        doubt: {before: pickSlotsAndKeys(write.before, slotsAndKeys([key]))},
      };
    }
  }
  return chosen;
};

/** The snapshot becomes the keys that its write changed, where the outcome still lists them. */
const undoOf = (
  {undo, mismatched, lastOutcome}: OldState,
  now: SettingValues,
): UndoRecord | null => {
  if (!undo) {
    return null;
  }
  const listed =
    lastOutcome?.kind === 'verified' && lastOutcome.changes?.length
      ? lastOutcome.changes
      : null;
  const written = listed && atCataloguePrecision(valuesAfter(listed));
  const retried = !listed && mismatched;
  const before = atCataloguePrecision((retried ? retried.before : undo).values);
  const after = written ?? known(now);
  const expected = retried ? {...after, ...known(retried.sent.values)} : after;
  const changed = slotsAndKeys(
    [expected, after].flatMap(values => differingKeys(values, before)),
  );
  return {
    before: pickSlotsAndKeys(before, changed),
    expected: pickSlotsAndKeys(expected, changed),
    after: pickSlotsAndKeys(after, changed),
    setup: setupOf(retried ? retried.before : undo),
    redo: false,
    mismatch: Boolean(retried),
  };
};

const fromFormat1 = (old: OldState): ComputerState => {
  if (old.reading === null) {
    return {...blankComputerState, address: old.address};
  }
  const values = atCataloguePrecision(old.reading.values);
  const unconfirmed = old.unconfirmed && writeOf(old.unconfirmed);
  const retried =
    old.mismatched?.sent.held &&
    old.mismatched.kind === 'profile' &&
    old.lastOutcome?.kind !== 'verified';
  return {
    ...blankComputerState,
    address: old.address,
    results: unconfirmed
      ? [
          {
            origin: unconfirmed.origin,
            startedAt: old.readAt,
            wanted: unconfirmed.values,
            outcome: {kind: 'unconfirmed'},
            seen: false,
          },
        ]
      : [],
    contents: {
      reading: {...old.reading, values},
      readAt: old.readAt,
      chosen: choicesOf(old, values),
      setup: setupOf(retried && old.mismatched ? old.mismatched.sent : old),
      edits: editsOf(old.pending, values),
      unconfirmed,
      undo: undoOf(old, values),
    },
  };
};

type Format2State = Omit<ComputerState, 'contents'> & {
  lastPush: Omit<PushResult, 'startedAt' | 'wanted'> | null;
  contents: (ComputerContents & {undo: {meant: SettingValues} | null}) | null;
};

const fromFormat2 = ({
  lastPush,
  contents,
  ...old
}: Format2State): ComputerState => {
  const refused =
    lastPush?.outcome.kind === 'refused' ? lastPush.outcome.changes : [];
  const startedAt = contents?.readAt ?? new Date().toISOString();
  return {
    ...blankComputerState,
    ...old,
    results: lastPush
      ? [
          {
            ...lastPush,
            startedAt,
            wanted: contents?.unconfirmed?.values ?? valuesAfter(refused),
          },
        ]
      : [],
    contents: contents && {
      ...contents,
      undo: contents.undo && {...contents.undo, expected: contents.undo.meant},
    },
  };
};

/** The rows to rewrite. One that is upgraded already is left, and so is a damaged one, which loading puts in doubt. */
export const upgradeComputerStates = async (
  store: LocalStore,
): Promise<Record<string, string>> => {
  const rows = await store.read((await store.keys()).filter(isComputerKey));
  return Object.fromEntries(
    Object.entries(rows).flatMap(([key, text]) => {
      try {
        const old = JSON.parse(text ?? '');
        const upgrade = 'lastPush' in old ? fromFormat2 : fromFormat1;
        return 'results' in old ? [] : [[key, JSON.stringify(upgrade(old))]];
      } catch {
        return [];
      }
    }),
  );
};
