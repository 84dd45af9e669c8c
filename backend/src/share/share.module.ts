import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module';
import { AppLinksController } from './app-links.controller';
import { AppLinksSettings } from './app-links.settings';
import { ShareController } from './share.controller';
import { ShareService } from './share.service';

@Module({
  imports: [AccessModule],
  controllers: [ShareController, AppLinksController],
  providers: [ShareService, AppLinksSettings],
})
export class ShareModule {}
