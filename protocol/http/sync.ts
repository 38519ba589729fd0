import {z} from 'zod';
import {
  maxSamplesPerDive,
  recordSchemas,
  sampleSchema,
  userSchema,
  type Dive,
  type RecordKind,
  type Route,
} from '../../models';
import {idSchema, instantSchema} from '../../models/fields';

/** The most that one request or reply carries. */
export const maxChangesPerPage = 100;
export const maxSamplesPerPage = 50_000;
export const maxUploadBytes = 8 * 1024 * 1024;

/** A phone knows the server's clock only as well as its link allows. */
const clockToleranceMs = 60_000;

export const isFromFuture = (stamp: string, nowMs: number): boolean =>
  Date.parse(stamp) > nowMs + clockToleranceMs;

const samplesSchema = z.array(sampleSchema).max(maxSamplesPerDive);

/** A null record is a tombstone. */
const versionOf = <Kind extends RecordKind>(kind: Kind) =>
  z.object({
    kind: z.literal(kind),
    id: idSchema,
    updatedAt: instantSchema,
    record: z.nullable(recordSchemas[kind]),
  });

const versionSchema = z.discriminatedUnion('kind', [
  versionOf('dive'),
  versionOf('gear'),
  versionOf('profile'),
  versionOf('device'),
]);
export type Version = z.infer<typeof versionSchema>;

type WithRecord = {record: object | null};

export const sampleCountOf = (version: WithRecord | undefined): number =>
  (version?.record as Partial<Dive> | null)?.sampleCount ?? 0;

/** Samples travel once, and again only if a dive is read more fully. */
export const lacksSamples = (
  stored: WithRecord | undefined,
  next: WithRecord,
): boolean =>
  sampleCountOf(next) > 0 && sampleCountOf(next) !== sampleCountOf(stored);

/** As many from the front as one page can carry. */
export const firstPage = <Item extends WithRecord>(items: Item[]): Item[] => {
  let samples = 0;
  return items
    .slice(0, maxChangesPerPage)
    .filter(item => (samples += sampleCountOf(item)) <= maxSamplesPerPage);
};

const receiptSchema = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('stored'),
    updatedAt: instantSchema,
    missingPhotos: z.array(idSchema),
  }),
  z.object({
    outcome: z.literal('superseded'),
    by: versionSchema,
    missingPhotos: z.array(idSchema),
  }),
  /** A dive that is new to the server: send it again with its samples. */
  z.object({outcome: z.literal('needsSamples')}),
]);
export type Receipt = z.infer<typeof receiptSchema>;

const uploadExtras = z.object({
  samples: samplesSchema.optional(),
  /** The stamp of the version that was edited, or null for none. Any newer one supersedes the change. */
  basedOn: instantSchema.nullable().optional(),
});

const uploadRoute = <Kind extends RecordKind>(kind: Kind, path: string) =>
  ({
    method: 'PUT',
    path,
    access: 'user',
    body: z.object({
      changes: z
        .array(versionOf(kind).extend(uploadExtras.shape))
        .min(1)
        .max(maxChangesPerPage),
    }),
    /** In the order of the changes. */
    reply: z.object({receipts: z.array(receiptSchema)}),
    maxBytes: maxUploadBytes,
    timeoutMs: 120_000,
  }) satisfies Route;

export const uploadRoutes = {
  dive: uploadRoute('dive', '/dives'),
  gear: uploadRoute('gear', '/gear'),
  profile: uploadRoute('profile', '/profiles'),
  device: uploadRoute('device', '/devices'),
};
export type Upload = Version & z.infer<typeof uploadExtras>;

const pull = {
  method: 'GET',
  access: 'user',
  query: z.object({after: z.coerce.number().int().min(0).default(0)}),
  reply: z.object({
    changes: z.array(versionSchema),
    /** The next request's `after`. */
    cursor: z.int(),
    more: z.boolean(),
    user: userSchema,
    serverTime: instantSchema,
  }),
  timeoutMs: 60_000,
} as const;

export const syncRoutes = {
  pullChanges: {...pull, path: '/changes'},
  pullDives: {...pull, path: '/dives'},
  pullSamples: {
    method: 'POST',
    path: '/samples',
    access: 'user',
    body: z.object({diveIds: z.array(idSchema).min(1).max(maxChangesPerPage)}),
    /** By dive id. A dive that has been deleted is left out. */
    reply: z.record(idSchema, samplesSchema),
    timeoutMs: 120_000,
  },
} satisfies Record<string, Route>;
