import type { ReactNode } from 'react';
import Screen from '../components/Screen';

export default function SharedTripScreen(): ReactNode {
  return <Screen title="SharedTrip">{null}</Screen>;
}
