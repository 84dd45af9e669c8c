import {
  DAY_PARTS,
  type DateRange,
  type DayPlace,
  isHandWritten,
  listInWords,
  movePlan,
} from '@countdown/core';
import type { Transaction } from '../database/database';
import { Refusal } from '../http/refusal';
import { readDays } from './plan-view';

export async function addEmptyDays(
  tx: Transaction,
  tripId: string,
  places: DayPlace[],
): Promise<void> {
  const days = await tx.planDay.createManyAndReturn({
    data: places.map(place => ({ tripId, ...place })),
    select: { id: true },
  });
  await tx.planSlot.createMany({
    data: days.flatMap(day => DAY_PARTS.map(part => ({ dayId: day.id, part }))),
  });
}

/** Fits the plan to new dates. Days and slots that stay keep their ids. */
export async function moveDays(
  tx: Transaction,
  trip: DateRange & { id: string },
  to: DateRange & { confirmDropDays?: boolean },
): Promise<void> {
  const { kept, dropped, added } = movePlan(await readDays(tx, trip.id), trip, to);
  const dates = dropped.filter(day => day.slots.some(isHandWritten)).map(day => day.date);
  if (dates.length > 0 && !to.confirmDropDays) {
    const message = `The new dates would remove what you wrote for ${listInWords(dates)}.`;
    throw new Refusal(409, 'drops_days', message, { dates });
  }
  await tx.planDay.deleteMany({ where: { id: { in: dropped.map(day => day.id) } } });
  const places = kept.map(({ day, date, index }) => ({ id: day.id, date, index }));
  await tx.$executeRaw`
    UPDATE "PlanDay" d SET date = p.date, index = p.index
    FROM json_to_recordset(${JSON.stringify(places)}::json) AS p(id uuid, date text, index int)
    WHERE d.id = p.id`;
  await addEmptyDays(tx, trip.id, added);
}
