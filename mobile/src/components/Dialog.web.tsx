import { type ReactNode, useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { colors, space } from '../lib/theme';
import type { DialogProps } from './Dialog';

/** react-native-modal needs the phone's back handler; this one traps focus and obeys Escape. */
export default function Dialog({
  visible,
  label,
  onDismiss,
  onHidden,
  children,
}: DialogProps): ReactNode {
  useEffect(() => {
    if (!visible) {
      onHidden();
    }
  }, [visible, onHidden]);
  return (
    <Modal transparent visible={visible} aria-label={label} onRequestClose={onDismiss}>
      <View style={styles.scrim}>{children}</View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: space.gutter,
    backgroundColor: colors.scrim,
  },
});
