// Holds the app's claims against what the computers really hold.
import {isDeepStrictEqual as same} from 'node:util';
import {holdingOf} from '../../../diving';
import {selectComputerState} from '../../../store/devices';
import {selectProfile} from '../../../store/profiles';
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
      ? same(now.values, world.computers[name].model.factoryValues)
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
        : !same(listed, now.values) && 'listed the wrong changes';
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
        (outcome.differences.every(({from, to}) => from === to) ||
          outcome.differences.some(({key, to}) => now.values[key] !== to)) &&
        'listed the wrong differences'
      );
    default:
      return written === 0 && 'unconfirmed, with nothing written';
  }
};

/** What is false in what the screens say of a computer at rest, if anything. */
export const judgeRow = (world, state, name) => {
  const {values} = world.computers[name].state;
  const notes = selectComputerState(state, world.deviceIds[name]);
  const holding = holdingOf(notes, selectProfile(state, notes.held?.profileId));
  if (!notes.unconfirmed && !same(notes.reading.values, values)) {
    return 'shows values that it does not hold, and no doubt';
  }
  if (
    (holding === 'exactly' || holding === 'partly') &&
    !holds(values, notes.held.name)
  ) {
    return `says that ${notes.held.name} is on it`;
  }
  return (
    notes.lastOutcome?.kind === 'mismatch' &&
    holding !== 'inDoubt' &&
    'a mismatch left no warning'
  );
};
