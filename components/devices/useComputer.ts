import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import type {Computer} from '../../diving';
import {selectComputer, useAppSelector} from '../../store';
import {useAppNavigation} from '../navigation';

/** The computer that a screen is about. The screen closes when it is removed, on this phone or another. */
export const useComputer = (deviceId: string): Computer | undefined => {
  const navigation = useAppNavigation();
  const computer = useAppSelector(state => selectComputer(state, deviceId));
  const closes = useIsFocused() && !computer;
  useEffect(() => {
    if (closes) {
      navigation.goBack();
    }
  }, [closes, navigation]);
  return computer;
};
