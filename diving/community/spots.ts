import type {Coordinates} from '../../models';
import {foldText} from '../input/foldText';

/** Our choice: about how far apart two divers mark one place on a map. */
export const sameSpotWithinM = 2000;

/** Along a meridian: 60 nautical miles. */
export const metresPerDegree = 60 * 1852;

type NamedPlace = Coordinates & {name: string};

const plainName = (name: string): string => foldText(name).replaceAll(' ', '');

/** Treats the earth as flat, which holds over a few kilometres. */
const distanceM = (a: Coordinates, b: Coordinates): number => {
  const eastward = ((a.lng - b.lng + 540) % 360) - 180;
  const narrowing = Math.cos((((a.lat + b.lat) / 2) * Math.PI) / 180);
  return metresPerDegree * Math.hypot(a.lat - b.lat, eastward * narrowing);
};

/** Nearby, and of one name but for case, accents, spaces and punctuation. */
export const isSameSpot = (a: NamedPlace, b: NamedPlace): boolean =>
  distanceM(a, b) <= sameSpotWithinM && plainName(a.name) === plainName(b.name);
