import {z} from 'zod';
import {extensibleObject} from './fields';

export const gasRoles = ['bottom', 'deco', 'diluent', 'bailout'] as const;
export type GasRole = (typeof gasRoles)[number];

/** Whole percents. */
export const o2Range = {min: 5, max: 100} as const;
export const heRange = {min: 0, max: 95} as const;

export type Mix = {o2: number; he: number};

const wholeWithin = (value: number, range: {min: number; max: number}) =>
  Number.isInteger(value) && value >= range.min && value <= range.max;

export type MixFault = 'o2' | 'he' | 'sum';

export const mixFault = ({o2, he}: Mix): MixFault | null => {
  if (!wholeWithin(o2, o2Range)) {
    return 'o2';
  }
  if (!wholeWithin(he, heRange)) {
    return 'he';
  }
  return o2 + he > 100 ? 'sum' : null;
};

export const gasFieldsSchema = extensibleObject({
  o2: z.number(),
  he: z.number(),
  role: z.enum(gasRoles),
  /** A switch depth that the diver chose. The MOD itself is always derived. */
  modLimitM: z.number().min(0).max(1000).optional(),
  /** What the analyser showed, to 0.1%. `o2` is the whole percent that a computer takes. */
  analysedO2: z.number().min(o2Range.min).max(o2Range.max).optional(),
  analysedOn: z.iso.date().optional(),
});

export const gasSchema = gasFieldsSchema.refine(
  gas => mixFault(gas) === null,
  'impossible gas mix',
);

export type Gas = z.infer<typeof gasSchema>;
