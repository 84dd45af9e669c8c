import type { Phase } from '@countdown/core';
import { Platform, type TextStyle } from 'react-native';

export const colors = {
  page: '#000000',
  card: '#1A1A1A',
  hairline: '#2F3437',
  text: '#FFFFFF',
  quiet: '#9CA3AF',
  warm: '#F59E0B',
  cool: '#3B82F6',
  error: '#FF4444',
  scrim: 'rgba(0, 0, 0, 0.72)',
} as const;

export const phaseColors: Record<Phase, string> = {
  before: colors.warm,
  during: colors.cool,
  after: colors.quiet,
};

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 32 } as const;
export const radius = { badge: 8, control: 12, card: 16, round: 999 } as const;
export const size = { target: 44, control: 55, tabBar: 60, column: 560 } as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

// Phones scale text by themselves; browsers apply the reader's text size only to rem.
const scalable = (points: number, mostScale: number): number =>
  Platform.OS === 'web'
    ? (`min(${points / 16}rem, ${points * mostScale}px)` as unknown as number)
    : points;

const font = (
  points: number,
  line: number,
  fontWeight: TextStyle['fontWeight'],
  mostScale = 4,
): TextStyle => ({
  fontSize: scalable(points, mostScale),
  lineHeight: scalable(line, mostScale),
  fontWeight,
});

/** Any larger, and a title breaks in the middle of a word on a small phone. */
export const TITLE_MOST_SCALE = 1.5;

export const type = {
  title: font(30, 36, '700', TITLE_MOST_SCALE),
  lead: font(22, 28, '700'),
  heading: font(18, 24, '700'),
  strong: font(16, 22, '600'),
  body: font(16, 22, '400'),
  small: font(14, 20, '400'),
  label: font(13, 18, '600'),
} as const;

/** Keeps a screen readable on a tablet or a desktop. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' } as const;
