import type { PlanDay, Trip } from '@countdown/core';
import type { ReactNode } from 'react';

export default function ExportActions(_props: { trip: Trip; days: PlanDay[] }): ReactNode {
  return null;
}
