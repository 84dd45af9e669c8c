import { type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '../device/keyboard';
import { colors, column, radius, size, space } from '../lib/theme';
import Icon from './Icon';
import type { IconName } from './iconSet';
import Spring from './Spring';
import Tappable from './Tappable';

const TAB_ICONS = {
  Plan: 'calendar-text',
  Questions: 'chat-question-outline',
  Book: 'ticket-outline',
} satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

interface TabPillProps {
  tabs: readonly TabName[];
  chosen: TabName;
  onChoose: (tab: TabName) => void;
}

const INSET = 5;

const useLift = (): number => Math.max(useSafeAreaInsets().bottom, space.l);

/** The room that content leaves at the bottom to stay clear of the pill. */
export function useTabClearance(): number {
  const lift = useLift();
  return useKeyboardOpen() ? space.s : size.tabBar + lift + space.m;
}

export default function TabPill({ tabs, chosen, onChoose }: TabPillProps): ReactNode {
  const [width, setWidth] = useState(0);
  const lift = useLift();
  if (useKeyboardOpen()) {
    return null;
  }
  const tabWidth = (width - 2 * INSET) / tabs.length;
  return (
    <View style={[styles.dock, { bottom: lift }]}>
      <View
        role="tablist"
        style={styles.pill}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <Spring
            to={{ x: tabs.indexOf(chosen) * tabWidth }}
            style={[styles.chip, { width: tabWidth }]}
          />
        )}
        {tabs.map(tab => {
          const ink = tab === chosen ? colors.text : colors.page;
          return (
            <Tappable
              key={tab}
              role="tab"
              aria-label={tab}
              aria-selected={tab === chosen}
              onPress={() => onChoose(tab)}
              style={styles.tab}>
              <Icon name={TAB_ICONS[tab]} size={18} color={ink} />
              <Text
                allowFontScaling={false}
                style={[styles.word, { color: ink, fontSize: tabWidth < 105 ? 12 : 14 }]}>
                {tab}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    ...column,
    position: 'absolute',
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  pill: {
    height: size.tabBar,
    flexDirection: 'row',
    padding: INSET,
    borderRadius: radius.round,
    backgroundColor: colors.text,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.7)',
  },
  chip: {
    position: 'absolute',
    top: INSET,
    bottom: INSET,
    left: INSET,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  word: { fontWeight: '700' },
});
