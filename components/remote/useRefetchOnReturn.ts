import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** For a screen that stays mounted in its tab while the server's data changes. */
export const useRefetchOnReturn = ({
  refetch,
}: {
  refetch: () => unknown;
}): void => {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => refetch()),
    [navigation, refetch],
  );
};
