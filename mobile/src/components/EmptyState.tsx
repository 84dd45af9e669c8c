import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../lib/theme';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './iconSet';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export default function EmptyState({ icon, title, detail, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.words}>
        <Icon name={icon} size={48} color={colors.quiet} />
        <AppText variant="lead" centred>
          {title}
        </AppText>
        {!!detail && (
          <AppText quiet centred>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: space.gutter, paddingVertical: space.xl },
  words: { alignItems: 'center', gap: space.s },
});
