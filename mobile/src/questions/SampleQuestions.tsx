import type { SharedTrip } from '@countdown/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import { cardStyle } from '../components/Card';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import { colors, space } from '../lib/theme';
import { sampleQuestions } from './exchanges';

interface SampleQuestionsProps {
  trip: SharedTrip;
  disabled: boolean;
  onAsk: (text: string) => void;
  /** Where they begin in the scrolling page. */
  onPlaced: (y: number) => void;
}

export default function SampleQuestions({
  trip,
  disabled,
  onAsk,
  onPlaced,
}: SampleQuestionsProps): ReactNode {
  return (
    <View onLayout={event => onPlaced(event.nativeEvent.layout.y)} style={styles.samples}>
      <AppText variant="heading" role="heading" aria-level={2}>
        Ask about {trip.destinationCity}
      </AppText>
      {sampleQuestions(trip.travellers.some(({ isChild }) => isChild)).map(text => (
        <Tappable key={text} disabled={disabled} onPress={() => onAsk(text)} style={styles.sample}>
          <AppText style={styles.words}>{text}</AppText>
          <Icon name="arrow-up" size={18} color={colors.quiet} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  samples: { gap: space.s },
  sample: { ...cardStyle, flexDirection: 'row', alignItems: 'center', paddingVertical: space.m },
  words: { flex: 1 },
});
