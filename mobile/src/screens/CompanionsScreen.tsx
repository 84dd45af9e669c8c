import type { ReactNode } from 'react';
import Screen from '../components/Screen';

export default function CompanionsScreen(): ReactNode {
  return <Screen title="Companions">{null}</Screen>;
}
