import { sharedViewSchema, type ShareLink, shareLinkSchema } from '@countdown/core';
import { Controller, Delete, Get, Param, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { GuardedTrip, Public, type TripStamp } from '../access/access';
import { SessionsService } from '../access/sessions.service';
import { Replies } from '../http/openapi';
import { ReplyCache } from '../http/reply-cache';
import { ShareService } from './share.service';

@Controller()
export class ShareController {
  constructor(
    private readonly links: ShareService,
    private readonly sessions: SessionsService,
    private readonly cache: ReplyCache,
  ) {}

  @Get('trips/:tripId/share')
  @Replies(200, shareLinkSchema)
  find(@GuardedTrip() trip: TripStamp): Promise<ShareLink> {
    return this.links.find(trip.id);
  }

  @Post('trips/:tripId/share')
  @Replies(201, shareLinkSchema)
  share(@GuardedTrip() trip: TripStamp): Promise<ShareLink> {
    return this.links.share(trip.id);
  }

  @Delete('trips/:tripId/share')
  @Replies(204)
  revoke(@GuardedTrip() trip: TripStamp): Promise<void> {
    return this.links.revoke(trip.id);
  }

  @Get('share/:token')
  @Public()
  @Replies(200, sharedViewSchema)
  async readAsViewer(@Param('token') token: string, @Res() response: Response): Promise<void> {
    const { id, version } = (await this.sessions.activeLink(token)).trip;
    return this.cache.send(response, `shared ${id}`, version, () => this.links.readAsViewer(id));
  }
}
