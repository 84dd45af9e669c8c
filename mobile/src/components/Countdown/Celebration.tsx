import { DAY_MS, type SharedTrip, type Timed } from '@countdown/core';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { storage } from '../../device/storage';
import { colors, radius, space } from '../../lib/theme';
import { useClock } from '../../stores/clock';
import AppText from '../AppText';
import Icon from '../Icon';
import Spring from '../Spring';

const SHOWN_FOR_MS = 4000;
const PIECES = 36;
const GOLDEN_ANGLE = 2.39996;
const INKS = [colors.warm, colors.cool, colors.text];

/** Whether this device has yet to celebrate this departure. Asking uses the one time up. */
async function claimCelebration(tripId: string, departureAt: string): Promise<boolean> {
  const key = `celebrated/1/${tripId}`;
  if ((await storage.getItem(key)) === departureAt) {
    return false;
  }
  await storage.setItem(key, departureAt);
  return true;
}

/** Confetti at departure, or at the first look within a day of it. */
export default function Celebration({ trip }: { trip: Timed<SharedTrip> }): ReactNode {
  const [showing, setShowing] = useState(false);
  const { id, departureAt, departureMs } = trip;

  useEffect(() => {
    if (useClock.getState().nowMs < departureMs + DAY_MS) {
      claimCelebration(id, departureAt).then(setShowing, () => undefined);
    }
  }, [id, departureAt, departureMs]);

  useEffect(() => {
    const timer = showing ? setTimeout(() => setShowing(false), SHOWN_FOR_MS) : undefined;
    return () => clearTimeout(timer);
  }, [showing]);

  if (!showing) {
    return null;
  }
  return (
    <View style={styles.stage}>
      {Array.from({ length: PIECES }, (_, piece) => {
        const reach = 90 + ((piece * 47) % 110);
        return (
          <Spring
            key={piece}
            appear
            aria-hidden
            feel="drift"
            from={{ x: 0, y: 0, turn: 0, opacity: 4 }}
            to={{
              x: Math.cos(piece * GOLDEN_ANGLE) * reach,
              y: Math.sin(piece * GOLDEN_ANGLE) * reach + 60,
              turn: piece * 50,
              opacity: 0,
            }}
            style={[styles.piece, { backgroundColor: INKS[piece % INKS.length] }]}
          />
        );
      })}
      <Spring appear from={{ scale: 0.3, opacity: 0 }} style={styles.banner}>
        <Icon name="party-popper" color={colors.page} />
        <AppText variant="heading" color={colors.page} role="alert">
          Off you go!
        </AppText>
      </Spring>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', top: 100, width: 8, height: 14, borderRadius: 2 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
