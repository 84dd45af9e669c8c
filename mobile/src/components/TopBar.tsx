import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, column, space } from '../lib/theme';
import { useOffline } from '../stores/connection';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';

interface TopBarProps {
  onBack?: () => void;
  actions?: ReactNode;
}

export default function TopBar({ onBack, actions }: TopBarProps): ReactNode {
  const offline = useOffline();
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={[styles.status, !onBack && styles.inset]} aria-live="polite">
        {offline && (
          <>
            <Icon name="cloud-off-outline" size={16} color={colors.quiet} />
            <AppText variant="label" quiet numberOfLines={1} style={styles.word}>
              Offline
            </AppText>
          </>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...column,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
  },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  inset: { paddingLeft: space.m },
  word: { flexShrink: 1 },
});
