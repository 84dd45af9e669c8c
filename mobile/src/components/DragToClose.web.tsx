import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DragToCloseProps } from './Sheet';

/** A pull down reloads the page in a browser, so there a sheet closes by button or Escape. */
export default function DragToClose({
  backdrop,
  handle,
  style,
  children,
}: DragToCloseProps): ReactNode {
  return (
    <View style={styles.root}>
      {backdrop}
      <View style={style}>
        {handle}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, justifyContent: 'flex-end' } });
