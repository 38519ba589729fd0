import type {Coordinates} from '../../models';
import {useDegrees} from '../map/useDegrees';

export const usePositionText = (): ((position: Coordinates) => string) => {
  const degrees = useDegrees();
  return ({lat, lng}) => `${degrees.lat(lat)}, ${degrees.lng(lng)}`;
};
