import {z} from 'zod';
import {extensibleObject, instantSchema, recordFields} from './fields';

export const deviceModels = ['handset', 'hud', 'rebreather', 'other'] as const;
export type DeviceModel = (typeof deviceModels)[number];

/** Its id derives from owner, model and serial. */
export const deviceSchema = extensibleObject({
  ...recordFields,
  model: z.enum(deviceModels),
  serial: z.string().min(1).max(200),
  firmware: z.string().max(200),
  nickname: z.string().max(30).optional(),
  /** Removing a computer only clears this, so pairing it again resumes its log. */
  paired: z.boolean(),
  lastSyncAt: instantSchema.nullable(),
  /** −1 before the first import. */
  lastDiveIndex: z.int().min(-1),
  /** The log that `lastDiveIndex` counts in; it changes when the log is erased. */
  logId: z.string().max(200).nullable(),
});

export type Device = z.infer<typeof deviceSchema>;
