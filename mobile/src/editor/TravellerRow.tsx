import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import { colors, space } from '../lib/theme';

interface TravellerRowProps {
  name: string;
  age: string;
  ticked: boolean;
  /** Without it, the person is on the trip for good. */
  onTick?: (ticked: boolean) => void;
  /** An action at the row's end. */
  children?: ReactNode;
}

export default function TravellerRow({
  name,
  age,
  ticked,
  onTick,
  children,
}: TravellerRowProps): ReactNode {
  const box = ticked ? 'checkbox-marked' : 'checkbox-blank-outline';
  const content = (
    <>
      <Icon name={onTick ? box : 'check'} color={onTick && ticked ? colors.text : colors.quiet} />
      <View style={styles.words}>
        <AppText style={styles.name}>{name}</AppText>
        <AppText quiet>{age}</AppText>
      </View>
    </>
  );
  if (!onTick) {
    return <View style={styles.person}>{content}</View>;
  }
  // react-native-web lets the space bar press only buttons.
  const spaceBar = Platform.OS === 'web' && {
    onKeyDown: (event: { key: string; preventDefault: () => void }) => {
      if (event.key === ' ') {
        event.preventDefault();
        onTick(!ticked);
      }
    },
  };
  return (
    <View style={styles.row}>
      <Tappable
        {...spaceBar}
        role="checkbox"
        aria-label={`${name}, ${age}`}
        aria-checked={ticked}
        onPress={() => onTick(!ticked)}
        style={[styles.person, styles.fill]}>
        {content}
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  person: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.m },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  name: { maxWidth: '100%' },
});
