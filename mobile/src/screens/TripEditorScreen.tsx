import type { ReactNode } from 'react';
import Screen from '../components/Screen';

export default function TripEditorScreen(): ReactNode {
  return <Screen title="TripEditor">{null}</Screen>;
}
