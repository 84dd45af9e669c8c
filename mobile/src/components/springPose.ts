import type { ViewProps } from 'react-native';

export interface Pose {
  x: number;
  y: number;
  scale: number;
  /** Degrees. */
  turn: number;
  opacity: number;
}

export const REST: Pose = { x: 0, y: 0, scale: 1, turn: 0, opacity: 1 };

export interface SpringProps extends ViewProps {
  /** Where the view rests. It springs there whenever this changes. */
  to?: Partial<Pose>;
  /** Where it starts again whenever `replayKey` changes, and on mounting if `appear` is set. */
  from?: Partial<Pose>;
  replayKey?: unknown;
  appear?: boolean;
  feel?: 'snap' | 'wobble' | 'drift';
}
