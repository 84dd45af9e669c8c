import { emailField } from '@countdown/core';
import { randomBytes } from 'node:crypto';
import { PasswordsService } from '../accounts/passwords.service';
import { OperatorError } from '../operator-error';
import type { Command } from './command';

/** The password is made here, because one typed as an argument would stay in the shell's history. */
export const resetPassword: Command = {
  parameters: ['EMAIL'],
  summary: 'Gives the account a new random password, and ends its sessions',
  async run(app, typed) {
    const passwords = app.get(PasswordsService);
    const { data: email } = emailField.safeParse(typed);
    const identity = email && (await passwords.find(email));
    if (!identity) {
      throw new OperatorError(`No account signs in with ${typed} and a password.`);
    }
    const password = randomBytes(12).toString('base64url');
    await passwords.replace(identity.userId, password);
    return `New password for ${email}: ${password}\nIts sessions have ended. The owner can change it in Settings.`;
  },
};
