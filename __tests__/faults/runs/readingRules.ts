// What the app may take from a reading, and how it must judge a write by it.

import {check, checkSame} from './check';
import {noteEnded} from './resultRules';
import {setupShown} from './setup';
import {noteForUndo} from './undoRules';
import {
  changedKeys,
  isGas,
  isMod,
  isOff,
  itemOf,
  itemsSetBy,
  pick,
  slotOf,
  ticking,
  uncatalogued,
} from './values';

const noteChoices = (model, {frame, meant, order, pending}, wrong) => {
  // A fill shows every gas, so the diver also chose those that it had no need to send.
  const chosen = order.kind === 'fill' ? pick(meant, isGas) : frame;
  const written = itemsSetBy(frame);
  for (const key of Object.keys(model.chosen)) {
    if (isOff(frame, key) && !wrong.includes(`${itemOf(key)}.enabled`)) {
      delete model.chosen[key];
      model.doubts.delete(key);
      model.derivedMods[slotOf(key)] = undefined;
    }
  }
  Object.assign(model.chosen, chosen);
  Object.keys(chosen).forEach(key => model.doubts.delete(key));
  if (order.kind !== 'undo') {
    const doubted = [...model.doubts].map(itemOf);
    model.noteChosen(
      meant,
      doubted.filter(item => !written.has(item)),
    );
  }
  for (const key of wrong.filter(each => !model.doubts.has(each))) {
    model.chosen[key] = meant[key];
    model.doubts.add(key);
  }
  const isDerived = !['undo', 'restore'].includes(order.kind);
  for (const key of Object.keys(frame).filter(isMod)) {
    model.derivedMods[slotOf(key)] = isDerived ? frame[key] : undefined;
  }
  // Edits that were themselves sent end when they are read back.
  const sendsPending = order.kind === 'settings' && !order.corrections;
  for (const item of sendsPending ? [] : written) {
    const [then, now] = [pending.get(item), model.pending.get(item)];
    if (JSON.stringify(then) === JSON.stringify(now)) {
      model.pending.delete(item);
    }
  }
};

const settle = (model, write, now, page, atOnce) => {
  const {frame, before, meant, order, action} = write;
  const compared = key => !uncatalogued.includes(key) || key in frame;
  const changed = changedKeys(before, now).filter(compared);
  // An earlier write may have landed meanwhile.
  const hasLanded = key =>
    model.doubts.has(key) && model.chosen[key] === now[key];
  const wrong = changedKeys(meant, now).filter(
    key => compared(key) && (key in frame || !hasLanded(key)),
  );
  const {outcome} =
    page.results.find(({startedAt}) => startedAt === order.startedAt) ?? {};
  check(7, outcome, 'a write has no outcome');
  check(14, !atOnce || write.reconnected, 'judged over the same connection');
  model.unsettled = null;
  model.count(outcome.reason ?? outcome.kind);
  noteEnded(model, order, outcome.kind, frame);

  if (outcome.kind === 'notSent' || outcome.kind === 'refused') {
    const atRest = atOnce ? model.real.hardware.truth() : now;
    check(
      9,
      changed.length === 0 && !changedKeys(before, atRest).some(compared),
      'said that nothing changed, but it did',
    );
    check(
      6,
      outcome.kind === 'refused' || action.link || !action.firmware?.ignoreKey,
      'did not say that an ignored change did not take',
    );
    return;
  }
  const kind = wrong.length === 0 ? 'verified' : 'mismatch';
  checkSame(6, outcome.kind, kind, `with [${wrong}] wrong, it is`);
  model.count(`${order.kind} ${kind}`);

  if (write.setup.unknown) {
    Object.assign(write.setup, setupShown(model, page));
  }
  noteForUndo(model, write, {now, wrong, changed, atOnce});
  noteChoices(model, write, wrong);
  const {plan, cylinders, filled} = write.setup;
  Object.assign(model, {plan, cylinders, filled});
  if (order.kind === 'fill' || [...itemsSetBy(frame)].some(isGas)) {
    model.gasesPushedAt = order.startedAt;
  }
};

/** The app has taken a reading. `truths` are what the computer held at its last answers. */
export const onReading = (model, {truths, page, at}, atOnce) => {
  const {values} = page;
  const differing = truth =>
    Object.keys(truth).find(
      key =>
        truth[key] !== values[key] &&
        !uncatalogued.includes(key) &&
        !ticking.includes(key),
    );
  check(14, truths.length > 0, 'did not read over the new connection');
  const truth = truths.findLast(each => !differing(each));
  if (!truth) {
    const key = differing(truths.at(-1));
    const isRounding = Math.abs(values[key] - truths.at(-1)[key]) < 1e-4;
    const rule = isRounding ? 12 : atOnce ? 14 : 8;
    checkSame(rule, values[key], truths.at(-1)[key], `took ${key} to be`);
  }
  checkSame(10, page.readAt, at, 'a reading is timed');
  // Nothing rests on a key outside the catalogue until it is written, so it may be misread.
  model.lastRead = {...truth};
  for (const key of uncatalogued.filter(each => each in truth)) {
    model.lastRead[key] = (
      key in (model.unsettled?.frame ?? {}) ? truth : values
    )[key];
  }
  model.readAt = at;
  model.divesRead = model.real.hardware.diveCount();
  if (model.unsettled) {
    settle(model, model.unsettled, model.lastRead, page, atOnce);
  }
  for (const key of model.doubts) {
    if (!changedKeys(model.chosen, model.lastRead).includes(key)) {
      model.doubts.delete(key);
    }
  }
  model.pushes = model.pushes.filter(
    ({ended}) => ended !== 'mismatch' || model.doubts.size > 0,
  );
  model.dropEditsHeld();
  model.noteChosen(model.lastRead);
  for (const {outcome} of page.results) {
    check(
      10,
      !['notFound', 'silent'].includes(outcome.reason),
      `still says ${outcome.reason} after a reading`,
    );
  }
};
