// Holds the app's claims against what the computers really hold.
import {isDeepStrictEqual as same} from 'node:util';
import {selectComputerStatus} from '../../../store';
import {selectComputerState} from '../../../store/devices';
import {changedKeys, pick} from '../runs/values';
import {holds} from './orders';

export const snapshot = (world, name) => ({
  values: world.computers[name].state.values,
  writes: world.writesBegun[name],
});

/** What is false in the outcome of one run, if anything. */
export const judgeOutcome = (world, name, order, before, outcome) => {
  const now = snapshot(world, name);
  const unchanged = same(before.values, now.values);
  const written = now.writes - before.writes;
  const fulfilled =
    order === 'undo'
      ? changedKeys(world.computers[name].model.factoryValues, now.values)
          .length === 0
      : holds(now.values, order);
  if (written > 1) {
    return 'wrote twice';
  }
  switch (outcome.kind) {
    case 'verified': {
      const listed = {
        ...before.values,
        ...Object.fromEntries(outcome.changes.map(({key, to}) => [key, to])),
      };
      return !fulfilled
        ? 'verified, but it holds something else'
        : changedKeys(listed, now.values).length > 0 &&
            'listed the wrong changes';
    }
    case 'notSent': {
      const admitsWrite = outcome.step === 'write';
      return (
        (!unchanged || (written > 0 && !admitsWrite)) &&
        `not sent (${outcome.reason}), but it was`
      );
    }
    case 'declined':
      return written > 0 && 'wrote, and gave no outcome';
    case 'refused':
      return !unchanged && 'refused, but it changed';
    case 'mismatch':
      return (
        Object.entries(outcome.sent).every(
          ([key, value]) => now.values[key] === value,
        ) && 'a mismatch, but it holds what was sent'
      );
    default:
      return written === 0 && 'unconfirmed, with nothing written';
  }
};

/** What is false in what the screens say of a computer at rest, if anything. */
export const judgeRow = (world, state, name) => {
  const {values} = world.computers[name].state;
  const {contents, results} = selectComputerState(state, world.deviceIds[name]);
  const {doubt, verdict} = selectComputerStatus(state, world.deviceIds[name]);
  const last = results.at(-1);
  const shown = pick(contents.reading.values, key => key !== 'clockOffsetMin');
  if (doubt !== 'unconfirmed' && !same(shown, values)) {
    return 'shows values that it does not hold, and no doubt';
  }
  if (
    verdict === 'verified' &&
    last?.origin.kind === 'profile' &&
    !holds(values, last.origin.name)
  ) {
    return `is green without ${last.origin.name}`;
  }
  return (
    last?.outcome.kind === 'mismatch' && !doubt && 'a mismatch left no warning'
  );
};
