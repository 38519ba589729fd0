import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {localDay} from '../../diving';

const minuteMs = 60_000;

/** The phone's day, which moves on while the app stays open or sleeps. */
export const useToday = (): string => {
  const [today, setToday] = useState(() => localDay());
  useEffect(() => {
    const refresh = (): void => setToday(localDay());
    const timer = setInterval(refresh, minuteMs);
    const waking = AppState.addEventListener('change', refresh);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return today;
};
