import {z} from 'zod';
import {idSchema, instantSchema} from './fields';

export const accountTypes = ['diver', 'photographer', 'shop'] as const;
export const experienceLevels = [
  'beginner',
  'intermediate',
  'advanced',
  'technical',
] as const;
export const unitSystems = ['metric', 'imperial'] as const;
export const languages = ['en', 'fr', 'es', 'it', 'pt', 'de', 'ko'] as const;

export type AccountType = (typeof accountTypes)[number];
export type ExperienceLevel = (typeof experienceLevels)[number];
export type Units = (typeof unitSystems)[number];
export type Language = (typeof languages)[number];

const maxDisplayNameLength = 60;
export const certCountRange = {min: 0, max: 200} as const;

export const userSchema = z.object({
  id: idSchema,
  displayName: z.string().trim().min(1).max(maxDisplayNameLength),
  accountType: z.enum(accountTypes),
  experienceLevel: z.enum(experienceLevels),
  certCount: z.int().min(certCountRange.min).max(certCountRange.max),
  units: z.enum(unitSystems),
  /** Null follows the system. */
  language: z.enum(languages).nullable(),
  createdAt: instantSchema,
});

export type User = z.infer<typeof userSchema>;

/** What a user may change. */
export const userFieldsSchema = userSchema.omit({id: true, createdAt: true});
export type UserFields = z.infer<typeof userFieldsSchema>;

/** The owner of what is logged before signing in. */
export const guestId = 'guest';
