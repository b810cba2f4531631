import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const SHA256_FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an e-mail address'),
  SIGN_IN_SECRET: z
    .string('is required')
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  CREDENTIALS_KEY: z
    .string()
    .regex(/^[0-9a-f]{64}$/i, 'must be 64 hexadecimal digits')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https:// URL' })
    .transform((url) => new URL(url).origin)
    .optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAMID.bundleId')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(',').map((entry) => entry.trim().toUpperCase()))
    .refine(
      (entries) => entries.every((entry) => SHA256_FINGERPRINT.test(entry)),
      'must be SHA-256 fingerprints (AB:CD:...), separated by commas',
    )
    .default([]),
  CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
  AUTHORIZATION_RETURN_URL: z.url('must be a URL').default('peakward://connections'),
  DATA_REGION: z
    .string()
    .regex(/^[A-Z]{2}$/, 'must be a two-letter country code, or EU')
    .optional(),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number('must be a count').int().min(0).default(0),
  CLIENT_LIMIT_FACTOR: z.coerce.number('must be a count').int().min(1).default(1),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/**
 * @param {Record<string, string | undefined>} environment
 * @returns {import('./types.js').Config & {
 *   databaseUrl: string, smtpUrl: string, mailFrom: string, port: number, logLevel: string
 * }}
 * @throws {Error} With one line that names every invalid variable, and none of their values.
 */
export function parseConfig(environment) {
  // Container tools pass an unset variable as an empty one, and an empty PORT would be coerced to 0.
  const setEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(setEntries));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    signInSecret: data.SIGN_IN_SECRET,
    credentialsKey: data.CREDENTIALS_KEY ? Buffer.from(data.CREDENTIALS_KEY, 'hex') : null,
    publicUrl: data.PUBLIC_URL ?? null,
    appleAppId: data.APPLE_APP_ID ?? null,
    androidFingerprints: data.ANDROID_CERT_FINGERPRINTS,
    contactEmail: data.CONTACT_EMAIL ?? data.MAIL_FROM,
    authorizationReturnUrl: data.AUTHORIZATION_RETURN_URL,
    dataRegion: data.DATA_REGION ?? null,
    port: data.PORT,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    clientLimitFactor: data.CLIENT_LIMIT_FACTOR,
    logLevel: data.LOG_LEVEL,
  };
}
