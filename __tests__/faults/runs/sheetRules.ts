// What New fill must list, and what it must show before Push.

import {pushedLast} from './cardRules';
import {check, checkSame} from './check';
import {analysed, gasText, modOf, setText} from './gases';
import {today} from './model';
import {slotOf} from './values';
import {gasesOfFill} from './wanted';

const cylinderText = gas =>
  `${gasText(gas)} at ${gas.analysedO2 ?? gas.o2}% to ${gas.modLimitM ?? 'its MOD'}`;

/** The sheet opens on the gases of a computer that was pushed to last. Returns that computer. */
const checkOpening = (models, sheet) => {
  const carried = sheet.gases.map(row => (row?.carried ? row.gas : null));
  const found = setText(carried, cylinderText);
  const textOf = model => setText(model.gases(), cylinderText);
  const last = pushedLast(models);
  const same = last.filter(model => textOf(model) === found);
  check(3, same.length > 0, `the sheet has ${found}, not ${textOf(last[0])}`);
  const source = same.find(
    ({plan}) =>
      plan.depthM === sheet.plannedDepthM && plan.altitudeM === sheet.altitudeM,
  );
  check(5, source, 'the sheet has another depth or altitude than its gases');
  source.cylinders.forEach((gas, slot) =>
    check(
      1,
      !gas || slot >= source.slotCount || sheet.gases[slot],
      `gas ${slot + 1} was left behind, and is not listed`,
    ),
  );
  return source;
};

/** What the diver enters, by slot, and the rows that the sheet then has. */
export const fillIn = (models, sheet, drawn) => {
  checkOpening(models, sheet);
  const entries = {};
  const rows = sheet.gases.map((row, slot) => {
    if (!row) {
      return null;
    }
    const {
      off,
      he = row.gas.he,
      togglesCarried,
      modCleared,
    } = drawn[slot] ?? {};
    const toggled = togglesCarried && slot > 0;
    const carried = toggled ? !row.carried : row.carried;
    const typed = carried && off !== undefined;
    const o2 = Math.min(
      100,
      Math.max(8, Math.round(10 * (row.gas.o2 + off)) / 10),
    );
    const analysis = {o2, he: o2 + he > 100 ? 0 : he};
    entries[slot] = {
      ...(typed && {analysis}),
      ...(toggled && {carried}),
      ...(modCleared && {modCleared}),
    };
    const day = row.analysedAt
      ? new Date(row.analysedAt).toDateString()
      : undefined;
    const gas = typed
      ? {...row.gas, ...analysed(analysis), analysed: {day: today()}}
      : {...row.gas, analysed: {day}};
    return {gas, carried, typed, toggled, modCleared};
  });
  return {entries, rows};
};

export const checkSheet = (models, rows, shown) => {
  const targetOf = ({id}) => shown.targets.find(({device}) => device.id === id);
  for (const model of models) {
    const target = targetOf(model);
    const fits = rows.every(
      (row, slot) => !row?.carried || slot < model.slotCount,
    );
    check(1, fits || !target, `${model.name} would get only some of the gases`);
    check(
      2,
      target || shown.unable.some(({device}) => device.id === model.id),
      `${model.name} is left out of the fill in silence`,
    );
    for (const {key} of target?.changes ?? []) {
      const {typed, toggled} = rows[slotOf(key)] ?? {};
      check(
        2,
        typed || toggled || target.alsoChanges.some(each => each.key === key),
        `the sheet does not list the change of ${key} on ${model.name}`,
      );
    }
  }
  const sets = models
    .filter(targetOf)
    .map(model => [gasesOfFill(model, {rows}), model.lastRead]);
  for (const {slot, modM, carried} of sets.length > 0 ? shown.rows : []) {
    if (carried) {
      const mods = sets.map(([set, limits]) => modOf(set[slot], set, limits));
      checkSame(18, Math.floor(modM), Math.min(...mods), 'the sheet’s MOD is');
    }
  }
};
