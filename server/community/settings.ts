import {z} from 'zod';

const months = z.coerce.number().int().min(1).max(1200);

/** The community's environment variables, as a zod shape. */
export const communitySettings = {
  WARRANTY_MONTHS: months.default(24),
  EXTENDED_WARRANTY_MONTHS: months.default(36),
};
