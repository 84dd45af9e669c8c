import { type Generation, isLocked, type PlanDay, tripDates } from '@countdown/core';
import { Injectable, Logger } from '@nestjs/common';
import { isDeepStrictEqual } from 'node:util';
import { Advisor } from '../advisor/advisor';
import type { TripBrief } from '../advisor/trip-brief';
import { keyReused, waitWhile } from '../allowance/idempotency';
import { TimeLimit } from '../allowance/time-limit';
import { Clock } from '../clock/clock';
import { Database, type Transaction } from '../database/database';
import { type LockedTrip, lockTrip } from '../database/locks';
import type { PlanGeneration } from '../generated/client';
import { invalidInput, paymentRequired, Refusal } from '../http/refusal';
import { readBrief } from '../trips/read-brief';
import { isPremiumTrip } from '../trips/trip-view';
import { planRequest, type SlotWrite, slotWrites } from './generated-slots';
import { readDays } from './plan-view';

interface Reservation {
  attempt: PlanGeneration;
  /** Unset when the attempt is an earlier request's. */
  work?: { brief: TripBrief; days: PlanDay[] };
}

const notMade = (): Refusal =>
  new Refusal(
    503,
    'generation_failed',
    'The plan could not be made. Nothing was used up, so try again.',
  );

@Injectable()
export class GenerationService {
  private readonly logger = new Logger(GenerationService.name);

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly advisor: Advisor,
    private readonly timeLimit: TimeLimit,
  ) {}

  /** Reserves, plans outside any transaction, then stores the slots and the charge together. */
  async generate(tripId: string, generation: Generation, key: string | null): Promise<void> {
    const { attempt, work } = await this.reserve(tripId, generation, key);
    if (!work) {
      return this.outcomeOf(attempt);
    }
    const { brief, days } = work;
    try {
      const writes = await this.timeLimit
        .run(attempt.deadline, signal =>
          this.advisor.plan(brief, planRequest(generation, days), signal),
        )
        .then(ideas => slotWrites(generation, days, ideas))
        .catch((error: unknown) => {
          this.logger.warn(error);
          throw notMade();
        });
      await this.store(attempt, brief, writes);
    } catch (error) {
      await this.db.planGeneration.deleteMany({ where: { id: attempt.id, done: false } });
      throw error;
    }
  }

  private reserve(
    tripId: string,
    generation: Generation,
    idempotencyKey: string | null,
  ): Promise<Reservation> {
    const deadline = this.timeLimit.deadline();
    const date = generation.scope === 'day' ? generation.date : null;
    return this.db.$transaction(async tx => {
      const trip = await lockTrip(tx, tripId);
      // A lapsed attempt is forgotten, unless it succeeded and a retry could still ask for it.
      await tx.planGeneration.deleteMany({
        where: {
          tripId,
          deadline: { lte: this.clock.date() },
          OR: [{ done: false }, { idempotencyKey: null }],
        },
      });
      const earlier =
        idempotencyKey &&
        (await tx.planGeneration.findFirst({ where: { tripId, idempotencyKey } }));
      if (earlier) {
        if (earlier.date !== date) {
          throw keyReused();
        }
        return { attempt: earlier };
      }
      await this.checkAllowance(tx, trip, generation);
      if (date && !tripDates(trip).includes(date)) {
        throw invalidInput({ date: `Choose a day from ${trip.startDate} to ${trip.endDate}.` });
      }
      return {
        attempt: await tx.planGeneration.create({
          data: { tripId, idempotencyKey, date, deadline },
        }),
        work: { brief: await readBrief(tx, trip), days: await readDays(tx, tripId) },
      };
    });
  }

  private async checkAllowance(
    tx: Transaction,
    trip: LockedTrip,
    { scope }: Generation,
  ): Promise<void> {
    const reserved = await tx.planGeneration.count({ where: { tripId: trip.id, done: false } });
    const allowance = {
      ...trip,
      premium: isPremiumTrip(trip, this.clock.now()),
      generationsUsed: trip.generationsUsed + reserved,
    };
    if (isLocked(scope === 'all' ? 'generate' : 'regenerateDay', allowance)) {
      const action = scope === 'all' ? 'rebuild the plan' : 'regenerate a day';
      throw paymentRequired(`Upgrade this trip to ${action}.`);
    }
  }

  private store(
    { id, tripId, date }: PlanGeneration,
    brief: TripBrief,
    writes: SlotWrite[],
  ): Promise<void> {
    return this.db.$transaction(async tx => {
      const trip = await lockTrip(tx, tripId);
      if (!isDeepStrictEqual(await readBrief(tx, trip), brief)) {
        throw new Refusal(
          409,
          'trip_changed',
          'The trip changed while its plan was being made. Try again.',
        );
      }
      const now = this.clock.date();
      const inTime = await tx.planGeneration.updateMany({
        where: { id, deadline: { gt: now } },
        data: { done: true },
      });
      if (inTime.count === 0) {
        throw notMade();
      }
      // A slot edited by hand since the reservation keeps that edit.
      await tx.$executeRaw`
        UPDATE "PlanSlot" s
        SET title = w.title, notes = w.notes, source = 'generated', version = s.version + 1, "updatedAt" = ${now}
        FROM json_to_recordset(${JSON.stringify(writes)}::json) AS w(id uuid, version int, title text, notes text)
        WHERE s.id = w.id AND (s.version = w.version OR s.source = 'generated')`;
      if (!date) {
        await tx.trip.update({
          where: { id: tripId },
          data: { generationsUsed: { increment: 1 } },
        });
      }
    });
  }

  private async outcomeOf({ id }: PlanGeneration): Promise<void> {
    const attempts = this.db.planGeneration;
    await waitWhile(
      async () =>
        (await attempts.count({
          where: { id, done: false, deadline: { gt: this.clock.date() } },
        })) > 0,
    );
    if (!(await attempts.count({ where: { id, done: true } }))) {
      throw notMade();
    }
  }
}
