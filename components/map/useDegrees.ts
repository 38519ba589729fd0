import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

type Degrees = Record<'lat' | 'lng', (degrees: number) => string>;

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
    return {
      lat: value => t(value < 0 ? 'map.south' : 'map.north', size(value)),
      lng: value => t(value < 0 ? 'map.west' : 'map.east', size(value)),
    };
  }, [i18n.language, t]);
};
