import * as z from 'zod';
import { LIMITS } from '../limits';
import { characterCount } from '../text';
import { instantField } from './fields';

const EMAIL_MESSAGE = 'Enter an e-mail address, such as name@example.com.';
export const emailField = z
  .string(EMAIL_MESSAGE)
  .trim()
  .normalize('NFC')
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .regex(/^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u, EMAIL_MESSAGE);

// Keyboards differ in how they spell an accented letter, so both spellings must hash alike.
const passwordText = z
  .string('Enter your password.')
  .normalize('NFC')
  .refine(
    password => new TextEncoder().encode(password).length <= LIMITS.passwordMaxBytes,
    `Use a password of at most ${LIMITS.passwordMaxBytes} bytes.`,
  );
export const passwordField = passwordText.min(1, 'Enter your password.');
export const newPasswordField = passwordText.refine(
  password => characterCount(password) >= LIMITS.passwordMinCharacters,
  `Use at least ${LIMITS.passwordMinCharacters} characters.`,
);

export const registrationSchema = z.object({ email: emailField, password: newPasswordField });
export const credentialsSchema = z.object({ email: emailField, password: passwordField });
export type Credentials = z.infer<typeof credentialsSchema>;

export const identitySignInSchema = z.object({
  provider: z.enum(['apple', 'google']),
  identityToken: z.string('Send the identity token.').min(1, 'Send the identity token.'),
  /** Apple: the value whose SHA-256 is in the token. */
  nonce: z.string().max(200).optional(),
  /** Apple: exchanged for the token that is revoked when the account is deleted. */
  authorizationCode: z.string().max(2000).optional(),
});
export type IdentitySignIn = z.infer<typeof identitySignInSchema>;

export const signInSchema = z.discriminatedUnion(
  'provider',
  [
    credentialsSchema.extend({ provider: z.literal('password') }),
    identitySignInSchema,
    z.object({ provider: z.literal('share'), shareToken: z.string('Send the share token.') }),
  ],
  'The provider is one of password, apple, google and share.',
);
export type SignInRequest = z.infer<typeof signInSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordField,
  newPassword: newPasswordField,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  createdAt: instantField,
  premiumUntil: instantField.nullable(),
  premiumProductId: z.string().nullable(),
  provider: z.enum(['password', 'apple', 'google']),
});
export type User = z.infer<typeof userSchema>;

/** A viewer's session has no user. */
export const sessionSchema = z.object({ token: z.string(), user: userSchema.optional() });
export type SessionGrant = z.infer<typeof sessionSchema>;

/** `GET /features`: what this server's operator has set up. */
export const featuresSchema = z.object({
  billing: z.enum(['store', 'local']),
  appleSignIn: z.boolean(),
  /** The web client id that Google issues identity tokens for; null when it isn't set up. */
  googleClientId: z.string().nullable(),
});
export type Features = z.infer<typeof featuresSchema>;
