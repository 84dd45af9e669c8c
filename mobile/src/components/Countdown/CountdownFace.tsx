import {
  countdownSentence,
  type Phase,
  PHASE_LABELS,
  progressAt,
  type SharedTrip,
  type Timed,
} from '@countdown/core';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, phaseColors, space } from '../../lib/theme';
import { useNow } from '../../stores/clock';
import AppText from '../AppText';
import Icon from '../Icon';
import Spring from '../Spring';
import Dial, { DIAL_STEPS } from './Dial';
import Figure from './Figure';
import { useMinutesLeft } from './useCountdown';

interface CountdownFaceProps {
  trip: Timed<SharedTrip>;
  phase: Phase;
}

// Neither role is live, so nothing interrupts; in a browser only `img` hides the loose figures.
const ROLE = Platform.OS === 'web' ? 'img' : 'timer';

/** The dial, the figures and the exact label, which a screen reader hears as one sentence. */
export default function CountdownFace({ trip, phase }: CountdownFaceProps): ReactNode {
  const screen = useWindowDimensions();
  const width = Math.min(screen.width - 2 * space.gutter, Math.max(240, screen.height * 0.4), 340);
  const sentence = countdownSentence(phase, useMinutesLeft(trip));
  const progress = useNow(nowMs => Math.floor(progressAt(trip, nowMs) * DIAL_STEPS) / DIAL_STEPS);
  const color = phaseColors[phase];
  const counting = phase !== 'after';
  const unitSize = Math.max(13, width * 0.045);

  return (
    <View accessible role={ROLE} aria-label={sentence} style={styles.face}>
      <Dial width={width} progress={progress} color={color} flying={counting}>
        {counting ? (
          <Figure
            trip={trip}
            unit="days"
            size={width * 0.38}
            unitSize={width * 0.06}
            color={color}
          />
        ) : (
          <Icon name="home-outline" size={width * 0.36} />
        )}
      </Dial>
      {counting && (
        <View style={[styles.smaller, { width }]}>
          {(['hours', 'minutes', 'seconds'] as const).map(unit => (
            <View key={unit} style={styles.cell}>
              <Figure
                trip={trip}
                unit={unit}
                size={width * (unit === 'seconds' ? 0.1 : 0.18)}
                unitSize={unitSize}
                color={unit === 'seconds' ? colors.quiet : colors.text}
              />
            </View>
          ))}
        </View>
      )}
      <Spring replayKey={phase} from={{ scale: 0.8, opacity: 0 }}>
        <AppText variant="lead" centred color={counting ? color : colors.text}>
          {PHASE_LABELS[phase]}
        </AppText>
      </Spring>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', gap: space.m },
  smaller: { flexDirection: 'row', alignItems: 'flex-end', paddingHorizontal: space.s },
  cell: { flex: 1 },
});
