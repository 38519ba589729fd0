import {z} from 'zod';

const whole = z.coerce.number().int().min(0);
const months = whole.min(1).max(1200);
const text = z.string().optional();

const fingerprint = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be 32 bytes, as AB:CD:…');

const settingsSchema = z.object({
  PORT: whole.max(65_535).default(4000),
  HOST: z.string().default('localhost'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}).optional(),
  PUBLIC_URL: z.url({protocol: /^https?$/}).optional(),
  WEB_DIR: text,
  PROXY_HOPS: whole.default(0),
  REQUESTS_PER_MINUTE: whole.default(3000),
  MAX_SOCKETS: whole.min(1).default(20_000),
  SOCKETS_PER_ADDRESS: whole.min(1).default(100),
  DISK_RESERVE_MB: whole.min(128).default(256),
  ACCOUNT_DATA_MB: whole.min(1).default(1024),
  ACCOUNT_PHOTOS_MB: whole.min(1).default(102_400),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  MAKER_TOKEN: z.string().min(24).optional(),
  APPLE_TEAM_ID: text,
  APPLE_BUNDLE_ID: text,
  APPLE_KEY_ID: text,
  APPLE_PRIVATE_KEY: text,
  ANDROID_PACKAGE: text,
  ANDROID_CERT_SHA256: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(fingerprint))
    .default([]),
  WARRANTY_MONTHS: months.default(24),
  EXTENDED_WARRANTY_MONTHS: months.default(36),
});

export type Settings = z.infer<typeof settingsSchema>;

/** From environment variables. An empty one counts as unset. */
export const readSettings = (
  environment: Record<string, string | undefined>,
): Settings => {
  const parsed = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
  );
  if (!parsed.success) {
    throw new Error(`A setting is wrong.\n${z.prettifyError(parsed.error)}`);
  }
  return parsed.data;
};
