import type { ReactNode } from 'react';
import Screen from '../components/Screen';

export default function BookingScreen(): ReactNode {
  return <Screen title="Booking">{null}</Screen>;
}
