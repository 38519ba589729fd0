import type {
  Finding,
  Gas,
  GasRole,
  Mix,
  ProfileContent,
  SettingValues,
} from '../../models';
import {withFill} from './analysis';
import {blocksOf} from './checkProfile';
import {knownWarnings, validParts} from './partialProfile';
import {withDecoLimit} from './profileContent';

export type Addition = {kind: 'add'; added: Gas; first: boolean};
export type Reordering = Addition | {kind: 'moveFirst'; gas: number};

/** One step that the builder can take for the diver. `gas` counts from 0. */
export type ProfileChange =
  | {kind: 'depth'; plannedDepthM: number}
  | {kind: 'settings'; values: SettingValues}
  /** `travel` gives a hypoxic mix the gas that is breathed above it. */
  | {kind: 'mix'; gas: number; mix: Mix; travel?: Reordering}
  | {kind: 'role'; gas: number; role: GasRole}
  | {kind: 'clearMod'; gas: number}
  | Reordering;

/** Puts a list with an item for each gas into the order that the gases have after the change. */
export const reordered = <Item>(
  items: Item[],
  change: ProfileChange | undefined,
  itemFor: (added: Gas) => Item,
): Item[] => {
  switch (change?.kind) {
    case 'mix':
      return reordered(items, change.travel, itemFor);
    case 'moveFirst': {
      const others = [...items];
      return [...others.splice(change.gas, 1), ...others];
    }
    case 'add':
      return change.first
        ? [itemFor(change.added), ...items]
        : [...items, itemFor(change.added)];
    default:
      return items;
  }
};

export const withoutOwnMod = ({modLimitM: _own, ...gas}: Gas): Gas => gas;

/** What a change makes of the gas that it names. */
export const changedGas = (gas: Gas, change: ProfileChange): Gas => {
  switch (change.kind) {
    case 'mix':
      return withFill(withoutOwnMod(gas), change.mix);
    case 'role':
      return {...gas, role: change.role};
    case 'clearMod':
      return withoutOwnMod(gas);
    default:
      return gas;
  }
};

export const applyChange = (
  profile: ProfileContent,
  change: ProfileChange,
): ProfileContent => {
  if (change.kind === 'depth') {
    return {...profile, plannedDepthM: change.plannedDepthM};
  }
  if (change.kind === 'settings') {
    return {...profile, values: {...profile.values, ...change.values}};
  }
  const edited = profile.gases.map((gas, place) =>
    'gas' in change && place === change.gas ? changedGas(gas, change) : gas,
  );
  const gases = reordered(edited, change, added => added);
  return {...profile, gases, values: withDecoLimit(profile.values, gases)};
};

/** Names a warning across a change, whatever happens to its figures. */
export const warningId = (finding: Finding): string =>
  [
    finding.code,
    finding.gas,
    'fromM' in finding && finding.fromM,
    'key' in finding && finding.key,
  ].join();

export const isRed = (finding: Finding): boolean => finding.level !== 'caution';

/** The blocks and the warnings together, as the builder shows them. */
const redsOf = (profile: ProfileContent): Finding[] =>
  [...blocksOf(profile), ...knownWarnings(validParts(profile))].filter(isRed);

export type ChangeEffect = {
  /** The ids of the red warnings that stand afterwards. */
  standing: string[];
  raised: Finding[];
};

/** Gives a function that tries a change on this profile. */
export const createChangeTester = (
  profile: ProfileContent,
): ((change: ProfileChange) => ChangeEffect) => {
  const before = redsOf(profile).map(warningId);
  return change => {
    // Each gas keeps the number that it had before the change.
    const places = reordered(
      [...profile.gases.keys()],
      change,
      // Stryker disable next-line ArrowFunction: any number that no other gas has will do
      () => profile.gases.length,
    );
    const idOf = (finding: Finding): string =>
      warningId({...finding, gas: places[finding.gas ?? -1]});
    const after = redsOf(applyChange(profile, change));
    return {
      standing: after.map(idOf),
      raised: after.filter(finding => !before.includes(idOf(finding))),
    };
  };
};
