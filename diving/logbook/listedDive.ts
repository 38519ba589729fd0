import moment from 'moment';
import {z} from 'zod';
import {
  diveLimits,
  diveSchema,
  gasRoles,
  mixFault,
  type Recording,
  type Sample,
} from '../../models';
import {switchOf} from './samples';

export type DiveFault =
  | 'index'
  | 'start'
  | 'samples'
  | 'timeBackwards'
  | 'depth'
  | 'tooLong'
  | 'gases';

/** One element of a `listDives` reply, checked. */
export type ListedDive =
  | {index: number; startAt: string; recording: Recording; fault?: undefined}
  | {index: number | null; startAt: string | null; fault: DiveFault};

export const clockFormat = 'YYYY-MM-DDTHH:mm:ss';
export const waterRangeC = {min: -5, max: 50} as const;

/** A pressure sensor at the surface can read a little under zero. */
const surfaceNoiseM = 2;
const sensorRange = {tempC: {min: -50, max: 70}, ppo2: {min: 0.01, max: 40}};

const percent = z
  .number()
  .nullish()
  .transform(value => value ?? 0);

const gasesSchema = z
  .array(
    z.object({
      o2: percent,
      he: percent,
      role: z.enum(gasRoles).catch('bottom'),
    }),
  )
  .max(diveLimits.gases)
  .nullish()
  .transform(listed => {
    const gases = [...(listed ?? [])];
    // Some computers list their unused slots as zeros.
    while (gases[gases.length - 1]?.o2 === 0) {
      gases.pop();
    }
    // Heliox 10.5/89.5 must not round to 101%.
    return gases.map(({o2, he, role}) => ({
      o2: Math.round(o2),
      he: Math.round(o2 + he) - Math.round(o2),
      role,
    }));
  })
  .refine(gases => gases.every(gas => mixFault(gas) === null));

const zoneAtEnd = / ?(Z|[+-]\d\d(:?\d\d)?)$/;

const listedSchema = z.object({
  index: z.int().min(0).nullable().catch(null),
  // The clock on the spot: an offset, if given, is dropped and not applied.
  start: z
    .string()
    .regex(/^\d{4}-?\d\d-?\d\d[T ]\d\d/)
    .transform(text =>
      moment
        .utc(text.replace(zoneAtEnd, ''), moment.ISO_8601, true)
        .format(clockFormat),
    )
    .pipe(diveSchema.shape.startAt)
    .nullable()
    .catch(null),
  gfHigh: diveSchema.shape.gfHigh.catch(undefined),
  gases: z.unknown().optional(),
  samples: z.unknown().optional(),
});

const isReading = (value: unknown): value is number | null =>
  value === null || Number.isFinite(value);

/** A failed sensor is no reason to lose the dive: its value counts as not recorded. */
const plausible = (value: number | null, range: {min: number; max: number}) =>
  value !== null && value >= range.min && value <= range.max ? value : null;

// By hand, since a schema for each of 10,000 tuples costs more than the metrics.
const readSamples = (listed: unknown): Sample[] | DiveFault => {
  if (!Array.isArray(listed) || listed.length < 2) {
    return 'samples';
  }
  const samples: Sample[] = [];
  let lastSec = 0;
  for (const each of listed) {
    if (!Array.isArray(each)) {
      return 'samples';
    }
    const [tSec, depthM, tempC = null, ppo2 = null, event = null] = each;
    if (
      !Number.isFinite(tSec) ||
      !Number.isFinite(depthM) ||
      !isReading(tempC) ||
      !isReading(ppo2) ||
      (event !== null && typeof event !== 'string')
    ) {
      return 'samples';
    }
    if (tSec < lastSec) {
      return 'timeBackwards';
    }
    if (depthM < -surfaceNoiseM || depthM > diveLimits.depthM) {
      return 'depth';
    }
    lastSec = tSec;
    const sample: Sample = [
      tSec,
      Math.max(0, depthM),
      plausible(tempC, sensorRange.tempC),
      plausible(ppo2, sensorRange.ppo2),
    ];
    if (event) {
      sample[4] = event.slice(0, 40);
    }
    samples.push(sample);
  }
  if (lastSec > diveLimits.durationSec) {
    return 'tooLong';
  }
  return lastSec > samples[0]![0] ? samples : 'samples';
};

export const readListedDive = (listed: unknown): ListedDive => {
  const head = listedSchema.safeParse(listed).data;
  if (!head || head.index === null || head.start === null) {
    const index = head?.index ?? null;
    const fault = index === null ? 'index' : 'start';
    return {index, startAt: head?.start ?? null, fault};
  }
  const known = {index: head.index, startAt: head.start};
  const samples = readSamples(head.samples);
  if (typeof samples === 'string') {
    return {...known, fault: samples};
  }
  const parsed = gasesSchema.safeParse(head.gases);
  const gases = parsed.data ?? [];
  const switchesToNothing =
    gases.length > 0 &&
    samples.some(sample => (switchOf(sample) ?? 0) >= gases.length);
  return parsed.success && !switchesToNothing
    ? {...known, recording: {samples, gases, gfHigh: head.gfHigh}}
    : {...known, fault: 'gases'};
};

const endsAboveM = 2;
const fastestMetresPerSec = 1.5;

/**
 * Frames have no checksum, and a lost chunk can leave sound JSON. It shows as a
 * hole in time, a jump in depth or a dive that ends under water. Sound dives
 * can show these too, so they only ask for a second reading.
 */
export const mayLackChunk = (samples: Sample[]): boolean => {
  const intervals = Float64Array.from(
    samples,
    (sample, i) => sample[0] - (samples[i - 1]?.[0] ?? 0),
  );
  const jumps = samples.some(
    (sample, i) =>
      i > 0 &&
      Math.abs(sample[1] - samples[i - 1]![1]) >
        fastestMetresPerSec * Math.max(1, intervals[i]!),
  );
  intervals.sort();
  const usualSec = intervals[Math.floor((intervals.length - 1) * 0.9)]!;
  return (
    jumps ||
    intervals[intervals.length - 1]! > 1.5 * usualSec ||
    samples[samples.length - 1]![1] > endsAboveM
  );
};
