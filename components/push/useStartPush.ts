import {
  selectIsPushing,
  startPush,
  useAppDispatch,
  useAppSelector,
  type PushRequest,
} from '../../store';
import {useAppNavigation} from '../navigation';

/** `replace` leaves the open screen behind. */
export type Transition = 'push' | 'replace';

type PushStarter = {
  /** There is one push at a time. */
  pushing: boolean;
  /** Starts a push and shows it. */
  start: (request: PushRequest, how?: Transition) => void;
};

export const useStartPush = (): PushStarter => {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const pushing = useAppSelector(selectIsPushing);
  return {
    pushing,
    start: (request, how = 'push') => {
      if (!pushing) {
        const order = {...request, startedAt: new Date().toISOString()};
        dispatch(startPush(order));
        navigation[how]('Push', {order});
      }
    },
  };
};
