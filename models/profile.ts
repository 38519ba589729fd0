import {z} from 'zod';
import {extensibleObject, instantSchema, recordFields} from './fields';
import {gasSchema} from './gas';
import {settingValuesSchema} from './settings';

export const maxGases = 5;
export const maxProfileNameLength = 80;
export const plannedDepthRangeM = {min: 1, max: 300} as const;
export const altitudeRangeM = {min: 0, max: 4000} as const;

export const profileSchema = extensibleObject({
  ...recordFields,
  name: z.string().min(1).max(maxProfileNameLength),
  /** Set while the name follows the gases and the depth; `name` is then only its last wording. */
  autoName: z.enum(['plain', 'copy']).optional(),
  plannedDepthM: z
    .number()
    .min(plannedDepthRangeM.min)
    .max(plannedDepthRangeM.max),
  /** Of the water's surface. Left out at sea level. */
  altitudeM: z
    .number()
    .min(altitudeRangeM.min)
    .max(altitudeRangeM.max)
    .optional(),
  values: settingValuesSchema,
  gases: z.array(gasSchema).max(maxGases),
  /** The red warnings that the diver accepted for this version. */
  accepted: z.array(z.string().max(300)).max(200),
  /** Marks the copy that keeps the losing gases of two rival edits, until the diver saves it. */
  conflictCopy: z.boolean().optional(),
  lastPushedAt: instantSchema.nullable(),
});

export type Profile = z.infer<typeof profileSchema>;

/** What a push needs of a profile, saved or still in the editor. */
export type PushableProfile = ProfileContent &
  Pick<Profile, 'id' | 'name' | 'autoName' | 'accepted'>;

/** The part of a profile that the checks and the computer see. */
export type ProfileContent = Pick<
  Profile,
  'values' | 'gases' | 'plannedDepthM' | 'altitudeM'
>;

/** A profile as a link carries it, and as the editor opens it. */
export type SharedProfile = ProfileContent & {
  /** Null where the name follows the gases. */
  name: string | null;
};
