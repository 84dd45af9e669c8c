import type { Credentials, PasswordChange } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database, isDuplicate } from '../database/database';
import { invalidInput, Refusal, unauthorized } from '../http/refusal';
import type { Identity } from '../generated/client';
import { PasswordHasher } from './password-hasher';

const EMAIL_TAKEN = 'An account with this e-mail address already exists.';

/** Accounts that sign in with an e-mail address and a password. */
@Injectable()
export class PasswordsService {
  constructor(
    private readonly db: Database,
    private readonly hasher: PasswordHasher,
    private readonly clock: Clock,
  ) {}

  /** Returns the new account's id. */
  async register({ email, password }: Credentials): Promise<string> {
    const passwordHash = await this.hasher.hash(password);
    const identity = { create: { provider: 'password', subject: email, passwordHash } } as const;
    try {
      return (
        await this.db.user.create({ data: { email, createdAt: this.clock.date(), identity } })
      ).id;
    } catch (error) {
      throw isDuplicate(error)
        ? new Refusal(409, 'email_taken', EMAIL_TAKEN, { fields: { email: EMAIL_TAKEN } })
        : error;
    }
  }

  find(email: string): Promise<Identity | null> {
    return this.db.identity.findUnique({
      where: { provider_subject: { provider: 'password', subject: email } },
    });
  }

  /** Returns the account's id. */
  async signIn({ email, password }: Credentials): Promise<string> {
    const identity = await this.find(email);
    const matches = await this.hasher.matches(password, identity?.passwordHash);
    if (!identity || !matches) {
      throw unauthorized('The e-mail address or the password is wrong.');
    }
    return identity.userId;
  }

  /** A wrong password is a 400 here, because a 401 would sign the person out. */
  async change(userId: string, sessionId: string, change: PasswordChange): Promise<void> {
    const identity = await this.db.identity.findUnique({ where: { userId } });
    if (!identity?.passwordHash) {
      throw invalidInput({
        currentPassword: 'This account signs in with Apple or Google, and has no password.',
      });
    }
    if (!(await this.hasher.matches(change.currentPassword, identity.passwordHash))) {
      throw invalidInput({ currentPassword: 'This is not your current password.' });
    }
    await this.replace(userId, change.newPassword, [sessionId]);
  }

  /** Ends the account's other sessions too. */
  async replace(userId: string, password: string, keptSessionIds: string[] = []): Promise<void> {
    const passwordHash = await this.hasher.hash(password);
    await this.db.$transaction([
      this.db.identity.update({ where: { userId }, data: { passwordHash } }),
      this.db.session.deleteMany({ where: { userId, id: { notIn: keptSessionIds } } }),
    ]);
  }
}
