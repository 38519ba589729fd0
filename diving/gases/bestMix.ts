import {
  o2Range,
  type Finding,
  type GasRole,
  type Mix,
  type SettingValues,
} from '../../models';
import {gasBand} from './gasFigures';
import {depthWarnings} from './gasWarnings';
import {air} from './mixes';

/** The richest nitrox that recreational training covers. */
const richestNitrox = 40;

/** Nobody blends 1% of helium. */
const heliumStep = 5;

/** The least whole number in the range that passes, given that all above it do. */
export const leastPassing = (
  min: number,
  max: number,
  passes: (value: number) => boolean,
): number | null => {
  let [low, high] = [min, max + 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = passes(middle) ? [low, middle] : [middle + 1, high];
  }
  return low <= max ? low : null;
};

export type MixNeed = {
  role: GasRole;
  values: SettingValues;
  plannedDepthM: number;
  /** Keeps a bailout the leanest of its set. */
  maxO2?: number;
};

/** What is wrong with a mix at the planned depth, as the only gas of its role. */
export const warningsAlone = (
  mix: Mix,
  {role, values, plannedDepthM}: MixNeed,
): Finding[] => {
  const gas = {...mix, role};
  // Stryker disable next-line ArrayDeclaration: only other gases affect a band
  const band = gasBand(gas, [gas], values);
  return depthWarnings(gas, band, values, plannedDepthM);
};

const raises = (mix: Mix, need: MixNeed, codes: Finding['code'][]): boolean =>
  warningsAlone(mix, need).some(({code}) => codes.includes(code));

const bestO2 = (need: MixNeed, leanest: number): number | null => {
  const richest = Math.min(richestNitrox, need.maxO2 ?? Infinity);
  const tooRich = leastPassing(leanest, richest, o2 =>
    raises({o2, he: 0}, need, ['modShallow', 'ppo2High', 'diluentRich']),
  );
  const o2 = (tooRich ?? richest + 1) - 1;
  return o2 >= leanest ? o2 : null;
};

/** The richest of air to EAN40 that reaches the depth, or null if none does. */
export const bestNitrox = (need: MixNeed): Mix | null => {
  const o2 = bestO2(need, air.o2);
  return o2 === null ? null : {o2, he: 0};
};

/** The richest O2 that reaches the depth, with the least helium that raises no narcosis or density warning. */
export const bestTrimix = (need: MixNeed): Mix | null => {
  const o2 = bestO2(need, o2Range.min);
  if (o2 === null) {
    return null;
  }
  const steps = leastPassing(
    0,
    Math.floor((100 - o2) / heliumStep),
    each => !raises({o2, he: each * heliumStep}, need, ['narcosis', 'density']),
  );
  return steps === null ? null : {o2, he: steps * heliumStep};
};
