import type {Gas, Recording} from '../../models';
import {surfacingIndex, switchOf} from './samples';
import {pressures, Tissues} from './tissues';

const {surfaceBar, vapourBar, barPerMetre} = pressures;

export const ambientBar = (depthM: number): number =>
  surfaceBar + depthM * barPerMetre;

export const defaultGfHigh = 85;

/** The ceiling is looked at no less often than this. */
const longestStepSec = 10;

/** The share of the NOAA oxygen limit used in a second, by the usual exponential fit. */
const cnsPerSec = (ppo2: number): number => {
  if (ppo2 < 0.5) {
    return 0;
  }
  return ppo2 <= 1.5
    ? Math.exp(-11.7853 + 1.93873 * ppo2)
    : Math.exp(-23.6349 + 9.80829 * ppo2);
};

/** A recorded ppO2, or else the gas's on open circuit. */
const ppo2Of = (gas: Gas | undefined, bar: number, recorded: number | null) =>
  recorded ?? ((gas?.o2 ?? NaN) / 100) * bar;

export const heliumShare = (gas: Gas | undefined): number =>
  gas && gas.he > 0 ? gas.he / (100 - gas.o2) : 0;

/** What the lungs hold of nitrogen and helium together. */
export const inertBar = (
  gas: Gas | undefined,
  bar: number,
  recordedPpo2: number | null,
): number =>
  !gas || (gas.role === 'diluent' && recordedPpo2 !== null)
    ? Math.max(0, bar - vapourBar - (recordedPpo2 ?? NaN))
    : (bar - vapourBar) * (1 - gas.o2 / 100);

/** What a dive has done to the diver by its last sample. */
export type Exposure = {
  tissues: Tissues;
  gas: Gas | undefined;
  ppo2: number;
  ppo2Min: number;
  ppo2Max: number;
  cnsPct: number;
  decoSec: number;
  gfEnd: number;
};

/** Null when the dive doesn't say what was breathed. */
export const exposureOf = ({
  samples,
  gases = [],
  gfHigh = defaultGfHigh,
}: Recording): Exposure | null => {
  // With no gas to fall back on, a gap in the sensor's readings keeps the last one.
  let lastRecorded =
    gases.length > 0
      ? null
      : (samples.find(sample => sample[3] != null)?.[3] ?? null);
  if (samples.length === 0 || (gases.length === 0 && lastRecorded === null)) {
    return null;
  }
  const diveEnd = surfacingIndex(samples);

  const tissues = new Tissues(gfHigh / 100);
  let gas = gases[0];
  let heShare = heliumShare(gas);
  let ppo2 = 0;
  let ppo2Min = Infinity;
  let ppo2Max = 0;
  let inert = 0;
  let cns = 0;
  let decoSec = 0;
  let gfEnd = 0;
  let inDeco = false;
  let lastSec = samples[0]![0];

  for (let i = 0; i < samples.length; i += 1) {
    const sample = samples[i]!;
    const bar = ambientBar(Math.max(0, sample[1]));
    const recorded = sample[3] ?? lastRecorded;
    lastRecorded = gas ? null : recorded;

    const toPpo2 = ppo2Of(gas, bar, recorded);
    const toInert = inertBar(gas, bar, recorded);
    const parts = Math.ceil((sample[0] - lastSec) / longestStepSec);
    const seconds = (sample[0] - lastSec) / parts;
    const rise = (toInert - inert) / parts;
    for (let part = 0; part < parts; part += 1) {
      tissues.breathe(seconds, inert, rise, heShare);
      inert += rise;
      cns +=
        seconds * cnsPerSec(ppo2 + ((toPpo2 - ppo2) * (part + 0.5)) / parts);
      const wasInDeco: boolean = inDeco;
      inDeco = tissues.needsStop();
      decoSec += (seconds * (Number(wasInDeco) + Number(inDeco))) / 2;
    }
    if (i === diveEnd) {
      gfEnd = tissues.surfacingGf() * 100;
    }

    ppo2 = toPpo2;
    inert = toInert;
    // A switch takes effect at its sample.
    if (sample.length > 4) {
      gas = gases[switchOf(sample) ?? gases.length] ?? gas;
      heShare = heliumShare(gas);
      ppo2 = ppo2Of(gas, bar, recorded);
      inert = inertBar(gas, bar, recorded);
    }
    ppo2Min = Math.min(ppo2Min, ppo2);
    ppo2Max = Math.max(ppo2Max, ppo2);
    lastSec = sample[0];
  }
  return {
    tissues,
    gas,
    ppo2,
    ppo2Min,
    ppo2Max,
    cnsPct: cns * 100,
    decoSec,
    gfEnd,
  };
};
