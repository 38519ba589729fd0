// What the app may take from a reading, and how it must judge a write by it.

import {check} from './check';
import {
  changedKeys,
  itemOf,
  itemText,
  profiles,
  slotOf,
  ticking,
} from './values';

/** Keeps what an undo would have to take back, and which gas profile is on the computer. */
const noteWrite = (
  model,
  {order, before, meant, now, wrong, written, atOnce, changed},
  gasProfile,
) => {
  const items = new Set(
    [...changedKeys(before, meant), ...(atOnce ? changed : [])].map(itemOf),
  );
  const last = model.lastWrite;
  const inDoubt = model.doubts.size > 0;
  const own = {
    items,
    before,
    meant,
    left: now,
    exact: atOnce && !inDoubt,
    gasProfile: model.gasProfile,
    order,
  };
  if (order.kind === 'undo') {
    if (
      last.exact &&
      changedKeys(before, meant).some(
        key => slotOf(key) && !key.endsWith('.mod'),
      )
    ) {
      check(
        5,
        gasProfile.depthM === last.gasProfile.depthM,
        'undo did not bring back the depth of its gases',
      );
    }
    model.lastWrite =
      wrong.length > 0 || last.failedUndo
        ? {
            ...own,
            items: new Set([...last.items, ...items]),
            exact: false,
            failedUndo: wrong.length > 0,
          }
        : {
            ...own,
            items: new Set([...(inDoubt ? last.items : []), ...items]),
            exact: own.exact && last.exact,
          };
    model.gasProfile = gasProfile;
    return;
  }
  if (inDoubt) {
    // The same push again, with nothing between, is known to be a retry.
    const retry =
      order.kind === 'profile' &&
      last?.order.name === order.name &&
      changedKeys(last.left, before).length === 0 &&
      [...model.doubts.keys()].some(key => written.has(itemOf(key)));
    const all = new Set([...(last?.items ?? []), ...items, ...written]);
    model.lastWrite = retry
      ? {...last, items: all, meant, left: now, exact: last.exact && atOnce}
      : {...own, items: all};
  } else if (items.size > 0) {
    model.lastWrite = own;
  }
  const {gases, plannedDepthM} = profiles[order.name] ?? {gases: []};
  if (gases.length > 0) {
    model.gasProfile = {name: order.name, depthM: plannedDepthM};
  }
};

const settle = (
  model,
  {frame, before, order, faults, pending, landedLater},
  now,
  {outcome, doubted, gasProfile},
  atOnce,
) => {
  model.unsettled = null;
  const compared = key => key !== 'compass' || key in frame;
  const meant = {...before, ...frame};
  const changed = changedKeys(before, now).filter(compared);
  const wrong = changedKeys(meant, now).filter(
    key =>
      compared(key) &&
      (key in frame || model.doubts.get(key)?.wanted !== now[key]),
  );
  const name = outcome.reason ?? outcome.kind;
  model.tally[name] = (model.tally[name] ?? 0) + 1;
  model.outcomeUnseen ||= !atOnce;

  if (outcome.kind === 'notSent' || outcome.kind === 'refused') {
    check(
      9,
      changed.length === 0 && !(atOnce && landedLater()),
      'said that nothing changed, but it did',
    );
    check(
      6,
      Object.keys(faults).join() !== 'ignoreKey',
      'did not say that an ignored change did not take',
    );
    return;
  }
  const tickingDoubt = doubted.some(key => ticking.includes(key));
  check(
    tickingDoubt ? 11 : 6,
    (outcome.kind === 'verified') === (wrong.length === 0),
    `${outcome.kind}, and wrong are: ${wrong}`,
  );

  const written = new Set(
    Object.keys(frame)
      .filter(key => !key.endsWith('.mod'))
      .map(itemOf),
  );
  noteWrite(
    model,
    {
      order,
      before,
      meant,
      now,
      wrong,
      written,
      atOnce,
      changed,
    },
    gasProfile,
  );
  for (const key of Object.keys(frame)) {
    const switchedOff =
      frame[key] === false && slotOf(key) && !wrong.includes(key);
    model.doubts.forEach(
      (_, each) =>
        (each === key || (switchedOff && itemOf(each) === itemOf(key))) &&
        model.doubts.delete(each),
    );
  }
  wrong.forEach(
    key =>
      model.doubts.has(key) ||
      model.doubts.set(key, {wanted: meant[key], before: before[key]}),
  );
  if (order.kind !== 'undo') {
    written.forEach(item => model.everChosen.add(itemText(meant, item)));
  }
  for (const item of order.kind === 'settings' ? [] : written) {
    if (
      JSON.stringify(pending.get(item)) ===
      JSON.stringify(model.pending.get(item))
    ) {
      model.pending.delete(item);
    }
  }
};

/** The app has taken a reading. `truths` are what the computer held at its last answers. */
export const onReading = (model, seen, atOnce) => {
  const {truths, values, ageMs, outcome} = seen;
  const differing = truth =>
    Object.keys(truth).filter(
      key =>
        truth[key] !== values[key] &&
        key !== 'compass' &&
        !ticking.includes(key),
    );
  const truth = truths.findLast(each => differing(each).length === 0);
  const [key] = differing(truths.at(-1));
  check(
    Math.abs(values[key] - truths.at(-1)[key]) < 1e-4 ? 12 : 8,
    truth,
    `took ${key} to be ${values[key]}`,
  );
  check(
    10,
    atOnce === undefined || ageMs === 0,
    'a fresh reading has an old age',
  );
  // Nothing rests on a key outside the catalogue until it is edited, so it may be misread.
  model.lastRead = {...truth, compass: values.compass};
  if (model.unsettled) {
    settle(model, model.unsettled, truth, seen, atOnce);
  }
  model.doubts.forEach(
    ({wanted}, each) => truth[each] === wanted && model.doubts.delete(each),
  );
  model.dropEditsHeld();
  model.noteChosen(truth);
  check(
    10,
    !['notFound', 'silent'].includes(outcome?.reason),
    `still says ${outcome?.reason} after a reading`,
  );
};
