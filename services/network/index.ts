import {AppState} from 'react-native';
import type {WatchChances} from '../../models';
import {watchNetworkReturns} from './returns';

const tickMs = 15_000;

export const watchChances: WatchChances = listener => {
  const stopNetwork = watchNetworkReturns(() => listener('return'));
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
