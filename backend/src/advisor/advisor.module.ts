import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module';
import { Advisor } from './advisor';
import { TripLocator } from './trip-locator';

@Module({
  imports: [PlacesModule],
  providers: [Advisor, TripLocator],
  exports: [Advisor],
})
export class AdvisorModule {}
