import type { Timed, Trip } from '@countdown/core';
import type { ReactNode } from 'react';
import TripTabPage from '../../components/TripFrame/TripTabPage';

export default function BookTab(_props: { trip: Timed<Trip> }): ReactNode {
  return <TripTabPage>{null}</TripTabPage>;
}
