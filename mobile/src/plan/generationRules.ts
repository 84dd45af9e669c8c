import {
  type Allowance,
  DAY_PART_NAMES,
  type Generation,
  hasText,
  isHandWritten,
  listInWords,
  type PlanDay,
  type PlanSlot,
} from '@countdown/core';

interface Warning {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

const slotsOf = (days: readonly PlanDay[]): PlanSlot[] => days.flatMap(day => day.slots);
const isGenerated = (slot: PlanSlot): boolean => slot.source === 'generated' && hasText(slot);

export const isEmptyPlan = (days: readonly PlanDay[]): boolean => !slotsOf(days).some(hasText);

/** Whether generating the whole plan is "Rebuild all" rather than "Generate". */
export const isRebuild = (days: readonly PlanDay[], trip: Allowance): boolean =>
  slotsOf(days).some(isGenerated) || (trip.generationsUsed > 0 && !isEmptyPlan(days));

/** The same request on the same generated text is a retry. Once that text changes, it is new. */
export const requestSignature = (request: Generation, days: readonly PlanDay[]): string =>
  JSON.stringify([
    request,
    slotsOf(days)
      .filter(isGenerated)
      .map(slot => [slot.id, slot.version]),
  ]);

/** What to confirm first. The first generation only fills empty slots, and needs nothing. */
export function warningFor(
  request: Generation,
  days: readonly PlanDay[],
  trip: Allowance,
): Warning | undefined {
  const day = days.find(({ date }) => request.scope === 'day' && date === request.date);
  if (day) {
    const parts = day.slots.filter(isHandWritten).map(({ part }) => DAY_PART_NAMES[part]);
    const written = listInWords(parts).toLowerCase();
    return {
      title: `Regenerate day ${day.index + 1}?`,
      message: written
        ? `This replaces the whole day, including what you wrote by hand for the ${written}.`
        : 'This replaces the whole day with new ideas. Other days stay as they are.',
      confirmLabel: 'Regenerate',
      destructive: parts.length > 0,
    };
  }
  return isRebuild(days, trip)
    ? {
        title: 'Rebuild the whole plan?',
        message: 'Every generated idea is replaced. What you wrote by hand stays.',
        confirmLabel: 'Rebuild',
      }
    : undefined;
}
