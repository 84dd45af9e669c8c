import {
  type CalendarDate,
  type Generation,
  isLocked,
  type Timed,
  type Trip,
} from '@countdown/core';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { useOffline } from '../stores/connection';
import EditableDay from './EditableDay';
import { isEmptyPlan } from './generationRules';
import PlanHeader from './PlanHeader';
import type { OpenEditor } from './SlotEditor';
import type { EditedPlan } from './useEditedPlan';
import { useGeneration } from './useGeneration';
import { useToday } from './useToday';

interface PlanBoardProps extends Pick<EditedPlan, 'days' | 'editedDays'> {
  trip: Timed<Trip>;
}

const dateOf = (request: Generation | undefined): CalendarDate | undefined =>
  request?.scope === 'day' ? request.date : undefined;

/** The owner's plan. One editor is open at a time, and moving on from it saves it. */
export default function PlanBoard({ trip, days, editedDays }: PlanBoardProps): ReactNode {
  const today = useToday(trip);
  const offline = useOffline();
  const { generate, running, failure, dialog } = useGeneration(trip, days);
  const [openSlotId, setOpenSlotId] = useState<string>();
  const [wanted, setWanted] = useState<Generation>();
  const editor = useRef<OpenEditor>(null);

  const moveOn = useCallback(async (slotId?: string, request?: Generation) => {
    if (!editor.current || (await editor.current.save())) {
      setOpenSlotId(slotId);
      setWanted(request);
    }
  }, []);
  const close = useCallback(() => setOpenSlotId(undefined), []);
  const regenerateDay = useCallback(
    (date: CalendarDate) => moveOn(undefined, { scope: 'day', date }),
    [moveOn],
  );

  // A render later, so that the confirmation knows of the text that was just saved.
  useEffect(() => {
    if (wanted) {
      setWanted(undefined);
      void generate(wanted);
    }
  }, [wanted, generate]);

  const idle = offline || running ? 'disabled' : 'ready';
  const otherDays = isEmptyPlan(days) ? undefined : idle;
  return (
    <>
      <PlanHeader
        {...{ trip, days, running, failure }}
        editing={!!openSlotId}
        onGenerate={() => moveOn(undefined, { scope: 'all' })}
      />
      {editedDays.map(({ day, unsent }) => (
        <EditableDay
          key={day.id}
          day={day}
          unsent={unsent}
          userId={trip.ownerId}
          tripId={trip.id}
          tripName={trip.name}
          today={day.date === today}
          openSlotId={day.slots.find(({ id }) => id === openSlotId)?.id}
          editorRef={editor}
          onOpen={moveOn}
          onClose={close}
          regenerate={dateOf(running) === day.date ? 'busy' : otherDays}
          regenerateLocked={isLocked('regenerateDay', trip)}
          onRegenerate={regenerateDay}
          failure={dateOf(failure?.request) === day.date ? failure?.message : undefined}
        />
      ))}
      {dialog}
    </>
  );
}
