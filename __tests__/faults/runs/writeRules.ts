// What may be written, and what the diver must be shown first.

import {check, checkSame} from './check';
import {limitOf, redWarnings} from './gases';
import {checkUndo} from './undoRules';
import {
  changedKeys,
  isCritical,
  isGas,
  isMod,
  itemOf,
  pick,
  slotKeys,
  slotOf,
  ticking,
  uncatalogued,
} from './values';
import {asFilled, isPlanOfFill, undoesFill, wantedBy} from './wanted';

/** A fill need not send a gas that the computer holds, and doesn't unless its analysis is news. */
const keysOfFill = (model, {frame, before, order}) => {
  const wanted = wantedBy(model, order);
  const differing = changedKeys(wanted, before).map(itemOf);
  const held = model.gases();
  const isNews = slot =>
    order.rows[slot]?.typed ||
    order.rows[slot]?.gas.analysedO2 !== held[slot]?.analysedO2;
  check(2, Object.keys(frame).every(isGas), 'a fill wrote more than gases');
  return pick(
    wanted,
    key =>
      differing.includes(itemOf(key)) || (key in frame && isNews(slotOf(key))),
  );
};

/** No write leaves a MOD past the limit for the analysed mix, unless it was so and the write has no part in it. */
const checkMods = (model, {frame, before, meant}, gases) => {
  const earlier = model.gases();
  gases.forEach((gas, slot) => {
    const limitM = gas && limitOf(gas, gases, meant);
    check(
      18,
      !gas ||
        gas.mod <= limitM ||
        (!(slotKeys[slot].mod in frame) &&
          earlier[slot] &&
          limitOf(earlier[slot], earlier, before) <= limitM),
      `left gas ${slot + 1} with a MOD of ${gas?.mod} m, past ${limitM} m`,
    );
  });
};

export const checkFrame = (model, write) => {
  const {frame, before, meant, truth, order} = write;
  const stale = changedKeys(before, truth).filter(
    key => !uncatalogued.includes(key),
  );
  check(8, stale.length === 0, `wrote on a wrong reading of ${stale}`);
  check(11, !ticking.some(key => key in frame), 'wrote a key that ticks');
  const gases = model.gases(meant, write.setup.cylinders);
  if (!write.setup.unknown) {
    checkMods(model, write, gases);
    for (const warning of redWarnings(gases, meant, write.setup.plan)) {
      check(
        5,
        model.accepted.has(warning) ||
          redWarnings(model.gases(), before, model.plan).includes(warning),
        `wrote with no warning of ${warning}`,
      );
    }
  }
  const isAtLimit = key =>
    isMod(key) &&
    gases[slotOf(key)] &&
    frame[key] === limitOf(gases[slotOf(key)], gases, meant);
  if (order.kind === 'undo') {
    return checkUndo(model, write, isAtLimit);
  }
  const chosen =
    order.kind === 'fill'
      ? keysOfFill(model, write)
      : wantedBy(model, order, write.keepsFill);
  for (const key of Object.keys({...chosen, ...frame})) {
    const lowered = frame[key] < (chosen[key] ?? before[key]) && isAtLimit(key);
    if (!lowered) {
      const rule = slotOf(key) >= 5 ? 13 : isMod(key) ? 3 : 1;
      checkSame(rule, frame[key], chosen[key], `wrote ${key}`);
    }
  }
};

/** Only a question with a reason is asked. */
export const checkQuestion = (model, order, {kind, findings}) => {
  if (kind === 'keepFill') {
    check(2, asFilled(model, order.profile), 'asked to keep an old fill');
  } else if (order.kind === 'profile') {
    check(2, findings.length > 0, 'a profile took a second tap for nothing');
  }
};

export const checkShown = (model, {before, meant, order}, questions) => {
  if (order.kind === 'profile') {
    return check(
      2,
      questions.some(({kind}) => kind === 'keepFill') ||
        !isPlanOfFill(model, order.profile) ||
        !undoesFill(model, order.profile),
      'replaced today’s fill without asking',
    );
  }
  const shown = [
    ...(order.previewed?.[model.id] ?? []),
    ...questions.flatMap(({changes}) => changes),
  ];
  for (const key of changedKeys(before, meant)) {
    check(
      2,
      !(order.kind === 'undo' || isCritical(key)) ||
        shown.some(
          change =>
            change.key === key &&
            change.from === before[key] &&
            change.to === meant[key],
        ),
      `changed ${key} without showing it`,
    );
  }
};
