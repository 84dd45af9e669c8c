import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import { colors } from '../lib/theme';

export type RegenerateState = 'ready' | 'disabled' | 'busy';

interface RegenerateButtonProps {
  dayNumber: number;
  state: RegenerateState;
  locked: boolean;
  onPress: () => void;
}

/** Quieter than a `Button`, since every day has one. */
export default function RegenerateButton({
  dayNumber,
  state,
  locked,
  onPress,
}: RegenerateButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={`Regenerate day ${dayNumber}`}
      aria-busy={state === 'busy'}
      disabled={state !== 'ready'}
      onPress={onPress}
      style={styles.button}>
      {state === 'busy' ? (
        <ActivityIndicator color={colors.text} aria-hidden />
      ) : (
        <Icon name={locked ? 'lock-outline' : 'refresh'} size={16} color={colors.quiet} />
      )}
      <AppText variant="label" quiet style={styles.label}>
        Regenerate day
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
