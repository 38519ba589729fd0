import moment from 'moment';
import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';
import {useFormat} from '../format';

const tickMs = 30_000;

/** Draws the screen again as time passes. */
export const useClockTicks = (): void => {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
};

/** "just now", then "3 minutes ago", moving on while it is shown. */
export const useAge = (instant: string | undefined): string => {
  const {t, language} = useFormat();
  useClockTicks();
  if (!instant) {
    return t('card.notRead');
  }
  const time = moment(instant).locale(language);
  return moment().diff(time, 'seconds') < 45
    ? t('card.readJustNow')
    : t('card.read', {ago: time.fromNow()});
};
