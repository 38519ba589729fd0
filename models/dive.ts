import {z} from 'zod';
import {extensibleObject, idSchema, recordFields} from './fields';
import {gasSchema} from './gas';

export const maxSamplesPerDive = 10_000;
export const maxPhotosPerDive = 30;
export const diveLimits = {
  depthM: 350,
  durationSec: 48 * 3600,
  gases: 20,
  buddies: 50,
  buddyLength: 100,
  nameLength: 200,
  notesLength: 20_000,
} as const;

export const diveSources = ['manual', 'computer', 'simulated'] as const;
export type DiveSource = (typeof diveSources)[number];
export const waterTypes = ['fresh', 'en13319', 'salt'] as const;
export const privacyLevels = ['private', 'followers', 'public'] as const;

/** An event is such as "gas:2", a switch to the second gas. */
export type Sample = [
  tSec: number,
  depthM: number,
  tempC: number | null,
  ppo2: number | null,
  event?: string,
];

export const sampleSchema: z.ZodType<Sample, Sample> = z.tuple([
  z.number(),
  z.number(),
  z.number().nullable(),
  z.number().nullable(),
  z.string().max(40, {abort: true}).optional(),
]);

/** Null is "not recorded". */
export const diveMetricsSchema = extensibleObject({
  maxAscentMpm: z.number().nullable(),
  decoSec: z.number().nullable(),
  cnsPct: z.number().nullable(),
  gfEnd: z.number().nullable(),
  ppo2Min: z.number().nullable(),
  ppo2Max: z.number().nullable(),
});
export type DiveMetrics = z.infer<typeof diveMetricsSchema>;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const photoTagsSchema = z.object({
  species: z.string().max(diveLimits.nameLength),
  rig: z.string().max(diveLimits.nameLength),
});

export const diveSchema = extensibleObject({
  ...recordFields,
  source: z.enum(diveSources),
  deviceId: idSchema.nullable(),
  deviceDiveIndex: z.int().nullable(),
  /** The clock on the spot, with no zone: 2026-05-23T09:30:00. */
  startAt: z.iso.datetime({local: true, precision: 0}).length(19),
  durationSec: z.int().min(0).max(diveLimits.durationSec),
  maxDepthM: z.number().min(0).max(diveLimits.depthM),
  avgDepthM: z.number().nullable(),
  minTempC: z.number().nullable(),
  siteId: idSchema.nullable(),
  siteName: z.string().max(diveLimits.nameLength),
  sitePosition: coordinatesSchema.nullable(),
  gases: z.array(gasSchema).max(diveLimits.gases),
  /** These three are there if the computer sent them. */
  gfHigh: z.number().min(10).max(100).optional(),
  surfaceBar: z.number().min(0.4).max(1.2).optional(),
  waterType: z.enum(waterTypes).optional(),
  buddies: z
    .array(z.string().max(diveLimits.buddyLength))
    .max(diveLimits.buddies),
  visibilityM: z.number().min(0).nullable(),
  notes: z.string().max(diveLimits.notesLength),
  shopId: idSchema.nullable(),
  photoKeys: z.array(idSchema).max(maxPhotosPerDive),
  photoTags: z.record(idSchema, photoTagsSchema),
  privacy: z.enum(privacyLevels),
  metrics: diveMetricsSchema,
  /** Its samples lie under their own key. Only a fuller copy from the computer replaces them. */
  sampleCount: z.int().min(0).max(maxSamplesPerDive),
  /** Bad samples that the import left out. */
  droppedSamples: z.int().min(0).optional(),
  /** Changes whenever the samples do. */
  samplesDigest: z.string().max(64).optional(),
  /** Depths at even steps of time, for the thumbnail. */
  outlineM: z.array(z.number()).max(64),
});

export type Dive = z.infer<typeof diveSchema>;

/** A dive as a computer records it. */
export type Recording = {samples: Sample[]; gases?: Dive['gases']} & Pick<
  Dive,
  'gfHigh' | 'surfaceBar' | 'waterType' | 'droppedSamples'
>;
