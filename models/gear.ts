import {z} from 'zod';
import {recordFields} from './fields';

export const gearItemSchema = z.object({
  ...recordFields,
  type: z.string().min(1).max(60),
  brand: z.string().max(100),
  model: z.string().max(100),
  serial: z.string().max(100),
  purchasedAt: z.iso.date(),
  /** Null for gear that needs no service. */
  serviceIntervalMonths: z.int().min(1).max(240).nullable(),
  lastServiceAt: z.iso.date().nullable(),
  notes: z.string().max(5000),
});

export type GearItem = z.infer<typeof gearItemSchema>;
