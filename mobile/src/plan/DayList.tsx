import { hasText, type PlanDay, type SharedTrip, type Timed } from '@countdown/core';
import { memo, type ReactNode } from 'react';
import EmptyState from '../components/EmptyState';
import DayCard from './DayCard';
import { useToday } from './useToday';

const ReadOnlyDay = memo(DayCard);

interface DayListProps {
  trip: Timed<SharedTrip>;
  days: readonly PlanDay[];
}

/** The plan as a viewer reads it. */
export default function DayList({ trip, days }: DayListProps): ReactNode {
  const today = useToday(trip);
  if (!days.some(day => day.slots.some(hasText))) {
    return (
      <EmptyState
        icon="calendar-text"
        title="No plan yet"
        detail="It will appear here when the trip's owner makes one."
      />
    );
  }
  return days.map(day => <ReadOnlyDay key={day.id} day={day} today={day.date === today} />);
}
