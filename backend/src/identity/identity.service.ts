import type { IdentitySignIn } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { hash } from 'node:crypto';
import { Clock } from '../clock/clock';
import { Database, isDuplicate } from '../database/database';
import { invalidInput, unauthorized } from '../http/refusal';
import { type IdClaims, IdTokens, type Vendor } from '../vendors/id-tokens';
import { VendorSettings } from '../vendors/vendor-settings';
import { AppleGrants } from './apple-grants';

/** Apple's token holds only a hash of the nonce, so a token that leaks cannot sign in alone. */
const hasNonce = (claims: IdClaims, nonce: string | undefined): boolean =>
  claims.nonce === (nonce === undefined ? undefined : hash('sha256', nonce));

/** Accounts are found by the provider's subject alone: an address never joins two of them. */
@Injectable()
export class IdentityService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly settings: VendorSettings,
    private readonly tokens: IdTokens,
    private readonly appleGrants: AppleGrants,
  ) {}

  /** Returns the account's id. */
  async signIn(request: IdentitySignIn): Promise<string> {
    const { provider, identityToken, nonce, authorizationCode } = request;
    const claims = await this.tokens.verify(provider, identityToken, this.audienceOf(provider));
    if (!claims || (provider === 'apple' && !hasNonce(claims, nonce))) {
      throw unauthorized('That sign-in could not be confirmed. Try again.');
    }
    const appleRefreshToken =
      provider === 'apple' && authorizationCode
        ? await this.appleGrants.refreshTokenFor(claims.subject, authorizationCode)
        : undefined;

    const save = (): Promise<string> => this.save(provider, claims, appleRefreshToken);
    // A double tap can make the account between the look-up and the insert.
    return save().catch(error => (isDuplicate(error) ? save() : Promise.reject(error)));
  }

  /** Called just before the account is deleted, outside any transaction. */
  async forget(userId: string): Promise<void> {
    const identity = await this.db.identity.findUnique({ where: { userId } });
    if (identity?.appleRefreshToken) {
      await this.appleGrants.revoke(identity.appleRefreshToken);
    }
  }

  private audienceOf(provider: Vendor): string {
    const { APPLE_KEY_FILE, APPLE_BUNDLE_ID, GOOGLE_CLIENT_ID } = this.settings;
    const audience = provider === 'apple' ? APPLE_KEY_FILE && APPLE_BUNDLE_ID : GOOGLE_CLIENT_ID;
    if (!audience) {
      throw invalidInput({ provider: `This server is not set up for ${provider} sign-in.` });
    }
    return audience;
  }

  private async save(
    provider: Vendor,
    { subject, verifiedEmail: email }: IdClaims,
    appleRefreshToken: string | undefined,
  ): Promise<string> {
    const { userId } = await this.db.identity.upsert({
      where: { provider_subject: { provider, subject } },
      create: {
        provider,
        subject,
        appleRefreshToken,
        user: { create: { email, createdAt: this.clock.date() } },
      },
      update: { appleRefreshToken, user: { update: { email } } },
    });
    return userId;
  }
}
