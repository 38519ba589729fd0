import type {Change, SettingValues} from '../../models';
import {isGasKey, slotKey, slotNumberOf} from './gasTable';
import {
  criticalGroups,
  isSettingKey,
  pickValues,
  settingsCatalogue,
} from './settingsCatalogue';

/** What a key is about: a gas slot, or the one setting. */
export type Subject = string | number;

export const subjectOf = (key: string): Subject => slotNumberOf(key) ?? key;

export const subjectsOf = (keys: string[]): Set<Subject> =>
  new Set(keys.map(subjectOf));

export const pickSubjects = (
  values: SettingValues,
  subjects: Set<Subject>,
): SettingValues => pickValues(values, key => subjects.has(subjectOf(key)));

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

/** Where `to` differs, over the given keys. A gas that differs is listed with all its fields. */
export const listChanges = (
  from: SettingValues,
  to: SettingValues,
  keys = Object.keys(from),
): Change[] =>
  Object.keys(
    pickSubjects(from, subjectsOf(differingKeys(from, to, keys))),
  ).map(key => ({key, from: from[key], to: to[key]}));
