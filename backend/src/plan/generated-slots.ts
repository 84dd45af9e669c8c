import {
  type Generation,
  hasText,
  isHandWritten,
  type PlanDay,
  type PlanSlot,
  type SlotText,
  slotTextSchema,
} from '@countdown/core';
import { randomInt } from 'node:crypto';
import type { DayIdeas, PlanRequest } from '../advisor/trip-brief';

const inScope = (generation: Generation, day: PlanDay): boolean =>
  generation.scope === 'all' || generation.date === day.date;

/** A whole plan leaves hand-written slots alone; a single day is overwritten. */
const isReplaced = (generation: Generation, day: PlanDay, slot: PlanSlot): boolean =>
  inScope(generation, day) && (generation.scope === 'day' || !isHandWritten(slot));

export const planRequest = (generation: Generation, days: PlanDay[]): PlanRequest => ({
  dates: days.filter(day => inScope(generation, day)).map(day => day.date),
  existing: days.flatMap(day =>
    day.slots.filter(hasText).map(slot => ({
      date: day.date,
      part: slot.part,
      title: slot.title,
      kept: !isReplaced(generation, day, slot),
    })),
  ),
  seed: randomInt(2 ** 31),
});

export type SlotWrite = SlotText & Pick<PlanSlot, 'id' | 'version'>;

/** Each names the version that it replaces. Throws if a day is missing or a text is too long. */
export const slotWrites = (
  generation: Generation,
  days: PlanDay[],
  ideas: DayIdeas[],
): SlotWrite[] =>
  days.flatMap(day => {
    const dayIdeas = ideas.find(({ date }) => date === day.date);
    return day.slots
      .filter(slot => isReplaced(generation, day, slot))
      .map(({ id, version, part }) => ({ id, version, ...slotTextSchema.parse(dayIdeas?.[part]) }));
  });
