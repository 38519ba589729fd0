// Undo takes back one write, and a mismatch and its retries count as one.

import {check, checkSame} from './check';
import {
  changedKeys,
  isMod,
  isOff,
  itemOf,
  itemsSetBy,
  itemText,
} from './values';

const keysOfItem = (values, item) =>
  Object.keys(values).filter(key => itemOf(key) === item);

export const isUntouched = ({left}, now, item) =>
  keysOfItem(now, item).every(key => now[key] === left[key]);

export const checkUndo = (model, write, isAtLimit) => {
  const {before: now, meant: after} = write;
  const last = model.lastWrite;
  for (const key of changedKeys(now, after).filter(each => !isMod(each))) {
    const item = itemOf(key);
    check(4, last.items.has(item), `undo changed ${key}; its write did not`);
    check(
      4,
      model.wasEverChosen(after, item),
      `undo restored ${itemText(after, item)}, which nobody chose`,
    );
  }
  for (const item of last.exact ? last.items : []) {
    const untouched = isUntouched(last, now, item);
    // The diver may have mended a mismatch by hand.
    const mended = keysOfItem(now, item).every(key =>
      [last.left[key], last.meant[key]].includes(now[key]),
    );
    const wanted = untouched ? last.before : now;
    for (const key of untouched || !mended ? changedKeys(wanted, after) : []) {
      if (
        itemOf(key) === item &&
        !(after[key] < wanted[key] && isAtLimit(key))
      ) {
        checkSame(4, after[key], wanted[key], `undo left ${key}`);
      }
    }
  }
};

export const checkUndoOffered = (model, {undo}) => {
  const {lastWrite: last, lastRead} = model;
  if (last?.exact && !model.unsettled) {
    // A MOD comes back only as far as the limit allows, and a gas that goes off may have any mix.
    const keys = changedKeys(last.before, last.left).filter(
      key =>
        !isMod(key) && (key.endsWith('.enabled') || !isOff(last.before, key)),
    );
    for (const key of keys) {
      if (
        last.items.has(itemOf(key)) &&
        isUntouched(last, lastRead, itemOf(key))
      ) {
        const change = undo?.changes.find(each => each.key === key);
        checkSame(4, change?.to, last.before[key], `Undo offers ${key}`);
        checkSame(4, undo.redo, last.redo, 'it is called Redo:');
      }
    }
  }
};

const setupText = ({plan, cylinders}) =>
  String([
    plan.depthM,
    plan.altitudeM,
    cylinders.flatMap(gas => gas?.analysedO2 ?? []),
  ]);

/**
 * Keeps what an undo would have to take back. It is `exact` where the model knows just
 * what must come back; otherwise an undo may only restore `items` to values once chosen.
 */
export const noteForUndo = (model, write, {now, wrong, changed, atOnce}) => {
  const {order, before, meant, frame} = write;
  const last = model.lastWrite;
  const inDoubt = model.doubts.size > 0;
  const written = itemsSetBy(frame);
  const items = [...changedKeys(before, meant), ...(atOnce ? changed : [])].map(
    itemOf,
  );
  const {plan, cylinders, filled} = model;
  const own = {
    order,
    before,
    meant,
    left: now,
    items: new Set(items),
    setupBefore: {plan, cylinders, filled},

    exact: atOnce && !inDoubt,
    mismatch: wrong.length > 0,
    redo: order.kind === 'undo' && !order.redo,
  };
  const all = new Set([
    ...(last?.items ?? []),
    ...items,
    ...Object.keys(frame).map(itemOf),
  ]);
  if (order.kind === 'undo') {
    const clean = own.exact && last.exact && !own.mismatch;
    model.lastWrite = clean ? own : {...own, items: all, exact: false};
  } else if (inDoubt) {
    // Push again, or the same profile again, with nothing between.
    const isRetry =
      last?.mismatch &&
      (order.kind === 'restore' ||
        (order.profile && order.profile.name === last.order.profile?.name)) &&
      changedKeys(last.left, before).length === 0 &&
      [...model.doubts].some(key => key in frame || written.has(itemOf(key)));
    const {before: first, setupBefore, exact} = last ?? {};
    model.lastWrite = {
      ...own,
      items: all,
      ...(isRetry && {before: first, setupBefore, exact: exact && atOnce}),
    };
  } else if (items.length > 0 || setupText(model) !== setupText(write.setup)) {
    // A new depth or analysis is a write too, though there is no key to take back.
    model.lastWrite = own;
  }
};
