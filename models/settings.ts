import {z} from 'zod';

export const settingValueSchema = z.union([
  z.number(),
  z.string().max(200),
  z.boolean(),
]);
export type SettingValue = z.infer<typeof settingValueSchema>;

/** A flat map, always metric. */
export const settingValuesSchema = z.record(
  z.string().max(100),
  settingValueSchema,
);
export type SettingValues = z.infer<typeof settingValuesSchema>;

export type SettingsStatus = 'synced' | 'pending' | 'sending' | 'failed';
