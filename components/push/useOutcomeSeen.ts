import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {PushResult} from '../../models';
import {markOutcomeSeen, useAppDispatch} from '../../store';

/** Long enough that an outcome which came as the diver left still follows them. */
const glanceMs = 1500;

/** Counts a result as seen after a moment. Only for a part of the screen that can't be scrolled away. */
export const useOutcomeSeen = (
  deviceId: string,
  shown: PushResult | undefined,
  afterMs = glanceMs,
): void => {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (shown && !shown.seen) {
      const timer = setInterval(
        () =>
          AppState.currentState !== 'background' &&
          dispatch(markOutcomeSeen({deviceId, shown})),
        afterMs,
      );
      return () => clearInterval(timer);
    }
  }, [afterMs, deviceId, dispatch, shown]);
};
