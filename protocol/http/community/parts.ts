import {z} from 'zod';
import {communityLimits, reportReasons} from '../../../models';
import {idSchema} from '../../../models/fields';

export const byId = z.object({id: idSchema});

export const pageLimit = z.coerce
  .number<number>()
  .int()
  .min(1)
  .max(communityLimits.largestPage)
  .default(communityLimits.pageSize);

/** For lists in the order of writing: the cursor is the last row's number. */
export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'is no cursor of this list')
    .optional(),
  limit: pageLimit,
});

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString>}> =>
  z.object({items: z.array(item), next: z.string().nullable()});

export const reportRoute = {
  method: 'POST',
  access: 'user',
  body: z.object({reason: z.enum(reportReasons)}),
  /** A repeated report doesn't count, nor does one about oneself. */
  reply: z.object({counted: z.boolean()}),
  perMinute: 30,
} as const;
