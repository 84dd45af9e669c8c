import type { ReactNode } from 'react';
import { colors } from '../lib/theme';
import { ICON_PATHS, type IconProps } from './iconSet';

export default function Icon({ name, size = 24, color = colors.text }: IconProps): ReactNode {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} style={{ flexShrink: 0 }} aria-hidden>
      <path d={ICON_PATHS[name]} fill={color} />
    </svg>
  );
}
