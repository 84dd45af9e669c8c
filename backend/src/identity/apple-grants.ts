import { SECOND_MS } from '@countdown/core';
import { Injectable, Logger } from '@nestjs/common';
import * as z from 'zod';
import { Clock } from '../clock/clock';
import { APPLE_ISSUER } from '../vendors/id-tokens';
import { VendorAddresses } from '../vendors/vendor-addresses';
import { loadJose, postForm } from '../vendors/vendor-call';
import { VendorSettings } from '../vendors/vendor-settings';

const SECRET_LIFE_SECONDS = 300;
const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/**
 * Apple asks that deleting an account revokes its grant, which takes a refresh token. An outage at
 * Apple is logged, and stops neither a sign-in nor a deletion.
 */
@Injectable()
export class AppleGrants {
  private readonly logger = new Logger(AppleGrants.name);

  constructor(
    private readonly settings: VendorSettings,
    private readonly addresses: VendorAddresses,
    private readonly clock: Clock,
  ) {}

  async refreshTokenFor(subject: string, code: string): Promise<string | undefined> {
    try {
      const form = { ...(await this.client()), grant_type: 'authorization_code', code };
      const response = await postForm(this.addresses.appleToken, form);
      const grant = grantSchema.parse(await response.json());
      const { decodeJwt } = await loadJose();
      return decodeJwt(grant.id_token).sub === subject ? grant.refresh_token : undefined;
    } catch (error) {
      this.logger.warn(`Cannot exchange an authorisation code: ${error}`);
      return undefined;
    }
  }

  async revoke(token: string): Promise<void> {
    try {
      const form = { ...(await this.client()), token, token_type_hint: 'refresh_token' };
      await postForm(this.addresses.appleRevoke, form);
    } catch (error) {
      this.logger.warn(`Cannot revoke a deleted account's grant: ${error}`);
    }
  }

  private async client(): Promise<{ client_id: string; client_secret: string }> {
    const { APPLE_BUNDLE_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_KEY_FILE } = this.settings;
    if (!APPLE_KEY_FILE) {
      throw new Error('Apple sign-in is not set up.');
    }
    const { SignJWT } = await loadJose();
    const iat = Math.floor(this.clock.now() / SECOND_MS);
    const claims = { iss: APPLE_TEAM_ID, sub: APPLE_BUNDLE_ID, aud: APPLE_ISSUER };
    const secret = await new SignJWT({ ...claims, iat, exp: iat + SECRET_LIFE_SECONDS })
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .sign(APPLE_KEY_FILE);
    return { client_id: APPLE_BUNDLE_ID, client_secret: secret };
  }
}
