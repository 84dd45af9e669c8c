import type { Timed, Trip } from '@countdown/core';
import type { ReactNode } from 'react';
import TripFacts from '../../components/Countdown/TripFacts';
import TravellersCard from '../../components/TravellersCard';
import TripTabPage from '../../components/TripFrame/TripTabPage';

export default function PlanTab({ trip }: { trip: Timed<Trip> }): ReactNode {
  return (
    <TripTabPage>
      <TripFacts trip={trip} days={[]} />
      <TravellersCard trip={trip} />
    </TripTabPage>
  );
}
