import type { ReactNode } from 'react';
import { type DimensionValue, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../lib/theme';

/** A date beside its time, or above it when narrow screens or large text leave no room. */
export default function DateAndTime({
  children: [date, time],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  const room = (points: number): { flexBasis: DimensionValue } => ({
    flexBasis: Platform.OS === 'web' ? (`${points / 16}rem` as DimensionValue) : points * fontScale,
  });
  return (
    <View style={styles.pair}>
      <View style={[styles.part, room(165)]}>{date}</View>
      <View style={[styles.part, room(135)]}>{time}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  part: { flexGrow: 1, flexShrink: 1 },
});
