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

/** One step that the builder can take for the diver. `gas` counts from 0. */
export type ProfileChange =
  | {kind: 'depth'; plannedDepthM: number}
  | {kind: 'settings'; values: SettingValues}
  | {kind: 'mix'; gas: number; mix: Mix}
  | {kind: 'role'; gas: number; role: GasRole}
  | {kind: 'clearMod'; gas: number}
  | {kind: 'moveFirst'; gas: number}
  | {kind: 'add'; added: Gas; first: boolean};

/** For each gas after the change, its place before it. An added gas has −1. */
export const placesAfter = (count: number, change: ProfileChange): number[] => {
  const places = Array.from({length: count}, (_, place) => place);
  if (change.kind === 'moveFirst') {
    return [change.gas, ...places.filter(place => place !== change.gas)];
  }
  return change.kind !== 'add'
    ? places
    : change.first
      ? [-1, ...places]
      : [...places, -1];
};

export const withoutOwnMod = ({modLimitM: _own, ...gas}: Gas): Gas => gas;

const changedGas = (gas: Gas, change: ProfileChange): Gas => {
  switch (change.kind) {
    case 'mix':
      return withFill(withoutOwnMod(gas), change.mix);
    case 'role':
      return {...gas, role: change.role};
    default:
      return change.kind === 'clearMod' ? withoutOwnMod(gas) : gas;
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
  const gases = placesAfter(profile.gases.length, change).flatMap(place => {
    const gas = profile.gases[place];
    if (change.kind === 'add') {
      return gas ?? change.added;
    }
    return gas && place === change.gas ? changedGas(gas, change) : (gas ?? []);
  });
  return {...profile, gases, values: withDecoLimit(profile.values, gases)};
};

/** Names a warning across a change, whatever happens to its figures or its gas's place. */
export const warningId = (finding: Finding, gas = finding.gas): string =>
  [
    finding.code,
    gas,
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
  const before = redsOf(profile).map(finding => warningId(finding));
  return change => {
    const places = placesAfter(profile.gases.length, change);
    const idOf = (finding: Finding): string =>
      warningId(
        finding,
        finding.gas === undefined ? undefined : places[finding.gas],
      );
    const after = redsOf(applyChange(profile, change));
    return {
      standing: after.map(idOf),
      raised: after.filter(finding => !before.includes(idOf(finding))),
    };
  };
};
