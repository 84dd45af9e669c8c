import { MINUTE_MS, SECOND_MS } from '@countdown/core';
import { Injectable, Logger } from '@nestjs/common';
import * as z from 'zod';
import { Clock } from '../../clock/clock';
import { unavailable } from '../../http/refusal';
import { VendorAddresses } from '../../vendors/vendor-addresses';
import { callVendor, loadJose, postForm } from '../../vendors/vendor-call';
import { VendorSettings } from '../../vendors/vendor-settings';
import { storeNotSetUp } from '../refusals';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFE_SECONDS = 600;
/** Play's answers to a token that is malformed, another app's, or long expired. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const accessSchema = z.object({ access_token: z.string(), expires_in: z.number() });

type ServiceAccount = NonNullable<VendorSettings['PLAY_KEY_FILE']>;

/** The Play Developer API, called as the operator's service account. */
@Injectable()
export class PlayApi {
  private readonly logger = new Logger(PlayApi.name);
  private access?: { token: string; untilMs: number };

  constructor(
    private readonly settings: VendorSettings,
    private readonly addresses: VendorAddresses,
    private readonly clock: Clock,
  ) {}

  /** Reads `purchases/{kind}/tokens/{token}`. Null if Play does not know the token. */
  async purchase<T>(kind: string, token: string, schema: z.ZodType<T>): Promise<T | null> {
    const { ANDROID_PACKAGE, PLAY_KEY_FILE } = this.settings;
    if (!PLAY_KEY_FILE) {
      throw storeNotSetUp('Google Play');
    }
    // Anything else could change the path, and give one purchase a second spelling.
    if (!/^\w[\w.-]{0,1999}$/.test(token)) {
      return null;
    }
    try {
      const url = `${this.addresses.play}/applications/${ANDROID_PACKAGE}/purchases/${kind}/tokens/${token}`;
      const response = await callVendor(url, {
        headers: { Authorization: `Bearer ${await this.accessToken(PLAY_KEY_FILE)}` },
      });
      const body = await response.text();
      // A package that Play does not know is the operator's fault, not the receipt's.
      if (
        UNKNOWN_TOKEN_STATUSES.includes(response.status) &&
        !body.includes('applicationNotFound')
      ) {
        return null;
      }
      if (!response.ok) {
        throw new Error(`${response.status} ${body}`);
      }
      return schema.parse(JSON.parse(body));
    } catch (error) {
      this.access = undefined;
      this.logger.warn(`Cannot check a purchase with Google Play: ${error}`);
      throw unavailable('Google Play is not answering. Your purchase is safe: try again later.');
    }
  }

  private async accessToken(account: ServiceAccount): Promise<string> {
    const now = this.clock.now();
    if (this.access && now < this.access.untilMs) {
      return this.access.token;
    }
    const { SignJWT } = await loadJose();
    const iat = Math.floor(now / SECOND_MS);
    const claims = { iss: account.client_email, aud: this.addresses.googleToken, scope: SCOPE };
    const assertion = await new SignJWT({ ...claims, iat, exp: iat + ASSERTION_LIFE_SECONDS })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .sign(account.private_key);
    const response = await postForm(this.addresses.googleToken, {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const { access_token: token, expires_in: seconds } = accessSchema.parse(await response.json());
    this.access = { token, untilMs: now + seconds * SECOND_MS - MINUTE_MS };
    return token;
  }
}
