import type { ReactNode } from 'react';
import Screen from '../components/Screen';

export default function WidgetScreen(): ReactNode {
  return <Screen title="Widget">{null}</Screen>;
}
