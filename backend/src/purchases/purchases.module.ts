import { Module } from '@nestjs/common';
import { FeaturesModule } from '../features/features.module';
import { VendorsModule } from '../vendors/vendors.module';
import { AppStore } from './apple/app-store';
import { PlayApi } from './google/play-api';
import { PlayNotifications } from './google/play-notifications';
import { PlayStore } from './google/play-store';
import { PurchasesController } from './purchases.controller';
import { PurchasesService } from './purchases.service';
import { StoreNotificationsController } from './store-notifications.controller';

@Module({
  imports: [VendorsModule, FeaturesModule],
  controllers: [PurchasesController, StoreNotificationsController],
  providers: [PurchasesService, AppStore, PlayApi, PlayStore, PlayNotifications],
  exports: [PurchasesService],
})
export class PurchasesModule {}
