import * as z from 'zod';
import { textField } from './fields';

const INSTALL_MESSAGE = 'Send an install id of up to 100 letters, digits, dashes and underscores.';
export const installIdField = z
  .string(INSTALL_MESSAGE)
  .trim()
  .regex(/^[\w-]{1,100}$/, INSTALL_MESSAGE);

export const deviceSchema = z.object({
  /** Made by the app on its first start. */
  installId: installIdField,
  pushToken: textField(4096, 'Send the push token.'),
  platform: z.enum(['ios', 'android'], 'The platform is ios or android.'),
});
export type Device = z.infer<typeof deviceSchema>;
