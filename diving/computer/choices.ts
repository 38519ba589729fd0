// What the diver chose for each key, held against what the computer was read to hold.

import type {Change, ComputerContents, SettingValues} from '../../models';
import {
  differingKeys,
  isKnownKey,
  listChanges,
  pickSlotsAndKeys,
  slotsAndKeys,
} from './changes';
import {slotKey, slotNumberOf} from './gasTable';
import {pickValues} from './settingsCatalogue';

export const chosenValues = ({chosen}: ComputerContents): SettingValues =>
  Object.fromEntries(
    Object.entries(chosen).map(([key, {value}]) => [key, value]),
  );

/** The keys that a write left other than it should have. */
export const doubtedKeys = ({chosen}: ComputerContents): string[] =>
  Object.entries(chosen).flatMap(([key, {doubt}]) => (doubt ? key : []));

/** Those, and the keys that have changed since they were verified. A key outside the catalogue may change by itself. */
export const keysNotAsChosen = (contents: ComputerContents): string[] => {
  const {values} = contents.reading;
  const changed = differingKeys(values, {...values, ...chosenValues(contents)});
  return [
    ...new Set([...doubtedKeys(contents), ...changed.filter(isKnownKey)]),
  ];
};

/** What puts them back. A gas goes whole, and one that should be off is only switched off. */
export const valuesToRestore = (contents: ComputerContents): SettingValues => {
  const chosen = chosenValues(contents);
  return pickValues(
    pickSlotsAndKeys(chosen, slotsAndKeys(keysNotAsChosen(contents))),
    key => {
      const slot = slotNumberOf(key);
      const switchKey = slot === undefined ? key : slotKey(slot, 'enabled');
      return key === switchKey || chosen[switchKey] !== false;
    },
  );
};

/** Each runs from the chosen value to the one that was read. */
export const differencesFromChosen = (contents: ComputerContents): Change[] => {
  const {values} = contents.reading;
  return listChanges(
    {...values, ...valuesToRestore(contents)},
    values,
    contents.setup.gases,
  );
};
