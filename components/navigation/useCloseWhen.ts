import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppNavigation} from './routes';

/** Closes the screen once it has nothing left to show. One that is covered waits until it is on top. */
export const useCloseWhen = (done: boolean): void => {
  const navigation = useAppNavigation();
  const closes = useIsFocused() && done;
  useEffect(() => {
    if (closes) {
      navigation.goBack();
    }
  }, [closes, navigation]);
};
