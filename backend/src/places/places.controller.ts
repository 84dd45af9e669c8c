import { Controller, Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { PlaceDto, PlaceQueryDto } from './dto/place.dto';
import { PlacesService } from './places.service';

@Controller('places')
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get()
  @ApiOkResponse({ type: [PlaceDto] })
  search(@Query() { q }: PlaceQueryDto): PlaceDto[] {
    return this.places.search(q);
  }
}
