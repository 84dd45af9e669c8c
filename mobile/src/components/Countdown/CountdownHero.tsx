import { countdownNote, type SharedTrip, type Timed } from '@countdown/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tripInBrief } from '../../lib/formats';
import { phaseColors, space } from '../../lib/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Celebration from './Celebration';
import CountdownFace from './CountdownFace';
import { useMinute, usePhase } from './useCountdown';

interface CountdownHeroProps {
  trip: Timed<SharedTrip>;
  afterwards?: ReactNode;
}

export default function CountdownHero({ trip, afterwards }: CountdownHeroProps): ReactNode {
  const phase = usePhase(trip);
  return (
    <View style={styles.hero}>
      <View>
        <AppText variant={trip.name.length > 24 ? 'lead' : 'title'} role="heading" centred>
          {trip.name}
        </AppText>
        <AppText variant="small" quiet centred>
          {tripInBrief(trip)}
        </AppText>
      </View>
      <View style={styles.count}>
        <CountdownFace trip={trip} phase={phase} />
        <Note trip={trip} color={phaseColors[phase]} />
        {phase === 'during' && <Celebration trip={trip} />}
      </View>
      {phase === 'after' && afterwards}
    </View>
  );
}

function Note({ trip, color }: { trip: Timed<SharedTrip>; color: string }): ReactNode {
  const { line, milestone } = countdownNote(trip, useMinute());
  return (
    <>
      <AppText quiet centred>
        {line}
      </AppText>
      {milestone && (
        <View style={styles.milestone}>
          <Badge label={milestone} color={color} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.l, paddingBottom: space.s },
  count: { gap: 2 },
  milestone: { flexDirection: 'row', justifyContent: 'center', paddingTop: space.s },
});
