import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import * as z from 'zod';
import { ROOT_DIR } from '../paths';
import { settingsFrom } from '../settings/settings-from';
import { appIdFields } from './app-ids';

const APPLE_ROOT_CA_G3 = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';

/** A path in the setting, and what `read` makes of that file in its place. */
const keyFile = <T>(expected: string, read: (text: string) => T): z.ZodType<T, string> =>
  z.string().transform((path, context) => {
    try {
      return read(readFileSync(resolve(ROOT_DIR, path), 'utf8'));
    } catch {
      // The cause could quote the key.
      context.addIssue(`Cannot read ${path} as ${expected}.`);
      return z.NEVER;
    }
  });

const serviceAccount = z.object({
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
});

const fields = z.object({
  ...appIdFields,
  APP_STORE_ENVIRONMENTS: z
    .string()
    .toLowerCase()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(z.enum(['production', 'sandbox'], 'Use production, sandbox or both.')))
    .optional(),
  APP_STORE_ROOT_SHA256: z
    .string()
    .overwrite(fingerprint => fingerprint.replace(/[\s:]/g, '').toUpperCase())
    .regex(/^[0-9A-F]{64}$/, 'Use a SHA-256 fingerprint, in hexadecimal.')
    .default(APPLE_ROOT_CA_G3),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: keyFile('a .p8 private key', createPrivateKey).optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  PLAY_KEY_FILE: keyFile("a service account's JSON key", text =>
    serviceAccount.parse(JSON.parse(text)),
  ).optional(),
  PLAY_PUSH_ACCOUNT: z.email('Use the e-mail address of a service account.').optional(),
});

type Name = keyof z.infer<typeof fields>;
const APPLE_SIGN_IN: Name[] = ['APPLE_KEY_ID', 'APPLE_KEY_FILE'];
// Without notifications, a refund would never reach the server.
const PLAY: Name[] = ['PLAY_KEY_FILE', 'PLAY_PUSH_ACCOUNT'];

const schema = fields.superRefine((settings, context) => {
  const together = (group: Name[], ...also: Name[]): void => {
    const given = group.find(name => settings[name]);
    for (const name of [...group, ...also].filter(needed => given && !settings[needed])) {
      context.addIssue({ code: 'custom', path: [name], message: `Required with ${given}.` });
    }
  };
  together(APPLE_SIGN_IN, 'APPLE_TEAM_ID');
  together(PLAY);
});

/** What the operator has set up with Apple and Google. All of it is optional. */
export class VendorSettings extends settingsFrom(schema) {}
