import {
  enabledGases,
  isWholeGasTable,
  pickValues,
  slotCount,
  slotGases,
  slotsFor,
  tableValues,
} from '../../diving';
import {airTable, ean50, gas, slot} from './support';

const without = (values, start) =>
  pickValues(values, key => !key.startsWith(start));

test.each([0, 2, 5, 8, 32])('a table of %d slots is whole', count => {
  const values = {gfLow: 30, ...airTable(count)};
  expect(slotCount(values)).toBe(count);
  expect(isWholeGasTable(values)).toBe(true);
});

test('a table is not whole if one of its first five slots lacks a field or is missing', () => {
  expect(isWholeGasTable(without(airTable(5), 'gas5.he'))).toBe(false);
  expect(isWholeGasTable(without(airTable(5), 'gas2.'))).toBe(false);
  expect(isWholeGasTable(without(airTable(6), 'gas6.he'))).toBe(true);
});

test('a MOD on the computer is the diver’s own only where it is shallower than the limit', () => {
  const ownMod = mod =>
    slotGases(slot(1, gas(32), mod), {
      0: gas(32, 0, 'bottom', {modLimitM: 25}),
    })[0].modLimitM;
  expect([25, 30, 33, 40].map(ownMod)).toEqual([25, 30, undefined, undefined]);
});

test('a new table has each gas with its MOD, and air in the slots that are off', () => {
  const slots = slotsFor([gas(32), ean50], {ppo2Max: 1.4, ppo2MaxDeco: 1.6});
  expect(tableValues(slots)).toEqual({
    ...airTable(5),
    ...slot(1, gas(32), 33),
    ...slot(2, ean50, 21),
  });
  expect(enabledGases(slots)).toEqual([{...gas(32), modLimitM: 33}, ean50]);
});
