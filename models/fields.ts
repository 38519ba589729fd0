import {z} from 'zod';

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();

/** What every synced record has. */
export const recordFields = {
  id: idSchema,
  ownerId: z.string().min(1).max(64),
  updatedAt: instantSchema,
};
