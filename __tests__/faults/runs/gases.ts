// The model's own gas maths. A set of gases is an array by slot, with null for one that is off.

import {gasFields, slotKeys} from './values';

/** Empty for a computer with no gas table. */
export const slotsIn = values =>
  slotKeys
    .filter(({enabled}) => enabled in values)
    .map(({enabled, o2, he, role, mod}) =>
      values[enabled]
        ? {o2: values[o2], he: values[he], role: values[role], mod: values[mod]}
        : null,
    );

export const gasText = gas => (gas ? `${gas.o2}/${gas.he} ${gas.role}` : 'off');

/** The same for two sets that have the same gases on, however many slots they have. */
export const setText = (gases, text = gasText) =>
  gases.flatMap((gas, slot) => (gas ? `${slot + 1}: ${text(gas)}` : [])).join();

export const sameMix = (a, b) => a?.o2 === b?.o2 && a?.he === b?.he;

const isDeep = (gas, gases) =>
  gas.role === 'bailout'
    ? gases.every(other => other?.role !== 'bailout' || other.o2 >= gas.o2)
    : gas.role !== 'deco';

export const isWithinLimit = (gas, gases, limits, depthM) => {
  const bar = (!isDeep(gas, gases) && limits.ppo2MaxDeco) || limits.ppo2Max;
  const permille = Math.round(10 * Math.max(gas.o2, gas.analysedO2 ?? 0));
  return permille * (depthM + 10) <= Math.round(bar * 10_000);
};

/** The deepest whole metre at which the analysed mix is within the limit. */
export const limitOf = (gas, gases, limits) => {
  let depthM = 0;
  for (let stepM = 256; stepM >= 1; stepM /= 2) {
    depthM += isWithinLimit(gas, gases, limits, depthM + stepM) ? stepM : 0;
  }
  return depthM;
};

/** That, or the diver's own MOD where it is shallower. */
export const modOf = (gas, gases, limits) =>
  Math.min(limitOf(gas, gases, limits), Math.floor(gas.modLimitM ?? Infinity));

/** The keys for one slot of a set, with a MOD that is within all these limits. */
export const keysOfGas = (slot, gases, ...limits) => {
  const [gas, keys] = [gases[slot], slotKeys[slot]];
  if (!gas) {
    return {[keys.enabled]: false};
  }
  const mod = Math.min(...limits.map(each => modOf(gas, gases, each)));
  const fields = {...gas, enabled: true, mod};
  return Object.fromEntries(gasFields.map(name => [keys[name], fields[name]]));
};

/** What a computer takes of an analysis. Plain air claims none. */
export const analysed = ({o2, he}) => ({
  o2: he === 0 && o2 >= 20.5 && o2 < 21 ? 21 : Math.floor(o2),
  he: Math.round(he),
  analysedO2: o2 === 21 && he === 0 ? undefined : o2,
});

/** A warning with its figures, so that accepting it accepts no worse one. */
export const warningText = ({code, gas, mix, ...figures}) =>
  [
    code,
    mix && `gas${gas + 1} ${mix.o2}/${mix.he}`,
    figures.modM,
    figures.depthM,
    figures.gfHigh,
  ]
    .filter(Boolean)
    .join(' ');

/** Of the standard atmosphere, at the altitudes that the runs draw. */
const surfaceCentibar = {0: 100, 1900: 79};

/** The red warnings that turn on a MOD, an analysis, the depth, the altitude, the mode or a GF. */
export const redWarnings = (gases, values, {depthM, altitudeM = 0}) => {
  const openCircuit = gases.every(gas => gas?.role !== 'diluent');
  const ofGas = (
    mix,
    gas,
    modM = Math.min(mix.mod, limitOf(mix, gases, values)),
  ) => [
    mix.mod > modM && {code: 'modTooDeep', modM: mix.mod},
    isDeep(mix, gases) &&
      modM + 1 <= depthM && {code: 'modShallow', modM, depthM},
    mix.o2 < 21 && mix.he === 0 && {code: 'noHelium'},
    gas === 0 &&
      openCircuit &&
      mix.o2 < 21 &&
      mix.o2 * surfaceCentibar[altitudeM] <
        Math.round(values.ppo2Min * 10_000) && {code: 'hypoxic'},
  ];
  return [
    ...gases.flatMap((mix, gas) =>
      mix ? ofGas(mix, gas).map(found => found && {...found, gas, mix}) : [],
    ),
    values.diveMode === 'gauge' && {code: 'gaugeMode'},
    values.gfHigh > 95 && {code: 'thinMargin', gfHigh: values.gfHigh},
  ]
    .filter(Boolean)
    .map(warningText);
};
