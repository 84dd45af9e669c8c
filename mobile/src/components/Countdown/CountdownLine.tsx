import { PHASE_LABELS, type TripMoments } from '@countdown/core';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, phaseColors, space, type } from '../../lib/theme';
import AppText from '../AppText';
import { useMinutesLeft, usePhase } from './useCountdown';

interface CountdownLineProps {
  trip: TripMoments;
  variant: 'title' | 'heading';
}

/** "12 d 7 h 42 m until you leave" */
export default function CountdownLine({ trip, variant }: CountdownLineProps): ReactNode {
  const phase = usePhase(trip);
  const { days, hours, minutes } = useMinutesLeft(trip);
  return (
    <View style={styles.line}>
      {phase !== 'after' && (
        <AppText variant={variant} color={phaseColors[phase]} style={styles.figures}>
          {Object.entries({ d: days, h: hours, m: minutes }).map(([unit, value]) => (
            <Fragment key={unit}>
              {value}
              <Text style={styles.unit}>{unit === 'm' ? `\u00A0${unit}` : `\u00A0${unit} `}</Text>
            </Fragment>
          ))}
        </AppText>
      )}
      <AppText variant="small" quiet style={styles.label}>
        {PHASE_LABELS[phase]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  figures: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  unit: { fontSize: type.body.fontSize, fontWeight: '600', color: colors.quiet },
  label: { flexShrink: 1 },
});
