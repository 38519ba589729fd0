import {useMemo} from 'react';
import type {Coordinates} from '../../models';
import {useFormat} from '../format';

type Degrees = Record<'lat' | 'lng', (degrees: number) => string> & {
  position: (position: Coordinates) => string;
};

/** Writes a latitude or longitude as "28.572° N". */
export const useDegrees = (): Degrees => {
  const {t, language} = useFormat();
  return useMemo(() => {
    const numbers = new Intl.NumberFormat(language, {
      maximumFractionDigits: 4,
    });
    const size = (value: number) => ({
      degrees: numbers.format(Math.abs(value)),
    });
    const lat = (value: number) =>
      t(value < 0 ? 'map.south' : 'map.north', size(value));
    const lng = (value: number) =>
      t(value < 0 ? 'map.west' : 'map.east', size(value));
    return {
      lat,
      lng,
      position: at =>
        t('spots.coordinates', {latitude: lat(at.lat), longitude: lng(at.lng)}),
    };
  }, [language, t]);
};
