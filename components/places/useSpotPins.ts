import {useMemo} from 'react';
import type {Place, PlaceKind} from '../../models';
import {selectUser, useAppSelector, usePlacesQuery} from '../../store';
import type {Pin} from '../map';
import {useFresh} from '../remote';

export const asPins = (kind: PlaceKind, places: Place[] = []): Pin[] =>
  places.map(({id, name, lat, lng}) => ({id, title: name, lat, lng, kind}));

/** The community's spots. There are none for a guest, or before a connection. */
export const useSpotPins = (): Pin[] => {
  const skip = useAppSelector(state => selectUser(state) === null);
  const {data} = useFresh(usePlacesQuery('spot', {skip}));
  return useMemo(() => asPins('spot', data), [data]);
};
