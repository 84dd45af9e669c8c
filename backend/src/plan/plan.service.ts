import type { Plan, PlanSlot, SlotEdit } from '@countdown/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock/clock';
import { Database } from '../database/database';
import { lockTrip } from '../database/locks';
import { notFound, Refusal } from '../http/refusal';
import { readDays, slotView } from './plan-view';

@Injectable()
export class PlanService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async read(tripId: string): Promise<Plan> {
    return { days: await readDays(this.db, tripId) };
  }

  editSlot(tripId: string, id: string, edit: SlotEdit): Promise<PlanSlot> {
    return this.db.$transaction(async tx => {
      await lockTrip(tx, tripId);
      const slot = await tx.planSlot.findFirst({ where: { id, day: { tripId } } });
      if (!slot) {
        throw notFound('slot');
      }
      const { title = slot.title, notes = slot.notes, baseVersion = slot.version } = edit;
      // Text that is already there succeeds whatever its version, so a replayed edit is harmless.
      if (title === slot.title && notes === slot.notes) {
        return slotView(slot);
      }
      if (baseVersion !== slot.version) {
        const message = 'This slot has changed since you started editing it.';
        throw new Refusal(409, 'slot_changed', message, { slot: slotView(slot) });
      }
      const data = { title, notes, version: slot.version + 1, updatedAt: this.clock.date() };
      return slotView(
        await tx.planSlot.update({ where: { id }, data: { ...data, source: 'manual' } }),
      );
    });
  }
}
