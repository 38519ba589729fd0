import type {Dive} from '../../models';

/** The air above a dive and the water around it. */
export type Surroundings = {surfaceBar: number; barPerMetre: number};

export const seaLevelBar = 1.01325;
const gravity = 9.80665;
/** EN 13319 takes 10 m for one bar. */
const kgPerCubicMetre = {fresh: 1000, en13319: 1020, salt: 1025};

export const surroundingsOf = ({
  surfaceBar = seaLevelBar,
  waterType = 'en13319',
}: Pick<Dive, 'surfaceBar' | 'waterType'>): Surroundings => ({
  surfaceBar,
  barPerMetre: (kgPerCubicMetre[waterType] * gravity) / 1e5,
});

export const ambientBar = (
  depthM: number,
  surroundings: Surroundings,
): number => surroundings.surfaceBar + depthM * surroundings.barPerMetre;
