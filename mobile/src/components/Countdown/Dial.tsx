import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../lib/theme';
import Icon from '../Icon';

export const DIAL_STEPS = 48;
const SWEEP_DEGREES = 228;

interface DialProps {
  width: number;
  /** From 0 to 1. */
  progress: number;
  color: string;
  /** Draws a plane at the head of the lit marks. */
  flying?: boolean;
  children: ReactNode;
}

/** The height of the arc, which is open at the bottom, as a share of its width. */
const HEIGHT = 0.5 - Math.cos((SWEEP_DEGREES / 2) * (Math.PI / 180)) / 2 + 0.03;

/** An arc of marks, like a watch bezel, that lights up from left to right. */
export default function Dial({ width, progress, color, flying, children }: DialProps): ReactNode {
  return (
    <View style={[styles.dial, { width, height: width * HEIGHT, paddingTop: width * 0.16 }]}>
      <Marks width={width} head={Math.round(progress * DIAL_STEPS)} color={color} flying={flying} />
      {children}
    </View>
  );
}

const Marks = memo(function Marks({
  width,
  head,
  color,
  flying,
}: Pick<DialProps, 'width' | 'color' | 'flying'> & { head: number }) {
  const length = width * 0.06;
  const placed = (step: number, across: number, along: number) => ({
    position: 'absolute' as const,
    width: across,
    height: along,
    left: (width - across) / 2,
    top: (width - along) / 2,
    transform: [
      { rotate: `${(step / DIAL_STEPS - 0.5) * SWEEP_DEGREES}deg` },
      { translateY: length * 0.75 - width / 2 },
    ],
  });
  const plane = length * 1.7;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {Array.from({ length: DIAL_STEPS + 1 }, (_, step) =>
        flying && Math.abs(step - head) <= 1 ? null : (
          <View
            key={step}
            style={[
              placed(step, width / 70, length),
              styles.mark,
              { backgroundColor: color, opacity: step <= head ? 1 : 0.26 },
            ]}
          />
        ),
      )}
      {flying && (
        <View style={placed(head, plane, plane)}>
          <View style={styles.nose}>
            <Icon name="airplane" size={plane} color={colors.text} />
          </View>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  mark: { borderRadius: 3 },
  // The icon points north-east; this turns it along the arc.
  nose: { transform: [{ rotate: '45deg' }] },
});
