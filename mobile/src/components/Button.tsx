import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radius, size, space } from '../lib/theme';
import AppText from './AppText';
import Icon from './Icon';
import type { IconName } from './iconSet';
import Tappable from './Tappable';

const KINDS = {
  main: { fill: colors.text, edge: colors.text, ink: colors.page },
  outline: { fill: 'transparent', edge: colors.hairline, ink: colors.text },
  plain: { fill: 'transparent', edge: 'transparent', ink: colors.text },
  danger: { fill: 'transparent', edge: colors.hairline, ink: colors.error },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** 44 high, for actions inside a card or a row. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, when the label alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  kind = 'main',
  icon,
  small,
  busy,
  disabled,
  spokenLabel,
  style,
}: ButtonProps): ReactNode {
  const { fill, edge, ink } = KINDS[kind];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        !small && styles.tall,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}>
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText variant={small ? 'strong' : 'heading'} color={ink} centred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  tall: { minHeight: size.control },
  label: { flexShrink: 1 },
});
