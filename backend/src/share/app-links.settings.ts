import * as z from 'zod';
import { settingsFrom } from '../settings/settings-from';

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;
const APP_ID = 'com.vacationcountdown.app';

export class AppLinksSettings extends settingsFrom(
  z.object({
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'Use the ten-character team id.')
      .optional(),
    APPLE_BUNDLE_ID: z.string().default(APP_ID),
    ANDROID_PACKAGE: z.string().default(APP_ID),
    ANDROID_CERT_SHA256: z
      .string()
      .toUpperCase()
      .transform(list => list.split(/\s*,\s*/))
      .refine(
        list => list.every(fingerprint => FINGERPRINT.test(fingerprint)),
        'Use SHA-256 fingerprints as keytool prints them (AB:CD:...), separated by commas.',
      )
      .optional(),
  }),
) {}
