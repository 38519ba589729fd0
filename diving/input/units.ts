import type {Units} from '../../models';

const metresPerFoot = 0.3048;

export const roundTo = (value: number, decimals: number): number =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** A depth in the diver's units, unrounded but for floating-point noise. */
export const depthIn = (units: Units, depthM: number): number =>
  units === 'metric' ? depthM : roundTo(depthM / metresPerFoot, 6);

export const depthToMetres = (units: Units, depth: number): number =>
  units === 'metric' ? depth : roundTo(depth * metresPerFoot, 6);

/** A limit not to go below: rounded shallower, but 6 m is the customary 20 ft. */
export const maxDepthIn = (units: Units, depthM: number): number =>
  units === 'imperial' && depthM === 6
    ? 20
    : Math.floor(depthIn(units, depthM));

/** A limit not to go above: rounded deeper. */
export const minDepthIn = (units: Units, depthM: number): number =>
  Math.ceil(depthIn(units, depthM));

/** A customary depth, which divers know by a round figure in each system. */
export const usualDepthM = (
  units: Units,
  metres: number,
  feet: number,
): number => depthToMetres(units, units === 'metric' ? metres : feet);

export const temperatureIn = (units: Units, tempC: number): number =>
  units === 'metric' ? tempC : tempC * 1.8 + 32;

export const temperatureToCelsius = (units: Units, temp: number): number =>
  units === 'metric' ? temp : roundTo((temp - 32) / 1.8, 6);
