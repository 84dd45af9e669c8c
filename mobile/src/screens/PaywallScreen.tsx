import type { ReactNode } from 'react';
import Screen from '../components/Screen';

export default function PaywallScreen(): ReactNode {
  return <Screen title="Paywall">{null}</Screen>;
}
