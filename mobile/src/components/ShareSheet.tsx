import type { Trip } from '@countdown/core';
import type { ReactNode } from 'react';

export default function ShareSheet(_props: { trip: Trip; onClose: () => void }): ReactNode {
  return null;
}
