import * as z from 'zod';

const APP_ID = 'com.vacationcountdown.app';

/** The settings that name the phone app to Apple and Google. */
export const appIdFields = {
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'Use the ten-character team id.')
    .optional(),
  APPLE_BUNDLE_ID: z.string().default(APP_ID),
  ANDROID_PACKAGE: z.string().default(APP_ID),
};
