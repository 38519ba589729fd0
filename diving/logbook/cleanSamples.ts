import {diveLimits, type Sample} from '../../models';

export type SampleFault = 'samples' | 'timeBackwards' | 'depth' | 'tooLong';

export type CleanedSamples = {
  samples: Sample[];
  droppedSamples: number;
  /** Why the first was dropped. */
  fault: SampleFault | null;
};

// All these limits are our choice.
/** A pressure sensor at the surface can read a little under zero. */
const surfaceNoiseM = 2;
const tempRangeC = {min: -50, max: 70};
const ppo2Range = {min: 0.01, max: 40};
/** No diver goes this far and straight back at 60 m/min. */
const spike = {leastM: 2, metresPerSec: 1};
const longestEvent = 40;
const {durationSec: longestSec, depthM: deepestM} = diveLimits;

/** A failed sensor's value counts as not recorded. */
const plausible = (value: unknown, range: {min: number; max: number}) =>
  typeof value === 'number' && value >= range.min && value <= range.max
    ? value
    : null;

// By hand, since a schema for each of 10,000 tuples costs more than the metrics.
const readSample = (listed: unknown): Sample | SampleFault => {
  if (!Array.isArray(listed)) {
    return 'samples';
  }
  const tSec = listed[0];
  const depthM = listed[1];
  if (typeof tSec !== 'number' || typeof depthM !== 'number') {
    return 'samples';
  }
  if (!(tSec >= 0 && tSec <= longestSec)) {
    return tSec < 0 ? 'timeBackwards' : 'tooLong';
  }
  if (!(depthM >= -surfaceNoiseM && depthM <= deepestM)) {
    return 'depth';
  }
  const tempC = listed[2] === null ? null : plausible(listed[2], tempRangeC);
  const ppo2 = listed[3] === null ? null : plausible(listed[3], ppo2Range);
  const event = listed[4];
  if (typeof event === 'string' && event !== '') {
    return [
      tSec,
      Math.max(0, depthM),
      tempC,
      ppo2,
      event.slice(0, longestEvent),
    ];
  }
  return listed.length === 4 &&
    depthM >= 0 &&
    tempC === listed[2] &&
    ppo2 === listed[3]
    ? (listed as Sample)
    : [tSec, Math.max(0, depthM), tempC, ppo2];
};

/** How much deeper the sample lies than its neighbour, or 0 if a diver could swim that. */
const jumpM = (sample: Sample, neighbour: Sample | undefined): number => {
  // Before and after the log, the diver is at the surface.
  const deeperM = sample[1] - (neighbour?.[1] ?? 0);
  const seconds = neighbour ? Math.abs(sample[0] - neighbour[0]) : 0;
  return Math.abs(deeperM) >
    Math.max(spike.leastM, seconds * spike.metresPerSec)
    ? deeperM
    : 0;
};

const faultBetween = (
  before: Sample | undefined,
  sample: Sample,
  next: Sample | undefined,
  afterNext: Sample | undefined,
): SampleFault | null => {
  const lastSec = before?.[0] ?? 0;
  // One stamp far ahead must not make all the later ones run backwards.
  const isAhead =
    next !== undefined &&
    next[0] < sample[0] &&
    next[0] >= lastSec &&
    (afterNext?.[0] ?? 0) < sample[0];
  if (isAhead || sample[0] < lastSec) {
    return 'timeBackwards';
  }
  const fromBeforeM = jumpM(sample, before);
  return fromBeforeM !== 0 && fromBeforeM * jumpM(sample, next) > 0
    ? 'depth'
    : null;
};

/** Drops samples with no depth, with time running backwards, or on a lone spike. */
export const cleanSamples = (listed: unknown[]): CleanedSamples => {
  let fault: SampleFault | null = null;
  let event: unknown;
  // A dropped sample's gas switch moves to the next one.
  const withEvent = (sample: Sample): Sample => {
    const moved = sample.length === 4 ? readSample([...sample, event]) : sample;
    event = undefined;
    return moved as Sample;
  };

  const read = listed.slice() as Sample[];
  let count = 0;
  // Most logs run forward in small steps, and need no second look.
  let isSmooth = true;
  let lastSec = 0;
  let lastM = 0;
  for (let i = 0; i < listed.length; i += 1) {
    const each = listed[i];
    const sample = readSample(each);
    if (typeof sample === 'string') {
      fault ??= sample;
      event = (Array.isArray(each) && each[4]) || event;
    } else {
      const stepM = sample[1] - lastM;
      isSmooth &&=
        sample[0] >= lastSec && stepM <= spike.leastM && -stepM <= spike.leastM;
      lastSec = sample[0];
      lastM = sample[1];
      read[count++] = event ? withEvent(sample) : sample;
    }
  }
  read.length = count;

  event = undefined;
  const samples = isSmooth ? read : [];
  for (let i = 0; !isSmooth && i < count; i += 1) {
    const sample = read[i]!;
    const before = samples[samples.length - 1];
    const found = faultBetween(before, sample, read[i + 1], read[i + 2]);
    if (found) {
      fault ??= found;
      event = sample[4] ?? event;
    } else {
      samples.push(event ? withEvent(sample) : sample);
    }
  }
  return {samples, droppedSamples: listed.length - samples.length, fault};
};
