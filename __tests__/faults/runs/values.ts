// The model's own reading of a computer's keys. It shares no code with the app.

export const ticking = ['clockSec', 'cnsPct'];

/** Keys outside the catalogue that the diver can set. The second is how far the clock is ahead. */
export const uncatalogued = ['compass', 'clockOffsetMin'];

export const gasFields = ['enabled', 'o2', 'he', 'role', 'mod'];

/** By slot, counted from 0: `slotKeys[0].o2` is "gas1.o2". */
export const slotKeys = Array.from({length: 8}, (_, slot) =>
  Object.fromEntries(gasFields.map(name => [name, `gas${slot + 1}.${name}`])),
);

const slotByKey = new Map(
  slotKeys.flatMap((keys, slot) => Object.values(keys).map(key => [key, slot])),
);
const gasItems = slotKeys.map((_, slot) => `gas${slot + 1}`);

export const slotOf = key => slotByKey.get(key);

export const isGas = keyOrItem => keyOrItem.startsWith('gas');

export const isMod = key => key.endsWith('.mod');

/** "gas1" for each key of that slot, and otherwise the key. */
export const itemOf = key => gasItems[slotOf(key) ?? slotKeys.length] ?? key;

/** The gases and settings that these values set anew. A MOD by itself sets no gas. */
export const itemsSetBy = values =>
  new Set(
    Object.keys(values)
      .filter(key => !isMod(key))
      .map(itemOf),
  );

export const isCritical = key => /^(gas\d|diveMode|gf|ppo2)/.test(key);

export const isOff = (values, key) =>
  isGas(key) && values[slotKeys[slotOf(key)].enabled] === false;

export const pick = (values, keep) =>
  Object.fromEntries(Object.entries(values).filter(([key]) => keep(key)));

/** The keys of `from` that differ, but for clocks and the mix of a slot that is off in both. */
export const changedKeys = (from, to) =>
  Object.keys(from).filter(
    key =>
      from[key] !== to[key] &&
      !ticking.includes(key) &&
      !(isOff(from, key) && isOff(to, key)),
  );

/** A gas as "gas1 18/45 bottom", or a setting with its value. */
export const itemText = (values, item) => {
  if (!isGas(item)) {
    return `${item} ${values[item]}`;
  }
  const {enabled, o2, he, role} = slotKeys[gasItems.indexOf(item)];
  return values[enabled]
    ? `${item} ${values[o2]}/${values[he]} ${values[role]}`
    : `${item} off`;
};

/** For comparing sets, and for messages. */
export const listed = items => `[${[...new Set(items)].sort().join(' ')}]`;
