import type {Change, SettingValues} from '../models';
import {slotNumberOf} from './gasTable';

export const differ = (
  from: SettingValues,
  to: SettingValues,
  keys = Object.keys(from),
): boolean => keys.some(key => from[key] !== to[key]);

/** Where `to` differs, over the given keys. A gas that differs is listed with all its fields. */
export const listChanges = (
  from: SettingValues,
  to: SettingValues,
  keys = Object.keys(from),
): Change[] => {
  const subjectOf = (key: string): string | number => slotNumberOf(key) ?? key;
  const changed = new Set(
    keys.filter(key => from[key] !== to[key]).map(subjectOf),
  );
  return Object.keys(from)
    .filter(key => changed.has(subjectOf(key)))
    .map(key => ({key, from: from[key], to: to[key]}));
};
