import {
  maxGases,
  mixFault,
  type Gas,
  type GasRole,
  type SettingValues,
  type Setup,
} from '../../models';
import {gasBand, type GasBand} from '../gases/gasFigures';
import {air, sameMix} from '../gases/mixes';

export const slotFields = ['enabled', 'o2', 'he', 'role', 'mod'] as const;
export type SlotField = (typeof slotFields)[number];

/** One row of a computer's gas table. Slot 0, `gas1` on the wire, is the starting gas. */
export type Slot = {
  enabled: boolean;
  o2: number;
  he: number;
  role: GasRole;
  mod: number;
};

export const slotKey = (slot: number, field: SlotField): string =>
  `gas${slot + 1}.${field}`;

/** Far more than any computer has. */
const mostSlots = 32;

const slotNumbers = Array.from({length: mostSlots}, (_, slot) => slot);

/** Built once, since the checks look them up at each keystroke. */
const keysBySlot = slotNumbers.map(slot =>
  slotFields.map(field => slotKey(slot, field)),
);

const slotOfKey = new Map(
  keysBySlot.flatMap((keys, slot) => keys.map(key => [key, slot] as const)),
);

export const slotNumberOf = (key: string): number | undefined =>
  slotOfKey.get(key);

export const isGasKey = (key: string): boolean => slotOfKey.has(key);

export const hasGasKeys = (values: SettingValues): boolean =>
  Object.keys(values).some(isGasKey);

export const slotCount = (values: SettingValues): number => {
  const missing = keysBySlot.findIndex(
    keys => !keys.every(key => key in values),
  );
  return missing < 0 ? mostSlots : missing;
};

/** False when one of the first five slots lacks a field, or is missing between two others. */
export const isWholeGasTable = (values: SettingValues): boolean => {
  const count = slotCount(values);
  return (
    count >= maxGases ||
    Object.keys(values).every(key => (slotOfKey.get(key) ?? -1) < count)
  );
};

/** The slots that the values hold, unchecked. */
export const readSlots = (values: SettingValues): Slot[] =>
  keysBySlot.slice(0, slotCount(values)).map(keys => {
    const [enabled, o2, he, role, mod] = keys.map(key => values[key]);
    return {enabled, o2, he, role, mod} as Slot;
  });

export const slotValues = (slot: Slot, index: number): SettingValues =>
  Object.fromEntries(
    slotFields.map(field => [slotKey(index, field), slot[field]]),
  );

export const tableValues = (slots: Slot[]): SettingValues =>
  Object.assign({}, ...slots.map(slotValues));

export const gasOfSlot = ({o2, he, role, mod}: Slot): Gas => ({
  o2,
  he,
  role,
  modLimitM: mod,
});

export const enabledGases = (slots: Slot[]): Gas[] =>
  slots.filter(slot => slot.enabled).map(gasOfSlot);

/** The keys that put one gas of a set into a slot, or switch the slot off. */
export const gasValues = (
  slot: number,
  gas: Gas | null,
  gases: Gas[],
  limits: SettingValues,
): SettingValues =>
  gas
    ? slotValues(
        {
          ...gas,
          enabled: true,
          mod: mixFault(gas) ? 0 : gasBand(gas, gases, limits).modM,
        },
        slot,
      )
    : {[slotKey(slot, 'enabled')]: false};

/**
 * Each slot's gas, or null where it is off. One that still holds the gas chosen
 * for it has that gas's analysis and its own MOD, also while a rich fill shortens that.
 */
export const slotGases = (
  values: SettingValues,
  chosen: Setup['gases'],
): (Gas | null)[] => {
  const slots = readSlots(values);
  const gases = enabledGases(slots);
  return slots.map((slot, index) => {
    if (!slot.enabled) {
      return null;
    }
    const {o2, he, role, mod} = slot;
    const own = chosen[index];
    const gas: Gas =
      own && sameMix(own, slot) ? {...own, role} : {o2, he, role};
    const {modM, fullModM} = gasBand(gas, gases, values);
    if (mod === modM) {
      return gas;
    }
    return {...gas, modLimitM: mod < fullModM ? mod : undefined};
  });
};

/** A gas that is switched on in a computer. */
export type HeldGas = {
  slot: number;
  gas: Gas;
  band: GasBand;
  /** The MOD that the computer holds, and the figure to show for it. */
  modM: number;
  shownModM: number;
  /** Whether that MOD is past the computer's own ppO2 limit. */
  tooDeep: boolean;
};

export const heldGases = (
  values: SettingValues,
  chosen: Setup['gases'],
): HeldGas[] => {
  const slots = slotGases(values, chosen);
  const gases = slots.filter(gas => gas !== null);
  return slots.flatMap((gas, slot) => {
    if (!gas) {
      return [];
    }
    const band = gasBand(gas, gases, values);
    const modM = Number(values[slotKey(slot, 'mod')]);
    const shownModM = modM === band.modM ? band.exactModM : modM;
    const tooDeep = !mixFault(gas) && modM > band.fullModM;
    return {slot, gas, band, modM, shownModM, tooDeep};
  });
};

/** A whole gas table, with air in the unused slots. */
export const slotsFor = (
  gases: Gas[],
  values: SettingValues,
  count = maxGases,
): Slot[] =>
  Array.from({length: Math.max(count, gases.length)}, (_, index) => {
    const gas = gases[index] ?? {...air, role: 'bottom'};
    return {
      enabled: index < gases.length,
      o2: gas.o2,
      he: gas.he,
      role: gas.role,
      mod: gasBand(gas, gases, values).modM,
    };
  });
