// What a write makes of the plan and the cylinders, for which a computer has no keys.

import {isUntouched} from './undoRules';
import {isGas, itemOf, itemsSetBy, slotKeys} from './values';
import {
  asFilled,
  gasesOfFill,
  isPlanOfFill,
  undoesFill,
  wantedBy,
} from './wanted';

const afterProfile = (model, {order: {profile}, keepsFill}) => {
  if (profile.gases.length === 0 || model.slotCount === 0) {
    return {};
  }
  const filled = asFilled(model, profile);
  const leavesFill = filled && !undoesFill(model, profile);
  const kept = keepsFill || (leavesFill && isPlanOfFill(model, profile));
  const {plannedDepthM: depthM, altitudeM} = profile;
  return {
    plan: {profile, depthM, altitudeM},
    // A gas that was left behind stays listed.
    cylinders: kept
      ? filled.map((gas, slot) => gas ?? model.cylinders[slot])
      : profile.gases,
    filled: kept ? model.filled : null,
    // Another plan that happens to have the fill's gases may keep its analysis or not.
    unknown: leavesFill && !kept,
  };
};

const afterFill = (model, {order, frame}) => {
  const gases = gasesOfFill(model, order);
  const cylinders = [...model.cylinders];
  order.rows.forEach((row, slot) => {
    const earlier = model.cylinders[slot];
    if (row && (!row.carried || slotKeys[slot].o2 in frame)) {
      const gas = gases[slot] ?? row.gas;
      const isKnown =
        !row.typed &&
        gas.analysedO2 === earlier?.analysedO2 &&
        gas.analysed?.day === earlier?.analysed?.day;
      // An analysis from another computer keeps its day.
      const analysed = isKnown
        ? earlier?.analysed
        : {...model.now(), day: gas.analysed?.day};
      cylinders[slot] = {...gas, analysed};
    }
  });
  const {depthM, altitudeM} = order;
  const plan = {...model.plan, depthM, altitudeM};
  return {plan, cylinders, filled: model.now()};
};

const afterEdits = (model, {order}) => {
  const edits = order.corrections ?? model.pending;
  return [...edits.keys()].some(isGas)
    ? {
        cylinders: slotKeys.map(
          (_, slot) => edits.get(`gas${slot + 1}`) ?? model.cylinders[slot],
        ),
      }
    : {};
};

/** The earlier depth and analyses come back with the earlier gases. A gas that is left alone keeps its own. */
const afterUndo = (model, {frame}) => {
  const {lastWrite, lastRead} = model;
  const {exact, items, setupBefore} = lastWrite;
  const gases = [...items].filter(isGas);
  const leftAlone = gases.filter(
    item =>
      !isUntouched(lastWrite, lastRead, item) && !itemsSetBy(frame).has(item),
  );
  const cylinders = slotKeys.map(
    ({o2}, slot) =>
      (leftAlone.includes(itemOf(o2)) ? model : setupBefore).cylinders[slot],
  );
  const stays = gases.length > 0 && leftAlone.length === gases.length;
  return {
    ...(!stays && {...setupBefore, cylinders}),
    unknown: !exact || (lastWrite.mismatch && leftAlone.length > 0),
  };
};

const byKind = {
  profile: afterProfile,
  fill: afterFill,
  settings: afterEdits,
  undo: afterUndo,
};

const isOnlyLowered = (model, {order, frame}, {mod}) =>
  mod in frame &&
  !itemsSetBy(frame).has(itemOf(mod)) &&
  !(order.kind === 'undo'
    ? model.lastWrite.items.has(itemOf(mod)) &&
      isUntouched(model.lastWrite, model.lastRead, itemOf(mod))
    : mod in wantedBy(model, order));

/** Where the rules allow more than one, it is `unknown`, and the model takes the app's word. */
export const setupAfter = (model, write) => {
  const {plan, cylinders, filled} = model;
  const setup = {
    plan,
    cylinders,
    filled,
    ...byKind[write.order.kind]?.(model, write),
  };
  const held = model.gases();
  // A MOD of the diver's own is remembered while a limit lowers it.
  setup.cylinders = slotKeys.map((keys, slot) =>
    held[slot]?.modLimitM && isOnlyLowered(model, write, keys)
      ? held[slot]
      : setup.cylinders[slot],
  );
  return setup;
};

const momentOf = ({at, newestDiveIndex} = {}) => ({
  day: at ? new Date(at).toDateString() : undefined,
  dives: newestDiveIndex + 1,
});

export const setupShown = ({slotCount}, {setup}) => ({
  plan: {
    profile:
      slotCount > 0 && setup.profile?.gases[0] ? setup.profile : undefined,
    depthM: setup.plannedDepthM,
    altitudeM: setup.altitudeM,
  },
  cylinders: slotKeys.map(
    (_, slot) =>
      setup.gases[slot] && {
        ...setup.gases[slot],
        analysed: momentOf(setup.analysed[slot]),
      },
  ),
  filled: setup.filled && momentOf(setup.filled),
});
