import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { colors } from '../lib/theme';
import type { IconProps } from './iconSet';

export default function Icon({ name, size = 24, color = colors.text }: IconProps): ReactNode {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
