export const DAY_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

export const DAY_PART_NAMES: Record<DayPart, string> = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
};

export const hasText = (slot: { title: string; notes: string }): boolean =>
  slot.title !== '' || slot.notes !== '';

/** A slot emptied by hand is not protected: generation may fill it. */
export const isHandWritten = (slot: { title: string; notes: string; source: string }): boolean =>
  slot.source === 'manual' && hasText(slot);
