import type {Gas, Recording} from '../../models';
import {surfacingIndex, switchesOf, switchOf} from './samples';
import {ambientBar, surroundingsOf} from './surroundings';
import {Tissues, vapourBar} from './tissues';

/** For a dive whose computer gave none. Our choice, and a common default. */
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

export const heliumShare = (gas: Gas | undefined): number =>
  gas && gas.he > 0 ? gas.he / (100 - gas.o2) : 0;

/** What the lungs hold of nitrogen and helium together. */
export const inertBar = (
  gas: Gas | undefined,
  bar: number,
  ppo2: number,
): number =>
  !gas || gas.role === 'diluent'
    ? Math.max(0, bar - vapourBar - ppo2)
    : (bar - vapourBar) * (1 - gas.o2 / 100);

/** The gas that a dive with no switch is breathed on. Some computers sort their gases by oxygen. */
export const mainGas = (gases: Gas[]): Gas | undefined =>
  gases.find(({role}) => role === 'bottom' || role === 'diluent') ?? gases[0];

/** The gases in the order in which they were breathed. */
const gasesBreathed = ({samples, gases = []}: Recording): Gas[] => {
  const switched = switchesOf(samples).flatMap(gas => gases[gas] ?? []);
  const first = switched.length > 0 ? gases[0] : mainGas(gases);
  return first ? [first, ...switched] : [];
};

const isOnLoop = (breathed: Gas[]): boolean =>
  breathed.some(gas => gas.role === 'diluent');

/** False with neither gas nor ppO2, and for a rebreather that logged no ppO2. */
export const isExposureKnown = (
  recording: Recording,
  breathed = gasesBreathed(recording),
): boolean =>
  breathed.length > 0 && !isOnLoop(breathed)
    ? recording.samples.length > 0
    : recording.samples.some(sample => sample[3] != null);

/** What earlier dives have left in the diver. */
export type Residual = {tissues: Tissues; cnsPct: number};

/** What a dive has done to the diver by its last sample. */
export type Exposure = Residual & {
  gas: Gas | undefined;
  ppo2: number;
  ppo2Min: number;
  ppo2Max: number;
  decoSec: number;
  gfEnd: number;
};

type ExposureOptions = {
  residual?: Residual;
  /** Given where the depth of the ceiling is wanted. */
  gfLow?: number;
};

/** Null when the dive doesn't say what was breathed. */
export const exposureOf = (
  recording: Recording,
  {residual, gfLow}: ExposureOptions = {},
): Exposure | null => {
  const breathed = gasesBreathed(recording);
  if (!isExposureKnown(recording, breathed)) {
    return null;
  }
  const {samples, gases = [], gfHigh = defaultGfHigh} = recording;
  const diveEnd = surfacingIndex(samples);
  const rebreather = isOnLoop(breathed);

  let gas = breathed[0];
  let lastReading = gas
    ? null
    : (samples.find(sample => sample[3] != null)?.[3] ?? null);
  const ppo2At = (bar: number, reading: number | null): number => {
    if (!gas || gas.role === 'diluent') {
      lastReading = reading ?? lastReading;
      return lastReading ?? (gas!.o2 / 100) * bar;
    }
    // After a bailout the loop's cells go on logging what nobody breathes.
    const offLoop = rebreather || gas.role === 'bailout';
    return (offLoop ? null : reading) ?? (gas.o2 / 100) * bar;
  };

  const surroundings = surroundingsOf(recording);
  const tissues = new Tissues(gfHigh / 100, surroundings, residual?.tissues);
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
    const bar = ambientBar(sample[1], surroundings);
    const toPpo2 = ppo2At(bar, sample[3]);
    const toInert = inertBar(gas, bar, toPpo2);
    const intervalSec = sample[0] - lastSec;
    const parts =
      intervalSec > 0 && intervalSec <= longestStepSec
        ? 1
        : Math.ceil(intervalSec / longestStepSec);
    const seconds = intervalSec / parts;
    const rise = (toInert - inert) / parts;
    for (let part = 0; part < parts; part += 1) {
      tissues.breathe(seconds, inert, rise, heShare);
      inert += rise;
      cns +=
        seconds * cnsPerSec(ppo2 + ((toPpo2 - ppo2) * (part + 0.5)) / parts);
      const wasInDeco: boolean = inDeco;
      inDeco = tissues.needsStop();
      decoSec += inDeco === wasInDeco ? (inDeco ? seconds : 0) : seconds / 2;
    }
    if (inDeco && gfLow !== undefined) {
      tissues.noteFirstStop(gfLow / 100);
    }
    if (i === diveEnd) {
      gfEnd = tissues.surfacingGf() * 100;
    }

    ppo2 = toPpo2;
    inert = toInert;
    // A switch takes effect at its sample.
    const next = sample.length > 4 && gases[switchOf(sample) ?? -1];
    if (next && next !== gas) {
      gas = next;
      lastReading = null;
      heShare = heliumShare(gas);
      ppo2 = ppo2At(bar, sample[3]);
      inert = inertBar(gas, bar, ppo2);
    }
    ppo2Min = ppo2 < ppo2Min ? ppo2 : ppo2Min;
    ppo2Max = ppo2 > ppo2Max ? ppo2 : ppo2Max;
    lastSec = sample[0];
  }
  const cnsPct = cns * 100 + (residual?.cnsPct ?? 0);
  return {tissues, gas, ppo2, ppo2Min, ppo2Max, cnsPct, decoSec, gfEnd};
};
