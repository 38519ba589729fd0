// The computers that a diver wears together.

import type {ComputerState, Device} from '../../models';
import {valuesOf} from './computerState';
import type {ComputerStatus} from './computerStatus';
import {hasGasKeys, isGasKey} from './gasTable';

/** A paired computer, with all that this phone knows of it. */
export type Computer = {
  device: Device;
  state: ComputerState;
  status: ComputerStatus;
};

/** Where none is ticked, all are. One that only another phone has read doesn't settle that. */
export const tickedOf = (computers: Computer[]): Computer[] => {
  const noneTicked = !computers.some(
    ({state}) => state.selected && state.contents,
  );
  return computers.filter(({state}) => noneTicked || state.selected);
};

/** One that has not been read may have a gas table. */
export const takesGases = ({state}: Computer): boolean =>
  !state.contents || hasGasKeys(valuesOf(state));

const pushedAtMs = ({state}: Computer): number =>
  state.gasesPushedAt ? Date.parse(state.gasesPushedAt) : 0;

/** Within one push, a gas that was changed by hand since is the newer choice, and one in doubt is nobody's. */
const rankWithinPush = ({status}: Computer): number =>
  status.doubt ? -1 : Number(status.differences.some(({key}) => isGasKey(key)));

/** The computer whose gases the diver chose last comes first. */
export const newestGasesFirst = (computers: Computer[]): Computer[] =>
  [...computers].sort(
    (a, b) =>
      pushedAtMs(b) - pushedAtMs(a) || rankWithinPush(b) - rankWithinPush(a),
  );
