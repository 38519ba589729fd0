import {useEffect} from 'react';
import {AppState} from 'react-native';
import type {PushResult} from '../../models';
import {markOutcomeSeen, useAppDispatch} from '../../store';

/** Long enough that an outcome which came as the diver left still follows them. */
const glanceMs = 1500;

/** Counts a result as seen once it has stood on the open screen for a moment. */
export const useOutcomeSeen = (
  deviceId: string,
  shown: PushResult | null,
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
