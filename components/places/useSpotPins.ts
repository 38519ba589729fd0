import {useMemo} from 'react';
import type {Place, PlaceKind} from '../../models';
import type {Pin} from '../map';
import {usePlaces} from '../remote';

export const asPins = (kind: PlaceKind, places: Place[] = []): Pin[] =>
  places.map(({id, name, lat, lng}) => ({id, title: name, lat, lng, kind}));

/** The community's spots. There are none for a guest, or before a connection. */
export const useSpotPins = (): Pin[] => {
  const places = usePlaces('spot').currentData;
  return useMemo(() => asPins('spot', places), [places]);
};
