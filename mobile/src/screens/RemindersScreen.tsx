import type { ReactNode } from 'react';
import Screen from '../components/Screen';

export default function RemindersScreen(): ReactNode {
  return <Screen title="Reminders">{null}</Screen>;
}
