import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../lib/theme';
import AppText from './AppText';

interface BadgeProps {
  label: string;
  /** Fills the badge. Without it, the badge is a quiet outline. */
  color?: string;
}

export default function Badge({ label, color }: BadgeProps): ReactNode {
  return (
    <View style={[styles.badge, color && { backgroundColor: color, borderColor: color }]}>
      <AppText variant="label" color={color ? colors.page : colors.quiet}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
