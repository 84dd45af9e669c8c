import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../lib/theme';
import AppText from './AppText';
import Spring from './Spring';

export interface FieldLabels {
  label: string;
  /** Leaves the label to screen readers, where the layout already says what the field is. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldLabels {
  focused?: boolean;
  /** The control, which carries its own `aria-label`. */
  children: ReactNode;
}

/** A field's label, outline and cause of error, for text, dates and pickers alike. */
export default function FieldFrame({
  label,
  labelHidden,
  hint,
  error,
  focused,
  children,
}: FieldFrameProps): ReactNode {
  return (
    <View style={styles.field}>
      {!labelHidden && (
        <AppText variant="label" quiet aria-hidden>
          {label}
        </AppText>
      )}
      <Spring
        feel="wobble"
        from={{ x: error ? -8 : 0 }}
        replayKey={!error}
        style={[styles.box, focused && styles.focused, !!error && styles.faulty]}>
        {children}
      </Spring>
      {error ? (
        <AppText variant="small" color={colors.error} role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : (
        !!hint && (
          <AppText variant="small" quiet>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  faulty: { borderColor: colors.error },
});
