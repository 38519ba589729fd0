import type {Change, SettingValues} from '../../models';
import {slotNumberOf} from './gasTable';

export const differ = (
  from: SettingValues,
  to: SettingValues,
  keys = Object.keys(from),
): boolean => keys.some(key => from[key] !== to[key]);

/** What a key is about: a gas slot, or the one setting. */
export const subjectOf = (key: string): string | number =>
  slotNumberOf(key) ?? key;

export const changedSubjects = (
  from: SettingValues,
  to: SettingValues,
  keys = Object.keys(from),
): Set<string | number> =>
  new Set(keys.filter(key => from[key] !== to[key]).map(subjectOf));

/** Where `to` differs, over the given keys. A gas that differs is listed with all its fields. */
export const listChanges = (
  from: SettingValues,
  to: SettingValues,
  keys = Object.keys(from),
): Change[] => {
  const changed = changedSubjects(from, to, keys);
  return Object.keys(from)
    .filter(key => changed.has(subjectOf(key)))
    .map(key => ({key, from: from[key], to: to[key]}));
};
