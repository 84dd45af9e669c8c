import { type Question, questionSchema } from '@countdown/core';
import { Body, Controller, Get, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { ForViewers, GuardedTrip, type TripStamp } from '../access/access';
import { AcceptsIdempotencyKey, IdempotencyKey } from '../allowance/idempotency';
import { Replies } from '../http/openapi';
import { ReplyCache } from '../http/reply-cache';
import { QuestionDto, ViewerQuestionDto } from './questions.dto';
import { QuestionsService } from './questions.service';

@Controller()
export class QuestionsController {
  constructor(
    private readonly questions: QuestionsService,
    private readonly cache: ReplyCache,
  ) {}

  @Get('trips/:tripId/questions')
  @Replies(200, questionSchema.array())
  list(@GuardedTrip() { id, version }: TripStamp, @Res() response: Response): Promise<void> {
    return this.cache.send(response, `questions ${id}`, version, () => this.questions.list(id));
  }

  @Post('trips/:tripId/questions')
  @AcceptsIdempotencyKey()
  @Replies(201, questionSchema)
  askAsOwner(
    @GuardedTrip() trip: TripStamp,
    @Body() { text }: QuestionDto,
    @IdempotencyKey() idempotencyKey: string | null,
  ): Promise<Question> {
    return this.questions.ask({
      tripId: trip.id,
      askedBy: 'owner',
      viewerLabel: null,
      text,
      idempotencyKey,
    });
  }

  @Post('share/:token/questions')
  @ForViewers()
  @AcceptsIdempotencyKey()
  @Replies(201, questionSchema)
  askAsViewer(
    @GuardedTrip() trip: TripStamp,
    @Body() { text, viewerLabel }: ViewerQuestionDto,
    @IdempotencyKey() idempotencyKey: string | null,
  ): Promise<Question> {
    return this.questions.ask({
      tripId: trip.id,
      askedBy: 'viewer',
      viewerLabel: viewerLabel || null,
      text,
      idempotencyKey,
    });
  }
}
