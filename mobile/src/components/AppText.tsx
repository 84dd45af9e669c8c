import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, TITLE_MOST_SCALE, type } from '../lib/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof type;
  color?: string;
  quiet?: boolean;
  centred?: boolean;
}

export default function AppText({
  variant = 'body',
  quiet,
  centred,
  color = quiet ? colors.quiet : colors.text,
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? TITLE_MOST_SCALE : undefined}
      {...props}
      style={[type[variant], { color }, centred && { textAlign: 'center' }, style]}
    />
  );
}
