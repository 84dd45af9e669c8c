import { Module } from '@nestjs/common';
import { LapsedReservationsJob } from './lapsed-reservations.job';
import { TimeLimit } from './time-limit';

@Module({ providers: [TimeLimit, LapsedReservationsJob], exports: [TimeLimit] })
export class AllowanceModule {}
