import { z, type ZodType } from 'zod';
import { NOMADS_SETTINGS } from './forecast/gfs/gfsClient';

const MIN_SECRET_LENGTH = 32;

function createListSchema(itemSchema: ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

const storeUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

/** `.env.example` describes each variable. */
const settingsSchema = z
  .object({
    // Not z.url(), which refuses the socket form postgresql://user@/name?host=/directory.
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
    PUBLIC_URL: z
      .string()
      .regex(/^https:\/\/[\w.-]+(:\d+)?\/?$/, 'must be an https:// origin with no path')
      .overwrite((url) => url.replace(/\/$/, '')),
    SERVER_SECRET: z
      .string()
      .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
    LINK_SIGNING_KEYS: createListSchema(
      z.string().regex(/^[A-Za-z\d+/]{43}=$/, 'must list keys of 32 bytes in base64'),
    ),
    PACKS_DIRECTORY: z.string(),
    MEDIA_DIRECTORY: z.string(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
    OPERATOR_NAME: z.string(),
    OPERATOR_EMAIL: z.email('must be an e-mail address'),

    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be a number from 0 to 65535')
      .int()
      .min(0)
      .max(65_535)
      .default(8080),
    TRUSTED_PROXIES: createListSchema(
      z.union(
        [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
        'must list IP addresses or CIDR ranges',
      ),
    ).default(['127.0.0.1', '::1']),

    TWILIO_ACCOUNT_SID: z.string().optional(),
    TWILIO_AUTH_TOKEN: z.string().optional(),
    TWILIO_FROM: z.string().optional(),
    TWILIO_API_URL: z.url('must be a URL').default('https://api.twilio.com'),
    SMS_PREFIXES: createListSchema(
      z.string().regex(/^\+\d+$/, 'must list prefixes such as +64'),
    ).optional(),

    APP_STORE_URL: storeUrlSchema.optional(),
    PLAY_STORE_URL: storeUrlSchema.optional(),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters or digits')
      .optional(),
    ANDROID_CERT_FINGERPRINTS: createListSchema(
      z
        .string()
        .toUpperCase()
        .regex(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, 'must list SHA-256 fingerprints, with colons'),
    ).optional(),

    GFS_ATMOSPHERE_URL: z.url('must be a URL').default(NOMADS_SETTINGS.atmosphereUrlTemplate),
    GFS_WAVE_URL: z.url('must be a URL').default(NOMADS_SETTINGS.waveUrlTemplate),
  })
  .refine(
    ({ TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN, TWILIO_FROM }) => {
      const values = [TWILIO_ACCOUNT_SID, TWILIO_AUTH_TOKEN, TWILIO_FROM];
      return values.every(Boolean) || !values.some(Boolean);
    },
    {
      path: ['TWILIO_ACCOUNT_SID'],
      error: 'must be set together with TWILIO_AUTH_TOKEN and TWILIO_FROM',
    },
  );

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. The error names every invalid variable, and no value. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in variables ? message : 'is not set'}`;
  });
  throw new Error(`${problems.join('; ')}. See .env.example.`);
}
