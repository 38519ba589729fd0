import {useRoute} from '@react-navigation/native';
import {
  selectIsPushing,
  startPush,
  useAppStore,
  type PushOrder,
} from '../../store';
import {useAppNavigation} from '../navigation';

/** `replace` leaves the open screen behind. */
export type Transition = 'navigate' | 'replace';

/** Starts a push and shows it. A second tap while it runs does nothing. */
export const useStartPush = (): ((
  order: PushOrder,
  how?: Transition,
) => void) => {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const onResults = useRoute().name === 'Push';
  return (order, how = 'navigate') => {
    if (!selectIsPushing(store.getState())) {
      store.dispatch(startPush({...order, keepResults: onResults}));
      // Unless it began, the screen would show an earlier push's result.
      if (selectIsPushing(store.getState()) && !onResults) {
        navigation[how]('Push');
      }
    }
  };
};
