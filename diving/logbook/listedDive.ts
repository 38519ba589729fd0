import moment from 'moment';
import {z} from 'zod';
import {
  diveLimits,
  diveSchema,
  gasRoles,
  mixFault,
  type Gas,
  type Recording,
  type Sample,
} from '../../models';
import {clockFormat} from '../input/days';
import {cleanSamples, type SampleFault} from './cleanSamples';
import {switchesOf, switchEvent, switchOf} from './samples';

export type DiveFault = SampleFault | 'index' | 'start' | 'tooLarge';

/** One element of a `listDives` reply, checked. */
export type ListedDive =
  | {index: number; startAt: string; recording: Recording; fault?: undefined}
  | {index: number | null; startAt: string | null; fault: DiveFault};

/** A dive's fields as a computer sent them. */
export type UncheckedDive = {[Field in keyof Recording | 'start']?: unknown};

export const waterRangeC = {min: -5, max: 50} as const;

/** With more bad samples than this, the rest can't be trusted. Our choice. */
const mostDroppedShare = 0.05;

const percent = z
  .number()
  .nullish()
  .transform(value => value ?? 0);

/** Null is an unused slot, which some computers list as zeros. */
const slotsSchema = z.array(
  z
    .object({o2: percent, he: percent, role: z.enum(gasRoles).catch('bottom')})
    .transform(({o2, he, role}) =>
      o2 === 0
        ? null
        : // Heliox 10.5/89.5 must not round to 101%.
          {o2: Math.round(o2), he: Math.round(o2 + he) - Math.round(o2), role},
    )
    .refine(gas => gas === null || mixFault(gas) === null)
    .nullable(),
);

/** The gases in use, and the switches counted among them. One impossible gas makes all unknown. */
const readGases = (
  listed: unknown,
  samples: Sample[],
): {gases: Gas[]; samples: Sample[]} => {
  const slots = slotsSchema.safeParse(listed).data ?? [];
  const gases = slots.filter(gas => gas !== null);

  if (
    gases.length > diveLimits.gases ||
    switchesOf(samples).some(slot => !slots[slot])
  ) {
    return {gases: [], samples};
  }
  const renumbered = (sample: Sample): Sample => {
    const gas = slots[switchOf(sample) ?? slots.length];
    const [tSec, depthM, tempC, ppo2] = sample;
    return gas
      ? [tSec, depthM, tempC, ppo2, switchEvent(gases.indexOf(gas))]
      : sample;
  };
  return {
    gases,
    samples: gases.length < slots.length ? samples.map(renumbered) : samples,
  };
};

/** What is sound of a dive's samples and gases. */
export const readRecording = (
  listed: UncheckedDive,
): {recording: Recording; fault: SampleFault | null} => {
  const {samples, droppedSamples, fault} = cleanSamples(
    Array.isArray(listed.samples) ? listed.samples : [],
  );
  const {gfHigh, surfaceBar, waterType} = diveSchema.shape;
  const recording = {
    ...readGases(listed.gases, samples),
    gfHigh: gfHigh.safeParse(listed.gfHigh).data,
    surfaceBar: surfaceBar.safeParse(listed.surfaceBar).data,
    waterType: waterType.safeParse(listed.waterType).data,
    droppedSamples,
  };
  const lasts = samples.length > 1 && samples.at(-1)![0] > samples[0]![0];
  const sound =
    lasts &&
    droppedSamples <= mostDroppedShare * (samples.length + droppedSamples);
  return {recording, fault: sound ? null : (fault ?? 'samples')};
};

const zoneAtEnd = / ?(Z|[+-]\d\d(:?\d\d)?)$/;

const startSchema = z
  .string()
  .regex(/^\d{4}-?\d\d-?\d\d[T ]\d\d/)
  .transform(text =>
    moment
      .utc(text.replace(zoneAtEnd, ''), moment.ISO_8601, true)
      .format(clockFormat),
  )
  .pipe(diveSchema.shape.startAt);

/** The clock on the spot: an offset, if given, is dropped and not applied. */
export const readStart = (start: unknown): string | null =>
  startSchema.safeParse(start).data ?? null;

/** An unset clock starts at 1970 or 2000, and may give every dive the same start. */
export const isClockSet = (startAt: string): boolean => startAt >= '2001';

export const readIndex = (listed: unknown): number | null => {
  const {index} = Object(listed);
  return Number.isSafeInteger(index) && index >= 0 ? index : null;
};

export const readListedDive = (listed: unknown): ListedDive => {
  const fields: UncheckedDive = Object(listed);
  const index = readIndex(listed);
  const startAt = readStart(fields.start);
  if (index === null || startAt === null) {
    return {index, startAt, fault: index === null ? 'index' : 'start'};
  }
  const {recording, fault} = readRecording(fields);
  return fault ? {index, startAt, fault} : {index, startAt, recording};
};
