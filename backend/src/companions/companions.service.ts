import {
  ageOn,
  type Companion,
  type CompanionInput,
  dateAt,
  isChildAge,
  LIMITS,
} from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database, type Transaction } from '../database/database';
import { lockAccount } from '../database/locks';
import type { Companion as CompanionRow, Trip } from '../generated/client';
import { limitReached, notFound } from '../http/refusal';
import { ageAtDeparture, hasDeparted } from '../trips/travellers';

@Injectable()
export class CompanionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async list(ownerId: string): Promise<Companion[]> {
    const rows = await this.db.companion.findMany({ where: { ownerId }, orderBy: { id: 'asc' } });
    return rows.map(row => this.view(row));
  }

  create(ownerId: string, input: CompanionInput): Promise<Companion> {
    return this.db.$transaction(async tx => {
      await lockAccount(tx, ownerId);
      if ((await tx.companion.count({ where: { ownerId } })) >= LIMITS.companionsPerAccount) {
        throw limitReached(
          `An account holds at most ${LIMITS.companionsPerAccount} companions. Delete one first.`,
        );
      }
      return this.view(await tx.companion.create({ data: { ...input, ownerId } }));
    });
  }

  /** A new name shows on every trip; a new age only on those still ahead. */
  change(
    ownerId: string,
    companionId: string,
    change: Partial<CompanionInput>,
  ): Promise<Companion> {
    return this.db.$transaction(async tx => {
      const tripsAhead = await this.lockTripsOf(tx, ownerId, companionId);
      const companion = await tx.companion.update({ where: { id: companionId }, data: change });
      await tx.tripTraveller.updateMany({ where: { companionId }, data: { name: companion.name } });
      const ages = tripsAhead.map(trip => ({
        id: trip.id,
        age: ageAtDeparture(companion, trip, 'birthDate'),
      }));
      await tx.$executeRaw`
        UPDATE "TripTraveller" t SET "ageAtDeparture" = a.age
        FROM json_to_recordset(${JSON.stringify(ages)}::json) AS a(id uuid, age int)
        WHERE t."tripId" = a.id AND t."companionId" = ${companionId}::uuid`;
      return this.view(companion);
    });
  }

  /** Departed trips keep the name and the age. */
  remove(ownerId: string, companionId: string): Promise<void> {
    return this.db.$transaction(async tx => {
      const ids = (await this.lockTripsOf(tx, ownerId, companionId)).map(trip => trip.id);
      await tx.$executeRaw`
        DELETE FROM "TripTraveller"
        WHERE "companionId" = ${companionId}::uuid AND "tripId" = ANY(${ids}::uuid[])`;
      await tx.companion.delete({ where: { id: companionId } });
    });
  }

  /** As `lockTrip`, for all of a companion's trips. Returns those that have not departed. */
  private async lockTripsOf(
    tx: Transaction,
    ownerId: string,
    companionId: string,
  ): Promise<Trip[]> {
    await lockAccount(tx, ownerId);
    if (!(await tx.companion.count({ where: { id: companionId, ownerId } }))) {
      throw notFound('companion');
    }
    const trips = await tx.$queryRaw<Trip[]>`
      UPDATE "Trip" SET version = DEFAULT
      WHERE id IN (SELECT "tripId" FROM "TripTraveller" WHERE "companionId" = ${companionId}::uuid)
      RETURNING *`;
    return trips.filter(trip => !hasDeparted(trip, this.clock.now()));
  }

  private view({ id, ownerId, name, birthDate }: CompanionRow): Companion {
    const age = birthDate === null ? null : ageOn(birthDate, dateAt(this.clock.now(), 'UTC'));
    return { id, ownerId, name, birthDate, isChild: isChildAge(age) };
  }
}
