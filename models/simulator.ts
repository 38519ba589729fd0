import type {DeviceLink} from './deviceLink';

/** The Simulator's own virtual computers, which are never paired. */
export type SimulatorRig = {link: DeviceLink};
