import {z} from 'zod';
import {deviceModels} from './device';
import {instantSchema} from './fields';
import {gasFieldsSchema} from './gas';
import {
  limitationsSchema,
  originSchema,
  pushKinds,
  pushResultSchema,
  pushStartSchema,
} from './outcome';
import {computerValuesSchema, settingValueSchema} from './settings';

/** One reply to `readSettings`. */
export const readingSchema = z.object({
  model: z.enum(deviceModels),
  serial: z.string(),
  firmware: z.string(),
  /** Percent. */
  battery: z.number().nullable(),
  diveInProgress: z.boolean(),
  newestDiveIndex: z.number().nullable(),
  logId: z.string().nullable(),
  /** Everything that can be written: the settings and the gas table. */
  values: computerValuesSchema,
});
export type Reading = z.infer<typeof readingSchema>;

/** By slot, counted from 0. */
const bySlot = <Value extends z.ZodType>(value: Value) =>
  z.record(z.string().regex(/^\d+$/), value);

/** Edits made in Computer Settings. A gas is edited whole, and null switches it off. */
export const editsSchema = z.object({
  values: computerValuesSchema,
  gases: bySlot(gasFieldsSchema.nullable()),
});
export type Edits = z.infer<typeof editsSchema>;

/** When something was done, and how far the computer's log had got by then. */
const logPositionSchema = z.object({
  at: instantSchema.nullable(),
  newestDiveIndex: z.number().nullable(),
});
export type LogPosition = z.infer<typeof logPositionSchema>;

/** What the diver chose that a computer has no key for. */
const setupSchema = z.object({
  /** The last one with gases, or else the last one, as it was pushed. */
  profile: z
    .object({
      id: z.string(),
      name: z.string(),
      version: z.string(),
      values: computerValuesSchema,
      gases: z.array(gasFieldsSchema).default([]),
    })
    .nullable(),
  /** Its gases are checked at this depth and altitude. */
  plannedDepthM: z.number().nullable(),
  altitudeM: z.number().optional(),
  /** With their analysis and the diver's own MOD. A gas that she left behind stays here. */
  gases: bySlot(gasFieldsSchema),
  analysed: bySlot(logPositionSchema).default({}),
  /** Set while the gases are those of a fill. */
  filled: logPositionSchema.nullable().default(null),
  /** The red warnings that she accepted. */
  accepted: z.array(z.string()).default([]),
});
export type Setup = z.infer<typeof setupSchema>;

/** The value that one key should have, and where that came from. */
const choiceSchema = z.object({
  value: settingValueSchema,
  /** `computer` is a value that was read: the diver kept it, or no write should have changed it. */
  source: z.enum([...pushKinds, 'computer']),
  /** Set until the key is read to have the value. `before` is its gas or setting before the write. */
  doubt: z.object({before: computerValuesSchema}).nullable(),
});

/** Each map holds the whole of every gas and setting that the write touched. */
const undoSchema = z.object({
  before: computerValuesSchema,
  expected: computerValuesSchema,
  after: computerValuesSchema,
  setup: setupSchema,
  /** The write was itself an undo. */
  redo: z.boolean(),
  /** The write ended in a mismatch, so its retries belong to it. */
  mismatch: z.boolean(),
});
export type UndoRecord = z.infer<typeof undoSchema>;

/** Stored before a write begins, so that any later reading can settle it. */
const writeSchema = z.object({
  origin: originSchema,
  /** The reading that it was planned on. */
  before: computerValuesSchema,
  /** The frame. */
  values: computerValuesSchema,
  setup: setupSchema,
  /** Older pending edits of the same keys, which it ends. */
  replaces: editsSchema,
  limitations: limitationsSchema,
});
export type Write = z.infer<typeof writeSchema>;

/** What a computer was read to hold, and what the diver chose for it. */
const contentsSchema = z.object({
  reading: readingSchema,
  readAt: instantSchema,
  chosen: z.record(z.string(), choiceSchema),
  setup: setupSchema,
  edits: editsSchema,
  unconfirmed: writeSchema.nullable(),
  undo: undoSchema.nullable(),
});
export type ComputerContents = z.infer<typeof contentsSchema>;

/** What this phone knows of one computer. It is never synced. */
export const computerStateSchema = z.object({
  /** Only a hint for reconnecting. */
  address: z.string().nullable(),
  /** Whether it is ticked, as one of those that the diver wears together. */
  selected: z.boolean(),
  /** Its stored record could not be read, so any doubt in it was lost. */
  damaged: z.boolean(),
  /** A push that has not yet begun to write. After a restart it counts as interrupted. */
  started: pushStartSchema.nullable(),
  /** The last push's result, after any earlier ones that still matter. */
  results: z.array(pushResultSchema),
  /** When the last push that set its gases was started. */
  gasesPushedAt: instantSchema.nullable(),
  /** Null until it has been read. */
  contents: contentsSchema.nullable(),
});
export type ComputerState = z.infer<typeof computerStateSchema>;
