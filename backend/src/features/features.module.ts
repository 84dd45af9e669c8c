import { Module } from '@nestjs/common';
import { VendorsModule } from '../vendors/vendors.module';
import { FeaturesController } from './features.controller';

@Module({ imports: [VendorsModule], controllers: [FeaturesController] })
export class FeaturesModule {}
