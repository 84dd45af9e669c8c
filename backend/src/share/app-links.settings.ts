import * as z from 'zod';
import { settingsFrom } from '../settings/settings-from';
import { appIdFields } from '../vendors/app-ids';

const FINGERPRINT = /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/;

export class AppLinksSettings extends settingsFrom(
  z.object({
    ...appIdFields,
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
