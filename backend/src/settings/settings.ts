import { resolve } from 'node:path';
import * as z from 'zod';
import { settingsFrom } from './settings-from';

const SECRET_MIN_LENGTH = 16;

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'Use an address that starts with http:// or https://.',
  abort: true,
});

const PROXY_WORDS = new Map(Object.entries({ off: 0, false: 0, on: 1, true: 1 }));
const proxyList = z.array(
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])]),
);

/** How many proxies stand in front, or their addresses. Never "all": a caller could name itself. */
const trustedProxies = z
  .string()
  .toLowerCase()
  .transform(
    text => PROXY_WORDS.get(text) ?? (/^\d+$/.test(text) ? Number(text) : text.split(/\s*,\s*/)),
  )
  .refine(
    proxies => typeof proxies === 'number' || proxyList.safeParse(proxies).success,
    'Use the number of proxies in front of the server, or their addresses, separated by commas.',
  );

const schema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3001),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('.data')
      .transform(folder => resolve(folder)),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'Use an address that starts with postgresql://.')
      .optional(),
    JWT_SECRET: z
      .string()
      .min(SECRET_MIN_LENGTH, `Use at least ${SECRET_MIN_LENGTH} random characters.`)
      .optional(),
    PUBLIC_URL: webAddress
      .refine(url => new URL(url).pathname === '/', 'Use an address with no path.')
      .transform(url => new URL(url).origin)
      .optional(),
    TRUST_PROXY: trustedProxies.default(0),
    BILLING: z.enum(['store', 'local'], 'Use store or local.').default('store'),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(1200),
    MODEL_URL: webAddress.optional(),
    MODEL_NAME: z.string().optional(),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], 'Use info, warn, error or silent.')
      .default('warn'),
  })
  .refine(settings => !settings.DATABASE_URL || settings.JWT_SECRET, {
    path: ['JWT_SECRET'],
    error: 'Required with DATABASE_URL. Make one with: openssl rand -base64 32',
  });

export class Settings extends settingsFrom(schema) {}
