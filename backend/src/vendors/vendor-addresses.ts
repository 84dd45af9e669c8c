import { Injectable } from '@nestjs/common';

/** Every address that the server calls at Apple and Google. Tests replace it; no setting can. */
@Injectable()
export class VendorAddresses {
  readonly appleKeys: string = 'https://appleid.apple.com/auth/keys';
  readonly appleToken: string = 'https://appleid.apple.com/auth/token';
  readonly appleRevoke: string = 'https://appleid.apple.com/auth/revoke';
  readonly googleKeys: string = 'https://www.googleapis.com/oauth2/v3/certs';
  readonly googleToken: string = 'https://oauth2.googleapis.com/token';
  readonly play: string = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
}
