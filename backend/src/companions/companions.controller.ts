import { type Companion, companionSchema } from '@countdown/core';
import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { UserId } from '../access/access';
import { Replies } from '../http/openapi';
import { IdParam } from '../http/validation';
import { CompanionChangeDto, CompanionInputDto } from './companions.dto';
import { CompanionsService } from './companions.service';

@Controller('companions')
export class CompanionsController {
  constructor(private readonly companions: CompanionsService) {}

  @Get()
  @Replies(200, companionSchema.array())
  list(@UserId() userId: string): Promise<Companion[]> {
    return this.companions.list(userId);
  }

  @Post()
  @Replies(201, companionSchema)
  create(@UserId() userId: string, @Body() input: CompanionInputDto): Promise<Companion> {
    return this.companions.create(userId, input);
  }

  @Patch(':companionId')
  @Replies(200, companionSchema)
  change(
    @UserId() userId: string,
    @IdParam('companionId', 'companion') id: string,
    @Body() change: CompanionChangeDto,
  ): Promise<Companion> {
    return this.companions.change(userId, id, change);
  }

  @Delete(':companionId')
  @Replies(204)
  remove(@UserId() userId: string, @IdParam('companionId', 'companion') id: string): Promise<void> {
    return this.companions.remove(userId, id);
  }
}
