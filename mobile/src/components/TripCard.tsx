import { countdownSentence, progressAt, type Timed, type Trip } from '@countdown/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tripInBrief } from '../lib/formats';
import { colors, phaseColors, radius, space } from '../lib/theme';
import { useClock } from '../stores/clock';
import AppText from './AppText';
import Badge from './Badge';
import { cardStyle } from './Card';
import CountdownLine from './Countdown/CountdownLine';
import { useMinutesLeft, usePhase } from './Countdown/useCountdown';
import Tappable from './Tappable';

interface TripCardProps {
  trip: Timed<Trip>;
  onOpen: (tripId: string) => void;
}

function tierName({ tier, premium }: Trip): string {
  if (tier === 'unlocked') {
    return 'Unlocked';
  }
  return premium ? 'Premium' : 'Free';
}

function TripCard({ trip, onOpen }: TripCardProps): ReactNode {
  const phase = usePhase(trip);
  const sentence = countdownSentence(phase, useMinutesLeft(trip));
  // The card renders each minute anyway, which is often enough for the bar.
  const progress = progressAt(trip, useClock.getState().nowMs);
  const brief = tripInBrief(trip);
  return (
    <Tappable
      aria-label={`${trip.name}, ${brief}, ${sentence}, ${tierName(trip)}`}
      onPress={() => onOpen(trip.id)}
      style={cardStyle}>
      <View style={styles.top}>
        <View style={styles.names}>
          <AppText variant="heading">{trip.name}</AppText>
          <AppText variant="small" quiet>
            {brief}
          </AppText>
        </View>
        <Badge label={tierName(trip)} color={trip.premium ? colors.text : undefined} />
      </View>
      <CountdownLine trip={trip} variant="title" />
      {phase !== 'after' && (
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              { width: `${progress * 100}%`, backgroundColor: phaseColors[phase] },
            ]}
          />
        </View>
      )}
    </Tappable>
  );
}

export default memo(TripCard);

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.hairline },
  fill: { height: 6, minWidth: 6, borderRadius: radius.round },
});
