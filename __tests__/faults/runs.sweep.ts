// Whole runs of a diver's actions on two or three computers, each held against a model of the push's rules.
import {installClock} from '../support/clock';
import {drawRuns} from './runs/actions';
import {createPlayer} from './runs/play';
import {shrink} from './runs/shrink';

/** Each part is one seed. */
export const partCount = ({quick}) => (quick ? 1 : 200);

export const mustMeet = ({quick}) => [
  ...['profile', 'fill', 'settings', 'undo', 'restore', 'units', 'clock'].map(
    kind => `${kind} verified`,
  ),
  ...['inDoubt', 'differ', 'missed', 'verified'].map(
    verdict => `card says ${verdict}`,
  ),
  ...['mismatch', 'refused', 'declined', 'redo', 'fill kept', 'fill replaced'],
  ...(quick ? [] : ['writeLost', 'diving', 'analysis old: dived']),
];

export const sweep = async ({quick, part}) => {
  const clock = installClock();
  const result = {schedules: 0, falseOutcomes: [], met: {}};
  const play = createPlayer(clock, name => {
    result.met[name] = (result.met[name] ?? 0) + 1;
  });
  try {
    for (const run of drawRuns(part + 1, quick ? 200 : 250)) {
      const fault = await play(run);
      result.schedules += 1;
      if (fault) {
        result.falseOutcomes.push(await shrink(run, fault, play));
        break;
      }
    }
  } finally {
    clock.uninstall();
  }
  return result;
};
