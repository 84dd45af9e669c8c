import { planSchema, type PlanSlot, planSlotSchema } from '@countdown/core';
import { Body, Controller, Get, Patch, Res } from '@nestjs/common';
import type { Response } from 'express';
import { GuardedTrip, type TripStamp } from '../access/access';
import { Replies } from '../http/openapi';
import { ReplyCache } from '../http/reply-cache';
import { IdParam } from '../http/validation';
import { SlotEditDto } from './plan.dto';
import { PlanService } from './plan.service';

@Controller('trips/:tripId')
export class PlanController {
  constructor(
    private readonly plans: PlanService,
    private readonly cache: ReplyCache,
  ) {}

  @Get('plan')
  @Replies(200, planSchema)
  read(@GuardedTrip() { id, version }: TripStamp, @Res() response: Response): Promise<void> {
    return this.cache.send(response, `plan ${id}`, version, () => this.plans.read(id));
  }

  @Patch('slots/:slotId')
  @Replies(200, planSlotSchema)
  editSlot(
    @GuardedTrip() trip: TripStamp,
    @IdParam('slotId', 'slot') slotId: string,
    @Body() edit: SlotEditDto,
  ): Promise<PlanSlot> {
    return this.plans.editSlot(trip.id, slotId, edit);
  }
}
