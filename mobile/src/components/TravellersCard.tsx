import type { SharedTrip, Trip } from '@countdown/core';
import type { ReactNode } from 'react';

export default function TravellersCard(_props: { trip: Trip | SharedTrip }): ReactNode {
  return null;
}
