import { type TimeLeft, timeLeft, type TripMoments, unitFor } from '@countdown/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useNow } from '../../stores/clock';
import AppText from '../AppText';
import Spring from '../Spring';

interface FigureProps {
  trip: TripMoments;
  unit: keyof TimeLeft;
  /** The size of up to two digits. More digits shrink to fit. */
  size: number;
  color: string;
  /** Sets the unit in a size that follows the figure, not the reader's setting. */
  unitSize?: number;
}

const SHRINK_BY_DIGITS = [1, 1, 1, 0.86, 0.66, 0.53];

/** One figure and its unit. It listens to the clock alone, so a tick redraws only what changed. */
function Figure({ trip, unit, size, color, unitSize }: FigureProps): ReactNode {
  const value = useNow(nowMs => timeLeft(trip, nowMs)[unit]);
  const fontSize = size * (SHRINK_BY_DIGITS[String(value).length] ?? 0.4);
  return (
    <View style={styles.figure}>
      <Spring
        replayKey={value}
        from={{ y: -size * 0.22, opacity: 0.2 }}
        style={[styles.window, { height: size }]}>
        <Text
          testID={`countdown-${unit}`}
          allowFontScaling={false}
          style={[
            styles.digits,
            {
              color,
              fontSize,
              lineHeight: fontSize * 1.2,
              height: fontSize * 1.2,
            },
          ]}>
          {value}
        </Text>
      </Spring>
      <AppText
        variant="label"
        quiet
        numberOfLines={1}
        allowFontScaling={!unitSize}
        style={!!unitSize && { fontSize: unitSize, lineHeight: unitSize * 1.3 }}>
        {unitFor(value, unit.slice(0, -1))}
      </AppText>
    </View>
  );
}

export default memo(Figure);

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  window: { justifyContent: 'center' },
  digits: {
    fontWeight: '800',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    includeFontPadding: false,
  },
});
