import {z} from 'zod';

export const noReply = z.object({});

/** The body of every 4xx and 5xx. `error` is a `FailureCode`. */
export const refusalSchema = z.object({
  error: z.string(),
  detail: z.string().optional(),
});
