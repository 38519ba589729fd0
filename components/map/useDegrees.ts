import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../models';

type Degrees = Record<'lat' | 'lng', (degrees: number) => string> & {
  position: (position: Coordinates) => string;
};

/** Writes a latitude or longitude as "28.572° N". */
export const useDegrees = (): Degrees => {
  const {t, i18n} = useTranslation();
  return useMemo(() => {
    const numbers = new Intl.NumberFormat(i18n.language, {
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
  }, [i18n.language, t]);
};
