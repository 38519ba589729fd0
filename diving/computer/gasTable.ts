import {
  maxGases,
  type Gas,
  type GasRole,
  type SettingValues,
} from '../../models';
import {gasBand} from '../gases/gasFigures';
import {air} from '../gases/mixes';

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

const slotNumbers = Array.from({length: maxGases}, (_, slot) => slot);

const slotOfKey = new Map(
  slotNumbers.flatMap(slot =>
    slotFields.map(field => [slotKey(slot, field), slot] as const),
  ),
);

export const slotNumberOf = (key: string): number | undefined =>
  slotOfKey.get(key);

export const isGasKey = (key: string): boolean => slotOfKey.has(key);

/** False when a slot lacks a field, or is missing between two others. */
export const isWholeGasTable = (values: SettingValues): boolean => {
  const slots = Object.keys(values).flatMap(key => slotOfKey.get(key) ?? []);
  return slots.length === (Math.max(-1, ...slots) + 1) * slotFields.length;
};

/** The slots that the values hold, unchecked. */
export const readSlots = (values: SettingValues): Slot[] =>
  slotNumbers
    .filter(slot => slotKey(slot, 'enabled') in values)
    .map(
      slot =>
        Object.fromEntries(
          slotFields.map(field => [field, values[slotKey(slot, field)]]),
        ) as Slot,
    );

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

/** Unused slots are cleared and off: a leftover gas shortens the predicted decompression. */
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
