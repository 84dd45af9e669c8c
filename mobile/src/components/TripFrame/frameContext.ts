import type { SharedTrip, Timed } from '@countdown/core';
import { createContext, type ReactNode } from 'react';

export interface Frame {
  trip: Timed<SharedTrip>;
  /** Shown under "Trip finished". */
  afterwards?: ReactNode;
  setCompact: (compact: boolean) => void;
}

export const FrameContext = createContext<Frame | null>(null);

/** False inside a tab that is mounted but out of sight, which then draws no countdown. */
export const InViewContext = createContext(true);
