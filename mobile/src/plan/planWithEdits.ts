import type { PlanDay, SlotText } from '@countdown/core';
import type { Obstacle, QueuedEdit } from './editQueue';

export interface Unsent {
  edit: QueuedEdit;
  obstacle?: Obstacle;
}

export interface EditedDay {
  /** With its queued edits applied. A slot in a clash keeps the server's text. */
  day: PlanDay;
  /** By slot id. */
  unsent: Record<string, Unsent>;
}

export const textOf = ({ title, notes }: SlotText): SlotText => ({ title, notes });

export const sameText = (a: SlotText, b: SlotText): boolean =>
  a.title === b.title && a.notes === b.notes;

const NOTHING_UNSENT = {};

/** A day with no edits keeps its identity, so its card is not drawn again. */
export function applyEdits(day: PlanDay, queue: readonly Unsent[]): EditedDay {
  const unsent: EditedDay['unsent'] = {};
  const slots = day.slots.map(slot => {
    // Two browser tabs can each queue an edit to one slot. One that needs a choice shows first.
    const mine = queue.filter(({ edit }) => edit.slotId === slot.id);
    const shown = mine.find(({ obstacle }) => obstacle) ?? mine.at(-1);
    if (!shown) {
      return slot;
    }
    unsent[slot.id] = shown;
    return shown.obstacle?.kind === 'clash'
      ? slot
      : { ...slot, ...shown.edit.text, source: 'manual' as const };
  });
  return Object.keys(unsent).length > 0
    ? { day: { ...day, slots }, unsent }
    : { day, unsent: NOTHING_UNSENT };
}

/** Edits that the server turned down, and whose slot is no longer in the plan. */
export const strandedEdits = (days: readonly PlanDay[], queue: readonly Unsent[]): QueuedEdit[] =>
  queue
    .filter(({ obstacle }) => obstacle)
    .map(({ edit }) => edit)
    .filter(edit => !days.some(day => day.slots.some(slot => slot.id === edit.slotId)));
