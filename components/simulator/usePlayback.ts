import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

export const speeds = [1, 10, 60, 300];
const frameMs = 200;

export type Playback = {
  tSec: number;
  playing: boolean;
  speed: number;
  setSpeed: (speed: number) => void;
  toggle: () => void;
  rewind: () => void;
};

/** The dive's clock. It stands still while another screen is on top. */
export const usePlayback = (endSec: number): Playback => {
  const [elapsedSec, setElapsedSec] = useState(0);
  const [started, setStarted] = useState(false);
  const [speed, setSpeed] = useState(60);
  const playing = useIsFocused() && started && elapsedSec < endSec;
  if (started && elapsedSec >= endSec) {
    setStarted(false);
  }

  useEffect(() => {
    if (!playing) {
      return;
    }
    let lastMs = performance.now();
    const timer = setInterval(() => {
      const nowMs = performance.now();
      // A phone that slept doesn't skip the dive.
      const passedMs = Math.min(nowMs - lastMs, 5 * frameMs);
      lastMs = nowMs;
      setElapsedSec(before => before + (passedMs * speed) / 1000);
    }, frameMs);
    return () => clearInterval(timer);
  }, [playing, speed]);

  return {
    tSec: Math.min(Math.floor(elapsedSec), endSec),
    playing,
    speed,
    setSpeed,
    toggle: () => {
      setElapsedSec(elapsedSec < endSec ? elapsedSec : 0);
      setStarted(!playing);
    },
    rewind: () => setElapsedSec(0),
  };
};
