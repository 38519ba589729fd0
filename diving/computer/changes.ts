import type {Change, SettingValues, Setup} from '../../models';
import {heldGases, isGasKey, slotKey, slotNumberOf} from './gasTable';
import {
  criticalGroups,
  isSettingKey,
  pickValues,
  settingsCatalogue,
} from './settingsCatalogue';

/** A gas's slot number, or a setting's key. The five keys of a gas are always treated together. */
export type SlotOrKey = string | number;

export const slotOrKey = (key: string): SlotOrKey => slotNumberOf(key) ?? key;

export const slotsAndKeys = (keys: string[]): Set<SlotOrKey> =>
  new Set(keys.map(slotOrKey));

export const pickSlotsAndKeys = (
  values: SettingValues,
  subjects: Set<SlotOrKey>,
): SettingValues => pickValues(values, key => subjects.has(slotOrKey(key)));

/** Any other key may change by itself, as a clock does. */
export const isKnownKey = (key: string): boolean =>
  isSettingKey(key) || isGasKey(key);

/** Whether a diver's gas or decompression depends on it. */
export const isCriticalKey = (key: string): boolean =>
  isGasKey(key) ||
  (isSettingKey(key) && criticalGroups.includes(settingsCatalogue[key].group));

/** The keys in which the two differ. A slot that is off in both is the same, whatever mix it holds. */
export const differingKeys = (
  from: SettingValues,
  to: SettingValues,
  keys = Object.keys(from),
): string[] =>
  keys.filter(key => {
    if (from[key] === to[key]) {
      return false;
    }
    const slot = slotNumberOf(key);
    return (
      slot === undefined ||
      [from, to].some(values => values[slotKey(slot, 'enabled')] !== false)
    );
  });

/** The gases and settings that these keys set anew. A MOD by itself sets no gas. */
export const replacedBy = (keys: string[]): Set<SlotOrKey> =>
  slotsAndKeys(keys.filter(key => !isGasKey(key) || !key.endsWith('.mod')));

const shownMods = (
  values: SettingValues,
  chosen: Setup['gases'],
): Record<string, number> =>
  Object.fromEntries(
    heldGases(values, chosen).map(({slot, shownModM}) => [
      slotKey(slot, 'mod'),
      shownModM,
    ]),
  );

/** Where `to` differs. A gas that differs is listed with all its fields. The chosen gases give the MODs to show. */
export const listChanges = (
  from: SettingValues,
  to: SettingValues,
  chosenBefore: Setup['gases'],
  chosenAfter = chosenBefore,
): Change[] => {
  const [modsBefore, modsAfter] = [
    shownMods(from, chosenBefore),
    shownMods(to, chosenAfter),
  ];
  return Object.keys(
    pickSlotsAndKeys(from, slotsAndKeys(differingKeys(from, to))),
  ).map(key => ({
    key,
    from: from[key],
    to: to[key],
    ...(key in modsBefore && {shownFrom: modsBefore[key]}),
    ...(key in modsAfter && {shownTo: modsAfter[key]}),
  }));
};

/** A gas counts once. */
export const countChanged = (changes: Change[]): number =>
  slotsAndKeys(changes.map(({key}) => key)).size;
