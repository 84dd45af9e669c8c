import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radius, space } from '../lib/theme';

export const cardStyle: ViewStyle = {
  backgroundColor: colors.card,
  borderRadius: radius.card,
  padding: space.l,
  gap: space.m,
};

export default function Card({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[cardStyle, style]} />;
}
