import type { PlanDay } from '@countdown/core';
import { useMemo } from 'react';
import { type QueuedEdit, useEditQueue } from './editQueue';
import { applyEdits, type EditedDay, strandedEdits } from './planWithEdits';

export interface EditedPlan {
  days: PlanDay[];
  editedDays: EditedDay[];
  stranded: QueuedEdit[];
}

/** The server's plan as the person last left it. Without `saved` it has no days. */
export function useEditedPlan(tripId: string, saved: readonly PlanDay[] | undefined): EditedPlan {
  const { edits, obstacles } = useEditQueue();
  return useMemo(() => {
    const queue = edits
      .filter(edit => edit.tripId === tripId)
      .map(edit => ({ edit, obstacle: obstacles[edit.id] }));
    const editedDays = (saved ?? []).map(day => applyEdits(day, queue));
    return {
      editedDays,
      days: editedDays.map(({ day }) => day),
      stranded: saved ? strandedEdits(saved, queue) : [],
    };
  }, [tripId, saved, edits, obstacles]);
}
