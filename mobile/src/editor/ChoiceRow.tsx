import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import { cardStyle } from '../components/Card';
import Icon from '../components/Icon';
import type { IconName } from '../components/iconSet';
import Tappable from '../components/Tappable';
import { colors, space } from '../lib/theme';

interface ChoiceRowProps {
  title: string;
  details?: string[];
  /** A time or an offset, across from the title. */
  aside?: string;
  icon?: IconName;
  chosen?: boolean;
  onPress: () => void;
}

/** One card in a picker's list. */
export default function ChoiceRow({
  title,
  details = [],
  aside,
  icon,
  chosen,
  onPress,
}: ChoiceRowProps): ReactNode {
  const lines = details.filter(Boolean);
  return (
    <Tappable
      aria-label={[title, ...lines, aside, chosen && 'chosen'].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={[styles.row, chosen && styles.chosen]}>
      {icon && <Icon name={icon} size={20} color={colors.quiet} />}
      <View style={styles.words}>
        <View style={styles.top}>
          <AppText variant="strong" style={styles.shrink}>
            {title}
          </AppText>
          {!!aside && (
            <AppText variant="small" style={[styles.shrink, styles.figures]}>
              {aside}
            </AppText>
          )}
        </View>
        {lines.map(line => (
          <AppText key={line} variant="small" quiet>
            {line}
          </AppText>
        ))}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...cardStyle,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.s,
    paddingVertical: space.m,
    borderWidth: 1,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.text },
  words: { flex: 1 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  shrink: { maxWidth: '100%' },
  figures: { fontVariant: ['tabular-nums'] },
});
