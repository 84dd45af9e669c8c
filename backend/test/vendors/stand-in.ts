// Apple's and Google's servers, on loopback, written from their public API references.
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { VendorAddresses } from '../../src/vendors/vendor-addresses';
import { type Api, useApi } from '../support/api';
import { temporaryFolder } from '../support/database';
import { opened, rsaKeys, signed } from './signing';

export const APP_ID = 'com.vacationcountdown.app';
export const GOOGLE_CLIENT_ID = 'web.apps.googleusercontent.com';
export const PUSH_ACCOUNT = 'push@project.iam.gserviceaccount.com';
const PLAY_ACCOUNT = 'play@project.iam.gserviceaccount.com';
const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };

type Reply = [status: number, body?: object];

class StandIn {
  /** Play's replies, by the path after `purchases/`. */
  readonly purchases = new Map<string, object>();
  readonly revoked: string[] = [];
  isDown = false;
  knowsApp = true;
  url = '';
  api!: Api;

  readonly keys = { apple: rsaKeys(), google: rsaKeys() };
  readonly playKeys = rsaKeys();
  readonly appleClientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  /** When each access token expires. */
  private readonly access = new Map<string, number>();

  private get seconds() {
    return Math.floor(this.api.clock.now() / 1000);
  }

  idToken(vendor: 'apple' | 'google', claims: object, key = this.keys[vendor].privateKey) {
    const usual = { iss: ISSUERS[vendor], iat: this.seconds, exp: this.seconds + 600 };
    return signed({ alg: 'RS256', kid: vendor }, { ...usual, ...claims }, key);
  }

  async answer(request: IncomingMessage): Promise<Reply> {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    const [, route, ...rest] = request.url!.split('/');
    if (this.isDown) {
      return [503];
    }
    switch (route) {
      case 'keys': {
        const jwk = this.keys[rest[0]].publicKey.export({ format: 'jwk' });
        return [200, { keys: [{ ...jwk, kid: rest[0], alg: 'RS256', use: 'sig' }] }];
      }
      case 'google-token':
        return this.grantAccess(form);
      case 'play':
        return this.readPurchase(request, rest.join('/'));
      default:
        return this.appleGrant(route, form);
    }
  }

  private grantAccess(form: Record<string, string>): Reply {
    const claims = opened(form.assertion, this.playKeys.publicKey);
    const isGood =
      form.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.iss === PLAY_ACCOUNT &&
      claims.aud === `${this.url}/google-token` &&
      claims.scope === 'https://www.googleapis.com/auth/androidpublisher' &&
      claims.exp > this.seconds &&
      claims.exp - claims.iat <= 3600;
    if (!isGood) {
      return [400, { error: 'invalid_grant' }];
    }
    const token = `access-${this.access.size}`;
    this.access.set(`Bearer ${token}`, this.seconds + 3599);
    return [200, { access_token: token, expires_in: 3599, token_type: 'Bearer' }];
  }

  private readPurchase({ headers }: IncomingMessage, path: string): Reply {
    if ((this.access.get(headers.authorization!) ?? 0) <= this.seconds) {
      return [401, { error: { code: 401, status: 'UNAUTHENTICATED' } }];
    }
    if (!this.knowsApp) {
      return [404, { error: { code: 404, errors: [{ reason: 'applicationNotFound' }] } }];
    }
    const purchase = this.purchases.get(path.replace(`applications/${APP_ID}/purchases/`, ''));
    return purchase ? [200, purchase] : [400, { error: { code: 400, message: 'Invalid Value' } }];
  }

  /** An authorisation code here is the subject that it was issued to. */
  private appleGrant(route: string, form: Record<string, string>): Reply {
    const secret = opened(form.client_secret, this.appleClientKeys.publicKey);
    const expected = { kid: 'KEY1234567', iss: 'TEAM123456', sub: APP_ID, aud: ISSUERS.apple };
    const isClient =
      form.client_id === APP_ID &&
      secret?.exp > this.seconds &&
      Object.entries(expected).every(([claim, value]) => secret[claim] === value);
    if (isClient && route === 'apple-token' && form.grant_type === 'authorization_code') {
      const id_token = this.idToken('apple', { sub: form.code, aud: APP_ID });
      return [200, { refresh_token: `refresh-${form.code}`, id_token }];
    }
    if (isClient && route === 'apple-revoke' && form.token_type_hint === 'refresh_token') {
      this.revoked.push(form.token);
      return [200];
    }
    return [400, { error: 'invalid_client' }];
  }
}

/** An API with Play and both sign-ins set up, whose every outside call goes to the stand-in. */
export function useApiWithVendors() {
  const vendors = new StandIn();
  const folder = temporaryFolder();
  const file = (name: string, content: string | Buffer) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
  const pem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });
  const server = createServer(async (request, response) => {
    const [status, body] = await vendors.answer(request);
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    vendors.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  });
  afterEach(() => {
    vendors.isDown = false;
    vendors.knowsApp = true;
  });
  afterAll(() => {
    server.close().closeAllConnections();
    rmSync(folder, { recursive: true });
  });

  const playKey = { client_email: PLAY_ACCOUNT, private_key: pem(vendors.playKeys) };
  vendors.api = useApi({
    settings: {
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_KEY_FILE: file('apple.p8', pem(vendors.appleClientKeys)),
      GOOGLE_CLIENT_ID,
      PLAY_KEY_FILE: file('play.json', JSON.stringify(playKey)),
      PLAY_PUSH_ACCOUNT: PUSH_ACCOUNT,
    },
    override: builder =>
      builder.overrideProvider(VendorAddresses).useValue({
        appleKeys: `${vendors.url}/keys/apple`,
        appleToken: `${vendors.url}/apple-token`,
        appleRevoke: `${vendors.url}/apple-revoke`,
        googleKeys: `${vendors.url}/keys/google`,
        googleToken: `${vendors.url}/google-token`,
        play: `${vendors.url}/play`,
      } satisfies VendorAddresses),
  });
  return { api: vendors.api, vendors };
}
