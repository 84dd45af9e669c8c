import {
  LIMITS,
  type Trip,
  type TripChange,
  tripDates,
  type TripInput,
  tripInputSchema,
} from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { lockAccount, lockTrip, type LockedTrip } from '../database/locks';
import { limitReached } from '../http/refusal';
import { refusalOfIssues } from '../http/validation';
import { addEmptyDays, moveDays } from '../plan/plan-days';
import { ReminderScheduler } from '../reminders/reminder-scheduler';
import { hasDeparted, setTravellers } from './travellers';
import { readTrip, readTrips } from './trip-view';

function merged(trip: LockedTrip, change: TripChange): TripInput {
  const { destinationCity, countryCode } = { ...trip, ...change };
  const samePlace = destinationCity === trip.destinationCity && countryCode === trip.countryCode;
  // The old place's coordinates would give answers about the wrong town.
  const coordinates = samePlace ? {} : { latitude: null, longitude: null };
  const { data, error } = tripInputSchema.safeParse({ ...trip, ...coordinates, ...change });
  if (error) {
    throw refusalOfIssues(error);
  }
  return data;
}

@Injectable()
export class TripsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly reminders: ReminderScheduler,
  ) {}

  list(ownerId: string): Promise<Trip[]> {
    return readTrips(this.db, { ownerId }, this.clock.now());
  }

  /** Changes whenever one of the account's trips is added, changed or deleted. */
  async listVersion(ownerId: string): Promise<string> {
    const [{ version }] = await this.db.$queryRaw<[{ version: string }]>`
      SELECT md5(coalesce(string_agg(version::text, '' ORDER BY id), '')) AS version
      FROM "Trip" WHERE "ownerId" = ${ownerId}::uuid AND "deletedAt" IS NULL`;
    return version;
  }

  read(id: string): Promise<Trip> {
    return readTrip(this.db, id, this.clock.now());
  }

  create(ownerId: string, { companionIds, confirmDropDays, ...fields }: TripInput): Promise<Trip> {
    return this.db.$transaction(async tx => {
      await lockAccount(tx, ownerId);
      if (
        (await tx.trip.count({ where: { ownerId, deletedAt: null } })) >= LIMITS.tripsPerAccount
      ) {
        throw limitReached(
          `An account holds at most ${LIMITS.tripsPerAccount} trips. Delete one first.`,
        );
      }
      const trip = await tx.trip.create({
        data: { ...fields, ownerId, createdAt: this.clock.date() },
      });
      await setTravellers(tx, trip, { companionIds, keepAges: false });
      await addEmptyDays(
        tx,
        trip.id,
        tripDates(trip).map((date, index) => ({ date, index })),
      );
      return readTrip(tx, trip.id, this.clock.now());
    });
  }

  change(ownerId: string, id: string, change: TripChange): Promise<Trip> {
    return this.db.$transaction(async tx => {
      await lockAccount(tx, ownerId);
      const before = await lockTrip(tx, id);
      const { companionIds, confirmDropDays, ...fields } = merged(before, change);
      const trip = await tx.trip.update({ where: { id }, data: fields });

      const sameStart = trip.startDate === before.startDate;
      const keepAges = sameStart && hasDeparted(trip, this.clock.now());
      await setTravellers(tx, trip, { companionIds, keepAges });
      if (!sameStart || trip.endDate !== before.endDate) {
        await moveDays(tx, before, { ...fields, confirmDropDays });
      }
      await this.reminders.reschedule(tx, id);
      return readTrip(tx, id, this.clock.now());
    });
  }

  /** The trip's own row stays, so that an unlock spent on it stays spent. */
  remove(ownerId: string, tripId: string): Promise<void> {
    return this.db.$transaction(async tx => {
      await lockAccount(tx, ownerId);
      await lockTrip(tx, tripId);
      await this.reminders.cancel(tx, tripId);
      const all = { deleteMany: {} };
      await tx.trip.update({
        where: { id: tripId },
        data: {
          deletedAt: this.clock.date(),
          shareLinks: all,
          travellers: all,
          days: all,
          generations: all,
          questions: all,
        },
      });
    });
  }
}
