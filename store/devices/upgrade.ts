// Format 1 kept whole snapshots of each computer. Format 2 keeps choices and doubts by key.

import {
  atCataloguePrecision,
  blankComputerState,
  differingKeys,
  isGasKey,
  isKnownKey,
  meantBy,
  noEdits,
  pickSubjects,
  pickValues,
  readSlots,
  slotGases,
  subjectsOf,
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
    partial: boolean;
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

const setupOf = ({held, plannedDepthM}: Omit<OldSetup, 'values'>): Setup => ({
  plannedDepthM,
  gases: {},
  profile: held && {
    id: held.profileId,
    name: held.name,
    version: held.version,
    partial: held.partial,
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
  const edited = subjectsOf(Object.keys(pending));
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
    const meant = meantBy(write);
    const sent = differingKeys(write.values, now);
    // Keys that changed without being sent were listed only in the outcome, which a later one replaced.
    const listed =
      old.lastOutcome?.differences?.map(({key}) => key) ??
      (sent.length > 0 ? [] : Object.keys(meant));
    const wrong = [
      ...sent,
      ...differingKeys(meant, now, listed.filter(isKnownKey)),
    ];
    for (const [key, value] of Object.entries(
      pickValues(meant, each => wrong.includes(each)),
    )) {
      const source = key in write.values ? write.origin.kind : 'computer';
      chosen[key] = {
        value,
        source,
        doubt: {before: pickSubjects(write.before, subjectsOf([key]))},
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
  const written =
    listed &&
    atCataloguePrecision(
      Object.fromEntries(
        listed.flatMap(({key, to}) => (to === undefined ? [] : [[key, to]])),
      ),
    );
  const retried = !listed && mismatched;
  const before = atCataloguePrecision((retried ? retried.before : undo).values);
  const after = written ?? known(now);
  const meant = retried ? {...after, ...known(retried.sent.values)} : after;
  const changed = subjectsOf(
    [meant, after].flatMap(values => differingKeys(values, before)),
  );
  return {
    before: pickSubjects(before, changed),
    meant: pickSubjects(meant, changed),
    after: pickSubjects(after, changed),
    setup: setupOf(retried ? retried.before : undo),
    redo: false,
    mismatch: Boolean(retried),
  };
};

const upgradeState = (old: OldState): ComputerState => {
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
    lastPush: unconfirmed && {
      origin: unconfirmed.origin,
      outcome: {kind: 'unconfirmed'},
      seen: false,
    },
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

/** The rows to rewrite. One that is upgraded already is left, and so is a damaged one, which loading puts in doubt. */
export const upgradeComputerStates = async (
  store: LocalStore,
): Promise<Record<string, string>> => {
  const rows = await store.read((await store.keys()).filter(isComputerKey));
  return Object.fromEntries(
    Object.entries(rows).flatMap(([key, text]) => {
      try {
        return [[key, JSON.stringify(upgradeState(JSON.parse(text ?? '')))]];
      } catch {
        return [];
      }
    }),
  );
};
