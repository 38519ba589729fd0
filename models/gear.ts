import {z} from 'zod';
import {extensibleObject, recordFields} from './fields';

export const gearLimits = {
  nameLength: 100,
  notesLength: 5000,
  intervalMonths: 240,
} as const;

export const gearItemSchema = extensibleObject({
  ...recordFields,
  type: z.string().min(1).max(60),
  brand: z.string().max(gearLimits.nameLength),
  model: z.string().max(gearLimits.nameLength),
  serial: z.string().max(gearLimits.nameLength),
  purchasedAt: z.iso.date().nullable(),
  /** Null for gear that needs no service. */
  serviceIntervalMonths: z
    .int()
    .min(1)
    .max(gearLimits.intervalMonths)
    .nullable(),
  lastServiceAt: z.iso.date().nullable(),
  notes: z.string().max(gearLimits.notesLength),
});

export type GearItem = z.infer<typeof gearItemSchema>;
