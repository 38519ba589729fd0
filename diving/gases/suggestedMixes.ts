import type {Gas, GasRole, Mix, ProfileContent, Units} from '../../models';
import {usualDepthM} from '../input/units';
import {bestNitrox, bestTrimix, warningsAlone} from './bestMix';
import {gasBand, isDeep} from './gasFigures';
import {air, sameMix, standardMixes} from './mixes';
import {createChangeTester, isRed, type Addition} from './profileChange';
import {modeFor} from './profileContent';

export const nitroxes = (...percents: number[]): Mix[] =>
  percents.map(o2 => ({o2, he: 0}));
const trimixes = standardMixes.filter(mix => mix.he > 0);
/** From 21/35 down to 10/70. */
export const deepTrimixes = trimixes.filter(mix => mix.o2 <= air.o2);
/** 35/25 and 21/35. */
const decoTrimixes = trimixes.filter(mix => mix.o2 >= air.o2);

/** The standard mixes that are used in each role. */
export const mixesFor = (role: GasRole): Mix[] => {
  switch (role) {
    case 'bottom':
      return [...nitroxes(21, 28, 32, 36, 40), ...deepTrimixes];
    case 'deco':
      return [...nitroxes(100, 80, 50, 40, 36, 32), ...decoTrimixes];
    case 'diluent':
      return [air, ...deepTrimixes];
    case 'bailout':
      return standardMixes;
  }
};

/** EAN50 is by custom switched to at 21 m or 70 ft, a little above its MOD. */
export const withUsualSwitch = (gas: Gas, units: Units): Gas =>
  gas.o2 === 50 &&
  gas.he === 0 &&
  (gas.role === 'deco' || gas.role === 'bailout')
    ? {...gas, modLimitM: usualDepthM(units, 21, 70)}
    : gas;

export type BestMixes = {nitrox: Mix | null; trimix: Mix | null};

/** The best mixes for one gas of a set. Nitrox is null where it would raise a red warning that helium avoids. */
export const bestMixes = (
  {gases, values, plannedDepthM}: ProfileContent,
  index: number,
): BestMixes => {
  const gas = gases[index];
  if (!gas || !isDeep(gas, gases)) {
    return {nitrox: null, trimix: null};
  }
  const others = gases.filter(
    (other, at) =>
      at !== index && gas.role === 'bailout' && other.role === 'bailout',
  );
  const need = {
    role: gas.role,
    values,
    plannedDepthM,
    maxO2: Math.min(...others.map(other => other.o2 - 1)),
  };
  const [nitrox, trimix] = [bestNitrox(need), bestTrimix(need)];
  return {
    nitrox: nitrox && !warningsAlone(nitrox, need).some(isRed) ? nitrox : null,
    trimix: trimix?.he ? trimix : null,
  };
};

/** Gases for the whole depth, the most usual first. */
export const deepAdditions = (
  {gases, values, plannedDepthM}: ProfileContent,
  role: 'bottom' | 'bailout',
): Addition[] => {
  const best = bestTrimix({role, values, plannedDepthM});
  const first = role === 'bottom' && gases.length > 0;
  return [air, ...deepTrimixes, best]
    .filter(mix => mix !== null)
    .map(mix => ({
      kind: 'add',
      added: {...mix, role},
      first,
    }));
};

/** Gases for the way up, or with `first` for the way down, that the set lacks. */
export const shallowAdditions = (
  {gases, plannedDepthM}: ProfileContent,
  units: Units,
  first: boolean,
): Addition[] => {
  const role = modeFor(gases) === 'ccr' ? 'bailout' : 'deco';
  // Our choice: past 60 m, the first switch is to a gas with helium.
  const deep = plannedDepthM > usualDepthM(units, 60, 200) ? decoTrimixes : [];
  return [
    ...nitroxes(50, 100),
    ...deep,
    ...nitroxes(80, 32, 36, 40),
    ...trimixes.slice(0, 3),
    air,
  ]
    .filter(
      mix => !gases.some(gas => gas.role !== 'diluent' && sameMix(gas, mix)),
    )
    .map(mix => ({
      kind: 'add',
      added: withUsualSwitch({...mix, role}, units),
      first,
    }));
};

const additionsFor = (profile: ProfileContent, units: Units): Addition[] => {
  const {gases, values, altitudeM} = profile;
  const has = (role: GasRole): boolean => gases.some(gas => gas.role === role);
  if (has('diluent')) {
    const deep = deepAdditions(profile, 'bailout');
    return has('bailout')
      ? [...shallowAdditions(profile, units, false), ...deep]
      : deep;
  }
  const [start] = gases;
  return start && has('bottom')
    ? shallowAdditions(
        profile,
        units,
        gasBand(start, gases, values, altitudeM).minDepthM > 0,
      )
    : deepAdditions(profile, 'bottom');
};

/** The gas that the set lacks for its depth: the first that raises the fewest red warnings, and ends the most. */
export const proposeGas = (profile: ProfileContent, units: Units): Addition => {
  const tryChange = createChangeTester(profile);
  const cost = (addition: Addition): number => {
    const {raised, standing} = tryChange(addition);
    // A gas that is wrong at depth is worse than one that needs a travel gas beside it.
    const atDepth = raised.filter(
      ({code}) => code !== 'hypoxic' && code !== 'depthGap',
    );
    return 10_000 * atDepth.length + 100 * raised.length + standing.length;
  };
  return additionsFor(profile, units)
    .map(addition => ({addition, cost: cost(addition)}))
    .reduce((best, each) => (each.cost < best.cost ? each : best)).addition;
};
