import {
  maxSamplesPerDive,
  type Dive,
  type DiveMetrics,
  type Recording,
  type Sample,
} from '../../models';
import {roundTo} from '../input/units';
import {carryOver, type EarlierDive} from './earlierDives';
import {exposureOf, isExposureKnown, type Residual} from './exposure';
import {readRecording, readStart, type UncheckedDive} from './listedDive';
import {overlaps, spanOf} from './sameDive';
import {
  depthReader,
  isSubmerged,
  outlineOf,
  surfacingIndex,
  thinSamples,
} from './samples';

export const ascentWindowSec = 10;

/** Past these a figure is marked. */
export const metricLimits = {
  /** The rate for which Bühlmann's tables were worked out. */
  maxAscentMpm: 10,
  /** The M-value itself. */
  gfEnd: 100,
  /** The highest that NOAA's oxygen table allows. */
  ppo2Max: 1.6,
  /** The whole of NOAA's limit. */
  cnsPct: 100,
} as const;

type LimitedMetric = keyof typeof metricLimits;

/** Compared as shown, so that a figure which reads as its limit is not past it. */
export const pastLimits = (metrics: DiveMetrics): LimitedMetric[] => {
  const decimals = {maxAscentMpm: 1, gfEnd: 0, ppo2Max: 2, cnsPct: 0};
  return (Object.keys(metricLimits) as LimitedMetric[]).filter(
    name => roundTo(metrics[name] ?? 0, decimals[name]) > metricLimits[name],
  );
};

/** Over the same span as the duration: a log runs on after surfacing. */
export const averageDepthM = (samples: Sample[]): number | null => {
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
    const toHereM = before(sample[0] - ascentWindowSec) - sample[1];
    const fromHereM = sample[1] - after(sample[0] + ascentWindowSec);
    riseM = toHereM > riseM ? toHereM : riseM;
    riseM = fromHereM > riseM ? fromHereM : riseM;
  }
  return roundTo((riseM * 60) / ascentWindowSec, 3);
};

/** The figures that depend on what was breathed. */
export const gasMetrics = (
  recording: Recording,
  residual?: Residual,
): Omit<DiveMetrics, 'maxAscentMpm'> => {
  const exposure = exposureOf(recording, {residual});
  return {
    decoSec: exposure && Math.round(exposure.decoSec),
    cnsPct: exposure && roundTo(exposure.cnsPct, 2),
    gfEnd: exposure && roundTo(exposure.gfEnd, 2),
    ppo2Min: exposure && roundTo(exposure.ppo2Min, 4),
    ppo2Max: exposure && roundTo(exposure.ppo2Max, 4),
  };
};

type DiveFigures = DiveMetrics & {avgDepthM: number | null};

const figuresOf = (recording: Recording, residual?: Residual): DiveFigures => ({
  avgDepthM: averageDepthM(recording.samples),
  maxAscentMpm: fastestAscentMpm(recording.samples),
  ...gasMetrics(recording, residual),
});

const durationOf = (samples: Sample[]): number =>
  Math.round(samples[surfacingIndex(samples)]?.[0] ?? 0);

/** These don't name their computer, so only those that overlap are one dive. The longer counts. */
const readEarlier = (listed: UncheckedDive[]): EarlierDive[] =>
  listed
    .flatMap(each => {
      const startAt = readStart(each.start);
      const {recording, fault} = readRecording(each);
      const durationSec = durationOf(recording.samples);
      return startAt && !fault && isExposureKnown(recording)
        ? {...spanOf({startAt, durationSec}), durationSec, recording}
        : [];
    })
    .sort((a, b) => b.durationSec - a.durationSec)
    .filter(
      (each, i, all) => !all.slice(0, i).some(longer => overlaps(longer, each)),
    );

/** For dives as `listDives` sends them. Carry-over needs each one's `start`. What can't be known is null. */
export const diveMetrics = (
  dive: UncheckedDive,
  earlier: UncheckedDive[] = [],
): DiveFigures => {
  const {recording} = readRecording(dive);
  const startAt = earlier.length > 0 && readStart(dive.start);
  const carried = startAt
    ? carryOver({...recording, startAt}, readEarlier(earlier))
    : null;
  return figuresOf(recording, carried?.residual);
};

const coldestC = (samples: Sample[]): number | null => {
  const coldest = samples.reduce(
    (least, sample) => Math.min(least, sample[2] ?? Infinity),
    Infinity,
  );
  return coldest === Infinity ? null : coldest;
};

export const waterTempC = (samples: Sample[]): number | null =>
  coldestC(samples.filter(isSubmerged)) ?? coldestC(samples);

export type Measured = Pick<
  Dive,
  | 'durationSec'
  | 'maxDepthM'
  | 'avgDepthM'
  | 'minTempC'
  | 'gases'
  | 'gfHigh'
  | 'surfaceBar'
  | 'waterType'
  | 'metrics'
  | 'sampleCount'
  | 'droppedSamples'
  | 'outlineM'
>;

/** A recording's figures without earlier dives, from all its samples, and the samples to store. */
export const measureDive = (
  recording: Recording,
): {measured: Measured; samples: Sample[]} => {
  const {samples: all, gases = [], droppedSamples = 0} = recording;
  const {gfHigh, surfaceBar, waterType} = recording;
  const {avgDepthM, ...metrics} = figuresOf(recording);
  const samples = thinSamples(all, maxSamplesPerDive);
  return {
    samples,
    measured: {
      durationSec: durationOf(all),
      maxDepthM: all.reduce((most, sample) => Math.max(most, sample[1]), 0),
      avgDepthM,
      minTempC: waterTempC(all),
      gases,
      gfHigh,
      surfaceBar,
      waterType,
      metrics,
      sampleCount: samples.length,
      droppedSamples,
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
