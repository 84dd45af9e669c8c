import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Icon from './Icon';
import type { IconName } from './iconSet';
import Tappable from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  color,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}>
      <Icon name={icon} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
