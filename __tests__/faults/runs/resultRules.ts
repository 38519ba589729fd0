// A result belongs to its push, and stays in sight until it has been seen.

import {check, checkSame} from './check';
import {changedKeys, isGas, isMod, itemOf, itemsSetBy, pick} from './values';

const isMiss = kind => kind === 'notSent' || kind === 'refused';

/** A push has ended. It replaces an earlier one of its kind, and what it wrote of any other. */
export const noteEnded = (model, {kind, startedAt}, ended, wanted) => {
  const items = itemsSetBy(wanted);
  const isReplaced = key =>
    items.has(itemOf(key)) || (kind === 'fill' && isGas(key));
  const applied = ended === 'verified' || ended === 'mismatch';
  const earlier = model.pushes.flatMap(push => {
    // A push of gases is replaced only by gases.
    const all = Object.keys(push.wanted);
    const keys = all.some(isGas) ? all.filter(isGas) : all;
    const overlaps =
      kind === 'undo' || keys.length === 0 || keys.some(isReplaced);
    // The units and the clock are set from the screen that shows the earlier result.
    const staysOpen = kind === 'units' || kind === 'clock';
    if (
      push.startedAt === startedAt ||
      (push.kind === kind && overlaps) ||
      (push.ended === 'verified' && !staysOpen)
    ) {
      return [];
    }
    const left = pick(push.wanted, key => !(applied && isReplaced(key)));
    // A miss that was seen is over once the computer holds what is left of it.
    const isOver =
      push.seen &&
      isMiss(push.ended) &&
      !staysOpen &&
      changedKeys(left, model.lastRead).length === 0;
    return Object.keys(left).length > 0 && !isOver
      ? {...push, wanted: left, open: push.open && staysOpen}
      : [];
  });
  model.pushes = [...earlier, {kind, startedAt, ended, wanted, open: true}];
};

/** The pushes that were refused or not sent, and whose values the computer still lacks. */
export const missedPushes = ({pushes, lastRead}) =>
  pushes.filter(
    ({ended, wanted}) =>
      isMiss(ended) && !changedKeys(wanted, lastRead).every(isMod),
  );

export const checkResults = (model, {results, isTallied}) => {
  for (const {kind, startedAt, ended, wanted, open, seen} of model.pushes) {
    const result = results.find(each => each.startedAt === startedAt);
    const what = `the ${ended} of the ${kind} push`;
    if (!seen && (open || ended !== 'verified')) {
      const isInSight = model.real.announced().includes(startedAt);
      check(7, isInSight, `nobody has seen ${what}, and it is gone`);
    }
    if (open) {
      checkSame(17, result?.outcome.kind, ended, `the ${kind} push now reads`);
    }
    if (result && ended !== 'mismatch') {
      const isThere =
        ended === 'verified' &&
        changedKeys(wanted, model.lastRead).length === 0;
      checkSame(17, isTallied(result), isThere, `${what} counts as verified:`);
    }
  }
};
