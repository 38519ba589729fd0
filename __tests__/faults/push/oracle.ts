// Holds the app's claims against what the computers really hold.
import {isDeepStrictEqual as same} from 'node:util';
import {selectComputerStatus} from '../../../store';
import {selectComputerState} from '../../../store/devices';
import {changedKeys} from '../runs/values';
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
  const {contents, lastPush} = selectComputerState(
    state,
    world.deviceIds[name],
  );
  const {doubt, holding} = selectComputerStatus(state, world.deviceIds[name]);
  const profileName = contents.setup.profile?.name;
  if (doubt?.kind !== 'unconfirmed' && !same(contents.reading.values, values)) {
    return 'shows values that it does not hold, and no doubt';
  }
  if (
    !doubt &&
    (holding === 'exactly' || holding === 'partly') &&
    !holds(values, profileName)
  ) {
    return `says that ${profileName} is on it`;
  }
  return (
    lastPush?.outcome.kind === 'mismatch' &&
    !doubt &&
    'a mismatch left no warning'
  );
};
