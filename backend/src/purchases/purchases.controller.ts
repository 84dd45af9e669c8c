import { type Purchase, purchaseSchema } from '@countdown/core';
import { Body, Controller, Get, Post, Put } from '@nestjs/common';
import { UserId } from '../access/access';
import { Replies } from '../http/openapi';
import { IdParam } from '../http/validation';
import { PurchaseInputDto, UnlockTargetDto } from './purchases.dto';
import { PurchasesService } from './purchases.service';

@Controller('purchases')
export class PurchasesController {
  constructor(private readonly purchases: PurchasesService) {}

  @Get()
  @Replies(200, purchaseSchema.array())
  list(@UserId() userId: string): Promise<Purchase[]> {
    return this.purchases.list(userId);
  }

  @Post()
  @Replies(201, purchaseSchema)
  submit(@UserId() userId: string, @Body() input: PurchaseInputDto): Promise<Purchase> {
    return this.purchases.submit(userId, input);
  }

  @Put(':id/trip')
  @Replies(200, purchaseSchema)
  spend(
    @UserId() userId: string,
    @IdParam('id', 'purchase') id: string,
    @Body() { tripId }: UnlockTargetDto,
  ): Promise<Purchase> {
    return this.purchases.spend(userId, id, tripId);
  }
}
