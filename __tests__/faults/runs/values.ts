// The model's own reading of a computer's keys. It shares no code with the app.

const gas = (o2, he, role = 'bottom') => ({o2, he, role});

export const profiles = {
  ean32: {plannedDepthM: 30, values: {ppo2Max: 1.4}, gases: [gas(32, 0)]},
  ean36: {
    plannedDepthM: 25,
    values: {ppo2Max: 1.4, gfHigh: 90},
    gases: [gas(36, 0)],
  },
  trimix: {
    plannedDepthM: 60,
    values: {ppo2Max: 1.4, ppo2MaxDeco: 1.6, gfLow: 20, gfHigh: 60},
    gases: [gas(18, 45), gas(50, 0, 'deco'), gas(100, 0, 'deco')],
  },
  bright: {plannedDepthM: 18, values: {brightness: 'high'}, gases: []},
  careful: {plannedDepthM: 18, values: {gfHigh: 55, ppo2Max: 1.3}, gases: []},
};

export const ticking = ['clockSec', 'cnsPct'];

export const slotOf = key => /^gas(\d+)\./.exec(key)?.[1];

/** "gas1" for each key of that slot, and otherwise the key. */
export const itemOf = key => (slotOf(key) ? `gas${slotOf(key)}` : key);

export const isCritical = key => /^(gas\d|diveMode|gf|ppo2)/.test(key);

const isOff = (values, key) => values[`gas${slotOf(key)}.enabled`] === false;

/** The keys that differ, but for clocks and the mix of a slot that is off in both. */
export const changedKeys = (from, to) =>
  Object.keys(from).filter(
    key =>
      from[key] !== to[key] &&
      !ticking.includes(key) &&
      !(isOff(from, key) && isOff(to, key)),
  );

/** A gas as "gas1 18/45 bottom", or a setting with its value. */
export const itemText = (values, item) => {
  if (!/^gas\d/.test(item)) {
    return `${item} ${values[item]}`;
  }
  const [enabled, o2, he, role] = ['enabled', 'o2', 'he', 'role'].map(
    field => values[`${item}.${field}`],
  );
  return enabled ? `${item} ${o2}/${he} ${role}` : `${item} off`;
};

/** The deepest whole metre at which a gas is within a computer's limit. */
export const modOf = ({o2, role}, limits) => {
  const limit = (role === 'deco' && limits.ppo2MaxDeco) || limits.ppo2Max;
  let depthM = 0;
  while (o2 * (depthM + 11) <= Math.round(limit * 1000)) {
    depthM += 1;
  }
  return depthM;
};

/** The keys for a gas in a slot counted from 0. Null is off. */
export const keysOfGas = (slot, mix, limits) =>
  Object.fromEntries(
    Object.entries(
      mix ? {enabled: true, ...mix, mod: modOf(mix, limits)} : {enabled: false},
    ).map(([field, value]) => [`gas${Number(slot) + 1}.${field}`, value]),
  );

export const gasAt = (values, key) => ({
  o2: values[`${itemOf(key)}.o2`],
  role: values[`${itemOf(key)}.role`],
});
