// What may be written, and what the diver must be shown first.

import {check} from './check';
import {
  changedKeys,
  gasAt,
  isCritical,
  itemOf,
  itemText,
  keysOfGas,
  modOf,
  profiles,
  slotOf,
  ticking,
} from './values';

const checkUndo = (model, frame, now, lowersMod) => {
  const after = {...now, ...frame};
  const {items, before, left, exact} = model.lastWrite;
  for (const key of changedKeys(now, after).filter(each => !lowersMod(each))) {
    check(
      4,
      items.has(itemOf(key)),
      `undo changed ${key}, which its write did not`,
    );
    const restored = itemText(after, itemOf(key));
    check(
      4,
      key.endsWith('.mod') || model.everChosen.has(restored),
      `undo restored ${restored}, which nobody chose`,
    );
  }
  for (const item of exact ? items : []) {
    const keys = Object.keys(now).filter(key => itemOf(key) === item);
    const untouched = keys.every(key => now[key] === left[key]);
    const wanted = untouched ? before : now;
    const ambiguous =
      !untouched &&
      keys.every(key =>
        [left[key], model.lastWrite.meant[key]].includes(now[key]),
      );
    check(
      4,
      ambiguous || itemText(after, item) === itemText(wanted, item),
      `undo left ${itemText(after, item)}, not ${itemText(wanted, item)}`,
    );
  }
};

export const checkFrame = (model, {frame, before, order}) => {
  const after = {...before, ...frame};
  check(
    11,
    !ticking.some(key => key in frame),
    'wrote a key that changes by itself',
  );
  const lowersMod = key =>
    key.endsWith('.mod') && frame[key] === modOf(gasAt(after, key), after);
  if (order.kind === 'undo') {
    return checkUndo(model, frame, before, lowersMod);
  }
  let chosen = model.pendingKeys(before);
  if (order.kind === 'profile') {
    const {values, gases} = profiles[order.name];
    const slots =
      gases.length > 0
        ? Object.keys(before).filter(key => key.endsWith('.enabled'))
        : [];
    const settings = Object.entries({
      ...values,
      ...(gases.length > 0 && {diveMode: 'oc'}),
    }).filter(([key]) => key in before);
    chosen = Object.assign(
      Object.fromEntries(settings),
      ...slots.map((_, slot) => keysOfGas(slot, gases[slot], after)),
    );
  }
  for (const key of Object.keys({...chosen, ...frame})) {
    const rule =
      slotOf(key) > 5
        ? 13
        : key.endsWith('.mod') && key in chosen && key in frame
          ? 3
          : 1;
    const lowered =
      !(key in chosen) && lowersMod(key) && frame[key] < before[key];
    check(
      rule,
      frame[key] === chosen[key] || lowered,
      `wrote ${key} ${frame[key]}, and ${chosen[key]} was chosen`,
    );
  }
};

export const checkQuestion = (model, {frame, before, order}, question) => {
  const after = {...before, ...frame};
  const changed = changedKeys(before, after);
  for (const key of order.kind === 'profile'
    ? []
    : changed.filter(isCritical)) {
    const shown = question?.changes?.find(change => change.key === key);
    check(
      2,
      shown?.from === before[key] && shown?.to === after[key],
      `changed ${key} without showing it`,
    );
  }
  const {depthM} = model.gasProfile;
  if (
    order.kind === 'settings' &&
    changed.includes('gas1.o2') &&
    modOf(gasAt(after, 'gas1.o2'), after) < depthM
  ) {
    check(
      5,
      question.codes.includes('modShallow'),
      `no MOD warning at ${depthM} m`,
    );
  }
};
