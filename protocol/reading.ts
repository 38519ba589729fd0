import {z} from 'zod';
import {
  atCataloguePrecision,
  isWholeGasTable,
  pickValues,
  readSlots,
} from '../diving';
import {
  deviceModels,
  Failure,
  settingValueSchema,
  type Reading,
  type SettingValues,
} from '../models';

const label = z.union([z.string().max(200), z.number()]).transform(String);

/** The read-only keys. A reply that does not say whether a dive is running is no reading. */
const statusSchema = z.object({
  serial: label.pipe(z.string().min(1)),
  model: z.string().pipe(z.enum(deviceModels).catch('other')),
  firmware: label.default(''),
  battery: z.number().min(0).max(100).nullable().catch(null),
  diveInProgress: z.boolean(),
  newestDiveIndex: z.int().nullable().catch(null),
  logId: label.nullable().default(null),
});

const readOnlyKeys: string[] = Object.keys(statusSchema.shape);

const settingsReplySchema = z.object({
  settings: z.record(z.string(), z.unknown()),
});

const slotSchema = z.object({
  enabled: z.boolean(),
  o2: z.number(),
  he: z.number(),
  role: z.string(),
  mod: z.number(),
});

export const writeReplySchema = z.union([
  z.object({ok: z.literal(true)}),
  z.object({ok: z.literal(false), err: z.string().max(200).catch('')}),
]);

export const divesReplySchema = z.object({dives: z.array(z.unknown())});

export const parseReply = <Reply>(
  schema: z.ZodType<Reply>,
  frame: unknown,
): Reply => {
  const parsed = schema.safeParse(frame);
  if (!parsed.success) {
    throw new Failure('garbled', parsed.error);
  }
  return parsed.data;
};

export const parseReading = (frame: unknown): Reading => {
  const {settings} = parseReply(settingsReplySchema, frame);
  const values = pickValues(
    settings as SettingValues,
    (key, value) =>
      !readOnlyKeys.includes(key) &&
      settingValueSchema.safeParse(value).success,
  );
  if (!isWholeGasTable(values)) {
    throw new Failure('garbled');
  }
  readSlots(values).forEach(slot => parseReply(slotSchema, slot));
  return {
    ...parseReply(statusSchema, settings),
    values: atCataloguePrecision(values),
  };
};
