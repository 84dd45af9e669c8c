import { Module } from '@nestjs/common';
import { RemindersModule } from '../reminders/reminders.module';
import { TripsController } from './trips.controller';
import { TripsService } from './trips.service';

@Module({ imports: [RemindersModule], controllers: [TripsController], providers: [TripsService] })
export class TripsModule {}
