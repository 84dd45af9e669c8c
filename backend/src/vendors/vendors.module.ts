import { Module } from '@nestjs/common';
import { IdTokens } from './id-tokens';
import { VendorAddresses } from './vendor-addresses';
import { VendorSettings } from './vendor-settings';

const providers = [VendorSettings, VendorAddresses, IdTokens];

/** What sign-in and purchases share. */
@Module({ providers, exports: providers })
export class VendorsModule {}
