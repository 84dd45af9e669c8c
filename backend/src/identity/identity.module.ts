import { Module } from '@nestjs/common';
import { VendorsModule } from '../vendors/vendors.module';
import { AppleGrants } from './apple-grants';
import { IdentityService } from './identity.service';

@Module({
  imports: [VendorsModule],
  providers: [IdentityService, AppleGrants],
  exports: [IdentityService],
})
export class IdentityModule {}
