import {z} from 'zod';

export const settingTextSchema = z.string().max(200);

export const settingValueSchema = z.union([
  z.number(),
  settingTextSchema,
  z.boolean(),
]);
export type SettingValue = z.infer<typeof settingValueSchema>;

/** A flat map, always metric. */
export const settingValuesSchema = z.record(
  z.string().max(100),
  settingValueSchema,
);
export type SettingValues = z.infer<typeof settingValuesSchema>;

/** As a computer reports them, with keys of any length. */
export const computerValuesSchema = z.record(z.string(), settingValueSchema);

export type SettingsStatus = 'synced' | 'pending' | 'sending' | 'failed';
