import type {Computer} from '../../diving';
import {selectComputer, useAppSelector} from '../../store';
import {useCloseWhen} from '../navigation';

/** The computer that a screen is about. The screen closes when it is removed, on this phone or another. */
export const useComputer = (deviceId: string): Computer | undefined => {
  const computer = useAppSelector(state => selectComputer(state, deviceId));
  useCloseWhen(!computer);
  return computer;
};
