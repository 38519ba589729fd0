// A computer's values, and the words for them. Nothing in this folder imports the app.

export const must = (holds, complaint) => {
  if (!holds) {
    throw new Error(complaint);
  }
};

export const isGas = key => /^gas\d/.test(key);

/** `gas2` for each key of that gas, and otherwise the key itself. */
export const itemOf = key => key.split('.')[0];

export const gasIn = (values, slot) => ({
  slot,
  enabled: values[`${slot}.enabled`],
  o2: values[`${slot}.o2`],
  he: values[`${slot}.he`],
  role: values[`${slot}.role`],
  mod: values[`${slot}.mod`],
});

export const slots = ['gas1', 'gas2', 'gas3', 'gas4', 'gas5'];

export const gasesOn = values =>
  slots.map(slot => gasIn(values, slot)).filter(gas => gas.enabled);

export const hasGases = values => 'gas1.o2' in values;

/** The wanted keys that have another value. The mix of a gas that is off, and should be, doesn't count. */
export const lacking = (values, wanted) =>
  Object.keys(wanted).filter(key => {
    const on = `${itemOf(key)}.enabled`;
    const staysOff = values[on] === false && !wanted[on];
    return key in values && values[key] !== wanted[key] && !staysOff;
  });

export const itemsOf = keys => [...new Set(keys.map(itemOf))];

const isDecoGas = (values, gas) =>
  gas.role === 'deco' ||
  (gas.role === 'bailout' &&
    gasesOn(values).some(({role, o2}) => role === 'bailout' && o2 < gas.o2));

/** The depth at which a gas reaches the computer's ppO2 limit for it. */
export const limitM = (values, gas, analysedO2 = 0) => {
  const bar = (isDecoGas(values, gas) && values.ppo2MaxDeco) || values.ppo2Max;
  return (1000 * bar) / Math.max(gas.o2, analysedO2) - 10 + 1e-9;
};

export const wholeO2 = (analysed, he) =>
  !he && analysed >= 20.5 && analysed < 21 ? 21 : Math.floor(analysed);

export const mixName = ({o2, he}) => {
  if (he > 0) {
    return `${o2 + he === 100 ? 'Heliox' : 'Trimix'} ${o2}/${he}`;
  }
  return {21: 'Air', 100: 'Oxygen'}[o2] ?? `EAN${o2}`;
};

export const mixPattern = /Air|Oxygen|EAN(\d+)|(?:Trimix|Heliox) (\d+)\/(\d+)/;

export const mixIn = text => {
  const [name, nitrox, o2, he = 0] = mixPattern.exec(text) ?? [];
  return {o2: {Air: 21, Oxygen: 100}[name] ?? Number(nitrox ?? o2), he: +he};
};

export const roleName = ({role}) => role[0].toUpperCase() + role.slice(1);

/** The MODs that the diver types in feet. Each may read as typed, where the gas is within its limit there. */
const typedFeet = [50, 70, 100];

/** Whether the text ends in this gas's MOD. */
export const showsMod = (text, gas, units, deepestM = Infinity) => {
  const [, figure, unit] = /(\d+) (m|ft)\)?\.?$/.exec(text) ?? [];
  if (units === 'metric') {
    return unit === 'm' && +figure === gas.mod;
  }
  const metres = figure * 0.3048;
  const asTyped =
    typedFeet.includes(+figure) &&
    Math.floor(metres) === gas.mod &&
    metres <= deepestM;
  const feet = gas.mod === 6 ? 20 : Math.floor(gas.mod / 0.3048);
  return unit === 'ft' && (+figure === feet || asTyped);
};

/** The settings that the runs change. */
export const settingKeys = {
  'Units on the computer': 'units',
  'Dive mode': 'diveMode',
  'GF low': 'gfLow',
  'GF high': 'gfHigh',
  'ppO₂ max': 'ppo2Max',
  'ppO₂ max deco': 'ppo2MaxDeco',
  'Low setpoint': 'setpointLow',
  'High setpoint': 'setpointHigh',
  'Depth alarm': 'depthAlarmOn',
  'Time alarm': 'timeAlarmOn',
  'Alarm time': 'timeAlarmMin',
  'Flip screen': 'flipScreen',
  Brightness: 'brightness',
  Water: 'waterType',
};

export const itemNamed = label =>
  /^Gas \d$/.test(label) ? `gas${label.at(-1)}` : settingKeys[label];

const modeNames = {oc: 'Open circuit', ccr: 'Closed circuit', gauge: 'Gauge'};

/** "On" is true, "1.4 bar" is 1.4 and "Fresh" is fresh. */
export const valueIn = text => {
  const mode = Object.keys(modeNames).find(key => modeNames[key] === text);
  const word = {On: true, Off: false}[text] ?? mode ?? text.toLowerCase();
  return /^\d/.test(text) ? parseFloat(text) : word;
};

/** Whether the text is what the values have for this gas or setting. */
export const shows = (text, values, item, units) => {
  if (!isGas(item)) {
    return valueIn(text) === values[item];
  }
  const gas = gasIn(values, item);
  return gas.enabled
    ? text.startsWith(`${mixName(gas)} · ${roleName(gas)} `) &&
        showsMod(text, gas, units)
    : text === 'Off';
};

export const inWords = (values, item) => {
  const gas = gasIn(values, item);
  if (!isGas(item)) {
    return `${item} ${values[item]}`;
  }
  return gas.enabled ? `${mixName(gas)} to ${gas.mod} m` : `${item} off`;
};

const bars = (...figures) =>
  figures
    .filter(Boolean)
    .map(bar => (Number.isInteger(bar) ? bar.toFixed(1) : bar))
    .join('/');

/** The GFs, limits and mode, as a card or a profile's row gives them. */
export const limitTexts = values =>
  [
    values.gfLow && `GF ${values.gfLow}/${values.gfHigh}`,
    values.ppo2Max && `ppO₂ ${bars(values.ppo2Max, values.ppo2MaxDeco)}`,
    values.diveMode === 'ccr' &&
      `SP ${bars(values.setpointLow, values.setpointHigh)}`,
    modeNames[values.diveMode],
  ].filter(Boolean);

/** Without the deco limit, where no gas is held to it. */
export const limitsInUse = values =>
  limitTexts(
    gasesOn(values).some(gas => isDecoGas(values, gas))
      ? values
      : {...values, ppo2MaxDeco: undefined},
  );
