import { Controller, Get } from '@nestjs/common';
import { Public } from '../access/access';
import { notFound } from '../http/refusal';
import { AppLinksSettings } from './app-links.settings';

/** The files that let a phone open share links in the installed app. */
@Controller('.well-known')
export class AppLinksController {
  constructor(private readonly settings: AppLinksSettings) {}

  @Get('apple-app-site-association')
  @Public()
  apple(): object {
    const { APPLE_TEAM_ID, APPLE_BUNDLE_ID } = this.settings;
    if (!APPLE_TEAM_ID) {
      throw notFound('file');
    }
    const appIDs = [`${APPLE_TEAM_ID}.${APPLE_BUNDLE_ID}`];
    return { applinks: { details: [{ appIDs, components: [{ '/': '/s/*' }] }] } };
  }

  @Get('assetlinks.json')
  @Public()
  android(): object[] {
    const { ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = this.settings;
    if (!ANDROID_CERT_SHA256) {
      throw notFound('file');
    }
    const target = {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
}
