import {
  heRange,
  o2Range,
  type Finding,
  type GasRole,
  type Mix,
  type SettingValues,
} from '../../models';
import {gasBand} from './gasFigures';
import {depthWarnings} from './gasWarnings';
import {air} from './mixes';

export type MixNeed = {
  role: Exclude<GasRole, 'deco'>;
  values: SettingValues;
  plannedDepthM: number;
};

/** The richest nitrox that recreational training covers. */
const richestNitrox = 40;

const raises = (mix: Mix, need: MixNeed, codes: Finding['code'][]): boolean => {
  const gas = {...mix, role: need.role};
  const band = gasBand(gas, [gas], need.values);
  return depthWarnings(gas, band, need.values, need.plannedDepthM).some(
    finding => codes.includes(finding.code),
  );
};

const bestO2 = (need: MixNeed, leanest: number): number | null => {
  for (let o2 = richestNitrox; o2 >= leanest; o2--) {
    if (!raises({o2, he: 0}, need, ['modShallow', 'ppo2High', 'diluentRich'])) {
      return o2;
    }
  }
  return null;
};

/** The richest of air to EAN40 that reaches the depth, or null if none does. */
export const bestNitrox = (need: MixNeed): Mix | null => {
  const o2 = bestO2(need, air.o2);
  return o2 === null ? null : {o2, he: 0};
};

/** The richest O2 that reaches the depth, with the least helium that keeps it light and clear. */
export const bestTrimix = (need: MixNeed): Mix | null => {
  const o2 = bestO2(need, o2Range.min);
  for (let he = 0; o2 !== null && he <= Math.min(heRange.max, 100 - o2); he++) {
    if (!raises({o2, he}, need, ['narcosis', 'density'])) {
      return {o2, he};
    }
  }
  return null;
};
