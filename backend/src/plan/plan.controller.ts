import {
  type Generation,
  type Plan,
  planSchema,
  type PlanSlot,
  planSlotSchema,
} from '@countdown/core';
import { Body, Controller, Get, Patch, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { GuardedTrip, type TripStamp } from '../access/access';
import { AcceptsIdempotencyKey, IdempotencyKey } from '../allowance/idempotency';
import { Replies } from '../http/openapi';
import { ReplyCache } from '../http/reply-cache';
import { IdParam } from '../http/validation';
import { GenerationService } from './generation.service';
import { GenerationDto, SlotEditDto } from './plan.dto';
import { PlanService } from './plan.service';

@Controller('trips/:tripId')
export class PlanController {
  constructor(
    private readonly plans: PlanService,
    private readonly generations: GenerationService,
    private readonly cache: ReplyCache,
  ) {}

  @Get('plan')
  @Replies(200, planSchema)
  read(@GuardedTrip() { id, version }: TripStamp, @Res() response: Response): Promise<void> {
    return this.cache.send(response, `plan ${id}`, version, () => this.plans.read(id));
  }

  @Post('plan/generate')
  @AcceptsIdempotencyKey()
  @Replies(200, planSchema)
  async generate(
    @GuardedTrip() trip: TripStamp,
    @Body() generation: GenerationDto,
    @IdempotencyKey() key: string | null,
  ): Promise<Plan> {
    await this.generations.generate(trip.id, generation as Generation, key);
    return this.plans.read(trip.id);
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
