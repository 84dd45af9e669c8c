import { Injectable, Logger } from '@nestjs/common';
import type { JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { Clock } from '../clock/clock';
import { unavailable } from '../http/refusal';
import { VendorAddresses } from './vendor-addresses';
import { loadJose, VENDOR_WAIT_MS } from './vendor-call';

export const APPLE_ISSUER = 'https://appleid.apple.com';
const CLOCK_TOLERANCE_SECONDS = 60;

const VENDORS = {
  apple: { name: 'Apple', issuer: [APPLE_ISSUER], keys: 'appleKeys' },
  google: {
    name: 'Google',
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    keys: 'googleKeys',
  },
} as const;
export type Vendor = keyof typeof VENDORS;

const claimsSchema = z
  .object({
    sub: z.string().min(1),
    nonce: z.string().optional(),
    email: z.string().optional(),
    // Apple sends it as a boolean or as text.
    email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
  })
  .transform(({ sub, nonce, email, email_verified }) => ({
    subject: sub,
    nonce,
    verifiedEmail: email_verified ? email?.toLowerCase() : undefined,
  }));
export type IdClaims = z.infer<typeof claimsSchema>;

/** Checks OpenID tokens against the keys that Apple and Google publish. */
@Injectable()
export class IdTokens {
  private readonly logger = new Logger(IdTokens.name);
  private readonly keySets: Partial<Record<Vendor, JWTVerifyGetKey>> = {};

  constructor(
    private readonly addresses: VendorAddresses,
    private readonly clock: Clock,
  ) {}

  /** Null if the token is forged, expired or meant for someone else. */
  async verify(vendor: Vendor, token: string, audience: string): Promise<IdClaims | null> {
    const { jwtVerify, errors } = await loadJose();
    try {
      const { payload } = await jwtVerify(token, await this.keysOf(vendor), {
        algorithms: ['RS256'],
        issuer: [...VENDORS[vendor].issuer],
        audience,
        requiredClaims: ['exp'],
        currentDate: this.clock.date(),
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return claimsSchema.safeParse(payload).data ?? null;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return null;
      }
      throw error;
    }
  }

  private async keysOf(vendor: Vendor): Promise<JWTVerifyGetKey> {
    const { createRemoteJWKSet, errors } = await loadJose();
    const { name, keys } = VENDORS[vendor];
    const keySet = (this.keySets[vendor] ??= createRemoteJWKSet(new URL(this.addresses[keys]), {
      timeoutDuration: VENDOR_WAIT_MS,
    }));
    return async (header, token) => {
      try {
        return await keySet(header, token);
      } catch (error) {
        if (
          error instanceof errors.JWKSNoMatchingKey ||
          error instanceof errors.JWKSMultipleMatchingKeys
        ) {
          throw error;
        }
        this.logger.warn(`Cannot fetch ${name}'s keys: ${error}`);
        throw unavailable(`${name} is not answering. Try again in a moment.`);
      }
    };
  }
}
