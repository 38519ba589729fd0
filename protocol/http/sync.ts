import {z} from 'zod';
import {
  maxSamplesPerDive,
  recordSchemas,
  sampleSchema,
  userSchema,
  type AnyRecord,
  type RecordKind,
  type Route,
  type Sample,
  type Version,
} from '../../models';
import {idSchema, instantSchema, stampsSchema} from '../../models/fields';
import {sampleCountOf} from '../sync';

/** The most that one request or reply carries. */
export const maxChangesPerPage = 100;
export const maxSamplesPerPage = 50_000;
export const maxUploadBytes = 8 * 1024 * 1024;
/** A record's JSON with its stamps. Our choice: thrice a dive with every field full. */
export const maxRecordLength = 150_000;

const changeNumberSchema = z.int().min(0);

/** A version that may be of a later release, so its kind and record are not checked. */
const anyVersionSchema = z.object({
  kind: z.string(),
  id: idSchema,
  updatedAt: instantSchema,
  record: z.unknown(),
  stamps: stampsSchema.optional(),
});
export type AnyVersion = z.infer<typeof anyVersionSchema>;

/** A null record is a tombstone. */
const versionOf = <Kind extends RecordKind>(kind: Kind) =>
  anyVersionSchema.extend({
    kind: z.literal(kind),
    record: z.nullable(recordSchemas[kind]),
  });

export const versionSchema = z.discriminatedUnion('kind', [
  versionOf('dive'),
  versionOf('gear'),
  versionOf('profile'),
  versionOf('device'),
]);

/** As many from the front as one page can carry. */
export const firstPage = <Item extends {record: AnyRecord | null}>(
  items: Item[],
): Item[] => {
  let samples = 0;
  return items
    .slice(0, maxChangesPerPage)
    .filter(item => (samples += sampleCountOf(item)) <= maxSamplesPerPage);
};

const receiptSchema = z.discriminatedUnion('outcome', [
  /** The server holds just what was sent. */
  z.object({
    outcome: z.literal('stored'),
    updatedAt: instantSchema,
    missingPhotos: z.array(idSchema),
  }),
  /** It holds `by`, which has every stamped field of the change that won. */
  z.object({
    outcome: z.literal('superseded'),
    by: anyVersionSchema,
    missingPhotos: z.array(idSchema),
  }),
  /** The server lacks the dive's samples: send it again with them. */
  z.object({outcome: z.literal('needsSamples')}),
]);
export type Receipt = z.infer<typeof receiptSchema>;

/** A version as it is uploaded. */
export type Change = Version & {samples?: Sample[]};

const changeOf = <Kind extends RecordKind>(kind: Kind) =>
  versionOf(kind).extend({
    samples: z.array(sampleSchema).max(maxSamplesPerDive).optional(),
    basedOn: instantSchema.nullable().optional(),
  });

const uploadRoute = <Kind extends RecordKind>(kind: Kind, path: string) =>
  ({
    method: 'PUT',
    path,
    access: 'user',
    body: z.object({
      changes: z.array(changeOf(kind)).min(1).max(maxChangesPerPage),
      seen: changeNumberSchema.optional(),
    }),
    reply: z.object({
      /** In the order of the changes. */
      receipts: z.array(receiptSchema),
      /** Left out if the server has no memory of `seen`, for the next pull to report. */
      head: z.int().optional(),
    }),
    maxBytes: maxUploadBytes,
    timeoutMs: 120_000,
  }) satisfies Route;

export const uploadRoutes = {
  dive: uploadRoute('dive', '/dives'),
  gear: uploadRoute('gear', '/gear'),
  profile: uploadRoute('profile', '/profiles'),
  device: uploadRoute('device', '/devices'),
};

const pull = {
  method: 'GET',
  access: 'user',
  query: z.object({
    after: z.coerce.number().pipe(changeNumberSchema).default(0),
    /** The highest `head` that the phone has been given. */
    seen: z.coerce.number().pipe(changeNumberSchema).optional(),
    /** Only these records, with commas between. */
    ids: z
      .string()
      .transform(ids => ids.split(','))
      .pipe(z.array(idSchema).max(maxChangesPerPage))
      .optional(),
  }),
  reply: z.object({
    changes: z.array(anyVersionSchema),
    /** The next request's `after`. */
    cursor: z.int(),
    more: z.boolean(),
    /** The number of the account's latest change. */
    head: z.int(),
    /** The server has no memory of `seen`, as after a restore, and may lack what it once had. */
    restored: z.boolean(),
    /** On the last page: photos that dives name and that are still to come. */
    missingPhotos: z.array(z.object({key: idSchema, diveId: idSchema})),
    /** A value of a later release must not stop the records. */
    user: userSchema.nullable().catch(null),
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
    reply: z.record(idSchema, z.array(z.unknown())),
    timeoutMs: 120_000,
  },
  /** False for an account that the server merely doesn't know, as after a restore. */
  accountDeleted: {
    method: 'GET',
    path: '/deletions/:id',
    access: 'signIn',
    params: z.object({id: idSchema}),
    reply: z.object({deleted: z.boolean()}),
    perMinute: 30,
  },
} satisfies Record<string, Route>;
