import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../lib/theme';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './iconSet';

interface NoticeProps {
  /** Nothing shows without one. */
  message: string | null | undefined;
  tone?: 'info' | 'warning' | 'error';
  icon?: IconName;
  /** An action under the message. */
  children?: ReactNode;
}

const TONES = { info: colors.quiet, warning: colors.warm, error: colors.error };

export default function Notice({ message, tone = 'info', icon, children }: NoticeProps): ReactNode {
  if (!message) {
    return null;
  }
  const info = tone === 'info';
  return (
    <View style={[styles.notice, !info && { borderColor: TONES[tone] }]}>
      <View style={styles.line}>
        <Icon
          name={icon ?? (info ? 'information-outline' : 'alert-circle-outline')}
          size={20}
          color={TONES[tone]}
        />
        <AppText
          variant="small"
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: space.m,
    padding: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  line: { flexDirection: 'row', gap: space.s },
  message: { flex: 1 },
});
