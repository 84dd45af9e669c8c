import { type Trip, tripSchema } from '@countdown/core';
import { Body, Controller, Delete, Get, Patch, Post, Res } from '@nestjs/common';
import type { Response } from 'express';
import { GuardedTrip, PremiumVersion, type TripStamp, UserId } from '../access/access';
import { Replies } from '../http/openapi';
import { ReplyCache } from '../http/reply-cache';
import { TripChangeDto, TripInputDto } from './trips.dto';
import { TripsService } from './trips.service';

@Controller('trips')
export class TripsController {
  constructor(
    private readonly trips: TripsService,
    private readonly cache: ReplyCache,
  ) {}

  @Get()
  @Replies(200, tripSchema.array())
  async list(
    @UserId() userId: string,
    @PremiumVersion() premiumVersion: string,
    @Res() response: Response,
  ): Promise<void> {
    const version = `${await this.trips.listVersion(userId)} ${premiumVersion}`;
    return this.cache.send(response, `trips ${userId}`, version, () => this.trips.list(userId));
  }

  @Post()
  @Replies(201, tripSchema)
  create(@UserId() userId: string, @Body() input: TripInputDto): Promise<Trip> {
    return this.trips.create(userId, input);
  }

  @Get(':tripId')
  @Replies(200, tripSchema)
  read(@GuardedTrip() { id, version }: TripStamp, @Res() response: Response): Promise<void> {
    return this.cache.send(response, `trip ${id}`, version, () => this.trips.read(id));
  }

  @Patch(':tripId')
  @Replies(200, tripSchema)
  change(
    @UserId() userId: string,
    @GuardedTrip() trip: TripStamp,
    @Body() change: TripChangeDto,
  ): Promise<Trip> {
    return this.trips.change(userId, trip.id, change);
  }

  @Delete(':tripId')
  @Replies(204)
  remove(@UserId() userId: string, @GuardedTrip() trip: TripStamp): Promise<void> {
    return this.trips.remove(userId, trip.id);
  }
}
