import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Benefits, Place, PlaceKind} from '../../models';
import {
  selectUser,
  useAppSelector,
  useBenefitsQuery,
  usePlacesQuery,
} from '../../store';

export type Query<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch: () => unknown;
};

export const useSignedIn = (): boolean =>
  useAppSelector(state => selectUser(state) !== null);

/** Fetches a query again when the diver comes back to its screen. */
export const useRefetchOnReturn = <Of extends Query<unknown>>(
  query: Of,
): Of => {
  const navigation = useNavigation();
  const {isUninitialized, refetch} = query;
  useEffect(
    () => navigation.addListener('focus', () => isUninitialized || refetch()),
    [isUninitialized, navigation, refetch],
  );
  return query;
};

/** A guest gets none. */
export const usePlaces = (kind: PlaceKind): Query<Place[]> =>
  useRefetchOnReturn(
    usePlacesQuery(kind, {skip: !useSignedIn(), refetchOnReconnect: true}),
  );

export const useBenefits = (): Query<Benefits> =>
  useRefetchOnReturn(useBenefitsQuery(undefined, {refetchOnReconnect: true}));
