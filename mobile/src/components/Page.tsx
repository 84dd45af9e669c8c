import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../lib/theme';

/** The black ground of every screen, clear of the status bar, the notch and the keyboard. */
export default function Page({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android draws edge to edge and no longer resizes the window, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
