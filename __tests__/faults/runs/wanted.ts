// The keys that each kind of order asks of a computer, going by its last reading.

import {gasText, keysOfGas, setText} from './gases';
import {changedKeys, isGas, isOff, itemOf, pick} from './values';

const tableOf = ({slotCount}, gases, ...limits) =>
  Object.assign(
    {},
    ...Array.from({length: slotCount}, (_, slot) =>
      keysOfGas(slot, gases, ...limits),
    ),
  );

export const keysOfProfile = (model, profile, gases = profile.gases) => {
  const loop = profile.gases.some(({role}) => role === 'diluent');
  const {values} = profile;
  const settings = pick(
    gases.length > 0 ? {...values, diveMode: loop ? 'ccr' : 'oc'} : values,
    key => key in model.lastRead,
  );
  return gases.length > 0
    ? {
        ...settings,
        ...tableOf(model, gases, values, {...model.lastRead, ...settings}),
      }
    : settings;
};

/** A profile's gases as today's fill has them, or null where there is no such fill. */
export const asFilled = (model, {gases}) =>
  model.filled && !model.isOld(model.filled) && gases.length > 0
    ? gases.map(({modLimitM}, slot) =>
        model.lastRead[`gas${slot + 1}.enabled`] && model.cylinders[slot]
          ? {...model.cylinders[slot], modLimitM}
          : null,
      )
    : null;

/** Whether a profile has the gases that the fill was of. */
export const isPlanOfFill = ({plan}, {gases}) =>
  setText(gases, gasText) === setText(plan.profile?.gases ?? []);

export const undoesFill = (model, profile) => {
  const table = gases => tableOf(model, gases, profile.values);
  const filled = asFilled(model, profile);
  return filled && changedKeys(table(filled), table(profile.gases)).length > 0;
};

/** A gas of the same role within this many points of O2 is the same cylinder, filled again. */
const refillO2Range = 15;

/** The sheet's gases on one computer, which adds any shallower MOD that the diver set on it. */
export const gasesOfFill = (model, {rows}) =>
  model.gases().map((held, slot) => {
    const {gas, carried, modCleared, typed} = rows[slot] ?? {};
    if (!carried) {
      return null;
    }
    const refilled =
      held?.role === gas.role && Math.abs(held.o2 - gas.o2) <= refillO2Range;
    const own = [gas.modLimitM, refilled && held.modLimitM].filter(Boolean);
    const kept = own.length > 0 && !modCleared;
    return {...gas, typed, modLimitM: kept ? Math.min(...own) : undefined};
  });

const keysToPutBack = model => {
  const items = model.keysNotAsChosen().map(itemOf);
  return pick(
    model.chosen,
    key =>
      items.includes(itemOf(key)) &&
      (!isGas(key) || key.endsWith('.enabled') || !isOff(model.chosen, key)),
  );
};

/** An undo has rules of its own. */
export const wantedBy = (model, order, keepsFill) => {
  switch (order.kind) {
    case 'profile':
      return keysOfProfile(
        model,
        order.profile,
        keepsFill ? asFilled(model, order.profile) : undefined,
      );
    case 'fill':
      return tableOf(model, gasesOfFill(model, order), model.lastRead);
    case 'settings':
      return model.keysOfEdits(order.corrections);
    case 'restore':
      return keysToPutBack(model);
    case 'units':
      return {units: order.units};
    case 'clock':
      return {clockOffsetMin: 0};
    default:
      return {};
  }
};
