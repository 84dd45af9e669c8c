import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../lib/theme';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './iconSet';
import Tappable from './Tappable';

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  iconColor?: string;
  /** At the row's end. A tappable row has a chevron unless this is given. */
  end?: ReactNode;
  onPress?: () => void;
}

/** An icon, a title over a quiet line, and something at the end. */
export default function Row({
  title,
  detail,
  icon,
  iconColor = colors.quiet,
  end,
  onPress,
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={iconColor} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {!!detail && (
          <AppText variant="small" quiet>
            {detail}
          </AppText>
        )}
      </View>
      {end ?? (onPress && <Icon name="chevron-right" color={colors.quiet} />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  words: { flex: 1 },
});
