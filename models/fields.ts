import {z} from 'zod';

export const idSchema = z.uuid();
export const instantSchema = z.iso.datetime();

/** What every synced record has. */
export const recordFields = {
  id: idSchema,
  ownerId: z.string().min(1).max(64),
  updatedAt: instantSchema,
};

/**
 * An object that keeps the fields of later versions, so that an edit on an older
 * phone doesn't erase them. Its type names only the known ones.
 */
export const extensibleObject = <Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape> => z.looseObject(shape) as z.ZodObject<Shape>;

export const stampsSchema = z.record(z.string().max(200), z.int().min(0));
