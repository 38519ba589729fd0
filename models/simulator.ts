import type {Advert, DeviceLink} from './deviceLink';

/** The Simulator's own virtual computers, which are never paired. */
export type SimulatorLink = {link: DeviceLink; adverts: Advert[]};

/** A depth to be at, so long after leaving the surface. */
export type Waypoint = {tSec: number; depthM: number};
