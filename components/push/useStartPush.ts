import {
  selectIsPushing,
  startPush,
  useAppStore,
  type PushOrder,
} from '../../store';
import {useAppNavigation} from '../navigation/routes';

/** Starts a push and shows it. A second tap while it runs does nothing. */
export const useStartPush = (): ((order: PushOrder) => void) => {
  const store = useAppStore();
  const navigation = useAppNavigation();
  return order => {
    if (!selectIsPushing(store.getState())) {
      store.dispatch(startPush(order));
      // Unless it began, the screen would show an earlier push's result.
      if (selectIsPushing(store.getState())) {
        navigation.navigate('Push');
      }
    }
  };
};
