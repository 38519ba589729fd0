import type {Gas, Mix, SettingValues} from '../../models';
import {numberSetting} from '../computer/settingsCatalogue';
import {roundTo} from '../input/units';
import {air, nitrogenOf} from './mixes';

// Pressure is 1 bar at the surface and 1 bar more per 10 m. Limits are worked
// in whole numbers: in floating point, EAN40 at 1.4 bar comes out 1 m short.
const centibar = (bar: number): number => Math.round(bar * 100);

const depthAtPpo2 = (o2: number, ppo2: number): number => {
  const permille = Math.round(o2 * 10);
  return (10 * (10 * centibar(ppo2) - permille)) / permille;
};

/** The larger of the whole percent and the analysis: the safe side for oxygen. */
export const richestO2 = (gas: Gas): number =>
  Math.max(gas.o2, gas.analysedO2 ?? 0);

/** Maximum operating depth, rounded down. */
export const modMeters = (o2: number, ppo2Max: number): number =>
  Math.floor(depthAtPpo2(o2, ppo2Max));

/** The pressure of the standard atmosphere at an altitude, with 1 bar at sea level. */
export const surfaceBarAt = (altitudeM: number): number =>
  roundTo((1 - 2.25577e-5 * altitudeM) ** 5.25588, 2);

/** Rounded up. A gas as rich as air has none, since the diver breathes air at the surface anyway. */
export const minDepthMeters = (
  o2: number,
  ppo2Min: number,
  altitudeM = 0,
): number => {
  if (o2 >= air.o2) {
    return 0;
  }
  const lacking =
    100 * centibar(ppo2Min) - o2 * centibar(surfaceBarAt(altitudeM));
  return Math.max(0, Math.ceil(lacking / (10 * o2)));
};

const ppo2At = (o2: number, depthM: number): number =>
  Math.round((o2 * (depthM + 10)) / 10) / 100;

/** Equivalent narcotic depth. Oxygen counts as narcotic. */
const endMeters = ({he}: Mix, depthM: number): number =>
  Math.max(0, ((depthM + 10) * (100 - he)) / 100 - 10);

/** In g/L, from the gases' densities at 0 °C, the more cautious of the two sets in use. */
const densityAt = (mix: Mix, depthM: number): number =>
  roundTo(
    ((depthM + 10) * (1428 * mix.o2 + 1251 * nitrogenOf(mix) + 179 * mix.he)) /
      1e6,
    1,
  );

/** What a rebreather's loop holds when it adds oxygen to this diluent. */
const loopMix = (diluent: Mix, setpoint: number, depthM: number): Mix => {
  const o2 = Math.min(100, (10 * centibar(setpoint)) / (depthM + 10));
  return o2 <= diluent.o2
    ? diluent
    : {o2, he: (diluent.he * (100 - o2)) / (100 - diluent.o2)};
};

/** Bottom gases, diluents and the leanest bailouts are breathed at the planned depth. */
export const isDeep = (gas: Gas, gases: Gas[]): boolean =>
  gas.role === 'bailout'
    ? !gases.some(other => other.role === 'bailout' && other.o2 < gas.o2)
    : gas.role !== 'deco';

export type GasBand = {
  deep: boolean;
  ppo2Limit: number;
  /** The MOD at that limit, before the diver's own. */
  fullModM: number;
  /** In the whole metres that a computer takes. */
  modM: number;
  /** The MOD to show: as typed where the gas is within its limit there, so that 70 ft reads 70 ft; otherwise `modM`. */
  exactModM: number;
  minDepthM: number;
};

/**
 * The depths between which one gas of a set can be breathed. Every MOD that is
 * sent, shown or shared comes from here. Altitude moves only the minimum depth:
 * the MOD of sea level is on the safe side.
 */
export const gasBand = (
  gas: Gas,
  gases: Gas[],
  values: SettingValues,
  altitudeM?: number,
): GasBand => {
  const deep = isDeep(gas, gases);
  const ppo2Limit = numberSetting(
    values,
    !deep && 'ppo2MaxDeco' in values ? 'ppo2MaxDeco' : 'ppo2Max',
  );
  const limitM = depthAtPpo2(richestO2(gas), ppo2Limit);
  const typedM = gas.modLimitM ?? Infinity;
  const modM = Math.floor(Math.min(limitM, typedM));
  return {
    deep,
    ppo2Limit,
    fullModM: Math.floor(limitM),
    modM,
    exactModM: typedM <= limitM ? typedM : modM,
    minDepthM: minDepthMeters(
      gas.o2,
      numberSetting(values, 'ppo2Min'),
      altitudeM,
    ),
  };
};

export type GasLoad = {
  depthM: number;
  ppo2: number;
  /** To the metre, as it is compared. */
  endM: number;
  exactEndM: number;
  density: number;
};

/** What the gas is like at the deepest point where it is breathed. */
export const gasLoad = (
  gas: Gas,
  band: GasBand,
  values: SettingValues,
  plannedDepthM: number,
): GasLoad => {
  const depthM = band.deep
    ? plannedDepthM
    : Math.min(plannedDepthM, band.exactModM);
  const breathed =
    gas.role === 'diluent'
      ? loopMix(gas, numberSetting(values, 'setpointHigh'), depthM)
      : gas;
  const exactEndM = endMeters(breathed, depthM);
  return {
    depthM,
    ppo2: ppo2At(richestO2(gas), depthM),
    endM: Math.round(exactEndM),
    exactEndM,
    density: densityAt(breathed, depthM),
  };
};

export type DepthSpan = {fromM: number; toM: number};

/** Depths at which no open-circuit gas of the set can be breathed. */
export const depthGaps = (
  gases: Gas[],
  values: SettingValues,
  plannedDepthM: number,
  altitudeM?: number,
): DepthSpan[] => {
  const bands = gases
    .filter(gas => gas.role !== 'diluent')
    .map(gas => gasBand(gas, gases, values, altitudeM));
  const bottomM = Math.min(
    plannedDepthM,
    Math.max(...bands.map(band => band.modM)),
  );
  const usable = bands
    .filter(band => band.minDepthM <= band.modM)
    .sort((a, b) => a.minDepthM - b.minDepthM);
  const gaps: DepthSpan[] = [];
  let reachedM = 0;
  for (const band of [...usable, {minDepthM: bottomM, modM: bottomM}]) {
    const toM = Math.min(band.minDepthM, bottomM);
    if (toM > reachedM) {
      gaps.push({fromM: reachedM, toM});
    }
    reachedM = Math.max(reachedM, band.modM);
  }
  return gaps;
};
