import type {VirtualState} from './computer';
import type {VirtualModelName} from './models';

/** The log that each of the demo's computers starts with. */
export const sampleDives = (
  _name: VirtualModelName,
): VirtualState['dives'] => [];
