import { type Features, featuresSchema } from '@countdown/core';
import { Controller, Get } from '@nestjs/common';
import { Public } from '../access/access';
import { Replies } from '../http/openapi';
import { Settings } from '../settings/settings';
import { VendorSettings } from '../vendors/vendor-settings';

@Controller('features')
export class FeaturesController {
  constructor(
    private readonly settings: Settings,
    private readonly vendors: VendorSettings,
  ) {}

  @Get()
  @Public()
  @Replies(200, featuresSchema)
  describe(): Features {
    return {
      billing: this.settings.BILLING,
      appleSignIn: this.vendors.APPLE_KEY_FILE !== undefined,
      googleClientId: this.vendors.GOOGLE_CLIENT_ID ?? null,
    };
  }
}
