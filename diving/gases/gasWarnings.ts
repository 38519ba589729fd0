import type {Finding, Gas, Mix, ModCause, SettingValues} from '../../models';
import {numberSetting} from '../computer/settingsCatalogue';
import {gasBand, gasLoad, type GasBand, type GasLoad} from './gasFigures';
import {air, nitrogenOf, sameMix} from './mixes';

// Over the first figure is a caution; a deep gas over the second needs confirming.
/** 30 m is usual in open-source planners; 40 m is our choice. */
const endLimitsM = {caution: 30, confirm: 40} as const;
/** In g/L. Both are usual in open-source planners. */
const densityLimits = {caution: 5.2, confirm: 6.2} as const;
/** Our choice: nitrox at 100 ft is just over 5.2 g/L, and is an ordinary dive. */
const densityCheckedBelowM = 30.5;
/** Our choice: a flush with a richer diluent hardly lowers the loop's ppO2. */
const diluentPpo2Caution = 1.1;
/** The usual limit for the working part of a dive, and the catalogue's default. */
export const workingPpo2 = 1.4;

export const mixOf = ({o2, he}: Mix): Mix => ({o2, he});

const levelOver = (
  value: number,
  limits: {caution: number; confirm: number},
  deep: boolean,
): 'confirm' | 'caution' | null => {
  if (deep && value > limits.confirm) {
    return 'confirm';
  }
  return value > limits.caution ? 'caution' : null;
};

const modCause = (
  gas: Gas,
  band: GasBand,
  {depthM, ppo2}: GasLoad,
): ModCause => {
  if (!band.deep) {
    return 'switchDepth';
  }
  // In feet, a depth can lie between the whole metre and the true limit.
  if (depthM < band.fullModM + 1 && ppo2 <= band.ppo2Limit) {
    return depthM > (gas.modLimitM ?? Infinity) ? 'ownLimit' : 'rounding';
  }
  return gas.role === 'bailout' ? 'noDeepBailout' : 'oxygen';
};

/** What is wrong with breathing this gas on a dive to the planned depth. */
export const depthWarnings = (
  gas: Gas,
  band: GasBand,
  values: SettingValues,
  plannedDepthM: number,
): Finding[] => {
  const findings: Finding[] = [];
  const mix = mixOf(gas);
  const load = gasLoad(gas, band, values, plannedDepthM);
  const {depthM, ppo2, endM, exactEndM, density} = load;

  const cause = band.modM < plannedDepthM ? modCause(gas, band, load) : null;
  const pastMod = band.deep && cause !== null && cause !== 'rounding';
  if (cause) {
    findings.push({
      code: 'modShallow',
      level: pastMod ? 'confirm' : 'caution',
      mix,
      modM: band.modM,
      depthM: plannedDepthM,
      detail: {cause, exactModM: band.exactModM},
    });
  }
  if (gas.role === 'bottom' && !pastMod && ppo2 > workingPpo2) {
    findings.push({
      code: 'ppo2High',
      level: 'confirm',
      mix,
      ppo2,
      depthM,
      limit: workingPpo2,
    });
  }
  if (gas.role === 'diluent') {
    const setpoint = numberSetting(values, 'setpointHigh');
    const facts = {code: 'diluentRich', mix, ppo2, depthM} as const;
    if (ppo2 >= setpoint) {
      findings.push({...facts, level: 'confirm', limit: setpoint});
    } else if (ppo2 > diluentPpo2Caution) {
      findings.push({...facts, level: 'caution', limit: diluentPpo2Caution});
    }
  }
  const narcosis = levelOver(endM, endLimitsM, band.deep);
  if (narcosis) {
    findings.push({
      code: 'narcosis',
      level: narcosis,
      mix,
      endM,
      depthM,
      limitM: endLimitsM[narcosis],
      detail: {exactEndM},
    });
  }
  const dense = levelOver(density, densityLimits, band.deep);
  if (dense && depthM > densityCheckedBelowM) {
    findings.push({
      code: 'density',
      level: dense,
      mix,
      density,
      depthM,
      limit: densityLimits[dense],
    });
  }
  return findings;
};

/** On each switch of the ascent, nitrogen should rise by at most a fifth of the fall in helium. The rule is disputed. */
const counterdiffusion = (gases: Gas[], values: SettingValues): Finding[] => {
  const ascent = gases
    .map((gas, index) => ({gas, index, ...gasBand(gas, gases, values)}))
    .filter(({gas}) => gas.role !== 'diluent')
    .sort((a, b) => b.modM - a.modM);
  return ascent.flatMap(({gas, index}, step): Finding[] => {
    const from = ascent[step - 1]?.gas ?? gas;
    const heFall = from.he - gas.he;
    const n2Rise = nitrogenOf(gas) - nitrogenOf(from);
    return heFall > 0 && n2Rise * 5 > heFall
      ? [
          {
            code: 'counterdiffusion',
            level: 'caution',
            gas: index,
            mix: mixOf(gas),
            fromMix: mixOf(from),
            n2Rise,
            heFall,
          },
        ]
      : [];
  });
};

/** The warnings that belong to one gas each. */
export const gasWarnings = (
  gases: Gas[],
  values: SettingValues,
  plannedDepthM: number | null,
  altitudeM?: number,
): Finding[] => {
  const openCircuit = !gases.some(gas => gas.role === 'diluent');
  const ofEachGas = gases.flatMap((gas, index) => {
    const band = gasBand(gas, gases, values, altitudeM);
    const mix = mixOf(gas);
    const findings =
      plannedDepthM === null
        ? []
        : depthWarnings(gas, band, values, plannedDepthM);
    if (gas.o2 < air.o2 && gas.he === 0) {
      findings.push({code: 'noHelium', level: 'confirm', mix});
    }
    if (band.minDepthM > 0) {
      const level = index === 0 && openCircuit ? 'confirm' : 'caution';
      findings.push({code: 'hypoxic', level, mix, minDepthM: band.minDepthM});
    }
    const first = gases.findIndex(
      other => other.role === gas.role && sameMix(other, gas),
    );
    if (first < index) {
      findings.push({code: 'duplicateGas', level: 'caution', mix, first});
    }
    return findings.map(finding => ({...finding, gas: index}));
  });
  return [...ofEachGas, ...counterdiffusion(gases, values)];
};
