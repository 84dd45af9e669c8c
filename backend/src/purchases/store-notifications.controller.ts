import { Body, Controller, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import { Public } from '../access/access';
import { Replies } from '../http/openapi';
import { AppStore } from './apple/app-store';
import { PlayNotifications } from './google/play-notifications';
import { AppleNotificationDto, PlayNotificationDto } from './purchases.dto';
import { PurchasesService } from './purchases.service';

/** The stores have no session: each proves itself with a signature. */
@Controller('purchases/notifications')
export class StoreNotificationsController {
  constructor(
    private readonly purchases: PurchasesService,
    private readonly appStore: AppStore,
    private readonly play: PlayNotifications,
  ) {}

  @Post('apple')
  @Public()
  @Replies(200)
  async fromApple(@Body() { signedPayload }: AppleNotificationDto): Promise<void> {
    await this.purchases.notified(await this.appStore.readNotification(signedPayload));
  }

  @Post('google')
  @Public()
  @Replies(200)
  async fromGoogle(@Req() request: Request, @Body() push: PlayNotificationDto): Promise<void> {
    await this.play.authenticate(request.headers.authorization);
    await this.purchases.notified(await this.play.read(push.message.data));
  }
}
