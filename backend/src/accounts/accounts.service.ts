import type { Credentials, SessionGrant, SignInRequest, User } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { SessionsService } from '../access/sessions.service';
import { Database } from '../database/database';
import { lockAccount } from '../database/locks';
import { IdentityService } from '../identity/identity.service';
import { PasswordsService } from './passwords.service';

@Injectable()
export class AccountsService {
  constructor(
    private readonly db: Database,
    private readonly sessions: SessionsService,
    private readonly passwords: PasswordsService,
    private readonly identities: IdentityService,
  ) {}

  async register(credentials: Credentials): Promise<SessionGrant> {
    return this.grant(await this.passwords.register(credentials));
  }

  async signIn(request: SignInRequest): Promise<SessionGrant> {
    switch (request.provider) {
      case 'password':
        return this.grant(await this.passwords.signIn(request));
      case 'share': {
        const link = await this.sessions.activeLink(request.shareToken.trim());
        return { token: await this.sessions.open({ shareLinkId: link.id }) };
      }
      default:
        return this.grant(await this.identities.signIn(request));
    }
  }

  async describe(id: string): Promise<User> {
    const { identity, ...user } = await this.db.user.findUniqueOrThrow({
      where: { id },
      include: { identity: { select: { provider: true } } },
    });
    return {
      id,
      email: user.email,
      createdAt: user.createdAt.toISOString(),
      premiumUntil: user.premiumUntil?.toISOString() ?? null,
      premiumProductId: user.premiumProductId,
      provider: identity?.provider ?? 'password',
    };
  }

  /** All else goes with the user's row. Purchases stay, tied to no one, to stop a replay. */
  async remove(userId: string): Promise<void> {
    await this.identities.forget(userId);
    await this.db.$transaction(async tx => {
      await lockAccount(tx, userId);
      await tx.purchase.updateMany({
        where: { userId },
        data: { userId: null, tripId: null, expiresAt: null },
      });
      await tx.user.delete({ where: { id: userId } });
    });
  }

  private async grant(userId: string): Promise<SessionGrant> {
    return { token: await this.sessions.open({ userId }), user: await this.describe(userId) };
  }
}
