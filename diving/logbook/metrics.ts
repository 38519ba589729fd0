import {
  maxSamplesPerDive,
  type Dive,
  type DiveMetrics,
  type Recording,
  type Sample,
} from '../../models';
import {roundTo} from '../input/units';
import {exposureOf} from './exposure';
import {
  depthReader,
  isSubmerged,
  outlineOf,
  surfacingIndex,
  thinSamples,
} from './samples';

export const ascentWindowSec = 10;

/** Over the same span as the duration: a log runs on after surfacing. */
const averageDepthM = (samples: Sample[]): number | null => {
  const last = surfacingIndex(samples);
  let area = 0;
  for (let i = 1; i <= last; i += 1) {
    const from = samples[i - 1]!;
    const to = samples[i]!;
    area += ((to[0] - from[0]) * (from[1] + to[1])) / 2;
  }
  const seconds = (samples[last]?.[0] ?? 0) - (samples[0]?.[0] ?? 0);
  return seconds > 0 ? roundTo(area / seconds, 3) : null;
};

/** Depth is linear between samples, so the steepest window begins or ends on one. */
const fastestAscentMpm = (samples: Sample[]): number | null => {
  if (samples.length < 2) {
    return null;
  }
  const before = depthReader(samples);
  const after = depthReader(samples);
  let riseM = 0;
  for (let i = 0; i < samples.length; i += 1) {
    const sample = samples[i]!;
    riseM = Math.max(
      riseM,
      before(sample[0] - ascentWindowSec) - sample[1],
      sample[1] - after(sample[0] + ascentWindowSec),
    );
  }
  return roundTo((riseM * 60) / ascentWindowSec, 3);
};

/** The figures that depend on what was breathed. */
export const gasMetrics = (
  recording: Recording,
): Omit<DiveMetrics, 'maxAscentMpm'> => {
  const exposure = exposureOf(recording);
  return {
    decoSec: exposure && Math.round(exposure.decoSec),
    cnsPct: exposure && roundTo(exposure.cnsPct, 2),
    gfEnd: exposure && roundTo(exposure.gfEnd, 2),
    ppo2Min: exposure && roundTo(exposure.ppo2Min, 4),
    ppo2Max: exposure && roundTo(exposure.ppo2Max, 4),
  };
};

/** For this dive alone. What can't be known is null. */
export const diveMetrics = (
  recording: Recording,
): DiveMetrics & {avgDepthM: number | null} => ({
  avgDepthM: averageDepthM(recording.samples),
  maxAscentMpm: fastestAscentMpm(recording.samples),
  ...gasMetrics(recording),
});

const coldestC = (samples: Sample[]): number | null => {
  const coldest = samples.reduce(
    (least, sample) => Math.min(least, sample[2] ?? Infinity),
    Infinity,
  );
  return coldest === Infinity ? null : coldest;
};

export type Measured = Pick<
  Dive,
  | 'durationSec'
  | 'maxDepthM'
  | 'avgDepthM'
  | 'minTempC'
  | 'gases'
  | 'gfHigh'
  | 'metrics'
  | 'sampleCount'
  | 'outlineM'
>;

/** A recording's figures, from all its samples, and the samples to store. */
export const measureDive = (
  recording: Recording,
): {measured: Measured; samples: Sample[]} => {
  const {samples: all, gases = [], gfHigh} = recording;
  const {avgDepthM, ...metrics} = diveMetrics(recording);
  const samples = thinSamples(all, maxSamplesPerDive);
  return {
    samples,
    measured: {
      durationSec: Math.round(all[surfacingIndex(all)]?.[0] ?? 0),
      maxDepthM: all.reduce((most, sample) => Math.max(most, sample[1]), 0),
      avgDepthM,
      minTempC: coldestC(all.filter(isSubmerged)) ?? coldestC(all),
      gases,
      gfHigh,
      metrics,
      sampleCount: samples.length,
      outlineM: outlineOf(all),
    },
  };
};

/** A manual dive before the diver has entered anything. New dives are private. */
export const blankDive: Omit<Dive, 'id' | 'ownerId' | 'updatedAt' | 'startAt'> =
  {
    source: 'manual',
    deviceId: null,
    deviceDiveIndex: null,
    durationSec: 0,
    maxDepthM: 0,
    avgDepthM: null,
    minTempC: null,
    siteId: null,
    siteName: '',
    sitePosition: null,
    gases: [],
    buddies: [],
    visibilityM: null,
    notes: '',
    shopId: null,
    photoKeys: [],
    photoTags: {},
    privacy: 'private',
    metrics: {maxAscentMpm: null, ...gasMetrics({samples: []})},
    sampleCount: 0,
    outlineM: [],
  };
