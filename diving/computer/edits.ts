import isEqual from 'fast-deep-equal';
import type {Edits, Gas, SettingValues, Setup} from '../../models';
import {slotsAndKeys, type SlotOrKey} from './changes';
import {gasValues, slotGases} from './gasTable';
import {atCataloguePrecision, pickValues} from './settingsCatalogue';

export const noEdits: Edits = {values: {}, gases: {}};

export const editedSlotsAndKeys = ({values, gases}: Edits): SlotOrKey[] => [
  ...Object.keys(gases).map(Number),
  ...Object.keys(values),
];

const editOf = (edits: Edits, each: SlotOrKey) =>
  typeof each === 'number' ? edits.gases[each] : edits.values[each];

export const filterEdits = (
  {values, gases}: Edits,
  keep: (each: SlotOrKey) => boolean,
): Edits => ({
  values: pickValues(values, keep),
  gases: Object.fromEntries(
    Object.entries(gases).filter(([slot]) => keep(Number(slot))),
  ),
});

/** Without those that are still as in `ended`. One that was made since then stays. */
export const withoutEdits = (edits: Edits, ended: Edits): Edits =>
  filterEdits(
    edits,
    each => !isEqual(editOf(edits, each), editOf(ended, each)),
  );

/** What a computer's slots will hold once the edits are sent. Null is off. */
export const editedGases = (
  edits: Edits,
  current: SettingValues,
  chosen: Setup['gases'],
): (Gas | null)[] =>
  slotGases(current, chosen).map((gas, slot) =>
    slot in edits.gases ? (edits.gases[slot] ?? null) : gas,
  );

/** The keys to write. An edited gas goes whole, with the MOD of its own mix. */
export const editedValues = (
  edits: Edits,
  current: SettingValues,
): SettingValues => {
  const settings = atCataloguePrecision(edits.values);
  const limits = {...current, ...settings};
  const gases = editedGases(edits, current, {}).filter(gas => gas !== null);
  return Object.assign(
    settings,
    ...Object.entries(edits.gases).map(([slot, gas]) =>
      gasValues(Number(slot), gas, gases, limits),
    ),
  );
};

/** The edits that the computer doesn't hold already. */
export const stillPending = (edits: Edits, current: SettingValues): Edits => {
  const wanted = editedValues(edits, current);
  const differing = slotsAndKeys(
    Object.keys(wanted).filter(
      key => key in current && wanted[key] !== current[key],
    ),
  );
  return filterEdits(edits, each => differing.has(each));
};

/** An edit replaces the one before it. `cleared` are left as the computer has them. */
export const overlayEdits = (
  before: Edits,
  {values, gases}: Partial<Edits>,
  cleared: SlotOrKey[] = [],
): Edits =>
  filterEdits(
    {values: {...before.values, ...values}, gases: {...before.gases, ...gases}},
    each => !cleared.includes(each),
  );
