import type {Finding, Gas, Mix, SettingValues} from '../models';
import {gasBand, gasLoad, type GasBand} from './gasFigures';
import {nitrogenOf, sameMix} from './mixes';
import {numberSetting} from './settingsCatalogue';

/** Over the first figure is a caution; a deep gas over the second needs confirming. */
export const endLimitsM = {caution: 30, confirm: 40} as const;
export const densityLimits = {caution: 5.2, confirm: 6.2} as const;
export const diluentPpo2Caution = 1.1;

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

/** What is wrong with breathing this gas on a dive to the planned depth. */
export const depthWarnings = (
  gas: Gas,
  band: GasBand,
  values: SettingValues,
  plannedDepthM: number,
): Finding[] => {
  const findings: Finding[] = [];
  const mix = mixOf(gas);
  const {depthM, ppo2, endM, density} = gasLoad(
    gas,
    band,
    values,
    plannedDepthM,
  );
  if (band.modM < plannedDepthM) {
    const level = band.deep ? 'confirm' : 'caution';
    findings.push({
      code: 'modShallow',
      level,
      mix,
      modM: band.modM,
      depthM: plannedDepthM,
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
    });
  }
  const dense = levelOver(density, densityLimits, band.deep);
  if (dense) {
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

/** The rule of fifths, on each switch of the ascent. */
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
): Finding[] => {
  const openCircuit = !gases.some(gas => gas.role === 'diluent');
  const ofEachGas = gases.flatMap((gas, index) => {
    const band = gasBand(gas, gases, values);
    const mix = mixOf(gas);
    const findings =
      plannedDepthM === null
        ? []
        : depthWarnings(gas, band, values, plannedDepthM);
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
