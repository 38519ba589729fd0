import {depthIn, roundTo, switchOf, thinSamples} from '../../../diving';
import type {Sample, Units} from '../../../models';

export const margin = {left: 30, right: 10, top: 18, bottom: 20} as const;

const temperatureScaleWidth = 50;
const labelHeight = 12;

type Tick = {at: number; value: number};

export type Plot = {
  x: (tSec: number) => number;
  y: (depthM: number) => number;
  depthTicks: Tick[];
  minuteTicks: Tick[];
  /** As SVG takes points. */
  depthPoints: string[];
  temperaturePoints: string[];
  waterC: {low: number; high: number} | null;
  /** The warmest and the coldest, where they lie far enough apart. */
  temperatureTicks: Tick[];
  /** Where the plot ends and the temperature scale begins. */
  right: number;
  switches: {gas: number; tSec: number; depthM: number}[];
};

/** Every `step`, or the least multiple of it that leaves room for the labels. */
const ticksOf = (
  step: number,
  end: number,
  most: number,
  place: (value: number) => number,
): Tick[] => {
  const stride = step * Math.max(1, Math.ceil(end / step / most));
  return Array.from({length: Math.floor(end / stride)}, (_, i) => {
    const value = (i + 1) * stride;
    return {value, at: place(value)};
  });
};

/** Lays a dive out, with no more samples than the chart is points wide. */
export const plotDive = (
  all: Sample[],
  units: Units,
  width: number,
  height: number,
): Plot => {
  const hasTemperature = all.some(sample => sample[2] !== null);
  const right = width - (hasTemperature ? temperatureScaleWidth : margin.right);
  const across = Math.max(20, right - margin.left);
  const down = height - margin.top - margin.bottom;
  const samples = thinSamples(all, Math.floor(across));
  const endSec = Math.max(1, samples[samples.length - 1]?.[0] ?? 0);
  const floorM = Math.max(3, ...samples.map(sample => sample[1])) * 1.06;
  const floor = depthIn(units, floorM);
  const x = (tSec: number) =>
    roundTo(margin.left + (tSec / endSec) * across, 1);
  const y = (depthM: number) =>
    roundTo(margin.top + (depthM / floorM) * down, 1);

  // Some computers give the temperature only now and then, so it is thinned by itself.
  const temperatures = thinSamples(
    all.flatMap(([tSec, , tempC]): Sample[] =>
      tempC === null ? [] : [[tSec, tempC, null, null]],
    ),
    Math.floor(across),
  );
  const low = Math.min(...temperatures.map(point => point[1]));
  const high = Math.max(...temperatures.map(point => point[1]));
  const temperatureY = (tempC: number) =>
    y(floorM * (0.88 - (0.35 * (tempC - low)) / Math.max(3, high - low)));

  const gridStep = units === 'metric' ? 10 : 30;
  return {
    x,
    y,
    depthTicks: ticksOf(
      floor < gridStep * 1.5 ? gridStep / 5 : gridStep,
      floor,
      down / 20,
      value => y((value / floor) * floorM),
    ),
    minuteTicks: ticksOf(
      endSec < 900 ? 2 : 10,
      endSec / 60,
      across / 36,
      value => x(value * 60),
    ),
    depthPoints: samples.map(([tSec, depthM]) => `${x(tSec)},${y(depthM)}`),
    temperaturePoints: temperatures.map(
      ([tSec, tempC]) => `${x(tSec)},${temperatureY(tempC)}`,
    ),
    waterC: hasTemperature ? {low, high} : null,
    temperatureTicks: (hasTemperature ? [low, high] : [])
      .map(value => ({value, at: temperatureY(value)}))
      .filter(({at}, i) => i === 0 || temperatureY(low) - at >= labelHeight),
    right,
    switches: samples.flatMap(sample => {
      const gas = switchOf(sample);
      return gas === undefined ? [] : {gas, tSec: sample[0], depthM: sample[1]};
    }),
  };
};
