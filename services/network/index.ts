import {AppState} from 'react-native';
import type {WatchSyncTriggers} from '../../models';
import {watchReconnects} from './reconnects';

const tickMs = 15_000;

export const watchSyncTriggers: WatchSyncTriggers = listener => {
  const stopNetwork = watchReconnects(() => listener('return'));
  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener('return');
    }
  });
  const timer = setInterval(() => listener('tick'), tickMs);
  return () => {
    stopNetwork();
    foreground.remove();
    clearInterval(timer);
  };
};
