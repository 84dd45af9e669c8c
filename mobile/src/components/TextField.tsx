import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, space, type } from '../lib/theme';
import FieldFrame, { type FieldLabels } from './FieldFrame';
import Icon from './Icon';
import type { IconName } from './iconSet';

export interface TextFieldProps extends FieldLabels, TextInputProps {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  labelHidden,
  hint,
  error,
  icon,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, labelHidden, hint, error, focused }}>
      {icon && <Icon name={icon} size={20} color={colors.quiet} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        keyboardAppearance="dark"
        {...props}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.l,
    color: colors.text,
    fontSize: type.body.fontSize,
    // The frame shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
});
