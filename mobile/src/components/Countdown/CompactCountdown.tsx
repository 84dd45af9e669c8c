import type { SharedTrip, Timed } from '@countdown/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, column, space } from '../../lib/theme';
import AppText from '../AppText';
import Spring from '../Spring';
import CountdownLine from './CountdownLine';

/** Lies over the top of a tab, so its coming and going moves nothing. The hero is what is read aloud. */
export default function CompactCountdown({ trip }: { trip: Timed<SharedTrip> }): ReactNode {
  return (
    <Spring
      appear
      aria-hidden
      testID="countdown-compact"
      from={{ y: -24, opacity: 0 }}
      style={styles.bar}>
      <AppText variant="label" numberOfLines={1}>
        {trip.name}
      </AppText>
      <CountdownLine trip={trip} variant="heading" />
    </Spring>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    position: 'absolute',
    top: 0,
    paddingHorizontal: space.gutter,
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
});
