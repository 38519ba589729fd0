import {z} from 'zod';
import type {FailureCode} from './failure';
import {instantSchema} from './fields';
import type {Finding} from './finding';
import {computerValuesSchema, settingValueSchema} from './settings';

const changeSchema = z.object({
  key: z.string(),
  from: settingValueSchema.optional(),
  to: settingValueSchema.optional(),
  /** Of a MOD: the two figures to show, since 21 m may have been typed as 70 ft. */
  shownFrom: z.number().optional(),
  shownTo: z.number().optional(),
});
export type Change = z.infer<typeof changeSchema>;

const modChangeSchema = z.object({
  gas: z.int(),
  mix: z.object({o2: z.number(), he: z.number()}),
  fromM: z.number(),
  toM: z.number(),
});
export type ModChange = z.infer<typeof modChangeSchema>;

/** What a computer can't take of a push. */
export const limitationsSchema = z.object({
  gasesLeftOut: z.boolean(),
  keysLeftOut: z.array(z.string()),
  loweredMods: z.array(modChangeSchema),
  /** MODs that stay at `fromM`, though a raised limit would allow `toM`. */
  keptMods: z.array(modChangeSchema).default([]),
});
export type PushLimitations = z.infer<typeof limitationsSchema>;

/** `restore` puts back chosen values that have changed since. */
export const pushKinds = [
  'profile',
  'fill',
  'settings',
  'undo',
  'restore',
  'units',
  'clock',
] as const;

/** What was pushed. */
export const originSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('profile'),
    id: z.string(),
    name: z.string(),
    version: z.string(),
  }),
  z.object({kind: z.enum(pushKinds).exclude(['profile'])}),
]);
export type PushOrigin = z.infer<typeof originSchema>;

export const pushSteps = ['connect', 'check', 'write', 'verify'] as const;
export type PushStep = (typeof pushSteps)[number];

export type NotSentReason =
  | FailureCode
  | 'diving'
  | 'blocked'
  | 'nothingToSend'
  /** The computer lacks all that the profile holds. */
  | 'nothingFits'
  /** The write got no reply, and a later reading found nothing changed. */
  | 'writeLost'
  /** The app was closed before the write. */
  | 'interrupted'
  /** The computer was away or diving, and has been read since. */
  | 'readyNow';

const step = z.enum(pushSteps);
const applied = {
  changes: z.array(changeSchema),
  limitations: limitationsSchema,
};

const outcomeSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('verified'), ...applied}),
  z.object({
    kind: z.literal('notSent'),
    step,
    reason: z.custom<NotSentReason>(reason => typeof reason === 'string'),
    blocks: z
      .array(
        z.custom<Finding>(block => typeof block === 'object' && block !== null),
      )
      .optional(),
    limitations: limitationsSchema.optional(),
  }),
  z.object({
    kind: z.literal('refused'),
    refusal: z.string(),
    changes: applied.changes,
  }),
  // It becomes verified if a later reading has all that was `sent`.
  z.object({
    kind: z.literal('mismatch'),
    sent: computerValuesSchema,
    ...applied,
  }),
  z.object({kind: z.literal('unconfirmed')}),
]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const pushStartSchema = z.object({
  origin: originSchema,
  /** The same on every computer of one push, and for its retries. */
  startedAt: instantSchema,
  /** What it set out to write, less the keys that later writes have replaced. */
  wanted: computerValuesSchema,
});
export type PushStart = z.infer<typeof pushStartSchema>;

export const pushResultSchema = pushStartSchema.extend({
  outcome: outcomeSchema,
  /** Until then it is shown on every screen. */
  seen: z.boolean(),
});
export type PushResult = z.infer<typeof pushResultSchema>;
