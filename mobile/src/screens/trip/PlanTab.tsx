import type { Timed, Trip } from '@countdown/core';
import type { ReactNode } from 'react';
import { usePlan } from '../../api/plan';
import Awaiting from '../../components/Awaiting';
import TripFacts from '../../components/Countdown/TripFacts';
import TravellersCard from '../../components/TravellersCard';
import TripTabPage from '../../components/TripFrame/TripTabPage';
import HeldEdits from '../../plan/HeldEdits';
import PlanBoard from '../../plan/PlanBoard';
import { useEditedPlan } from '../../plan/useEditedPlan';

export default function PlanTab({ trip }: { trip: Timed<Trip> }): ReactNode {
  const saved = usePlan(trip.id);
  const plan = useEditedPlan(trip.id, saved.data?.days);
  return (
    <TripTabPage>
      <HeldEdits {...plan} />
      <TripFacts trip={trip} days={plan.days} />
      <TravellersCard trip={trip} />
      {saved.data ? (
        <PlanBoard trip={trip} days={plan.days} editedDays={plan.editedDays} />
      ) : (
        <Awaiting query={saved} what="the plan" />
      )}
    </TripTabPage>
  );
}
