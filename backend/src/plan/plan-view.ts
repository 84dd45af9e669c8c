import type { PlanDay, PlanSlot } from '@countdown/core';
import type { Transaction } from '../database/database';
import type { PlanSlot as SlotRow } from '../generated/client';

export const slotView = (slot: SlotRow): PlanSlot => ({
  ...slot,
  updatedAt: slot.updatedAt.toISOString(),
});

export async function readDays(db: Transaction, tripId: string): Promise<PlanDay[]> {
  const days = await db.planDay.findMany({
    where: { tripId },
    orderBy: { index: 'asc' },
    select: { id: true, date: true, index: true, slots: { orderBy: { part: 'asc' } } },
  });
  return days.map(day => ({ ...day, slots: day.slots.map(slotView) }));
}
