import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../lib/theme';

/** Side by side, or one above the other when their words don't fit. */
export default function ButtonPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.pair}>
      {Children.map(children, button => (
        <View style={styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  half: { flexGrow: 1, maxWidth: '100%' },
});
